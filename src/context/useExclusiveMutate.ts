import type { UseMutateFunction } from '@tanstack/react-query';
import { useRef } from 'react';

/**
 * By this time a system picker covers the app. A later press means that it has
 * closed, even if it never answered.
 */
export const PICKER_LOCK_TIMEOUT_MS = 3_000;

/**
 * Returns `mutate`, ignoring calls while an earlier one runs, for at most
 * `lockTimeoutMs`. `isPending` is not enough: both presses of a double tap can
 * arrive before the next render.
 */
export function useExclusiveMutate<Result, Argument>(
  mutate: UseMutateFunction<Result, Error, Argument>,
  lockTimeoutMs = Infinity,
) {
  const unlockTimeRef = useRef(0);
  return (argument: Argument, onSuccess?: (result: Result) => void): void => {
    if (Date.now() >= unlockTimeRef.current) {
      unlockTimeRef.current = Date.now() + lockTimeoutMs;
      mutate(argument, {
        onSuccess,
        onSettled: () => (unlockTimeRef.current = 0),
      });
    }
  };
}
