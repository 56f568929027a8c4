import { act, screen } from '@testing-library/react-native';
import { queryKeys } from '../src/context/queryClient';
import { addNote, createLines } from './noteFixtures';
import { getLibrary, openFolder, pressButton } from './renderApp';

export const guide = `# Pump guide\n${createLines(20, 'Step')}`;

/** Opens a folder of two documents and stores `notes`. Ends in the Folder Browser. */
export async function openFolderWithNotes(
  ...notes: Parameters<typeof addNote>[2][]
) {
  const context = await openFolder({ 'guide.md': guide, 'api/keys.md': guide });
  await act(async () => {
    for (const note of notes) {
      await addNote(getLibrary(), context.folderId, note);
    }
    await getLibrary().queryClient.invalidateQueries({
      queryKey: queryKeys.notes,
    });
  });
  return context;
}

/** Opens the Report Preview from the Notes list, and waits for its line check. */
export async function openReport() {
  await pressButton('Share report');
  await screen.findByRole('button', { name: 'Share' });
}
