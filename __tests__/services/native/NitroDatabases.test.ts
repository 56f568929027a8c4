import { NitroDatabases } from '../../../src/services/native/NitroDatabases';
import { loadSqlite } from '../../../test/MemoryDatabases';
import {
  getDatabasePaths,
  resetLibrary,
} from '../../../test/native/fakeNitroSqlite';

jest.mock('react-native-nitro-sqlite', () =>
  require('../../../test/native/fakeNitroSqlite'),
);

const insertSql = 'INSERT INTO item VALUES (?)';
const selectSql = 'SELECT name FROM item';

beforeEach(async () => resetLibrary(await loadSqlite()));

async function openWithTable() {
  const databases = new NitroDatabases();
  const database = await databases.openDatabase('search');
  await database.execute('CREATE TABLE item (name TEXT UNIQUE)');
  return { databases, database };
}

it('runs calls in the order in which they were made', async () => {
  const { database } = await openWithTable();
  const [, rows] = await Promise.all([
    database.executeBatch([{ sql: insertSql, parameters: ['valve'] }]),
    database.execute(selectSql),
  ]);
  expect(rows).toEqual([{ name: 'valve' }]);
});

it('accepts an empty batch', async () => {
  const { database } = await openWithTable();
  await expect(database.executeBatch([])).resolves.toBeUndefined();
});

it('runs the next call after a batch fails', async () => {
  const { database } = await openWithTable();
  const statement = { sql: insertSql, parameters: ['valve'] };
  await expect(database.executeBatch([statement, statement])).rejects.toThrow();
  expect(await database.execute(selectSql)).toEqual([]);
});

it('finishes a queued write before it closes', async () => {
  const { databases, database } = await openWithTable();
  await Promise.all([database.execute(insertSql, ['valve']), database.close()]);
  const reopened = await databases.openDatabase('search');
  expect(await reopened.execute(selectSql)).toEqual([{ name: 'valve' }]);
});

it('refuses a second connection and keeps the first', async () => {
  const { databases, database } = await openWithTable();
  await expect(databases.openDatabase('search')).rejects.toThrow(
    'already open',
  );
  expect(await database.execute(selectSql)).toEqual([]);
});

it('opens a database that was open before a JavaScript reload', async () => {
  await openWithTable();
  const database = await new NitroDatabases().openDatabase('search');
  expect(await database.execute(selectSql)).toEqual([]);
});

it('deletes only the named database', async () => {
  const { databases, database } = await openWithTable();
  await databases.openDatabase('library');
  await database.close();
  await databases.deleteDatabase('search');
  expect(getDatabasePaths()).toEqual(['databases/library.sqlite']);
});

it('creates no file when its directory cannot be excluded from backup', async () => {
  const databases = new NitroDatabases(directoryName =>
    Promise.reject(new Error(`Cannot prepare ${directoryName}`)),
  );
  await expect(databases.openDatabase('library')).rejects.toThrow(
    'Cannot prepare databases',
  );
  expect(getDatabasePaths()).toEqual([]);
});
