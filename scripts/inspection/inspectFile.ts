import path from 'node:path';
import { getDocumentKind } from '../../src/directories/fileTypes';
import { getComponentModel } from '../../src/documents/components/getComponentModel';
import type { ComponentModel } from '../../src/documents/components/models';
import { getCodeModel } from '../../src/documents/dialects/code/getCodeModel';
import {
  getInlineText,
  getVisibleText,
} from '../../src/documents/getVisibleText';
import { parseInlineContent } from '../../src/documents/inline/getInlineNodes';
import { parseDocument } from '../../src/documents/parseDocument';
import { readDocumentMetadata } from '../../src/documents/readDocumentMetadata';
import type { BlockNode, ComponentNode } from '../../src/documents/types';
import { walkBlocks } from '../../src/documents/walkBlocks';
import { readDiskText } from './diskFolderAccess';

type BlockSummary = Pick<BlockNode, 'type' | 'startLine' | 'endLine'> & {
  text: string;
};

/** Lists the text that a component shows besides its children. */
function listModelTexts(
  model: ComponentModel,
  node: ComponentNode,
): (string | null)[] {
  const renderText = (markdown: string | null) =>
    markdown && getInlineText(parseInlineContent(markdown, node.origin));
  switch (model.kind) {
    case 'accordion':
    case 'card':
    case 'section':
      return [model.title, model.description].map(renderText);
    case 'callout':
      return [renderText(model.title)];
    case 'badge':
    case 'link':
      return node.children.length === 0 ? [model.label] : [];
    case 'field':
      return [model.name, model.type, model.description];
    case 'fieldList':
      return model.fields.flatMap(field =>
        listModelTexts({ kind: 'field', ...field }, node),
      );
    case 'frame':
      return [model.title, model.caption].map(renderText);
    case 'generatedBlock':
      return [getBlockText(model.node)];
    case 'placeholder':
      return [
        `Component: <${model.tag}>`,
        ...model.props.map(({ name, value }) => `${name} = ${value}`),
      ];
    case 'tabs':
      return model.tabs.map(tab => tab.label);
    default:
      return [];
  }
}

function getBlockText(node: BlockNode): string {
  switch (node.type) {
    case 'code':
      return getCodeModel(node)
        .lines.map(line => line.text)
        .join('\n');
    case 'component':
      return listModelTexts(getComponentModel(node), node)
        .filter(Boolean)
        .join('\n');
    default:
      return getVisibleText(node);
  }
}

export async function inspectFile(
  filePath: string,
): Promise<{ title: string | null; blocks: BlockSummary[] }> {
  const relPath = path.basename(filePath);
  const text = await readDiskText(path.dirname(filePath), relPath);
  const kind = getDocumentKind(relPath) ?? 'md';
  const blocks: BlockSummary[] = [];
  walkBlocks(parseDocument(text, { relPath, kind }).children, node => {
    const { type, startLine, endLine } = node;
    blocks.push({ type, startLine, endLine, text: getBlockText(node) });
  });
  return { title: readDocumentMetadata(text).title, blocks };
}
