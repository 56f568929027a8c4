import { useCallback, useState } from 'react';
import { StyleSheet } from 'react-native';
import BackgroundContent from '../components/BackgroundContent';
import Banner from '../components/Banner';
import Button from '../components/Button';
import EmptyState from '../components/EmptyState';
import FloatingButton from '../components/FloatingButton';
import Header from '../components/Header';
import IconButton from '../components/IconButton';
import LoadingState from '../components/LoadingState';
import Screen from '../components/Screen';
import { useServices } from '../context/ServicesContext';
import type { Note } from '../database/entities';
import { useFolderFiles } from '../folders/useFolderFiles';
import { useFolder, useRepickFolder } from '../folders/useFolders';
import type { ScreenProps } from '../navigation/routes';
import NoteEditor from '../notes/editor/NoteEditor';
import NoteList from '../notes/list/NoteList';
import ReattachFilePicker from '../notes/list/ReattachFilePicker';
import { useImportReport } from '../notes/list/useImportReport';
import NotesLoadState from '../notes/NotesLoadState';
import type { NoteEditorRequest } from '../notes/types';
import { useFolderNotes, useToggleResolved } from '../notes/useNotes';
import { useShortcuts } from '../shortcuts/useShortcuts';
import { space } from '../theme';
import { formatCount } from '../utils/formatCount';

export default function NotesScreen({
  navigation,
  route,
}: ScreenProps<'Notes'>) {
  const { folderId } = route.params;
  const { desktop } = useServices();
  const folder = useFolder(folderId);
  const notesQuery = useFolderNotes(folderId);
  const filesQuery = useFolderFiles(folderId);
  const repickFolder = useRepickFolder(folderId);
  const { isImporting, startImport } = useImportReport(folderId);
  const toggleResolved = useToggleResolved();
  const [request, setRequest] = useState<NoteEditorRequest | null>(null);
  const [noteWithoutFile, setNoteWithoutFile] = useState<Note | null>(null);
  const closeFilePicker = useCallback(() => setNoteWithoutFile(null), []);
  useShortcuts(
    request
      ? {}
      : { search: () => navigation.navigate('Search', { folderId }) },
  );

  const notes = notesQuery.data;
  const documentsByPath = filesQuery.data?.documentsByPath;
  const isAccessLost = folder?.scanError === 'ACCESS_LOST';

  function editNote(note: Note) {
    setRequest({ type: 'edit', notes: [note] });
  }

  function openNote(note: Note) {
    const { relPath, startLine } = note;
    if (!isAccessLost && documentsByPath?.has(relPath)) {
      navigation.navigate('Viewer', { folderId, relPath, line: startLine });
    } else {
      editNote(note);
    }
  }

  function reattachNote(note: Note, relPath = note.relPath) {
    const hasFile = documentsByPath?.has(relPath);
    setNoteWithoutFile(hasFile ? null : note);
    if (hasFile) {
      navigation.navigate('Viewer', {
        folderId,
        relPath,
        line: note.startLine,
        reattachNoteId: note.id,
      });
    }
  }

  const onReattach = isAccessLost ? undefined : reattachNote;

  function renderContent() {
    if (isImporting) {
      return <LoadingState label="Importing report" />;
    }
    if (!notes || !documentsByPath) {
      return (
        <NotesLoadState
          hasFailed={notesQuery.isError || filesQuery.isError}
          onRetry={() =>
            void Promise.all([notesQuery.refetch(), filesQuery.refetch()])
          }
        />
      );
    }
    if (notes.length === 0) {
      return (
        <EmptyState
          icon="note"
          tone="note"
          title="No notes yet"
          message={`${desktop ? 'Click' : 'Touch and hold'} a passage in any document, then choose “Add note”.`}
        >
          <Button
            variant="tonal"
            icon="fileImport"
            label="Import report"
            onPress={startImport}
          />
        </EmptyState>
      );
    }
    return (
      <>
        <NoteList
          notes={notes}
          documentsByPath={documentsByPath}
          onOpen={openNote}
          onEdit={editNote}
          onToggleResolved={toggleResolved}
          onReattach={onReattach}
        />
        <FloatingButton
          icon="share"
          label="Share report"
          onPress={() => navigation.navigate('Report', { folderId })}
        />
      </>
    );
  }

  if (noteWithoutFile) {
    return (
      <ReattachFilePicker
        note={noteWithoutFile}
        onPick={relPath => reattachNote(noteWithoutFile, relPath)}
        onCancel={closeFilePicker}
      />
    );
  }
  const noteCount = notes?.length ?? 0;
  return (
    <>
      <BackgroundContent isCovered={request !== null}>
        <Screen>
          <Header
            title="Notes"
            subtitle={
              folder && noteCount > 0
                ? `${folder.name} · ${formatCount(noteCount, 'note')}`
                : folder?.name
            }
            onBack={() => navigation.goBack()}
          >
            {noteCount > 0 && (
              <IconButton
                icon="fileImport"
                label="Import report"
                disabled={isImporting}
                onPress={startImport}
              />
            )}
          </Header>
          {isAccessLost && (
            <Banner
              icon="folderLocked"
              tone="error"
              message="Access lost. You can still read and share your notes."
              style={styles.banner}
            >
              <Button
                variant="text"
                label="Choose folder again"
                onPress={repickFolder}
              />
            </Banner>
          )}
          {renderContent()}
        </Screen>
      </BackgroundContent>
      <NoteEditor
        folderId={folderId}
        request={request}
        onClose={() => setRequest(null)}
        onReattach={onReattach}
      />
    </>
  );
}

const styles = StyleSheet.create({
  banner: { marginHorizontal: space.lg, marginBottom: space.sm },
});
