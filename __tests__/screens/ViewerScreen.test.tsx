import { fireEvent, screen } from '@testing-library/react-native';
import { FolderAccessError } from '../../src/services/folderAccess';
import { createSections } from '../../test/generateText';
import {
  openDocument,
  openFolder,
  pressButton,
  restartApp,
} from '../../test/renderApp';
import {
  findSourceLine,
  openViewer,
  rescanInBackground,
  selectMode,
} from '../../test/viewer';

const MEGABYTE = 1024 * 1024;

async function jumpToHeading(name) {
  await pressButton('Outline');
  await pressButton(name);
  await screen.findByRole('heading', { name });
}

describe('content', () => {
  test('an unknown component is a labelled placeholder with its props', async () => {
    await openViewer({ 'api.mdx': '<ApiPlayground method="GET" />\n' });

    expect(
      await screen.findByText('Component: <ApiPlayground>'),
    ).toBeOnTheScreen();
    expect(screen.getByText('method = "GET"')).toBeOnTheScreen();
  });

  test('an export and a script neither run nor show', async () => {
    globalThis.alert = jest.fn();

    await openViewer({
      'page.mdx':
        'export const x = alert(1)\n\n<script>alert(2)</script>\n\nSafe text\n',
    });

    expect(await screen.findByText('Safe text')).toBeOnTheScreen();
    expect(screen.queryByText(/alert/)).toBeNull();
    expect(globalThis.alert).not.toHaveBeenCalled();
  });

  test('the header shows the front-matter title and the path', async () => {
    await openViewer({
      'guides/a.md': '\uFEFF---\r\ntitle: Valves\r\n---\r\n# Inlet\r\n',
    });

    expect(screen.getByRole('heading', { name: 'Inlet' })).toBeOnTheScreen();
    expect(screen.getAllByRole('heading', { name: 'Valves' })).not.toEqual([]);
    expect(screen.getByText('guides/a.md')).toBeOnTheScreen();
    expect(screen.queryByText(/title:/)).toBeNull();
  });

  test('the header shows the directory below a file name', async () => {
    await openViewer({ 'guides/a.md': 'Body' });

    expect(screen.getByRole('heading', { name: 'a.md' })).toBeOnTheScreen();
    expect(screen.getByText('guides')).toBeOnTheScreen();
  });

  test('the header shows the file name when the front matter is invalid', async () => {
    await openViewer({ 'a.md': '---\ntitle: a: [b\n---\nBody\n' });

    expect(screen.getByRole('heading', { name: 'a.md' })).toBeOnTheScreen();
    expect(screen.getByText('Body')).toBeOnTheScreen();
  });

  test.each([
    ['This document is empty', ' \n'],
    ['Nothing to display', "import Chart from './chart'\n"],
  ])('a document without content says "%s"', async (title, text) => {
    await openFolder({ 'a.mdx': text });

    await openDocument('a.mdx');

    expect(await screen.findByText(title)).toBeOnTheScreen();
  });
});

describe('modes', () => {
  test('Source shows the raw text with line numbers', async () => {
    await openViewer({ 'a.md': '# Pumps\n\nPrime **first**.\n' });

    await selectMode('Source');

    expect(await findSourceLine(3)).toHaveTextContent('3Prime **first**.');
  });

  test('switching to Source and back returns to the same heading', async () => {
    await openViewer({ 'a.md': createSections(40) });
    await jumpToHeading('Section 15');

    await selectMode('Source');
    expect(await findSourceLine(57)).toHaveTextContent('57## Section 15');
    expect(screen.queryByLabelText(/^Line 1:/)).toBeNull();
    await selectMode('Rendered');

    expect(await screen.findByText('Section 15')).toBeOnTheScreen();
    expect(screen.queryByText('Section 1')).toBeNull();
  });

  test('the mode stays for the next document', async () => {
    await openViewer({ 'a.md': 'First', 'b.md': 'Second' });
    await selectMode('Source');

    await pressButton('Next document');

    expect(await screen.findByLabelText('Line 1: Second')).toBeOnTheScreen();
  });

  test('a document opens in the default mode of Settings', async () => {
    await openFolder({ 'a.md': 'First' });
    await pressButton('Back');
    await pressButton('Settings');
    await fireEvent.press(await screen.findByRole('radio', { name: 'Source' }));
    await screen.findByRole('radio', { name: 'Source', checked: true });
    await pressButton('Back');
    await pressButton(/^docs/);

    await openDocument('a.md');

    expect(await findSourceLine(1)).toBeOnTheScreen();
  });

  test('a file over 2 MB opens in Source mode only, with a banner', async () => {
    await openViewer({ 'a.md': '# Log entry\n'.repeat(MEGABYTE / 5) });

    expect(screen.getByText(/over 2 MB/)).toBeOnTheScreen();
    expect(await findSourceLine(1)).toBeOnTheScreen();
    expect(screen.queryByRole('radio', { name: 'Rendered' })).toBeNull();
  });
});

describe('reading position', () => {
  test('it survives a restart', async () => {
    const { services } = await openViewer({ 'a.md': createSections(40) });
    await jumpToHeading('Section 15');
    await pressButton('Back');
    await screen.findByLabelText('Go to file');

    await restartApp(services);
    await pressButton(/^docs/);
    await openDocument('a.md');

    expect(await screen.findByText('Section 15')).toBeOnTheScreen();
    expect(screen.queryByText('Section 1')).toBeNull();
  });

  test('each document has its own', async () => {
    await openViewer({
      'a.md': createSections(40),
      'b.md': createSections(40),
    });
    await jumpToHeading('Section 15');

    await pressButton('Next document');
    await screen.findByText('Section 1');
    await pressButton('Previous document');

    expect(await screen.findByText('Section 15')).toBeOnTheScreen();
  });

  test('it stays when a rescan finds the document changed', async () => {
    const text = createSections(40);
    const { directory, folderId } = await openViewer({ 'a.md': text });
    await jumpToHeading('Section 15');

    directory.writeFile('a.md', text.replace('Body 15', 'Revised'));
    await rescanInBackground(folderId);

    expect(await screen.findByText('Revised')).toBeOnTheScreen();
    expect(screen.queryByText('Section 1')).toBeNull();
  });

  test('a line past the end of a shortened document shows its end', async () => {
    const { directory, folderId } = await openViewer({
      'a.md': createSections(40),
    });
    await jumpToHeading('Section 15');

    directory.writeFile('a.md', 'Opening\n\nClosing\n');
    await rescanInBackground(folderId);

    expect(await screen.findByText('Opening')).toBeOnTheScreen();
    expect(screen.getByText('Closing')).toBeOnTheScreen();
  });
});

describe('read errors', () => {
  test('a failed read offers Retry, which opens the document', async () => {
    const { services } = await openFolder({ 'a.md': 'Recovered' });
    services.folderAccess.beforeCall = () => {
      throw new FolderAccessError('READ_FAILED', 'a.md');
    };
    await openDocument('a.md');
    await screen.findByText('File could not be read');

    services.folderAccess.beforeCall = () => {};
    await pressButton('Retry');

    expect(await screen.findByText('Recovered')).toBeOnTheScreen();
  });

  test('a deleted file offers Back, which returns to the tree', async () => {
    const { directory } = await openFolder({ 'a.md': 'Text', 'b.md': 'Text' });
    directory.deleteFile('a.md');
    await openDocument('a.md');
    await screen.findByText('File moved or deleted');

    await fireEvent.press(screen.getByText('Back'));

    expect(
      await screen.findByRole('button', { name: 'Folder options' }),
    ).toBeOnTheScreen();
  });

  test('a cloud file is not available offline, and opens once online', async () => {
    const { services, directory } = await openFolder({ 'a.md': 'Downloaded' });
    directory.setAvailability('a.md', 'remote');
    services.folderAccess.isOnline = false;
    await openDocument('a.md');
    await screen.findByText('Not available offline');

    services.folderAccess.isOnline = true;
    await pressButton('Retry');

    expect(await screen.findByText('Downloaded')).toBeOnTheScreen();
  });

  test('a UTF-16 file names its encoding as the cause', async () => {
    await openFolder({ 'a.md': Uint8Array.of(0xff, 0xfe, 0x23, 0, 0x41, 0) });

    await openDocument('a.md');

    expect(await screen.findByText('Not UTF-8 text')).toBeOnTheScreen();
  });

  test('a file over 20 MB names its size and the limit', async () => {
    await openFolder({ 'a.md': new Uint8Array(21 * MEGABYTE) });

    await openDocument('a.md');

    expect(await screen.findByText(/21 MB.* 20 MB/)).toBeOnTheScreen();
  });

  test('lost access offers to choose the folder again, which opens the document', async () => {
    const { services } = await openFolder({ 'a.md': 'Restored' });
    services.folderAccess.revokeAccess();
    await openDocument('a.md');
    await screen.findByText('Access lost');

    await pressButton('Choose folder again');

    expect(await screen.findByText('Restored')).toBeOnTheScreen();
  });
});
