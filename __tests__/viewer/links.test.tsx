import { screen, waitFor } from '@testing-library/react-native';
import { listFolders } from '../../src/database/folders';
import {
  getReadingLine,
  saveReadingPosition,
} from '../../src/database/readingPositions';
import { createSections } from '../../test/generateText';
import { getLibrary, pressButton } from '../../test/renderApp';
import { installBackButton, openViewer, pressLink } from '../../test/viewer';

const SECTIONS = createSections(30);

test('a relative link opens its document in place', async () => {
  await openViewer({
    'a.md': '[rates](guides/flow%20rates.md)',
    'guides/flow rates.md': 'Two litres',
  });

  await pressLink('rates');

  expect(await screen.findByText('Two litres')).toBeOnTheScreen();
  expect(
    screen.queryByText('rates', { includeHiddenElements: true }),
  ).toBeNull();
});

test.each([
  [
    'on the same page',
    { 'a.md': `[go](#первый-запуск)\n\n${SECTIONS}\n## Первый запуск` },
  ],
  [
    'in another document',
    {
      'a.md': '[go](b.md#первый-запуск)',
      'b.md': `${SECTIONS}\n## Первый запуск`,
    },
  ],
  [
    'in a later slice',
    {
      'a.md': '[go](b.md#первый-запуск)',
      'b.md': `${createSections(5000)}\n## Первый запуск`,
    },
  ],
  [
    'in a partial',
    {
      'a.mdx': `import Setup from './_setup.mdx'\n\n[go](#первый-запуск)\n\n<Setup />`,
      '_setup.mdx': `${SECTIONS}\n## Первый запуск`,
    },
  ],
  [
    "in another document's partial",
    {
      'a.md': '[go](b.mdx#первый-запуск)',
      'b.mdx': "import Setup from './_setup.mdx'\n\n<Setup />",
      '_setup.mdx': `${SECTIONS}\n## Первый запуск`,
    },
  ],
  [
    'in a closed accordion',
    {
      'a.mdx':
        '[go](#первый-запуск)\n\n<Accordion title="More">\n## Первый запуск\n</Accordion>',
    },
  ],
  [
    'in a closed tab',
    {
      'a.mdx':
        '[go](#первый-запуск)\n\n<Tabs>\n<Tab title="One">\nText\n</Tab>\n<Tab title="Two">\n## Первый запуск\n</Tab>\n</Tabs>',
    },
  ],
])('an anchor reaches a heading %s', async (_, files) => {
  await openViewer(files);
  expect(screen.queryByText('Первый запуск')).toBeNull();

  await pressLink('go');

  expect(await screen.findByText('Первый запуск')).toBeOnTheScreen();
});

test('Back returns to the line of the link', async () => {
  await openViewer({
    'a.md': `[end](#end)\n\n${SECTIONS}\n## End\n\n[next](b.md)`,
    'b.md': 'Second',
  });
  await pressLink('end');
  await pressLink('next');
  await screen.findByText('Second');

  await pressButton('Back');

  expect(await screen.findByRole('link', { name: 'next' })).toBeOnTheScreen();
  expect(screen.queryByText('Section 1')).toBeNull();
});

test("Android's Back returns from a footnote, then leaves the Viewer", async () => {
  const pressBack = installBackButton();
  await openViewer({ 'a.md': `Hot[^t]\n\n${SECTIONS}\n[^t]: In kelvin.` });
  await pressLink(/1/);
  await screen.findByText(/In kelvin/);
  expect(screen.queryByText(/^Hot/)).toBeNull();

  await pressBack();
  expect(await screen.findByText(/^Hot/)).toBeOnTheScreen();
  await pressBack();

  expect(
    await screen.findByRole('button', { name: 'Folder options' }),
  ).toBeOnTheScreen();
});

describe('an external link', () => {
  const files = { 'a.md': '[site](https://example.com/docs)' };

  test('opens after a confirmation that shows its address', async () => {
    const { services } = await openViewer(files);
    await pressLink('site');
    await screen.findByText('https://example.com/docs');
    expect(services.openUrl).not.toHaveBeenCalled();

    await pressButton('Open');

    await waitFor(() =>
      expect(services.openUrl).toHaveBeenCalledWith('https://example.com/docs'),
    );
  });

  test('does not open on Cancel', async () => {
    const { services } = await openViewer(files);
    await pressLink('site');

    await pressButton('Cancel');

    expect(services.openUrl).not.toHaveBeenCalled();
  });

  test('says so when no app opens it', async () => {
    const { services } = await openViewer(files);
    services.openUrl.mockRejectedValue(new Error('No activity found'));
    await pressLink('site');

    await pressButton('Open');

    expect(await screen.findByText(/No app on this device/)).toBeOnTheScreen();
  });
});

test.each([
  ['missing.md', /“missing.md” is not in this folder/],
  ['../../secret.md', /is outside this folder/],
  ['/setup', /could mean 2 different documents/],
  ['manual.pdf', /“manual.pdf” is not a Markdown document/],
  ['#absent', /no section “absent”/],
])(
  'a link to %s shows a message and stays on the page',
  async (href, message) => {
    await openViewer({
      'a.md': `[go](${href})`,
      'v1/setup.md': 'Old',
      'v2/setup.md': 'New',
    });

    await pressLink('go');

    expect(await screen.findByText(message)).toBeOnTheScreen();
    expect(screen.getByRole('link', { name: 'go' })).toBeOnTheScreen();
  },
);

test('a link to a missing anchor leaves the stored reading line', async () => {
  await openViewer({ 'a.md': '[go](b.md#absent)', 'b.md': createSections(30) });
  const { database } = getLibrary();
  const [{ id: folderId }] = await listFolders(database);
  const position = { folderId, relPath: 'b.md', line: 41, updatedAt: 1 };
  await saveReadingPosition(database, position);
  await pressLink('go');
  await screen.findByText(/no section/);

  await pressButton('Back');

  expect(await getReadingLine(database, folderId, 'b.md')).toBe(41);
});
