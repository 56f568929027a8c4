import { useCallback, useMemo, useSyncExternalStore } from 'react';
import type { RenderRequest } from '../services/sandbox';
import { getRequiredLineHeight } from './formulaMetrics';
import { useRenderQueue } from './GraphicsContext';

interface InlineFormulaLayout {
  /** At least the `lineHeight` argument; greater when a formula needs it. */
  lineHeight: number;
  failures: { source: string; message: string }[];
}

/** What a run of text needs to know about the inline formulas in it. */
export function useInlineFormulas(
  sources: readonly string[],
  fontSize: number,
  lineHeight: number,
): InlineFormulaLayout {
  const queue = useRenderQueue();
  // Callers build `sources` on each render, so its content is the dependency.
  const serializedSources = JSON.stringify([...new Set(sources)]);
  const requests = useMemo(
    () =>
      (JSON.parse(serializedSources) as string[]).map(
        (source): RenderRequest => ({ kind: 'inlineFormula', source }),
      ),
    [serializedSources],
  );
  const subscribe = useCallback(
    (listener: () => void) => {
      const unsubscribers = requests.map(request =>
        queue.subscribe(request, listener),
      );
      return () => unsubscribers.forEach(unsubscribe => unsubscribe());
    },
    [queue, requests],
  );
  // The text renders again once, when the last of its formulas arrives.
  useSyncExternalStore(subscribe, () =>
    requests.every(request => queue.getResult(request)),
  );

  const layout: InlineFormulaLayout = { lineHeight, failures: [] };
  for (const request of requests) {
    const result = queue.getResult(request);
    if (result?.status === 'failed') {
      layout.failures.push({ source: request.source, message: result.message });
    } else if (result) {
      layout.lineHeight = Math.max(
        layout.lineHeight,
        ...result.graphics.map(part => getRequiredLineHeight(part, fontSize)),
      );
    }
  }
  return layout;
}
