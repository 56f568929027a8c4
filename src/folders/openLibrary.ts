import type { QueryClient } from '@tanstack/react-query';
import { openLibraryDatabase } from '../database/openLibraryDatabase';
import { SearchIndex } from '../search/SearchIndex';
import type { Services } from '../services';
import type { SqlDatabase } from '../services/sql';
import { FolderSync } from './FolderSync';

/** What the folder operations work with. */
export interface LibraryResources {
  services: Pick<Services, 'folderAccess' | 'databases' | 'hashText'>;
  queryClient: QueryClient;
  database: SqlDatabase;
  searchIndex: SearchIndex;
}

export interface Library extends LibraryResources {
  folderSync: FolderSync;
}

export async function openLibrary(
  services: LibraryResources['services'],
  queryClient: QueryClient,
): Promise<Library> {
  const resources = {
    services,
    queryClient,
    database: await openLibraryDatabase(services.databases),
    searchIndex: new SearchIndex(services.databases),
  };
  return { ...resources, folderSync: new FolderSync(resources) };
}
