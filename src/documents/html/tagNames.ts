import type { DocumentKind } from '../../database/entities';

function createNameSet(names: string): ReadonlySet<string> {
  return new Set(names.split(' '));
}

/** Elements that are removed together with their content. */
export const REMOVED_TAGS = createNameSet('script style iframe');

const BLOCK_TAGS = createNameSet(
  'address article aside blockquote body caption center col colgroup dd ' +
    'details dialog div dl dt fieldset figcaption figure footer form h1 h2 ' +
    'h3 h4 h5 h6 head header hgroup hr html legend li main menu nav ol p ' +
    'pre search section summary table tbody td tfoot th thead tr ul',
);

const PHRASING_TAGS = createNameSet(
  'a abbr acronym area audio b base bdi bdo big br button canvas cite code ' +
    'data datalist del dfn em embed font i img input ins kbd label link ' +
    'map mark meta meter nobr noscript object optgroup option output param ' +
    'picture progress q rp rt ruby s samp select slot small source span ' +
    'strike strong sub sup template textarea time title track tt u var ' +
    'video wbr ' +
    // Inline SVG is not drawn, and its elements are not custom tags.
    'svg circle clipPath defs desc ellipse g line linearGradient mask path ' +
    'polygon polyline radialGradient rect stop text tspan use',
);

const VOID_TAGS = createNameSet(
  'area base br col embed hr img input link meta param source track wbr',
);

type TagCategory = 'block' | 'phrasing' | 'removed' | 'component';

export function getTagCategory(name: string): TagCategory {
  if (BLOCK_TAGS.has(name)) {
    return 'block';
  }
  if (PHRASING_TAGS.has(name)) {
    return 'phrasing';
  }
  return REMOVED_TAGS.has(name) ? 'removed' : 'component';
}

export function isVoidTag(name: string): boolean {
  return VOID_TAGS.has(name);
}

/**
 * Returns the name of a standard element in lower case. `<BR>` is HTML, but
 * `<Table>` is a component, and so is any capitalised name in MDX.
 */
export function normalizeTagName(name: string, kind: DocumentKind): string {
  const lowerCaseName = name.toLowerCase();
  if (lowerCaseName === name) {
    return name;
  }
  const category = getTagCategory(lowerCaseName);
  const isUpperCase = name === name.toUpperCase();
  const isStandard =
    category === 'removed'
      ? kind === 'md' || !/^(?:Script|Style|I[Ff]rame)$/.test(name)
      : category !== 'component' && kind === 'md' && isUpperCase;
  return isStandard ? lowerCaseName : name;
}
