import { createContext } from 'react';
import { useRequiredContext } from '../../context/useRequiredContext';
import type { DocumentFile, Folder } from '../../database/entities';
import type { ImageTarget } from '../../documents/links';
import type { Marks, MarkStore, Passage } from './marks';
import type { RowStore } from './rowStore';

/** What the rows need from their screen. A new value re-renders every mounted row. */
export interface RenderEnvironment {
  rowStore: RowStore;
  marks: MarkStore;
  folder: Folder;
  /** The documents of the folder, for generated card lists. */
  documents: readonly DocumentFile[];
  /** 1 is 100%. */
  textScale: number;
  listWidth: number;
  resolveImage: (src: string, fromRelPath: string) => ImageTarget;
  /** `href` is relative to `origin.relPath`. */
  onLinkPress: (href: string, origin: Passage) => void;
  onPassageLongPress: (passage: Passage) => void;
  onPassagePress: (passage: Passage) => void;
  onMarkerPress: (noteIds: string[]) => void;
}

export const RenderContext = createContext<RenderEnvironment | null>(null);

export function useRenderEnvironment(): RenderEnvironment {
  return useRequiredContext(RenderContext, 'RenderContext');
}

// The marks have a context each, so that a change re-renders only its readers.
// A context also costs less to mount than a store subscription for each passage.
export const SelectionContext = createContext<Marks['selection']>(null);
export const NotesContext = createContext<Marks['notes']>([]);
export const MatchContext = createContext<Marks['match']>(null);
