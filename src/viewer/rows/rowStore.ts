import { createStore, type StoreApi } from 'zustand';
import type { PartialMap } from '../../documents/partials/types';
import type { DocumentTree } from '../../documents/types';
import type { LoadedImage } from '../inline/loadImage';
import { buildRows, rebuildBlocks, type RowInput } from './buildRows';
import { createChoices, setSelectedTabIndex } from './choices';
import type { TabGroup } from './types';

/** The rows of one open document, and the state that outlives a recycled row. */
interface RowState extends RowInput {
  /** The horizontal offset of each table and fence, by node key. */
  scrollOffsets: StoreApi<Record<string, number>>;
  approvedImageUrls: ReadonlySet<string>;
  /** Lets a row that mounts again take its final height at once. */
  loadedImages: Map<string, LoadedImage>;
}

export type RowStore = StoreApi<RowState>;

export function createRowStore(document: DocumentTree): RowStore {
  const store = createStore<RowState>(() => ({
    document,
    partials: new Map(),
    choices: createChoices(),
    rows: [],
    scrollOffsets: createStore(() => ({})),
    approvedImageUrls: new Set(),
    loadedImages: new Map(),
  }));
  updateRows(store, 1);
  return store;
}

/** Call it after each slice, with the result of `parseNextSlice`. */
export function updateRows(store: RowStore, changedLine: number): void {
  store.setState(state => ({ rows: buildRows(state, changedLine) }));
}

export function setPartials(store: RowStore, partials: PartialMap): void {
  if (partials.size > 0) {
    store.setState(state => ({
      partials,
      rows: buildRows({ ...state, partials }, 1),
    }));
  }
}

/** Also selects the tab with the same label in the other groups with this id. */
export function selectTab(
  store: RowStore,
  { key, model }: Pick<TabGroup, 'key' | 'model'>,
  index: number,
): void {
  const state = store.getState();
  setSelectedTabIndex(state.choices, key, model, index);
  store.setState({
    rows: rebuildBlocks(
      state,
      row => 'tabs' in row && row.tabs?.model.groupId === model.groupId,
    ),
  });
}

export function setDisclosureOpen(
  store: RowStore,
  key: string,
  isOpen: boolean,
): void {
  const state = store.getState();
  state.choices.openStatesByKey.set(key, isOpen);
  store.setState({
    rows: rebuildBlocks(
      state,
      row => row.type === 'disclosure' && row.nodeKey === key,
    ),
  });
}

export function approveImage(store: RowStore, url: string): void {
  store.setState(({ approvedImageUrls }) => ({
    approvedImageUrls: new Set(approvedImageUrls).add(url),
  }));
}
