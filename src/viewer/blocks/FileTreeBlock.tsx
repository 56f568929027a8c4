import { StyleSheet, View } from 'react-native';
import Icon from '../../components/Icon';
import type { FileTreeEntry } from '../../documents/components/models';
import { createStyleHook, space } from '../../theme';
import InlineText from '../inline/InlineText';
import { useLayoutScale } from '../inline/useTextStyle';
import { BlockContext, useBlockScope } from '../rows/BlockContext';
import { getInnerPassage } from '../rows/findRow';
import { createPlainSource } from '../rows/inlineSources';
import type { RowOfType } from '../rows/types';
import { BOX_PADDING } from './frameLayout';
import PassageView from './PassageView';
import SyncedScrollView from './SyncedScrollView';
import { useBoxEdges } from './useBoxEdges';

interface FileTreeBlockProps {
  row: RowOfType<'fileTree'>;
}

const ICON_SIZE = 16;
const ELLIPSIS_PATTERN = /^(…|\.\.\.)$/;

export default function FileTreeBlock({ row }: FileTreeBlockProps) {
  const styles = useStyles();
  const scope = useBlockScope();
  const iconSize = ICON_SIZE * useLayoutScale();
  const { entries, chunk } = row;
  const edges = useBoxEdges(chunk.isFirst, chunk.isLast);

  function renderEntry(entry: FileTreeEntry, index: number) {
    const { name, comment, depth, isDirectory, isHighlighted, line } = entry;
    const paddingLeft = BOX_PADDING + depth * (iconSize + space.xs);
    const passage = getInnerPassage(row, line);
    return (
      <PassageView
        key={index}
        passage={passage}
        isFlush
        style={[styles.entry, { paddingLeft }]}
      >
        {!ELLIPSIS_PATTERN.test(name) && (
          <Icon
            name={isDirectory ? 'folder' : 'fileText'}
            color={isDirectory ? 'primary' : 'onSurfaceVariant'}
            size={iconSize}
          />
        )}
        <BlockContext value={{ ...scope, passage }}>
          <InlineText
            source={createPlainSource(name)}
            variant={isHighlighted ? 'codeTitle' : 'code'}
          />
          {comment !== null && (
            <InlineText source={createPlainSource(comment)} variant="caption" />
          )}
        </BlockContext>
      </PassageView>
    );
  }

  return (
    <View
      style={[
        edges,
        styles.tree,
        chunk.isFirst && styles.firstChunk,
        chunk.isLast && styles.lastChunk,
      ]}
    >
      <SyncedScrollView chunk={chunk}>
        {entries.slice(chunk.startIndex, chunk.endIndex).map(renderEntry)}
      </SyncedScrollView>
    </View>
  );
}

const useStyles = createStyleHook(colors =>
  StyleSheet.create({
    tree: { overflow: 'hidden', backgroundColor: colors.codeBackground },
    firstChunk: { paddingTop: space.sm },
    lastChunk: { paddingBottom: space.sm },
    entry: {
      flexDirection: 'row',
      alignItems: 'center',
      gap: space.sm,
      paddingVertical: 3,
      paddingRight: BOX_PADDING,
    },
  }),
);
