import { getComponentModel } from '../../documents/components/getComponentModel';
import type { PartialMap } from '../../documents/partials/types';
import type { BlockNode } from '../../documents/types';
import { findBlockPath, walkBlocks } from '../../documents/walkBlocks';
import { getSelectedTabIndex, isBlockOpen } from './choices';
import { selectTab, setDisclosureOpen, type RowStore } from './rowStore';

/** A line, and the blocks of the file that holds it. */
interface BlockLocation {
  blocks: BlockNode[];
  line: number;
}

/** Returns the including tags that lead to `partialPath`, then `line` in it. */
function findPartialLocations(
  blocks: BlockNode[],
  partials: PartialMap,
  partialPath: string,
  line: number,
): BlockLocation[] {
  let locations: BlockLocation[] = [];
  walkBlocks(blocks, node => {
    const partial = partials.get(node.key);
    if (locations.length > 0 || partial?.status !== 'loaded') {
      return;
    }
    const innerLocations =
      partial.relPath === partialPath
        ? [{ blocks: partial.blocks, line }]
        : findPartialLocations(partial.blocks, partials, partialPath, line);
    if (innerLocations.length > 0) {
      locations = [{ blocks, line: node.startLine }, ...innerLocations];
    }
  });
  return locations;
}

function openBlock(store: RowStore, node: BlockNode, line: number) {
  const { choices } = store.getState();
  const model = node.type === 'component' ? getComponentModel(node) : null;
  if (model?.kind === 'tabs') {
    const index = model.tabs.findIndex(
      tab => tab.startLine <= line && line <= tab.endLine,
    );
    if (index >= 0 && index !== getSelectedTabIndex(choices, node.key, model)) {
      selectTab(store, { key: node.key, model }, index);
    }
  } else if (
    !isBlockOpen(choices, node) &&
    line >= (node.children[0]?.startLine ?? Infinity)
  ) {
    setDisclosureOpen(store, node.key, true);
  }
}

/**
 * Opens the tabs and disclosures that hide `line` of the open file, or of the
 * included file `partialPath`. The store has the new rows on return.
 */
export function revealLine(
  store: RowStore,
  line: number,
  partialPath?: string,
): void {
  const { document, partials } = store.getState();
  const locations =
    partialPath === undefined
      ? [{ blocks: document.children, line }]
      : findPartialLocations(document.children, partials, partialPath, line);
  for (const location of locations) {
    for (const node of findBlockPath(location.blocks, location.line)) {
      openBlock(store, node, location.line);
    }
  }
}
