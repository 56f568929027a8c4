import { useMemo } from 'react';
import type { Folder } from '../../database/entities';
import { createLinkLookup, resolveImage } from '../../documents/links';
import type { FolderTree } from '../../folders/useFolderTree';
import type { FolderEnvironment } from '../rendered/RenderedView';
import { useOpenLink } from './useOpenLink';
import type { ViewerNavigation } from './useViewerNavigation';

/** Binds link and image resolution to the folder, and finds the open document's neighbours. */
export function useFolderLinks(
  folder: Folder,
  { documents, assets }: FolderTree,
  navigation: ViewerNavigation,
) {
  const lookup = useMemo(
    () =>
      createLinkLookup(
        documents,
        assets.map(asset => asset.relPath),
      ),
    [documents, assets],
  );
  const openLink = useOpenLink(lookup, navigation);
  const folderEnvironment = useMemo<FolderEnvironment>(
    () => ({
      folder,
      documents,
      resolveImage: (src, fromRelPath) =>
        resolveImage(lookup, fromRelPath, src),
      onLinkPress: openLink,
    }),
    [folder, documents, lookup, openLink],
  );

  const { relPath } = navigation.location;
  const index = useMemo(
    () => documents.findIndex(document => document.relPath === relPath),
    [documents, relPath],
  );
  return {
    lookup,
    folderEnvironment,
    previous: documents[index - 1],
    next: index === -1 ? undefined : documents[index + 1],
  };
}

export type FolderLinks = ReturnType<typeof useFolderLinks>;
