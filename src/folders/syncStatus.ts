import type { ScanOmissions } from '../directories/scanDirectory';

export interface SyncStatus {
  phase: 'idle' | 'scanning' | 'indexing' | 'downloading';
  /** Directories while scanning, otherwise documents. */
  completedCount: number;
  totalCount: number;
  /** The documents that the running scan has found so far. */
  foundCount: number;
  /** Null until a scan completes. */
  omissions: ScanOmissions | null;
  /** A database write of the last run failed. */
  hasWriteFailed: boolean;
  /** Increases when the content of the search index changes. */
  indexVersion: number;
}

export const INITIAL_SYNC_STATUS: SyncStatus = {
  phase: 'idle',
  completedCount: 0,
  totalCount: 0,
  foundCount: 0,
  omissions: null,
  hasWriteFailed: false,
  indexVersion: 0,
};

/** One pass over a folder. After `signal` aborts, it must not write. */
export interface SyncRun {
  folderId: string;
  signal: AbortSignal;
  updateStatus(changes: Partial<SyncStatus>): void;
  /** Reports that the content of the search index changed. */
  notifyIndexChange(): void;
}
