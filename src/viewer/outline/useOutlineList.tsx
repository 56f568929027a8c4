import { useMemo } from 'react';
import { useWindowDimensions } from 'react-native';
import { useStore } from 'zustand';
import AppText from '../../components/AppText';
import { layout, space, typography } from '../../theme';
import type { ParseSession } from '../document/ParseSession';
import { jumpToPosition, type PositionStore } from '../position/positionStore';
import {
  findCurrentHeadingIndex,
  listOutlineEntries,
  type OutlineEntry,
} from './listHeadings';
import OutlineRow from './OutlineRow';

export interface OutlineSource {
  session: ParseSession;
  positionStore: PositionStore;
}

interface OutlineListOptions {
  isCompact?: boolean;
  onJump?: () => void;
}

/** Returns the current heading, and the list props that the outline's sheet and pane share. */
export function useOutlineList(
  { session, positionStore }: OutlineSource,
  { isCompact = false, onJump }: OutlineListOptions,
) {
  const isComplete = useStore(session.status, status => status.isComplete);
  const partials = useStore(session.status, status => status.partials);
  const headings = useMemo(
    () => (isComplete ? listOutlineEntries(session.document, partials) : []),
    [session, isComplete, partials],
  );
  const topLevel = useMemo(
    () =>
      headings.reduce((minLevel, { level }) => Math.min(minLevel, level), 6),
    [headings],
  );
  const currentIndex = useStore(positionStore, ({ position }) =>
    findCurrentHeadingIndex(headings, position),
  );
  // A fixed height of two lines lets the list open at any heading.
  const { fontScale } = useWindowDimensions();
  const rowHeight = Math.max(
    layout.touchTarget,
    2 * typography.body.lineHeight * fontScale + space.xs,
  );

  const listProps = {
    data: headings,
    extraData: currentIndex,
    keyExtractor: (_: OutlineEntry, index: number) => String(index),
    getItemLayout: (_: unknown, index: number) => ({
      index,
      length: rowHeight,
      offset: rowHeight * index,
    }),
    windowSize: 5,
    initialNumToRender: 20,
    renderItem: ({ item, index }: { item: OutlineEntry; index: number }) => (
      <OutlineRow
        text={item.getText().trim() || 'Untitled section'}
        depth={item.level - topLevel}
        height={rowHeight}
        isCurrent={index === currentIndex}
        isCompact={isCompact}
        onPress={() => {
          jumpToPosition(positionStore, item.position);
          onJump?.();
        }}
      />
    ),
  };
  const emptyMessage = headings.length === 0 && (
    <AppText color="onSurfaceVariant" style={{ padding: space.md }}>
      {isComplete ? 'This page has no headings.' : 'Finding headings…'}
    </AppText>
  );
  return { listProps, currentIndex, emptyMessage };
}
