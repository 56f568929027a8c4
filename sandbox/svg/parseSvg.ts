import { EMBEDDED_BITMAP_PATTERN, SVG_TAGS } from '../../src/services/sandbox';

const SVG_NAMESPACE = 'http://www.w3.org/2000/svg';

// prettier-ignore
const ALLOWED_SVG_TAGS = new Set<string>([
  ...SVG_TAGS,
  'a', 'foreignObject', 'marker', 'style', 'svg', 'switch', 'symbol', 'textPath', 'tspan', 'use',
]);

/** Editors such as draw.io write their labels as HTML inside foreignObject. */
// prettier-ignore
const ALLOWED_HTML_TAGS = new Set([
  'a', 'b', 'br', 'code', 'div', 'em', 'font', 'h1', 'h2', 'h3', 'i', 'li', 'ol', 'p', 'pre',
  'span', 'strong', 'sub', 'sup', 'table', 'tbody', 'td', 'th', 'tr', 'u', 'ul',
]);

function isAllowedElement(element: Element): boolean {
  const allowedTags =
    element.namespaceURI === SVG_NAMESPACE
      ? ALLOWED_SVG_TAGS
      : ALLOWED_HTML_TAGS;
  return allowedTags.has(element.localName);
}

function isAllowedAttribute({ localName, value }: Attr): boolean {
  return localName === 'href'
    ? value.startsWith('#') || EMBEDDED_BITMAP_PATTERN.test(value)
    : !/^on/i.test(localName);
}

/**
 * The page's policy already blocks scripts and requests. It does not block
 * `<meta http-equiv="refresh">` or `<link rel="preconnect">`; this does.
 */
function sanitizeTree(svg: SVGSVGElement): void {
  for (const element of [svg, ...svg.querySelectorAll('*')]) {
    if (!isAllowedElement(element)) {
      element.remove();
    }
    for (const attribute of Array.from(element.attributes)) {
      if (!isAllowedAttribute(attribute)) {
        element.removeAttributeNode(attribute);
      }
    }
  }
}

/** Parses SVG text into an element that is safe to add to the page. */
export function parseSvg(xml: string): SVGSVGElement {
  const parsed = new DOMParser().parseFromString(xml.trim(), 'image/svg+xml');
  const svg = parsed.documentElement;
  if (parsed.querySelector('parsererror') || !(svg instanceof SVGSVGElement)) {
    throw new Error('The file is not a valid SVG image.');
  }
  sanitizeTree(svg);
  return svg;
}

export function createSvgElement(
  tag: string,
  attributes: Record<string, string> = {},
): SVGElement {
  const element = document.createElementNS(SVG_NAMESPACE, tag);
  for (const [name, value] of Object.entries(attributes)) {
    element.setAttribute(name, value);
  }
  return element;
}
