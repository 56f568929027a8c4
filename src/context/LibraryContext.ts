import { createContext } from 'react';
import type { Library } from '../folders/openLibrary';
import { useRequiredContext } from './useRequiredContext';

export const LibraryContext = createContext<Library | null>(null);

export function useLibrary(): Library {
  return useRequiredContext(LibraryContext, 'LibraryContext');
}
