import type { StateBlock } from 'markdown-it';
import { createProps } from '../../props';
import { DIALECT_ELEMENTS } from '../elementNames';
import { pushIndentedElement } from './indentedBody';
import { matchLine } from './matchLine';

const MARKER_PATTERN = /^===([!+]{0,2}) +(["'])(.*)\2$/;

/** MkDocs' `=== "Label"`. `===+` selects the tab, and `===!` starts a new group. */
export function parseContentTab(
  state: StateBlock,
  startLine: number,
  endLine: number,
  isSilent: boolean,
): boolean {
  const match = matchLine(state, startLine, MARKER_PATTERN);
  if (!match || isSilent) {
    return match !== null;
  }
  const [, flags = '', , label = ''] = match;
  const props = createProps({
    label,
    default: flags.includes('+'),
    startsGroup: flags.includes('!'),
  });
  pushIndentedElement(state, DIALECT_ELEMENTS.tab, props, startLine, endLine);
  return true;
}
