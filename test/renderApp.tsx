import {
  act,
  fireEvent,
  render,
  screen,
  waitFor,
} from '@testing-library/react-native';
import App from '../App';
import { getQueryClient } from '../src/context/queryClient';
import type { Library } from '../src/folders/openLibrary';
import { createServices, type TestServices } from './createServices';
import FakeSandboxHost from './FakeSandboxHost';
import type { FileContents } from './MemoryFolderAccess';

let currentServices: Parameters<typeof App>[0]['services'];

/** The running app's library, for arranging data and checking what was stored. */
export function getLibrary(): Library {
  return getQueryClient(currentServices).getQueryData(['library'])!;
}

/** Launches the real app, as a new process would. */
export async function renderApp(services = createServices()) {
  currentServices = { SandboxHost: FakeSandboxHost, ...services };
  await render(<App services={currentServices} />);
  return services;
}

/** Ends the app and launches it again with its stored data. */
export async function restartApp(services: TestServices) {
  await screen.unmount();
  services.databases.releaseConnections();
  await renderApp(services);
}

/** Presses the button with this accessible name, once it exists. */
export async function pressButton(name: string | RegExp) {
  await fireEvent.press(await screen.findByRole('button', { name }));
}

/** Waits until no folder is being scanned or indexed, and the screen shows it. */
export async function waitForSync() {
  await waitFor(() => {
    const statuses = Object.values(
      getLibrary().folderSync.statusStore.getState(),
    );
    expect(statuses.map(({ phase }) => phase)).toContain('idle');
    expect(statuses.filter(({ phase }) => phase !== 'idle')).toEqual([]);
    expect(getLibrary().queryClient.isFetching()).toBe(0);
  });
  // TanStack Query notifies its observers in a later task.
  await act(() => new Promise(resolve => setTimeout(resolve, 0)));
}

/** Launches the app and picks a folder named "docs". Ends in the Folder Browser, after indexing. */
export async function openFolder(
  files: FileContents,
  services = createServices(),
) {
  const directory = services.folderAccess.addDirectory('docs', files);
  await renderApp(services);
  await pressButton('Open folder');
  await waitForSync();
  const [folderId] = Object.keys(
    getLibrary().folderSync.statusStore.getState(),
  );
  return { services, directory, folderId };
}

/** Opens a document from the Folder Browser, through "Go to file". */
export async function openDocument(relPath: string) {
  const field = await screen.findByLabelText('Go to file');
  await fireEvent.changeText(field, relPath);
  await fireEvent(field, 'submitEditing');
}

/** Rescans from the Folder Browser. */
export async function rescanFolder() {
  await pressButton('Folder options');
  await pressButton('Rescan');
  await waitForSync();
}
