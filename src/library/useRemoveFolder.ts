import { useConfirm } from '../context/ConfirmContext';
import type { Folder } from '../database/entities';
import { getNoteCounts } from '../database/notes';
import { removeFolder } from '../folders/folderActions';
import { sumNoteCounts } from '../folders/sumNoteCounts';
import { useFolderMutation } from '../folders/useFolders';
import { formatCount } from '../utils/formatCount';

/** Returns a function that removes a folder once the user confirms. */
export function useRemoveFolder(): (folder: Folder) => void {
  const confirm = useConfirm();
  return useFolderMutation(async (library, folder: Folder) => {
    const { noteCount } = sumNoteCounts(
      await getNoteCounts(library.database),
      folder.id,
    );
    const notesSentence =
      noteCount > 0
        ? `${formatCount(noteCount, 'note')} will be deleted.`
        : 'It has no notes.';
    const isConfirmed = await confirm({
      title: `Remove “${folder.name}”?`,
      message: `${notesSentence} Your files stay where they are.`,
      confirmLabel: 'Remove',
      isDestructive: true,
    });
    if (isConfirmed) {
      await removeFolder(library, folder);
    }
  }).mutate;
}
