import { StyleSheet, View } from 'react-native';
import AppText from '../../components/AppText';
import Icon from '../../components/Icon';
import Touchable from '../../components/Touchable';
import { createStyleHook, layout, space } from '../../theme';
import { formatCount, formatNumber } from '../../utils/formatCount';

interface FileCheckboxProps {
  label: string;
  noteCount?: number;
  isChecked: boolean;
  onPress: () => void;
}

export default function FileCheckbox({
  label,
  noteCount,
  isChecked,
  onPress,
}: FileCheckboxProps) {
  const styles = useStyles();
  const hasCount = noteCount !== undefined;
  return (
    <Touchable
      role="checkbox"
      aria-label={label}
      aria-checked={isChecked}
      accessibilityHint={hasCount ? formatCount(noteCount, 'note') : undefined}
      onPress={onPress}
      style={styles.row}
    >
      <View style={[styles.box, isChecked && styles.checkedBox]}>
        {isChecked && <Icon name="check" color="onPrimary" size={16} />}
      </View>
      <AppText variant={hasCount ? 'body' : 'bodyStrong'} style={styles.label}>
        {label}
      </AppText>
      {hasCount && (
        <AppText variant="caption" color="onSurfaceVariant">
          {formatNumber(noteCount)}
        </AppText>
      )}
    </Touchable>
  );
}

const useStyles = createStyleHook(colors =>
  StyleSheet.create({
    row: {
      flexDirection: 'row',
      alignItems: 'center',
      gap: space.md,
      minHeight: layout.touchTarget,
      paddingHorizontal: space.lg,
      paddingVertical: space.sm,
    },
    box: {
      width: 22,
      height: 22,
      alignItems: 'center',
      justifyContent: 'center',
      borderWidth: 2,
      borderRadius: 6,
      borderColor: colors.onSurfaceVariant,
    },
    checkedBox: {
      borderColor: colors.primary,
      backgroundColor: colors.primary,
    },
    label: { flex: 1 },
  }),
);
