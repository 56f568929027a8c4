import Slider from '@react-native-community/slider';
import { useState } from 'react';
import { StyleSheet, View } from 'react-native';
import AppText from '../components/AppText';
import Touchable from '../components/Touchable';
import { layout, radius, space, useTheme } from '../theme';
import { MAX_TEXT_SCALE, MIN_TEXT_SCALE } from './settings';
import { useSettings, useUpdateSettings } from './useSettings';

const SCALE_STEP = 10;

export default function TextSizeSetting() {
  const { colors } = useTheme();
  const updateSettings = useUpdateSettings();
  const savedScale = useSettings().textScale;
  // Holds the value from the start of a drag until its save settles.
  const [draftScale, setDraftScale] = useState<number | null>(null);
  const textScale = draftScale ?? savedScale;

  function saveScale(scale: number) {
    setDraftScale(scale);
    updateSettings(
      { textScale: scale },
      { onSettled: () => setDraftScale(null) },
    );
  }

  return (
    <View style={styles.container}>
      <View style={styles.row}>
        <AppText style={styles.fill}>Text size</AppText>
        <AppText color="onSurfaceVariant">{textScale}%</AppText>
      </View>
      <View style={[styles.row, styles.controls]}>
        <Touchable
          aria-label="Smaller text"
          disabled={textScale <= MIN_TEXT_SCALE}
          onPress={() => saveScale(textScale - SCALE_STEP)}
          style={styles.stepButton}
        >
          <AppText variant="caption" allowFontScaling={false}>
            A
          </AppText>
        </Touchable>
        <Slider
          accessibilityLabel="Text size"
          minimumValue={MIN_TEXT_SCALE}
          maximumValue={MAX_TEXT_SCALE}
          step={SCALE_STEP}
          value={textScale}
          onValueChange={setDraftScale}
          onSlidingComplete={saveScale}
          minimumTrackTintColor={colors.primary}
          maximumTrackTintColor={colors.outlineVariant}
          thumbTintColor={colors.primary}
          style={styles.slider}
        />
        <Touchable
          aria-label="Larger text"
          disabled={textScale >= MAX_TEXT_SCALE}
          onPress={() => saveScale(textScale + SCALE_STEP)}
          style={styles.stepButton}
        >
          <AppText allowFontScaling={false} style={styles.largeLetter}>
            A
          </AppText>
        </Touchable>
      </View>
      <AppText
        color="onSurfaceVariant"
        style={{ fontSize: 0.16 * textScale, lineHeight: 0.26 * textScale }}
      >
        Pages will read like this.
      </AppText>
    </View>
  );
}

const styles = StyleSheet.create({
  container: { padding: space.lg },
  row: { flexDirection: 'row', alignItems: 'center' },
  controls: { marginHorizontal: -space.md },
  fill: { flex: 1 },
  slider: { flex: 1, height: layout.touchTarget },
  stepButton: {
    width: layout.touchTarget,
    height: layout.touchTarget,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radius.pill,
  },
  largeLetter: { fontSize: 22, lineHeight: 28 },
});
