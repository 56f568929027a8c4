import type { StateBlock } from 'markdown-it';
import { getTagCategory } from '../../html/tagNames';
import {
  CODE_INDENT,
  getBlockEnvironment,
  getRelativeIndent,
  hasIndentedCode,
} from '../environment';
import type { Markup } from '../MarkupScanner';
import { trackTag } from '../openTags';
import { pushTag, type Tag } from '../tokens';
import { isBlockHtml, scanLeadingMarkup } from './leadingMarkup';
import { pushContent } from './paragraph';

function isInline(markup: Markup, openTagNames: readonly string[]): boolean {
  if (markup.type !== 'tag') {
    return markup.type === 'expression';
  }
  const { kind, name } = markup.tag;
  const category = getTagCategory(name);
  return (
    category === 'removed' ||
    (category === 'phrasing' &&
      !(kind === 'close' && openTagNames.includes(name)))
  );
}

/** Returns the only tag of a line, unless it closes nothing and so may be text. */
function getSingleTag(
  markups: Markup[],
  openTagNames: readonly string[],
): Tag | null {
  const [markup] = markups;
  if (markups.length > 1 || markup?.type !== 'tag') {
    return null;
  }
  const { tag } = markup;
  return tag.kind !== 'close' || openTagNames.includes(tag.name) ? tag : null;
}

/** Gives the same token as `pushContent`, which would scan the tag again. */
function pushTagLine(state: StateBlock, tag: Tag, line: number): void {
  trackTag(state, pushTag(state, tag, line), line);
  state.line = line + 1;
}

/**
 * A line of tags and comments is a block of its own. Such a line, and one that
 * starts with block-level HTML, ends a paragraph, list item or quote.
 */
export function parseTagLine(
  state: StateBlock,
  startLine: number,
  endLine: number,
  isSilent: boolean,
): boolean {
  if (
    getRelativeIndent(state, startLine) >= CODE_INDENT &&
    hasIndentedCode(state)
  ) {
    return false;
  }
  const leading = scanLeadingMarkup(state, startLine, endLine);
  if (!leading) {
    return false;
  }
  const { markups, lastLine, isWholeLine } = leading;
  const { openTagNames } = getBlockEnvironment(state);
  const isBlock =
    isWholeLine && !markups.some(markup => isInline(markup, openTagNames));
  if (isSilent) {
    return isBlock || isBlockHtml(markups[0]);
  }
  const tag = lastLine === startLine && getSingleTag(markups, openTagNames);
  if (isBlock && tag) {
    pushTagLine(state, tag, startLine);
  } else if (isBlock) {
    pushContent(state, startLine, lastLine + 1);
  }
  return isBlock;
}
