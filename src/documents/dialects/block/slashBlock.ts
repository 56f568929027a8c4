import type { StateBlock } from 'markdown-it';
import { createProps } from '../../props';
import { pushTag } from '../../syntax/tokens';
import { DIALECT_ELEMENTS } from '../elementNames';
import { listOptionLines } from './indentedBody';
import { matchLine } from './matchLine';

const MARKER_PATTERN = /^\/{3,}(?: *([a-z][\w-]*)(?: *\|(.*))?)?$/;

function findOption(lines: string[], name: string): string | undefined {
  return lines
    .find(line => line.startsWith(`${name}:`))
    ?.slice(name.length + 1)
    .trim();
}

/** PyMdown's `/// tip | Title` ... `///`, with options on indented lines. */
export function parseSlashBlock(
  state: StateBlock,
  startLine: number,
  endLine: number,
  isSilent: boolean,
): boolean {
  const match = matchLine(state, startLine, MARKER_PATTERN);
  if (!match || isSilent) {
    return match !== null;
  }
  const [, type, title = ''] = match;
  const name = DIALECT_ELEMENTS.slashBlock;
  state.line = startLine + 1;
  if (type === undefined) {
    pushTag(state, { kind: 'close', name, props: [] }, startLine);
    return true;
  }
  const options = listOptionLines(state, startLine, endLine);
  const props = createProps({
    type:
      type === 'admonition' ? (findOption(options, 'type') ?? 'note') : type,
    title: title.trim(),
    open: findOption(options, 'open')?.toLowerCase() === 'true',
  });
  state.line += options.length;
  pushTag(state, { kind: 'open', name, props }, startLine, state.line);
  return true;
}
