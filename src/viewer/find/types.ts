import type { DocumentPosition } from '../position/positionStore';

/** Bounds the time and memory of a one-letter query in a large document. */
export const MAX_MATCH_COUNT = 20_000;

export interface PageMatch {
  position: DocumentPosition;
  /** The number of earlier matches in the same paragraph, code line or source row. */
  index: number;
}
