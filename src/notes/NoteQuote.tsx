import { StyleSheet, View } from 'react-native';
import AppText from '../components/AppText';
import { createStyleHook, space } from '../theme';

interface NoteQuoteProps {
  quote: string;
  isTruncated: boolean;
  maxLineCount: number;
}

/** Drops blank lines and indentation, and joins the lines of a wrapped sentence. */
function compactQuote(quote: string): string {
  return quote
    .trim()
    .replace(/\n\s*/g, '\n')
    .replace(/\n(?=\p{Ll})/gu, ' ');
}

export default function NoteQuote({
  quote,
  isTruncated,
  maxLineCount,
}: NoteQuoteProps) {
  const styles = useStyles();
  return (
    <View style={styles.quote}>
      <AppText
        color="onSurfaceVariant"
        numberOfLines={maxLineCount}
        style={styles.text}
      >
        {compactQuote(quote) + (isTruncated ? '…' : '')}
      </AppText>
    </View>
  );
}

const useStyles = createStyleHook(colors =>
  StyleSheet.create({
    quote: {
      paddingStart: space.md,
      borderStartWidth: 3,
      borderStartColor: colors.noteAccent,
    },
    text: { fontSize: 14, lineHeight: 21 },
  }),
);
