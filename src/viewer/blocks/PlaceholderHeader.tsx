import Puzzle from 'lucide-react-native/icons/puzzle';
import { StyleSheet, Text, View } from 'react-native';
import { createStyleHook, fonts, space, useTheme } from '../../theme';
import DocumentText from '../inline/DocumentText';
import { usePassageGestures } from '../inline/usePassageGestures';
import PropText from '../inline/PropText';
import type { RowOfType } from '../rows/types';
import PassageView from './PassageView';

interface PlaceholderHeaderProps {
  row: RowOfType<'placeholder'>;
}

/** The tag and the props of a component that the app has no renderer for. */
export default function PlaceholderHeader({ row }: PlaceholderHeaderProps) {
  const styles = useStyles();
  const { colors } = useTheme();
  const { accessibilityProps } = usePassageGestures(row.passage);
  const { tag, props } = row.model;
  return (
    <PassageView passage={row.passage}>
      <View style={[styles.titleLine, props.length > 0 && styles.aboveProps]}>
        <Puzzle color={colors.onSurfaceVariant} size={16} aria-hidden />
        <DocumentText
          {...accessibilityProps}
          variant="label"
          style={styles.title}
        >
          Component: <Text style={styles.tag}>{`<${tag}>`}</Text>
        </DocumentText>
      </View>
      {props.map((prop, index) => (
        <DocumentText key={index} variant="code">
          <PropText {...prop} />
        </DocumentText>
      ))}
    </PassageView>
  );
}

const useStyles = createStyleHook(colors =>
  StyleSheet.create({
    titleLine: { flexDirection: 'row', alignItems: 'center', gap: space.sm },
    aboveProps: { marginBottom: space.xs },
    title: { flex: 1 },
    tag: { fontFamily: fonts.monoSemibold, color: colors.onSurface },
  }),
);
