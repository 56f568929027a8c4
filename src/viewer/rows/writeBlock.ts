import type { CalloutTone } from '../../documents/components/models';
import type {
  AlertKind,
  AlertNode,
  BlockNode,
  ListNode,
} from '../../documents/types';
import { getHeadingVariant } from '../inline/textVariants';
import { createMarkdownSource } from './inlineSources';
import { addFrame, type RowWriter, type Scope } from './RowWriter';
import { writeComponent } from './writeComponent';
import { writeCallout } from './writeContainers';
import { writeHtml } from './writeHtml';
import {
  createParagraph,
  writeCode,
  writeDiagram,
  writeTable,
} from './writeLeaves';

const ALERTS: Record<AlertKind, { tone: CalloutTone; title: string }> = {
  note: { tone: 'note', title: 'Note' },
  tip: { tone: 'tip', title: 'Tip' },
  important: { tone: 'important', title: 'Important' },
  warning: { tone: 'warning', title: 'Warning' },
  caution: { tone: 'danger', title: 'Caution' },
};

/** Writes an empty row for a container without content, to show its marker. */
function writeMarkedBody(writer: RowWriter, node: BlockNode, scope: Scope) {
  const rowCount = writer.rows.length;
  writer.writeBlocks(node.children, scope);
  if (writer.rows.length === rowCount) {
    writer.writeRow(createParagraph([], scope), node, scope);
  }
}

function writeList(writer: RowWriter, list: ListNode, scope: Scope) {
  const depth = scope.frames.filter(({ type }) => type === 'listItem').length;
  const digitCount = String(
    (list.start ?? 0) + list.children.length - 1,
  ).length;
  for (const node of writer.listUnwrittenBlocks(list.children, scope)) {
    if (node.type === 'listItem') {
      const frame = { type: 'listItem', node, depth, digitCount } as const;
      writeMarkedBody(writer, node, addFrame(scope, node.key, frame));
    } else {
      writeBlock(writer, node, scope);
    }
  }
}

function writeAlert(writer: RowWriter, node: AlertNode, scope: Scope) {
  const { tone, title } = ALERTS[node.alertKind];
  const source = createMarkdownSource(node.title ?? title, node.origin);
  writeCallout(writer, node, { tone, title: source }, scope);
}

export function writeBlock(
  writer: RowWriter,
  node: BlockNode,
  scope: Scope,
): void {
  switch (node.type) {
    case 'paragraph':
      return writer.writeRow(createParagraph(node, scope), node, scope);
    case 'heading': {
      const alignment = node.alignment ?? scope.alignment;
      const variant =
        scope.variant === 'title' ? 'title' : getHeadingVariant(node.level);
      const content = { source: node, variant, alignment };
      return writer.writeRow({ type: 'heading', ...content }, node, scope);
    }
    case 'code':
      return writeCode(writer, node, scope);
    case 'table':
      return writeTable(writer, node, scope);
    case 'math':
      return writer.writeRow({ type: 'math', node }, node, scope);
    case 'diagram':
      return writeDiagram(writer, node, scope);
    case 'thematicBreak':
      return writer.writeRow({ type: 'divider' }, node, scope);
    case 'list':
      return writeList(writer, node, scope);
    case 'alert':
      return writeAlert(writer, node, scope);
    case 'component':
      return writeComponent(writer, node, scope);
    case 'blockquote': {
      const quoteScope = addFrame(scope, node.key, { type: 'quote' }, 'quote');
      return writer.writeBlocks(node.children, quoteScope);
    }
    case 'footnote': {
      const frame = { type: 'footnote', node } as const;
      const footnoteScope = addFrame(scope, node.key, frame, 'secondary');
      return writeMarkedBody(writer, node, footnoteScope);
    }
    case 'html':
      return writeHtml(writer, node, scope);
    case 'listItem':
    case 'tableRow':
    case 'tableCell':
      return writer.writeBlocks(node.children, scope);
  }
}
