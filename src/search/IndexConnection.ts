import { readSchemaVersion } from '../database/schemaVersion';
import type { DatabaseProvider, SqlDatabase } from '../services/sql';
import { SCHEMA_STATEMENTS, SCHEMA_VERSION } from './schema';

/** The phone's SQLite binding reports a message but no result code. */
const CORRUPTION_MESSAGE =
  /corrupt|malformed|not a database|no such (table|column)|already exists|vtable constructor|file format/i;

class IndexVersionError extends Error {}

function requiresRebuild(error: unknown): boolean {
  return (
    error instanceof IndexVersionError || CORRUPTION_MESSAGE.test(String(error))
  );
}

async function initializeSchema(database: SqlDatabase): Promise<void> {
  const version = await readSchemaVersion(database);
  if (version === 0) {
    await database.execute('PRAGMA auto_vacuum = FULL');
    await database.executeBatch(SCHEMA_STATEMENTS.map(sql => ({ sql })));
  } else if (version !== SCHEMA_VERSION) {
    throw new IndexVersionError(
      `user_version is ${version}, expected ${SCHEMA_VERSION}`,
    );
  }
  await database.execute('PRAGMA journal_mode = WAL');
  await database.execute('PRAGMA synchronous = NORMAL');
}

/** Opens the index database on first use, and replaces it when it is corrupt. */
export class IndexConnection {
  private database: SqlDatabase | null = null;
  private opening: Promise<SqlDatabase> | null = null;
  private resetCount = 0;
  private readonly resetListeners = new Set<() => void>();

  constructor(private readonly databases: DatabaseProvider) {}

  subscribeToReset(listener: () => void): () => void {
    this.resetListeners.add(listener);
    return () => this.resetListeners.delete(listener);
  }

  /** Runs `operation`, and once more if the database was replaced meanwhile. */
  async runOperation<Result>(
    operation: (database: SqlDatabase) => Promise<Result>,
  ): Promise<Result> {
    const initialResetCount = this.resetCount;
    const isReplaced = () => this.resetCount !== initialResetCount;
    try {
      const result = await operation(await this.getDatabase());
      if (!isReplaced()) {
        return result;
      }
    } catch (error) {
      // Concurrent operations fail together, and only the first one resets.
      if (!isReplaced()) {
        if (!requiresRebuild(error)) {
          throw error;
        }
        this.resetCount += 1;
        this.opening = this.trackOpening(this.replaceDatabase());
      }
    }
    return operation(await this.getDatabase());
  }

  private getDatabase(): Promise<SqlDatabase> {
    this.opening ??= this.trackOpening(this.openDatabase());
    return this.opening;
  }

  /** Forgets a failed attempt, so that the next operation opens again. */
  private trackOpening(opening: Promise<SqlDatabase>): Promise<SqlDatabase> {
    return opening.catch((error: unknown) => {
      this.opening = null;
      throw error;
    });
  }

  private async openDatabase(): Promise<SqlDatabase> {
    this.database ??= await this.databases.openDatabase('search');
    await initializeSchema(this.database);
    return this.database;
  }

  private async replaceDatabase(): Promise<SqlDatabase> {
    await this.database?.close();
    this.database = null;
    await this.databases.deleteDatabase('search');
    const database = await this.openDatabase();
    this.resetListeners.forEach(listener => listener());
    return database;
  }
}
