import { skipToken, useQuery } from '@tanstack/react-query';
import { useStore } from 'zustand';
import { queryKeys } from '../../context/queryClient';
import { useIsConnected, useServices } from '../../context/ServicesContext';
import { useSnackbar } from '../../context/SnackbarContext';
import type { ImageTarget, ResolutionFailure } from '../../documents/links';
import type { ImageNode } from '../../documents/types';
import { useRenderQueue } from '../../graphics/GraphicsContext';
import { hasErrorCode } from '../../services/folderAccess';
import { useSettings } from '../../settings/useSettings';
import { useTheme } from '../../theme';
import { useBlockScope } from '../rows/BlockContext';
import { useRenderEnvironment } from '../rows/RenderContext';
import { approveImage } from '../rows/rowStore';
import { loadImage, type LoadedImage } from './loadImage';

/** Why an image does not show, and what the reader can do about it. */
interface ImageNotice {
  status: 'notice';
  /** The host or the path. */
  location: string;
  message: string;
  onPress?: () => void;
}

type ImageState =
  | { status: 'hidden' | 'loading' }
  | { status: 'loaded'; image: LoadedImage }
  | ImageNotice;

const FAILURE_MESSAGES: Record<ResolutionFailure['type'], string> = {
  blocked: 'This kind of image address is not allowed',
  outside: 'Image is outside this folder',
  ambiguous: 'Several images match this path',
  unresolved: 'Image not found in this folder',
};

function isFailure(target: ImageTarget): target is ResolutionFailure {
  return target.type in FAILURE_MESSAGES;
}

function getLocation(target: ImageTarget): string {
  switch (target.type) {
    case 'asset':
      return target.relPath;
    case 'remote':
      return target.host;
    case 'embedded':
    case 'blocked':
      return '';
    default:
      return target.path;
  }
}

function useImageQuery(target: ImageTarget, isEnabled: boolean) {
  const { folder, rowStore } = useRenderEnvironment();
  const { folderAccess } = useServices();
  const queue = useRenderQueue();
  const { loadedImages } = rowStore.getState();
  const imageKey = JSON.stringify(target);
  const sources = { folderAccess, bookmark: folder.bookmark, queue };
  return useQuery({
    queryKey: [...queryKeys.fileContents(folder.id), 'image', imageKey],
    queryFn:
      isEnabled && !isFailure(target)
        ? async () => {
            const image = await loadImage(target, sources);
            loadedImages.set(imageKey, image);
            return image;
          }
        : skipToken,
    initialData: loadedImages.get(imageKey),
    staleTime: Infinity,
    structuralSharing: false,
  });
}

/** A remote image loads only with the reader's approval and a connection. */
export function useImage(node: ImageNode): ImageState {
  const { rowStore, resolveImage } = useRenderEnvironment();
  const { allowRemoteImages } = useSettings();
  const { isDark } = useTheme();
  const isConnected = useIsConnected();
  const showMessage = useSnackbar();
  const url = (isDark ? node.darkUrl : null) ?? node.url;
  const target = resolveImage(url, useBlockScope().passage.relPath);
  const isHidden = node.colorScheme === (isDark ? 'light' : 'dark');
  const isApproved = useStore(
    rowStore,
    state => allowRemoteImages || state.approvedImageUrls.has(url),
  );
  const isWithheld = target.type === 'remote' && !(isApproved && isConnected);
  const { data, error, refetch } = useImageQuery(
    target,
    !isHidden && !isWithheld,
  );
  const notice = { status: 'notice', location: getLocation(target) } as const;

  if (isHidden) {
    return { status: 'hidden' };
  }
  if (data) {
    return { status: 'loaded', image: data };
  }
  if (isWithheld) {
    const onPress = () =>
      isConnected
        ? approveImage(rowStore, url)
        : showMessage('You are offline. Connect to load this image.');
    return { ...notice, message: 'Load remote image', onPress };
  }
  if (error) {
    const cause = hasErrorCode(error, 'NOT_LOCAL')
      ? 'Not available offline'
      : 'Image could not be loaded';
    const onPress = () => void refetch();
    return { ...notice, message: `${cause}. Retry`, onPress };
  }
  return isFailure(target)
    ? { ...notice, message: FAILURE_MESSAGES[target.type] }
    : { status: 'loading' };
}
