import { createQueryClient } from '../../src/context/queryClient';
import { findDocument, listDocuments } from '../../src/database/documents';
import { getFolder, listFolders } from '../../src/database/folders';
import { getFolderNotes } from '../../src/database/notes';
import { removeFolder, repickFolder } from '../../src/folders/folderActions';
import { openLibrary } from '../../src/folders/openLibrary';
import { FolderAccessError } from '../../src/services/folderAccess';
import { addNoteOnQuote } from '../../test/noteFixtures';
import { interceptServiceCalls } from '../../test/interceptServiceCalls';
import { openTestLibrary } from '../../test/openTestLibrary';

const FILES = {
  'edited.md': 'Prime the pump.\n',
  'guides/unchanged.md': 'Close the valve.\n',
  'renamed.md': 'Drain the tank.\n',
  'deleted.md': 'Check the gauge.\n',
};

const NOTES_AFTER_EDITS = [
  { relPath: 'deleted.md', startLine: 1, status: 'stale' },
  { relPath: 'edited.md', startLine: 3, status: 'open' },
  { relPath: 'guides/moved.md', startLine: 1, status: 'open' },
  { relPath: 'guides/unchanged.md', startLine: 1, status: 'open' },
];

async function openAnnotatedFolder() {
  const context = await openTestLibrary(FILES);
  const { library, folderId } = context;
  await context.rescan();
  for (const [relPath, text] of Object.entries(FILES)) {
    await addNoteOnQuote(library, folderId, relPath, text.trim());
  }
  // A rename is followed only to a file that is newer than the note.
  await library.database.execute('UPDATE notes SET createdAt = createdAt - 1');
  return {
    ...context,
    getNotes: () => getFolderNotes(library.database, folderId),
  };
}

async function openEditedFolder() {
  const context = await openAnnotatedFolder();
  context.directory.writeFile('edited.md', `Intro\n\n${FILES['edited.md']}`);
  context.directory.renameFile('renamed.md', 'guides/moved.md');
  context.directory.deleteFile('deleted.md');
  return context;
}

/** Runs a rescan in which the service calls selected by `shouldFail(callIndex)` fail. */
async function rescanWithFaults({ services, rescan }, shouldFail) {
  let callCount = 0;
  let isActive = true;
  interceptServiceCalls(services, error => {
    if (isActive && shouldFail(callCount++)) {
      throw error;
    }
  });
  await rescan();
  isActive = false;
  return callCount;
}

async function listCallIndexes() {
  const callCount = await rescanWithFaults(
    await openEditedFolder(),
    () => false,
  );
  expect(callCount).toBeGreaterThan(20);
  return [...Array(callCount).keys()];
}

async function expectFolderInSync(library, folderId) {
  const documents = await listDocuments(library.database, folderId);
  expect(await getFolderNotes(library.database, folderId)).toMatchObject(
    NOTES_AFTER_EDITS,
  );
  expect(await library.searchIndex.getIndexedHashes(folderId)).toEqual(
    new Map(
      documents.map(({ relPath, contentHash }) => [relPath, contentHash]),
    ),
  );
}

it('ends idle, with no note lost or wrongly stale, whichever service call fails', async () => {
  for (const failingIndex of await listCallIndexes()) {
    const context = await openEditedFolder();

    await rescanWithFaults(context, index => index === failingIndex);

    const notes = await context.getNotes();
    expect(context.library.folderSync.getStatus(context.folderId).phase).toBe(
      'idle',
    );
    expect(notes).toHaveLength(4);
    expect(
      notes.filter(
        note =>
          note.status === 'stale' && context.directory.files.has(note.relPath),
      ),
    ).toEqual([]);
  }
});

it('recovers in the next rescan, whichever service call failed', async () => {
  for (const failingIndex of await listCallIndexes()) {
    const context = await openEditedFolder();
    await rescanWithFaults(context, index => index === failingIndex);

    await context.rescan();

    await expectFolderInSync(context.library, context.folderId);
  }
});

it('recovers after a restart, at whichever service call the process ended', async () => {
  for (const lastIndex of await listCallIndexes()) {
    const context = await openEditedFolder();
    await rescanWithFaults(context, index => index >= lastIndex);
    context.services.databases.releaseConnections();
    const library = await openLibrary(context.services, createQueryClient());

    await library.folderSync.rescan(context.folderId);

    await expectFolderInSync(library, context.folderId);
  }
});

it('gives the same result when two rescans overlap', async () => {
  const { library, folderId, rescan } = await openEditedFolder();

  await Promise.all([rescan(), rescan()]);

  await expectFolderInSync(library, folderId);
});

it('re-anchors notes while the search index cannot be written', async () => {
  const { services, rescan, getNotes } = await openEditedFolder();
  services.databases.failWrites('search');

  await rescan();

  expect(await getNotes()).toMatchObject(NOTES_AFTER_EDITS);
});

it.each(['list', 'read'])(
  'marks the folder and keeps its notes when access is revoked before a %s',
  async method => {
    const { services, library, folderId, rescan, getNotes } =
      await openEditedFolder();
    const notesBefore = await getNotes();
    services.folderAccess.beforeCall = call => {
      if (call.method === method && call.relPath !== '') {
        services.folderAccess.revokeAccess();
      }
    };

    await rescan();

    expect(await getFolder(library.database, folderId)).toMatchObject({
      scanError: 'ACCESS_LOST',
    });
    expect(await getNotes()).toEqual(notesBefore);
  },
);

it('keeps notes open when a listing silently omits their files', async () => {
  const { services, rescan, getNotes } = await openAnnotatedFolder();
  const notesBefore = await getNotes();
  jest
    .spyOn(services.folderAccess, 'list')
    .mockResolvedValueOnce({ entries: [] });

  await rescan();

  expect(await getNotes()).toEqual(notesBefore);
});

it('keeps the documents of a directory that fails to list', async () => {
  const { services, library, folderId, rescan } = await openAnnotatedFolder();
  services.folderAccess.beforeCall = ({ relPath }) => {
    if (relPath === 'guides') {
      throw new FolderAccessError('READ_FAILED', relPath);
    }
  };

  await rescan();

  expect(
    await findDocument(library.database, folderId, 'guides/unchanged.md'),
  ).toBeDefined();
});

it('keeps the notes of a file that was evicted to the cloud', async () => {
  const { services, directory, rescan, getNotes } = await openAnnotatedFolder();
  const notesBefore = await getNotes();
  directory.writeFile('edited.md', 'Placeholder');
  directory.setAvailability('edited.md', 'remote');
  services.connectivity.setConnected(false);

  await rescan();

  expect(await getNotes()).toEqual(notesBefore);
});

it('reads a file again when it changed during its read', async () => {
  const { services, directory, library, folderId, rescan } =
    await openEditedFolder();
  const finalText = `Intro\n\n${FILES['edited.md']}`;
  directory.writeFile('edited.md', 'Intr');
  services.hashText.mockImplementationOnce(async () => {
    directory.writeFile('edited.md', finalText);
    return 'hash of the partial text';
  });
  await rescan();

  await rescan();

  await expectFolderInSync(library, folderId);
});

it('leaves nothing of a folder that is removed while it is indexed', async () => {
  const { services, library, folderId, rescan } = await openEditedFolder();
  const folder = await getFolder(library.database, folderId);
  services.folderAccess.beforeCall = ({ method }) =>
    method === 'read' ? removeFolder(library, folder) : undefined;

  await rescan();

  expect(await listFolders(library.database)).toEqual([]);
  expect(await listDocuments(library.database, folderId)).toEqual([]);
  expect(await library.searchIndex.getIndexedHashes(folderId)).toEqual(
    new Map(),
  );
});

it('keeps notes by relPath when the folder is chosen again at another location', async () => {
  const { services, library, folderId, rescan, getNotes } =
    await openAnnotatedFolder();
  const notesBefore = await getNotes();
  services.folderAccess.revokeAccess();
  services.folderAccess.addDirectory('docs-copy', FILES);

  await repickFolder(library, await getFolder(library.database, folderId));
  await rescan();

  expect(await getNotes()).toEqual(notesBefore);
});
