import { createStore, type StoreApi } from 'zustand';
import type { Matcher } from '../../search/matcher';

/** An inclusive, 1-based range of lines in one file. */
export interface FileRange {
  relPath: string;
  startLine: number;
  endLine: number;
}

export interface Passage extends FileRange {
  /** The line in the open file. Inside a partial, that of the including tag. */
  hostLine: number;
}

export interface NoteMark extends FileRange {
  id: string;
  status: 'open' | 'stale';
}

export interface MatchMark {
  matcher: Matcher;
  /** `index` counts the matches in the paragraph, heading or code line at `line`. */
  current: {
    relPath: string;
    line: number;
    index: number;
    /** The offset in the source text, which only Source mode reads. */
    offset?: number;
    /** The paragraph or heading that holds the match. One line can have several. */
    blockKey?: string;
  } | null;
}

/** What is drawn over the document. */
export interface Marks {
  selection: FileRange | null;
  notes: readonly NoteMark[];
  match: MatchMark | null;
}

export type MarkStore = StoreApi<Marks>;

export function createMarkStore(): MarkStore {
  return createStore<Marks>(() => ({
    selection: null,
    notes: [],
    match: null,
  }));
}

export function isOverlapping(first: FileRange, second: FileRange): boolean {
  return (
    first.startLine <= second.endLine &&
    second.startLine <= first.endLine &&
    first.relPath === second.relPath
  );
}

export function hasNote(notes: Marks['notes'], range: FileRange): boolean {
  return notes.some(note => isOverlapping(note, range));
}

export function isSelected(
  selection: Marks['selection'],
  range: FileRange,
): boolean {
  return selection !== null && isOverlapping(selection, range);
}

/** Returns null unless the current match is in `range`. */
export function getCurrentMatchIndex(
  match: Marks['match'],
  { relPath, startLine, endLine }: FileRange,
): number | null {
  const current = match?.current;
  return current?.relPath === relPath &&
    startLine <= current.line &&
    current.line <= endLine
    ? current.index
    : null;
}
