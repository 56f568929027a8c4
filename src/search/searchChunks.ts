import type { SqlDatabase } from '../services/sql';
import { createTimeSlicer } from '../utils/timeSlicer';
import { createMatcher, type MatchTarget } from './matcher';
import { selectCandidates, type Candidate } from './selectCandidates';
import { createSnippet, type SnippetSegment } from './snippet';

export interface SearchRequest {
  folderId: string;
  /** The documents to search, in the order of the results. Never mutated. */
  relPaths: readonly string[];
  target: MatchTarget;
  signal?: AbortSignal;
}

export interface SearchLine {
  relPath: string;
  line: number;
  snippet: SnippetSegment[];
}

export interface SearchResults {
  lines: SearchLine[];
  /** Whether more than `MAX_RESULT_COUNT` lines match. */
  isTruncated: boolean;
}

interface ChunkRow {
  relPath: string;
  startLine: number;
  text: string;
}

export const MAX_RESULT_COUNT = 500;

/** The number of chunks that one statement reads. */
const PAGE_SIZE = 24;

/** Successive queries pass the same array, and most have few candidates. */
const rankCache = new WeakMap<readonly string[], Map<string, number>>();

function getRanks(relPaths: readonly string[]): Map<string, number> {
  const ranks =
    rankCache.get(relPaths) ??
    new Map(relPaths.map((relPath, rank) => [relPath, rank]));
  rankCache.set(relPaths, ranks);
  return ranks;
}

/** Returns the chunk ids in the order of `relPaths`, without other documents. */
function orderCandidates(
  candidates: Candidate[],
  relPaths: readonly string[],
): number[] {
  const ranks = getRanks(relPaths);
  return candidates
    .map(([chunkId, relPath]) => ({ chunkId, rank: ranks.get(relPath) ?? -1 }))
    .filter(({ rank }) => rank >= 0)
    .sort((a, b) => a.rank - b.rank || a.chunkId - b.chunkId)
    .map(({ chunkId }) => chunkId);
}

/** Ordering by `rowid` needs no sort, which would copy each text. */
function readChunks(database: SqlDatabase, chunkIds: number[]) {
  return database.execute<ChunkRow>(
    `SELECT rel_path AS relPath, start_line AS startLine, text
      FROM json_each(?) AS page
      JOIN chunks ON chunks.id = page.value
      JOIN chunk_texts ON chunk_texts.id = page.value
      ORDER BY page.rowid`,
    [JSON.stringify(chunkIds)],
  );
}

/** Matches the candidate chunks a page at a time, until the result cap. */
export async function searchChunks(
  database: SqlDatabase,
  { folderId, relPaths, target, signal }: SearchRequest,
): Promise<SearchResults> {
  const yieldIfDue = createTimeSlicer();
  const matcher = createMatcher(target);
  const candidates = await selectCandidates(database, folderId, target);
  const chunkIds = orderCandidates(candidates, relPaths);
  const lines: SearchLine[] = [];
  for (let index = 0; index < chunkIds.length; index += PAGE_SIZE) {
    if (signal?.aborted) {
      throw new Error('signal aborted the search');
    }
    const page = chunkIds.slice(index, index + PAGE_SIZE);
    const chunks = await readChunks(database, page);
    for (const { relPath, startLine, text } of chunks) {
      await yieldIfDue();
      const maxCount = MAX_RESULT_COUNT + 1 - lines.length;
      for (const match of matcher.findMatchingLines(text, maxCount)) {
        if (lines.length === MAX_RESULT_COUNT) {
          return { lines, isTruncated: true };
        }
        const line = startLine + match.line - 1;
        lines.push({ relPath, line, snippet: createSnippet(match) });
      }
    }
  }
  return { lines, isTruncated: false };
}
