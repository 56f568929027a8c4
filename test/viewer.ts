import { act, fireEvent, screen } from '@testing-library/react-native';
import { BackHandler } from 'react-native';
import type { FileContents } from './MemoryFolderAccess';
import { getLibrary, openDocument, openFolder, waitForSync } from './renderApp';

/** Picks a folder with `files`, and opens the first of them in the Viewer. */
export async function openViewer(files: FileContents) {
  const context = await openFolder(files);
  await openDocument(Object.keys(files)[0]);
  await screen.findByLabelText(/^(Rendered document|Source text)$/);
  return context;
}

export async function selectMode(name: 'Rendered' | 'Source') {
  await fireEvent.press(await screen.findByRole('radio', { name }));
  await screen.findByLabelText(
    name === 'Source' ? 'Source text' : 'Rendered document',
  );
}

export function findSourceLine(line: number) {
  return screen.findByLabelText(new RegExp(`^Line ${line}:`));
}

export async function selectLines(startLine: number, endLine: number) {
  await selectMode('Source');
  await fireEvent(await findSourceLine(startLine), 'longPress');
  await fireEvent.press(await findSourceLine(endLine));
}

export async function pressLink(name: string) {
  await fireEvent.press(await screen.findByRole('link', { name }));
}

/** Rescans behind the Viewer, as returning from another app does. */
export async function rescanInBackground(folderId: string) {
  await act(() => getLibrary().folderSync.rescan(folderId));
  await waitForSync();
}

/** Call it before rendering. Returns a function that presses Android's Back. */
export function installBackButton() {
  const handlers = new Set<() => unknown>();
  jest
    .spyOn(BackHandler, 'addEventListener')
    .mockImplementation((_, handler) => {
      handlers.add(handler);
      return { remove: () => handlers.delete(handler) };
    });
  return () =>
    act(() => void [...handlers].reverse().some(handler => handler()));
}
