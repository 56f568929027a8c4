import { FlashList } from '@shopify/flash-list';
import { useMemo, useState } from 'react';
import { StyleSheet, View } from 'react-native';
import Chip from '../../components/Chip';
import { useListPadding } from '../../components/useListPadding';
import type { DocumentFile, Note } from '../../database/entities';
import { space } from '../../theme';
import { formatNumber } from '../../utils/formatCount';
import { getNoteState, type NoteState } from '../noteState';
import { buildNoteRows } from './buildNoteRows';
import FileHeading from './FileHeading';
import NoteItem, { type NoteItemActions } from './NoteItem';

const NOTE_STATES: NoteState[] = ['open', 'stale', 'resolved'];

interface NoteListProps extends NoteItemActions {
  notes: Note[];
  documentsByPath: ReadonlyMap<string, DocumentFile>;
}

/** The notes by file, with a filter for each status when they differ in it. */
export default function NoteList({
  notes,
  documentsByPath,
  ...actions
}: NoteListProps) {
  const listPadding = useListPadding({ hasFloatingButton: true });
  const [chosenState, setChosenState] = useState<NoteState | null>(null);
  const groups = useMemo(
    () =>
      NOTE_STATES.map(state => ({
        state,
        notes: notes.filter(note => getNoteState(note) === state),
      })).filter(group => group.notes.length > 0),
    [notes],
  );
  const chosenGroup = groups.find(group => group.state === chosenState);
  if (chosenState !== null && !chosenGroup) {
    setChosenState(null);
  }
  const visibleNotes = chosenGroup?.notes ?? notes;
  const rows = useMemo(
    () => buildNoteRows(visibleNotes, documentsByPath),
    [visibleNotes, documentsByPath],
  );

  const filters = groups.length > 1 && (
    <View style={styles.filters}>
      {groups.map(group => (
        <Chip
          key={group.state}
          label={`${formatNumber(group.notes.length)} ${group.state}`}
          isSelected={group === chosenGroup}
          onPress={() =>
            setChosenState(group === chosenGroup ? null : group.state)
          }
        />
      ))}
    </View>
  );
  return (
    <View style={styles.list}>
      <FlashList
        data={rows}
        keyExtractor={row => row.key}
        getItemType={row => row.type}
        renderItem={({ item }) =>
          item.type === 'file' ? (
            <FileHeading
              relPath={item.relPath}
              title={item.title}
              isMissing={item.isMissing}
            />
          ) : (
            <NoteItem {...actions} note={item.note} />
          )
        }
        ListHeaderComponent={filters || null}
        maintainVisibleContentPosition={{ disabled: true }}
        contentContainerStyle={listPadding}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  list: { flex: 1 },
  filters: { flexDirection: 'row', flexWrap: 'wrap', columnGap: space.sm },
});
