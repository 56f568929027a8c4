import { keepPreviousData, useQuery } from '@tanstack/react-query';
import { useMemo } from 'react';
import { useLibrary } from '../context/LibraryContext';
import type { AssetFile } from '../database/entities';
import type { SiteRanks } from '../directories/tree';
import { getSiteOrder } from '../siteOrder/getSiteOrder';
import { isNavigationFile } from '../siteOrder/isNavigationFile';
import type { Library } from './openLibrary';
import { readFolderFile } from './readDocument';
import { useFolderFiles } from './useFolderFiles';

/** A navigation file that cannot be read contributes no order. */
async function readNavigationFiles(
  library: Library,
  folderId: string,
  files: AssetFile[],
) {
  const results = await Promise.allSettled(
    files.map(async ({ relPath }) => ({
      relPath,
      text: (await readFolderFile(library, folderId, relPath)).text,
    })),
  );
  return results.flatMap(result =>
    result.status === 'fulfilled' ? result.value : [],
  );
}

/** The site's order, empty when the folder declares none. Reads files only while `isEnabled`. */
export function useSiteRanks(
  folderId: string,
  isEnabled: boolean,
): SiteRanks | undefined {
  const library = useLibrary();
  const files = useFolderFiles(folderId).data;
  const inputs = useMemo(
    () =>
      files && isEnabled
        ? {
            documents: files.documents,
            navigationFiles: files.assets.filter(({ relPath }) =>
              isNavigationFile(relPath),
            ),
            positions: files.documents.flatMap(
              ({ sidebarPosition }) => sidebarPosition ?? [],
            ),
          }
        : undefined,
    [files, isEnabled],
  );
  const { data } = useQuery({
    queryKey: [
      'siteRanks',
      folderId,
      inputs?.navigationFiles,
      inputs?.positions,
      inputs?.documents.length,
    ],
    queryFn: async () =>
      getSiteOrder(
        inputs?.documents ?? [],
        await readNavigationFiles(
          library,
          folderId,
          inputs?.navigationFiles ?? [],
        ),
      ),
    enabled: inputs !== undefined,
    staleTime: Infinity,
    placeholderData: keepPreviousData,
  });
  return isEnabled ? data : undefined;
}
