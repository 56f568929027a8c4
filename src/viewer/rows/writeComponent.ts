import { getComponentModel } from '../../documents/components/getComponentModel';
import type { ComponentModel } from '../../documents/components/models';
import type { PartialContent } from '../../documents/partials/types';
import type { ComponentNode } from '../../documents/types';
import {
  createComponentSource,
  createPropImageNode,
  createMarkdownSource,
  createOptionalSource,
} from './inlineSources';
import { addFrame, type RowWriter, type Scope } from './RowWriter';
import {
  writeCallout,
  writeDisclosure,
  writeSteps,
  writeTabs,
  writeWithHeader,
} from './writeContainers';
import {
  writeCard,
  writeField,
  writeFigure,
  writeSection,
} from './writeEntries';
import { createParagraph, getHeaderSpan, writeFileTree } from './writeLeaves';

function writePartial(
  writer: RowWriter,
  node: ComponentNode,
  partial: PartialContent,
  scope: Scope,
) {
  if (partial.status === 'failed') {
    const { path, reason } = partial;
    writer.writeRow({ type: 'include', path, status: reason }, node, scope);
  } else {
    writer.writeBlocks(partial.blocks, {
      ...scope,
      relPath: partial.relPath,
      includeLine: scope.includeLine ?? node.startLine,
    });
  }
}

function writeModel(
  writer: RowWriter,
  node: ComponentNode,
  model: ComponentModel,
  scope: Scope,
): void {
  const { key, origin, children } = node;
  switch (model.kind) {
    case 'callout': {
      const title = createMarkdownSource(model.title, origin);
      const callout = { title, tone: model.tone, blocks: children };
      return model.isCollapsible
        ? writeDisclosure(writer, node, callout, scope)
        : writeCallout(writer, node, callout, scope);
    }
    case 'accordion': {
      const title = createMarkdownSource(model.title, origin);
      const description = createOptionalSource(model.description, origin);
      const disclosure = { title, description, blocks: children };
      return writeDisclosure(writer, node, disclosure, scope);
    }
    case 'tabs':
      return writeTabs(writer, node, model, scope);
    case 'steps':
      return writeSteps(writer, node, model, scope);
    case 'card':
      return writeCard(writer, node, model, scope);
    case 'frame':
      return writeFigure(writer, node, model, scope);
    case 'field':
      return writeField(writer, node, model, scope);
    case 'fieldList':
      return model.fields.forEach((field, index) => {
        const fieldNode = { ...node, key: `${key}:${index}`, children: [] };
        writeField(writer, fieldNode, field, scope);
      });
    case 'fileTree': {
      const { startLine, endLine } = getHeaderSpan(node, model.trailingBlocks);
      writeFileTree(writer, { key, startLine, endLine }, model.entries, scope);
      return writer.writeBlocks(model.trailingBlocks, scope);
    }
    case 'section':
      return writeSection(writer, node, model, scope);
    case 'placeholder': {
      const frame = { type: 'placeholder' } as const;
      const boxScope = addFrame(scope, key, frame, 'compact');
      return writeWithHeader(writer, node, { ...frame, model }, boxScope);
    }
    case 'badge':
      return writer.writeRow({ type: 'badge', model }, node, scope);
    case 'icon':
    case 'tooltip': {
      const source = createComponentSource(node);
      return writer.writeRow(createParagraph(source, scope), node, scope);
    }
    case 'image': {
      const source = [createPropImageNode(model)];
      const header = createParagraph(source, scope);
      return writeWithHeader(writer, node, header, scope);
    }
    case 'link':
      return writer.writeRow({ type: 'link', model }, node, scope);
    case 'contents':
      return writer.writeRow({ type: 'contents', model }, node, scope);
    case 'cardList':
      return writer.writeRow({ type: 'cardList' }, node, scope);
    case 'include': {
      const content = { type: 'include', path: model.path } as const;
      return writer.writeRow({ ...content, status: 'loading' }, node, scope);
    }
    case 'generatedBlock':
      return writer.writeBlocks([model.node], scope);
    case 'wrapper':
    case 'cardGroup':
      return writer.writeBlocks(children, scope);
  }
}

export function writeComponent(
  writer: RowWriter,
  node: ComponentNode,
  scope: Scope,
): void {
  const partial = writer.options.partials.get(node.key);
  if (partial) {
    writePartial(writer, node, partial, scope);
  } else {
    writeModel(writer, node, getComponentModel(node), scope);
  }
}
