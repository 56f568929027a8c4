import type { SvgNode } from '../src/services/sandbox';
import { getFontProps } from './svg/fonts';
import { roundLength } from './svg/geometry';
import { isTransparent, normalizeColor } from './svg/paint';

/** Excludes the zero-width spaces that KaTeX uses as struts. */
const WORD_PATTERN = /[^\s\u200b]+/g;

const context = document.createElement('canvas').getContext('2d');

/** The distance from the top of a text rectangle to its baseline. */
function measureAscent(style: CSSStyleDeclaration): number {
  if (!context) {
    throw new Error('The canvas has no 2D context.');
  }
  context.font = `${style.fontStyle} ${style.fontWeight} ${style.fontSize} ${style.fontFamily}`;
  return context.measureText('x').fontBoundingBoxAscent;
}

/**
 * Returns one text element for each word, in the coordinates of the page.
 * `scale` is the scale of the transforms around `textNode`.
 */
export function convertHtmlText(textNode: Text, scale = 1): SvgNode[] {
  const parent = textNode.parentElement;
  const style = parent && getComputedStyle(parent);
  if (!style || isTransparent(style.color)) {
    return [];
  }
  const isMirrored = parent.closest('.reflectbox') !== null;
  const range = document.createRange();
  return Array.from(textNode.data.matchAll(WORD_PATTERN)).flatMap(word => {
    range.setStart(textNode, word.index);
    range.setEnd(textNode, word.index + word[0].length);
    const { left, right, top, height } = range.getBoundingClientRect();
    const props = {
      x: roundLength(left),
      y: roundLength(top + measureAscent(style) * scale),
      fill: normalizeColor(style.color),
      ...getFontProps(style),
      fontSize: parseFloat(style.fontSize) * scale,
      ...(isMirrored && { transform: `matrix(-1 0 0 1 ${left + right} 0)` }),
    };
    return height > 0 ? [{ tag: 'text', props, text: word[0] }] : [];
  });
}
