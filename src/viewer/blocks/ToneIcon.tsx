import { PixelRatio, StyleSheet, View } from 'react-native';
import type { CalloutTone } from '../../documents/components/models';
import { useTheme } from '../../theme';
import { TONE_APPEARANCES } from '../inline/toneAppearances';
import { useLayoutScale, useTextStyle } from '../inline/useTextStyle';
import { getMarkerScale } from './frameLayout';
import { useIsPainted } from './useIsPainted';

interface ToneIconProps {
  tone: CalloutTone;
}

const ICON_SIZE = 18;

/** A callout's icon, centred on the first line of its title. */
export default function ToneIcon({ tone }: ToneIconProps) {
  const { colors } = useTheme();
  const { Glyph, color } = TONE_APPEARANCES[tone];
  const size = ICON_SIZE * getMarkerScale(useLayoutScale());
  const height =
    useTextStyle('compactTitle').lineHeight * PixelRatio.getFontScale();
  const isPainted = useIsPainted();
  return (
    <View aria-hidden style={[styles.line, { width: size, height }]}>
      {isPainted && <Glyph color={colors[color]} size={size} />}
    </View>
  );
}

const styles = StyleSheet.create({ line: { justifyContent: 'center' } });
