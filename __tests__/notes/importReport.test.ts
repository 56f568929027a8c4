import { getFolderNotes, updateNote } from '../../src/database/notes';
import { recheckFolderNotes } from '../../src/notes/recheckNotes';
import { formatReport } from '../../src/notes/report/formatReport';
import { importReport } from '../../src/notes/report/importReport';
import { addNote, createLines, describeNotes } from '../../test/noteFixtures';
import { openTestLibrary } from '../../test/openTestLibrary';

const guide = createLines(60, 'Step');

async function openDevice(files) {
  const context = await openTestLibrary(files);
  const { library, folderId, services } = context;
  const getNotes = () => getFolderNotes(library.database, folderId);
  await context.rescan();
  return {
    ...context,
    getNotes,
    addNote: fields => addNote(library, folderId, fields),
    describeNotes: () => describeNotes(library, folderId),
    createReport: async () =>
      (await formatReport('docs', new Date(), await getNotes())).text,
    async importText(text) {
      const { database } = library;
      const relPaths = Object.keys(files);
      const result = await importReport(
        { database, folderId, relPaths, hashText: services.hashText },
        text,
      );
      await recheckFolderNotes(library, folderId);
      return result.addedCount;
    },
  };
}

async function createReport(text, ...notes) {
  const phone = await openDevice({ 'guide.md': text });
  for (const note of notes) {
    await phone.addNote(note);
  }
  return phone.createReport();
}

test('an unchanged folder gets every path, range, quote and body exactly', async () => {
  const files = {
    'guide.md': guide,
    'a b/_x_.mdx': '\n  <Tab a="*">\n\n    ```js\n  </Tab>\n\nDone.\nDone.\n',
    'repeated.md': 'Same line again.\n'.repeat(100),
  };
  const phone = await openDevice(files);
  await phone.addNote({ body: '# Heading\n\n> guide.md:L1' });
  await phone.addNote({ startLine: 5, endLine: 55 });
  await phone.addNote({ relPath: 'a b/_x_.mdx', startLine: 1, endLine: 6 });
  await phone.addNote({ relPath: 'a b/_x_.mdx', startLine: 7, endLine: 7 });
  await phone.addNote({ relPath: 'a b/_x_.mdx', startLine: 8, endLine: 8 });
  await phone.addNote({ relPath: 'a b/_x_.mdx', startLine: 8, endLine: 8 });
  await phone.addNote({ relPath: 'repeated.md', startLine: 20, endLine: 70 });
  const report = await phone.createReport();
  const desktop = await openDevice(files);

  expect(await desktop.importText(report)).toBe(7);
  expect(await desktop.createReport()).toBe(report);
  expect(report).not.toContain('(stale)');
});

test('entries are anchored against the files as they are now', async () => {
  const report = await createReport(
    guide,
    { startLine: 2, endLine: 2 },
    {},
    { startLine: 20, endLine: 60 },
  );
  const desktop = await openDevice({
    'guide.md': `A\nB\n${guide.replace('Step 2 ', 'Stage 2 ')}`,
  });

  await desktop.importText(report);

  expect(await desktop.describeNotes()).toEqual([
    'guide.md:L2 stale',
    'guide.md:L12-L14 open',
    'guide.md:L22-L62 open',
  ]);
});

test('a repeated quote does not move to its remaining duplicate', async () => {
  const report = await createReport('Tiemout.\nOther.\nTiemout.', {
    startLine: 1,
    endLine: 1,
  });
  const desktop = await openDevice({
    'guide.md': 'Timeout.\nOther.\nTiemout.',
  });

  await desktop.importText(report);

  expect(await desktop.describeNotes()).toEqual(['guide.md:L1 stale']);
});

test('an entry for an unknown file arrives as stale', async () => {
  const desktop = await openDevice({ 'other.md': guide });
  await desktop.importText(await createReport(guide, {}));
  expect(await desktop.describeNotes()).toEqual(['guide.md:L10-L12 stale']);
});

test('a path matches whichever way its accents are stored', async () => {
  const desktop = await openDevice({ 'cafe\u0301.md': 'Open.' });
  await desktop.importText(
    '# Review notes\n\ncaf\u00E9.md:L1\n\n> Open.\n\nWhen?',
  );
  expect(await desktop.describeNotes()).toEqual(['cafe\u0301.md:L1 open']);
});

test('a second import adds nothing, even after the note moved and was edited', async () => {
  const report = await createReport(guide, {});
  const desktop = await openDevice({ 'guide.md': `New\n${guide}` });
  await desktop.importText(report);
  const [note] = await desktop.getNotes();
  await updateNote(desktop.library.database, note.id, {
    body: 'Edited',
    resolvedAt: null,
  });

  expect(await desktop.importText(report)).toBe(0);
});

test('a device adds nothing from its own report', async () => {
  const phone = await openDevice({ 'guide.md': guide });
  await phone.addNote({});
  const report = await phone.createReport();
  phone.directory.writeFile('guide.md', `New\n${guide}`);
  await phone.rescan();

  expect(await phone.importText(report)).toBe(0);
});

test('a report with one damaged entry adds nothing', async () => {
  const desktop = await openDevice({ 'guide.md': guide });
  const report = `${await createReport(guide, {})}\nguide.md:L1\n`;

  await expect(desktop.importText(report)).rejects.toThrow('Malformed');
  expect(await desktop.getNotes()).toEqual([]);
});

test('1,000 notes are imported, re-anchored and reported', async () => {
  const text = createLines(1000, 'Step');
  const entries = text
    .split('\n')
    .map((line, index) => `guide.md:L${index + 1}\n\n> ${line}\n\nNote`);
  const desktop = await openDevice({ 'guide.md': text });
  await desktop.importText(`# Review notes\n\n${entries.join('\n\n')}`);
  desktop.directory.writeFile('guide.md', `New\n${text}`);

  await desktop.rescan();

  expect((await desktop.createReport()).match(/^guide\.md:.*/gm)).toEqual(
    entries.map((_, index) => `guide.md:L${index + 2}`),
  );
});
