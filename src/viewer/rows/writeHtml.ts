import { toAlignment } from '../../documents/html/toAlignment';
import type { BlockNode, HtmlNode } from '../../documents/types';
import { createPlainSource } from './inlineSources';
import { addFrame, type RowWriter, type Scope } from './RowWriter';
import { writeDisclosure } from './writeContainers';

function writeDetails(writer: RowWriter, node: HtmlNode, scope: Scope) {
  const [firstChild, ...otherChildren] = node.children;
  const isSummary =
    firstChild?.type === 'html' && firstChild.name === 'summary';
  const [titleBlock, ...summaryBlocks] = isSummary ? firstChild.children : [];
  const hasTitle =
    titleBlock?.type === 'paragraph' || titleBlock?.type === 'heading';
  const disclosure = {
    title: hasTitle ? titleBlock : createPlainSource('Details'),
    blocks: hasTitle ? [...summaryBlocks, ...otherChildren] : node.children,
  };
  writeDisclosure(writer, node, disclosure, scope);
}

function getHtmlScope(
  { key, name, attributes }: HtmlNode,
  scope: Scope,
): Scope {
  switch (name) {
    case 'dt':
      return { ...scope, variant: 'title' };
    case 'dd':
      return addFrame(scope, key, { type: 'indent' });
    case 'figcaption':
    case 'caption':
      return { ...scope, variant: 'caption', alignment: 'center' };
    case 'figure':
    case 'center':
      return { ...scope, alignment: 'center' };
    default: {
      const alignment = toAlignment(attributes.align);
      return alignment ? { ...scope, alignment } : scope;
    }
  }
}

/** In an MkDocs card grid each list item is a card, with a rule below its title. */
function writeGridBlock(writer: RowWriter, block: BlockNode, scope: Scope) {
  if (block.type !== 'list') {
    writer.writeBlocks([block], scope);
    return;
  }
  for (const { key, children } of writer.listUnwrittenBlocks(
    block.children,
    scope,
  )) {
    writer.writeBlocks(
      children.filter(child => child.type !== 'thematicBreak'),
      addFrame(scope, key, { type: 'box' }, 'compact'),
    );
  }
}

/** The blocks of an `<a>` stay selectable, so a control below them follows it. */
function writeBlockLink(
  writer: RowWriter,
  { key, children, endLine }: HtmlNode,
  href: string,
  scope: Scope,
) {
  const boxScope = addFrame(scope, key, { type: 'box' }, 'compact');
  const model = { kind: 'link', href, label: 'Open', isButton: false } as const;
  writer.writeBlocks(children, boxScope);
  writer.writeRow(
    { type: 'link', model },
    { key, startLine: endLine, endLine },
    boxScope,
  );
}

export function writeHtml(
  writer: RowWriter,
  node: HtmlNode,
  scope: Scope,
): void {
  const { name, attributes, children } = node;
  const classNames = attributes.class?.split(' ') ?? [];
  if (name === 'details') {
    writeDetails(writer, node, scope);
  } else if (name === 'a' && attributes.href) {
    writeBlockLink(writer, node, attributes.href, scope);
  } else if (classNames.includes('grid') && classNames.includes('cards')) {
    for (const child of writer.listUnwrittenBlocks(children, scope)) {
      writeGridBlock(writer, child, scope);
    }
  } else {
    writer.writeBlocks(children, getHtmlScope(node, scope));
  }
}
