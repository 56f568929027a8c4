import type { Nodes } from 'mdast';
import remarkFrontmatter from 'remark-frontmatter';
import remarkGfm from 'remark-gfm';
import remarkMath from 'remark-math';
import remarkMdx from 'remark-mdx';
import remarkParse from 'remark-parse';
import { unified } from 'unified';
import { getTagCategory } from '../../src/documents/html/tagNames';
import { getInlineNodes } from '../../src/documents/inline/getInlineNodes';
import { parseDocument } from '../../src/documents/parseDocument';
import type { BlockNode, InlineNode, Prop } from '../../src/documents/types';
import type { CheckResult, Corpus, CorpusDocument } from './corpus';

// Both trees are reduced to one entry for each component, heading, fence,
// table, row, quote and list item. An entry has the path of enclosing entries
// and the start line; for a component, also the name and props.

const MIN_AGREEMENT_RATIO = 0.99;

const oracle = unified()
  .use(remarkParse)
  .use(remarkMdx)
  .use(remarkFrontmatter)
  .use(remarkGfm)
  .use(remarkMath);

const ENTRY_TYPES: Record<string, string> = {
  alert: 'blockquote',
  blockquote: 'blockquote',
  code: 'code',
  diagram: 'code',
  heading: 'heading',
  listItem: 'listItem',
  math: 'code',
  table: 'table',
  tableRow: 'tableRow',
};

/** The HTML elements that the app's tree has as one of `ENTRY_TYPES`. */
const HTML_ENTRY_TYPES: Record<string, string> = {
  blockquote: 'blockquote',
  li: 'listItem',
  pre: 'code',
  table: 'table',
  tr: 'tableRow',
};

/** MDX removes the indentation of a value that spans lines; the app keeps it. */
function describeProp(name: string, value: unknown): string {
  return `${name}=${String(value).replace(/\s+/g, '')}`;
}

function describeOracleNode(node: Nodes): {
  type: string | undefined;
  props?: string[];
} {
  if (node.type !== 'mdxJsxFlowElement' && node.type !== 'mdxJsxTextElement') {
    return { type: ENTRY_TYPES[node.type] };
  }
  const name = node.name ?? 'span';
  if (getTagCategory(name) !== 'component') {
    return { type: /^h[1-6]$/.test(name) ? 'heading' : HTML_ENTRY_TYPES[name] };
  }
  const props = node.attributes.map(attribute => {
    const { value } = attribute;
    const source = typeof value === 'object' ? (value?.value ?? true) : value;
    return describeProp('name' in attribute ? attribute.name : '', source);
  });
  return { type: `<${name}>`, props };
}

function listOracleEntries(node: Nodes, parentPath: string): string[] {
  const { type, props } = describeOracleNode(node);
  const entryPath = type ? `${parentPath}/${type}` : parentPath;
  const children = 'children' in node ? node.children : [];
  const entry = [
    entryPath,
    ...(props ?? []),
    `@${node.position?.start.line}`,
  ].join(' ');
  return [
    ...(type ? [entry] : []),
    ...children.flatMap(child => listOracleEntries(child, entryPath)),
  ];
}

function describeProps(props: readonly Prop[]): string[] {
  return props.map(prop =>
    describeProp(prop.name, prop.kind === 'literal' ? prop.value : prop.source),
  );
}

function listEntries(
  node: BlockNode | InlineNode,
  parentPath: string,
): string[] {
  const type = 'props' in node ? `<${node.name}>` : ENTRY_TYPES[node.type];
  const entryPath = type ? `${parentPath}/${type}` : parentPath;
  const children =
    node.type === 'paragraph' || node.type === 'heading'
      ? getInlineNodes(node)
      : node.children;
  const props = 'props' in node ? describeProps(node.props) : [];
  // An inline node has no line of its own.
  const position = 'startLine' in node ? `@${node.startLine}` : '@';
  return [
    ...(type ? [[entryPath, ...props, position].join(' ')] : []),
    ...children.flatMap(child => listEntries(child, entryPath)),
  ];
}

function parseWithOracle(text: string): Nodes | null {
  try {
    return oracle.parse(text);
  } catch {
    return null;
  }
}

/** Describes the first entry in which the two parsers differ, if any. */
function findDifference(
  { text, relPath, absolutePath }: CorpusDocument,
  oracleTree: Nodes,
): string | null {
  const expectedEntries = listOracleEntries(oracleTree, '');
  const document = parseDocument(text, {
    relPath,
    kind: 'mdx',
    hasDialects: false,
  });
  const entries = document.children.flatMap(node => listEntries(node, ''));
  const entryCount = Math.max(entries.length, expectedEntries.length);
  for (let index = 0; index < entryCount; index++) {
    const entry = entries[index] ?? 'nothing';
    const expectedEntry = expectedEntries[index] ?? 'nothing';
    if (
      entry !== expectedEntry &&
      entry !== expectedEntry.replace(/\d+$/, '')
    ) {
      return `${absolutePath}: ${entry.slice(-200)}, expected ${expectedEntry.slice(-200)}`;
    }
  }
  return null;
}

/** Compares the tree with that of whole-document remark-mdx, on each file that it accepts. */
export default function checkDifferential({ sites }: Corpus): CheckResult {
  const documents = sites
    .flatMap(site => site.documents)
    .filter(({ kind }) => kind === 'mdx');
  const differences: string[] = [];
  let acceptedCount = 0;
  for (const document of documents) {
    const oracleTree = parseWithOracle(document.text);
    if (!oracleTree) {
      continue;
    }
    acceptedCount += 1;
    const difference = findDifference(document, oracleTree);
    if (difference) {
      differences.push(difference);
    }
  }
  const equalCount = acceptedCount - differences.length;
  const hasPassed = equalCount >= MIN_AGREEMENT_RATIO * acceptedCount;
  return {
    summary: [
      `${equalCount} of the ${acceptedCount} .mdx files that remark-mdx accepts agree (${documents.length} in total)`,
      ...(hasPassed ? differences : []),
    ].join('\n  '),
    failures: hasPassed ? [] : differences,
  };
}
