import { StyleSheet, View } from 'react-native';
import { createStyleHook, radius, space } from '../theme';
import AppText from './AppText';
import Touchable from './Touchable';

interface SwitchRowProps {
  label: string;
  description?: string;
  value: boolean;
  onChange: (value: boolean) => void;
}

/** A card row that is one switch: the whole row is its touch target. */
export default function SwitchRow({
  label,
  description,
  value,
  onChange,
}: SwitchRowProps) {
  const styles = useStyles();
  return (
    <Touchable
      role="switch"
      aria-label={label}
      accessibilityHint={description}
      aria-checked={value}
      onPress={() => onChange(!value)}
      style={styles.row}
    >
      <View style={styles.labels}>
        <AppText>{label}</AppText>
        {description !== undefined && (
          <AppText variant="caption" color="onSurfaceVariant">
            {description}
          </AppText>
        )}
      </View>
      <View style={[styles.track, value && styles.checkedTrack]}>
        <View style={[styles.thumb, value && styles.checkedThumb]} />
      </View>
    </Touchable>
  );
}

const useStyles = createStyleHook(colors =>
  StyleSheet.create({
    row: {
      flexDirection: 'row',
      alignItems: 'center',
      gap: space.lg,
      minHeight: 56,
      paddingHorizontal: space.lg,
      paddingVertical: space.md,
    },
    labels: { flex: 1 },
    track: {
      width: 50,
      height: 30,
      justifyContent: 'center',
      padding: space.xs,
      borderRadius: radius.pill,
      backgroundColor: colors.outlineVariant,
    },
    checkedTrack: { alignItems: 'flex-end', backgroundColor: colors.primary },
    thumb: {
      width: 22,
      height: 22,
      borderRadius: radius.pill,
      backgroundColor: colors.outline,
    },
    checkedThumb: { backgroundColor: colors.onPrimary },
  }),
);
