import { layout, space } from '../../theme';
import type { Frame, Row } from '../rows/types';

export const MARGIN_START = 24;
export const MARGIN_END = 20;
export const BOX_PADDING = 14;
export const STEP_MARKER_SIZE = 28;

/** Deeper frames are left out once the content would be narrower than this share. */
const MIN_CONTENT_RATIO = 0.62;

/** Markers grow less than text, to leave the column to the text. */
const MARKER_GROWTH_RATIO = 0.6;

// The widths of markers, in dp at 100% text.
const BULLET_WIDTH = 20;
const CHECKBOX_WIDTH = 26;
const DIGIT_WIDTH = 10.5;
const PERIOD_WIDTH = 6;
const FOOTNOTE_NUMBER_WIDTH = 22;

/** The part of a frame that one row draws. */
export interface FramePart {
  frame: Frame;
  isFirst: boolean;
  isLast: boolean;
  /** The width that the frame takes from its content. */
  inset: number;
}

export function getMarkerScale(layoutScale: number): number {
  return 1 + (layoutScale - 1) * MARKER_GROWTH_RATIO;
}

function getListItemInset(
  { node, digitCount }: Frame & { type: 'listItem' },
  layoutScale: number,
): number {
  if (node.ordinal !== null) {
    const ordinalWidth = digitCount * DIGIT_WIDTH + PERIOD_WIDTH;
    return Math.round(ordinalWidth * layoutScale) + space.sm;
  }
  const markerWidth = node.isChecked === null ? BULLET_WIDTH : CHECKBOX_WIDTH;
  return Math.round(markerWidth * getMarkerScale(layoutScale));
}

function getFrameInset(frame: Frame, layoutScale: number): number {
  switch (frame.type) {
    case 'listItem':
      return getListItemInset(frame, layoutScale);
    case 'footnote':
      return Math.round(FOOTNOTE_NUMBER_WIDTH * layoutScale) + space.xs;
    case 'step':
      return (
        Math.round(STEP_MARKER_SIZE * getMarkerScale(layoutScale)) + space.md
      );
    case 'quote':
    case 'indent':
      return space.lg;
    case 'box':
    case 'callout':
    case 'disclosure':
    case 'placeholder':
      return 2 * BOX_PADDING;
    case 'entry':
    case 'tabs':
      return 0;
  }
}

export function getColumnWidth(listWidth: number): number {
  return Math.min(
    layout.maxContentWidth,
    listWidth - MARGIN_START - MARGIN_END,
  );
}

/**
 * Returns the frames to draw, from the outermost, and the width inside them.
 * The innermost frame always shows, because it can have the row's marker.
 */
export function layOutFrames(
  { frames, previousSharedCount, nextSharedCount }: Row,
  columnWidth: number,
  layoutScale: number,
): { parts: FramePart[]; contentWidth: number } {
  const parts: FramePart[] = [];
  let contentWidth = columnWidth;
  frames.forEach((frame, index) => {
    const inset = getFrameInset(frame, layoutScale);
    const fitsColumn = contentWidth - inset >= columnWidth * MIN_CONTENT_RATIO;
    if (frame.type !== 'tabs' && (fitsColumn || index === frames.length - 1)) {
      const isFirst = index >= previousSharedCount;
      parts.push({ frame, inset, isFirst, isLast: index >= nextSharedCount });
      contentWidth -= inset;
    }
  });
  return { parts, contentWidth };
}
