import {
  getFolderNotes,
  updateNote,
  updateNoteLocations,
} from '../../src/database/notes';
import { repickFolder } from '../../src/folders/folderActions';
import { getFolder } from '../../src/database/folders';
import { saveNote } from '../../src/notes/editor/saveNote';
import { recheckFolderNotes } from '../../src/notes/recheckNotes';
import { FolderAccessError } from '../../src/services/folderAccess';
import { addNote, createLines, describeNotes } from '../../test/noteFixtures';
import { openTestLibrary } from '../../test/openTestLibrary';

const guide = createLines(20, 'Step');

/** A scanned folder with one note, on lines 10 to 12 of docs/guide.md. */
async function openFolderWithNote(otherFiles = {}) {
  const context = await openTestLibrary({
    'docs/guide.md': guide,
    'index.md': '# Home',
    ...otherFiles,
  });
  const { library, folderId } = context;
  await context.rescan();
  await addNote(library, folderId, { relPath: 'docs/guide.md' });
  return {
    ...context,
    getNotes: () => getFolderNotes(library.database, folderId),
    rescanNotes: async () => {
      await context.rescan();
      return describeNotes(library, folderId);
    },
  };
}

// A strictly increasing clock orders the creation of files and notes.
beforeEach(() => {
  let now = Date.now();
  jest.spyOn(Date, 'now').mockImplementation(() => (now += 1));
});
afterEach(() => jest.restoreAllMocks());

describe('after a rescan', () => {
  test('a change to CRLF leaves a note open on the same lines', async () => {
    const { directory, rescanNotes } = await openFolderWithNote();
    directory.writeFile('docs/guide.md', guide.replaceAll('\n', '\r\n'));
    expect(await rescanNotes()).toEqual(['docs/guide.md:L10-L12 open']);
  });

  test('a note follows its renamed file', async () => {
    const { directory, rescanNotes } = await openFolderWithNote();
    directory.renameFile('docs/guide.md', 'manual.md');
    expect(await rescanNotes()).toEqual(['manual.md:L10-L12 open']);
  });

  test('a stale note follows its renamed file and stays stale', async () => {
    const { directory, rescanNotes } = await openFolderWithNote();
    directory.writeFile('docs/guide.md', 'Rewritten.');
    await rescanNotes();
    directory.renameFile('docs/guide.md', 'manual.md');
    expect(await rescanNotes()).toEqual(['manual.md:L10-L12 stale']);
  });

  test('a note does not move to an identical file that was always there', async () => {
    const { directory, rescanNotes } = await openFolderWithNote({
      'v1/guide.md': guide,
    });
    directory.deleteFile('docs/guide.md');
    expect(await rescanNotes()).toEqual(['docs/guide.md:L10-L12 stale']);
  });

  test('a note does not choose between two new identical files', async () => {
    const { directory, rescanNotes } = await openFolderWithNote();
    directory.renameFile('docs/guide.md', 'a.md');
    directory.writeFile('b.md', guide);
    expect(await rescanNotes()).toEqual(['docs/guide.md:L10-L12 stale']);
  });

  test('a note opens again when its deleted file returns', async () => {
    const { directory, rescanNotes } = await openFolderWithNote();
    directory.deleteFile('docs/guide.md');
    await rescanNotes();
    directory.writeFile('docs/guide.md', guide);
    expect(await rescanNotes()).toEqual(['docs/guide.md:L10-L12 open']);
  });

  test.each([
    ['read', 'docs/guide.md'],
    ['list', 'docs'],
  ])('a note is unchanged when %s fails', async (method, relPath) => {
    const { directory, services, rescan, getNotes } =
      await openFolderWithNote();
    const expected = await getNotes();
    directory.writeFile('docs/guide.md', 'Rewritten.');
    services.folderAccess.beforeCall = call => {
      if (call.method === method && call.relPath === relPath) {
        throw new FolderAccessError('READ_FAILED', relPath);
      }
    };
    await rescan();
    expect(await getNotes()).toEqual(expected);
  });

  test('a note stays open when its file is in the cloud and the device is offline', async () => {
    const { directory, services, rescanNotes } = await openFolderWithNote();
    directory.setAvailability('docs/guide.md', 'remote');
    services.connectivity.setConnected(false);
    expect(await rescanNotes()).toEqual(['docs/guide.md:L10-L12 open']);
  });

  test('a note survives choosing the folder again', async () => {
    const { library, folderId, directory, services, rescanNotes } =
      await openFolderWithNote();
    services.folderAccess.revokeAccess();
    await rescanNotes();
    directory.writeFile('docs/guide.md', `New\n${guide}`);
    await repickFolder(library, await getFolder(library.database, folderId));
    expect(await rescanNotes()).toEqual(['docs/guide.md:L11-L13 open']);
  });

  test('a re-anchoring whose write failed is repeated', async () => {
    const { directory, services, rescanNotes } = await openFolderWithNote();
    directory.writeFile('docs/guide.md', `New\n${guide}`);
    services.databases.beforeStatement = (_, sql) => {
      if (sql.startsWith('UPDATE notes')) {
        throw new Error('SQLITE_FULL');
      }
    };
    expect(await rescanNotes()).toEqual(['docs/guide.md:L10-L12 open']);
    services.databases.clearFaults();
    expect(await rescanNotes()).toEqual(['docs/guide.md:L11-L13 open']);
  });
});

describe('a re-anchoring in progress', () => {
  test('keeps a concurrent edit of the body', async () => {
    const { library, getNotes } = await openFolderWithNote();
    const [note] = await getNotes();
    await updateNote(library.database, note.id, {
      body: 'Edited',
      resolvedAt: null,
    });
    await updateNoteLocations(library.database, [{ ...note, startLine: 11 }]);
    expect(await getNotes()).toMatchObject([{ body: 'Edited', startLine: 11 }]);
  });

  test('yields to a concurrent re-attachment', async () => {
    const { library, getNotes } = await openFolderWithNote();
    const [note] = await getNotes();
    await updateNote(library.database, note.id, {
      ...note,
      location: { ...note, startLine: 2 },
    });
    await updateNoteLocations(library.database, [{ ...note, startLine: 11 }]);
    expect(await getNotes()).toMatchObject([{ startLine: 2 }]);
  });
});

test('a note saved on outdated text moves to the current lines', async () => {
  const { library, folderId, directory, rescan } = await openTestLibrary({
    'guide.md': 'One\nTwo',
  });
  directory.writeFile('guide.md', 'New\nOne\nTwo');
  await rescan();
  const passage = {
    relPath: 'guide.md',
    text: 'One\nTwo',
    startLine: 2,
    endLine: 2,
  };
  const invalidation = new Promise(resolve =>
    jest
      .spyOn(library.queryClient, 'invalidateQueries')
      .mockImplementation(async () => resolve(null)),
  );

  await saveNote(library, {
    folderId,
    selection: { passage, span: { start: 4, end: 7 } },
    body: 'Late',
    resolvedAt: null,
  });
  await invalidation;

  expect(await describeNotes(library, folderId)).toEqual(['guide.md:L3 open']);
});

describe('recheckFolderNotes', () => {
  test('follows a rename that no scan has seen', async () => {
    const { library, folderId, directory } = await openFolderWithNote();
    directory.renameFile('docs/guide.md', 'manual.md');
    expect(await recheckFolderNotes(library, folderId)).toBe(0);
    expect(await describeNotes(library, folderId)).toEqual([
      'manual.md:L10-L12 open',
    ]);
  });

  test('counts the files that it cannot read', async () => {
    const { library, folderId, directory, services } =
      await openFolderWithNote();
    directory.setAvailability('docs/guide.md', 'remote');
    services.connectivity.setConnected(false);
    expect(await recheckFolderNotes(library, folderId)).toBe(1);
  });
});
