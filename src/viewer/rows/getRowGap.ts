import { space } from '../../theme';
import type { Frame, Row, RowContent } from './types';

const LIST_ITEM_GAP = 6;
const MAJOR_HEADING_GAP = 28;

const TITLE_ROW_TYPES = new Set<Row['type']>([
  'calloutTitle',
  'disclosure',
  'entry',
  'label',
]);

function getSiblingFrameGap({ type }: Frame): number | undefined {
  switch (type) {
    case 'listItem':
      return space.md;
    case 'step':
    case 'footnote':
      return 0;
    case 'disclosure':
      return space.sm;
    default:
      return undefined;
  }
}

function getGapBelowTitle(previousRow: Row, content: RowContent) {
  const isTitleText =
    'variant' in previousRow && previousRow.variant === 'title';
  if (isTitleText || TITLE_ROW_TYPES.has(previousRow.type)) {
    return content.type === 'paragraph' ? space.xs : space.sm;
  }
  if (previousRow.type === 'heading') {
    return content.type === 'heading' ? space.lg : space.md;
  }
  return undefined;
}

function isListText({ type, frames }: Row): boolean {
  return type === 'paragraph' && frames[frames.length - 1]?.type === 'listItem';
}

/** Returns the space between `previousRow` and a row with `content` in `frames`. */
export function getRowGap(
  previousRow: Row | undefined,
  content: RowContent,
  frames: readonly Frame[],
  sharedCount: number,
): number {
  if (!previousRow) {
    return space.lg;
  }
  if ('chunk' in content && !content.chunk.isFirst) {
    return 0;
  }
  if (content.type === 'link' && !content.model.isButton) {
    // Its touch target already has space around the text.
    return 0;
  }
  const openedFrame = frames[sharedCount];
  const closedFrame = previousRow.frames[sharedCount];
  const defaultGap = sharedCount > 0 ? space.md : space.lg;
  if (openedFrame?.type === 'listItem' && isListText(previousRow)) {
    return LIST_ITEM_GAP;
  }
  if (openedFrame && openedFrame.type === closedFrame?.type) {
    return getSiblingFrameGap(openedFrame) ?? defaultGap;
  }
  const titleGap = closedFrame
    ? undefined
    : getGapBelowTitle(previousRow, content);
  if (titleGap === undefined && content.type === 'heading' && !openedFrame) {
    return sharedCount > 0 ? space.lg : MAJOR_HEADING_GAP;
  }
  return titleGap ?? defaultGap;
}
