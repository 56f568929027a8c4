import { useMemo } from 'react';
import {
  ScrollView,
  StyleSheet,
  useWindowDimensions,
  View,
} from 'react-native';
import { useTheme } from '../theme';
import { FORMULA_OVERHANG, getFormulaScale } from './formulaMetrics';
import GraphicView from './GraphicView';
import { limitScale } from './limitScale';
import Placeholder from './Placeholder';
import RenderErrorBox from './RenderErrorBox';
import { useRenderResult } from './useRenderResult';

interface BlockFormulaProps {
  source: string;
  /** The size of the document's body text. */
  fontSize: number;
  color?: string;
}

/**
 * One row with a fraction or a sum fits in this height. It is also the least
 * height of the block, so most results move nothing when they arrive.
 */
const ROW_HEIGHT_EM = 3.5;
const EXTRA_ROW_HEIGHT_EM = 1.5;

function estimateHeightEm(source: string): number {
  const extraRowCount = source.split('\\\\').length - 1;
  return Math.max(ROW_HEIGHT_EM, (extraRowCount + 1.5) * EXTRA_ROW_HEIGHT_EM);
}

export default function BlockFormula({
  source,
  fontSize,
  color,
}: BlockFormulaProps) {
  const { colors } = useTheme();
  const em = fontSize * useWindowDimensions().fontScale;
  const { result, placeholderRef } = useRenderResult(
    useMemo(() => ({ kind: 'blockFormula', source }), [source]),
  );

  if (!result) {
    return (
      <Placeholder
        ref={placeholderRef}
        label="Drawing formula"
        height={estimateHeightEm(source) * em}
      />
    );
  }
  if (result.status === 'failed') {
    return (
      <RenderErrorBox
        title="Formula could not be rendered"
        message={result.message}
        source={source}
        fontSize={fontSize}
      />
    );
  }

  const [graphic] = result.graphics;
  return (
    // The key resets the scroll position when a list recycles the row.
    <ScrollView
      key={source}
      horizontal
      contentContainerStyle={[
        styles.content,
        { minHeight: ROW_HEIGHT_EM * em },
      ]}
    >
      <View accessible role="img" aria-label={source}>
        <GraphicView
          graphic={graphic}
          color={color ?? colors.onSurface}
          scale={limitScale(graphic, getFormulaScale(em))}
          overhang={FORMULA_OVERHANG}
        />
      </View>
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  content: { flexGrow: 1, alignItems: 'center', justifyContent: 'center' },
});
