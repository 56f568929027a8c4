import type { LineRange } from '../../database/entities';
import { countLineBreaks, findLineEnd, skipLines } from '../../utils/lines';
import type { Span } from '../anchoring/textIndex';
import type { SourcePassage } from '../types';

/** More words than this are slow to draw as buttons, and too many to choose from. */
const MAX_WORD_COUNT = 300;

/** Chinese and Japanese have no spaces, so each of their characters is a word. */
const WORD_PATTERN =
  /[\u3001-\u30FF\u4E00-\u9FFF]|[^\s\u3001-\u30FF\u4E00-\u9FFF]+/g;

/** Part of a document, as both lines and offsets. */
interface TextRange extends Span, LineRange {}

/** Indexes of words, inclusive. `last` is null until the second tap. */
export interface WordSelection {
  first: number;
  last: number | null;
}

export function getPassageRange(passage: SourcePassage): TextRange {
  const { text, startLine, endLine } = passage;
  const start = skipLines(text, 0, startLine - 1);
  const end = findLineEnd(text, skipLines(text, start, endLine - startLine));
  return { start, end, startLine, endLine };
}

/** Returns no words for a range that is too long to narrow. */
export function splitIntoWords(text: string, range: TextRange): TextRange[] {
  const words: TextRange[] = [];
  let line = range.startLine;
  let end = range.start;
  for (const match of text
    .slice(range.start, range.end)
    .matchAll(WORD_PATTERN)) {
    if (words.length === MAX_WORD_COUNT) {
      return [];
    }
    const start = range.start + match.index;
    line += countLineBreaks(text.slice(end, start));
    end = start + match[0].length;
    words.push({ start, end, startLine: line, endLine: line });
  }
  return words;
}

/** The first tap selects one word, the second completes the range in either direction. */
export function selectWord(
  selection: WordSelection | null,
  index: number,
): WordSelection {
  return selection?.last === null
    ? {
        first: Math.min(selection.first, index),
        last: Math.max(selection.first, index),
      }
    : { first: index, last: null };
}

export function getSelectedRange(
  words: TextRange[],
  selection: WordSelection | null,
): TextRange | null {
  const first = selection && words[selection.first];
  const last = selection && words[selection.last ?? selection.first];
  return first && last
    ? { ...first, end: last.end, endLine: last.endLine }
    : null;
}
