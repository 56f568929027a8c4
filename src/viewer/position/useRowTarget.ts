import { useEffect, useRef, useState } from 'react';
import { useStore } from 'zustand';
import type { RowTarget } from '../../components/alignRow';
import type { DocumentPosition, PositionStore } from './positionStore';

const CONTEXT_HEIGHT = 72;

const START_TARGET: RowTarget = { rowIndex: 0, rowFraction: 0, topInset: 0 };

export type RowPosition = Omit<RowTarget, 'topInset'>;

function isAtStart({ line, partial, offset, block }: DocumentPosition) {
  return line === 1 && !partial && !offset && !block;
}

/**
 * Converts the current position to a row: on mount, after each jump, and when
 * `findRow` or `layoutKey` changes. Returns null until the first result. The
 * start of the document needs no search, so with `canMountAtOnce` its list mounts in
 * the first render.
 */
export function useRowTarget(
  positionStore: PositionStore,
  findRow: (position: DocumentPosition) => RowPosition | Promise<RowPosition>,
  layoutKey: string,
  canMountAtOnce = true,
): RowTarget | null {
  const jumpCount = useStore(positionStore, state => state.jumpCount);
  const [target, setTarget] = useState(() =>
    canMountAtOnce && isAtStart(positionStore.getState().position)
      ? START_TARGET
      : null,
  );
  const isTargetCurrentRef = useRef(target !== null);

  useEffect(() => {
    if (isTargetCurrentRef.current) {
      isTargetCurrentRef.current = false;
      return;
    }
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
