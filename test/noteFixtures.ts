import type { Anchor, Note } from '../src/database/entities';
import { getFolderNotes } from '../src/database/notes';
import type { Library } from '../src/folders/openLibrary';
import { readFolderFile } from '../src/folders/readDocument';
import { createAnchor } from '../src/notes/anchoring/createAnchor';
import { buildTextIndex, getLineRange } from '../src/notes/anchoring/textIndex';
import { getPassageRange } from '../src/notes/editor/passageWords';
import { saveNote } from '../src/notes/editor/saveNote';
import { formatLineRange } from '../src/notes/lineRange';
import { joinLines } from './generateText';

export function createLines(lineCount: number, prefix: string): string {
  return joinLines(lineCount, number => `${prefix} ${number} of the manual.`);
}

function removeBrackets(markedText: string): string {
  return markedText.replace(/[[\]]/g, '');
}

/** Creates the anchor of the passage between "[" and "]". */
export async function anchorMarkedText(markedText: string): Promise<Anchor> {
  return createAnchor(await buildTextIndex(removeBrackets(markedText)), {
    start: markedText.indexOf('['),
    end: markedText.indexOf(']') - 1,
  });
}

export function createNote(fields: Partial<Note> = {}): Note {
  return {
    id: 'note',
    folderId: 'folder',
    fileId: null,
    relPath: 'guide.md',
    startLine: 10,
    endLine: 12,
    quote: 'Open the valve.',
    quoteSuffix: null,
    passageLength: 15,
    contextBefore: '',
    contextAfter: '',
    initialMatchCount: 1,
    uniqueContext: 'eitherSide',
    positionFromStart: null,
    positionFromEnd: null,
    status: 'open',
    anchoredHash: null,
    checkedHash: null,
    locationVersion: 0,
    body: 'Check this',
    resolvedAt: null,
    createdAt: 0,
    updatedAt: 0,
    ...fields,
  };
}

/** Saves a note on whole lines of a file, as the Note Editor does. */
export async function addNote(
  library: Library,
  folderId: string,
  {
    relPath = 'guide.md',
    startLine = 10,
    endLine = 12,
    body = 'Check this',
  } = {},
): Promise<void> {
  const { text } = await readFolderFile(library, folderId, relPath);
  const passage = { relPath, text, startLine, endLine };
  await saveNote(library, {
    folderId,
    selection: { passage, span: getPassageRange(passage) },
    body,
    resolvedAt: null,
  });
}

/** Describes the stored notes, for example "guide.md:L10-L12 open". */
export async function describeNotes(library: Library, folderId: string) {
  return (await getFolderNotes(library.database, folderId)).map(
    note => `${note.relPath}:${formatLineRange(note)} ${note.status}`,
  );
}

/** Saves a note on `quote` in an indexed document. Its body is the quote. */
export async function addNoteOnQuote(
  library: Library,
  folderId: string,
  relPath: string,
  quote: string,
) {
  const { text } = await readFolderFile(library, folderId, relPath);
  const start = text.indexOf(quote);
  const span = { start, end: start + quote.length };
  const lines = getLineRange(await buildTextIndex(text), span);
  await saveNote(library, {
    folderId,
    selection: { passage: { relPath, text, ...lines }, span },
    body: quote,
    resolvedAt: null,
  });
}
