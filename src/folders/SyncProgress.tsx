import { StyleSheet, View } from 'react-native';
import AppText from '../components/AppText';
import ProgressBar from '../components/ProgressBar';
import { space } from '../theme';
import { formatNumber } from '../utils/formatCount';
import { useSyncStatus } from './useFolders';

const PHASE_LABELS = {
  scanning: 'Scanning folder',
  indexing: 'Indexing for search',
  downloading: 'Downloading files',
};

interface SyncProgressProps {
  folderId: string;
}

/** Renders nothing while the folder is idle. */
export default function SyncProgress({ folderId }: SyncProgressProps) {
  const { phase, completedCount, totalCount, foundCount } = useSyncStatus(
    folderId,
    status => status,
  );
  if (phase === 'idle') {
    return null;
  }
  return (
    <View style={styles.container}>
      <View style={styles.labels}>
        <AppText variant="caption" color="onSurfaceVariant">
          {PHASE_LABELS[phase]}
        </AppText>
        <AppText variant="caption" color="onSurfaceVariant">
          {phase === 'scanning'
            ? `${formatNumber(foundCount)} found`
            : `${formatNumber(completedCount)} of ${formatNumber(totalCount)}`}
        </AppText>
      </View>
      <ProgressBar
        label={PHASE_LABELS[phase]}
        progress={completedCount / Math.max(totalCount, 1)}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  container: { gap: 6, paddingHorizontal: space.xl, paddingVertical: space.md },
  labels: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    justifyContent: 'space-between',
    columnGap: space.md,
  },
});
