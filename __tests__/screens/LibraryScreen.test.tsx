import { fireEvent, screen } from '@testing-library/react-native';
import { listFolders } from '../../src/database/folders';
import { FolderAccessError } from '../../src/services/folderAccess';
import { createServices } from '../../test/createServices';
import { openFolderWithNotes } from '../../test/noteScreens';
import {
  getLibrary,
  openFolder,
  pressButton,
  renderApp,
  restartApp,
  waitForSync,
} from '../../test/renderApp';
import { openViewer } from '../../test/viewer';

const FILES = { 'README.md': '# Home', 'guide.md': 'Text' };

it('shows "No folders yet" and "Open folder" on first launch', async () => {
  await renderApp();

  expect(await screen.findByText('No folders yet')).toBeOnTheScreen();
  expect(screen.getByRole('button', { name: 'Open folder' })).toBeOnTheScreen();
});

it('stays empty when the picker is cancelled', async () => {
  await renderApp();

  await pressButton('Open folder');

  expect(await listFolders(getLibrary().database)).toEqual([]);
  expect(screen.getByText('No folders yet')).toBeOnTheScreen();
});

it('lists a folder with its file count and last-opened time after a restart', async () => {
  const { services } = await openFolder(FILES);

  await restartApp(services);

  expect(
    await screen.findByRole('button', {
      name: 'docs, 2 files · Opened just now',
    }),
  ).toBeOnTheScreen();
});

it('opens the listed folder when it is picked again', async () => {
  await openFolder(FILES);
  await pressButton('Back');

  await pressButton('Open folder');

  expect(await screen.findByText('guide.md')).toBeOnTheScreen();
  await waitForSync();
  expect(await listFolders(getLibrary().database)).toHaveLength(1);
});

it('shows a message when the picker fails', async () => {
  const services = createServices();
  jest
    .spyOn(services.folderAccess, 'pick')
    .mockRejectedValue(new FolderAccessError('READ_FAILED', ''));
  await renderApp(services);

  await pressButton('Open folder');

  expect(
    await screen.findByText(/That folder could not be opened/),
  ).toBeOnTheScreen();
});

it('shows an error and adds no folder when the write fails', async () => {
  const services = await renderApp();
  await screen.findByText('No folders yet');
  services.folderAccess.addDirectory('docs', FILES);
  services.databases.failWrites('library');

  await pressButton('Open folder');

  expect(await screen.findByText(/could not be saved/)).toBeOnTheScreen();
  expect(screen.getByText('No folders yet')).toBeOnTheScreen();
});

it('continues reading the last document after a restart', async () => {
  const { services } = await openViewer({ 'pumps.md': '# Pumps\n\nPrime it.' });
  await waitForSync();
  await restartApp(services);

  await pressButton('Continue reading Pumps');

  expect(await screen.findByText('Prime it.')).toBeOnTheScreen();
});

it('counts the notes of a folder, as the tree does for each file', async () => {
  await openFolderWithNotes({}, { startLine: 2 });
  await screen.findByRole('button', { name: /guide\.md, 2 notes/ });

  await pressButton('Back');

  expect(
    await screen.findByRole('button', { name: /^docs,.*2 notes$/ }),
  ).toBeOnTheScreen();
});

describe('removing a folder', () => {
  async function requestRemoval() {
    const context = await openFolder(FILES);
    await pressButton('Back');
    await fireEvent(
      await screen.findByRole('button', { name: /^docs,/ }),
      'accessibilityAction',
    );
    await screen.findByText('Remove “docs”?');
    return context;
  }

  it('says how many notes go, and that the files stay', async () => {
    await openFolderWithNotes({}, { startLine: 2 });
    await pressButton('Back');

    await fireEvent(
      await screen.findByRole('button', { name: /^docs,/ }),
      'longPress',
    );

    expect(
      await screen.findByText(
        /2 notes will be deleted\. Your files stay where they are\./,
      ),
    ).toBeOnTheScreen();
  });

  it('keeps the folder on Cancel', async () => {
    await requestRemoval();

    await pressButton('Cancel');

    expect(await listFolders(getLibrary().database)).toHaveLength(1);
  });

  it('deletes the record and leaves the files', async () => {
    const { directory } = await requestRemoval();

    await pressButton('Remove');

    expect(await screen.findByText('No folders yet')).toBeOnTheScreen();
    expect([...directory.files.keys()]).toEqual(Object.keys(FILES));
  });

  it('keeps the folder when the write fails', async () => {
    const { services } = await requestRemoval();
    services.databases.failWrites('library');

    await pressButton('Remove');

    expect(await screen.findByText(/could not be saved/)).toBeOnTheScreen();
    expect(screen.getByRole('button', { name: /^docs,/ })).toBeOnTheScreen();
  });
});
