import { useIsFocused } from '@react-navigation/native';
import { useEffect, useEffectEvent } from 'react';
import { useServices } from '../context/ServicesContext';
import type { ShortcutCommand } from '../services/desktop';

type ShortcutHandlers = Partial<Record<ShortcutCommand, () => void>>;

/** Runs the handlers for keyboard shortcuts while the screen is focused. */
export function useShortcuts(handlers: ShortcutHandlers): void {
  const { desktop } = useServices();
  const isFocused = useIsFocused();
  const runHandler = useEffectEvent((command: ShortcutCommand) => {
    handlers[command]?.();
    return handlers[command] !== undefined;
  });
  useEffect(
    () =>
      isFocused
        ? desktop?.subscribeToShortcuts(command => runHandler(command))
        : undefined,
    [desktop, isFocused],
  );
}
