import { isRightToLeft } from '../inline/isRightToLeft';
import { readInlineSource } from '../rows/inlineSources';
import type { InlineSource, Row } from '../rows/types';

function findLeadingText(row: Row): InlineSource | null {
  if (row.type === 'table') {
    const block = row.node.children[0]?.children[0]?.children[0];
    return block?.type === 'paragraph' ? block : null;
  }
  if ('source' in row) {
    return row.source;
  }
  return 'title' in row ? row.title : null;
}

/** A row and its frames are mirrored when the row's own text is right to left. */
export function isRowRightToLeft(row: Row): boolean {
  const source = findLeadingText(row);
  return source !== null && isRightToLeft(readInlineSource(source));
}
