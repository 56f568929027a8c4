import { useCallback, useState } from 'react';
import { useWindowDimensions } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { layout } from '../theme';

export const TREE_PANE_WIDTH = 300;
export const OUTLINE_PANE_WIDTH = 240;

export type ViewerLayout = ReturnType<typeof useViewerLayout>;

/** Decides which panes fit, and whether the tree is a pane or a drawer. */
export function useViewerLayout() {
  const { width } = useWindowDimensions();
  const insets = useSafeAreaInsets();
  const [isDrawerRequested, setIsDrawerOpen] = useState(false);
  const [isTreePaneCollapsed, setIsTreePaneCollapsed] = useState(false);
  const [shouldFocusFileField, setShouldFocusFileField] = useState(false);

  const isWide = width >= layout.treePaneBreakpoint;
  const hasTreePane = isWide && !isTreePaneCollapsed;
  const hasOutlinePane = width >= layout.outlinePaneBreakpoint;
  const documentPaneWidth =
    width - insets.left - insets.right - (hasTreePane ? TREE_PANE_WIDTH : 0);

  function toggleTree() {
    if (isWide) {
      setIsTreePaneCollapsed(!isTreePaneCollapsed);
    } else {
      setIsDrawerOpen(!isDrawerRequested);
    }
  }

  function goToFile() {
    setIsTreePaneCollapsed(false);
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
