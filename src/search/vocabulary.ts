import type { SqlDatabase } from '../services/sql';

export interface WordExpansion {
  /** Every word of the chunks up to `lastChunkId` that contains the fragment. */
  words: string[];
  lastChunkId: number;
  hasLaterChunks: boolean;
}

/** A scan tests a whole row at once, and splits only the rows that match. */
const WORDS_PER_ROW = 128;
/** Bounds the FTS5 expression. A fragment of more words uses `trigrams` alone. */
const MAX_WORD_COUNT = 32;
/** FTS5 truncates a token to this length, so its end can hold any fragment. */
const MAX_TOKEN_LENGTH = 32_768;

/**
 * Copies the terms of `words` to `vocabulary`. A scan of `word_terms` itself
 * reads the chunk list of every term, which is too slow for a query.
 */
export function rebuildVocabulary(database: SqlDatabase): Promise<void> {
  return database.executeBatch([
    { sql: 'DELETE FROM vocabulary' },
    {
      sql: `INSERT INTO vocabulary (last_chunk_id, terms)
        SELECT (SELECT ifnull(max(id), 0) FROM chunks), json_group_array(term)
        FROM (SELECT term, row_number() OVER () AS position FROM word_terms)
        GROUP BY position / ${WORDS_PER_ROW}`,
    },
  ]);
}

/**
 * Finds the words that contain `fragment`, which must match `/^[a-z0-9_]+$/`.
 * Resolves to null when there are too many, or the vocabulary is empty.
 */
export async function expandFragment(
  database: SqlDatabase,
  fragment: string,
): Promise<WordExpansion | null> {
  // SQLite compiles a statement twice when a GLOB pattern is a bare parameter.
  const canContainFragment = (column: string) =>
    `(${column} GLOB '*' || ? || '*' OR octet_length(${column}) >= ${MAX_TOKEN_LENGTH})`;
  const [row] = await database.execute<{
    words: string;
    lastChunkId: number;
    maxChunkId: number;
  }>(
    `SELECT last_chunk_id AS lastChunkId,
      (SELECT ifnull(max(id), 0) FROM chunks) AS maxChunkId, (
        SELECT json_group_array(value) FROM (
          SELECT value FROM vocabulary, json_each(terms)
          WHERE ${canContainFragment('terms')} AND ${canContainFragment('value')}
          LIMIT ${MAX_WORD_COUNT + 1}
        )
      ) AS words FROM vocabulary LIMIT 1`,
    [fragment, fragment],
  );
  if (!row) {
    return null;
  }
  const { lastChunkId, maxChunkId } = row;
  const words = JSON.parse(row.words) as string[];
  return words.length > MAX_WORD_COUNT
    ? null
    : { words, lastChunkId, hasLaterChunks: maxChunkId > lastChunkId };
}
