import {
  FlashList,
  type FlashListProps,
  type FlashListRef,
} from '@shopify/flash-list';
import { useCallback, useEffect, useEffectEvent, useRef } from 'react';
import { StyleSheet, View } from 'react-native';
import { alignRow } from '../components/alignRow';
import Card from '../components/Card';
import EmptyState from '../components/EmptyState';
import type { TreeNode, TreeRow } from '../directories/tree';
import type { FolderTree } from '../folders/useFolderTree';
import { space } from '../theme';
import TreeRowView from './TreeRowView';
import { useNoteCountsByPath } from './useNoteCountsByPath';
import { useTreeRows } from './useTreeRows';

/** Keeps four rows visible above the current file after a scroll to it. */
const CURRENT_ROW_INSET = 208;

interface TreeListProps extends Pick<
  FlashListProps<TreeRow>,
  'contentContainerStyle' | 'refreshControl'
> {
  folderId: string;
  tree: FolderTree;
  /** The text of "Go to file". */
  query: string;
  currentRelPath?: string;
  /** Draws the rows as one card. */
  hasCard?: boolean;
  onOpenDocument: (relPath: string) => void;
}

export default function TreeList({
  folderId,
  tree,
  query,
  currentRelPath,
  hasCard,
  onOpenDocument,
  ...listProps
}: TreeListProps) {
  const { rows, filterQuery, isExpanded, toggleDirectory } = useTreeRows(
    tree,
    query,
    currentRelPath,
  );
  const noteCounts = useNoteCountsByPath(folderId);
  const isFiltered = filterQuery !== '';
  const listRef = useRef<FlashListRef<TreeRow>>(null);
  const handlePress = useCallback(
    (node: TreeNode) =>
      node.type === 'directory'
        ? toggleDirectory(node)
        : onOpenDocument(node.relPath),
    [toggleDirectory, onOpenDocument],
  );

  const currentIndex = isFiltered
    ? -1
    : rows.findIndex(({ node }) => node.relPath === currentRelPath);

  function scrollToCurrentRow() {
    if (listRef.current && currentIndex !== -1) {
      void alignRow(
        listRef.current,
        { rowIndex: currentIndex, rowFraction: 0, topInset: CURRENT_ROW_INSET },
        () => listRef.current === null,
      );
    }
  }

  // A row that was just pressed is visible, and must not move under the finger.
  const revealCurrentRow = useEffectEvent(() => {
    const range = listRef.current?.computeVisibleIndices();
    if (
      range &&
      (currentIndex < range.startIndex || currentIndex > range.endIndex)
    ) {
      scrollToCurrentRow();
    }
  });
  const previousRelPathRef = useRef(currentRelPath);
  useEffect(() => {
    if (previousRelPathRef.current !== currentRelPath) {
      previousRelPathRef.current = currentRelPath;
      revealCurrentRow();
    }
  }, [currentRelPath]);

  function renderRow({
    item: { node, depth },
    index,
  }: {
    item: TreeRow;
    index: number;
  }) {
    const isOpenDirectory = node.type === 'directory' && isExpanded(node);
    const row = (
      <TreeRowView
        node={node}
        depth={depth}
        noteCount={isOpenDirectory ? 0 : (noteCounts.get(node.relPath) ?? 0)}
        isExpanded={isOpenDirectory}
        isCurrent={node.relPath === currentRelPath}
        showsPath={isFiltered}
        onPress={handlePress}
      />
    );
    if (!hasCard) {
      return row;
    }
    const isFirst = index === 0;
    const isLast = index === rows.length - 1;
    return (
      <Card
        isFirst={isFirst}
        isLast={isLast}
        style={[
          styles.card,
          isFirst && styles.firstCard,
          isLast && styles.lastCard,
        ]}
      >
        {row}
      </Card>
    );
  }

  if (isFiltered && rows.length === 0) {
    return (
      <EmptyState
        icon="searchEmpty"
        tone="neutral"
        title="No such file"
        message="No name, title or path matches. Try fewer letters."
      />
    );
  }
  return (
    <View style={styles.list}>
      <FlashList
        {...listProps}
        // Each query starts at its best match.
        key={filterQuery}
        data={rows}
        renderItem={renderRow}
        keyExtractor={({ node }) => node.relPath}
        getItemType={({ node }) => node.type}
        ref={listRef}
        onLoad={scrollToCurrentRow}
        maintainVisibleContentPosition={{ disabled: true }}
        keyboardShouldPersistTaps="handled"
        keyboardDismissMode={isFiltered ? 'on-drag' : 'none'}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  list: { flex: 1 },
  card: { paddingHorizontal: 6 },
  firstCard: { paddingTop: 6 },
  lastCard: { paddingBottom: 6, marginBottom: space.xs },
});
