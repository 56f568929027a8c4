import type { MarkdownIt } from 'markdown-it';
import addDefinitionLists from 'markdown-it-deflist';
import { parseDialectBlock } from './block';
import { parseInlineAttributes } from './inline/attributeList';
import { removeCodeLanguages } from './inline/codeLanguage';
import { parseKeys } from './inline/keys';
import { parseMark } from './inline/mark';
import { parseShortcode } from './inline/shortcode';

export { getGroupName, startsGroup } from './getGroupName';
export { splitHeadingId } from './splitHeadingId';

/** A rule with these options needs no blank line before its marker. */
const INTERRUPTING_OPTIONS = {
  alt: ['paragraph', 'reference', 'blockquote', 'list'],
};

/** Adds the syntax of documentation frameworks that is not JSX. */
export function applyDialects(markdown: MarkdownIt): void {
  const blockRules = markdown.block.ruler;
  blockRules.before(
    'fence',
    'dialect',
    parseDialectBlock,
    INTERRUPTING_OPTIONS,
  );
  markdown.use(addDefinitionLists);

  const inlineRules = markdown.inline.ruler;
  inlineRules.before('expression', 'attribute_list', parseInlineAttributes);
  inlineRules.push('shortcode', parseShortcode);
  inlineRules.push('keys', parseKeys);
  inlineRules.push('mark', parseMark);
  markdown.core.ruler.after('inline', 'code_language', removeCodeLanguages);
}
