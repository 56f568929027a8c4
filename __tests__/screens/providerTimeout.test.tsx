import { act, screen, waitFor } from '@testing-library/react-native';
import { PICKER_LOCK_TIMEOUT_MS } from '../../src/context/useExclusiveMutate';
import {
  addTimeouts,
  PROVIDER_TIMEOUT_MS,
} from '../../src/services/addTimeouts';
import { createServices } from '../../test/createServices';
import { describeNotes } from '../../test/noteFixtures';
import { guide, storeNotes } from '../../test/noteScreens';
import {
  getLibrary,
  openDocument,
  pressButton,
  renderApp,
  waitForSync,
} from '../../test/renderApp';

const REPORT = '# Review notes\n\nguide.md:L1\n\n> # Pump guide\n\nImported';

beforeEach(() => jest.useFakeTimers({ advanceTimers: true }));
afterEach(() => jest.useRealTimers());

/** Opens a folder with one note. From then on, calls of `method` never settle. */
async function openStalledFolder(method) {
  const services = createServices();
  const { folderAccess } = services;
  const directory = folderAccess.addDirectory('docs', {
    'guide.md': guide,
    'picture.md': '![Pump](pump.png)',
    'pump.png': '',
  });
  await renderApp({ ...services, folderAccess: addTimeouts(folderAccess) });
  await pressButton('Open folder');
  await waitForSync();
  const [{ id }] = await getLibrary().database.execute(
    'SELECT id FROM folders',
  );
  await storeNotes(id, [{}]);
  services.pickReport.mockResolvedValue(REPORT);
  directory.writeFile('guide.md', guide);
  const stallCall = jest.fn(() => new Promise(() => {}));
  folderAccess.beforeCall = call =>
    call.method === method ? stallCall() : undefined;
  return { folderId: id, stallCall };
}

const pressButtons =
  (...names) =>
  async () => {
    for (const name of names) {
      await pressButton(name);
    }
  };

test.each([
  [
    'stat',
    'opening a document',
    () => openDocument('guide.md'),
    /File could not be read/,
  ],
  [
    'read',
    'opening a document',
    () => openDocument('guide.md'),
    /File could not be read/,
  ],
  [
    'getImageUri',
    'showing an image',
    () => openDocument('picture.md'),
    /Image could not be loaded/,
  ],
  [
    'list',
    'a rescan',
    pressButtons('Folder options', 'Rescan'),
    /could not be scanned/,
  ],
  ['read', 'indexing', pressButtons('Folder options', 'Rescan'), /^2 files$/],
  [
    'read',
    'the check of a report',
    pressButtons('Notes', 'Share report'),
    /1 file could not be checked/,
  ],
  [
    'read',
    'an import',
    pressButtons('Notes', 'Import report'),
    /Imported 1 note/,
  ],
])('a %s that never answers ends %s', async (method, _, perform, expected) => {
  const { folderId, stallCall } = await openStalledFolder(method);

  await perform();
  await waitFor(() => expect(stallCall).toHaveBeenCalled());
  await act(() => jest.advanceTimersByTime(PROVIDER_TIMEOUT_MS));

  expect(await screen.findByText(expected)).toBeOnTheScreen();
  await waitForSync();
  expect(await describeNotes(getLibrary(), folderId)).toContain(
    'guide.md:L10-L12 open',
  );
});

test('"Open folder" works again after a picker that never answers', async () => {
  const { folderAccess } = await renderApp();
  folderAccess.addDirectory('docs', { 'guide.md': guide });
  jest.spyOn(folderAccess, 'pick').mockReturnValueOnce(new Promise(() => {}));
  await pressButton('Open folder');
  await act(() => jest.advanceTimersByTime(PICKER_LOCK_TIMEOUT_MS));

  await pressButton('Open folder');

  expect(await screen.findByText('1 file')).toBeOnTheScreen();
});
