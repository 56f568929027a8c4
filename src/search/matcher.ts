import { findLineEnd } from '../utils/lines';
import { isWordBoundary } from '../utils/wordBoundary';
import { foldCase } from './foldCase';

/** A literal query and its options. */
export interface MatchTarget {
  query: string;
  isCaseSensitive: boolean;
  isWholeWord: boolean;
}

/** UTF-16 offsets. `end` is exclusive. */
export interface MatchRange {
  start: number;
  end: number;
}

export interface MatchingLine {
  /** 1-based. */
  line: number;
  text: string;
  /** The first matches of the line, as offsets in `text`. */
  ranges: MatchRange[];
}

export interface Matcher {
  /** Returns the matches in order and without overlaps. */
  findMatches(text: string, maxCount?: number): MatchRange[];
  findMatchingLines(text: string, maxCount?: number): MatchingLine[];
}

export const MIN_QUERY_LENGTH = 2;
export const MAX_QUERY_LENGTH = 200;

/** More than a snippet shows. Bounds the work for one very long line. */
const MAX_RANGES_PER_LINE = 32;

/** Returns the first match at or after `offset`, which must not decrease. */
type MatchScanner = (offset: number) => MatchRange | null;

/** Both options are off by default. */
export function createMatchTarget(
  query: string,
  options: Partial<Omit<MatchTarget, 'query'>> = {},
): MatchTarget {
  return { query, isCaseSensitive: false, isWholeWord: false, ...options };
}

/**
 * Returns the spellings of `query`: an accented letter can be stored composed
 * or decomposed. A query that no line can contain has none.
 */
export function getQueryForms(query: string): string[] {
  if (query === '' || query.includes('\n') || query.includes('\0')) {
    return [];
  }
  return [...new Set([query, query.normalize('NFC'), query.normalize('NFD')])];
}

function createScanner(
  text: string,
  patterns: string[],
  isWholeWord: boolean,
): MatchScanner {
  function findOccurrence(pattern: string, offset: number): number {
    let start = text.indexOf(pattern, offset);
    while (
      isWholeWord &&
      start >= 0 &&
      !(
        isWordBoundary(text, start) &&
        isWordBoundary(text, start + pattern.length)
      )
    ) {
      start = text.indexOf(pattern, start + 1);
    }
    return start < 0 ? Infinity : start;
  }

  // Each cursor keeps its next occurrence, so the text is scanned once for it.
  const cursors = patterns.map(pattern => ({ pattern, start: -1 }));
  return offset => {
    let match: MatchRange | null = null;
    for (const cursor of cursors) {
      if (cursor.start < offset) {
        cursor.start = findOccurrence(cursor.pattern, offset);
      }
      const { start, pattern } = cursor;
      if (start < (match?.start ?? Infinity)) {
        match = { start, end: start + pattern.length };
      }
    }
    return match;
  };
}

function collectMatches(findNext: MatchScanner, maxCount: number) {
  const matches: MatchRange[] = [];
  let match = findNext(0);
  while (match && matches.length < maxCount) {
    matches.push(match);
    match = findNext(match.end);
  }
  return matches;
}

function collectLines(text: string, findNext: MatchScanner, maxCount: number) {
  const lines: MatchingLine[] = [];
  let line = 0;
  let lineStart = 0;
  let lineEnd = -1;
  let match = findNext(0);
  while (match && lines.length < maxCount) {
    while (lineEnd < match.start) {
      line += 1;
      lineStart = lineEnd + 1;
      lineEnd = findLineEnd(text, lineStart);
    }
    const ranges: MatchRange[] = [];
    while (match && match.start < lineEnd) {
      ranges.push({
        start: match.start - lineStart,
        end: match.end - lineStart,
      });
      match = findNext(
        ranges.length < MAX_RANGES_PER_LINE ? match.end : lineEnd,
      );
    }
    lines.push({ line, text: text.slice(lineStart, lineEnd), ranges });
  }
  return lines;
}

/**
 * Creates the matcher of folder search and of find in page. It uses `indexOf`,
 * which is about ten times faster on Hermes than a regular expression.
 */
export function createMatcher(target: MatchTarget): Matcher {
  const applyCase = (text: string) =>
    target.isCaseSensitive ? text : foldCase(text);
  const patterns = getQueryForms(target.query).map(applyCase);
  const scanText = (text: string) =>
    createScanner(applyCase(text), patterns, target.isWholeWord);
  return {
    findMatches: (text, maxCount = Infinity) =>
      collectMatches(scanText(text), maxCount),
    findMatchingLines: (text, maxCount = Infinity) =>
      collectLines(text, scanText(text), maxCount),
  };
}
