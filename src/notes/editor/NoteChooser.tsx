import { StyleSheet, View } from 'react-native';
import Button from '../../components/Button';
import type { Note } from '../../database/entities';
import { createStyleHook, radius } from '../../theme';
import { formatCount } from '../../utils/formatCount';
import NoteSummary from '../NoteSummary';
import EditorSheet from './EditorSheet';

interface NoteChooserProps {
  notes: Note[];
  onChoose: (note: Note) => void;
  onClose: () => void;
}

/** Lists the notes that share a marker. */
export default function NoteChooser({
  notes,
  onChoose,
  onClose,
}: NoteChooserProps) {
  const styles = useStyles();
  return (
    <EditorSheet
      label={formatCount(notes.length, 'note')}
      onClose={onClose}
      trailing={<Button variant="text" label="Cancel" onPress={onClose} />}
    >
      {notes.map(note => (
        <View key={note.id} style={styles.note}>
          <NoteSummary note={note} onPress={onChoose} />
        </View>
      ))}
    </EditorSheet>
  );
}

const useStyles = createStyleHook(colors =>
  StyleSheet.create({
    note: {
      overflow: 'hidden',
      borderWidth: 1,
      borderColor: colors.outlineVariant,
      borderRadius: radius.block,
    },
  }),
);
