import { getPropValue, getStringProp } from '../props';
import type { BlockNode } from '../types';
import { DIALECT_ELEMENTS } from './elementNames';

const { codeGroup, slashBlock, tab, tabs } = DIALECT_ELEMENTS;

/** Fumadocs' `tab="Label"`, and the bare `tab` of Docusaurus' tab-blocks plugin. */
const TAB_OPTION_PATTERN = /\btab=["'{]|^\S+ +tab( |$)/;

/** Returns the name of the element that wraps `node` and its like neighbours. */
export function getGroupName(node: BlockNode): string | null {
  if (node.type === 'code') {
    return TAB_OPTION_PATTERN.test(node.info) ? codeGroup : null;
  }
  if (node.type !== 'component') {
    return null;
  }
  switch (node.name) {
    case tab:
      return tabs;
    case slashBlock:
      return getStringProp(node, 'type') === 'tab' ? tabs : null;
    case 'include':
      return TAB_OPTION_PATTERN.test(getStringProp(node, 'meta') ?? '')
        ? codeGroup
        : null;
    default:
      return null;
  }
}

/** Whether `node` refuses to join the group of the node before it. */
export function startsGroup(node: BlockNode): boolean {
  return (
    node.type === 'component' && getPropValue(node, 'startsGroup') === true
  );
}
