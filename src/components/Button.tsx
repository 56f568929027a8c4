import { StyleSheet, type StyleProp, type ViewStyle } from 'react-native';
import { layout, radius, space, useTheme, type ColorRole } from '../theme';
import AppText from './AppText';
import Icon, { type IconName } from './Icon';
import Touchable from './Touchable';

type ButtonVariant = 'filled' | 'tonal' | 'text' | 'danger' | 'dangerText';

const VARIANT_COLORS: Record<
  ButtonVariant,
  { content: ColorRole; fill?: ColorRole }
> = {
  filled: { content: 'onPrimary', fill: 'primary' },
  tonal: { content: 'onPrimaryContainer', fill: 'primaryContainer' },
  text: { content: 'primary' },
  danger: { content: 'onError', fill: 'error' },
  dangerText: { content: 'error' },
};

interface ButtonProps {
  label: string;
  onPress: () => void;
  variant?: ButtonVariant;
  icon?: IconName;
  disabled?: boolean;
  style?: StyleProp<ViewStyle>;
}

export default function Button({
  label,
  onPress,
  variant = 'filled',
  icon,
  disabled,
  style,
}: ButtonProps) {
  const { colors } = useTheme();
  const { content, fill } = VARIANT_COLORS[variant];
  return (
    <Touchable
      aria-label={label}
      onPress={() => onPress()}
      disabled={disabled}
      style={[
        styles.button,
        fill && [styles.filled, { backgroundColor: colors[fill] }],
        style,
      ]}
    >
      {icon && <Icon name={icon} color={content} size={20} />}
      <AppText variant="bodyStrong" color={content} style={styles.label}>
        {label}
      </AppText>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  button: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: space.sm,
    minHeight: layout.touchTarget,
    minWidth: layout.touchTarget,
    paddingHorizontal: space.md,
    paddingVertical: space.sm,
    borderRadius: radius.pill,
  },
  filled: { paddingHorizontal: space.xl },
  label: { flexShrink: 1, textAlign: 'center' },
});
