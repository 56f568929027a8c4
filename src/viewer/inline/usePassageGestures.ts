import type { AccessibilityActionEvent } from 'react-native';
import type { Passage } from '../rows/marks';
import { useRenderEnvironment } from '../rows/RenderContext';

const SELECT_ACTIONS = [{ name: 'select', label: 'Select passage' }];

/** The gestures of a passage, for it and for the controls inside it. */
export function usePassageGestures(passage: Passage) {
  const { marks, onLinkPress, onPassageLongPress, onPassagePress } =
    useRenderEnvironment();
  const selectPassage = () => onPassageLongPress(passage);
  const accessibilityProps = {
    accessibilityActions: SELECT_ACTIONS,
    onAccessibilityAction: ({ nativeEvent }: AccessibilityActionEvent) => {
      if (nativeEvent.actionName === 'select') {
        selectPassage();
      }
    },
  };
  return {
    selectPassage,
    accessibilityProps,
    extendSelection: () => onPassagePress(passage),
    /** During a selection, a tap on a link extends the selection instead. */
    followLink: (href: string) =>
      marks.getState().selection
        ? onPassagePress(passage)
        : onLinkPress(href, passage),
  };
}
