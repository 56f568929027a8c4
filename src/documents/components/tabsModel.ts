import {
  parseFenceInfo,
  type FenceInfo,
} from '../dialects/code/parseFenceInfo';
import { getInlineText } from '../getVisibleText';
import { parseInlineContent } from '../inline/getInlineNodes';
import { MAX_TAB_COUNT } from '../limits';
import { getPropValue, getStringProp } from '../props';
import type { BlockNode, ComponentNode } from '../types';
import { groupBlocks } from './groupBlocks';
import { readIncludeReference } from './includeReference';
import type { TabsModel, WrapperModel } from './models';
import {
  formatScalar,
  getChildText,
  getRenderer,
  hasFlag,
  readText,
  toArray,
  toRecord,
} from './readProps';

/** A label that the group declares, for the tab with `value` or its index. */
interface DeclaredTab {
  value: string | null;
  label: string | null;
}

function readTabValue(block: BlockNode): string | null {
  return block.type === 'component'
    ? formatScalar(getPropValue(block, 'value'))
    : null;
}

/** Reads `items={[...]}`, `values={[...]}` or a list of trigger elements. */
function listDeclaredTabs(node: ComponentNode): DeclaredTab[] {
  const items = getPropValue(node, 'items') ?? getPropValue(node, 'values');
  const triggers = node.children
    .filter(child => getRenderer(child) === 'tabLabel')
    .flatMap(list => list.children)
    .filter(child => child.type === 'component');
  return [
    ...toArray(items).map(item => ({
      value: formatScalar(toRecord(item).value ?? item),
      label: formatScalar(toRecord(item).label ?? item),
    })),
    ...triggers.map(trigger => ({
      value: readTabValue(trigger),
      label: getChildText(trigger) || null,
    })),
  ];
}

function readFence(block: BlockNode | undefined): FenceInfo {
  if (block?.type === 'component') {
    return parseFenceInfo(readIncludeReference(block)?.codeInfo ?? '');
  }
  return parseFenceInfo(block && 'info' in block ? block.info : '');
}

function readCodeLabel(block: BlockNode): string | null {
  const info = readFence(block);
  return info.tabLabel ?? info.title ?? (info.language || null);
}

function readLabel(
  block: BlockNode,
  index: number,
  declaredTabs: DeclaredTab[],
): string {
  if (block.type !== 'component' || getRenderer(block) !== 'tab') {
    return readCodeLabel(block) ?? `Tab ${index + 1}`;
  }
  const value = readTabValue(block);
  const declaredTab =
    value === null
      ? declaredTabs[index]
      : declaredTabs.find(tab => tab.value === value);
  const label =
    readText(block, 'title') ??
    declaredTab?.label ??
    value ??
    `Tab ${index + 1}`;
  // A label that is not a prop is Markdown, which a tab shows as plain text.
  return block.isJsx
    ? label
    : getInlineText(parseInlineContent(label, block.origin)).trim() || label;
}

function findDefaultIndex(node: ComponentNode, heads: BlockNode[]): number {
  const declaredIndex =
    getPropValue(node, 'defaultIndex') ?? getPropValue(node, 'defaultTabIndex');
  const defaultValue = getStringProp(node, 'defaultValue');
  const index = heads.findIndex(
    (head, headIndex) =>
      String(headIndex) === formatScalar(declaredIndex) ||
      readTabValue(head) === defaultValue ||
      (head.type === 'component' && hasFlag(head, 'default')),
  );
  return Math.max(index, 0);
}

function isCodeTab(block: BlockNode): boolean {
  return (
    block.type === 'code' ||
    block.type === 'diagram' ||
    getRenderer(block) === 'include'
  );
}

/** Fumadocs puts consecutive fences with one `tab` label in the same tab. */
function startsCodeTab(
  block: BlockNode,
  previous: BlockNode | undefined,
): boolean {
  const label = readFence(block).tabLabel;
  return (
    isCodeTab(block) &&
    (label === null || label !== readFence(previous).tabLabel)
  );
}

/** Whether `block` is a fence that has no title besides the label of its tab. */
function isPlainFence(block: BlockNode): boolean {
  const info = readFence(block);
  return block.type === 'code' && !(info.tabLabel && info.title);
}

/** A tab is selected by its label, so a repeated label gets a number. */
function numberRepeatedLabels(labels: string[]): string[] {
  const counts = new Map<string, number>();
  return labels.map(label => {
    const count = (counts.get(label) ?? 0) + 1;
    counts.set(label, count);
    return count === 1 ? label : `${label} (${count})`;
  });
}

/** A group of explicit tabs, or else of fences that are each a tab. */
export function createTabsModel(node: ComponentNode): TabsModel | WrapperModel {
  if (node.children.length > MAX_TAB_COUNT) {
    return { kind: 'wrapper' };
  }
  const blocks = node.children.filter(
    child => getRenderer(child) !== 'tabLabel',
  );
  const isTab = (block: BlockNode) => getRenderer(block) === 'tab';
  const { leadingBlocks, groups } = groupBlocks(
    blocks,
    blocks.some(isTab) ? isTab : startsCodeTab,
  );
  if (groups.length === 0) {
    return { kind: 'wrapper' };
  }
  const declaredTabs = listDeclaredTabs(node);
  const labels = numberRepeatedLabels(
    groups.map(({ head }, index) => readLabel(head, index, declaredTabs)),
  );
  const tabs = groups.map(({ head, tail, startLine, endLine }, index) => ({
    label: labels[index] ?? '',
    blocks: [
      ...(index === 0 ? leadingBlocks : []),
      ...(isTab(head) ? head.children : [head]),
      ...tail,
    ],
    startLine: (index === 0 ? leadingBlocks[0]?.startLine : null) ?? startLine,
    endLine,
  }));
  return {
    kind: 'tabs',
    groupId:
      getStringProp(node, 'groupId') ??
      getStringProp(node, 'syncKey') ??
      getStringProp(node, 'storageKey') ??
      labels.join('\n'),
    tabs,
    defaultIndex: findDefaultIndex(
      node,
      groups.map(group => group.head),
    ),
    isCodeGroup: blocks.length === tabs.length && blocks.every(isPlainFence),
  };
}
