import type { HLJSApi, Language } from 'highlight.js';
import bash from 'highlight.js/lib/languages/bash';

/** Adds commands and options, of which most shell snippets in documentation consist. */
export function createBashGrammar(hljs: HLJSApi): Language {
  const grammar = bash(hljs);
  return {
    ...grammar,
    contains: [
      ...grammar.contains,
      { scope: 'built_in', match: /^[a-z][\w.-]*(?= |$)/ },
      { scope: 'keyword', match: / --?[a-z][\w-]*/ },
    ],
  };
}
