import type {
  StepsModel,
  Tab,
  TabsModel,
  CalloutTone,
} from '../../documents/components/models';
import { parseFenceInfo } from '../../documents/dialects/code/parseFenceInfo';
import type { BlockNode } from '../../documents/types';
import { getSelectedTabIndex, isBlockOpen } from './choices';
import { createMarkdownSource } from './inlineSources';
import { addFrame, type RowWriter, type Scope } from './RowWriter';
import type { InlineSource, RowContent } from './types';
import { createLabel, getHeaderSpan, writeCode } from './writeLeaves';

/** Writes `header` for the opening lines of `node`, then the nested blocks. */
export function writeWithHeader(
  writer: RowWriter,
  node: BlockNode,
  header: RowContent,
  scope: Scope,
): void {
  writer.writeRow(header, getHeaderSpan(node, node.children), scope);
  writer.writeBlocks(node.children, scope);
}

export function writeCallout(
  writer: RowWriter,
  node: BlockNode,
  { tone, title }: { tone: CalloutTone; title: InlineSource },
  scope: Scope,
): void {
  writeWithHeader(
    writer,
    node,
    { type: 'calloutTitle', title, tone },
    addFrame(scope, node.key, { type: 'callout', tone }, 'compact'),
  );
}

interface Disclosure {
  title: InlineSource;
  description?: InlineSource | null;
  tone?: CalloutTone | null;
  blocks: readonly BlockNode[];
}

export function writeDisclosure(
  writer: RowWriter,
  node: BlockNode,
  { title, description = null, tone = null, blocks }: Disclosure,
  scope: Scope,
): void {
  const { key, startLine, endLine } = node;
  const isOpen = isBlockOpen(writer.options.choices, node);
  const frame = { type: 'disclosure', tone } as const;
  const bodyScope = addFrame(scope, key, frame, 'compact');
  const range = { relPath: scope.relPath, startLine, endLine };
  writer.writeRow(
    { ...frame, nodeKey: key, title, description, isOpen, range },
    getHeaderSpan(node, blocks),
    bodyScope,
  );
  if (isOpen) {
    writer.writeBlocks(blocks, bodyScope);
  } else {
    writer.skipClosedLines(endLine, scope);
  }
}

function isUntitledFence({ blocks }: Tab): boolean {
  const [block] = blocks;
  return (
    blocks.length === 1 &&
    block?.type === 'code' &&
    parseFenceInfo(block.info).title === null
  );
}

export function writeTabs(
  writer: RowWriter,
  node: BlockNode,
  model: TabsModel,
  scope: Scope,
): void {
  const { key, startLine, endLine } = node;
  const selectedIndex = getSelectedTabIndex(writer.options.choices, key, model);
  const tabs = { key, relPath: scope.relPath, model, selectedIndex };
  const hostLine = scope.includeLine ?? startLine;
  const tabScope = addFrame(scope, key, { type: 'tabs', node, hostLine });
  const blocks = model.tabs[selectedIndex]?.blocks ?? [];
  const previousEndLine = model.tabs[selectedIndex - 1]?.endLine ?? 0;
  const [firstBlock] = blocks;
  const isCodeGroup = model.isCodeGroup || model.tabs.every(isUntitledFence);
  if (isCodeGroup && firstBlock?.type === 'code') {
    writeCode(writer, firstBlock, tabScope, tabs);
  } else {
    const barSpan = { key, startLine, endLine: startLine };
    writer.writeRow({ type: 'tabs', tabs }, barSpan, tabScope);
    writer.skipClosedLines(previousEndLine, scope);
    writer.writeBlocks(blocks, tabScope);
  }
  writer.skipClosedLines(endLine, scope);
}

export function writeSteps(
  writer: RowWriter,
  node: BlockNode,
  { leadingBlocks, steps }: StepsModel,
  scope: Scope,
): void {
  writer.writeBlocks(leadingBlocks, scope);
  steps.forEach((step, index) => {
    const key = `${node.key}:step${index}`;
    const stepScope = addFrame(scope, key, {
      type: 'step',
      ordinal: step.ordinal,
      hasNext: index < steps.length - 1,
      hostLine: scope.includeLine ?? node.startLine,
    });
    const [firstBlock, ...otherBlocks] = step.blocks;
    if (step.title === null && firstBlock?.type === 'heading') {
      writer.writeBlocks([firstBlock], { ...stepScope, variant: 'title' });
      writer.writeBlocks(otherBlocks, stepScope);
      return;
    }
    if (step.title !== null) {
      writer.writeRow(
        createLabel(createMarkdownSource(step.title, node.origin), 'title'),
        getHeaderSpan({ ...step, key }, step.blocks),
        stepScope,
      );
    }
    writer.writeBlocks(step.blocks, stepScope);
  });
}
