import { StyleSheet, View } from 'react-native';
import { useStore } from 'zustand';
import { createStyleHook } from '../../theme';
import type { PositionStore } from '../position/positionStore';

interface ReadingProgressProps {
  positionStore: PositionStore;
}

/** The line under the header. */
export default function ReadingProgress({
  positionStore,
}: ReadingProgressProps) {
  const styles = useStyles();
  const percent = useStore(positionStore, ({ progress }) =>
    Math.round(progress * 100),
  );
  return (
    <View
      accessible
      role="progressbar"
      aria-label="Reading progress"
      aria-valuemin={0}
      aria-valuemax={100}
      aria-valuenow={percent}
      style={styles.track}
    >
      <View style={[styles.indicator, { width: `${percent}%` }]} />
    </View>
  );
}

const useStyles = createStyleHook(colors =>
  StyleSheet.create({
    track: { height: 2, backgroundColor: colors.outlineVariant },
    indicator: { height: 2, backgroundColor: colors.primary },
  }),
);
