import type { FlashListRef } from '@shopify/flash-list';
import {
  useCallback,
  useEffect,
  useLayoutEffect,
  useRef,
  useState,
  type RefObject,
} from 'react';
import {
  alignRow,
  getTargetOffset,
  isAtTarget,
  type RowTarget,
} from '../../components/alignRow';
import { useLatestCallback } from '../../components/useLatestCallback';

/** A target this close to the visible rows is already measured, so the list scrolls to it. */
const NEAR_ROW_COUNT = 1;
/** Lets FlashList's own offset correction finish first, so that the two do not add up. */
const REALIGN_DELAY_MS = 80;

type AlignmentState =
  | { phase: 'aligning' }
  /** The list follows the target when images or diagrams above it change height. */
  | { phase: 'pinned'; offset: number }
  /** The user has taken over. */
  | { phase: 'released' };

interface RowAlignmentOptions<Item> {
  listRef: RefObject<FlashListRef<Item> | null>;
  target: RowTarget;
  /** The row index of the list's first item. */
  startIndex: number;
  onFarTarget: () => void;
  onAligned: () => void;
}

function isNearViewport<Item>(
  list: FlashListRef<Item>,
  index: number,
): boolean {
  const { startIndex, endIndex } = list.computeVisibleIndices();
  return (
    index >= Math.max(0, startIndex - NEAR_ROW_COUNT) &&
    index <= endIndex + NEAR_ROW_COUNT
  );
}

/** Scrolls the list to each new `target`, and holds it there until the user scrolls. */
export function useRowAlignment<Item>({
  listRef,
  target,
  startIndex,
  onFarTarget,
  onAligned,
}: RowAlignmentOptions<Item>) {
  const [initialTarget] = useState(target);
  const hasLayoutRef = useRef(false);
  const stateRef = useRef<AlignmentState>({ phase: 'aligning' });
  const timerRef = useRef<ReturnType<typeof setTimeout>>(undefined);
  const itemTarget = { ...target, rowIndex: target.rowIndex - startIndex };

  const alignTarget = useLatestCallback(async () => {
    const list = listRef.current;
    if (list === null || !hasLayoutRef.current) {
      return;
    }
    if (
      target !== initialTarget &&
      !isNearViewport(list, itemTarget.rowIndex)
    ) {
      onFarTarget();
      return;
    }
    const state: AlignmentState = { phase: 'aligning' };
    stateRef.current = state;
    const isCancelled = () =>
      listRef.current === null || stateRef.current !== state;
    // At the start of the list, there is no scroll to wait for.
    if (target.rowIndex > 0 || !isAtTarget(list, itemTarget)) {
      await alignRow(list, itemTarget, isCancelled);
    }
    if (!isCancelled()) {
      stateRef.current = {
        phase: 'pinned',
        offset: getTargetOffset(list, itemTarget),
      };
      onAligned();
    }
  });

  const realignIfMoved = useLatestCallback(() => {
    const list = listRef.current;
    const state = stateRef.current;
    if (
      list &&
      state.phase === 'pinned' &&
      state.offset !== getTargetOffset(list, itemTarget)
    ) {
      void alignTarget();
    }
  });

  useLayoutEffect(() => void alignTarget(), [target, alignTarget]);
  useEffect(() => () => clearTimeout(timerRef.current), []);

  const release = useCallback(() => {
    stateRef.current = { phase: 'released' };
  }, []);

  const handleLayout = useCallback(() => {
    if (stateRef.current.phase === 'pinned') {
      clearTimeout(timerRef.current);
      timerRef.current = setTimeout(realignIfMoved, REALIGN_DELAY_MS);
    }
  }, [realignIfMoved]);

  return {
    initialTarget,
    release,
    /** A scroll away from a target that has not moved is the user's. */
    hasUserScrolled(list: FlashListRef<Item>): boolean {
      const state = stateRef.current;
      if (
        state.phase === 'pinned' &&
        state.offset === getTargetOffset(list, itemTarget) &&
        !isAtTarget(list, itemTarget)
      ) {
        release();
      }
      return stateRef.current.phase === 'released';
    },
    handleLoad: () => {
      hasLayoutRef.current = true;
      void alignTarget();
    },
    handleLayout,
  };
}
