import { createStore } from 'zustand/vanilla';
import { FolderAccessError } from '../services/folderAccess';
import { indexFolder } from './indexFolder';
import { markFolderFailed } from './markFolderFailed';
import type { LibraryResources } from './openLibrary';
import { reconcileNotes } from './reconcileNotes';
import { scanFolder } from './scanFolder';
import {
  INITIAL_SYNC_STATUS,
  type SyncRun,
  type SyncStatus,
} from './syncStatus';

/**
 * Synchronises the library with the files. A folder has one run at a time: a
 * new run aborts the previous one, and continues from its stored progress.
 * Runs never reject; their failures are part of the folder and its status.
 */
export class FolderSync {
  readonly statusStore = createStore<Record<string, SyncStatus>>(() => ({}));
  private readonly controllers = new Map<string, AbortController>();
  private readonly resources: LibraryResources;

  constructor(resources: LibraryResources) {
    this.resources = resources;
    resources.searchIndex.subscribeToReset(() => {
      for (const folderId of [...this.controllers.keys()]) {
        void this.rescan(folderId);
      }
    });
  }

  /** Scans the folder, then reads and indexes its changed local files. */
  rescan(folderId: string): Promise<void> {
    return this.startRun(folderId, 'scanning', async run => {
      await scanFolder(this.resources, run);
      await indexFolder(this.resources, run, 'indexing');
    });
  }

  /** Also reads the files that are not local. */
  downloadAll(folderId: string): Promise<void> {
    return this.startRun(folderId, 'downloading', run =>
      indexFolder(this.resources, run, 'downloading'),
    );
  }

  /** Indexes the changed local files without a scan. This cancels `downloadAll`. */
  indexLocalFiles(folderId: string): Promise<void> {
    return this.startRun(folderId, 'indexing', run =>
      indexFolder(this.resources, run, 'indexing'),
    );
  }

  stop(folderId: string): void {
    this.controllers.get(folderId)?.abort();
    this.controllers.delete(folderId);
    this.updateStatus(folderId, { phase: 'idle' });
  }

  getStatus(folderId: string): SyncStatus {
    return this.statusStore.getState()[folderId] ?? INITIAL_SYNC_STATUS;
  }

  notifyIndexChange(folderId: string): void {
    this.updateStatus(folderId, {
      indexVersion: this.getStatus(folderId).indexVersion + 1,
    });
  }

  private updateStatus(folderId: string, changes: Partial<SyncStatus>): void {
    this.statusStore.setState({
      [folderId]: { ...this.getStatus(folderId), ...changes },
    });
  }

  private async startRun(
    folderId: string,
    phase: SyncStatus['phase'],
    work: (run: SyncRun) => Promise<void>,
  ): Promise<void> {
    const controller = new AbortController();
    const { signal } = controller;
    this.controllers.get(folderId)?.abort();
    this.controllers.set(folderId, controller);
    const run: SyncRun = {
      folderId,
      signal,
      updateStatus: changes => {
        if (!signal.aborted) {
          this.updateStatus(folderId, changes);
        }
      },
      notifyIndexChange: () => this.notifyIndexChange(folderId),
    };

    run.updateStatus({
      phase,
      completedCount: 0,
      totalCount: 0,
      foundCount: 0,
      hasWriteFailed: false,
    });
    try {
      await work(run);
      await reconcileNotes(this.resources, run);
    } catch (error) {
      if (error instanceof FolderAccessError && !signal.aborted) {
        await markFolderFailed(this.resources, folderId, error);
      } else {
        run.updateStatus({ hasWriteFailed: true });
      }
    }
    run.updateStatus({ phase: 'idle' });
  }
}
