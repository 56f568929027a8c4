import type { FlashListRef } from '@shopify/flash-list';
import { useLayoutEffect, useRef, useState, type RefObject } from 'react';
import { useLatestCallback } from '../useLatestCallback';
import { alignRow, isAtTarget, type RowTarget } from './alignRow';

/** Up to this distance from the visible rows, scrolling mounts fewer rows than a new list. */
const NEAR_ROW_COUNT = 8;

interface RowAlignmentOptions<Item> {
  listRef: RefObject<FlashListRef<Item> | null>;
  target: RowTarget;
  /** The row index of the list's first item. */
  startIndex: number;
  onFarTarget: () => void;
  onAligned: () => void;
}

/** Scrolls the list to each new `target`, once the list has its first layout. */
export function useRowAlignment<Item>({
  listRef,
  target,
  startIndex,
  onFarTarget,
  onAligned,
}: RowAlignmentOptions<Item>) {
  const [initialTarget] = useState(target);
  const hasLayoutRef = useRef(false);
  /** Non-null while scroll events come from an alignment, not from the user. */
  const activeTargetRef = useRef<RowTarget | null>(target);

  const leftTargetRef = useRef<RowTarget | null>(null);

  const alignTarget = useLatestCallback(async () => {
    const list = listRef.current;
    if (list === null || !hasLayoutRef.current) {
      return;
    }
    const rowIndex = target.rowIndex - startIndex;
    const visible = list.computeVisibleIndices();
    const isNear =
      rowIndex >= Math.max(0, visible.startIndex - NEAR_ROW_COUNT) &&
      rowIndex <= visible.endIndex + NEAR_ROW_COUNT;
    if (!isNear && target !== initialTarget) {
      onFarTarget();
      return;
    }
    const isCancelled = () =>
      listRef.current === null || activeTargetRef.current !== target;
    const isAlreadyAtTop =
      target.rowIndex === 0 &&
      target.rowFraction === 0 &&
      target === initialTarget;
    activeTargetRef.current = target;
    if (!isAlreadyAtTop) {
      await alignRow(list, { ...target, rowIndex }, isCancelled);
    }
    if (!isCancelled()) {
      activeTargetRef.current = null;
      onAligned();
    }
  });

  useLayoutEffect(() => void alignTarget(), [target, alignTarget]);

  /** False while the list is on its way to the target, and while it stays there. */
  function hasUserScrolled(list: FlashListRef<Item>): boolean {
    const rowIndex = target.rowIndex - startIndex;
    if (
      activeTargetRef.current === null &&
      !isAtTarget(list, { ...target, rowIndex })
    ) {
      leftTargetRef.current = target;
    }
    return leftTargetRef.current === target;
  }

  return {
    initialTarget,
    hasUserScrolled,
    cancelAlignment: () => {
      activeTargetRef.current = null;
    },
    handleLoad: () => {
      hasLayoutRef.current = true;
      void alignTarget();
    },
  };
}
