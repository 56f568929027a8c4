import {
  getDescendantText,
  getInlineText,
} from '../../documents/getVisibleText';
import { isRightToLeft } from '../inline/isRightToLeft';
import { readInlineSource } from '../rows/inlineSources';
import type { Row } from '../rows/types';

/** A row and its frames are mirrored when the row's own text is right to left. */
export function isRowRightToLeft(row: Row): boolean {
  if (row.type === 'table') {
    const [firstRow] = row.node.children;
    return firstRow !== undefined && isRightToLeft(getDescendantText(firstRow));
  }
  const source = 'source' in row ? row.source : 'title' in row && row.title;
  return source
    ? isRightToLeft(getInlineText(readInlineSource(source)))
    : false;
}
