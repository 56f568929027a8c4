import { StyleSheet, Text, View, type TextProps } from 'react-native';
import RenderErrorBox from '../../graphics/RenderErrorBox';
import { useInlineFormulas } from '../../graphics/useInlineFormulas';
import { space } from '../../theme';
import type { ScaledTextStyle } from './useTextStyle';

interface FormulaTextProps extends TextProps {
  formulaSources: string[];
  base: ScaledTextStyle;
}

/** Text whose line height fits its formulas, and the error of each invalid one. */
export default function FormulaText({
  formulaSources,
  base,
  style,
  ...textProps
}: FormulaTextProps) {
  const { lineHeight, failures } = useInlineFormulas(
    formulaSources,
    base.fontSize,
    base.lineHeight,
  );
  return (
    <View style={styles.container}>
      <Text {...textProps} style={[style, { lineHeight }]} />
      {failures.map(failure => (
        <RenderErrorBox
          key={failure.source}
          {...failure}
          title="Formula could not be rendered"
          fontSize={base.fontSize}
        />
      ))}
    </View>
  );
}

const styles = StyleSheet.create({ container: { gap: space.sm } });
