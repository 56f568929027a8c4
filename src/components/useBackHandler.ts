import { useFocusEffect } from '@react-navigation/native';
import { useCallback } from 'react';
import { BackHandler } from 'react-native';

/**
 * Calls `onBack` instead of leaving the focused screen on Android's Back, while
 * `isEnabled`. The handler that was enabled last runs, so keep `onBack` stable.
 */
export function useBackHandler(isEnabled: boolean, onBack: () => void): void {
  useFocusEffect(
    useCallback(() => {
      if (!isEnabled) {
        return;
      }
      const subscription = BackHandler.addEventListener(
        'hardwareBackPress',
        () => {
          onBack();
          return true;
        },
      );
      return () => subscription.remove();
    }, [isEnabled, onBack]),
  );
}
