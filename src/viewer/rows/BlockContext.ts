import { createContext, type ComponentRef, type RefObject } from 'react';
import type { View } from 'react-native';
import { useRequiredContext } from '../../context/useRequiredContext';
import type { Passage } from './marks';

export type ViewHandle = ComponentRef<typeof View>;

export interface MarkersHandle {
  /** A highlighted passage reports its view, so that its marker can align with it. */
  measurePassage: (passage: Passage, view: ViewHandle) => void;
}

/** What a row, a table cell or a file tree entry tells the content inside it. */
interface BlockScope {
  passage: Passage;
  /** The width that is left for content inside the frames or the cell. */
  columnWidth: number;
  /** The row's markers. The ref is empty while no note starts in the row. */
  markersRef: RefObject<MarkersHandle | null>;
}

export const BlockContext = createContext<BlockScope | null>(null);

export function useBlockScope(): BlockScope {
  return useRequiredContext(BlockContext, 'BlockContext');
}
