import { fireEvent, screen, waitFor } from '@testing-library/react-native';
import { FolderAccessError } from '../../src/services/folderAccess';
import { createLines } from '../../test/noteFixtures';
import { openFolderWithNotes } from '../../test/noteScreens';
import { openFolder, pressButton, rescanFolder } from '../../test/renderApp';

const report =
  '# Review notes\n\nguide.md:L2\n\n> Step 1 of the manual.\n\nFrom the phone';

test('an empty list says how to add a note', async () => {
  await openFolderWithNotes();
  await pressButton('Notes');

  expect(await screen.findByText('No notes yet')).toBeOnTheScreen();
  expect(screen.queryByRole('button', { name: 'Share report' })).toBeNull();
});

test('a note shows its file, range, quote, body and status', async () => {
  await openFolderWithNotes({ startLine: 3, endLine: 3 });
  await pressButton('Notes');

  expect(
    await screen.findByRole('button', { name: 'L3, Open: Check this' }),
  ).toHaveTextContent(/Step 2 of the manual\./);
  expect(
    screen.getByRole('heading', { name: /Pump guide.*guide\.md/ }),
  ).toBeOnTheScreen();
});

test('a note can be resolved and reopened', async () => {
  await openFolderWithNotes({});
  await pressButton('Notes');

  await pressButton('Resolve');
  expect(await screen.findByText('Resolved')).toBeOnTheScreen();
  await pressButton('Reopen');
  expect(await screen.findByText('Open')).toBeOnTheScreen();
});

test('a failed write leaves the note unresolved and says so', async () => {
  const { services } = await openFolderWithNotes({});
  await pressButton('Notes');
  services.databases.failWrites('library');

  await pressButton('Resolve');

  expect(await screen.findByText(/could not be saved/)).toBeOnTheScreen();
  expect(screen.getByText('Open')).toBeOnTheScreen();
});

test('a filter shows only the notes of one status', async () => {
  const { directory } = await openFolderWithNotes(
    {},
    { relPath: 'api/keys.md', body: 'Gone' },
  );
  directory.deleteFile('api/keys.md');
  await rescanFolder();
  await pressButton('Notes');

  await fireEvent.press(
    await screen.findByRole('checkbox', { name: '1 stale' }),
  );

  expect(screen.getByText('Gone')).toBeOnTheScreen();
  expect(screen.queryByText('Check this')).toBeNull();
});

test('a note whose file is gone is stale, and opens in the editor', async () => {
  const { directory } = await openFolderWithNotes({});
  directory.deleteFile('guide.md');
  await rescanFolder();
  await pressButton('Notes');

  await pressButton('L10-L12, Stale: Check this');

  expect(await screen.findByLabelText('Note')).toHaveDisplayValue('Check this');
});

test('notes stay readable while access is lost', async () => {
  const { services } = await openFolderWithNotes({});
  services.folderAccess.revokeAccess();
  await rescanFolder();
  await pressButton('Notes');

  expect(
    await screen.findByText(/You can still read and share/),
  ).toBeOnTheScreen();
  expect(await screen.findByText('Check this')).toBeOnTheScreen();
});

test('a list of 1,000 notes mounts only those in view', async () => {
  const text = createLines(1000, 'Step');
  const entries = text
    .split('\n')
    .map((line, index) => `a.md:L${index + 1}\n\n> ${line}\n\nNote`);
  const { services } = await openFolder({ 'a.md': text });
  services.pickReport.mockResolvedValue(
    `# Review notes\n\n${entries.join('\n\n')}`,
  );
  await pressButton('Notes');

  await pressButton('Import report');

  expect((await screen.findAllByText('Open')).length).toBeLessThan(50);
  expect(screen.getByText('docs · 1,000 notes')).toBeOnTheScreen();
});

describe('Import report', () => {
  async function importText(text) {
    const { services } = await openFolderWithNotes();
    services.pickReport.mockImplementation(text);
    await pressButton('Notes');
    await pressButton('Import report');
    return services;
  }

  test('adds the notes once', async () => {
    await importText(async () => report);
    expect(await screen.findByText('Imported 1 note.')).toBeOnTheScreen();
    await screen.findByRole('button', { name: 'L2, Open: From the phone' });

    await pressButton('Import report');

    expect(await screen.findByText(/already here/)).toBeOnTheScreen();
  });

  test.each([
    ['another document', async () => '# Guide', /not a Pilcrow report/],
    [
      'a damaged report',
      async () => `${report}\n\na.md:L1`,
      /damaged near line 9/,
    ],
    [
      'a binary file',
      () => Promise.reject(new FolderAccessError('INVALID_ENCODING', 'a.png')),
      /not UTF-8/,
    ],
  ])('explains why %s adds nothing', async (_, pickReport, expected) => {
    await importText(pickReport);

    expect(await screen.findByText(expected)).toBeOnTheScreen();
    expect(await screen.findByText('No notes yet')).toBeOnTheScreen();
  });

  test('does nothing when the picker is cancelled', async () => {
    const services = await importText(async () => null);

    await waitFor(() => expect(services.pickReport).toHaveBeenCalled());
    expect(await screen.findByText('No notes yet')).toBeOnTheScreen();
    expect(screen.queryByRole('alert')).toBeNull();
  });
});
