import type { DiagramTheme } from '../services/sandbox';
import type { Theme } from '../theme';

export function createDiagramTheme({ isDark, colors }: Theme): DiagramTheme {
  return {
    isDark,
    background: colors.codeBackground,
    text: colors.onSurface,
    line: colors.onSurfaceVariant,
    nodeFill: colors.primaryContainer,
    nodeText: colors.onPrimaryContainer,
    nodeBorder: colors.primary,
    groupFill: colors.surface,
    groupBorder: colors.outline,
    noteFill: colors.noteHighlight,
    noteBorder: colors.noteAccent,
  };
}
