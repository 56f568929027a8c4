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
