import { createAnchor } from '../src/notes/anchoring/createAnchor';
import { buildTextIndex } from '../src/notes/anchoring/textIndex';
import type { Anchor, Note } from '../src/notes/types';

export function createLines(lineCount: number, prefix: string): string {
  return Array.from(
    { length: lineCount },
    (_, index) => `${prefix} ${index + 1} of the manual.`,
  ).join('\n');
}

export function removeBrackets(markedText: string): string {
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
