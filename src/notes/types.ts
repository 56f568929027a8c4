/** 1-based and inclusive. */
export interface LineRange {
  startLine: number;
  endLine: number;
}

/** Selected lines of a document. `text` is the whole normalised document. */
export interface Passage extends LineRange {
  relPath: string;
  text: string;
}

/**
 * The context that distinguished a passage from the other matches of its quote.
 * `unknown`: the anchor came from a report, which holds no context.
 */
export type UniqueContext = 'eitherSide' | 'bothSides' | 'none' | 'unknown';

/** Describes a passage as it was when last found. Strings are source slices. */
export interface Anchor extends LineRange {
  /** The passage, or its first 500 characters. */
  quote: string;
  /** The end of a passage that is longer than `quote`. */
  quoteSuffix: string | null;
  /** The length with whitespace collapsed, or 0 when unknown. */
  passageLength: number;
  contextBefore: string;
  contextAfter: string;
  /** The number of times that `quote` occurred in the document. */
  initialMatchCount: number;
  uniqueContext: UniqueContext;
  /** Used when `uniqueContext` is `none`. See `getPositionKeys`. */
  positionFromStart: string | null;
  positionFromEnd: string | null;
}

export type NoteStatus = 'open' | 'stale';

/** The fields that re-anchoring and re-attaching replace. */
export interface NoteLocation extends Anchor {
  /** Null while the file is missing. */
  fileId: string | null;
  relPath: string;
  status: NoteStatus;
  /** The content hash of the text that the anchor describes. */
  anchoredHash: string | null;
  /** The content hash of the text from which `status` was computed. */
  checkedHash: string | null;
}

export interface Note extends NoteLocation {
  id: string;
  folderId: string;
  body: string;
  /** Incremented by each location update, to detect a concurrent one. */
  locationVersion: number;
  resolvedAt: number | null;
  createdAt: number;
  updatedAt: number;
}

/** What the Note Editor opens with. */
export type NoteEditorRequest =
  | { type: 'create'; passage: Passage }
  /** With several notes, the user first chooses one. */
  | { type: 'edit'; notes: Note[] }
  | { type: 'reattach'; noteId: string; passage: Passage };
