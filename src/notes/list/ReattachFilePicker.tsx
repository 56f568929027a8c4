import Header from '../../components/Header';
import LoadingState from '../../components/LoadingState';
import Screen from '../../components/Screen';
import { useBackHandler } from '../../components/useBackHandler';
import type { Note } from '../../database/entities';
import { useFolderTree } from '../../folders/useFolderTree';
import TreePanel from '../../tree/TreePanel';

interface ReattachFilePickerProps {
  note: Note;
  onPick: (relPath: string) => void;
  onCancel: () => void;
}

/** Asks for the file that now holds the passage of a note whose own file is gone. */
export default function ReattachFilePicker({
  note,
  onPick,
  onCancel,
}: ReattachFilePickerProps) {
  const tree = useFolderTree(note.folderId);
  useBackHandler(true, onCancel);
  return (
    <Screen>
      <Header
        title="Where is the passage now?"
        subtitle={`It was in ${note.relPath}`}
        onBack={onCancel}
      />
      {tree ? (
        <TreePanel
          hasCard
          folderId={note.folderId}
          tree={tree}
          onOpenDocument={onPick}
        />
      ) : (
        <LoadingState label="Loading files" />
      )}
    </Screen>
  );
}
