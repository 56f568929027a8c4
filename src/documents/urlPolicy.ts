const linkSchemes = ['http', 'https', 'mailto', 'tel'];
const imageSchemes = ['http', 'https'];

/** Returns the lower-case scheme of `url`, or null if `url` is relative. */
function getScheme(url: string): string | null {
  // URL parsers skip spaces and control characters, as in "java\tscript:".
  const compactUrl = url.replace(/[^!-\uffff]+/g, '');
  return /^([a-z][a-z\d+.-]*):/i.exec(compactUrl)?.[1]?.toLowerCase() ?? null;
}

/** The allow-list for the target of every link and URL prop. */
export function isAllowedUrl(url: string): boolean {
  const scheme = getScheme(url);
  return scheme === null || linkSchemes.includes(scheme);
}

/** The allow-list for the source of every image. */
export function isAllowedImageUrl(url: string): boolean {
  const scheme = getScheme(url);
  return (
    scheme === null ||
    imageSchemes.includes(scheme) ||
    /^data:image\/(?:gif|png|jpeg|webp)[;,]/i.test(url)
  );
}
