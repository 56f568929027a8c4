import type { DatabaseProvider, SqlDatabase } from '../services/sql';
import { createSerialQueue } from '../utils/serialQueue';
import { IndexConnection } from './IndexConnection';
import { mergeSegments } from './mergeSegments';
import {
  searchChunks,
  type SearchRequest,
  type SearchResults,
} from './searchChunks';
import { rebuildVocabulary } from './vocabulary';
import {
  createDeleteStatement,
  writeChunks,
  type IndexedDocument,
} from './writeChunks';

/** The rebuildable full-text index of all folders. It opens on first use. */
export class SearchIndex {
  private readonly connection: IndexConnection;
  private readonly enqueueOperation = createSerialQueue();

  constructor(databases: DatabaseProvider) {
    this.connection = new IndexConnection(databases);
  }

  /**
   * Calls `listener` after a corrupt or outdated index was replaced by an empty
   * one. Returns the unsubscribe function.
   */
  subscribeToReset(listener: () => void): () => void {
    return this.connection.subscribeToReset(listener);
  }

  /**
   * Resolves to the `contentHash` of each document, by `relPath`. The value is
   * empty for a document whose write was interrupted.
   */
  async getIndexedHashes(folderId: string): Promise<Map<string, string>> {
    const rows = await this.connection.runOperation(database =>
      database.execute<{ relPath: string; contentHash: string }>(
        `SELECT rel_path AS relPath, ifnull(max(content_hash), '') AS contentHash
          FROM chunks WHERE folder_id = ? GROUP BY rel_path`,
        [folderId],
      ),
    );
    return new Map(rows.map(row => [row.relPath, row.contentHash]));
  }

  /** Adds the documents, or replaces those with the same `relPath`. */
  writeDocuments(
    folderId: string,
    documents: readonly IndexedDocument[],
  ): Promise<void> {
    return this.enqueueWrite(database =>
      writeChunks(database, folderId, documents),
    );
  }

  removeDocuments(
    folderId: string,
    relPaths: readonly string[],
  ): Promise<void> {
    return this.enqueueWrite(database =>
      database.executeBatch([createDeleteStatement(folderId, relPaths)]),
    );
  }

  removeFolder(folderId: string): Promise<void> {
    return this.enqueueWrite(database =>
      database.executeBatch([
        {
          sql: 'DELETE FROM chunks WHERE folder_id = ?',
          parameters: [folderId],
        },
      ]),
    );
  }

  /** Makes queries faster after many writes. It rewrites much of the index. */
  optimizeIndex(): Promise<void> {
    return this.connection.runOperation(async database => {
      await mergeSegments(database);
      await rebuildVocabulary(database);
    });
  }

  /** Rejects when `request.signal` aborts before the last page is read. */
  searchFolder(request: SearchRequest): Promise<SearchResults> {
    return this.connection.runOperation(database =>
      searchChunks(database, request),
    );
  }

  /** A write can span several transactions, so writes must not interleave. */
  private enqueueWrite(
    operation: (database: SqlDatabase) => Promise<void>,
  ): Promise<void> {
    return this.enqueueOperation(() => this.connection.runOperation(operation));
  }
}
