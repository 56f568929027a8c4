import type { StateBlock } from 'markdown-it';
import { createProps } from '../../props';
import { DIALECT_ELEMENTS } from '../elementNames';
import { getBodyIndent, pushIndentedElement } from './indentedBody';
import { matchLine } from './matchLine';

const MARKER_PATTERN = /^(!!!|\?\?\?\+?) *(\p{L}[\p{L}\w-]*)(.*)$/u;

const LAYOUT_CLASSES_PATTERN = /^(\s+(inline|end|annotate)\b)+/;

/** MkDocs' `!!! tip "Title"`, and the collapsible `??? tip` and `???+ tip`. */
export function parseAdmonition(
  state: StateBlock,
  startLine: number,
  endLine: number,
  isSilent: boolean,
): boolean {
  const match = matchLine(state, startLine, MARKER_PATTERN);
  if (!match) {
    return false;
  }
  const [, marker, type = '', suffix = ''] = match;
  const label = suffix.replace(LAYOUT_CLASSES_PATTERN, '').trim();
  const quotedTitle = /^[\w -]*(["'])(.*)\1$/.exec(label)?.[2];
  const isProse =
    label !== '' &&
    quotedTitle === undefined &&
    getBodyIndent(state, startLine, endLine) <= 0;
  if (isProse || isSilent) {
    return !isProse;
  }
  const props = createProps({
    type: type.toLowerCase(),
    title: quotedTitle ?? label,
    collapsible: marker !== '!!!',
    open: marker === '???+',
  });
  const name = DIALECT_ELEMENTS.admonition;
  pushIndentedElement(state, name, props, startLine, endLine);
  return true;
}
