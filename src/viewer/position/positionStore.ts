import { createStore, type StoreApi } from 'zustand';

/** A position in the open document, valid in both modes. */
export interface DocumentPosition {
  line: number;
  /** The position inside the partial that `line` includes. */
  partial?: { relPath: string; line: number };
  /** The offset in the source, which selects a part of a very long line. */
  offset?: number;
  /** A point in a paragraph, which can be taller than the screen. `fraction` runs from 0 to 1. */
  block?: { key: string; fraction: number };
  /** Shows a few lines above the position, instead of putting it at the top. */
  hasContext?: boolean;
}

interface PositionState {
  /**
   * The last jump's target until the user scrolls, then the top of the list.
   * So switching modes back and forth does not drift.
   */
  position: DocumentPosition;
  /** Increases with each jump. The mounted list then scrolls to `position`. */
  jumpCount: number;
  /** From 0 at the start of the document to 1 at its end. */
  progress: number;
}

/** Outside React state, because scrolling changes it on every frame. */
export type PositionStore = StoreApi<PositionState>;

export function createPositionStore(): PositionStore {
  return createStore<PositionState>(() => ({
    position: { line: 1 },
    jumpCount: 0,
    progress: 0,
  }));
}

export function jumpToPosition(
  store: PositionStore,
  position: DocumentPosition,
): void {
  store.setState(({ jumpCount }) => ({ position, jumpCount: jumpCount + 1 }));
}

/** Returns the position of `line` in `relPath`, which is the open file or one of its partials. */
export function createPosition(
  openRelPath: string,
  hostLine: number,
  source: { relPath: string; line: number },
): DocumentPosition {
  return source.relPath === openRelPath
    ? { line: source.line }
    : { line: hostLine, partial: source };
}
