import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { layout, space } from '../theme';

/** The `contentContainerStyle` of a list that reaches the bottom of a screen. */
export function useListPadding({ hasFloatingButton = false } = {}) {
  const { bottom } = useSafeAreaInsets();
  const clearance = hasFloatingButton
    ? layout.floatingButtonClearance
    : space.lg;
  return { paddingHorizontal: space.lg, paddingBottom: bottom + clearance };
}
