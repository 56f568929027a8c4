/**
 * react-native-svg lacks `dominant-baseline` and lays out nested spans in its
 * own way. So the browser lays text out, and each run is placed absolutely.
 */
import type { SvgNode } from '../../src/services/sandbox';
import { getTextNodes } from '../layoutRoot';
import { getBaseline, getFontProps, selectFontFamily } from './fonts';
import { roundLength } from './geometry';
import { getPaintProps } from './paint';
import { createSvgElement } from './parseSvg';

const RUN_ATTRIBUTE = 'data-run';

/** SVG text can be laid out at any scale. At this size, rounding is negligible. */
const METRICS_FONT_SIZE = 1000;

/** Words joined by single spaces, which no white-space rule changes. */
const RUN_PATTERN = /(\S+(?: \S+)*)/u;
const GLYPH_PATTERN = /(\S)/u;

function hasGlyphPositions(element: Element | null): boolean {
  if (element instanceof SVGTextPathElement) {
    return true;
  }
  return (
    element instanceof SVGTextPositioningElement &&
    (element.x.baseVal.length > 1 ||
      element.dx.baseVal.length > 1 ||
      hasGlyphPositions(element.parentElement))
  );
}

function wrapRuns(textNode: Text): void {
  const pattern = hasGlyphPositions(textNode.parentElement)
    ? GLYPH_PATTERN
    : RUN_PATTERN;
  // Splitting on a capturing group puts the matches at the odd indexes.
  const parts = textNode.data.split(pattern).map((part, index) => {
    if (index % 2 === 0) {
      return part;
    }
    const run = createSvgElement('tspan', {
      [RUN_ATTRIBUTE]: '',
      style: 'all: inherit; display: inline; baseline-shift: 0; opacity: 1',
    });
    run.textContent = part;
    return run;
  });
  textNode.replaceWith(...parts);
}

/** Applies the fonts that the app ships, and gives each run its own element. */
export function prepareText(svg: SVGSVGElement): void {
  const elements = svg.querySelectorAll<SVGElement | HTMLElement>(
    'text, text *, foreignObject *',
  );
  const fontLists = Array.from(
    elements,
    element => getComputedStyle(element).fontFamily,
  );
  elements.forEach((element, index) => {
    const family = selectFontFamily(fontLists[index] ?? '');
    element.style.setProperty('font-family', family, 'important');
  });
  for (const text of svg.querySelectorAll('text')) {
    getTextNodes(text).forEach(wrapRuns);
  }
}

function getDecorationProps(run: Element) {
  const decoration = [run.parentElement, run.closest('text')]
    .map(element => element && getComputedStyle(element).textDecorationLine)
    .find(line => line === 'underline' || line === 'line-through');
  return decoration ? { textDecoration: decoration } : undefined;
}

function measureRun(run: SVGTSpanElement, style: CSSStyleDeclaration) {
  const angle = run.getRotationOfChar(0);
  if (angle !== 0) {
    const start = run.getStartPositionOfChar(0);
    return { x: roundLength(start.x), y: roundLength(start.y), angle };
  }
  const first = run.getExtentOfChar(0);
  // In right-to-left text, the last character is the leftmost.
  const last = run.getExtentOfChar(run.getNumberOfChars() - 1);
  return {
    x: roundLength(Math.min(first.x, last.x)),
    y: roundLength(
      getBaseline(first.y, first.height, style, METRICS_FONT_SIZE),
    ),
    angle,
  };
}

function convertRun(run: SVGTSpanElement): SvgNode[] {
  const style = getComputedStyle(run);
  if (run.getNumberOfChars() === 0 || style.visibility !== 'visible') {
    return [];
  }
  const { x, y, angle } = measureRun(run, style);
  const props = {
    x,
    y,
    ...getFontProps(style),
    ...getPaintProps(style),
    ...getDecorationProps(run),
    ...(angle !== 0 && { transform: `rotate(${angle} ${x} ${y})` }),
  };
  const node: SvgNode = { tag: 'text', props, text: run.textContent };
  // A halo is stroked under the glyphs, but native text is stroked over them.
  if ('stroke' in props && style.paintOrder.startsWith('stroke')) {
    return [node, { ...node, props: { ...props, stroke: 'none' } }];
  }
  return [node];
}

export function convertText(text: SVGTextElement): SvgNode[] {
  const runs = text.querySelectorAll<SVGTSpanElement>(`[${RUN_ATTRIBUTE}]`);
  return Array.from(runs).flatMap(convertRun);
}
