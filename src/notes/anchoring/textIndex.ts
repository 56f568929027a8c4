import type { LineRange } from '../../database/entities';
import { findFirstIndex } from '../../utils/findFirstIndex';
import { mapInSlices } from '../../utils/mapInSlices';

/** Character offsets. `end` is exclusive. */
export interface Span {
  start: number;
  end: number;
}

/** A document prepared for searches that ignore how whitespace is laid out. */
export interface TextIndex {
  source: string;
  /** `source` with each run of whitespace replaced by one space. */
  collapsed: string;
  lineOffsets: number[];
  /** Parallel arrays: the offsets in both texts after each shortened run. */
  sourceOffsets: number[];
  collapsedOffsets: number[];
}

/** Small enough for an interpreter to index within one time slice. */
const CHUNK_LENGTH = 8192;

/** Whitespace other than a single space, which needs no replacement. */
const COLLAPSIBLE_WHITESPACE = /\s{2,}|[^\S ]/g;

export function collapseWhitespace(text: string): string {
  return text.replace(COLLAPSIBLE_WHITESPACE, ' ').trim();
}

/** Splits `source` so that no run of whitespace crosses two chunks. */
function splitIntoChunks(source: string): Span[] {
  const chunks: Span[] = [];
  const nonWhitespace = /\S/g;
  for (let start = 0; start < source.length;) {
    nonWhitespace.lastIndex = start + CHUNK_LENGTH;
    const end = nonWhitespace.exec(source)?.index ?? source.length;
    chunks.push({ start, end });
    start = end;
  }
  return chunks;
}

export async function buildTextIndex(source: string): Promise<TextIndex> {
  const lineOffsets = [0];
  const sourceOffsets = [0];
  const collapsedOffsets = [0];
  let removedCount = 0;

  function recordWhitespace(run: string, offset: number): string {
    for (let i = run.indexOf('\n'); i !== -1; i = run.indexOf('\n', i + 1)) {
      lineOffsets.push(offset + i + 1);
    }
    if (run.length > 1) {
      removedCount += run.length - 1;
      sourceOffsets.push(offset + run.length);
      collapsedOffsets.push(offset + run.length - removedCount);
    }
    return ' ';
  }

  const chunks = await mapInSlices(splitIntoChunks(source), ({ start, end }) =>
    source
      .slice(start, end)
      .replace(COLLAPSIBLE_WHITESPACE, (run, offset: number) =>
        recordWhitespace(run, start + offset),
      ),
  );
  const collapsed = chunks.join('');
  return { source, collapsed, lineOffsets, sourceOffsets, collapsedOffsets };
}

/** Returns the index of the last of the ascending `offsets` that is at most `offset`. */
function findFloorIndex(offsets: number[], offset: number): number {
  return findFirstIndex(offsets, candidate => candidate > offset) - 1;
}

/** `span` must start and end with a character that is not whitespace. */
function convertSpan(span: Span, from: number[], to: number[]): Span {
  function convertOffset(offset: number): number {
    const index = findFloorIndex(from, offset);
    return offset - (from[index] ?? 0) + (to[index] ?? 0);
  }
  return {
    start: convertOffset(span.start),
    end: convertOffset(span.end - 1) + 1,
  };
}

export function toSourceSpan(index: TextIndex, collapsedSpan: Span): Span {
  return convertSpan(
    collapsedSpan,
    index.collapsedOffsets,
    index.sourceOffsets,
  );
}

export function toCollapsedSpan(index: TextIndex, sourceSpan: Span): Span {
  return convertSpan(sourceSpan, index.sourceOffsets, index.collapsedOffsets);
}

export function getLineRange(index: TextIndex, sourceSpan: Span): LineRange {
  return {
    startLine: findFloorIndex(index.lineOffsets, sourceSpan.start) + 1,
    endLine: findFloorIndex(index.lineOffsets, sourceSpan.end) + 1,
  };
}

/** Returns the source span of whole lines, without the last line ending. */
export function getLineSpan(index: TextIndex, range: LineRange): Span {
  const { lineOffsets, source } = index;
  return {
    start: lineOffsets[range.startLine - 1] ?? source.length,
    end: (lineOffsets[range.endLine] ?? source.length + 1) - 1,
  };
}
