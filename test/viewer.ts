import { fireEvent, screen } from '@testing-library/react-native';
import type { FileContents } from './MemoryFolderAccess';
import { openDocument, openFolder } from './renderApp';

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

export function createLines(count: number, getLine: (line: number) => string) {
  return Array.from({ length: count }, (_, index) => getLine(index + 1)).join('\n');
}

/** Section N has its heading on line 4N - 3 and "Body N" on line 4N - 1. */
export function createSections(count: number) {
  return createLines(count, number => `## Section ${number}\n\nBody ${number}\n`);
}
