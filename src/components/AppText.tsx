import { Text, type TextProps } from 'react-native';
import { typography, useTheme, type ColorRole } from '../theme';

interface AppTextProps extends TextProps {
  variant?: keyof typeof typography;
  color?: ColorRole;
}

export default function AppText({
  variant = 'body',
  color = 'onSurface',
  style,
  ...textProps
}: AppTextProps) {
  const { colors } = useTheme();
  return (
    <Text
      {...textProps}
      style={[typography[variant], { color: colors[color] }, style]}
    />
  );
}
