import { StyleSheet, Text } from 'react-native';
import { createStyleHook } from '../../theme';
import type { TextSegment } from './splitAtMatches';

interface MatchedTextProps {
  segments: readonly TextSegment[];
}

/** Text with its matches highlighted. It must be inside a `<Text>`. */
export default function MatchedText({ segments }: MatchedTextProps) {
  const styles = useStyles();
  return segments.map(({ text, match }, index) =>
    match ? (
      <Text key={index} testID={`${match}-match`} style={styles[match]}>
        {text}
      </Text>
    ) : (
      text
    ),
  );
}

const useStyles = createStyleHook(colors =>
  StyleSheet.create({
    other: { backgroundColor: colors.noteHighlight, color: colors.noteAccent },
    current: { backgroundColor: colors.noteAccent, color: colors.surface },
  }),
);
