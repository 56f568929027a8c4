import { useMemo } from 'react';
import { StyleSheet, Text, useWindowDimensions, View } from 'react-native';
import { layout, useTheme } from '../theme';
import { FORMULA_OVERHANG, getFormulaScale } from './formulaMetrics';
import GraphicView from './GraphicView';
import { limitScale } from './limitScale';
import { useRenderResult } from './useRenderResult';

interface InlineFormulaProps {
  source: string;
  /** The size of the surrounding text. */
  fontSize: number;
  color: string;
}

/** Leaves space for the document's margins and a list's indent. */
const MAX_WIDTH_RATIO = 0.8;

/** Roughly the glyphs that TeX source draws, so that the line wraps much as it will. */
function approximateGlyphs(source: string): string {
  return source.replace(/\\[a-zA-Z]+/g, 'x').replace(/[\\{}^_\s]/g, '');
}

/** A formula on the baseline of the `<Text>` that contains it. */
export default function InlineFormula({
  source,
  fontSize,
  color,
}: InlineFormulaProps) {
  const { colors } = useTheme();
  const { width: windowWidth, fontScale } = useWindowDimensions();
  const { result } = useRenderResult(
    useMemo(() => ({ kind: 'inlineFormula', source }), [source]),
  );

  if (!result) {
    return (
      <Text
        style={{
          backgroundColor: colors.surfaceVariant,
          color: colors.surfaceVariant,
        }}
        aria-label={source}
      >
        {approximateGlyphs(source)}
      </Text>
    );
  }
  if (result.status === 'failed') {
    return <Text style={{ color: colors.error }}>{source}</Text>;
  }

  // A segment cannot wrap or scroll, so one that is too wide shrinks.
  const maxWidth =
    Math.min(windowWidth, layout.maxContentWidth) * MAX_WIDTH_RATIO;
  const textScale = getFormulaScale(fontSize * fontScale);
  return result.graphics.map((graphic, index) => {
    const scale = limitScale(
      graphic,
      Math.min(textScale, maxWidth / graphic.width),
    );
    const inset = -FORMULA_OVERHANG * scale;
    // A view in text stands on the baseline, so its box ends there and the
    // rest of the formula overflows it.
    const box = {
      width: graphic.width * scale,
      height: Math.max(0, graphic.height - graphic.depth) * scale,
    };
    return (
      <View
        key={index}
        style={box}
        {...(index === 0
          ? { accessible: true, role: 'img', 'aria-label': source }
          : { 'aria-hidden': true })}
      >
        <View style={[styles.drawing, { left: inset, top: inset }]}>
          <GraphicView
            graphic={graphic}
            color={color}
            scale={scale}
            overhang={FORMULA_OVERHANG}
          />
        </View>
      </View>
    );
  });
}

const styles = StyleSheet.create({
  drawing: { position: 'absolute', pointerEvents: 'none' },
});
