import { useState } from 'react';
import { StyleSheet, View } from 'react-native';
import Banner from '../../components/Banner';
import Button from '../../components/Button';
import type { Note } from '../../database/entities';
import { SAVE_FAILURE_MESSAGE } from '../../database/saveFailureMessage';
import { space } from '../../theme';
import LineRangeLabel from '../LineRangeLabel';
import NoteQuote from '../NoteQuote';
import type { SourcePassage } from '../types';
import BodyField from './BodyField';
import EditorSheet from './EditorSheet';
import PassageField from './PassageField';
import { useNoteForm, type NoteFormProps } from './useNoteForm';

function getTitle(note?: Note, passage?: SourcePassage): string {
  if (!note) {
    return 'New note';
  }
  return passage ? 'Re-attach note' : 'Edit note';
}

export default function NoteForm(props: NoteFormProps) {
  const { note, passage, onReattach } = props;
  const {
    body,
    setBody,
    selection,
    canSave,
    isBusy,
    hasUnsavedText,
    hasFailed,
    saveDraft,
    submitDraft,
    toggleResolved,
    requestClose,
    requestDeletion,
  } = useNoteForm(props);
  // The keyboard waits for the sheet, so that their animations do not compete.
  const [isOpen, setIsOpen] = useState(false);
  const range = selection?.span ?? note;
  const editedNote = passage ? undefined : note;

  return (
    <EditorSheet
      label={getTitle(note, passage)}
      trailing={
        <View style={styles.trailing}>
          {range && <LineRangeLabel range={range} />}
          {editedNote && (
            <Button
              variant="text"
              icon={editedNote.resolvedAt === null ? 'check' : 'undo'}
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
      {hasFailed && (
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
  trailing: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    flexShrink: 1,
    alignItems: 'center',
    gap: space.xs,
  },
  resolveButton: { marginEnd: -space.sm },
  deleteButton: { marginStart: -space.sm, marginEnd: 'auto' },
  formActions: { flexDirection: 'row', gap: space.xs },
});
