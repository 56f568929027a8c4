import { memo } from 'react';
import { StyleSheet, View } from 'react-native';
import AppText from '../components/AppText';
import Badge from '../components/Badge';
import Icon, { type IconName } from '../components/Icon';
import Touchable from '../components/Touchable';
import { isIndexDocument } from '../directories/fileTypes';
import type { TreeNode } from '../directories/tree';
import { createStyleHook, radius, space } from '../theme';
import { formatCount, formatNumber } from '../utils/formatCount';

const INDENT_WIDTH = 18;
/** Deeper rows stop moving right, so that their names stay readable. */
const MAX_INDENT_LEVEL = 6;

interface TreeRowViewProps {
  node: TreeNode;
  depth: number;
  noteCount: number;
  isExpanded: boolean;
  isCurrent: boolean;
  /** Shows the whole path, for a list without directory rows. */
  showsPath: boolean;
  onPress: (node: TreeNode) => void;
}

function getIconName(node: TreeNode, isExpanded: boolean): IconName {
  if (node.type === 'directory') {
    return isExpanded ? 'folderOpen' : 'folder';
  }
  if (isIndexDocument(node.name)) {
    return 'book';
  }
  return node.document.kind === 'mdx' ? 'fileCode' : 'fileText';
}

function TreeRowView({
  node,
  depth,
  noteCount,
  isExpanded,
  isCurrent,
  showsPath,
  onPress,
}: TreeRowViewProps) {
  const styles = useStyles();
  const isDirectory = node.type === 'directory';
  const title = isDirectory ? null : node.document.title;
  const fileLabel = showsPath ? node.relPath : node.name;
  const isRemote = !isDirectory && !node.document.isLocal;
  const label = [
    title,
    fileLabel,
    isDirectory && formatCount(node.documentCount, 'file'),
    noteCount > 0 && formatCount(noteCount, 'note'),
    isRemote && 'not downloaded',
  ]
    .filter(Boolean)
    .join(', ');
  const accentColor = isCurrent ? 'onPrimaryContainer' : undefined;

  return (
    <Touchable
      aria-label={label}
      aria-expanded={isDirectory ? isExpanded : undefined}
      aria-selected={isCurrent}
      onPress={() => onPress(node)}
      style={[
        styles.row,
        isCurrent && styles.current,
        {
          paddingStart:
            space.xs + Math.min(depth, MAX_INDENT_LEVEL) * INDENT_WIDTH,
        },
      ]}
    >
      <View style={!showsPath && styles.chevron}>
        {isDirectory && (
          <Icon
            name={isExpanded ? 'chevronDown' : 'chevronRight'}
            color="onSurfaceVariant"
            size={16}
          />
        )}
      </View>
      <Icon
        name={getIconName(node, isExpanded)}
        color={accentColor ?? (isDirectory ? 'primary' : 'onSurfaceVariant')}
        size={20}
      />
      <View style={styles.labels}>
        <AppText
          variant={isDirectory || isCurrent ? 'bodyStrong' : 'body'}
          color={accentColor}
          numberOfLines={1}
        >
          {title ?? node.name}
        </AppText>
        {(title !== null || fileLabel !== node.name) && (
          <AppText
            variant="caption"
            color={accentColor ?? 'onSurfaceVariant'}
            numberOfLines={1}
            ellipsizeMode="middle"
          >
            {fileLabel}
          </AppText>
        )}
      </View>
      {noteCount > 0 && (
        <Badge tone="note" icon="note" label={formatNumber(noteCount)} />
      )}
      {isRemote && <Icon name="cloud" color="onSurfaceVariant" size={18} />}
      {isDirectory && (
        <AppText variant="caption" color="onSurfaceVariant">
          {formatNumber(node.documentCount)}
        </AppText>
      )}
    </Touchable>
  );
}

export default memo(TreeRowView);

const useStyles = createStyleHook(colors =>
  StyleSheet.create({
    // The minimum fits a title and a file name, so that rows keep their height as titles arrive.
    row: {
      flexDirection: 'row',
      alignItems: 'center',
      gap: space.sm,
      minHeight: 52,
      paddingVertical: space.xs,
      paddingEnd: space.md,
      borderRadius: radius.block,
    },
    current: { backgroundColor: colors.primaryContainer },
    chevron: { width: 16 },
    labels: { flex: 1, marginStart: 2 },
  }),
);
