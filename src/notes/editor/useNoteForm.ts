import { usePreventRemove } from '@react-navigation/native';
import { useState } from 'react';
import { useConfirm } from '../../context/ConfirmContext';
import { useSnackbar } from '../../context/SnackbarContext';
import { useExclusiveMutate } from '../../context/useExclusiveMutate';
import type { Note } from '../../database/entities';
import { deleteNote } from '../../database/notes';
import { useShortcuts } from '../../shortcuts/useShortcuts';
import { isValidBody, normalizeBody } from '../noteBody';
import { toggleResolvedAt } from '../noteState';
import type { SourcePassage } from '../types';
import { useNotesMutation } from '../useNotes';
import { saveNote } from './saveNote';
import { usePassageSelection } from './usePassageSelection';

/** A `passage` alone creates a note, a `note` alone edits it, and both re-attach it. */
export interface NoteFormProps {
  folderId: string;
  note?: Note;
  passage?: SourcePassage;
  onClose: () => void;
  /** Called after a successful save, before `onClose`. */
  onSaved?: () => void;
  /** Called when the user wants a new passage for a stale note, after `onClose`. */
  onReattach?: (note: Note) => void;
}

/** The draft of a note, and the actions that save, discard or delete it. */
export function useNoteForm({
  folderId,
  note,
  passage,
  onClose,
  onSaved,
}: NoteFormProps) {
  const confirm = useConfirm();
  const showMessage = useSnackbar();
  const [body, setBody] = useState(note?.body ?? '');
  const selection = usePassageSelection(passage);
  const saving = useNotesMutation(saveNote);
  const startSaving = useExclusiveMutate(saving.mutate);
  const deletion = useNotesMutation(({ database }, noteId: string) =>
    deleteNote(database, noteId),
  );
  const isBusy = saving.isPending || deletion.isPending;
  const hasUnsavedText = normalizeBody(body) !== (note?.body ?? '');
  const canSave = isValidBody(body) && !selection?.isBlank && !isBusy;

  function saveDraft(resolvedAt: number | null, onSuccess?: () => void) {
    startSaving({ folderId, note, selection, body, resolvedAt }, () => {
      onSaved?.();
      onClose();
      onSuccess?.();
    });
  }

  function toggleResolved(target: Note) {
    const resolvedAt = toggleResolvedAt(target);
    saveDraft(resolvedAt, () =>
      showMessage(resolvedAt === null ? 'Note reopened' : 'Note resolved'),
    );
  }

  function confirmDiscard() {
    return confirm({
      title: note ? 'Discard your changes?' : 'Discard this note?',
      message: 'What you typed has not been saved.',
      confirmLabel: 'Discard',
      cancelLabel: 'Keep writing',
      isDestructive: true,
    });
  }

  async function requestClose() {
    if (!isBusy && (!hasUnsavedText || (await confirmDiscard()))) {
      onClose();
    }
  }

  async function requestDeletion({ id }: Note) {
    const isConfirmed = await confirm({
      title: 'Delete this note?',
      message: 'This cannot be undone. The document is not changed.',
      confirmLabel: 'Delete note',
      isDestructive: true,
    });
    if (isConfirmed) {
      deletion.mutate(id, { onSuccess: onClose });
    }
  }

  const submitDraft = () => saveDraft(note?.resolvedAt ?? null);
  useShortcuts(canSave ? { saveNote: submitDraft } : {});
  usePreventRemove(hasUnsavedText, () => void requestClose());

  return {
    body,
    setBody,
    selection,
    canSave,
    isBusy,
    hasUnsavedText,
    hasFailed: saving.isError || deletion.isError,
    saveDraft,
    submitDraft,
    toggleResolved,
    requestClose,
    requestDeletion,
  };
}
