import { useEffect, useState } from 'react';

/** FlashList mounts rows for twice this many dp around the screen. */
const DRAW_DISTANCE = 250;

/** Covers the context that shows above a target. */
const FIRST_DRAW_DISTANCE = 60;

/** Outlasts the first paint and the next slice, which can render the screen again. */
const FIRST_DISTANCE_DURATION_MS = 100;

/** Leaves the rows around the first screen of a list to a task of their own. */
export function useDrawDistance(): number {
  const [drawDistance, setDrawDistance] = useState(FIRST_DRAW_DISTANCE);
  useEffect(() => {
    const timer = setTimeout(
      () => setDrawDistance(DRAW_DISTANCE),
      FIRST_DISTANCE_DURATION_MS,
    );
    return () => clearTimeout(timer);
  }, []);
  return drawDistance;
}
