import { useCallback, useState } from 'react';
import { useWindowDimensions } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { layout } from '../theme';

export const TREE_PANE_WIDTH = 300;
export const OUTLINE_PANE_WIDTH = 240;

export type ViewerLayout = ReturnType<typeof useViewerLayout>;

/** Decides which panes fit, and whether the tree is a pane or a drawer. */
export function useViewerLayout() {
  const { width, height } = useWindowDimensions();
  const insets = useSafeAreaInsets();
  const [isDrawerRequested, setIsDrawerOpen] = useState(false);
  /** Null until the user shows or hides the tree pane. */
  const [isTreePaneRequested, setIsTreePaneRequested] = useState<
    boolean | null
  >(null);
  const [shouldFocusFileField, setShouldFocusFileField] = useState(false);

  const isWide = width >= layout.treePaneBreakpoint;
  // A phone is rotated to give the document more width, so its tree starts hidden.
  const hasTreePane =
    isWide && (isTreePaneRequested ?? height >= layout.compactHeightBreakpoint);
  const hasOutlinePane = width >= layout.outlinePaneBreakpoint;
  const documentPaneWidth =
    width - insets.left - insets.right - (hasTreePane ? TREE_PANE_WIDTH : 0);

  function toggleTree() {
    if (isWide) {
      setIsTreePaneRequested(!hasTreePane);
    } else {
      setIsDrawerOpen(!isDrawerRequested);
    }
  }

  function goToFile() {
    setIsTreePaneRequested(true);
    setIsDrawerOpen(!isWide);
    setShouldFocusFileField(true);
  }

  return {
    isWide,
    hasTreePane,
    hasOutlinePane,
    documentPaneWidth,
    isDrawerOpen: isDrawerRequested && !isWide,
    setIsDrawerOpen,
    toggleTree,
    goToFile,
    shouldFocusFileField,
    onFileFieldFocused: useCallback(() => setShouldFocusFileField(false), []),
  };
}
