import type { Anchor } from '../../src/database/entities';
import {
  getLineRange,
  collapseWhitespace,
  type Span,
  type TextIndex,
} from '../../src/notes/anchoring/textIndex';
import { mapOffset, type Segment } from './randomEdits';

/**
 * `exact`: from the passage's first character to its last, or their copies.
 * `equivalent`: the edit exchanged identical text, such as two closing tags, so
 * another edit gives the same file and puts the passage where the note is.
 */
type AnchorAccuracy = 'exact' | 'equivalent' | 'wrong';

interface EditedDocument {
  original: TextIndex;
  edited: TextIndex;
  segments: Segment[];
}

/** Recovers the offsets of an anchor from its lines, quote and context. */
function locateAnchor(index: TextIndex, anchor: Anchor): Span {
  const { source, lineOffsets } = index;
  const findOffset = (line: number, before: string, after: string) =>
    source.indexOf(
      before + after,
      (lineOffsets[line - 1] ?? 0) - before.length,
    ) + before.length;
  const { quote, quoteSuffix, contextBefore, contextAfter } = anchor;
  if (quoteSuffix === null) {
    const start = findOffset(
      anchor.startLine,
      contextBefore,
      quote + contextAfter,
    );
    return { start, end: start + quote.length };
  }
  return {
    start: findOffset(anchor.startLine, contextBefore, quote),
    end: findOffset(anchor.endLine, quoteSuffix, contextAfter),
  };
}

function isSameText(first: string, second: string): boolean {
  return collapseWhitespace(first) === collapseWhitespace(second);
}

/** Compares a re-anchored `anchor` with where the edit put `passage`. */
export function classifyAnchor(
  { original, edited, segments }: EditedDocument,
  passage: Span,
  anchor: Anchor,
): AnchorAccuracy {
  const span = locateAnchor(edited, anchor);
  const { startLine, endLine } = getLineRange(edited, span);
  if (startLine !== anchor.startLine || endLine !== anchor.endLine) {
    return 'wrong';
  }
  const keepsStart = mapOffset(segments, passage.start).includes(span.start);
  const keepsEnd = mapOffset(segments, passage.end - 1).includes(span.end - 1);
  if (keepsStart && keepsEnd) {
    return 'exact';
  }
  const before = original.source;
  const after = edited.source;
  const isEquivalent =
    isSameText(
      before.slice(passage.start, passage.end),
      after.slice(span.start, span.end),
    ) &&
    (keepsStart ||
      keepsEnd ||
      isSameText(before.slice(0, passage.start), after.slice(0, span.start)) ||
      isSameText(before.slice(passage.end), after.slice(span.end)));
  return isEquivalent ? 'equivalent' : 'wrong';
}
