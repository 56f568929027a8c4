import { act, fireEvent, screen } from '@testing-library/react-native';
import { AppState } from 'react-native';
import { getFolder } from '../../src/database/folders';
import { FolderAccessError } from '../../src/services/folderAccess';
import { createServices } from '../../test/createServices';
import {
  getLibrary,
  openFolder,
  pressButton,
  renderApp,
  rescanFolder,
  restartApp,
  waitForSync,
} from '../../test/renderApp';

function getListedFileNames() {
  return screen
    .queryAllByText(/\.\w+$/)
    .map(element => element.children.join(''));
}

it('lists 5 documents and hides the image', async () => {
  const { folderId } = await openFolder({
    'a.md': 'A',
    'b.md': 'B',
    'c.md': 'C',
    'd.mdx': 'D',
    'e.mdx': 'E',
    'logo.png': '',
  });

  expect(getListedFileNames()).toEqual([
    'a.md',
    'b.md',
    'c.md',
    'd.mdx',
    'e.mdx',
  ]);
  expect(screen.getByText('5 files')).toBeOnTheScreen();
  expect(await getFolder(getLibrary().database, folderId)).toMatchObject({
    fileCount: 5,
  });
});

it('expands a directory when it is pressed', async () => {
  await openFolder({ 'a.md': 'A', 'guides/b.md': 'B' });

  await pressButton('guides, 1 file');

  expect(getListedFileNames()).toEqual(['a.md', 'b.md']);
  expect(screen.getByRole('button', { name: /^guides/ })).toBeExpanded();
});

it('hides a directory without documents', async () => {
  await openFolder({ 'a.md': 'A', 'images/logo.png': '' });

  expect(screen.queryByText('images')).toBeNull();
});

it('shows the title of a document with its file name', async () => {
  await openFolder({ 'page.mdx': '---\ntitle: Valves\n---\nText' });

  expect(
    screen.getByRole('button', { name: 'Valves, page.mdx' }),
  ).toBeOnTheScreen();
});

it('shows the tree and a progress bar before any read completes', async () => {
  const services = createServices();
  services.folderAccess.addDirectory('docs', { 'a.md': 'A' });
  services.folderAccess.beforeCall = ({ method }) =>
    method === 'read' ? new Promise(() => {}) : undefined;
  await renderApp(services);

  await pressButton('Open folder');

  expect(await screen.findByText('a.md')).toBeOnTheScreen();
  expect(
    await screen.findByRole('progressbar', { name: 'Indexing for search' }),
  ).toBeOnTheScreen();
});

it('shows a progress bar while scanning', async () => {
  const services = createServices();
  services.folderAccess.addDirectory('docs', { 'a.md': 'A' });
  services.folderAccess.beforeCall = () => new Promise(() => {});
  await renderApp(services);

  await pressButton('Open folder');

  expect(
    await screen.findByRole('progressbar', { name: 'Scanning folder' }),
  ).toBeOnTheScreen();
});

it('mounts fewer than 100 rows of a directory of 600 files', async () => {
  await openFolder(
    Object.fromEntries(
      Array.from({ length: 600 }, (_, index) => [`${index}.md`, 'Text']),
    ),
  );

  expect(getListedFileNames().length).toBeLessThan(100);
});

it('rescans on pull', async () => {
  const { directory } = await openFolder({ 'a.md': 'A' });
  directory.writeFile('b.md', 'B');
  const [list] = screen.container.queryAll(
    element => element.props.refreshControl,
  );

  await act(() => list.props.refreshControl.props.onRefresh());

  expect(await screen.findByText('b.md')).toBeOnTheScreen();
});

it('rescans when the user returns from another app', async () => {
  const { directory } = await openFolder({ 'a.md': 'A' });
  directory.writeFile('b.md', 'B');
  const [, listener] = AppState.addEventListener.mock.lastCall;

  await act(() => listener('active'));

  expect(await screen.findByText('b.md')).toBeOnTheScreen();
});

it('marks a file that is not downloaded', async () => {
  const { directory } = await openFolder({ 'a.md': 'A' });
  directory.setAvailability('a.md', 'remote');

  await rescanFolder();

  expect(
    screen.getByRole('button', { name: 'a.md, not downloaded' }),
  ).toBeOnTheScreen();
});

it('says that a folder has no documents', async () => {
  await openFolder({ 'logo.png': '' });

  expect(screen.getByText('No documents here')).toBeOnTheScreen();
});

it('says what the depth limit left out', async () => {
  await openFolder({ 'a.md': 'A', [`${'d/'.repeat(20)}b.md`]: 'B' });

  expect(
    screen.getByText('Folders more than 20 levels deep are left out.'),
  ).toBeOnTheScreen();
});

it('says what the limit of 5,000 documents left out', async () => {
  const services = createServices();
  const relPaths = Array.from({ length: 5001 }, (_, index) => `${index}.md`);
  const directory = services.folderAccess.addDirectory(
    'docs',
    Object.fromEntries(relPaths.map(relPath => [relPath, ''])),
  );
  relPaths.forEach(relPath => directory.setAvailability(relPath, 'remote'));
  await renderApp(services);

  await pressButton('Open folder');

  expect(
    await screen.findByText(/^Only the first 5,000 documents/),
  ).toBeOnTheScreen();
  expect(screen.getByText('5,000 files')).toBeOnTheScreen();
});

it('keeps the last tree when a rescan fails', async () => {
  const { services } = await openFolder({ 'a.md': 'A' });
  services.folderAccess.beforeCall = () => {
    throw new FolderAccessError('READ_FAILED', '');
  };

  await rescanFolder();

  expect(screen.getByText(/The folder could not be scanned/)).toBeOnTheScreen();
  expect(getListedFileNames()).toEqual(['a.md']);
});

it('keeps the last tree when a rescan cannot be saved', async () => {
  const { services, directory } = await openFolder({ 'a.md': 'A' });
  directory.writeFile('b.md', 'B');
  services.databases.failWrites('library');

  await rescanFolder();

  expect(
    screen.getByText(/Changes to this folder could not be saved/),
  ).toBeOnTheScreen();
  expect(getListedFileNames()).toEqual(['a.md']);
});

describe('Go to file', () => {
  it('lists matching files with their paths', async () => {
    await openFolder({ 'about.md': 'A', 'guides/deploy.md': 'B' });

    await fireEvent.changeText(screen.getByLabelText('Go to file'), 'depl');

    expect(await screen.findByText('guides/deploy.md')).toBeOnTheScreen();
    expect(screen.queryByText('about.md')).toBeNull();
  });

  it('says when no file matches', async () => {
    await openFolder({ 'about.md': 'A' });

    await fireEvent.changeText(screen.getByLabelText('Go to file'), 'zzz');

    expect(await screen.findByText('No such file')).toBeOnTheScreen();
  });
});

describe('site order', () => {
  it('sorts by the navigation file once chosen', async () => {
    await openFolder({
      'a.md': 'A',
      'b.md': 'B',
      'meta.json': '{"pages": ["b", "a"]}',
    });
    await pressButton('Folder options');

    await fireEvent.press(screen.getByRole('radio', { name: 'Site order' }));
    await screen.findByRole('radio', { name: 'Site order', checked: true });
    await pressButton('Done');
    await waitForSync();

    // The list recycles views, so their order in the tree is not their position.
    const getTop = name =>
      screen.getByRole('button', { name }).parent.parent.props.style.top;
    expect(getTop('b.md')).toBeLessThan(getTop('a.md'));
  });

  it('is not offered without order data', async () => {
    await openFolder({ 'a.md': 'A' });

    await pressButton('Folder options');

    expect(
      await screen.findByText(/Files are in name order/),
    ).toBeOnTheScreen();
    expect(screen.queryByRole('radio', { name: 'Site order' })).toBeNull();
  });
});

describe('a folder whose access was revoked', () => {
  async function openRevokedFolder() {
    const context = await openFolder({ 'a.md': 'A' });
    context.services.folderAccess.revokeAccess();
    await restartApp(context.services);
    await pressButton(/^docs,/);
    await screen.findByRole('heading', { name: 'Access lost' });
    return context;
  }

  it('shows "Access lost" and "Choose folder again"', async () => {
    const { folderId } = await openRevokedFolder();

    expect(
      screen.getByRole('button', { name: 'Choose folder again' }),
    ).toBeOnTheScreen();
    expect(await getFolder(getLibrary().database, folderId)).toMatchObject({
      scanState: 'failed',
    });
  });

  it('is marked in the Library', async () => {
    await openRevokedFolder();

    await pressButton('Back');

    expect(
      await screen.findByRole('button', { name: 'docs, Access lost' }),
    ).toBeOnTheScreen();
  });

  it('shows its tree after it is chosen again', async () => {
    await openRevokedFolder();

    await pressButton('Choose folder again');

    expect(await screen.findByText('a.md')).toBeOnTheScreen();
  });
});
