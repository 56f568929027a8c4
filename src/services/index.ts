import type { ComponentType } from 'react';
import type { DesktopServices } from './desktop';
import type { FolderAccess } from './folderAccess';
import type { SandboxHostProps } from './sandbox';
import type { DatabaseProvider } from './sql';

/** A copy of the settings that is readable before the database opens. */
export interface SettingsCache {
  read(): Promise<string | null>;
  write(serializedSettings: string): Promise<void>;
}

export interface Connectivity {
  /** Calls `listener` with the current state and after each change. Returns the unsubscribe function. */
  subscribe(listener: (isConnected: boolean) => void): () => void;
}

export interface ReportFile {
  fileName: string;
  text: string;
}

/** Every device capability that the app uses. An entry point supplies them. */
export interface Services {
  folderAccess: FolderAccess;
  databases: DatabaseProvider;
  settingsCache: SettingsCache;
  connectivity: Connectivity;
  /** Resolves to the SHA-256 of the UTF-8 bytes, in lower-case hexadecimal. */
  hashText(text: string): Promise<string>;
  /** Also resolves when the user cancels. */
  shareReport(report: ReportFile): Promise<void>;
  /** Resolves to the text of a file that the user picks, or null on cancel. Rejects with `FolderAccessError`. */
  pickReport(): Promise<string | null>;
  openUrl(url: string): Promise<void>;
  copyText(text: string): Promise<void>;
  /** Hosts the page that runs Mermaid and KaTeX. */
  SandboxHost: ComponentType<SandboxHostProps>;
  /** Absent on phones and tablets. Its presence also means that there is a mouse. */
  desktop?: DesktopServices;
}
