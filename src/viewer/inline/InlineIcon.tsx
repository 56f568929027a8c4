import Shapes from 'lucide-react-native/icons/shapes';
import { PixelRatio, View } from 'react-native';
import { findSiteGlyph } from './findSiteGlyph';
import type { ScaledTextStyle } from './useTextStyle';

interface InlineIconProps {
  name: string;
  base: ScaledTextStyle;
}

/** A view inside `<Text>` sits on the baseline. This share of it moves below. */
export const BASELINE_SHIFT_RATIO = 0.14;

export default function InlineIcon({ name, base }: InlineIconProps) {
  const Glyph = findSiteGlyph(name) ?? Shapes;
  const size = base.fontSize * PixelRatio.getFontScale();
  const transform = [{ translateY: size * BASELINE_SHIFT_RATIO }];
  return (
    <View
      accessible
      role="img"
      aria-label={`${name.replace(/-/g, ' ')} icon`}
      style={{ width: size, height: size, transform }}
    >
      <Glyph color={base.color} size={size} />
    </View>
  );
}
