import { StyleSheet, View } from 'react-native';
import AppText from '../components/AppText';
import Card from '../components/Card';
import Icon from '../components/Icon';
import ProgressBar from '../components/ProgressBar';
import Touchable from '../components/Touchable';
import type { RecentDocument } from '../database/readingPositions';
import { space } from '../theme';
import { getBaseName } from '../utils/paths';

interface ContinueReadingCardProps {
  document: RecentDocument;
  onPress: () => void;
}

export default function ContinueReadingCard({
  document,
  onPress,
}: ContinueReadingCardProps) {
  const { folderName, relPath, line, lineCount } = document;
  const title = document.title ?? getBaseName(relPath);
  return (
    <Card>
      <Touchable
        aria-label={`Continue reading ${title}`}
        onPress={onPress}
        style={styles.content}
      >
        <View style={styles.row}>
          <View style={styles.labels}>
            <AppText variant="title" numberOfLines={2}>
              {title}
            </AppText>
            <AppText
              variant="caption"
              color="onSurfaceVariant"
              numberOfLines={1}
              ellipsizeMode="middle"
            >
              {folderName} · {relPath}
            </AppText>
          </View>
          <Icon name="chevronRight" color="onSurfaceVariant" size={20} />
        </View>
        <ProgressBar
          label="Reading progress"
          progress={lineCount ? line / lineCount : 0}
        />
      </Touchable>
    </Card>
  );
}

const styles = StyleSheet.create({
  content: { gap: 14, padding: space.lg },
  row: { flexDirection: 'row', alignItems: 'center', gap: space.md },
  labels: { flex: 1, gap: 2 },
});
