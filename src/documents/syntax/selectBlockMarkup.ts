import { getTagCategory } from '../html/tagNames';
import { MAX_NESTING_DEPTH } from '../limits';
import type { Markup } from './MarkupScanner';

export interface ScannedContent {
  content: string;
  markups: readonly Markup[];
  /** The result of `pairTags` for `markups`. */
  counterparts: ReadonlyMap<number, number>;
}

/** Returns the text between the markup at `index` and the one before it. */
export function getTextBefore(
  { content, markups }: ScannedContent,
  index: number,
): string {
  return content.slice(markups[index - 1]?.end ?? 0, markups[index]?.start);
}

/** Finds the markup that ends the prose before it, wherever it is. */
function findBoundaries(
  scanned: ScannedContent,
  openTagNames: readonly string[],
): boolean[] {
  let isLineStart = true;
  let isInsideTag = openTagNames.length > 0;
  return scanned.markups.map((markup, index) => {
    const textBefore = getTextBefore(scanned, index);
    const lineBreakIndex = textBefore.lastIndexOf('\n');
    isLineStart =
      (isLineStart || lineBreakIndex >= 0) &&
      textBefore.slice(lineBreakIndex + 1).trim() === '';
    if (markup.type !== 'tag') {
      return markup.type === 'preformatted';
    }
    const { kind, name } = markup.tag;
    const category = getTagCategory(name);
    const isUnpaired =
      kind !== 'selfClosing' && !scanned.counterparts.has(index);
    if (category === 'block') {
      const isProse =
        isUnpaired && kind === 'open' && !isLineStart && !isInsideTag;
      isInsideTag ||= !isProse;
      return !isProse;
    }
    if (!isUnpaired || category === 'removed') {
      return false;
    }
    if (kind === 'close') {
      return openTagNames.includes(name);
    }
    const isLineEnd = /^[ \t]*(?:\n|$)/.test(getTextBefore(scanned, index + 1));
    return isLineStart && (category === 'component' || isLineEnd);
  });
}

function isComponent(markup: Markup | undefined): boolean {
  return (
    markup?.type === 'tag' && getTagCategory(markup.tag.name) === 'component'
  );
}

/**
 * Tells for each markup of a paragraph whether it is block structure:
 *
 * - block-level HTML, as a browser reads it;
 * - a tag that opens at the start of a line and closes in a later block;
 * - a component that has no prose beside it, as MDX reads it, or holds a block.
 *
 * The rest stays in the paragraph as inline content.
 */
export function selectBlockMarkup(
  scanned: ScannedContent,
  openTagNames: readonly string[],
): boolean[] {
  const { markups, counterparts } = scanned;
  const isBoundary = findBoundaries(scanned, openTagNames);
  const isSelected = [...isBoundary];

  function selectComponent(index: number, depth: number) {
    const closeIndex = counterparts.get(index) ?? index;
    isSelected[index] = true;
    isSelected[closeIndex] = true;
    if (closeIndex > index && depth < MAX_NESTING_DEPTH) {
      selectBetween(index + 1, closeIndex, depth + 1);
    }
  }

  /** Visits the runs of siblings, which boundaries separate, in a range. */
  function selectBetween(startIndex: number, endIndex: number, depth: number) {
    let componentIndexes: number[] = [];
    let hasProse = false;
    for (let index = startIndex; index <= endIndex; index++) {
      hasProse ||= getTextBefore(scanned, index).trim() !== '';
      const markup = markups[index];
      const closeIndex = counterparts.get(index) ?? index;
      const isBalanced =
        markup?.type === 'tag' &&
        (markup.tag.kind === 'selfClosing' ||
          (closeIndex > index && closeIndex < endIndex));
      const isElement = isBalanced && isComponent(markup) && index < endIndex;
      const holdsBlock =
        isElement && isBoundary.slice(index, closeIndex).includes(true);

      if (index === endIndex || isBoundary[index] || holdsBlock) {
        const blockIndexes = hasProse ? [] : componentIndexes;
        if (holdsBlock) {
          blockIndexes.push(index);
        }
        blockIndexes.forEach(blockIndex => selectComponent(blockIndex, depth));
        componentIndexes = [];
        hasProse = false;
      } else if (isElement) {
        componentIndexes.push(index);
      } else {
        hasProse ||= markup?.type !== 'hidden';
      }
      if (isElement) {
        index = closeIndex;
      }
    }
  }

  selectBetween(0, markups.length, 0);
  return isSelected;
}
