import type { DocumentMetadata } from '../database/entities';
import { splitHeadingId } from './dialects/splitHeadingId';
import { findFrontMatter, parseYamlMapping } from './frontMatter';

/** A title heading is at the top of a page, so only this much is searched. */
const HEADING_SEARCH_LENGTH = 4_000;

/** Lines that start with one of these keys, with their indented continuation. */
const METADATA_ENTRY_PATTERN =
  /^(?:title|slug|id|sidebar_position|nav_order|sidebar)[ \t]*:.*(?:\n+[ \t].*)*/gm;

/** A fence marker with a backtick after it ends a template literal of an export. */
const FENCE_OR_TITLE_PATTERN =
  /^ {0,3}(?:(`{3,}|~{3,})[^`\n]*$|#[ \t]+(.+)|(\S.*)\n {0,3}=+[ \t]*$)/gm;

/** Returns a YAML string or number as text, and null if it is blank or neither. */
export function toTrimmedText(value: unknown): string | null {
  return typeof value === 'string' || typeof value === 'number'
    ? String(value).trim() || null
    : null;
}

function getPosition(data: Record<string, unknown>): number | null {
  const { sidebar } = data;
  const position =
    data.sidebar_position ??
    data.nav_order ??
    (typeof sidebar === 'object' && sidebar && 'order' in sidebar
      ? sidebar.order
      : null);
  return typeof position === 'number' && Number.isFinite(position)
    ? position
    : null;
}

/** Approximates the visible text of a heading without an inline parser. */
function stripInlineMarkup(heading: string): string {
  return splitHeadingId(heading.replace(/\s#+\s*$/, ''))
    .content.split('`')
    .map((part, index) =>
      index % 2 === 1
        ? part
        : part
            .replace(/!\[[^[\]]*\]\([^()]*\)|<\/?[a-z][^<>]*>/gi, '')
            .replace(/\[([^[\]]*)\]\([^()]*\)/g, '$1')
            .replace(/(\*{1,3}|\b_{1,3})([^*_]+)\1/g, '$2')
            .replace(/\\([^\w\s])/g, '$1'),
    )
    .join('');
}

function findTitleHeading(body: string): string | null {
  const pattern = new RegExp(FENCE_OR_TITLE_PATTERN);
  let openFence: string | null = null;
  for (let match = pattern.exec(body); match; match = pattern.exec(body)) {
    const [, fence, atxHeading, setextHeading] = match;
    if (openFence !== null) {
      openFence = fence?.startsWith(openFence) ? null : openFence;
    } else if (fence) {
      openFence = fence;
    } else {
      return toTrimmedText(
        stripInlineMarkup(atxHeading ?? setextHeading ?? ''),
      );
    }
  }
  return null;
}

/**
 * Reads what a document declares about itself. This runs for every file of a
 * folder, so it parses only the YAML entries that it needs, and no Markdown.
 */
export function readDocumentMetadata(text: string): DocumentMetadata {
  const block = findFrontMatter(text);
  const entries = block?.yaml.match(METADATA_ENTRY_PATTERN);
  const data = entries ? parseYamlMapping(entries.join('\n')) : {};
  const bodyStart = block?.length ?? 0;
  return {
    title:
      toTrimmedText(data.title) ??
      findTitleHeading(
        text.slice(bodyStart, bodyStart + HEADING_SEARCH_LENGTH),
      ),
    slug: toTrimmedText(data.slug) ?? toTrimmedText(data.id),
    sidebarPosition: getPosition(data),
  };
}
