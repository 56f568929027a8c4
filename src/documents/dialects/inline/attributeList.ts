import type { StateInline } from 'markdown-it';
import { getOrigin } from '../../syntax/environment';
import { isDistinctiveList, parseAttributeList } from '../attributes';
import { matchInline } from './matchInline';

const BRACES_PATTERN = /\{([^{}\n]{1,300})\}/y;

const ELEMENT_TYPES = ['link_close', 'image', 'code_inline', 'tag'];

/**
 * Hides `{ .class key="value" }` after an inline element or at the end of a
 * line. An image keeps the attributes, for its size.
 */
export function parseInlineAttributes(
  state: StateInline,
  isSilent: boolean,
): boolean {
  const [source, content = ''] = matchInline(state, BRACES_PATTERN) ?? [];
  const list = source === undefined ? null : parseAttributeList(content);
  if (source === undefined || !list) {
    return false;
  }
  const endOffset = state.pos + source.length;
  const previous = state.pending ? null : state.tokens[state.tokens.length - 1];
  const isAfterElement = ELEMENT_TYPES.includes(previous?.type ?? '');
  const isAttached =
    isAfterElement ||
    /[*_]/.test(state.src.charAt(state.pos - 1)) ||
    // A number such as `{#12}` or `{.5}` after text is prose.
    (/^\n?$/.test(state.src.charAt(endOffset)) && !/^[.#]\d+$/.test(content));
  // In MDX, `{width=1}` is an expression; in Markdown, `{name}` is prose.
  const hasValues =
    getOrigin(state.env).kind === 'md' &&
    (isAfterElement || content.startsWith(':')) &&
    content.includes('=');
  if (!isAttached || !(hasValues || isDistinctiveList(list))) {
    return false;
  }
  if (!isSilent && previous?.type === 'image') {
    list.values.forEach((value, name) => {
      if (name === 'width' || name === 'height') {
        previous.attrSet(name, value);
      }
    });
  }
  state.pos = endOffset;
  return true;
}
