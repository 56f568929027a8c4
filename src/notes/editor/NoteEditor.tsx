import { useState } from 'react';
import Banner from '../../components/Banner';
import Button from '../../components/Button';
import type { Note } from '../../database/entities';
import type { NoteEditorRequest, SourcePassage } from '../types';
import { useFolderNotes } from '../useNotes';
import EditorSheet from './EditorSheet';
import NoteChooser from './NoteChooser';
import NoteForm from './NoteForm';
import type { NoteFormProps } from './useNoteForm';

type SharedProps = Omit<NoteFormProps, 'note' | 'passage'>;

interface NoteEditorProps extends SharedProps {
  request: NoteEditorRequest | null;
}

/** The Note Editor sheet. Render it as the last child of the screen that it covers. */
export default function NoteEditor({ request, ...props }: NoteEditorProps) {
  switch (request?.type) {
    case undefined:
      return null;
    case 'create':
      return <NoteForm {...props} passage={request.passage} />;
    case 'edit':
      return <ChosenNoteForm {...props} notes={request.notes} />;
    case 'reattach':
      return (
        <ReattachForm
          {...props}
          noteId={request.noteId}
          passage={request.passage}
        />
      );
  }
}

function ChosenNoteForm({ notes, ...props }: SharedProps & { notes: Note[] }) {
  const [note, setNote] = useState(notes.length === 1 ? notes[0] : undefined);
  return note ? (
    <NoteForm {...props} note={note} />
  ) : (
    <NoteChooser notes={notes} onChoose={setNote} onClose={props.onClose} />
  );
}

function ReattachForm({
  noteId,
  ...props
}: SharedProps & { noteId: string; passage: SourcePassage }) {
  const { data, isError, refetch } = useFolderNotes(props.folderId);
  if (data) {
    // If the note was deleted meanwhile, the passage gets a new one.
    return <NoteForm {...props} note={data.find(({ id }) => id === noteId)} />;
  }
  return (
    isError && (
      <EditorSheet label="Re-attach note" onClose={props.onClose}>
        <Banner
          icon="error"
          tone="error"
          message="The note could not be loaded."
        >
          <Button variant="text" label="Retry" onPress={() => void refetch()} />
        </Banner>
      </EditorSheet>
    )
  );
}
