import type { LucideIcon } from 'lucide-react-native';
import { SITE_GLYPHS } from './siteGlyphs';

const MAX_WORD_COUNT = 8;

let glyphsByName: Map<string, LucideIcon> | undefined;

/**
 * Returns the glyph for a site's icon name, such as "BookOpenIcon" or
 * "material-check-all". The longest run of its words that names a glyph wins.
 */
export function findSiteGlyph(name: string): LucideIcon | undefined {
  glyphsByName ??= new Map(
    SITE_GLYPHS.flatMap(([glyph, names]) =>
      names.split(' ').map(glyphName => [glyphName, glyph] as const),
    ),
  );
  const words = name
    .replace(/([a-z])([A-Z])/g, '$1-$2')
    .toLowerCase()
    .split(/[^a-z0-9]+/, MAX_WORD_COUNT);
  for (let length = words.length; length > 0; length--) {
    for (let start = 0; start + length <= words.length; start++) {
      const glyph = glyphsByName.get(
        words.slice(start, start + length).join('-'),
      );
      if (glyph) {
        return glyph;
      }
    }
  }
  return undefined;
}
