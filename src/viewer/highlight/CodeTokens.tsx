import { StyleSheet, Text } from 'react-native';
import type { Matcher } from '../../search/matcher';
import { createStyleHook, fonts } from '../../theme';
import type { CodeToken } from './highlightLines';
import MatchedText from './MatchedText';
import { splitAtMatches } from './splitAtMatches';

interface CodeTokensProps {
  tokens: readonly CodeToken[];
  matcher: Matcher | null;
  /** The index of the current match among those of this line. */
  currentIndex: number | null;
}

/** The coloured spans of one line of code. They must be inside a `<Text>`. */
export default function CodeTokens({
  tokens,
  matcher,
  currentIndex,
}: CodeTokensProps) {
  const styles = useStyles();
  const segmentsByToken =
    matcher &&
    splitAtMatches(
      tokens.map(token => token.text),
      matcher,
      currentIndex,
    );
  return tokens.map(({ text, role }, index) => {
    const segments = segmentsByToken?.[index];
    const content = segments ? (
      <MatchedText key={index} segments={segments} />
    ) : (
      text
    );
    return role ? (
      <Text key={index} style={styles[role]}>
        {content}
      </Text>
    ) : (
      content
    );
  });
}

const useStyles = createStyleHook(colors =>
  StyleSheet.create({
    keyword: { color: colors.important },
    string: { color: colors.success },
    number: { color: colors.warning },
    name: { color: colors.primary },
    comment: { color: colors.onSurfaceVariant },
    heading: { color: colors.primary, fontFamily: fonts.monoSemibold },
    deletion: { color: colors.error },
  }),
);
