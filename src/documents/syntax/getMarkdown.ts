import createMarkdownIt, { type MarkdownIt } from 'markdown-it';
import footnotePlugin from 'markdown-it-footnote';
import { applyDialects } from '../dialects';
import { MAX_NESTING_DEPTH } from '../limits';
import { alignFenceLines } from './rules/fenceIndent';
import { markFootnoteLine, parseFootnoteReference } from './rules/footnote';
import { parseIndentedBlock } from './rules/indentedBlock';
import { parseInlineExpression, parseInlineTag } from './rules/inlineMarkup';
import { parseInlineMath, parseMathBlock } from './rules/math';
import { parseModuleStatement } from './rules/moduleStatement';
import { parseTooDeepLine } from './rules/nestingLimit';
import { parseOversizedLine } from './rules/oversizedLine';
import { parseParagraph } from './rules/paragraph';
import { parseTagLine } from './rules/tagLine';

const INTERRUPTED_BLOCKS = ['paragraph', 'blockquote'];

/** Matches a part of every bare URL and email address. */
const LINK_SYNTAX_PATTERN = /@|\/\/|www\./i;

function addBlockRules({ block: { ruler } }: MarkdownIt) {
  ruler.before('table', 'nesting_limit', parseTooDeepLine);
  ruler.before('table', 'oversized_line', parseOversizedLine);
  ruler.before('code', 'fence_indent', alignFenceLines);
  ruler.before('code', 'indented_region', parseIndentedBlock);
  ruler.after('fence', 'module_statement', parseModuleStatement);
  ruler.after('fence', 'math_block', parseMathBlock, {
    alt: INTERRUPTED_BLOCKS,
  });
  ruler.after('fence', 'tag_line', parseTagLine, { alt: INTERRUPTED_BLOCKS });
  ruler.before('footnote_def', 'footnote_line', markFootnoteLine);
  ruler.at('paragraph', parseParagraph);
  ruler.disable(['html_block', 'lheading']);
}

function addInlineRules({ inline: { ruler } }: MarkdownIt) {
  ruler.after('autolink', 'tag', parseInlineTag);
  ruler.after('tag', 'expression', parseInlineExpression);
  ruler.at('footnote_ref', parseFootnoteReference);
  ruler.after('backticks', 'math_inline', parseInlineMath);
  ruler.disable(['html_inline', 'footnote_inline']);
}

/** GFM links "www.example.com", but not a bare name such as "README.md". */
function addWwwLinks({ linkify }: MarkdownIt) {
  linkify.add('www.', {
    validate: (text, index) => {
      const length = linkify.testSchemaAt(
        `//${text.slice(index, index + 2_000)}`,
        'http:',
        0,
      );
      return Math.max(length - '//'.length, 0);
    },
    normalize: match => {
      match.url = `http://${match.url}`;
    },
  });
}

/** On Hermes, linkify's patterns take longer than the inline parse itself. */
function skipTextWithoutLinks({ linkify }: MarkdownIt) {
  const hasLink = linkify.test.bind(linkify);
  linkify.test = text => LINK_SYNTAX_PATTERN.test(text) && hasLink(text);
}

function createMarkdown(hasDialects: boolean): MarkdownIt {
  const markdown = createMarkdownIt({
    linkify: true,
    // Above the app's own limit, which keeps the text that markdown-it drops.
    maxNesting: MAX_NESTING_DEPTH + 10,
  }).use(footnotePlugin);
  markdown.core.ruler.disable('footnote_tail');
  // The scheme allow-list applies when a token becomes a node.
  markdown.validateLink = () => true;
  const normalizeLink = markdown.normalizeLink.bind(markdown);
  markdown.normalizeLink = url =>
    url.startsWith('data:') ? url : normalizeLink(url);
  markdown
    .use(addBlockRules)
    .use(addInlineRules)
    .use(addWwwLinks)
    .use(skipTextWithoutLinks);
  return hasDialects ? markdown.use(applyDialects) : markdown;
}

const instances = new Map<boolean, MarkdownIt>();

/** Returns the shared parser, which is created on first use. */
export function getMarkdown(hasDialects: boolean): MarkdownIt {
  const markdown = instances.get(hasDialects) ?? createMarkdown(hasDialects);
  instances.set(hasDialects, markdown);
  return markdown;
}
