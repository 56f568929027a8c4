import { useEffect, useMemo } from 'react';
import { getDocumentKind } from '../../directories/fileTypes';
import { ParseSession } from './ParseSession';

/** Parses `text` in the background. Returns null while `text` is undefined. */
export function useParseSession(
  relPath: string,
  text: string | undefined,
): ParseSession | null {
  const session = useMemo(
    () =>
      text === undefined
        ? null
        : new ParseSession(text, {
            relPath,
            kind: getDocumentKind(relPath) ?? 'md',
          }),
    [relPath, text],
  );

  useEffect(() => {
    const controller = new AbortController();
    void session?.parseSlices(controller.signal);
    return () => controller.abort();
  }, [session]);

  return session;
}
