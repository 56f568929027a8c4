import {
  NitroSQLite,
  open,
  type NitroSQLiteConnection,
} from 'react-native-nitro-sqlite';
import { createSerialQueue } from '../../utils/serialQueue';
import type {
  DatabaseName,
  DatabaseProvider,
  SqlDatabase,
  SqlValue,
} from '../sql';

/** Inside Application Support on iOS, and the app's files directory on Android. */
const DIRECTORY_NAME = 'databases';

export class NitroDatabases implements DatabaseProvider {
  private readonly openNames = new Set<DatabaseName>();

  /** `prepareDirectory` is awaited before a database file is created. */
  constructor(
    private readonly prepareDirectory?: (name: string) => Promise<void>,
  ) {}

  async openDatabase(name: DatabaseName): Promise<SqlDatabase> {
    const connection = await this.openConnection(name);
    return createDatabase(connection, () => this.openNames.delete(name));
  }

  /** The library deletes only through a connection. Opening one reads no page, so damage does not matter. */
  async deleteDatabase(name: DatabaseName): Promise<void> {
    const connection = await this.openConnection(name);
    this.openNames.delete(name);
    connection.close();
    connection.delete();
  }

  private async openConnection(
    name: DatabaseName,
  ): Promise<NitroSQLiteConnection> {
    await this.prepareDirectory?.(DIRECTORY_NAME);
    if (this.openNames.has(name)) {
      throw new Error(`Database "${name}" is already open`);
    }
    const fileName = `${name}.sqlite`;
    closeOrphanedConnection(fileName);
    const connection = open({ name: fileName, location: DIRECTORY_NAME });
    this.openNames.add(name);
    return connection;
  }
}

/** A native connection outlives a JavaScript reload, and would make `open` throw. */
function closeOrphanedConnection(fileName: string): void {
  try {
    NitroSQLite.native.close(fileName);
  } catch {
    // No connection is open, and the library has no query for that.
  }
}

function createDatabase(
  connection: NitroSQLiteConnection,
  onClose: () => void,
): SqlDatabase {
  // The library queues statements, but its `close` throws while one is queued.
  const enqueueOperation = createSerialQueue();

  return {
    execute: <Row>(sql: string, parameters?: SqlValue[]) =>
      enqueueOperation(async () => {
        const { rows } = await connection.executeAsync(sql, parameters);
        return rows._array as Row[];
      }),
    executeBatch: statements =>
      enqueueOperation(async () => {
        // The library rejects an empty batch, and can read an empty `params`
        // as a list of zero executions.
        if (statements.length > 0) {
          await connection.executeBatchAsync(
            statements.map(({ sql, parameters }) => ({
              query: sql,
              params: parameters?.length ? parameters : undefined,
            })),
          );
        }
      }),
    close: () =>
      enqueueOperation(() => {
        connection.close();
        onClose();
      }),
  };
}
