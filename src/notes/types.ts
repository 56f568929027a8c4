import type { LineRange, Note } from '../database/entities';

/** Selected lines of a document. `text` is the whole normalised document. */
export interface SourcePassage extends LineRange {
  relPath: string;
  text: string;
}

/** What the Note Editor opens with. */
export type NoteEditorRequest =
  | { type: 'create'; passage: SourcePassage }
  /** With several notes, the user first chooses one. */
  | { type: 'edit'; notes: Note[] }
  | { type: 'reattach'; noteId: string; passage: SourcePassage };
