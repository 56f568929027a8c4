import type { ColorRole } from '../theme';

export type Tone = 'primary' | 'neutral' | 'note' | 'warning' | 'error';

/** The fill and content colours of tinted surfaces: tiles, badges and banners. */
export const TONE_COLORS: Record<
  Tone,
  { fill: ColorRole; content: ColorRole }
> = {
  primary: { fill: 'primaryContainer', content: 'onPrimaryContainer' },
  neutral: { fill: 'surfaceVariant', content: 'onSurfaceVariant' },
  note: { fill: 'noteHighlight', content: 'noteAccent' },
  warning: { fill: 'warningContainer', content: 'warning' },
  error: { fill: 'errorContainer', content: 'error' },
};
