import { useQuery } from '@tanstack/react-query';
import { useEffect, useState } from 'react';
import { useLibrary } from '../../context/LibraryContext';
import { queryKeys } from '../../context/queryClient';
import type { LinkLookup } from '../../documents/links';
import { loadPartials } from '../../documents/partials/loadPartials';
import type { Library } from '../../folders/openLibrary';
import { readFolderFile, recordDocumentText } from '../../folders/readDocument';
import type { ParseSession } from './ParseSession';

const NO_TEXTS: ReadonlyMap<string, string> = new Map();

async function readPartials(
  library: Library,
  folderId: string,
  session: ParseSession,
  lookup: LinkLookup,
) {
  const texts = new Map<string, string>();
  async function readText(relPath: string) {
    const { text } = await readFolderFile(library, folderId, relPath);
    texts.set(relPath, text);
    // Re-anchors the partial's notes. After a failure, the next rescan does.
    recordDocumentText(library, folderId, relPath, text).catch(() => undefined);
    return text;
  }
  const partials = await loadPartials(session.document, { lookup, readText });
  return { partials, texts };
}

/** Loads the partials into `session`, again after a rescan. Returns their texts by path. */
export function usePartialTexts(
  folderId: string,
  session: ParseSession | null,
  lookup: LinkLookup,
): ReadonlyMap<string, string> {
  const library = useLibrary();
  const [parsedSession, setParsedSession] = useState<ParseSession>();
  useEffect(() => {
    void session
      ?.waitUntil(() => session.document.isComplete)
      .then(() => setParsedSession(session));
  }, [session]);

  const { data } = useQuery({
    queryKey: [...queryKeys.fileContents(folderId), { session: session?.id }],
    queryFn: () => session && readPartials(library, folderId, session, lookup),
    enabled: session === parsedSession,
    structuralSharing: false,
    meta: { readsSeveralFiles: true },
  });

  useEffect(() => {
    if (data) {
      session?.setPartials(data.partials);
    }
  }, [session, data]);

  return data?.texts ?? NO_TEXTS;
}
