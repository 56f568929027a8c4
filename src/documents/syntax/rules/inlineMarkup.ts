import type { StateInline } from 'markdown-it';
import { getOrigin } from '../environment';
import { MarkupScanner } from '../MarkupScanner';
import { pushInlineTag } from '../tokens';

const scanners = new WeakMap<StateInline, MarkupScanner>();

function getScanner(state: StateInline): MarkupScanner {
  const scanner =
    scanners.get(state) ??
    new MarkupScanner(state.src, getOrigin(state.env).kind, state.md);
  scanners.set(state, scanner);
  return scanner;
}

function parseInlineMarkup(state: StateInline, isSilent: boolean): boolean {
  const { src, pos } = state;
  const markup = getScanner(state).scanMarkup(pos, state.posMax);
  if (!markup) {
    return false;
  }
  if (!isSilent && markup.type === 'tag') {
    pushInlineTag(state, markup.tag);
  } else if (!isSilent) {
    state.push(markup.type, '', 0).content = src.slice(pos, markup.end);
  }
  state.pos = markup.end;
  return true;
}

/** A tag, a comment or a removed element inside a line of text. */
export function parseInlineTag(state: StateInline, isSilent: boolean): boolean {
  return state.src[state.pos] === '<' && parseInlineMarkup(state, isSilent);
}

/** An MDX expression or comment inside a line of text. */
export function parseInlineExpression(
  state: StateInline,
  isSilent: boolean,
): boolean {
  return state.src[state.pos] === '{' && parseInlineMarkup(state, isSilent);
}
