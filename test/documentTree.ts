import { DocumentParser } from '../src/documents/DocumentParser';
import { getVisibleText } from '../src/documents/getVisibleText';
import { getInlineNodes } from '../src/documents/inline/getInlineNodes';
import { parseDocument } from '../src/documents/parseDocument';
import type {
  BlockNode,
  DocumentTree,
  InlineNode,
  ParseOptions,
} from '../src/documents/types';
import { walkBlocks } from '../src/documents/walkBlocks';

type Kind = ParseOptions['kind'];

export function parseText(text: string, kind: Kind = 'md') {
  return parseDocument(text, { relPath: `page.${kind}`, kind });
}

/** Parses with slices of `sliceLength` characters. Infinity gives one pass. */
export function parseInSlices(text: string, kind: Kind, sliceLength: number) {
  const parser = new DocumentParser(text, { relPath: `page.${kind}`, kind });
  while (!parser.document.isComplete) {
    parser.parseNextSlice(sliceLength);
  }
  return parser.document;
}

export function listBlocks(document: DocumentTree) {
  const blocks: BlockNode[] = [];
  walkBlocks(document.children, node => blocks.push(node));
  return blocks;
}

/** One string a block: indentation for depth, type or name, lines and text. */
export function describeBlocks(text: string, kind: Kind = 'md') {
  const descriptions: string[] = [];
  walkBlocks(parseText(text, kind).children, (node, ancestors) => {
    const label = 'name' in node ? `<${node.name}>` : node.type;
    const lines = `${node.startLine}-${node.endLine}`;
    descriptions.push(
      `${'  '.repeat(ancestors.length)}${label} ${lines} ${getVisibleText(node)}`.trimEnd(),
    );
  });
  return descriptions;
}

/** The inline nodes of the first paragraph. */
export function parseInline(text: string, kind: Kind = 'md') {
  const paragraph = listBlocks(parseText(text, kind)).find(
    node => node.type === 'paragraph',
  );
  return paragraph ? getInlineNodes(paragraph) : [];
}

function describeInlineNode(node: InlineNode): string {
  const children = node.children.map(describeInlineNode).join('');
  switch (node.type) {
    case 'text':
      return node.content;
    case 'styled':
      return `${node.style}(${children})`;
    case 'link':
    case 'image':
      return `${node.type}:${node.url}(${children})`;
    case 'inlineComponent':
      return `${node.name}(${children})`;
    case 'footnoteReference':
      return `footnote(${node.number})`;
    case 'lineBreak':
      return 'lineBreak()';
    default:
      return `${node.type}(${node.content})`;
  }
}

/** The first paragraph as text, with each other node written as `type(content)`. */
export function describeInline(text: string, kind: Kind = 'md') {
  return parseInline(text, kind).map(describeInlineNode).join('');
}
