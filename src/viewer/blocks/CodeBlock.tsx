import { useMemo } from 'react';
import { PixelRatio, StyleSheet, View } from 'react-native';
import IconButton from '../../components/IconButton';
import { useCopyText } from '../../context/useCopyText';
import { getCodeModel } from '../../documents/dialects/code/getCodeModel';
import {
  createStyleHook,
  layout,
  MONO_CHARACTER_WIDTH_RATIO,
  space,
} from '../../theme';
import { useDeferredLanguage } from '../highlight/useDeferredLanguage';
import DocumentText from '../inline/DocumentText';
import { useTextStyle } from '../inline/useTextStyle';
import { getInnerPassage } from '../rows/findRow';
import type { RowOfType } from '../rows/types';
import {
  highlightCodeChunk,
  layOutCodeChunk,
  type CodeLineLayout,
} from './codeLayout';
import CodeLineView from './CodeLineView';
import { BOX_PADDING } from './frameLayout';
import SyncedScrollView from './SyncedScrollView';
import TabBar from './TabBar';
import { useBoxEdges } from './useBoxEdges';
import { useIsPainted } from './useIsPainted';
import { useMatchScroll } from './useMatchScroll';

interface CodeBlockProps {
  row: RowOfType<'code'>;
}

export default function CodeBlock({ row }: CodeBlockProps) {
  const styles = useStyles();
  const copyText = useCopyText();
  const textStyle = useTextStyle('code');
  const { node, chunk, tabs } = row;
  const edges = useBoxEdges(chunk.isFirst, chunk.isLast);
  const model = getCodeModel(node);
  const isPainted = useIsPainted();
  const language = useDeferredLanguage(
    model.language ?? '',
    `${row.key}:${node.key}`,
  );
  const { lines, columnCount } = useMemo(
    () => layOutCodeChunk(model, chunk),
    [model, chunk],
  );
  // A slice that extends the fence replaces `chunk`, but not the colours of its lines.
  const { startIndex, endIndex } = chunk;
  const tokenLines = useMemo(
    () => highlightCodeChunk(model, startIndex, endIndex, language),
    [model, startIndex, endIndex, language],
  );
  // Equal widths let the chunks of a fence scroll by the same distance.
  const characterWidth =
    textStyle.fontSize * PixelRatio.getFontScale() * MONO_CHARACTER_WIDTH_RATIO;
  const gutterLength = lines[0]?.gutterText.length ?? 0;
  const minWidth =
    (gutterLength + columnCount) * characterWidth + 2 * BOX_PADDING;

  useMatchScroll(row, minWidth, ({ matcher, current }) => {
    const line = lines.find(({ sourceLine }) => sourceLine === current?.line);
    const range = matcher.findMatches(line?.text ?? '')[current?.index ?? 0];
    const getOffset = (column: number) =>
      BOX_PADDING + (gutterLength + column) * characterWidth;
    return range
      ? { start: getOffset(range.start), end: getOffset(range.end) }
      : null;
  });

  function renderLine(line: CodeLineLayout, index: number) {
    return (
      <CodeLineView
        key={index}
        passage={getInnerPassage(row, line.sourceLine)}
        tokens={tokenLines[index] ?? []}
        mark={line.mark}
        gutterText={line.gutterText}
        textStyle={textStyle}
      />
    );
  }

  return (
    <View style={[edges, styles.block]}>
      {chunk.isFirst && (
        <View style={[styles.header, tabs && styles.tabHeader]}>
          {tabs ? (
            <TabBar tabs={tabs} />
          ) : (
            <DocumentText
              variant={model.title ? 'label' : 'caption'}
              style={styles.title}
            >
              {model.title ?? (model.language || 'text')}
            </DocumentText>
          )}
          <View style={[styles.button, !tabs && styles.compactButton]}>
            {isPainted && (
              <IconButton
                icon="copy"
                label="Copy code"
                color="onSurfaceVariant"
                size={17}
                onPress={() =>
                  copyText(model.lines.map(line => line.text).join('\n'))
                }
              />
            )}
          </View>
        </View>
      )}
      <SyncedScrollView chunk={chunk}>
        <View
          style={[
            { minWidth },
            chunk.isFirst && styles.firstChunk,
            chunk.isLast && styles.lastChunk,
          ]}
        >
          {lines.map(renderLine)}
        </View>
      </SyncedScrollView>
    </View>
  );
}

const useStyles = createStyleHook(colors =>
  StyleSheet.create({
    block: {
      overflow: 'hidden',
      backgroundColor: colors.codeBackground,
    },
    header: {
      flexDirection: 'row',
      alignItems: 'center',
      paddingLeft: BOX_PADDING,
      borderBottomWidth: 1,
      borderBottomColor: colors.outlineVariant,
    },
    tabHeader: { paddingLeft: space.xs },
    title: { flex: 1, paddingVertical: space.xs },
    button: { width: layout.touchTarget, height: layout.touchTarget },
    compactButton: { marginVertical: -space.xs },
    firstChunk: { paddingTop: 10 },
    lastChunk: { paddingBottom: space.md },
  }),
);
