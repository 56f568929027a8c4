import type { StateBlock } from 'markdown-it';
import { createProps } from '../../props';
import { pushTag } from '../../syntax/tokens';
import type { Prop } from '../../types';
import { parseAttributeList } from '../attributes';
import { DIALECT_ELEMENTS } from '../elementNames';
import { matchLine } from './matchLine';

const MARKER_PATTERN = /^(:{3,})\s*(?:([a-z][\w-]*)(.*))?$/i;

const INLINE_CLOSER_PATTERN = /\s:{3,}$/;

/** Reads `Title`, `[Title]` and either of them with `{attributes}`. */
function createContainerProps(type: string, suffix: string): Prop[] {
  const [, text = suffix, source = ''] = /^(.*)\{(.*)\}$/.exec(suffix) ?? [];
  const attributes = parseAttributeList(source);
  const label = (attributes ? text : suffix).trim();
  return createProps({
    type: type.toLowerCase(),
    title: attributes?.values.get('title') ?? label.replace(/^\[(.*)\]$/, '$1'),
    open: attributes?.values.has('open') ?? false,
    id: attributes?.id ?? undefined,
  });
}

/**
 * `:::tip Title` ... `:::`. Both lines become flat tags, so containers nest
 * in one pass, and a marker inside a fence is never seen.
 */
export function parseContainer(
  state: StateBlock,
  startLine: number,
  _endLine: number,
  isSilent: boolean,
): boolean {
  const match = matchLine(state, startLine, MARKER_PATTERN);
  if (!match || isSilent) {
    return match !== null;
  }
  const [, marker = '', type, suffix = ''] = match;
  // One closing line ends each enclosing container whose marker is not longer.
  const markerProps = createProps({ markerLength: marker.length });
  const name = DIALECT_ELEMENTS.container;
  if (type === undefined) {
    pushTag(state, { kind: 'close', name, props: markerProps }, startLine);
  } else {
    const label = suffix.replace(INLINE_CLOSER_PATTERN, '');
    const kind = label === suffix ? 'open' : 'selfClosing';
    const props = [...markerProps, ...createContainerProps(type, label)];
    pushTag(state, { kind, name, props }, startLine);
  }
  state.line = startLine + 1;
  return true;
}
