import { useState } from 'react';
import { StyleSheet, View } from 'react-native';
import Swipeable, {
  type SwipeableMethods,
} from 'react-native-gesture-handler/ReanimatedSwipeable';
import AppText from '../components/AppText';
import Badge from '../components/Badge';
import Icon from '../components/Icon';
import IconTile from '../components/IconTile';
import Touchable from '../components/Touchable';
import type { Folder } from '../database/entities';
import { createStyleHook, radius, space } from '../theme';
import { formatCount, formatNumber } from '../utils/formatCount';
import { formatLastOpened } from './formatLastOpened';

interface FolderCardProps {
  folder: Folder;
  noteCount: number;
  now: number;
  onOpen: () => void;
  onRemove: () => void;
}

export default function FolderCard({
  folder,
  noteCount,
  now,
  onOpen,
  onRemove,
}: FolderCardProps) {
  const styles = useStyles();
  // A mouse drag ends in a click, which must not open the folder.
  const [isSwiped, setIsSwiped] = useState(false);
  const isAccessLost = folder.scanError === 'ACCESS_LOST';
  const summary = isAccessLost
    ? 'Access lost'
    : `${formatCount(folder.fileCount, 'file')} · Opened ${formatLastOpened(folder.lastOpenedAt, now)}`;

  function renderRemoveAction(
    _progress: unknown,
    _translation: unknown,
    swipeable: SwipeableMethods,
  ) {
    return (
      <Touchable
        aria-label={`Remove ${folder.name}`}
        onPress={() => {
          swipeable.close();
          onRemove();
        }}
        style={styles.removeAction}
      >
        <Icon name="trash" color="onError" size={20} />
        <AppText variant="label" color="onError">
          Remove
        </AppText>
      </Touchable>
    );
  }

  return (
    <Swipeable
      renderRightActions={renderRemoveAction}
      overshootRight={false}
      onSwipeableOpenStartDrag={() => setIsSwiped(true)}
      onSwipeableWillClose={() => setIsSwiped(false)}
      containerStyle={styles.container}
    >
      <Touchable
        aria-label={[
          folder.name,
          summary,
          noteCount > 0 && formatCount(noteCount, 'note'),
        ]
          .filter(Boolean)
          .join(', ')}
        accessibilityActions={[
          { name: 'remove', label: 'Remove from Library' },
        ]}
        onAccessibilityAction={onRemove}
        onPress={isSwiped ? undefined : onOpen}
        onLongPress={isSwiped ? undefined : onRemove}
        style={styles.card}
      >
        <IconTile
          icon={isAccessLost ? 'folderLocked' : 'folder'}
          tone={isAccessLost ? 'error' : 'primary'}
        />
        <View style={styles.labels}>
          <AppText variant="title" numberOfLines={2}>
            {folder.name}
          </AppText>
          <AppText
            variant="caption"
            color={isAccessLost ? 'error' : 'onSurfaceVariant'}
          >
            {summary}
          </AppText>
        </View>
        {noteCount > 0 && (
          <Badge tone="note" icon="note" label={formatNumber(noteCount)} />
        )}
      </Touchable>
    </Swipeable>
  );
}

const useStyles = createStyleHook(colors =>
  StyleSheet.create({
    container: { marginBottom: space.md, borderRadius: radius.card },
    card: {
      flexDirection: 'row',
      alignItems: 'center',
      gap: 14,
      padding: space.lg,
      borderRadius: radius.card,
      backgroundColor: colors.surface,
    },
    labels: { flex: 1, gap: 2 },
    removeAction: {
      alignItems: 'center',
      justifyContent: 'center',
      gap: space.xs,
      // The inset keeps the fill from showing at the card's rounded corners.
      margin: 2,
      marginStart: space.sm,
      paddingHorizontal: 20,
      borderRadius: radius.card,
      backgroundColor: colors.error,
    },
  }),
);
