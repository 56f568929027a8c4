import { getComponentModel } from '../../documents/components/getComponentModel';
import type { TabsModel } from '../../documents/components/models';
import type { BlockNode } from '../../documents/types';

/** The tabs and disclosures that the reader has chosen. */
export interface Choices {
  tabLabelsByGroupId: Map<string, string>;
  tabIndexesByKey: Map<string, number>;
  openStatesByKey: Map<string, boolean>;
}

export function createChoices(): Choices {
  return {
    tabLabelsByGroupId: new Map(),
    tabIndexesByKey: new Map(),
    openStatesByKey: new Map(),
  };
}

export function getSelectedTabIndex(
  choices: Choices,
  key: string,
  { groupId, tabs, defaultIndex }: TabsModel,
): number {
  const groupLabel = choices.tabLabelsByGroupId.get(groupId);
  const ownIndex = choices.tabIndexesByKey.get(key) ?? defaultIndex;
  const groupIndex = tabs.findIndex(tab => tab.label === groupLabel);
  // `ownIndex` distinguishes between tabs with equal labels.
  return groupIndex === -1 || tabs[ownIndex]?.label === groupLabel
    ? ownIndex
    : groupIndex;
}

export function setSelectedTabIndex(
  choices: Choices,
  key: string,
  { groupId, tabs }: TabsModel,
  index: number,
): void {
  choices.tabIndexesByKey.set(key, index);
  choices.tabLabelsByGroupId.set(groupId, tabs[index]?.label ?? '');
}

function isInitiallyOpen(node: BlockNode): boolean {
  if (node.type === 'html') {
    return node.name !== 'details' || 'open' in node.attributes;
  }
  const model = node.type === 'component' ? getComponentModel(node) : null;
  if (model?.kind === 'callout') {
    return !model.isCollapsible || model.isOpen;
  }
  return model?.kind !== 'accordion' || model.isOpen;
}

/** True for every block that is not a closed accordion, callout or `<details>`. */
export function isBlockOpen(choices: Choices, node: BlockNode): boolean {
  return choices.openStatesByKey.get(node.key) ?? isInitiallyOpen(node);
}
