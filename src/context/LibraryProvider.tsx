import {
  useQuery,
  useQueryClient,
  type QueryClient,
} from '@tanstack/react-query';
import type { ReactNode } from 'react';
import Button from '../components/Button';
import EmptyState from '../components/EmptyState';
import LoadingState from '../components/LoadingState';
import Screen from '../components/Screen';
import { SchemaVersionError } from '../database/migrations';
import { readSettingsJson } from '../database/settings';
import { openLibrary, type Library } from '../folders/openLibrary';
import type { Services } from '../services';
import { parseSettings, type Settings } from '../settings/settings';
import { LibraryContext } from './LibraryContext';
import { queryKeys } from './queryClient';
import { useServices } from './ServicesContext';

/** Applies the theme before the database opens. Stored settings take precedence. */
async function applyCachedSettings(
  { settingsCache }: Services,
  queryClient: QueryClient,
): Promise<void> {
  const cachedSettings = parseSettings(await settingsCache.read());
  queryClient.setQueryData<Settings>(
    queryKeys.settings,
    settings => settings ?? cachedSettings,
  );
}

async function startLibrary(
  services: Services,
  queryClient: QueryClient,
): Promise<Library> {
  applyCachedSettings(services, queryClient).catch(() => undefined);
  const library = await openLibrary(services, queryClient);
  try {
    queryClient.setQueryData(
      queryKeys.settings,
      parseSettings(await readSettingsJson(library.database)),
    );
  } catch (error) {
    await library.database.close();
    throw error;
  }
  return library;
}

/** Opens the library, and renders its children once that succeeds. */
export function LibraryProvider({ children }: { children: ReactNode }) {
  const services = useServices();
  const queryClient = useQueryClient();
  const {
    data: library,
    error,
    refetch,
  } = useQuery({
    queryKey: ['library'],
    queryFn: () => startLibrary(services, queryClient),
    staleTime: 'static',
    gcTime: Infinity,
    structuralSharing: false,
  });

  if (library) {
    return <LibraryContext value={library}>{children}</LibraryContext>;
  }
  if (!error) {
    return <LoadingState label="Opening your library" />;
  }
  return (
    <Screen>
      <EmptyState
        icon="database"
        tone="error"
        title="Your library could not be opened"
        message={
          error instanceof SchemaVersionError
            ? 'It was saved by a newer version of Pilcrow. Update the app to see your notes.'
            : 'Nothing was deleted. Check that the device has free storage, then try again.'
        }
      >
        <Button label="Retry" onPress={() => void refetch()} />
      </EmptyState>
    </Screen>
  );
}
