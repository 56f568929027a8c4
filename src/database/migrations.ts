import type { SqlDatabase } from '../services/sql';
import { readSchemaVersion } from './schemaVersion';

/**
 * `MIGRATIONS[n]` upgrades schema version n to n + 1. A released migration never
 * changes: append one, and add a fixture of its version to test/fixtures.
 */
export const MIGRATIONS: readonly (readonly string[])[] = [
  [
    `CREATE TABLE folders (
      id TEXT PRIMARY KEY DEFAULT (lower(hex(randomblob(16)))),
      name TEXT NOT NULL,
      bookmark TEXT NOT NULL,
      rootPath TEXT NOT NULL UNIQUE,
      fileCount INTEGER NOT NULL DEFAULT 0,
      lastOpenedAt INTEGER NOT NULL,
      scanState TEXT NOT NULL DEFAULT 'idle',
      scanError TEXT,
      sortOrder TEXT NOT NULL DEFAULT 'name'
    )`,
    `CREATE TABLE documents (
      id TEXT PRIMARY KEY DEFAULT (lower(hex(randomblob(16)))),
      folderId TEXT NOT NULL REFERENCES folders (id) ON DELETE CASCADE,
      relPath TEXT NOT NULL,
      kind TEXT NOT NULL,
      sizeBytes INTEGER NOT NULL,
      modifiedAt INTEGER,
      isLocal INTEGER NOT NULL,
      contentHash TEXT,
      lineCount INTEGER,
      indexedAt INTEGER,
      createdAt INTEGER NOT NULL,
      title TEXT,
      slug TEXT,
      sidebarPosition REAL,
      UNIQUE (folderId, relPath)
    )`,
    `CREATE TABLE assets (
      folderId TEXT NOT NULL REFERENCES folders (id) ON DELETE CASCADE,
      relPath TEXT NOT NULL,
      modifiedAt INTEGER,
      PRIMARY KEY (folderId, relPath)
    ) WITHOUT ROWID`,
    `CREATE TABLE readingPositions (
      folderId TEXT NOT NULL REFERENCES folders (id) ON DELETE CASCADE,
      relPath TEXT NOT NULL,
      line INTEGER NOT NULL,
      updatedAt INTEGER NOT NULL,
      PRIMARY KEY (folderId, relPath)
    ) WITHOUT ROWID`,
    `CREATE TABLE settings (
      id INTEGER PRIMARY KEY CHECK (id = 1),
      json TEXT NOT NULL
    )`,
    // `fileId` is not a foreign key: a note outlives the row of its document.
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
  ],
];

/** The database was written by a later release, and must not be changed. */
export class SchemaVersionError extends Error {}

/** Applies each pending migration and its version number in one transaction. */
export async function migrateDatabase(
  database: SqlDatabase,
  migrations = MIGRATIONS,
): Promise<void> {
  const storedVersion = await readSchemaVersion(database);
  if (storedVersion > migrations.length) {
    throw new SchemaVersionError(
      `user_version ${storedVersion} exceeds the supported version ${migrations.length}`,
    );
  }
  for (const [version, statements] of migrations.entries()) {
    if (version >= storedVersion) {
      const versionUpdate = `PRAGMA user_version = ${version + 1}`;
      await database.executeBatch(
        [...statements, versionUpdate].map(sql => ({ sql })),
      );
    }
  }
}
