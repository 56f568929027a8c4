import katex from 'katex';
import { FORMULA_FONT_SIZE, type Graphic } from '../src/services/sandbox';
import { convertFormulaLayout } from './convertFormulaLayout';
import { withLayoutRoot } from './layoutRoot';
import { roundLength } from './svg/geometry';

/** An inline formula can wrap after each segment of about this width. */
const MAX_SEGMENT_WIDTH = 7 * FORMULA_FONT_SIZE;
const MAX_LENGTH_EM = 50;
const MAX_MACRO_EXPANSIONS = 1000;

function numberEquations(layoutRoot: HTMLElement): void {
  layoutRoot.querySelectorAll('.eqn-num').forEach((element, index) => {
    element.textContent = `(${index + 1})`;
  });
}

function layOutFormula(
  layoutRoot: HTMLElement,
  source: string,
  displayMode: boolean,
): void {
  layoutRoot.style.fontSize = `${FORMULA_FONT_SIZE}px`;
  try {
    katex.render(source, layoutRoot, {
      displayMode,
      output: 'html',
      trust: false,
      strict: 'ignore',
      maxSize: MAX_LENGTH_EM,
      maxExpand: MAX_MACRO_EXPANSIONS,
    });
  } catch (error) {
    throw error instanceof katex.ParseError
      ? new Error(error.rawMessage, { cause: error })
      : error;
  }
  numberEquations(layoutRoot);
}

/** KaTeX starts each base with a strut that has the base's height and depth. */
function measureBase(base: Element) {
  const strut = base.querySelector('.katex-strut') ?? base;
  const { left, right } = base.getBoundingClientRect();
  const { top, bottom } = strut.getBoundingClientRect();
  const depth = -parseFloat(getComputedStyle(strut).verticalAlign) || 0;
  return { left, right, top, bottom, baseline: bottom - depth };
}

function convertBases(bases: Element[]): Graphic {
  const boxes = bases.map(measureBase);
  const left = Math.min(...boxes.map(box => box.left));
  const right = Math.max(...boxes.map(box => box.right));
  const top = Math.min(...boxes.map(box => Math.min(box.top, box.baseline)));
  const bottom = Math.max(
    ...boxes.map(box => Math.max(box.bottom, box.baseline)),
  );
  const baseline = boxes[0]?.baseline ?? bottom;
  return {
    width: roundLength(right - left),
    height: roundLength(bottom - top),
    depth: roundLength(bottom - baseline),
    nodes: convertFormulaLayout(bases, new DOMPoint(left, top)),
  };
}

/** A base is the part of a formula between two points where TeX may wrap it. */
function groupBases(bases: Element[]): Element[][] {
  const segments: Element[][] = [];
  let segmentWidth = 0;
  for (const base of bases) {
    const { width } = base.getBoundingClientRect();
    const segment = segments.at(-1);
    const isLineStart = base.matches('.katex-newline + *');
    if (segment && !isLineStart && segmentWidth + width <= MAX_SEGMENT_WIDTH) {
      segment.push(base);
      segmentWidth += width;
    } else {
      segments.push([base]);
      segmentWidth = width;
    }
  }
  return segments;
}

function getBases(layoutRoot: HTMLElement): Element[] {
  const bases = layoutRoot.querySelectorAll(
    '.katex-html > :is(.katex-base, .katex-tag)',
  );
  if (bases.length === 0) {
    throw new Error('The formula is empty.');
  }
  return Array.from(bases);
}

export function renderInlineFormula(source: string): Graphic[] {
  return withLayoutRoot(layoutRoot => {
    layOutFormula(layoutRoot, source, false);
    return groupBases(getBases(layoutRoot)).map(convertBases);
  });
}

export function renderBlockFormula(source: string): Graphic {
  return withLayoutRoot(layoutRoot => {
    layOutFormula(layoutRoot, source, true);
    return convertBases(getBases(layoutRoot));
  });
}
