import { getInlineText } from '../../documents/getVisibleText';
import {
  iterateBlocks,
  type LocatedBlock,
} from '../../documents/iterateBlocks';
import type { Matcher } from '../../search/matcher';
import { forEachInSlices } from '../../utils/timeSlicer';
import type { ParseSession } from '../document/ParseSession';
import { createPosition } from '../position/positionStore';
import { readInlineSource } from '../rows/inlineSources';
import { findBlockMatches } from './blockMatches';
import { MAX_MATCH_COUNT, type PageMatch } from './types';

/** A document with fewer blocks is searched too quickly to need early matches. */
const EARLY_MATCH_BLOCK_COUNT = 1_000;

interface SearchOptions {
  signal: AbortSignal;
  getReadingLine: () => number;
  /** Called at most once, with the matches so far, when they have reached the reading line. */
  onEarlyMatches: (matches: PageMatch[]) => void;
}

/** Searches the title and description that come from the front matter. */
function findTitleMatches(
  { rowStore }: ParseSession,
  matcher: Matcher,
): PageMatch[] {
  return rowStore
    .getState()
    .rows.slice(0, 2)
    .flatMap(row =>
      row.blockIndex === -1 && 'source' in row
        ? matcher.findMatches(getInlineText(readInlineSource(row.source)))
        : [],
    )
    .map((_, index) => ({ position: { line: 1 }, index }));
}

function findPageMatches(
  { block, hostLine }: LocatedBlock,
  openRelPath: string,
  matcher: Matcher,
): PageMatch[] {
  return findBlockMatches(block, matcher).map(({ line, index, fraction }) => {
    const source = { relPath: block.origin.relPath, line };
    const position = createPosition(openRelPath, hostLine, source);
    if (fraction !== undefined) {
      position.block = { key: block.key, fraction };
    }
    return { position, index };
  });
}

/** Searches the visible text in time slices, closed tabs and partials included. */
export async function findRenderedMatches(
  session: ParseSession,
  matcher: Matcher,
  { signal, getReadingLine, onEarlyMatches }: SearchOptions,
): Promise<PageMatch[]> {
  await session.waitForPartials();
  const { children, origin } = session.document;
  const { partials } = session.status.getState();
  const matches = findTitleMatches(session, matcher);
  let blockCount = 0;
  let hasEarlyMatches = false;

  function searchBlock(block: LocatedBlock) {
    findPageMatches(block, origin.relPath, matcher).forEach(match =>
      matches.push(match),
    );
    blockCount += 1;
    if (
      !hasEarlyMatches &&
      blockCount >= EARLY_MATCH_BLOCK_COUNT &&
      (matches.at(-1)?.position.line ?? 0) >= getReadingLine()
    ) {
      hasEarlyMatches = true;
      onEarlyMatches(matches.slice(0, MAX_MATCH_COUNT));
    }
  }

  await forEachInSlices(
    iterateBlocks(children, partials),
    searchBlock,
    () => signal.aborted || matches.length >= MAX_MATCH_COUNT,
  );
  return matches.slice(0, MAX_MATCH_COUNT);
}
