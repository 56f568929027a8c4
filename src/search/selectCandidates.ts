import type { SqlDatabase, SqlStatement } from '../services/sql';
import { foldCase } from './foldCase';
import { getQueryForms, type MatchTarget } from './matcher';
import { toWordText } from './schema';
import { expandFragment } from './vocabulary';

export type Candidate = [chunkId: number, relPath: string];

/** A statement that selects chunk ids. */
type ChunkFilter = Required<SqlStatement>;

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

function createMatchFilter(
  table: 'trigrams' | 'words',
  expression: string,
  afterChunkId = 0,
): ChunkFilter {
  return {
    sql: `SELECT rowid FROM ${table} WHERE ${table} MATCH ? AND rowid > ?`,
    // FTS5 rejects an empty expression. An empty phrase matches no row.
    parameters: [expression || '""', afterChunkId],
  };
}

function combineFilters(
  filters: ChunkFilter[],
  operator: 'INTERSECT' | 'UNION ALL',
): ChunkFilter {
  return {
    sql: filters
      .map(({ sql }) => `SELECT * FROM (${sql})`)
      .join(` ${operator} `),
    parameters: filters.flatMap(({ parameters }) => parameters),
  };
}

/** Uses the most selective table that misses no match of `query`. */
async function createFilter(
  database: SqlDatabase,
  { query, isCaseSensitive, isWholeWord }: MatchTarget,
): Promise<ChunkFilter> {
  const foldedQuery = foldCase(query);
  const fragments = foldedQuery.match(/\w+/g) ?? [];
  const isAscii = toWordText(foldedQuery) === foldedQuery;
  if (isWholeWord && isAscii && fragments.length > 0) {
    return createMatchFilter('words', joinTerms(fragments, 'AND'));
  }
  const pattern = isCaseSensitive ? query : foldedQuery;
  const trigrams = await createTrigramExpression(database, pattern);
  const trigramFilter = createMatchFilter('trigrams', trigrams);

  // A chunk can have all trigrams of a long fragment without the fragment.
  const [fragment = ''] = [...fragments].sort((a, b) => b.length - a.length);
  const expansion =
    fragment.length > TRIGRAM_LENGTH
      ? await expandFragment(database, fragment)
      : null;
  if (!expansion) {
    return trigramFilter;
  }
  const wordFilter = createMatchFilter(
    'words',
    joinTerms(expansion.words, 'OR'),
  );
  const isWordFilterExact = !isCaseSensitive && fragment === foldedQuery;
  const filter = isWordFilterExact
    ? wordFilter
    : combineFilters([wordFilter, trigramFilter], 'INTERSECT');
  if (!expansion.hasLaterChunks) {
    return filter;
  }
  // The vocabulary lacks the words of the chunks after `lastChunkId`.
  return combineFilters(
    [filter, createMatchFilter('trigrams', trigrams, expansion.lastChunkId)],
    'UNION ALL',
  );
}

/** Returns every chunk that can match `target`. */
export async function selectCandidates(
  database: SqlDatabase,
  folderId: string,
  target: MatchTarget,
): Promise<Candidate[]> {
  const filters = await Promise.all(
    getQueryForms(target.query).map(query =>
      createFilter(database, { ...target, query }),
    ),
  );
  if (filters.length === 0) {
    return [];
  }
  const { sql, parameters } = combineFilters(filters, 'UNION ALL');
  // One JSON value crosses the native boundary faster than thousands of rows.
  // The unary plus keeps the planner from scanning the folder's index.
  const [row] = await database.execute<{ candidates: string }>(
    `SELECT json_group_array(json_array(id, rel_path)) AS candidates
      FROM chunks WHERE id IN (${sql}) AND +folder_id = ?`,
    [...parameters, folderId],
  );
  return JSON.parse(row?.candidates ?? '[]') as Candidate[];
}
