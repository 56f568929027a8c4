import { isDialogOpen } from '../browser/isDialogOpen';
import { ListenerStack } from '../browser/ListenerStack';
import type { Shortcut, ShortcutCommand } from '../src/services/desktop';

interface KeyBinding {
  command: ShortcutCommand;
  key: string;
  /** Command on a Mac, otherwise Ctrl. */
  hasModifier?: boolean;
  hasShift?: boolean;
}

const KEY_BINDINGS: KeyBinding[] = [
  { command: 'goToFile', key: 'P', hasModifier: true },
  { command: 'search', key: 'F', hasModifier: true, hasShift: true },
  { command: 'find', key: 'F', hasModifier: true },
  { command: 'nextNote', key: 'J' },
  { command: 'previousNote', key: 'K' },
  { command: 'resolveNote', key: 'R' },
  { command: 'addNote', key: 'N' },
  { command: 'saveNote', key: 'Enter', hasModifier: true },
  { command: 'copyLocation', key: 'Y' },
  { command: 'toggleMode', key: 'S' },
];

const MODIFIER_LABEL = navigator.userAgent.includes('Mac') ? '⌘' : 'Ctrl';

export const shortcuts: Shortcut[] = KEY_BINDINGS.map(
  ({ command, key, hasModifier, hasShift }) => ({
    command,
    keyLabel: [hasModifier && MODIFIER_LABEL, hasShift && 'Shift', key]
      .filter(Boolean)
      .join(' + '),
  }),
);

/** A layout without Latin letters uses the letter of the physical key. */
function getKeyName({ key, code }: KeyboardEvent): string {
  return /^[a-z]$/i.test(key) ? key.toUpperCase() : code.replace(/^Key/, '');
}

function findCommand(event: KeyboardEvent): ShortcutCommand | undefined {
  if (event.altKey || event.isComposing || isDialogOpen()) {
    return undefined;
  }
  const binding = KEY_BINDINGS.find(
    ({ key, hasModifier = false, hasShift = false }) =>
      key === getKeyName(event) &&
      hasModifier === (event.ctrlKey || event.metaKey) &&
      hasShift === event.shiftKey,
  );
  const isTyping =
    event.target instanceof HTMLInputElement ||
    event.target instanceof HTMLTextAreaElement;
  return isTyping && !binding?.hasModifier ? undefined : binding?.command;
}

type ShortcutListener = (command: ShortcutCommand) => boolean;

const listeners = new ListenerStack<ShortcutCommand>();

// The capture phase, because react-native-web stops key events at a text input.
addEventListener(
  'keydown',
  event => {
    const command = findCommand(event);
    if (command && listeners.dispatchEvent(command)) {
      event.preventDefault();
    }
  },
  { capture: true },
);

export function subscribeToShortcuts(listener: ShortcutListener): () => void {
  return listeners.subscribe(listener);
}
