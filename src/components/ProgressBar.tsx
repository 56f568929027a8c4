import { StyleSheet, View } from 'react-native';
import { createStyleHook, radius } from '../theme';

interface ProgressBarProps {
  label: string;
  /** From 0 to 1. */
  progress: number;
}

export default function ProgressBar({ label, progress }: ProgressBarProps) {
  const styles = useStyles();
  const percent = Math.round(Math.min(1, progress) * 100);
  return (
    <View
      accessible
      role="progressbar"
      aria-label={label}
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
    track: {
      height: 4,
      borderRadius: radius.pill,
      backgroundColor: colors.outlineVariant,
    },
    indicator: {
      height: 4,
      borderRadius: radius.pill,
      backgroundColor: colors.primary,
    },
  }),
);
