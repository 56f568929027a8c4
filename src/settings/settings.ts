export type ViewMode = 'rendered' | 'source';

export interface Settings {
  theme: 'system' | 'light' | 'dark';
  /** A percentage, from `MIN_TEXT_SCALE` to `MAX_TEXT_SCALE`. */
  textScale: number;
  defaultMode: ViewMode;
  allowRemoteImages: boolean;
}

export const MIN_TEXT_SCALE = 80;
export const MAX_TEXT_SCALE = 200;

export const DEFAULT_SETTINGS: Settings = {
  theme: 'system',
  textScale: 100,
  defaultMode: 'rendered',
  allowRemoteImages: false,
};

/** Parses what the app stored. A field that a later release adds gets its default. */
export function parseSettings(json: string | null): Settings {
  return {
    ...DEFAULT_SETTINGS,
    ...(JSON.parse(json ?? '{}') as Partial<Settings>),
  };
}
