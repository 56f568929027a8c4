import type { SqlDatabase, SqlStatement } from '../services/sql';
import { countLineBreaks, findLineEnd } from '../utils/lines';
import { createTimeSlicer } from '../utils/timeSlicer';
import { foldCase } from './foldCase';
import { toTrigramText, toWordText } from './schema';

export interface IndexedDocument {
  relPath: string;
  contentHash: string;
  /** The result of `normalizeText`, without NUL. */
  text: string;
}

interface Chunk {
  startLine: number;
  text: string;
  isLast: boolean;
}

/** A chunk ends at the first line break after this many characters. */
const CHUNK_LENGTH = 32_000;
/** Bounds the text that one call passes to SQLite. */
const TRANSACTION_LENGTH = 256_000;

const LAST_CHUNK_ID = '(SELECT max(id) FROM chunks)';

function* splitIntoChunks(text: string): Generator<Chunk> {
  let startLine = 1;
  let start = 0;
  while (start <= text.length) {
    const end = findLineEnd(text, start + CHUNK_LENGTH);
    const chunkText = text.slice(start, end);
    yield { startLine, text: chunkText, isLast: end === text.length };
    startLine += countLineBreaks(chunkText) + 1;
    start = end + 1;
  }
}

export function createDeleteStatement(
  folderId: string,
  relPaths: readonly string[],
): SqlStatement {
  return {
    sql: `DELETE FROM chunks
      WHERE folder_id = ? AND rel_path IN (SELECT value FROM json_each(?))`,
    parameters: [folderId, JSON.stringify(relPaths)],
  };
}

function createInsertStatements(
  folderId: string,
  { relPath, contentHash }: IndexedDocument,
  { startLine, text, isLast }: Chunk,
): SqlStatement[] {
  const foldedText = foldCase(text);
  const insertText = (table: string, value: string) => ({
    sql: `INSERT INTO ${table} (rowid, text) VALUES (${LAST_CHUNK_ID}, ?)`,
    parameters: [value],
  });
  return [
    {
      sql: `INSERT INTO chunks (folder_id, rel_path, start_line, content_hash)
        VALUES (?, ?, ?, ?)`,
      parameters: [folderId, relPath, startLine, isLast ? contentHash : null],
    },
    insertText('chunk_texts', text),
    insertText('trigrams', toTrigramText(text, foldedText)),
    insertText('words', toWordText(foldedText)),
  ];
}

/** Replaces the chunks of `documents`, in transactions of bounded size. */
export async function writeChunks(
  database: SqlDatabase,
  folderId: string,
  documents: readonly IndexedDocument[],
): Promise<void> {
  const yieldIfDue = createTimeSlicer();
  const relPaths = documents.map(document => document.relPath);
  let statements = [createDeleteStatement(folderId, relPaths)];
  let pendingLength = 0;
  for (const document of documents) {
    for (const chunk of splitIntoChunks(document.text)) {
      statements.push(...createInsertStatements(folderId, document, chunk));
      pendingLength += chunk.text.length;
      if (pendingLength >= TRANSACTION_LENGTH) {
        await database.executeBatch(statements);
        await yieldIfDue();
        statements = [];
        pendingLength = 0;
      }
    }
  }
  await database.executeBatch(statements);
}
