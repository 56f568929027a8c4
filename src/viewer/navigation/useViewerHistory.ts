import { useState } from 'react';
import type { RouteParams } from '../../navigation/routes';
import type { DocumentPosition } from '../position/positionStore';

/** A document and where to open it. A new object requests a new scroll. */
export interface ViewerLocation extends Pick<
  RouteParams['Viewer'],
  'relPath' | 'line' | 'anchor' | 'match'
> {
  /** The position of the link that Back returns to. */
  position?: DocumentPosition;
  /** The note that the user stepped to with the keyboard. */
  noteId?: string;
}

const MAX_ENTRY_COUNT = 100;

/**
 * The links that the user followed. The entries are plain values and one
 * document is mounted, however many links lead to it.
 */
export function useViewerHistory(routeLocation: ViewerLocation) {
  const [location, setLocation] = useState(routeLocation);
  const [backStack, setBackStack] = useState<ViewerLocation[]>([]);

  function resetHistory(target: ViewerLocation) {
    setLocation(target);
    setBackStack([]);
  }

  const [appliedRouteLocation, setAppliedRouteLocation] =
    useState(routeLocation);
  if (routeLocation !== appliedRouteLocation) {
    setAppliedRouteLocation(routeLocation);
    resetHistory(routeLocation);
  }

  /** `linkPosition` is where `popLocation` returns to. */
  function pushLocation(
    target: ViewerLocation,
    linkPosition: DocumentPosition,
  ) {
    const origin = { relPath: location.relPath, position: linkPosition };
    setLocation(target);
    setBackStack([...backStack, origin].slice(-MAX_ENTRY_COUNT));
  }

  function popLocation() {
    setLocation(backStack.at(-1) ?? location);
    setBackStack(backStack.slice(0, -1));
  }

  /** For moves that are not links: Back then leaves the Viewer. */
  function openDocument(relPath: string) {
    if (relPath !== location.relPath) {
      resetHistory({ relPath });
    }
  }

  return {
    location,
    canPop: backStack.length > 0,
    pushLocation,
    popLocation,
    resetHistory,
    openDocument,
  };
}
