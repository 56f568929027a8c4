import { StyleSheet, View } from 'react-native';
import Button from '../../components/Button';
import Card from '../../components/Card';
import { useServices } from '../../context/ServicesContext';
import { useCopyText } from '../../context/useCopyText';
import type { Note } from '../../database/entities';
import { space } from '../../theme';
import { formatEditorLocation } from '../lineRange';
import { getNoteState } from '../noteState';
import NoteSummary from '../NoteSummary';

export interface NoteItemActions {
  onOpen: (note: Note) => void;
  onEdit: (note: Note) => void;
  onToggleResolved: (note: Note) => void;
  /** Absent while the folder's files cannot be opened. */
  onReattach?: (note: Note) => void;
}

interface NoteItemProps extends NoteItemActions {
  note: Note;
}

export default function NoteItem({
  note,
  onOpen,
  onEdit,
  onToggleResolved,
  onReattach,
}: NoteItemProps) {
  const { desktop } = useServices();
  const copyText = useCopyText();
  const state = getNoteState(note);
  return (
    <Card style={styles.card}>
      <NoteSummary note={note} onPress={onOpen} />
      <View style={styles.actions}>
        {desktop && (
          <Button
            variant="text"
            label="Copy path and line"
            onPress={() =>
              copyText(formatEditorLocation(note.relPath, note.startLine))
            }
          />
        )}
        {state === 'stale' && onReattach && (
          <Button
            variant="text"
            label="Re-attach"
            onPress={() => onReattach(note)}
          />
        )}
        <Button variant="text" label="Edit" onPress={() => onEdit(note)} />
        <Button
          variant="text"
          label={state === 'resolved' ? 'Reopen' : 'Resolve'}
          onPress={() => onToggleResolved(note)}
        />
      </View>
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { marginBottom: space.md, paddingTop: space.xs },
  actions: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    justifyContent: 'flex-end',
    marginTop: -space.md,
    paddingHorizontal: space.xs,
  },
});
