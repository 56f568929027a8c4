import type { SqlDatabase } from '../services/sql';
import { foldCase } from './foldCase';
import { getQueryForms, type MatchTarget } from './matcher';
import { toWordText } from './schema';

export type Candidate = [chunkId: number, relPath: string];

const TRIGRAM_LENGTH = 3;
const LAST_CODE_POINT = '\u{10FFFF}';

/** Quotes each term, so that FTS5 reads no operator in it. */
function joinTerms(terms: string[], operator: 'AND' | 'OR'): string {
  return [...new Set(terms)]
    .map(term => `"${term.replace(/"/g, '""')}"`)
    .join(` ${operator} `);
}

async function createTrigramExpression(
  database: SqlDatabase,
  pattern: string,
): Promise<string> {
  const characters = [...pattern];
  if (characters.length >= TRIGRAM_LENGTH) {
    const trigrams = characters
      .slice(TRIGRAM_LENGTH - 1)
      .map((_, index) =>
        characters.slice(index, index + TRIGRAM_LENGTH).join(''),
      );
    return joinTerms(trigrams, 'AND');
  }
  // A shorter pattern is the prefix of some indexed trigram.
  const rows = await database.execute<{ term: string }>(
    'SELECT term FROM trigram_terms WHERE term >= ? AND term <= ?',
    [pattern, pattern + LAST_CODE_POINT],
  );
  return joinTerms(
    rows.map(row => row.term),
    'OR',
  );
}

/** Returns the FTS5 table and the expression that select chunks for `target`. */
async function createFilter(
  database: SqlDatabase,
  { query, isCaseSensitive, isWholeWord }: MatchTarget,
): Promise<[table: string, expression: string]> {
  const foldedQuery = foldCase(query);
  const isAscii = toWordText(foldedQuery) === foldedQuery;
  const words = isWholeWord && isAscii ? foldedQuery.match(/\w+/g) : null;
  if (words) {
    return ['words', joinTerms(words, 'AND')];
  }
  const pattern = isCaseSensitive ? query : foldedQuery;
  return ['trigrams', await createTrigramExpression(database, pattern)];
}

/** Returns every chunk that can match `target`, in the order of the writes. */
export async function selectCandidates(
  database: SqlDatabase,
  folderId: string,
  target: MatchTarget,
): Promise<Candidate[]> {
  const allFilters = await Promise.all(
    getQueryForms(target.query).map(query =>
      createFilter(database, { ...target, query }),
    ),
  );
  const filters = allFilters.filter(([, expression]) => expression !== '');
  const chunkIdsSql = filters
    .map(([table]) => `SELECT rowid FROM ${table} WHERE ${table} MATCH ?`)
    .join(' UNION ALL ');
  // One JSON value crosses the native boundary faster than thousands of rows.
  // The unary plus keeps the planner from scanning the folder's index.
  const [row] = await database.execute<{ candidates: string }>(
    `SELECT json_group_array(json_array(id, rel_path)) AS candidates
      FROM chunks WHERE id IN (${chunkIdsSql}) AND +folder_id = ?`,
    [...filters.map(([, expression]) => expression), folderId],
  );
  return JSON.parse(row?.candidates ?? '[]') as Candidate[];
}
