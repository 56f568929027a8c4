import type { Env, StateBlock } from 'markdown-it';
import { MAX_MARKUP_LENGTH } from '../limits';
import type { Origin } from '../types';
import type { MarkupScanner } from './MarkupScanner';

const SCRIPT_LINE_PATTERN = /<(?:script|style)\b/i;

/** The indentation from which a line of Markdown is code. */
export const CODE_INDENT = 4;

/** The state of the block pass over one window of lines. */
export interface BlockEnvironment extends Env {
  origin: Origin;
  /** Scans the window and the text that follows it. */
  scanner: MarkupScanner;
  /** The lines before this one only reopen the enclosing containers. */
  resumeLine: number;
  /** The names of the flat tags that are open, outermost first. */
  openTagNames: readonly string[];
  /** The first line with markup that ends after the window. */
  undecidedLine: number;
}

/** Returns the file that a rule is parsing. */
export function getOrigin(env: Env): Origin {
  return env.origin as Origin;
}

export function getBlockEnvironment(state: StateBlock): BlockEnvironment {
  return state.env as BlockEnvironment;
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

export function getIndent(state: StateBlock, line: number): number {
  return state.sCount[line] ?? 0;
}

/** Returns the indentation of `line` relative to its container. */
export function getRelativeIndent(state: StateBlock, line: number): number {
  return getIndent(state, line) - state.blkIndent;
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

/**
 * Returns the index by which markup that starts on `line` must end. It is after
 * the window if the container of the line reaches the end of the window. Only a
 * script or style sheet may exceed `MAX_MARKUP_LENGTH`, since it must not show.
 */
export function getMarkupLimit(
  state: StateBlock,
  line: number,
  endLine: number,
): number {
  const { resumeLine, scanner } = getBlockEnvironment(state);
  const lineEnd = getLineEnd(state, line);
  if (line < resumeLine) {
    return lineEnd;
  }
  const containerEnd = getLineEnd(state, endLine - 1);
  const maxLength = SCRIPT_LINE_PATTERN.test(getLineText(state, line))
    ? Infinity
    : MAX_MARKUP_LENGTH;
  return Math.min(
    containerEnd + 1 >= state.src.length ? scanner.text.length : containerEnd,
    Math.max(lineEnd, getLineStart(state, line) + maxLength),
  );
}

/**
 * Returns whether markup from `line` to the index `end` fits in the window. If
 * it does not, the line is left to a later window.
 */
export function fitsInWindow(
  state: StateBlock,
  line: number,
  end: number,
): boolean {
  if (end <= state.src.length) {
    return true;
  }
  const environment = getBlockEnvironment(state);
  environment.undecidedLine = Math.min(environment.undecidedLine, line);
  return false;
}
