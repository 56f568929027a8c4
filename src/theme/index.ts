export type { Palette } from './colors';
export * from './ThemeContext';
export * from './tokens';
