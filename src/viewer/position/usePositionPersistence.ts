import { useEffect } from 'react';
import { AppState } from 'react-native';
import { useSaveReadingLine } from '../../folders/useReadingPosition';
import type { PositionStore } from './positionStore';

const SAVE_DELAY_MS = 400;

/** Stores the reading line after opening, after scrolling, on leaving, and when the app loses focus. */
export function usePositionPersistence(
  folderId: string,
  relPath: string,
  store: PositionStore,
  isReady: boolean,
): void {
  const saveReadingLine = useSaveReadingLine(folderId);

  useEffect(() => {
    if (!isReady) {
      return;
    }
    let timer: ReturnType<typeof setTimeout> | null = null;
    function flushSave() {
      if (timer !== null) {
        clearTimeout(timer);
        timer = null;
        saveReadingLine(relPath, store.getState().position.line);
      }
    }
    function scheduleSave() {
      timer ??= setTimeout(flushSave, SAVE_DELAY_MS);
    }
    // A link to a missing anchor makes no jump, and leaves the stored line.
    if (store.getState().jumpCount > 0) {
      scheduleSave();
    }
    const unsubscribe = store.subscribe((state, previousState) => {
      if (state.position !== previousState.position) {
        scheduleSave();
      }
    });
    const subscription = AppState.addEventListener('change', flushSave);
    return () => {
      unsubscribe();
      subscription.remove();
      flushSave();
    };
  }, [isReady, relPath, store, saveReadingLine]);
}
