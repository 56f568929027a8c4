import { StyleSheet, View } from 'react-native';
import { createStyleHook, layout, radius, space } from '../theme';
import AppText from './AppText';
import Icon, { type IconName } from './Icon';
import Touchable from './Touchable';

interface ChipProps {
  label: string;
  isSelected: boolean;
  onPress: () => void;
  icon?: IconName;
}

const CHIP_HEIGHT = 36;
const VERTICAL_SLOP = (layout.touchTarget - CHIP_HEIGHT) / 2;

/** A filter that is on or off. */
export default function Chip({ label, isSelected, onPress, icon }: ChipProps) {
  const styles = useStyles();
  const color = isSelected ? 'onPrimary' : 'onSurface';
  return (
    <View style={styles.target}>
      <Touchable
        role="checkbox"
        aria-label={label}
        aria-checked={isSelected}
        onPress={() => onPress()}
        hitSlop={{ top: VERTICAL_SLOP, bottom: VERTICAL_SLOP }}
        style={[styles.chip, isSelected && styles.selected]}
      >
        {icon && <Icon name={icon} color={color} size={18} />}
        <AppText variant="label" color={color}>
          {label}
        </AppText>
      </Touchable>
    </View>
  );
}

const useStyles = createStyleHook(colors =>
  StyleSheet.create({
    // Android delivers a touch in the hit slop only inside the parent's bounds.
    target: { paddingVertical: VERTICAL_SLOP },
    chip: {
      flexDirection: 'row',
      alignItems: 'center',
      gap: 6,
      minHeight: CHIP_HEIGHT,
      paddingHorizontal: space.md,
      borderRadius: radius.chip,
      backgroundColor: colors.surfaceVariant,
    },
    selected: { backgroundColor: colors.primary },
  }),
);
