import { useMemo } from 'react';
import { useTheme } from '../theme';
import { createDiagramTheme } from './diagramTheme';
import { useRenderResult } from './useRenderResult';

/** Renders the text of a Mermaid fence in the current theme. */
export function useDiagram(source: string) {
  const theme = useTheme();
  return useRenderResult(
    useMemo(
      () => ({ kind: 'diagram', source, theme: createDiagramTheme(theme) }),
      [source, theme],
    ),
  );
}
