import type { HLJSApi, Language } from 'highlight.js';
import markdown from 'highlight.js/lib/languages/markdown';

/** Adds front matter, whose last line would otherwise read as a heading. */
export function createMarkdownGrammar(hljs: HLJSApi): Language {
  const grammar = markdown(hljs);
  return {
    ...grammar,
    contains: [
      { begin: /^---\n(?=[\w-]+:)/, end: /^---$/, subLanguage: 'yaml' },
      ...grammar.contains,
    ],
  };
}
