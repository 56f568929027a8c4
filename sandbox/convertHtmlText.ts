import type { SvgNode } from '../src/services/sandbox';
import { getBaseline, getFontProps } from './svg/fonts';
import { roundLength } from './svg/geometry';
import { isTransparent, normalizeColor } from './svg/paint';

/** Excludes the zero-width spaces that KaTeX uses as struts. */
const WORD_PATTERN = /[^\s\u200b]+/g;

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
  const fontSize = parseFloat(style.fontSize);
  const range = document.createRange();
  return Array.from(textNode.data.matchAll(WORD_PATTERN)).flatMap(word => {
    range.setStart(textNode, word.index);
    range.setEnd(textNode, word.index + word[0].length);
    const { left, right, top, height } = range.getBoundingClientRect();
    const props = {
      x: roundLength(left),
      y: roundLength(getBaseline(top, height, style, fontSize)),
      fill: normalizeColor(style.color),
      ...getFontProps(style),
      fontSize: fontSize * scale,
      ...(isMirrored && { transform: `matrix(-1 0 0 1 ${left + right} 0)` }),
    };
    return height > 0 ? [{ tag: 'text', props, text: word[0] }] : [];
  });
}
