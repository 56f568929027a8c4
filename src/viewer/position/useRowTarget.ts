import { useEffect, useState } from 'react';
import { useStore } from 'zustand';
import type { RowTarget } from '../list/alignRow';
import type { DocumentPosition, PositionStore } from './positionStore';

const CONTEXT_HEIGHT = 72;

export type RowPosition = Omit<RowTarget, 'topInset'>;

/**
 * Converts the current position to a row: on mount, after each jump, and when
 * `findRow` or `layoutKey` changes. Returns null until the first result.
 */
export function useRowTarget(
  positionStore: PositionStore,
  findRow: (position: DocumentPosition) => RowPosition | Promise<RowPosition>,
  layoutKey: string,
): RowTarget | null {
  const jumpCount = useStore(positionStore, state => state.jumpCount);
  const [target, setTarget] = useState<RowTarget | null>(null);

  useEffect(() => {
    let isCancelled = false;
    const { position } = positionStore.getState();
    void Promise.resolve(findRow(position)).then(row => {
      if (!isCancelled) {
        setTarget({
          ...row,
          topInset: position.hasContext ? CONTEXT_HEIGHT : 0,
        });
      }
    });
    return () => {
      isCancelled = true;
    };
  }, [positionStore, findRow, jumpCount, layoutKey]);

  return target;
}
