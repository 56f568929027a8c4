// `fileId` is not a foreign key: a note outlives the row of its document.
export const NOTES_SCHEMA: string[] = [
  `CREATE TABLE notes (
    id TEXT PRIMARY KEY NOT NULL,
    folderId TEXT NOT NULL REFERENCES folders (id) ON DELETE CASCADE,
    fileId TEXT,
    relPath TEXT NOT NULL,
    startLine INTEGER NOT NULL,
    endLine INTEGER NOT NULL,
    quote TEXT NOT NULL,
    quoteSuffix TEXT,
    passageLength INTEGER NOT NULL,
    contextBefore TEXT NOT NULL,
    contextAfter TEXT NOT NULL,
    initialMatchCount INTEGER NOT NULL,
    uniqueContext TEXT NOT NULL,
    positionFromStart TEXT,
    positionFromEnd TEXT,
    status TEXT NOT NULL CHECK (status IN ('open', 'stale')),
    anchoredHash TEXT,
    checkedHash TEXT,
    locationVersion INTEGER NOT NULL DEFAULT 0,
    body TEXT NOT NULL,
    resolvedAt INTEGER,
    createdAt INTEGER NOT NULL,
    updatedAt INTEGER NOT NULL
  )`,
  'CREATE INDEX notesByPath ON notes (folderId, relPath, startLine)',
];
