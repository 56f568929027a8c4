import { FlashList } from '@shopify/flash-list';
import { memo, useMemo } from 'react';
import { StyleSheet, View } from 'react-native';
import AppText from '../../components/AppText';
import { useListPadding } from '../../components/useListPadding';
import { space } from '../../theme';
import { formatCount } from '../../utils/formatCount';
import type { MatchTarget } from '../matcher';
import { MAX_RESULT_COUNT, type SearchLine } from '../searchChunks';
import FileResultRow from './FileResultRow';
import LineResultRow from './LineResultRow';
import { createResultRows, type ResultRow } from './resultRows';
import type { SearchSnapshot } from './useSearchResults';

export type OpenResult = (result: SearchLine, target: MatchTarget) => void;

interface ResultListProps {
  snapshot: SearchSnapshot;
  isIndexing: boolean;
  onOpenResult: OpenResult;
}

function ResultList({ snapshot, isIndexing, onOpenResult }: ResultListProps) {
  const { lines, isTruncated, target, tree } = snapshot;
  const rows = useMemo(() => createResultRows(lines), [lines]);
  const listPadding = useListPadding();
  const fileCount = rows.length - lines.length;

  function renderRow({ item: row }: { item: ResultRow }) {
    const openResult = () => onOpenResult(row.result, target);
    if (row.type === 'line') {
      return <LineResultRow row={row} onPress={openResult} />;
    }
    const title = tree.documentsByPath.get(row.result.relPath)?.title ?? null;
    return <FileResultRow row={row} title={title} onPress={openResult} />;
  }

  return (
    <View style={styles.container}>
      <View style={styles.summary}>
        <AppText variant="label" color="onSurfaceVariant" aria-live="polite">
          {isTruncated
            ? `Showing first ${MAX_RESULT_COUNT}`
            : `${formatCount(lines.length, 'match', 'matches')} in ${formatCount(fileCount, 'file')}`}
        </AppText>
        {isIndexing && (
          <AppText variant="caption" color="onSurfaceVariant">
            Folder still indexing
          </AppText>
        )}
      </View>
      <FlashList
        // Each search starts at the top. A refresh keeps the scroll position.
        key={JSON.stringify(target)}
        data={rows}
        renderItem={renderRow}
        keyExtractor={row => row.key}
        getItemType={row => row.type}
        ListFooterComponent={
          isTruncated ? (
            <AppText
              variant="caption"
              color="onSurfaceVariant"
              style={styles.footer}
            >
              There are more matches. Type more to narrow them down.
            </AppText>
          ) : null
        }
        contentContainerStyle={listPadding}
        maintainVisibleContentPosition={{ disabled: true }}
        keyboardShouldPersistTaps="handled"
        keyboardDismissMode="on-drag"
      />
    </View>
  );
}

export default memo(ResultList);

const styles = StyleSheet.create({
  container: { flex: 1 },
  summary: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    justifyContent: 'space-between',
    columnGap: space.md,
    paddingHorizontal: space.xl,
    paddingBottom: space.sm,
  },
  footer: { padding: space.md, textAlign: 'center' },
});
