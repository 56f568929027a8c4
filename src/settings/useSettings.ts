import {
  skipToken,
  useMutation,
  useQuery,
  useQueryClient,
} from '@tanstack/react-query';
import { useLibrary } from '../context/LibraryContext';
import { queryKeys } from '../context/queryClient';
import { useServices } from '../context/ServicesContext';
import { useSnackbar } from '../context/SnackbarContext';
import { readSettingsJson, writeSettingsJson } from '../database/settings';
import { DEFAULT_SETTINGS, parseSettings, type Settings } from './settings';

/** Start-up puts the settings in the query cache, so they are never loading. */
export function useSettings(): Settings {
  const { data } = useQuery<Settings>({
    queryKey: queryKeys.settings,
    queryFn: skipToken,
    gcTime: Infinity,
  });
  return data ?? DEFAULT_SETTINGS;
}

/** Returns a function that saves settings. A failed save keeps the previous values. */
export function useUpdateSettings() {
  const { database } = useLibrary();
  const { settingsCache } = useServices();
  const queryClient = useQueryClient();
  const showMessage = useSnackbar();
  return useMutation({
    // Saves run one at a time, because each starts from the stored settings.
    scope: { id: 'settings' },
    mutationFn: async (changes: Partial<Settings>) => {
      const settings = {
        ...parseSettings(await readSettingsJson(database)),
        ...changes,
      };
      const json = JSON.stringify(settings);
      await writeSettingsJson(database, json);
      queryClient.setQueryData(queryKeys.settings, settings);
      // The cache only colours the first frame, so its failure loses nothing.
      await settingsCache.write(json).catch(() => undefined);
    },
    onError: () =>
      showMessage(
        'The setting could not be saved. Check that the device has free storage.',
      ),
  }).mutate;
}
