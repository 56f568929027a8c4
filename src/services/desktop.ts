import type { ReportFile } from '.';

export type ShortcutCommand =
  | 'goToFile'
  | 'search'
  | 'find'
  | 'nextNote'
  | 'previousNote'
  | 'resolveNote'
  | 'addNote'
  | 'saveNote'
  | 'copyLocation'
  | 'toggleMode';

export interface Shortcut {
  command: ShortcutCommand;
  /** The keys as the user reads them, such as "Ctrl+P". */
  keyLabel: string;
}

/** The capabilities of a computer. Each subscription returns its unsubscribe function. */
export interface DesktopServices {
  shortcuts: readonly Shortcut[];
  /** `listener` returns true when it handled the command. The newest listener runs first. */
  subscribeToShortcuts(
    listener: (command: ShortcutCommand) => boolean,
  ): () => void;
  subscribeToWindowFocus: (listener: () => void) => () => void;
  /** Resolves to false when the user cancels. */
  saveReport(report: ReportFile): Promise<boolean>;
}
