import type { StateBlock } from 'markdown-it';
import {
  MAX_NESTING_DEPTH,
  MAX_PARAGRAPH_LENGTH,
  MAX_TABLE_COLUMN_COUNT,
} from '../../limits';
import { getLineEnd, getLineStart, getLineText } from '../environment';
import { pushContent } from './paragraph';

const NESTED_BULLETS_PATTERN = new RegExp(
  `(?:[-*] +){${MAX_NESTING_DEPTH}}`,
  'y',
);

function getLineLength(state: StateBlock, line: number): number {
  return getLineEnd(state, line) - getLineStart(state, line);
}

/** markdown-it scans the rest of such a line again for each of its bullets. */
function isOversizedList(state: StateBlock, line: number): boolean {
  NESTED_BULLETS_PATTERN.lastIndex = getLineStart(state, line);
  return (
    getLineLength(state, line) > MAX_PARAGRAPH_LENGTH &&
    NESTED_BULLETS_PATTERN.test(state.src)
  );
}

function isOversizedDelimiterRow(state: StateBlock, line: number): boolean {
  if (getLineLength(state, line) <= MAX_TABLE_COLUMN_COUNT) {
    return false;
  }
  const text = getLineText(state, line);
  return (
    !/[^-|: \t]/.test(text) &&
    text.split('|').filter(Boolean).length > MAX_TABLE_COLUMN_COUNT
  );
}

/** Keeps as text a line whose list or table would take one long task to parse. */
export function parseOversizedLine(
  state: StateBlock,
  startLine: number,
  endLine: number,
): boolean {
  const isOversized =
    isOversizedList(state, startLine) ||
    (startLine + 1 < endLine &&
      isOversizedDelimiterRow(state, startLine + 1) &&
      getLineText(state, startLine).includes('|'));
  if (isOversized) {
    pushContent(state, startLine, startLine + 1);
  }
  return isOversized;
}
