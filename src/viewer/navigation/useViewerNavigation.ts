import { useBackHandler } from '../../components/useBackHandler';
import { useLatestCallback } from '../../components/useLatestCallback';
import type { Note } from '../../database/entities';
import type { ScreenProps } from '../../navigation/routes';
import { useViewerHistory } from './useViewerHistory';

export type ViewerNavigation = ReturnType<typeof useViewerNavigation>;

/** Every move from the open document: within the Viewer, and to other screens. */
export function useViewerNavigation({
  route,
  navigation,
}: ScreenProps<'Viewer'>) {
  const { folderId } = route.params;
  const history = useViewerHistory(route.params);
  const goBack = useLatestCallback(() =>
    history.canPop ? history.popLocation() : navigation.goBack(),
  );
  useBackHandler(history.canPop, goBack);

  // `pop` returns to a screen that is already in the stack, so that moving
  // between notes, results and documents does not mount ever more Viewers.
  return {
    location: history.location,
    pushLocation: history.pushLocation,
    openDocument: useLatestCallback(history.openDocument),
    openNote: ({ id, relPath, startLine }: Note) =>
      history.resetHistory({ relPath, line: startLine, noteId: id }),
    goBack,
    showNotes: () => navigation.navigate('Notes', { folderId }, { pop: true }),
    searchFolder: (query?: string) =>
      navigation.navigate('Search', { folderId, query }, { pop: true }),
  };
}
