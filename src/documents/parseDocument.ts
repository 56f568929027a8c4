import { DocumentParser } from './DocumentParser';
import type { DocumentTree, ParseOptions } from './types';

/** Parses all of `text` in one task. For large text, use `DocumentParser`. */
export function parseDocument(
  text: string,
  options: ParseOptions,
): DocumentTree {
  const parser = new DocumentParser(text, options);
  while (!parser.document.isComplete) {
    parser.parseNextSlice();
  }
  return parser.document;
}
