const ALLOWED_SCHEMES = ['http', 'https', 'mailto', 'tel'];

const EMBEDDED_IMAGE_PATTERN = /^data:image\/(png|gif|jpeg|webp)[;,]/i;

/** Docusaurus marks a path in its static directory with this prefix. */
const PATHNAME_PREFIX_PATTERN = /^pathname:(\/\/)?/;

type ParsedUrl =
  | { type: 'external'; url: string }
  | { type: 'blocked'; scheme: string }
  | { type: 'local'; path: string; anchor: string | null };

/** Decodes percent escapes, and keeps those that are not valid UTF-8. */
export function decodeUrlComponent(component: string): string {
  return component
    .replace(/(%[0-9a-f]{2})+/gi, escapes => {
      try {
        return decodeURIComponent(escapes);
      } catch {
        return escapes;
      }
    })
    .normalize('NFC');
}

function getScheme(url: string): string | null {
  // URL parsers ignore control characters, so "java\tscript:" is a scheme.
  const printableUrl = url.replace(/[^ -\uFFFF]/g, '').trimStart();
  return (
    /^([a-z][a-z0-9+.-]*):/i.exec(printableUrl)?.[1]?.toLowerCase() ?? null
  );
}

/** Classifies `href` under the scheme allow-list that covers every URL. */
export function parseUrl(href: string): ParsedUrl {
  const url = href.trim().replace(PATHNAME_PREFIX_PATTERN, '');
  if (url.startsWith('//')) {
    return { type: 'external', url: `https:${url}` };
  }
  const scheme = getScheme(url);
  if (scheme !== null) {
    // Android matches schemes case-sensitively.
    return ALLOWED_SCHEMES.includes(scheme)
      ? { type: 'external', url: scheme + url.slice(url.indexOf(':')) }
      : { type: 'blocked', scheme };
  }
  const anchorIndex = url.indexOf('#');
  const anchor = anchorIndex < 0 ? '' : url.slice(anchorIndex + 1);
  return {
    type: 'local',
    path: decodeUrlComponent(url.split(/[?#]/, 1)[0] ?? '').replace(/\\/g, '/'),
    anchor: decodeUrlComponent(anchor) || null,
  };
}

/** Whether `url` is a raster image that carries its own bytes. */
export function isEmbeddedImageUrl(url: string): boolean {
  return EMBEDDED_IMAGE_PATTERN.test(url);
}

export function isAllowedUrl(url: string): boolean {
  return parseUrl(url).type !== 'blocked';
}
