import { getImageColorScheme } from '../links';
import { isAllowedUrl, isEmbeddedImageUrl } from '../links/urls';
import type { HtmlAttributes, ImageNode, InlineNode, LinkNode } from '../types';

// Markdown and HTML both come through here, so one allow-list covers them.

function toPixels(value: string | undefined): number | null {
  return value && /^\d+(?:\.\d+)?(?:px)?$/.test(value)
    ? parseFloat(value) || null
    : null;
}

function isAllowedImageUrl(url: string): boolean {
  return url !== '' && (isEmbeddedImageUrl(url) || isAllowedUrl(url));
}

/** Returns null if the link has no allowed target. */
export function createLinkNode(
  key: string,
  { href, title }: HtmlAttributes,
): LinkNode | null {
  return href !== undefined && isAllowedUrl(href)
    ? { type: 'link', key, children: [], url: href, title: title || null }
    : null;
}

/** Returns null if the image has no allowed source. */
export function createImageNode(
  key: string,
  attributes: HtmlAttributes,
  darkUrl = '',
): ImageNode | null {
  const { src = '', alt = '', title, width, height } = attributes;
  if (!isAllowedImageUrl(src)) {
    return null;
  }
  return {
    type: 'image',
    key,
    children: [],
    url: src,
    darkUrl: isAllowedImageUrl(darkUrl) ? darkUrl : null,
    colorScheme: getImageColorScheme(src, attributes.class),
    alt,
    title: title || null,
    width: toPixels(width),
    height: toPixels(height),
  };
}

/** The app plays no media, so `<video>` and `<audio>` become a link to the file. */
export function createMediaNode(
  key: string,
  name: string,
  url: string,
): InlineNode | null {
  const link = createLinkNode(key, { href: url });
  const fileName = /([^/?#]*)(?:[?#].*)?$/.exec(url.slice(0, 500))?.[1] ?? '';
  const content = `${name === 'video' ? 'Video' : 'Audio'}: ${fileName}`;
  link?.children.push({ type: 'text', key: `${key}.0`, children: [], content });
  return link;
}
