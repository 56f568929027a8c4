import { act, fireEvent, screen, waitFor } from '@testing-library/react-native';
import { createServices } from '../../test/createServices';
import { createLines, describeNotes } from '../../test/noteFixtures';
import {
  guide,
  openFolderWithNotes,
  openReport,
  storeNotes,
} from '../../test/noteScreens';
import {
  getLibrary,
  openDocument,
  openFolder,
  pressButton,
  renderApp,
  rescanFolder,
  waitForSync,
} from '../../test/renderApp';
import { openViewer, rescanInBackground, selectLines } from '../../test/viewer';

function expectNotes(folderId, expected) {
  return waitFor(async () =>
    expect(await describeNotes(getLibrary(), folderId)).toEqual(expected),
  );
}

/** Delivers two presses in one task, as a busy JavaScript thread receives them. */
async function pressTwice(name) {
  const button = await screen.findByRole('button', { name });
  // fireEvent would render between the two presses.
  await act(() => {
    button.props.onClick({});
    button.props.onClick({});
  });
}

describe('while a new note is being written', () => {
  async function startNote() {
    const context = await openViewer({ 'guide.md': guide });
    await selectLines(10, 12);
    await pressButton('Add note');
    await fireEvent.changeText(await screen.findByLabelText('Note'), 'Draft');
    return context;
  }

  test('a rescan that finds an edit keeps the draft, and the note follows its passage', async () => {
    const { directory, folderId } = await startNote();
    directory.writeFile('guide.md', `${createLines(5, 'New')}\n${guide}`);

    await rescanInBackground(folderId);
    await pressButton('Save');

    expect(
      await screen.findByRole('button', { name: 'Note on L15-L17' }),
    ).toBeOnTheScreen();
  });

  test('a deleted file leaves a stale note', async () => {
    const { directory, folderId } = await startNote();
    directory.deleteFile('guide.md');

    await rescanInBackground(folderId);
    await pressButton('Save');

    await expectNotes(folderId, ['guide.md:L10-L12 stale']);
  });

  test('lost access does not prevent the save', async () => {
    const { services, folderId } = await startNote();
    services.folderAccess.revokeAccess();

    await rescanInBackground(folderId);
    await pressButton('Save');

    await expectNotes(folderId, ['guide.md:L10-L12 open']);
  });

  test('a double tap on Save stores one note', async () => {
    const { folderId } = await startNote();

    await pressTwice('Save');
    await waitFor(() => expect(screen.queryByLabelText('Note')).toBeNull());
    await waitForSync();

    await expectNotes(folderId, ['guide.md:L10-L12 open']);
  });
});

test('an edit of a note keeps the lines that a rescan found meanwhile', async () => {
  const { directory, folderId } = await openFolderWithNotes({});
  await pressButton('Notes');
  await pressButton('Edit');
  await fireEvent.changeText(await screen.findByLabelText('Note'), 'Edited');
  directory.writeFile('guide.md', `New\n${guide}`);

  await rescanInBackground(folderId);
  await pressButton('Save');

  expect(
    await screen.findByRole('button', { name: 'L11-L13, Open: Edited' }),
  ).toBeOnTheScreen();
});

test('a double tap on a listed note opens one Viewer', async () => {
  await openFolderWithNotes({});
  await pressButton('Notes');

  await pressTwice('L10-L12, Open: Check this');
  await screen.findByRole('button', { name: 'Note on L10-L12' });
  await pressButton('Back');

  expect(
    await screen.findByRole('button', { name: 'Share report' }),
  ).toBeOnTheScreen();
});

test('a double tap on "Open folder" opens one picker', async () => {
  const { folderAccess } = await renderApp();
  folderAccess.addDirectory('docs', { 'guide.md': guide });
  const pick = jest.spyOn(folderAccess, 'pick');

  await pressTwice('Open folder');
  await waitForSync();

  expect(pick).toHaveBeenCalledTimes(1);
});

test('a double tap on Share opens one share sheet', async () => {
  const { services } = await openFolderWithNotes({});
  await pressButton('Notes');
  await openReport();

  await pressTwice('Share');
  await waitFor(() => expect(getLibrary().queryClient.isMutating()).toBe(0));

  expect(services.shareReport).toHaveBeenCalledTimes(1);
});

describe('a partial that is edited while its page is open', () => {
  async function editPartial(beforeEdit?) {
    const { directory, folderId } = await openViewer({
      'page.mdx': "import Part from './part.md';\n\n<Part />",
      'part.md': 'Old text.',
    });
    await screen.findByText('Old text.');
    await beforeEdit?.();
    directory.writeFile('part.md', 'New text.\n\nOld text.');
    await rescanInBackground(folderId);
  }

  test('shows its new text after a rescan', async () => {
    await editPartial();

    expect(await screen.findByText('New text.')).toBeOnTheScreen();
  });

  test('ends a selection of its old lines', async () => {
    await editPartial(() =>
      fireEvent(screen.getByText('Old text.'), 'longPress'),
    );
    await screen.findByText('New text.');

    expect(screen.queryByRole('button', { name: 'Add note' })).toBeNull();
  });
});

test('the markers and the selection of a page stay when its partial arrives', async () => {
  const { services, folderId } = await openFolder({
    'page.mdx': "import Part from './part.md';\n\nIntro.\n\n<Part />",
    'part.md': 'Shared text.',
  });
  await storeNotes(folderId, [
    { relPath: 'page.mdx', startLine: 3, endLine: 3 },
  ]);
  let resolveRead;
  const read = new Promise(resolve => (resolveRead = resolve));
  services.folderAccess.beforeCall = ({ relPath }) =>
    relPath === 'part.md' ? read : undefined;
  await openDocument('page.mdx');
  const marker = await screen.findByRole('button', { name: 'Note on L3' });
  await fireEvent(screen.getByText('Intro.'), 'longPress');

  resolveRead();
  await screen.findByText('Shared text.');
  await waitForSync();

  expect(marker).toBeOnTheScreen();
  expect(screen.getByRole('button', { name: 'Add note' })).toBeOnTheScreen();
});

test('notes return when the right folder is chosen after a wrong one', async () => {
  const { services, directory, folderId } = await openFolderWithNotes(
    {},
    { relPath: 'api/keys.md' },
  );
  services.folderAccess.revokeAccess();
  await rescanFolder();
  services.folderAccess.addDirectory('wrong', { 'guide.md': 'Other text.' });
  await pressButton('Choose folder again');
  await expectNotes(folderId, [
    'api/keys.md:L10-L12 stale',
    'guide.md:L10-L12 stale',
  ]);

  services.folderAccess.directoryToPick = directory;
  await pressButton('Folder options');
  await pressButton('Choose folder again');

  await expectNotes(folderId, [
    'api/keys.md:L10-L12 open',
    'guide.md:L10-L12 open',
  ]);
});

test('two files that swap names leave no note on the wrong passage', async () => {
  const { directory, folderId } = await openFolder({
    'a.md': 'Tank A holds 40 litres.',
    'b.md': 'Tank B holds 40 litres.',
  });
  await storeNotes(folderId, [{ relPath: 'a.md', startLine: 1, endLine: 1 }]);
  directory.renameFile('a.md', 'c.md');
  directory.renameFile('b.md', 'a.md');
  directory.renameFile('c.md', 'b.md');

  await rescanFolder();

  await expectNotes(folderId, ['a.md:L1 stale']);
});

test('a folder that was left during its scan is scanned when it opens again', async () => {
  const services = createServices();
  let resolveListing;
  const listing = new Promise(resolve => (resolveListing = resolve));
  services.folderAccess.addDirectory('docs', { 'api/keys.md': guide });
  services.folderAccess.beforeCall = () => listing;
  await renderApp(services);
  await pressButton('Open folder');
  await screen.findByRole('progressbar');

  await pressButton('Back');
  await pressButton(/^docs,/);
  resolveListing();
  await waitForSync();
  await openDocument('api/keys.md');

  expect(await screen.findByText('Pump guide')).toBeOnTheScreen();
});
