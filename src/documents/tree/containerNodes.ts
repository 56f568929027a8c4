import type { Token } from 'markdown-it';
import { sanitizeAttributes } from '../html/sanitize';
import { getTagCategory } from '../html/tagNames';
import { toAlignment } from '../html/toAlignment';
import { isAllowedUrl } from '../links/urls';
import type { Tag } from '../syntax/tokens';
import type { AlertKind, BlockNode, HtmlAttributes } from '../types';
import type { BlockFields } from './BlockStack';

const ALERT_PATTERN = /^\[!(note|tip|important|warning|caution)\](.*)\n?/i;
const TASK_PATTERN = /^\[([ xX])\](?:[ \t]+|$|(?=\n))/;
const MAX_COLUMN_SPAN = 100;

function toInteger(value: string | undefined, defaultValue: number): number {
  return value && /^\d{1,9}$/.test(value) ? Number(value) : defaultValue;
}

/** Returns the node for an HTML element, if Markdown has one for it. */
function createStandardNode(
  name: string,
  attributes: HtmlAttributes,
  fields: BlockFields,
  parent: BlockNode | null,
): BlockNode | null {
  switch (name) {
    case 'blockquote':
      return { type: 'blockquote', ...fields };
    case 'hr':
      return { type: 'thematicBreak', ...fields };
    case 'ul':
      return { type: 'list', ...fields, start: null };
    case 'ol':
      return { type: 'list', ...fields, start: toInteger(attributes.start, 1) };
    case 'li':
      if (parent?.type !== 'list') {
        return null;
      }
      return {
        type: 'listItem',
        ...fields,
        ordinal:
          parent.start === null ? null : parent.start + parent.children.length,
        isChecked: null,
      };
    case 'table':
      return { type: 'table', ...fields };
    case 'tr':
      return parent?.type === 'table' ? { type: 'tableRow', ...fields } : null;
    case 'td':
    case 'th':
      if (parent?.type !== 'tableRow' && parent?.type !== 'table') {
        return null;
      }
      return {
        type: 'tableCell',
        ...fields,
        isHeader: name === 'th',
        alignment: toAlignment(attributes.align?.toLowerCase()),
        columnSpan: Math.min(
          toInteger(attributes.colspan, 1) || 1,
          MAX_COLUMN_SPAN,
        ),
      };
    default:
      return null;
  }
}

function createHtmlNode(
  name: string,
  attributes: HtmlAttributes,
  fields: BlockFields,
  parent: BlockNode | null,
): BlockNode {
  return (
    createStandardNode(name, attributes, fields, parent) ?? {
      type: 'html',
      ...fields,
      name,
      attributes,
    }
  );
}

export function createTagNode(
  tag: Tag,
  fields: BlockFields,
  parent: BlockNode | null,
): BlockNode {
  const { name, props, source } = tag;
  if (getTagCategory(name) === 'component') {
    return {
      type: 'component',
      ...fields,
      name,
      props,
      isJsx: source !== undefined,
    };
  }
  const attributes = sanitizeAttributes(tag);
  const hasBlockedUrl =
    attributes.href !== undefined && !isAllowedUrl(attributes.href);
  return createHtmlNode(name, hasBlockedUrl ? {} : attributes, fields, parent);
}

/** Removes the marker that `pattern` matches from the start of an inline token. */
function takeMarker(
  token: Token | undefined,
  pattern: RegExp,
): RegExpExecArray | null {
  const match = token?.type === 'inline' ? pattern.exec(token.content) : null;
  if (token && match) {
    token.content = token.content.slice(match[0].length);
    if (token.map && match[0].endsWith('\n')) {
      token.map = [token.map[0] + 1, token.map[1]];
    }
  }
  return match;
}

function readTokenAttributes({ attrs }: Token): HtmlAttributes {
  const [name, value] = attrs?.[0] ?? [];
  if (name === 'style') {
    return { align: String(value).replace('text-align:', '') };
  }
  return name === 'start' ? { start: String(value) } : {};
}

/**
 * Returns the node for an opening token of markdown-it. An alert or task
 * marker is removed from `nextToken`.
 */
export function createTokenNode(
  token: Token,
  nextToken: Token | undefined,
  fields: BlockFields,
  parent: BlockNode | null,
): BlockNode {
  if (token.type === 'footnote_reference_open') {
    return {
      type: 'footnote',
      ...fields,
      label: String(token.meta?.label).toLowerCase(),
    };
  }
  const node = createHtmlNode(
    token.tag,
    readTokenAttributes(token),
    fields,
    parent,
  );
  if (node.type === 'listItem') {
    const marker = takeMarker(nextToken, TASK_PATTERN)?.[1];
    node.isChecked = marker === undefined ? null : marker !== ' ';
  } else if (node.type === 'blockquote') {
    const [, kind, title] = takeMarker(nextToken, ALERT_PATTERN) ?? [];
    if (kind) {
      return {
        type: 'alert',
        ...fields,
        alertKind: kind.toLowerCase() as AlertKind,
        title: title?.trim() || null,
      };
    }
  }
  return node;
}
