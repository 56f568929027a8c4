export type { ColorRole, Palette } from './colors';
export * from './ThemeContext';
export * from './tokens';
