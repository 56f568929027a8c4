import type { MarkdownIt, StateBlock, Token } from 'markdown-it';
import type { BlockEnvironment } from '../syntax/environment';
import { MarkupScanner } from '../syntax/MarkupScanner';
import type { Origin } from '../types';

/** Bounds the empty cells that markdown-it adds to short rows in one window. */
const MAX_PADDING_CELL_COUNT = 10_000;

interface WindowInput {
  /** The lines that reopen the enclosing containers. */
  prefixLines: readonly string[];
  text: string;
  /** `text` and the text after it, in which markup may end. */
  extendedText: string;
  openTagNames: readonly string[];
}

/** The result of the block pass over some lines. Lines count from its prefix. */
export interface LineWindow {
  lines: string[];
  tokens: Token[];
  environment: BlockEnvironment;
}

function getIndentWidth(indentation: string): number {
  if (!indentation.includes('\t')) {
    return indentation.length;
  }
  return [...indentation].reduce(
    (width, character) => width + (character === '\t' ? 4 - (width % 4) : 1),
    0,
  );
}

/**
 * Fills the line tables of `state`. Its constructor does the same a character
 * at a time, which on Hermes is a long task for one long line.
 */
function indexLines(
  state: StateBlock,
  source: string,
  lines: readonly string[],
) {
  let index = 0;
  state.src = source;
  state.lineMax = lines.length;
  for (let line = 0; line <= lines.length; line++) {
    const text = lines[line] ?? '';
    const indentLength = state.skipSpaces(index) - index;
    state.bMarks[line] = index;
    state.eMarks[line] = index + text.length;
    state.tShift[line] = indentLength;
    state.sCount[line] =
      indentLength > 0 ? getIndentWidth(text.slice(0, indentLength)) : 0;
    state.bsCount[line] = 0;
    index = Math.min(index + text.length + 1, source.length);
  }
}

export function tokenizeWindow(
  markdown: MarkdownIt,
  origin: Origin,
  { prefixLines, text, extendedText, openTagNames }: WindowInput,
): LineWindow {
  const prefix = [...prefixLines, ''].join('\n');
  const source = prefix + text;
  const lines = source.split('\n');
  if (source.endsWith('\n')) {
    lines.pop();
  }
  const environment: BlockEnvironment = {
    origin,
    scanner: new MarkupScanner(prefix + extendedText, origin.kind, markdown),
    resumeLine: prefixLines.length,
    openTagNames,
    undecidedLine: Infinity,
    tableCellBudget: MAX_PADDING_CELL_COUNT,
  };
  const tokens: Token[] = [];
  const state = new markdown.block.State('', markdown, environment, tokens);
  indexLines(state, source, lines);
  markdown.block.tokenize(state, 0, lines.length);
  return { lines, tokens, environment };
}
