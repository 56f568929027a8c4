import type { MarkdownIt } from 'markdown-it';
import type { DocumentKind } from '../../database/entities';
import { isInsideSurrogatePair } from '../../utils/surrogatePairs';
import { getTagCategory } from '../html/tagNames';
import { MAX_PARAGRAPH_LENGTH } from '../limits';
import { listMarkup } from './listMarkup';
import { MarkupScanner, type Markup } from './MarkupScanner';
import { isProseTag, pairTags } from './pairTags';
import {
  getTextBefore,
  selectBlockMarkup,
  type ScannedContent,
} from './selectBlockMarkup';
import type { Tag } from './tokens';

/** A part of a paragraph's source. `start` and `end` are indexes into it. */
type Segment = { start: number; end: number } & (
  { type: 'tag'; tag: Tag } | { type: 'inline' | 'hidden' | 'preformatted' }
);

const MEDIA_TAG_PATTERN = /^(?:img|video|audio)$/;

/** On Hermes, `includes` rules out a character far faster than `lastIndexOf`. */
function findLastIndex(text: string, character: string): number {
  return text.includes(character) ? text.lastIndexOf(character) : -1;
}

/** Returns an index at which text from `start` can end without breaking a word or tag. */
function findBreak(content: string, start: number): number {
  const text = content.slice(start, start + MAX_PARAGRAPH_LENGTH);
  const tagStart = findLastIndex(text, '<');
  const breakIndex = [
    tagStart > findLastIndex(text, '>') ? tagStart : -1,
    findLastIndex(text, '\n'),
    findLastIndex(text, ' '),
  ].find(index => index > text.length / 2);
  if (breakIndex !== undefined) {
    return start + breakIndex;
  }
  // An embedded image is one word, however long.
  if (text.includes(';base64,')) {
    const imageEnd = content.indexOf(
      text.includes('](data:') ? ')' : '>',
      start + text.length,
    );
    return imageEnd < 0 ? content.length : imageEnd + 1;
  }
  const end = start + text.length;
  return isInsideSurrogatePair(content, end) ? end - 1 : end;
}

/** Appends the range as inline segments of bounded length. */
function pushInlineSegments(
  segments: Segment[],
  content: string,
  start: number,
  end: number,
) {
  let index = start;
  while (index < end) {
    const nextIndex =
      end - index > MAX_PARAGRAPH_LENGTH
        ? Math.min(end, findBreak(content, index))
        : end;
    segments.push({ type: 'inline', start: index, end: nextIndex });
    index = nextIndex;
  }
}

/** A script or style sheet that is never closed hides the rest of its paragraph. */
function hideUnclosedScript(content: string, markups: Markup[]): Markup[] {
  const index = markups.findIndex(
    markup =>
      markup.type === 'tag' &&
      /^(?:script|style)$/.test(markup.tag.name) &&
      (markup.tag.props.length > 0 ||
        !/[ .,]/.test(content.charAt(markup.end))),
  );
  const script = markups[index];
  return script
    ? [
        ...markups.slice(0, index),
        { type: 'hidden', start: script.start, end: content.length },
      ]
    : markups;
}

function isVisible(
  { markups, counterparts, content }: ScannedContent,
  index: number,
): boolean {
  const markup = markups[index];
  if (markup?.type === 'tag') {
    const { tag } = markup;
    return (
      getTagCategory(tag.name) === 'component' ||
      MEDIA_TAG_PATTERN.test(tag.name) ||
      (!counterparts.has(index) && isProseTag(tag))
    );
  }
  return (
    markup?.type === 'expression' &&
    !isSpaceExpression(content.slice(markup.start, markup.end))
  );
}

/** Whether `source` is `{' '}`, with which JSX keeps a space. */
export function isSpaceExpression(source: string): boolean {
  return /^\{\s*(['"]) +\1\s*\}$/.test(source);
}

/** Divides the source of a paragraph into block-level tags and inline content. */
export function splitContent(
  content: string,
  kind: DocumentKind,
  markdown: MarkdownIt,
  openTagNames: readonly string[],
): Segment[] {
  const segments: Segment[] = [];
  if (!content.includes('<') && !content.startsWith('{')) {
    pushInlineSegments(segments, content, 0, content.length);
    return segments;
  }
  const markups = hideUnclosedScript(
    content,
    listMarkup(content, new MarkupScanner(content, kind, markdown)),
  );
  const counterparts = pairTags(
    markups.map(markup => (markup.type === 'tag' ? markup.tag : null)),
  );
  const scanned = { content, markups, counterparts };
  const isBlock = selectBlockMarkup(scanned, openTagNames);

  let start = 0;
  let hasVisibleContent = false;
  for (let index = 0; index <= markups.length; index++) {
    const markup = markups[index];
    hasVisibleContent ||= getTextBefore(scanned, index).trim() !== '';
    // Hidden markup must not be cut by the division of a long paragraph.
    const isSeparate =
      markup?.type === 'hidden' &&
      (markup.end === content.length || content.length > MAX_PARAGRAPH_LENGTH);
    if (markup && !isBlock[index] && !isSeparate) {
      hasVisibleContent ||= isVisible(scanned, index);
      continue;
    }
    const end = markup?.start ?? content.length;
    if (hasVisibleContent) {
      pushInlineSegments(segments, content, start, end);
    } else if (end > start) {
      segments.push({ type: 'hidden', start, end });
    }
    if (markup && markup.type !== 'expression') {
      segments.push(markup);
      start = markup.end;
    }
    hasVisibleContent = false;
  }
  return segments;
}
