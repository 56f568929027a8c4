import { usePreventRemove } from '@react-navigation/native';
import { useState } from 'react';
import { StyleSheet, View } from 'react-native';
import Banner from '../../components/Banner';
import Button from '../../components/Button';
import { useConfirm } from '../../context/ConfirmContext';
import { useSnackbar } from '../../context/SnackbarContext';
import { useExclusiveMutate } from '../../context/useExclusiveMutate';
import { deleteNote } from '../../database/notes';
import { useShortcuts } from '../../shortcuts/useShortcuts';
import { space } from '../../theme';
import LineRangeLabel from '../LineRangeLabel';
import { isValidBody, normalizeBody } from '../noteBody';
import NoteQuote from '../NoteQuote';
import { toggleResolvedAt } from '../noteState';
import type { Note, Passage } from '../types';
import { SAVE_FAILURE_MESSAGE, useNotesMutation } from '../useNotes';
import BodyField from './BodyField';
import EditorSheet from './EditorSheet';
import PassageField from './PassageField';
import { saveNote } from './saveNote';
import { usePassageSelection } from './usePassageSelection';

/** A `passage` alone creates a note, a `note` alone edits it, and both re-attach it. */
export interface NoteFormProps {
  folderId: string;
  note?: Note;
  passage?: Passage;
  onClose: () => void;
  /** Called after a successful save, before `onClose`. */
  onSaved?: () => void;
  /** Called when the user wants a new passage for a stale note, after `onClose`. */
  onReattach?: (note: Note) => void;
}

function getTitle(note?: Note, passage?: Passage): string {
  if (!note) {
    return 'New note';
  }
  return passage ? 'Re-attach note' : 'Edit note';
}

export default function NoteForm({
  folderId,
  note,
  passage,
  onClose,
  onSaved,
  onReattach,
}: NoteFormProps) {
  const confirm = useConfirm();
  const showMessage = useSnackbar();
  const [body, setBody] = useState(note?.body ?? '');
  // The keyboard waits for the sheet, so that their animations do not compete.
  const [isOpen, setIsOpen] = useState(false);
  const selection = usePassageSelection(passage);
  const saving = useNotesMutation(saveNote);
  const startSaving = useExclusiveMutate(saving.mutate);
  const deletion = useNotesMutation(({ database }, noteId: string) =>
    deleteNote(database, noteId),
  );
  const isBusy = saving.isPending || deletion.isPending;
  const hasUnsavedText = normalizeBody(body) !== (note?.body ?? '');
  const canSave = isValidBody(body) && !selection?.isBlank && !isBusy;
  const range = selection?.span ?? note;
  const editedNote = passage ? undefined : note;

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

  async function requestClose() {
    const mayClose =
      !isBusy &&
      (!hasUnsavedText ||
        (await confirm({
          title: note ? 'Discard your changes?' : 'Discard this note?',
          message: 'What you typed has not been saved.',
          confirmLabel: 'Discard',
          cancelLabel: 'Keep writing',
          isDestructive: true,
        })));
    if (mayClose) {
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

  return (
    <EditorSheet
      label={getTitle(note, passage)}
      trailing={
        <View style={styles.trailing}>
          {range && <LineRangeLabel range={range} />}
          {editedNote && (
            <Button
              variant="text"
              label={editedNote.resolvedAt === null ? 'Resolve' : 'Reopen'}
              disabled={!canSave}
              onPress={() => toggleResolved(editedNote)}
              style={styles.resolveButton}
            />
          )}
        </View>
      }
      isDismissible={!hasUnsavedText && !isBusy}
      onOpen={() => setIsOpen(true)}
      onClose={() => void requestClose()}
    >
      {selection && <PassageField selection={selection} />}
      {editedNote && (
        <NoteQuote
          quote={editedNote.quote}
          isTruncated={editedNote.quoteSuffix !== null}
          maxLineCount={6}
        />
      )}
      {editedNote?.status === 'stale' && (
        <Banner
          icon="warning"
          tone="note"
          message="Stale: this passage was changed or removed."
        >
          {onReattach && (
            <Button
              variant="text"
              label="Re-attach"
              disabled={!canSave}
              onPress={() =>
                saveDraft(editedNote.resolvedAt, () => onReattach(editedNote))
              }
            />
          )}
        </Banner>
      )}
      <BodyField
        value={body}
        onChangeText={setBody}
        shouldFocus={isOpen && !note}
      />
      {(saving.isError || deletion.isError) && (
        <Banner icon="error" tone="error" message={SAVE_FAILURE_MESSAGE} />
      )}
      <View style={styles.actions}>
        {editedNote && (
          <Button
            variant="dangerText"
            label="Delete"
            disabled={isBusy}
            onPress={() => void requestDeletion(editedNote)}
            style={styles.deleteButton}
          />
        )}
        <View style={styles.formActions}>
          <Button
            variant="text"
            label="Cancel"
            onPress={() => void requestClose()}
          />
          <Button label="Save" disabled={!canSave} onPress={submitDraft} />
        </View>
      </View>
    </EditorSheet>
  );
}

const styles = StyleSheet.create({
  actions: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    justifyContent: 'flex-end',
  },
  trailing: { flexDirection: 'row', alignItems: 'center', gap: space.xs },
  resolveButton: { marginEnd: -space.sm },
  deleteButton: { marginStart: -space.sm, marginEnd: 'auto' },
  formActions: { flexDirection: 'row', gap: space.xs },
});
