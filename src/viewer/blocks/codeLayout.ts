import type {
  CodeLine,
  CodeModel,
} from '../../documents/dialects/code/getCodeModel';
import { highlightLines, type CodeToken } from '../highlight/highlightLines';
import type { Chunk } from '../rows/types';
import { CODE_CHUNK_SIZE } from '../rows/writeLeaves';

/** A native text view cannot be arbitrarily wide. Copy and Source have the rest. */
const MAX_VISIBLE_LENGTH = 1000;
/** A comment or string keeps its colour across the chunks of one window. */
const WINDOW_LINE_COUNT = 4 * CODE_CHUNK_SIZE;
const TAB_REPLACEMENT = '  ';

const DIFF_SIGNS = { added: '+', removed: '-', highlighted: ' ' };

/** A line whose `text` is as it shows: cut to length, and without tabs. */
export interface CodeLineLayout extends CodeLine {
  gutterText: string;
}

interface CodeChunkLayout {
  lines: CodeLineLayout[];
  /** The length of the longest line in or near the chunk. */
  columnCount: number;
}

function formatCodeLine({ text }: CodeLine): string {
  const visibleText = text
    .slice(0, MAX_VISIBLE_LENGTH)
    .replace(/\t/g, TAB_REPLACEMENT);
  return text.length > MAX_VISIBLE_LENGTH
    ? `${visibleText} … (continues in Source)`
    : visibleText;
}

function getWindowStart(lineIndex: number): number {
  return lineIndex - (lineIndex % WINDOW_LINE_COUNT);
}

/** Returns the tokens of the lines from `startIndex` up to `endIndex`. */
export function highlightCodeChunk(
  { lines }: CodeModel,
  startIndex: number,
  endIndex: number,
  language: string,
): CodeToken[][] {
  const windowStart = getWindowStart(startIndex);
  const texts = lines.slice(windowStart, endIndex).map(formatCodeLine);
  return highlightLines(texts, language).slice(startIndex - windowStart);
}

export function layOutCodeChunk(
  { lines, firstLineNumber }: CodeModel,
  { startIndex, endIndex }: Chunk,
): CodeChunkLayout {
  const windowStart = getWindowStart(startIndex);
  const windowLines = lines.slice(windowStart, windowStart + WINDOW_LINE_COUNT);
  const texts = windowLines.map(formatCodeLine);
  const hasDiff = windowLines.some(
    ({ mark }) => mark === 'added' || mark === 'removed',
  );
  const digitCount = String((firstLineNumber ?? 0) + lines.length - 1).length;

  function getGutterText({ mark }: CodeLine, index: number): string {
    const lineNumber =
      firstLineNumber === null
        ? ''
        : `${String(firstLineNumber + index).padStart(digitCount)}  `;
    return lineNumber + (hasDiff ? `${mark ? DIFF_SIGNS[mark] : ' '} ` : '');
  }

  return {
    columnCount: Math.max(0, ...texts.map(text => text.length)),
    lines: lines.slice(startIndex, endIndex).map((line, offset) => ({
      ...line,
      text: texts[startIndex - windowStart + offset] ?? '',
      gutterText: getGutterText(line, startIndex + offset),
    })),
  };
}
