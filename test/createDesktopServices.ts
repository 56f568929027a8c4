import { act } from '@testing-library/react-native';
import type { ReportFile } from '../src/services';
import type { ShortcutCommand } from '../src/services/desktop';
import { createServices } from './createServices';

type ShortcutListener = (command: ShortcutCommand) => boolean;

/** The services of a computer. `desktop.pressShortcut` stands in for its keyboard. */
export function createDesktopServices() {
  const shortcutListeners = new Set<ShortcutListener>();
  const desktop = {
    shortcuts: [],
    subscribeToShortcuts(listener: ShortcutListener) {
      shortcutListeners.add(listener);
      return () => void shortcutListeners.delete(listener);
    },
    subscribeToWindowFocus: () => () => {},
    saveReport: jest.fn<Promise<boolean>, [ReportFile]>(async () => true),
    pressShortcut: (command: ShortcutCommand) =>
      act(() => {
        [...shortcutListeners].reverse().some(listener => listener(command));
      }),
  };
  return { ...createServices(), desktop };
}
