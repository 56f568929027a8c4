import { useState } from 'react';
import { useStore } from 'zustand';
import { useLatestCallback } from '../../components/useLatestCallback';
import { useServices } from '../../context/ServicesContext';
import type { MarkStore, Passage } from '../rows/marks';

/**
 * A long press sets the anchor, and so does a click on a computer. A tap then
 * selects from the anchor to the tapped passage.
 */
export function useSelection(marks: MarkStore) {
  const { desktop } = useServices();
  const range = useStore(marks, state => state.selection);
  const [anchor, setAnchor] = useState<Passage | null>(null);

  const startSelection = useLatestCallback((passage: Passage) => {
    const { relPath, startLine, endLine } = passage;
    setAnchor(passage);
    marks.setState({ selection: { relPath, startLine, endLine } });
  });

  const extendSelection = useLatestCallback((passage: Passage) => {
    if (range === null || anchor === null) {
      if (desktop) {
        startSelection(passage);
      }
      return;
    }
    // A note belongs to one file, so a selection cannot cross into a partial.
    if (passage.relPath !== anchor.relPath) {
      startSelection(passage);
      return;
    }
    if (
      range.startLine === passage.startLine &&
      range.endLine === passage.endLine
    ) {
      marks.setState({ selection: null });
      return;
    }
    marks.setState({
      selection: {
        relPath: anchor.relPath,
        startLine: Math.min(anchor.startLine, passage.startLine),
        endLine: Math.max(anchor.endLine, passage.endLine),
      },
    });
  });

  const clearSelection = useLatestCallback(() =>
    marks.setState({ selection: null }),
  );

  return { range, anchor, startSelection, extendSelection, clearSelection };
}
