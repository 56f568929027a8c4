import { createHash } from 'node:crypto';
import type { ReportFile } from '../src/services';
import { MemoryDatabases } from './MemoryDatabases';
import { MemoryFolderAccess } from './MemoryFolderAccess';

/** Fakes of the services without a view. The functions with side effects are Jest mocks. */
export function createServices() {
  const folderAccess = new MemoryFolderAccess();
  const connectivityListeners = new Set<(isConnected: boolean) => void>();
  let cachedSettings: string | null = null;
  return {
    folderAccess,
    databases: new MemoryDatabases(),
    settingsCache: {
      read: jest.fn(async () => cachedSettings),
      write: jest.fn(async (json: string) => {
        cachedSettings = json;
      }),
    },
    connectivity: {
      subscribe(listener: (isConnected: boolean) => void) {
        connectivityListeners.add(listener);
        listener(folderAccess.isOnline);
        return () => void connectivityListeners.delete(listener);
      },
      setConnected(isConnected: boolean) {
        folderAccess.isOnline = isConnected;
        connectivityListeners.forEach(listener => listener(isConnected));
      },
    },
    hashText: jest.fn(async (text: string) =>
      createHash('sha256').update(text).digest('hex'),
    ),
    shareReport: jest.fn<Promise<void>, [ReportFile]>(async () => {}),
    pickReport: jest.fn(async (): Promise<string | null> => null),
    openUrl: jest.fn<Promise<void>, [string]>(async () => {}),
    copyText: jest.fn<Promise<void>, [string]>(async () => {}),
  };
}

export type TestServices = ReturnType<typeof createServices>;
