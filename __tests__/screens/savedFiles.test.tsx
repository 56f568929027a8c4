import { fireEvent, screen, waitFor } from '@testing-library/react-native';
import { openReport } from '../../test/noteScreens';
import {
  openDocument,
  openFolder,
  pressButton,
  rescanFolder,
} from '../../test/renderApp';
import { openViewer, pressLink, selectLines } from '../../test/viewer';

const TEXT = '---\ntitle: Valves\n---\n# Inlet\n\nOpen the valve\nslowly.\n';

/** Notes lines 6-7 of the open document, and resolves to the shared report. */
async function shareNote({ shareReport }) {
  await selectLines(6, 7);
  await pressButton('Add note');
  await fireEvent.changeText(await screen.findByLabelText('Note'), 'Why?');
  await pressButton('Save');
  await screen.findByRole('button', { name: 'Note on L6-L7' });
  await pressButton('Notes');
  await openReport();
  await pressButton('Share');
  await waitFor(() => expect(shareReport).toHaveBeenCalled());
  return shareReport.mock.calls[0][0].text;
}

test.each([
  ['CRLF', TEXT.replace(/\n/g, '\r\n')],
  ['CR', TEXT.replace(/\n/g, '\r')],
  ['a byte order mark', `\uFEFF${TEXT}`],
  ['no final line break', TEXT.trimEnd()],
])('a file with %s is read and reported like a clean one', async (_, text) => {
  const { services } = await openViewer({ 'guide.md': text });

  expect(screen.getByText('Valves')).toBeOnTheScreen();
  expect(screen.getByText('Open the valve slowly.')).toBeOnTheScreen();
  expect(await shareNote(services)).toContain(
    'guide.md:L6-L7\n\n> Open the valve\n> slowly.\n\nWhy?',
  );
});

describe.each([
  'cafe\u0301/re\u0301sume\u0301.md',
  'GUIDE.MD',
  'Guide.Markdown',
  'C# notes?.md',
  '100%/a%20b.md',
  `it's "quoted" (1).mdx`,
  '🚀 launch.md',
  '__proto__/constructor.md',
])('the file %s', relPath => {
  test('opens from a link', async () => {
    const href = relPath.normalize().split('/').map(encodeURIComponent);
    await openViewer({
      'start.md': `[Go](<${href.join('/')}>)`,
      [relPath]: TEXT,
    });

    await pressLink('Go');

    expect(await screen.findByText('Inlet')).toBeOnTheScreen();
  });

  test('opens from Search', async () => {
    await openFolder({ [relPath]: TEXT });
    await pressButton('Search');
    await fireEvent.changeText(
      await screen.findByLabelText('Search this folder'),
      'slowly',
    );

    await pressButton(/slowly/);

    expect(await screen.findByText('Inlet')).toBeOnTheScreen();
  });

  test('has a note that its own report identifies', async () => {
    const { services } = await openFolder({ [relPath]: TEXT });
    await openDocument(relPath.normalize());
    services.pickReport.mockResolvedValue(await shareNote(services));
    await pressButton('Back');

    await pressButton('Import report');

    expect(await screen.findByText(/already here/)).toBeOnTheScreen();
  });
});

test('empty, binary and UTF-16 files are listed, and do not stop indexing', async () => {
  const { directory } = await openFolder({
    'empty.md': '',
    'mark.md': '\uFEFF',
    'binary.mdx': new Uint8Array([0, 0, 2, 0x9c, 0xff]),
    'wide.md': new Uint8Array(Buffer.from(`\uFEFF${TEXT}`, 'utf16le')),
  });
  directory.writeFile('z.md', TEXT);
  await rescanFolder();
  expect(screen.getByText('5 files')).toBeOnTheScreen();

  await pressButton('Search');
  await fireEvent.changeText(
    await screen.findByLabelText('Search this folder'),
    'slowly',
  );

  expect(await screen.findByText('z.md')).toBeOnTheScreen();
  expect(screen.getByText(/2 files could not be read/)).toBeOnTheScreen();
});
