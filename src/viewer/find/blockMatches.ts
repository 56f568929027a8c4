import { getComponentModel } from '../../documents/components/getComponentModel';
import type { ComponentModel } from '../../documents/components/models';
import { getCodeModel } from '../../documents/dialects/code/getCodeModel';
import {
  getDescendantText,
  getInlineText,
  getVisibleText,
} from '../../documents/getVisibleText';
import { parseInlineContent } from '../../documents/inline/getInlineNodes';
import type {
  BlockNode,
  CodeNode,
  HeadingNode,
  ParagraphNode,
} from '../../documents/types';
import type { Matcher } from '../../search/matcher';
import { MAX_MATCH_COUNT } from './types';

/** A shorter paragraph fits on the screen, so it is shown from its start. */
const LONG_PARAGRAPH_LENGTH = 200;

interface BlockMatch {
  line: number;
  index: number;
  /** How far into a paragraph the match is, from 0 to 1. */
  fraction?: number;
}

/** Returns the texts that a component draws from its props. */
function listComponentTexts(model: ComponentModel): (string | null)[] {
  switch (model.kind) {
    case 'placeholder':
      return [
        model.tag,
        ...model.props.flatMap(prop => [prop.name, prop.value]),
      ];
    case 'field':
      return [model.name, model.type, model.description];
    case 'fieldList':
      return model.fields.flatMap(field => [
        field.name,
        field.type,
        field.description,
      ]);
    case 'accordion':
    case 'card':
    case 'section':
      return [model.title, model.description];
    case 'callout':
      return [model.title];
    case 'frame':
      return [model.title, model.caption];
    default:
      return [];
  }
}

function findProseMatches(
  block: ParagraphNode | HeadingNode,
  matcher: Matcher,
): BlockMatch[] {
  const text = getVisibleText(block);
  const matches = matcher.findMatches(text);
  const { content, origin, startLine, endLine } = block;
  // Visible text has no line breaks, so each source line is also searched alone.
  const matchLines =
    matches.length === 0 || startLine === endLine
      ? []
      : content
          .split('\n')
          .flatMap((source, lineIndex) =>
            matcher
              .findMatches(getInlineText(parseInlineContent(source, origin)))
              .map(() => startLine + lineIndex),
          );
  return matches.map(({ start }, index) => ({
    fraction: text.length > LONG_PARAGRAPH_LENGTH ? start / text.length : 0,
    line: Math.min(matchLines[index] ?? endLine, endLine),
    index,
  }));
}

/** Searches the lines as one text, which keeps a huge fence to a short task. */
function findCodeMatches(block: CodeNode, matcher: Matcher): BlockMatch[] {
  const { lines } = getCodeModel(block);
  const text = lines.map(line => line.text).join('\n');
  let lineIndex = -1;
  let nextLineStart = 0;
  let index = 0;
  return matcher.findMatches(text, MAX_MATCH_COUNT).map(({ start }) => {
    index += 1;
    while (nextLineStart <= start) {
      lineIndex += 1;
      nextLineStart += (lines[lineIndex]?.text.length ?? 0) + 1;
      index = 0;
    }
    return { line: lines[lineIndex]?.sourceLine ?? block.startLine, index };
  });
}

/** Finds the matches in a block's own text. Diagrams and formulas are drawn as pictures and have none. */
export function findBlockMatches(
  block: BlockNode,
  matcher: Matcher,
): BlockMatch[] {
  const findInLine = (text: string | null, line: number) =>
    matcher.findMatches(text ?? '').map((_, index) => ({ line, index }));
  switch (block.type) {
    case 'paragraph':
    case 'heading':
      return findProseMatches(block, matcher);
    case 'code':
      return findCodeMatches(block, matcher);
    case 'component':
      return listComponentTexts(getComponentModel(block)).flatMap(text =>
        findInLine(text, block.startLine),
      );
    default:
      return [];
  }
}

/** `blockPath` holds the blocks around `line`, from the outermost to the innermost. */
export function hasRenderedMatch(
  blockPath: BlockNode[],
  line: number,
  matcher: Matcher,
): boolean {
  const block = blockPath.at(-1);
  const tableRow = blockPath.find(({ type }) => type === 'tableRow');
  if (tableRow) {
    return matcher.findMatches(getDescendantText(tableRow), 1).length > 0;
  }
  if (block?.type === 'code') {
    return getCodeModel(block).lines.some(
      ({ sourceLine, text }) =>
        sourceLine === line && matcher.findMatches(text, 1).length > 0,
    );
  }
  return (
    block !== undefined &&
    findBlockMatches(block, matcher).some(
      // The props of one tag can span several lines.
      match => match.line === line || block.type === 'component',
    )
  );
}
