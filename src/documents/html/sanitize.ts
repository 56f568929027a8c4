import { parseDocument as parseHtml, DomUtils } from 'htmlparser2';
import sanitizeHtml from 'sanitize-html';
import { getPropValue } from '../props';
import type { Tag } from '../syntax/tokens';
import type { HtmlAttributes } from '../types';
import { REMOVED_TAGS } from './tagNames';

/** The attributes that native views use. Every other one is removed. */
const ALLOWED_ATTRIBUTES: Record<string, string[]> = {
  a: ['href', 'title'],
  audio: ['src'],
  details: ['open'],
  div: ['align', 'class'],
  h1: ['align'],
  h2: ['align'],
  h3: ['align'],
  h4: ['align'],
  h5: ['align'],
  h6: ['align'],
  img: ['src', 'alt', 'title', 'width', 'height', 'class'],
  ol: ['start'],
  p: ['align'],
  source: ['src', 'srcset', 'media'],
  td: ['align', 'colspan'],
  th: ['align', 'colspan'],
  video: ['src'],
};

const NO_ATTRIBUTES: HtmlAttributes = {};

function parseSanitizedHtml(html: string, allowedTags: string[]) {
  return parseHtml(
    sanitizeHtml(html, {
      allowedTags,
      allowedAttributes: ALLOWED_ATTRIBUTES,
      nonTextTags: [...REMOVED_TAGS],
      parseStyleAttributes: false,
      // The app's one scheme allow-list checks each URL when its node is made.
      allowedSchemesAppliedToAttributes: [],
    }),
  );
}

/** Writes a JSX or HTML prop as an HTML attribute. */
function serializeProp(tag: Tag, name: string): string {
  const attributeName = name === 'className' ? 'class' : name.toLowerCase();
  if (!ALLOWED_ATTRIBUTES[tag.name]?.includes(attributeName)) {
    return '';
  }
  const value = getPropValue(tag, name);
  if (typeof value === 'string' || typeof value === 'number') {
    const text = String(value).replace(/&/g, '&amp;').replace(/"/g, '&quot;');
    return ` ${attributeName}="${text}"`;
  }
  return value === true ? ` ${attributeName}` : '';
}

/** Returns the sanitised attributes of a standard element, in either file kind. */
export function sanitizeAttributes(tag: Tag): HtmlAttributes {
  const attributes = tag.props
    .map(({ name }) => serializeProp(tag, name))
    .join('');
  if (attributes === '') {
    return NO_ATTRIBUTES;
  }
  const [element] = parseSanitizedHtml(`<${tag.name}${attributes}>`, [
    tag.name,
  ]).children;
  return element && 'attribs' in element ? element.attribs : NO_ATTRIBUTES;
}

/** Returns the text of an HTML fragment, without that of removed elements. */
export function extractHtmlText(html: string): string {
  return DomUtils.textContent(parseSanitizedHtml(html, []));
}
