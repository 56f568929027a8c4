import { act, screen } from '@testing-library/react-native';
import { queryKeys } from '../src/context/queryClient';
import { addNote, createLines } from './noteFixtures';
import { getLibrary, openFolder, pressButton } from './renderApp';

export const guide = `# Pump guide\n${createLines(20, 'Step')}`;

type NoteFields = Parameters<typeof addNote>[2];

/** Stores notes in the running app, without its editor. */
export async function storeNotes(folderId: string, notes: NoteFields[]) {
  const library = getLibrary();
  await act(async () => {
    for (const note of notes) {
      await addNote(library, folderId, note);
    }
    await library.queryClient.invalidateQueries({ queryKey: queryKeys.notes });
  });
}

/** Opens a folder of two documents and stores `notes`. Ends in the Folder Browser. */
export async function openFolderWithNotes(...notes: NoteFields[]) {
  const context = await openFolder({ 'guide.md': guide, 'api/keys.md': guide });
  await storeNotes(context.folderId, notes);
  return context;
}

/** Opens the Report Preview from the Notes list, and waits for its line check. */
export async function openReport() {
  await pressButton('Share report');
  await screen.findByRole('button', { name: 'Share' });
}
