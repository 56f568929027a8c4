import { StyleSheet, View } from 'react-native';
import AppText from '../../components/AppText';
import Card from '../../components/Card';
import Icon from '../../components/Icon';
import Touchable from '../../components/Touchable';
import { layout, space } from '../../theme';
import { formatCount } from '../../utils/formatCount';
import { getBaseName } from '../../utils/paths';
import type { FileRow } from './resultRows';

interface FileResultRowProps {
  row: FileRow;
  title: string | null;
  onPress: () => void;
}

/** The top of a file's card. */
export default function FileResultRow({
  row: { result, matchCount },
  title,
  onPress,
}: FileResultRowProps) {
  const { relPath } = result;
  const name = title || getBaseName(relPath);
  const label = [relPath, title, formatCount(matchCount, 'match', 'matches')];
  return (
    <Card isLast={false}>
      <Touchable
        aria-label={label.filter(Boolean).join(', ')}
        onPress={onPress}
        style={styles.row}
      >
        <Icon name="fileText" color="primary" size={18} />
        <View style={styles.names}>
          <AppText variant="bodyStrong" numberOfLines={2}>
            {name}
          </AppText>
          {name !== relPath && (
            <AppText
              variant="caption"
              color="onSurfaceVariant"
              numberOfLines={1}
              ellipsizeMode="middle"
            >
              {relPath}
            </AppText>
          )}
        </View>
        <AppText variant="caption" color="onSurfaceVariant">
          {matchCount}
        </AppText>
      </Touchable>
    </Card>
  );
}

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.md,
    minHeight: layout.touchTarget,
    paddingHorizontal: space.lg,
    paddingTop: space.md,
    paddingBottom: space.xs,
  },
  names: { flex: 1 },
});
