import type { StateBlock, Token } from 'markdown-it';
import { MAX_MARKUP_LENGTH, MAX_NESTING_DEPTH } from '../limits';
import { getBlockEnvironment, getLineStart } from './environment';
import { getTag } from './tokens';

// Block rules need to know which tags are open before the tree exists. Each
// tag token records the names that are open after it, so a slice can resume.

/** A lone `<T>` in Markdown must not turn off indented code for the rest of the file. */
function isLoneTag(state: StateBlock, name: string, line: number): boolean {
  const { origin, scanner, openTagNames } = getBlockEnvironment(state);
  const start = getLineStart(state, line);
  return (
    origin.kind === 'md' &&
    openTagNames.length === 0 &&
    scanner.search.findClosingTagEnd(name, start, start + MAX_MARKUP_LENGTH) < 0
  );
}

/** Updates the open tags for a `tag` token of the block that starts on `line`. */
export function trackTag(state: StateBlock, token: Token, line: number): void {
  const environment = getBlockEnvironment(state);
  // The lines before `resumeLine` were tracked in an earlier window.
  if (line < environment.resumeLine) {
    return;
  }
  const names = environment.openTagNames;
  const tag = getTag(token);
  if (tag.kind === 'close' && names.includes(tag.name)) {
    environment.openTagNames = names.slice(0, names.lastIndexOf(tag.name));
  } else if (
    tag.kind === 'open' &&
    names.length < MAX_NESTING_DEPTH &&
    !isLoneTag(state, tag.name, line)
  ) {
    environment.openTagNames = names.concat(tag.name);
  }
  token.meta = { tag, openTagNames: environment.openTagNames };
}

/** Returns the tags that are open before `tokens[endIndex]`, or null if no token has changed them. */
export function findOpenTagNames(
  tokens: readonly Token[],
  endIndex: number,
): readonly string[] | null {
  for (let index = endIndex - 1; index >= 0; index--) {
    const names = tokens[index]?.meta?.openTagNames;
    if (names) {
      return names as readonly string[];
    }
  }
  return null;
}
