import { StyleSheet, Text, useWindowDimensions, View } from 'react-native';
import AppText from '../../components/AppText';
import Card from '../../components/Card';
import Touchable from '../../components/Touchable';
import { createStyleHook, fonts, layout, space } from '../../theme';
import type { LineRow } from './resultRows';

interface LineResultRowProps {
  row: LineRow;
  onPress: () => void;
}

const SNIPPET_LINE_COUNT = 2;
/** Three digits at the default font scale. */
const LINE_NUMBER_WIDTH = 24;

export default function LineResultRow({
  row: { result, isLast },
  onPress,
}: LineResultRowProps) {
  const styles = useStyles();
  const { fontScale } = useWindowDimensions();
  const { relPath, line, snippet } = result;
  const snippetText = snippet.map(segment => segment.text).join('');
  return (
    <Card isFirst={false} isLast={isLast} style={isLast && styles.lastCard}>
      <Touchable
        aria-label={`${relPath}, line ${line}: ${snippetText}`}
        onPress={onPress}
        style={styles.row}
      >
        <View style={styles.content}>
          <AppText
            variant="code"
            color="onSurfaceVariant"
            style={[
              styles.lineNumber,
              { minWidth: LINE_NUMBER_WIDTH * fontScale },
            ]}
          >
            {line}
          </AppText>
          <AppText
            // Larger text needs more lines to reach the match.
            numberOfLines={Math.ceil(SNIPPET_LINE_COUNT * fontScale)}
            style={styles.snippet}
          >
            {snippet.map(({ text, isMatch }, index) => (
              <Text key={index} style={isMatch && styles.match}>
                {text}
              </Text>
            ))}
          </AppText>
        </View>
      </Touchable>
    </Card>
  );
}

const useStyles = createStyleHook(colors =>
  StyleSheet.create({
    lastCard: { paddingBottom: space.xs, marginBottom: space.md },
    row: {
      justifyContent: 'center',
      minHeight: layout.touchTarget,
      paddingVertical: 6,
      paddingStart: 10,
      paddingEnd: space.lg,
    },
    content: { flexDirection: 'row', gap: space.md },
    lineNumber: { fontSize: 12, textAlign: 'right' },
    snippet: { flex: 1, fontSize: 14, lineHeight: 21 },
    match: {
      fontFamily: fonts.semibold,
      color: colors.noteAccent,
      backgroundColor: colors.noteHighlight,
    },
  }),
);
