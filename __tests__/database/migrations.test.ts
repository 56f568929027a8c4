import { readdirSync, readFileSync } from 'node:fs';
import path from 'node:path';
import { createWasmDatabase } from '../../browser/wasmDatabase';
import { listFolders } from '../../src/database/folders';
import {
  migrateDatabase,
  MIGRATIONS,
  SchemaVersionError,
} from '../../src/database/migrations';
import { getFolderNotes } from '../../src/database/notes';
import { getReadingLine } from '../../src/database/readingPositions';
import { readSettingsJson } from '../../src/database/settings';
import { loadSqlite } from '../../test/MemoryDatabases';

const FIXTURE_DIRECTORY = path.join(__dirname, '../../test/fixtures/library');

async function openDatabase(dump = 'SELECT 1') {
  const connection = new (await loadSqlite()).oo1.DB();
  connection.exec(dump);
  return createWasmDatabase(connection);
}

async function migrateFixture(fileName) {
  const database = await openDatabase(
    readFileSync(path.join(FIXTURE_DIRECTORY, fileName), 'utf8'),
  );
  await migrateDatabase(database);
  return database;
}

async function describeSchema(database) {
  const rows = await database.execute(
    'SELECT sql FROM sqlite_schema WHERE sql NOT NULL ORDER BY name',
  );
  return rows.map(({ sql }) => sql.replace(/\s+/g, ' '));
}

it('has a fixture for each schema version', () => {
  expect(readdirSync(FIXTURE_DIRECTORY)).toEqual(
    MIGRATIONS.map((_, index) => `version-${index + 1}.sql`),
  );
});

describe.each(readdirSync(FIXTURE_DIRECTORY))('%s', fileName => {
  it('migrates to the schema of a new library', async () => {
    const newDatabase = await openDatabase();
    await migrateDatabase(newDatabase);

    expect(await describeSchema(await migrateFixture(fileName))).toEqual(
      await describeSchema(newDatabase),
    );
  });

  it('keeps its folder, note, position and settings', async () => {
    const database = await migrateFixture(fileName);

    const [folder] = await listFolders(database);
    expect(folder).toMatchObject({ name: 'docs', fileCount: 1 });
    expect(await getFolderNotes(database, folder.id)).toMatchObject([
      {
        relPath: 'guide.md',
        startLine: 3,
        quote: 'Prime the pump.',
        status: 'open',
      },
    ]);
    expect(await getReadingLine(database, folder.id, 'guide.md')).toBe(3);
    expect(JSON.parse(await readSettingsJson(database))).toMatchObject({
      theme: 'dark',
    });
  });
});

it('applies only the migrations after the stored version', async () => {
  const database = await openDatabase(
    'CREATE TABLE a (x); PRAGMA user_version = 1',
  );

  await migrateDatabase(database, [
    ['CREATE TABLE a (x)'],
    ['CREATE TABLE b (x)'],
  ]);

  expect(await database.execute('PRAGMA user_version')).toEqual([
    { user_version: 2 },
  ]);
});

it('rolls back a migration that fails', async () => {
  const database = await openDatabase();

  await expect(
    migrateDatabase(database, [['CREATE TABLE a (x)', 'NOT SQL']]),
  ).rejects.toThrow('syntax error');

  expect(await describeSchema(database)).toEqual([]);
  expect(await database.execute('PRAGMA user_version')).toEqual([
    { user_version: 0 },
  ]);
});

it('rejects a database of a later release', async () => {
  await expect(
    migrateDatabase(await openDatabase('PRAGMA user_version = 999')),
  ).rejects.toBeInstanceOf(SchemaVersionError);
});
