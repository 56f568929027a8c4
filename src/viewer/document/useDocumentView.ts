import { useMemo, useState } from 'react';
import { MAX_RENDERED_BYTES } from '../../directories/readText';
import { readFrontMatter } from '../../documents/frontMatter';
import { toTrimmedText } from '../../documents/readDocumentMetadata';
import { useDocumentText } from '../../folders/useDocumentText';
import { useStoredLine } from '../../folders/useReadingPosition';
import type { ViewMode } from '../../settings/settings';
import { getBaseName } from '../../utils/paths';
import type { ViewerLocation } from '../navigation/useViewerHistory';
import { createPositionStore } from '../position/positionStore';
import { usePositionPersistence } from '../position/usePositionPersistence';
import { createSourceIndex } from '../source/sourceIndex';
import type { ParseSession } from './ParseSession';
import { useLocationJump } from './useLocationJump';
import { useParseSession } from './useParseSession';

export type DocumentView = ReturnType<typeof useDocumentView>;

function getTitle(
  relPath: string,
  text: string,
  session: ParseSession | null,
): string {
  const { title } = session?.document.frontMatter ?? readFrontMatter(text).data;
  return toTrimmedText(title) ?? getBaseName(relPath);
}

/** Reads and parses the document of `location`, and moves to its position. */
export function useDocumentView(
  folderId: string,
  location: ViewerLocation,
  preferredMode: ViewMode,
  setPreferredMode: (mode: ViewMode) => void,
) {
  const { relPath } = location;

  const textQuery = useDocumentText(folderId, relPath);
  const storedLineQuery = useStoredLine(folderId, relPath);
  const storedLine = storedLineQuery.isFetching
    ? undefined
    : (storedLineQuery.data ?? 1);
  const text = textQuery.data?.text;
  const isSourceOnly = (textQuery.data?.sizeBytes ?? 0) > MAX_RENDERED_BYTES;
  const session = useParseSession(relPath, isSourceOnly ? undefined : text);

  const [positionStore] = useState(createPositionStore);
  const { isReady, isSourceForced, releaseSourceMode } = useLocationJump(
    location,
    positionStore,
    { text, session, storedLine },
  );
  usePositionPersistence(folderId, relPath, positionStore, isReady);

  const mode: ViewMode =
    isSourceOnly || isSourceForced ? 'source' : preferredMode;
  const sourceIndex = useMemo(
    () =>
      mode === 'source' && text !== undefined ? createSourceIndex(text) : null,
    [mode, text],
  );
  const title = useMemo(
    () => (text === undefined ? null : getTitle(relPath, text, session)),
    [relPath, text, session],
  );

  return {
    location,
    relPath,
    text,
    error: textQuery.isFetching ? null : textQuery.error,
    reload: () => void textQuery.refetch(),
    title,
    mode,
    isSourceOnly,
    /** False until the text and the first position are known. */
    isReady,
    /** Null for a document that is too large to render. */
    session,
    /** Null in Rendered mode. */
    sourceIndex,
    positionStore,
    setMode: (nextMode: ViewMode) => {
      releaseSourceMode();
      setPreferredMode(nextMode);
    },
  };
}
