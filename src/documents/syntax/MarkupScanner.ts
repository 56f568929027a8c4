import type { MarkdownIt } from 'markdown-it';
import type { DocumentKind } from '../../database/entities';
import { getTagCategory, isVoidTag, normalizeTagName } from '../html/tagNames';
import type { Prop } from '../types';
import { BoundedSearch } from './BoundedSearch';
import { hasOnlyComments } from './scanJavaScript';
import type { Tag } from './tokens';

export type Markup = { start: number; end: number } & (
  | { type: 'tag'; tag: Tag }
  /** A comment, a fragment tag, or a removed element with its content. */
  | { type: 'hidden' }
  | { type: 'expression' }
  | { type: 'preformatted' }
);

const TAG_NAME_PATTERN = /[A-Za-z][\w$-]*(?:\.[A-Za-z][\w$]*)*/y;
/** Also accepts Vue's `:prop`, `@event` and `#slot`, as VitePress pages do. */
const PROP_NAME_PATTERN = /[A-Za-z_:@#$][\w:.$-]*/y;
const UNQUOTED_VALUE_PATTERN = /(?:[^\s"'=<>`/]|\/(?!>))+/y;
/** A blank line ends a tag, unless an indented prop or "/>" follows it. */
const SPACE_PATTERN =
  /[ \t]*(?:\n[ \t]*(?:\n(?:[ \t]+(?=[\w-]+=["'{])|[ \t]*(?=\/>)))?)?/y;
const TAG_END_PATTERN = /\/?[ \t]*>/y;
const DECLARATION_PATTERN = /<!doctype[^<>]*>|<\?xml[^<>]*\?>/iy;
const ENTITY_PATTERN = /&#?\w+;/g;

/** Finds the extent of tags, comments and MDX expressions in one text. */
export class MarkupScanner {
  readonly search: BoundedSearch;

  constructor(
    readonly text: string,
    private readonly kind: DocumentKind,
    private readonly markdown: MarkdownIt,
  ) {
    this.search = new BoundedSearch(text);
  }

  /** Returns the markup that starts at `start` and ends by `max`, if any. */
  scanMarkup(start: number, max: number): Markup | null {
    if (this.text[start] === '<') {
      return this.scanAngleBracket(start, max);
    }
    if (this.text[start] !== '{' || this.kind !== 'mdx') {
      return null;
    }
    const end = this.search.findBracketEnd(start, max);
    if (end < 0) {
      return null;
    }
    const isHidden = hasOnlyComments(this.text.slice(start + 1, end - 1));
    return { type: isHidden ? 'hidden' : 'expression', start, end };
  }

  /** Returns the index after the match of a sticky `pattern`, or -1. */
  private findMatchEnd(pattern: RegExp, start: number): number {
    pattern.lastIndex = start;
    return pattern.test(this.text) ? pattern.lastIndex : -1;
  }

  private scanAngleBracket(start: number, max: number): Markup | null {
    const hiddenEnd = this.findCommentEnd(start, max);
    if (hiddenEnd >= 0 && hiddenEnd <= max) {
      return { type: 'hidden', start, end: hiddenEnd };
    }
    const markup = this.scanTag(start, max);
    if (markup?.type !== 'tag') {
      return markup;
    }
    const { name, kind } = markup.tag;
    const isRemoved = getTagCategory(name) === 'removed';
    if (kind === 'open' && (isRemoved || name === 'pre')) {
      const end = this.search.findClosingTagEnd(name, markup.end, max);
      if (end >= 0) {
        return { type: isRemoved ? 'hidden' : 'preformatted', start, end };
      }
    } else if (isRemoved) {
      return { type: 'hidden', start, end: markup.end };
    }
    return markup;
  }

  private findCommentEnd(start: number, max: number): number {
    const { text } = this;
    if (text.startsWith('<!--', start)) {
      return this.search.findEnd('-->', start + 2, max);
    }
    if (text[start + 1] === '!' || text[start + 1] === '?') {
      return this.findMatchEnd(DECLARATION_PATTERN, start);
    }
    const isFragment =
      text.startsWith('<>', start) || text.startsWith('</>', start);
    return isFragment && this.kind === 'mdx'
      ? text.indexOf('>', start) + 1
      : -1;
  }

  private scanTag(start: number, max: number): Markup | null {
    const { text } = this;
    const isClosing = text[start + 1] === '/';
    const nameStart = start + (isClosing ? 2 : 1);
    let index = this.findMatchEnd(TAG_NAME_PATTERN, nameStart);
    if (index < 0) {
      return null;
    }
    const name = normalizeTagName(text.slice(nameStart, index), this.kind);
    const props: Prop[] = [];
    while (index >= 0) {
      const next = this.findMatchEnd(SPACE_PATTERN, index);
      if (next >= max) {
        return null;
      }
      const end = this.findMatchEnd(TAG_END_PATTERN, next);
      if (end >= 0) {
        const isEmpty = text[next] === '/' || isVoidTag(name);
        const kind = isClosing ? 'close' : isEmpty ? 'selfClosing' : 'open';
        const source = text.slice(start, end);
        return end <= max
          ? { type: 'tag', start, end, tag: { kind, name, props, source } }
          : null;
      }
      // JSX needs no space after a quoted value or an expression.
      const isSeparated =
        next > index ||
        (this.kind === 'mdx' && `"'}`.includes(text.charAt(index - 1)));
      index = !isClosing && isSeparated ? this.scanProp(next, max, props) : -1;
    }
    return null;
  }

  /** Appends the prop at `start` to `props`. Returns its end, or -1. */
  private scanProp(start: number, max: number, props: Prop[]): number {
    const { text } = this;
    if (text[start] === '{') {
      return this.scanValue('', start, max, props);
    }
    const nameEnd = this.findMatchEnd(PROP_NAME_PATTERN, start);
    if (nameEnd < 0) {
      return -1;
    }
    const name = text.slice(start, nameEnd);
    const equalsIndex = this.findMatchEnd(SPACE_PATTERN, nameEnd);
    if (text[equalsIndex] !== '=') {
      props.push({ kind: 'literal', name, value: true });
      return nameEnd;
    }
    return this.scanValue(
      name,
      this.findMatchEnd(SPACE_PATTERN, equalsIndex + 1),
      max,
      props,
    );
  }

  private scanValue(
    name: string,
    start: number,
    max: number,
    props: Prop[],
  ): number {
    const { text } = this;
    const opener = text.charAt(start);
    if (opener === '{') {
      const end = this.search.findBracketEnd(start, max);
      if (end >= 0) {
        props.push({
          kind: 'expression',
          name,
          source: text.slice(start + 1, end - 1),
        });
      }
      return end;
    }
    const isQuoted = opener === '"' || opener === "'";
    const end = isQuoted
      ? this.search.findEnd(opener, start + 1, max)
      : this.findMatchEnd(UNQUOTED_VALUE_PATTERN, start);
    if (end >= 0) {
      const value = isQuoted
        ? text.slice(start + 1, end - 1)
        : text.slice(start, end);
      props.push({ kind: 'literal', name, value: this.decodeEntities(value) });
    }
    return end;
  }

  private decodeEntities(value: string): string {
    return value.includes('&')
      ? value.replace(ENTITY_PATTERN, entity =>
          this.markdown.utils.unescapeAll(entity),
        )
      : value;
  }
}
