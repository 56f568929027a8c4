import { useCallback, useState } from 'react';
import { ScrollView, StyleSheet, View } from 'react-native';
import Button from '../../components/Button';
import IconButton from '../../components/IconButton';
import { useBackHandler } from '../../components/useBackHandler';
import { useSnackbar } from '../../context/SnackbarContext';
import type { Note } from '../../database/entities';
import NoteSummary from '../../notes/NoteSummary';
import {
  NO_NOTES,
  useFolderNotes,
  useToggleResolved,
} from '../../notes/useNotes';
import { useShortcuts } from '../../shortcuts/useShortcuts';
import { createStyleHook, space } from '../../theme';
import type { ViewerNavigation } from '../navigation/useViewerNavigation';
import type { PositionStore } from '../position/positionStore';
import type { FolderEnvironment } from '../rendered/RenderedView';
import { findAdjacentNote } from './findAdjacentNote';

interface NoteStepperProps {
  folderEnvironment: FolderEnvironment;
  navigation: ViewerNavigation;
  positionStore: PositionStore;
  hasShortcuts: boolean;
  onEdit: (note: Note) => void;
}

/** Steps through the folder's unresolved notes with the keyboard, and shows the current one. */
export default function NoteStepper({
  folderEnvironment: { folder, documents },
  navigation: { location, openNote },
  positionStore,
  hasShortcuts,
  onEdit,
}: NoteStepperProps) {
  const styles = useStyles();
  const showMessage = useSnackbar();
  const notes = useFolderNotes(folder.id).data ?? NO_NOTES;
  const toggleResolved = useToggleResolved();
  const [closedLocation, setClosedLocation] = useState<typeof location>();
  const note =
    location === closedLocation
      ? undefined
      : notes.find(({ id }) => id === location.noteId);
  const closeNote = useCallback(() => setClosedLocation(location), [location]);
  useBackHandler(note !== undefined, closeNote);

  function openAdjacentNote(step: 1 | -1) {
    const origin = note ?? {
      relPath: location.relPath,
      startLine: positionStore.getState().position.line,
    };
    const adjacentNote = findAdjacentNote(notes, documents, origin, step);
    if (adjacentNote) {
      openNote(adjacentNote);
    } else {
      showMessage('This folder has no unresolved notes.');
    }
  }

  const commands = {
    nextNote: () => openAdjacentNote(1),
    previousNote: () => openAdjacentNote(-1),
    resolveNote: () => note && toggleResolved(note),
  };
  useShortcuts(hasShortcuts ? commands : {});

  return (
    note && (
      <View role="region" aria-label="Current note" style={styles.panel}>
        <ScrollView style={styles.summary}>
          <NoteSummary note={note} onPress={onEdit} />
        </ScrollView>
        <View style={styles.actions}>
          <Button
            variant="tonal"
            label={note.resolvedAt === null ? 'Resolve' : 'Reopen'}
            onPress={commands.resolveNote}
          />
          <IconButton
            icon="chevronUp"
            label="Previous note"
            onPress={commands.previousNote}
          />
          <IconButton
            icon="chevronDown"
            label="Next note"
            onPress={commands.nextNote}
          />
          <IconButton icon="close" label="Close note" onPress={closeNote} />
        </View>
      </View>
    )
  );
}

const useStyles = createStyleHook(colors =>
  StyleSheet.create({
    panel: {
      maxHeight: '45%',
      borderTopWidth: 1,
      borderColor: colors.outlineVariant,
    },
    summary: { flexGrow: 0 },
    actions: {
      flexDirection: 'row',
      justifyContent: 'flex-end',
      paddingHorizontal: space.sm,
      paddingBottom: space.sm,
    },
  }),
);
