import type { Env, StateBlock } from 'markdown-it';
import { MAX_MARKUP_LENGTH, MAX_NESTING_DEPTH } from '../limits';
import type { Origin } from '../types';
import type { MarkupScanner } from './MarkupScanner';
import type { Tag } from './tokens';

/** The state of the block pass over one window of lines. */
export interface BlockEnvironment extends Env {
  origin: Origin;
  scanner: MarkupScanner;
  /** The lines before this one only reopen the enclosing containers. */
  resumeLine: number;
  /** The names of the flat tags that are open, outermost first. */
  openTagNames: string[];
  /** The first line whose meaning depends on text after the window. */
  undecidedLine: number;
}

/** Returns the file that a rule is parsing. */
export function getOrigin(env: Env): Origin {
  return env.origin as Origin;
}

export function getBlockEnvironment(state: StateBlock): BlockEnvironment {
  return state.env as BlockEnvironment;
}

/** Updates `openTagNames` for a tag that follows them. */
export function trackTag(openTagNames: string[], { kind, name }: Tag): void {
  if (kind === 'open' && openTagNames.length < MAX_NESTING_DEPTH) {
    openTagNames.push(name);
  } else if (kind === 'close' && openTagNames.includes(name)) {
    openTagNames.length = openTagNames.lastIndexOf(name);
  }
}

/** Indentation means nothing in MDX, nor inside a tag in Markdown. */
export function hasIndentedCode(state: StateBlock): boolean {
  const { origin, openTagNames } = getBlockEnvironment(state);
  return origin.kind === 'md' && openTagNames.length === 0;
}

export function getLineStart(state: StateBlock, line: number): number {
  return (state.bMarks[line] ?? 0) + (state.tShift[line] ?? 0);
}

export function getLineEnd(state: StateBlock, line: number): number {
  return state.eMarks[line] ?? 0;
}

/** Returns the text of `line` without container markers and indentation. */
export function getLineText(state: StateBlock, line: number): string {
  return state.src.slice(getLineStart(state, line), getLineEnd(state, line));
}

/** Returns the indentation of `line` relative to its container. */
export function getRelativeIndent(state: StateBlock, line: number): number {
  return (state.sCount[line] ?? 0) - state.blkIndent;
}

/** Returns the line, from `line` on, that contains the character at `index`. */
export function findLine(
  state: StateBlock,
  line: number,
  index: number,
): number {
  let result = line;
  while (result < state.lineMax && getLineEnd(state, result) < index) {
    result++;
  }
  return result;
}

/** Returns the index by which markup that starts on `line` must end. */
export function getMarkupLimit(
  state: StateBlock,
  line: number,
  endLine: number,
): number {
  const lineEnd = getLineEnd(state, line);
  if (line < getBlockEnvironment(state).resumeLine) {
    return lineEnd;
  }
  return Math.min(
    getLineEnd(state, endLine - 1),
    Math.max(lineEnd, getLineStart(state, line) + MAX_MARKUP_LENGTH),
  );
}

/** Records that the markup on `line` was still open at the index `limit`. */
export function reportUnclosedMarkup(
  state: StateBlock,
  line: number,
  limit: number,
): void {
  const environment = getBlockEnvironment(state);
  const isCutByWindow =
    limit >= state.src.length - 1 &&
    limit < getLineStart(state, line) + MAX_MARKUP_LENGTH;
  if (isCutByWindow) {
    environment.undecidedLine = Math.min(environment.undecidedLine, line);
  }
}
