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
  isOpen: boolean,
): void {
  const saveReadingLine = useSaveReadingLine(folderId);

  useEffect(() => {
    if (!isOpen) {
      return;
    }
    let timer: ReturnType<typeof setTimeout> | null = setTimeout(
      flushSave,
      SAVE_DELAY_MS,
    );
    function flushSave() {
      if (timer !== null) {
        clearTimeout(timer);
        timer = null;
        saveReadingLine(relPath, store.getState().position.line);
      }
    }
    const unsubscribe = store.subscribe((state, previousState) => {
      if (state.position !== previousState.position) {
        timer ??= setTimeout(flushSave, SAVE_DELAY_MS);
      }
    });
    const subscription = AppState.addEventListener('change', flushSave);
    return () => {
      unsubscribe();
      subscription.remove();
      flushSave();
    };
  }, [isOpen, relPath, store, saveReadingLine]);
}
