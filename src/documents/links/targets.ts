export type ResolutionFailure =
  | { type: 'blocked'; scheme: string }
  | { type: 'outside'; path: string }
  | { type: 'ambiguous'; path: string; candidatePaths: string[] }
  | { type: 'unresolved'; path: string };

export type LinkTarget =
  /** A link within the page has the `relPath` of its source. */
  | { type: 'document'; relPath: string; anchor: string | null }
  | { type: 'external'; url: string }
  /** A file that is not a document, such as a PDF. */
  | { type: 'file'; path: string }
  | ResolutionFailure;

export type ImageTarget =
  | { type: 'asset'; relPath: string }
  | { type: 'remote'; url: string; host: string }
  | { type: 'embedded'; url: string }
  | ResolutionFailure;
