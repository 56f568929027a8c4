import type { StateBlock, StateInline, Token } from 'markdown-it';
import type { Prop } from '../types';

// The tokens that the app's rules add to those of markdown-it. Lines are
// markdown-it's: 0-based, with an exclusive end.

export interface Tag {
  kind: 'open' | 'close' | 'selfClosing';
  name: string;
  props: readonly Prop[];
  /** The tag as written. Absent when a dialect rule made the tag. */
  source?: string;
}

/** Turns `token` into a flat tag token. The tree builders nest such tokens. */
export function setTag(token: Token, tag: Tag): Token {
  token.type = 'tag';
  token.meta = { tag };
  return token;
}

/** Returns the tag of a `tag` or `element_open` token. */
export function getTag(token: Token): Tag {
  return token.meta?.tag as Tag;
}

export function pushTag(
  state: StateBlock,
  tag: Tag,
  startLine: number,
  endLine = startLine + 1,
): Token {
  const token = setTag(state.push('tag', '', 0), tag);
  token.map = [startLine, endLine];
  return token;
}

export function pushInlineTag(state: StateInline, tag: Tag): Token {
  return setTag(state.push('tag', '', 0), tag);
}

/** Opens an element whose end the calling rule knows. */
export function openElement(
  state: StateBlock,
  name: string,
  props: readonly Prop[],
  startLine: number,
): Token {
  const token = state.push('element_open', '', 1);
  token.meta = { tag: { kind: 'open', name, props } satisfies Tag };
  token.map = [startLine, startLine + 1];
  return token;
}

/** Closes the element of `openToken` before `state.line`. */
export function closeElement(state: StateBlock, openToken: Token): void {
  closeContainer(state, openToken, 'element_close');
}

/** Opens a region of nested parsing that adds no node to the tree. */
export function openGroup(state: StateBlock, startLine: number): Token {
  const token = state.push('group_open', '', 1);
  token.map = [startLine, startLine + 1];
  return token;
}

/** Closes the group of `openToken` before `state.line`. */
export function closeGroup(state: StateBlock, openToken: Token): void {
  closeContainer(state, openToken, 'group_close');
}

function closeContainer(state: StateBlock, openToken: Token, type: string) {
  const startLine = openToken.map?.[0] ?? 0;
  let endLine = state.line;
  while (endLine > startLine + 1 && state.isEmpty(endLine - 1)) {
    endLine--;
  }
  openToken.map = [startLine, endLine];
  state.push(type, '', -1).map = [endLine - 1, endLine];
}
