declare module 'markdown-it-deflist' {
  import type { MarkdownIt } from 'markdown-it';

  export default function addDefinitionLists(markdown: MarkdownIt): void;
}

declare module 'markdown-it-emoji/lib/data/full.mjs' {
  const emojiByName: Readonly<Record<string, string>>;
  export default emojiByName;
}
