import { ScrollView, StyleSheet, View } from 'react-native';
import AppText from '../components/AppText';
import Icon from '../components/Icon';
import { createStyleHook, radius, space } from '../theme';

interface RenderErrorBoxProps {
  title: string;
  message: string;
  /** The raw block. */
  source: string;
  /** The size of the document's body text. */
  fontSize: number;
}

/** Source mode shows the rest of a longer block. */
const MAX_SOURCE_LENGTH = 4000;

export default function RenderErrorBox({
  title,
  message,
  source,
  fontSize,
}: RenderErrorBoxProps) {
  const styles = useStyles();
  const textSize = { fontSize: fontSize * 0.875, lineHeight: fontSize * 1.3 };
  const codeSize = { ...textSize, fontSize: fontSize * 0.8125 };
  const excerpt =
    source.length > MAX_SOURCE_LENGTH
      ? `${source.slice(0, MAX_SOURCE_LENGTH)}…`
      : source.trimEnd();
  return (
    <View style={styles.box}>
      <View style={styles.summary}>
        <View style={styles.titleRow}>
          <Icon name="error" color="error" size={fontSize + 2} />
          <AppText
            variant="label"
            color="error"
            style={[styles.title, textSize]}
          >
            {title}
          </AppText>
        </View>
        <AppText style={textSize}>{message}</AppText>
      </View>
      <ScrollView horizontal contentContainerStyle={styles.source}>
        <AppText variant="code" style={codeSize}>
          {excerpt}
        </AppText>
      </ScrollView>
    </View>
  );
}

const useStyles = createStyleHook(colors =>
  StyleSheet.create({
    box: {
      overflow: 'hidden',
      borderRadius: radius.block,
      borderWidth: 1,
      borderColor: colors.outlineVariant,
      backgroundColor: colors.codeBackground,
    },
    summary: {
      gap: space.xs,
      padding: space.md,
      backgroundColor: colors.errorContainer,
    },
    titleRow: { flexDirection: 'row', alignItems: 'center', gap: space.sm },
    title: { flex: 1 },
    source: { padding: space.md },
  }),
);
