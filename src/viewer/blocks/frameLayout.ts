import { layout, space } from '../../theme';
import type { Frame, Row } from '../rows/types';

export const MARGIN_START = 24;
export const MARGIN_END = 20;
export const BOX_PADDING = 14;
export const STEP_MARKER_SIZE = 28;

/** Deeper frames are left out once the content would be narrower than this share. */
const MIN_CONTENT_RATIO = 0.62;

/** The part of a frame that one row draws. */
export interface FramePart {
  frame: Frame;
  isFirst: boolean;
  isLast: boolean;
  /** The width that the frame takes from its content. */
  inset: number;
}

/** Markers grow less than text, to leave the column to the text. */
export function getMarkerScale(layoutScale: number): number {
  return 1 + (layoutScale - 1) * 0.6;
}

function getFrameInset(frame: Frame, layoutScale: number): number {
  switch (frame.type) {
    case 'listItem':
      return frame.node.ordinal === null
        ? Math.round(
            (frame.node.isChecked === null ? 20 : 26) *
              getMarkerScale(layoutScale),
          )
        : Math.round((frame.digitCount * 10.5 + 6) * layoutScale) + space.sm;
    case 'footnote':
      return Math.round(22 * layoutScale) + space.xs;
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
    const isFitting = contentWidth - inset >= columnWidth * MIN_CONTENT_RATIO;
    if (frame.type !== 'tabs' && (isFitting || index === frames.length - 1)) {
      const isFirst = index >= previousSharedCount;
      parts.push({ frame, inset, isFirst, isLast: index >= nextSharedCount });
      contentWidth -= inset;
    }
  });
  return { parts, contentWidth };
}
