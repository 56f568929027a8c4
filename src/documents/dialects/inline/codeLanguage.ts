import type { StateCore } from 'markdown-it';

/** Shiki's `code{:js}`, and MkDocs' `#!js code` (which is not a shebang). */
const LANGUAGE_PATTERN = /(.)\{:\.?[\w.-]{1,40}\}$|^#!\w{1,20} (?=.)/;

/** Removes the highlighting hint from inline code. */
export function removeCodeLanguages(state: StateCore): void {
  for (const token of state.tokens.flatMap(block => block.children ?? [])) {
    if (token.type === 'code_inline') {
      token.content = token.content.replace(LANGUAGE_PATTERN, '$1');
    }
  }
}
