import { useEffect, useMemo } from 'react';
import { useLatestCallback } from '../../components/useLatestCallback';
import { useCopyText } from '../../context/useCopyText';
import { getPassageRange } from '../../notes/editor/passageWords';
import { formatEditorLocation } from '../../notes/lineRange';
import type { SourcePassage } from '../../notes/types';
import { useUnresolvedNotes } from '../../notes/useNotes';
import type { DocumentView } from '../document/useDocumentView';
import type { PassageControls } from '../document/viewProps';
import type { FolderEnvironment } from '../rendered/RenderedView';
import type { NoteActions } from './useNoteActions';

/** Marks the notes of the open document and its partials, and acts on the selection. */
export function usePassageActions(
  { folder, documents }: FolderEnvironment,
  { location, relPath, text, positionStore }: DocumentView,
  partialTexts: ReadonlyMap<string, string>,
  noteActions: NoteActions,
) {
  const { marks, selection } = noteActions;
  const { range, anchor, startSelection, extendSelection, clearSelection } =
    selection;
  const copyText = useCopyText();
  const notes = useUnresolvedNotes(folder.id, [
    relPath,
    ...partialTexts.keys(),
  ]);
  useEffect(() => marks.setState({ notes }), [marks, notes]);
  const includedText = useMemo(
    () => [...partialTexts.values()].join(),
    [partialTexts],
  );
  // Selected lines mean another passage in another document, or once the text has changed.
  useEffect(() => clearSelection, [text, clearSelection]);
  useEffect(() => {
    if (marks.getState().selection?.relPath !== relPath) {
      clearSelection();
    }
  }, [includedText, marks, relPath, clearSelection]);

  const openNotes = useLatestCallback((noteIds: string[]) =>
    noteActions.openEditorForNotes(
      notes.filter(({ id }) => noteIds.includes(id)),
    ),
  );
  const controls = useMemo<PassageControls>(
    () => ({
      marks,
      onPassageLongPress: startSelection,
      onPassagePress: extendSelection,
      onMarkerPress: openNotes,
    }),
    [marks, startSelection, extendSelection, openNotes],
  );

  function getSelectedPassage(): SourcePassage | null {
    const fileText = partialTexts.get(range?.relPath ?? relPath) ?? text;
    return range && fileText !== undefined
      ? { ...range, text: fileText }
      : null;
  }

  function addNote() {
    const passage = getSelectedPassage();
    if (passage === null || anchor === null || text === undefined) {
      return;
    }
    // An included file that the tree does not list cannot hold notes. Its tag does.
    const line = anchor.hostLine;
    const isListed =
      passage.relPath === relPath ||
      documents.some(file => file.relPath === passage.relPath);
    noteActions.openEditorForPassage(
      isListed ? passage : { relPath, text, startLine: line, endLine: line },
    );
  }

  function copySelection() {
    const passage = getSelectedPassage();
    if (passage) {
      const { start, end } = getPassageRange(passage);
      copyText(passage.text.slice(start, end));
      clearSelection();
    }
  }

  /** Copies "path:line" of the selection, or else of the current note or the reading position. */
  function copyLocation() {
    const { position } = positionStore.getState();
    const markedRange = range ?? notes.find(({ id }) => id === location.noteId);
    const source = markedRange
      ? { relPath: markedRange.relPath, line: markedRange.startLine }
      : (position.partial ?? { relPath, line: position.line });
    copyText(formatEditorLocation(source.relPath, source.line));
  }

  return { controls, addNote, copySelection, copyLocation };
}
