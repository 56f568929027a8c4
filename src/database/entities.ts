// Timestamps are epoch milliseconds. Line numbers are 1-based and inclusive.

export type ScanError = 'ACCESS_LOST' | 'SCAN_FAILED';

export type SortOrder = 'name' | 'site';

export interface Folder {
  id: string;
  name: string;
  bookmark: string;
  rootPath: string;
  fileCount: number;
  lastOpenedAt: number;
  scanState: 'idle' | 'scanning' | 'failed';
  scanError: ScanError | null;
  sortOrder: SortOrder;
}

export type DocumentKind = 'md' | 'mdx';

/** The values that a document declares about itself. */
export interface DocumentMetadata {
  /** The front-matter title, or else the first level-1 heading. */
  title: string | null;
  /** The front-matter `slug` or `id`, which links may use instead of the path. */
  slug: string | null;
  /** The front-matter position among its siblings. */
  sidebarPosition: number | null;
}

/** The metadata, `contentHash` and `lineCount` are null until the first read. */
export interface DocumentFile extends DocumentMetadata {
  id: string;
  folderId: string;
  relPath: string;
  kind: DocumentKind;
  sizeBytes: number;
  modifiedAt: number | null;
  isLocal: boolean;
  /** SHA-256 of the text after `normalizeText`. */
  contentHash: string | null;
  lineCount: number | null;
  /** The time of the last read, or null when the file changed after it. */
  indexedAt: number | null;
  /** The time of the scan that first listed the file. */
  createdAt: number;
}

export interface ReadingPosition {
  folderId: string;
  relPath: string;
  line: number;
  updatedAt: number;
}

/** An image or a navigation file. The tree hides it. */
export interface AssetFile {
  relPath: string;
  modifiedAt: number | null;
}

export interface LineRange {
  startLine: number;
  endLine: number;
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
