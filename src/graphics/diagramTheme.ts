import type { DiagramTheme } from '../services/sandbox';
import type { Theme } from '../theme';
import { darkPalette } from '../theme/colors';

const ACCENT_ROLES = [
  ['info', 'infoContainer'],
  ['warning', 'warningContainer'],
  ['success', 'successContainer'],
  ['important', 'importantContainer'],
  ['error', 'errorContainer'],
  ['noteAccent', 'noteHighlight'],
] as const;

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
    accents: ACCENT_ROLES.map(([line, fill]) => ({
      line: colors[line],
      fill: colors[fill],
      solid: darkPalette[line],
    })),
    solidText: darkPalette.background,
  };
}
