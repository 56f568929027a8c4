import { StyleSheet, View } from 'react-native';
import { createStyleHook, radius } from '../theme';

interface ProgressBarProps {
  label: string;
  /** From 0 to 1. */
  progress: number;
  /** A thin, square line that spans its container, as under a header. */
  isFlush?: boolean;
}

export default function ProgressBar({
  label,
  progress,
  isFlush = false,
}: ProgressBarProps) {
  const styles = useStyles();
  const percent = Math.round(Math.min(1, progress) * 100);
  const shape = isFlush ? styles.flush : styles.rounded;
  return (
    <View
      accessible
      role="progressbar"
      aria-label={label}
      aria-valuemin={0}
      aria-valuemax={100}
      aria-valuenow={percent}
      style={[shape, styles.track]}
    >
      <View style={[shape, styles.indicator, { width: `${percent}%` }]} />
    </View>
  );
}

const useStyles = createStyleHook(colors =>
  StyleSheet.create({
    rounded: { height: 4, borderRadius: radius.pill },
    flush: { height: 2 },
    track: { backgroundColor: colors.outlineVariant },
    indicator: { backgroundColor: colors.primary },
  }),
);
