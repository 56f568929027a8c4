import type {
  CardModel,
  Field,
  FrameModel,
  SectionModel,
} from '../../documents/components/models';
import type { ComponentNode } from '../../documents/types';
import {
  createMarkdownSource,
  createOptionalSource,
  createPlainSource,
} from './inlineSources';
import { addFrame, type RowWriter, type Scope } from './RowWriter';
import type { EntryLabel, RowContent } from './types';
import { writeWithHeader } from './writeContainers';
import { createLabel, createParagraph, getHeaderSpan } from './writeLeaves';

/** Up to this many paragraphs are part of a card's one touch target. */
const MAX_CARD_PARAGRAPH_COUNT = 3;

export function writeCard(
  writer: RowWriter,
  node: ComponentNode,
  { title, description, href, icon, imageUrl }: CardModel,
  scope: Scope,
): void {
  const { key, children, origin } = node;
  const paragraphs = children.filter(child => child.type === 'paragraph');
  const isOneRow =
    paragraphs.length === children.length &&
    paragraphs.length <= MAX_CARD_PARAGRAPH_COUNT;
  const card: RowContent = {
    type: 'card',
    title: createOptionalSource(title, origin),
    body: [
      ...(description ? [createMarkdownSource(description, origin)] : []),
      ...(isOneRow ? paragraphs : []),
    ],
    href,
    icon,
    imageUrl,
  };
  const cardScope = addFrame(scope, key, { type: 'box' }, 'compact');
  if (isOneRow) {
    writer.writeRow(card, node, cardScope);
  } else if (title || description || href || imageUrl) {
    writeWithHeader(writer, node, card, cardScope);
  } else {
    writer.writeBlocks(children, cardScope);
  }
}

function listFieldLabels(field: Field): EntryLabel[] {
  const { type, labels, defaultValue, isRequired, isDeprecated } = field;
  const fieldLabels: (EntryLabel | false)[] = [
    type !== null && { label: type },
    ...labels.map(label => ({ label })),
    defaultValue !== null && { label: `default: ${defaultValue}` },
    isRequired && { label: 'required', tone: 'danger' },
    isDeprecated && { label: 'deprecated', tone: 'warning' },
  ];
  return fieldLabels.filter(label => label !== false);
}

export function writeField(
  writer: RowWriter,
  node: ComponentNode,
  field: Field,
  scope: Scope,
): void {
  const header: RowContent = {
    type: 'entry',
    title: createPlainSource(field.name),
    titleVariant: 'codeTitle',
    labels: listFieldLabels(field),
    description: createOptionalSource(field.description, node.origin),
  };
  const fieldScope = addFrame(scope, node.key, { type: 'entry' }, 'compact');
  writeWithHeader(writer, node, header, fieldScope);
}

export function writeSection(
  writer: RowWriter,
  node: ComponentNode,
  { title, description, labels }: SectionModel,
  scope: Scope,
): void {
  const header: RowContent = {
    type: 'entry',
    title: createMarkdownSource(title, node.origin),
    titleVariant: 'sectionTitle',
    labels: labels.map(label => ({ label })),
    description: createOptionalSource(description, node.origin),
  };
  const sectionScope = addFrame(scope, node.key, { type: 'entry' });
  writeWithHeader(writer, node, header, sectionScope);
}

export function writeFigure(
  writer: RowWriter,
  node: ComponentNode,
  { title, caption }: FrameModel,
  scope: Scope,
): void {
  const { key, origin, children, endLine } = node;
  const boxScope = addFrame(scope, key, { type: 'box' });
  if (title !== null) {
    const label = createLabel(createMarkdownSource(title, origin), 'caption');
    writer.writeRow(label, getHeaderSpan(node, children), boxScope);
  }
  writer.writeBlocks(children, boxScope);
  if (caption !== null) {
    const captionScope: Scope = {
      ...boxScope,
      variant: 'caption',
      alignment: 'center',
    };
    writer.writeRow(
      createParagraph(createMarkdownSource(caption, origin), captionScope),
      { key: `${key}:caption`, startLine: endLine, endLine },
      captionScope,
    );
  }
}
