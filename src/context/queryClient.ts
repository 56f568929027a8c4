import { QueryClient } from '@tanstack/react-query';
import type { Services } from '../services';

/** The query keys that more than one feature reads or invalidates. */
export const queryKeys = {
  settings: ['settings'],
  folders: ['folders'],
  recentDocument: ['folders', 'recentDocument'],
  notes: ['notes'],
  folderFiles: (folderId: string) => ['folderFiles', folderId],
  /** The prefix of every query that reads a file of the folder. */
  fileContents: (folderId: string) => ['fileContents', folderId],
};

/** Nothing that the app queries needs a network, and a failure is shown at once. */
export function createQueryClient(): QueryClient {
  return new QueryClient({
    defaultOptions: {
      queries: {
        networkMode: 'always',
        retry: false,
        refetchOnWindowFocus: false,
        gcTime: 0,
      },
      // A pending mutation without an observer is polled at this interval.
      mutations: { networkMode: 'always', gcTime: 250 },
    },
  });
}

const clientsByServices = new WeakMap<Services, QueryClient>();

/**
 * Android mounts the app again in the same runtime when it recreates the
 * activity. The client holds the open databases, so it must outlive a mount.
 */
export function getQueryClient(services: Services): QueryClient {
  const queryClient = clientsByServices.get(services) ?? createQueryClient();
  clientsByServices.set(services, queryClient);
  return queryClient;
}
