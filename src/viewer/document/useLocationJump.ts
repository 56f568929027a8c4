import { useEffect, useState } from 'react';
import { useSnackbar } from '../../context/SnackbarContext';
import { needsDocument, resolveLocation } from '../navigation/resolveLocation';
import type { ViewerLocation } from '../navigation/useViewerHistory';
import { jumpToPosition, type PositionStore } from '../position/positionStore';
import type { ParseSession } from './ParseSession';

interface LoadingDocument {
  /** Undefined while it loads. */
  text: string | undefined;
  session: ParseSession | null;
  /** Undefined while it loads. */
  storedLine: number | undefined;
}

/**
 * Moves `positionStore` to each new `location`. A position that is known while
 * the file is being read lets the list mount in the render that gets the text.
 */
export function useLocationJump(
  location: ViewerLocation,
  positionStore: PositionStore,
  { text, session, storedLine }: LoadingDocument,
) {
  const showMessage = useSnackbar();
  const [resolvedLocation, setResolvedLocation] = useState<ViewerLocation>();
  const [isSourceForced, setIsSourceForced] = useState(false);
  useEffect(() => {
    if (
      (text === undefined && needsDocument(location)) ||
      storedLine === undefined ||
      location === resolvedLocation
    ) {
      return;
    }
    let isCancelled = false;
    void resolveLocation(location, {
      text: text ?? '',
      session,
      storedLine,
    }).then(({ position, needsSourceMode }) => {
      if (isCancelled) {
        return;
      }
      if (position) {
        jumpToPosition(positionStore, position);
      } else {
        showMessage(`This page has no section “${location.anchor}”.`);
      }
      setIsSourceForced(needsSourceMode);
      setResolvedLocation(location);
    });
    return () => {
      isCancelled = true;
    };
  }, [
    location,
    resolvedLocation,
    text,
    session,
    storedLine,
    positionStore,
    showMessage,
  ]);

  return {
    isReady: text !== undefined && resolvedLocation !== undefined,
    /** True when only Source mode shows the target of `location`. */
    isSourceForced,
    releaseSourceMode: () => setIsSourceForced(false),
  };
}
