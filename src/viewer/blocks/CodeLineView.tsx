import { StyleSheet, Text } from 'react-native';
import type { LineMark } from '../../documents/dialects/code/parseFenceInfo';
import { createStyleHook } from '../../theme';
import CodeTokens from '../highlight/CodeTokens';
import type { CodeToken } from '../highlight/highlightLines';
import { usePassageGestures } from '../inline/usePassageGestures';
import { useMatch } from '../inline/useMatch';
import type { ScaledTextStyle } from '../inline/useTextStyle';
import type { Passage } from '../rows/marks';
import { BOX_PADDING } from './frameLayout';
import PassageView from './PassageView';

interface CodeLineViewProps {
  passage: Passage;
  tokens: CodeToken[];
  mark: LineMark | null;
  /** The line number or diff sign, padded to the width of the gutter. */
  gutterText: string;
  textStyle: ScaledTextStyle;
}

export default function CodeLineView({
  passage,
  tokens,
  mark,
  gutterText,
  textStyle,
}: CodeLineViewProps) {
  const styles = useStyles();
  const { accessibilityProps } = usePassageGestures(passage);
  const { matcher, currentIndex } = useMatch(passage);
  return (
    <PassageView
      passage={passage}
      isFlush
      style={[styles.line, mark && styles[mark]]}
    >
      {gutterText !== '' && (
        <Text style={[textStyle, styles.gutter]}>{gutterText}</Text>
      )}
      <Text {...accessibilityProps} style={textStyle}>
        {tokens[0]?.text === '' ? (
          // Empty text has no height.
          ' '
        ) : (
          <CodeTokens
            tokens={tokens}
            matcher={matcher}
            currentIndex={currentIndex}
          />
        )}
      </Text>
    </PassageView>
  );
}

const useStyles = createStyleHook(colors =>
  StyleSheet.create({
    line: { flexDirection: 'row', paddingHorizontal: BOX_PADDING },
    gutter: { color: colors.onSurfaceVariant },
    highlighted: { backgroundColor: colors.surfaceVariant },
    added: { backgroundColor: colors.successContainer },
    removed: { backgroundColor: colors.errorContainer },
  }),
);
