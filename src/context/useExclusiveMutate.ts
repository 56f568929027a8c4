import type { UseMutateFunction } from '@tanstack/react-query';
import { useRef } from 'react';

/**
 * Returns `mutate`, ignoring calls while an earlier one runs. `isPending` is not
 * enough: both presses of a double tap can arrive before the next render.
 */
export function useExclusiveMutate<Result, Argument>(
  mutate: UseMutateFunction<Result, Error, Argument>,
) {
  const isRunningRef = useRef(false);
  return (argument: Argument, onSuccess?: (result: Result) => void): void => {
    if (!isRunningRef.current) {
      isRunningRef.current = true;
      mutate(argument, {
        onSuccess,
        onSettled: () => (isRunningRef.current = false),
      });
    }
  };
}
