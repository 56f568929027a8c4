import { useEffect, useState } from 'react';
import type { Note } from '../../database/entities';
import type { NoteEditorRequest, SourcePassage } from '../../notes/types';
import { createMarkStore } from '../rows/marks';
import { useSelection } from './useSelection';

export type NoteActions = ReturnType<typeof useNoteActions>;

/**
 * The selection and the Note Editor's state. Re-attach mode outlives the open
 * document, because a note may be re-attached in another file.
 */
export function useNoteActions(routeReattachNoteId: string | undefined) {
  const [marks] = useState(createMarkStore);
  const selection = useSelection(marks);
  const { clearSelection } = selection;
  const [editorRequest, setEditorRequest] = useState<NoteEditorRequest | null>(
    null,
  );
  const [reattachNoteId, setReattachNoteId] = useState(routeReattachNoteId);

  useEffect(
    () => setReattachNoteId(routeReattachNoteId),
    [routeReattachNoteId],
  );

  function openEditorForPassage(passage: SourcePassage) {
    setEditorRequest(
      reattachNoteId === undefined
        ? { type: 'create', passage }
        : { type: 'reattach', noteId: reattachNoteId, passage },
    );
  }

  function handleSaved() {
    if (editorRequest?.type !== 'edit') {
      clearSelection();
      setReattachNoteId(undefined);
    }
  }

  return {
    marks,
    selection,
    isReattaching: reattachNoteId !== undefined,
    cancelReattach: () => setReattachNoteId(undefined),
    openEditorForPassage,
    openEditorForNotes: (notes: Note[]) =>
      setEditorRequest({ type: 'edit', notes }),
    editorProps: {
      request: editorRequest,
      onClose: () => setEditorRequest(null),
      onSaved: handleSaved,
      onReattach: (note: Note) => setReattachNoteId(note.id),
    },
  };
}
