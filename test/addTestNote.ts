import { findDocument } from '../src/database/documents';
import { insertNotes } from '../src/database/notes';
import type { Library } from '../src/folders/openLibrary';
import { readFolderFile } from '../src/folders/readDocument';
import { createAnchor } from '../src/notes/anchoring/createAnchor';
import { buildTextIndex } from '../src/notes/anchoring/textIndex';

/** Stores an open note on `quote` in an indexed document. Its body is the quote. */
export async function addTestNote(
  library: Library,
  folderId: string,
  relPath: string,
  quote: string,
) {
  const { id, contentHash } = (await findDocument(
    library.database,
    folderId,
    relPath,
  ))!;
  const { text } = await readFolderFile(library, folderId, relPath);
  const start = text.indexOf(quote);
  await insertNotes(library.database, [
    {
      ...createAnchor(await buildTextIndex(text), {
        start,
        end: start + quote.length,
      }),
      folderId,
      fileId: id,
      relPath,
      body: quote,
      status: 'open',
      anchoredHash: contentHash,
      checkedHash: contentHash,
      resolvedAt: null,
    },
  ]);
}
