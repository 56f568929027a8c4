import { memo, useMemo } from 'react';
import { Pressable, StyleSheet, Text, View } from 'react-native';
import { useStore } from 'zustand';
import { useShallow } from 'zustand/react/shallow';
import { createStyleHook, space, typography } from '../../theme';
import NoteMarker from '../blocks/NoteMarker';
import type { PassageControls } from '../document/viewProps';
import CodeTokens from '../highlight/CodeTokens';
import { highlightLines, type CodeToken } from '../highlight/highlightLines';
import { useDeferredLanguage } from '../highlight/useDeferredLanguage';
import { hasNote, isSelected, type Marks } from '../rows/marks';
import type { SourceRow } from './sourceIndex';

const ACCESSIBILITY_ACTIONS = [{ name: 'longpress', label: 'Select line' }];

interface SourceRowViewProps {
  row: SourceRow;
  relPath: string;
  language: string;
  /** The last line also marks the stale notes whose lines are past the end. */
  isLastLine: boolean;
  numberWidth: number;
  textScale: number;
  controls: PassageControls;
}

/** Colours the text after the indent, which the Markdown grammar would read as code. */
function highlightRow(text: string, language: string): CodeToken[] {
  const content = text.trimStart();
  const indent = text.slice(0, text.length - content.length);
  const [tokens = []] = highlightLines([content], language);
  return [{ text: indent, role: null }, ...tokens];
}

function getCurrentIndex({ match }: Marks, { line, offset, text }: SourceRow) {
  const current = match?.current;
  const isInRow =
    current?.line === line &&
    current.offset !== undefined &&
    current.offset >= offset &&
    current.offset < offset + text.length;
  return isInRow ? current.index : null;
}

export default memo(function SourceRowView({
  row,
  relPath,
  language,
  isLastLine,
  numberWidth,
  textScale,
  controls,
}: SourceRowViewProps) {
  const styles = useStyles();
  const { line, text, isContinuation } = row;
  const passage = { relPath, startLine: line, endLine: line, hostLine: line };
  const currentLanguage = useDeferredLanguage(language, text);
  const tokens = useMemo(
    () => highlightRow(text, currentLanguage),
    [text, currentLanguage],
  );
  const state = useStore(
    controls.marks,
    useShallow(marks => ({
      isSelected: isSelected(marks.selection, passage),
      hasNote: hasNote(marks.notes, passage),
      matcher: marks.match?.matcher ?? null,
      currentIndex: getCurrentIndex(marks, row),
    })),
  );
  const markedNotes = useStore(
    controls.marks,
    useShallow(({ notes }) =>
      notes.filter(
        note =>
          note.relPath === relPath &&
          (note.startLine === line || (isLastLine && note.startLine > line)),
      ),
    ),
  );
  const textSize = {
    fontSize: typography.code.fontSize * textScale,
    lineHeight: typography.code.lineHeight * textScale,
  };

  return (
    <View>
      <Pressable
        aria-label={`Line ${line}: ${text}`}
        aria-selected={state.isSelected}
        accessibilityActions={ACCESSIBILITY_ACTIONS}
        onAccessibilityAction={() => controls.onPassageLongPress(passage)}
        onLongPress={() => controls.onPassageLongPress(passage)}
        onPress={() => controls.onPassagePress(passage)}
        style={[
          styles.row,
          state.hasNote && styles.noted,
          state.isSelected && styles.selected,
        ]}
      >
        <Text style={[styles.number, textSize, { width: numberWidth }]}>
          {isContinuation ? '' : line}
        </Text>
        <Text style={[styles.text, textSize]}>
          <CodeTokens
            tokens={tokens}
            matcher={state.matcher}
            currentIndex={state.currentIndex}
          />
        </Text>
      </Pressable>
      {markedNotes.length > 0 && !isContinuation && (
        <NoteMarker
          notes={markedNotes}
          top={0}
          onPress={controls.onMarkerPress}
        />
      )}
    </View>
  );
});

const useStyles = createStyleHook(colors =>
  StyleSheet.create({
    row: {
      flexDirection: 'row',
      gap: space.md,
      paddingStart: 20,
      paddingEnd: space.md,
    },
    noted: { backgroundColor: colors.noteHighlight },
    selected: { backgroundColor: colors.primaryContainer },
    number: {
      ...typography.code,
      color: colors.onSurfaceVariant,
      textAlign: 'right',
    },
    text: { ...typography.code, flex: 1, color: colors.onSurface },
  }),
);
