import { Text, type TextProps } from 'react-native';
import type { ColorRole } from '../../theme';
import type { TextVariant } from './textVariants';
import { useTextStyle } from './useTextStyle';

interface DocumentTextProps extends TextProps {
  variant: TextVariant;
  color?: ColorRole;
}

/** Plain text that follows the text size setting. */
export default function DocumentText({
  variant,
  color,
  style,
  ...textProps
}: DocumentTextProps) {
  return <Text {...textProps} style={[useTextStyle(variant, color), style]} />;
}
