import type { StateBlock } from 'markdown-it';
import { getLineStart } from '../../syntax/environment';
import { parseAdmonition } from './admonition';
import { parseApiReference } from './apiReference';
import { parseContainer } from './container';
import { parseContentTab } from './contentTab';
import { parseDefinition } from './definition';
import { parseLineElement } from './lineElements';
import { parseMdxCodeBlock } from './mdxCodeBlock';
import { parseSlashBlock } from './slashBlock';

type BlockRule = typeof parseDialectBlock;

/** The rules to try, in order, by the first character of a line. */
const RULES_BY_CHARACTER: Partial<Record<string, BlockRule[]>> = {
  ':': [parseApiReference, parseContainer, parseLineElement, parseDefinition],
  '/': [parseSlashBlock],
  '!': [parseAdmonition],
  '?': [parseAdmonition],
  '=': [parseContentTab],
  '[': [parseLineElement],
  '<': [parseLineElement],
  '-': [parseLineElement],
  '*': [parseLineElement],
  '`': [parseMdxCodeBlock],
  '~': [parseMdxCodeBlock],
};

/** markdown-it calls every rule for every block, so the dialects share one. */
export function parseDialectBlock(
  state: StateBlock,
  startLine: number,
  endLine: number,
  isSilent: boolean,
): boolean {
  const character = state.src.charAt(getLineStart(state, startLine));
  return (
    RULES_BY_CHARACTER[character]?.some(rule =>
      rule(state, startLine, endLine, isSilent),
    ) ?? false
  );
}
