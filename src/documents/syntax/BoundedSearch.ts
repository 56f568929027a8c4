import { findBefore, findBracketEnd } from './scanJavaScript';

/** The characters, beyond the text's length, that failed searches may cover. */
const FAILURE_BUDGET = 50_000;

/** The length of a search once that budget is exceeded. */
const REDUCED_SEARCH_LENGTH = 2_000;

/** Most elements close within this length. Searching it first spares Hermes a long copy. */
const SHORT_ELEMENT_LENGTH = 2_000;

/**
 * Finds closing delimiters in one text. Each method returns the index after the
 * delimiter, or -1 if there is none before `max`.
 *
 * Failed searches for a delimiter first shorten later ones and then stop them,
 * so the work is linear even when thousands of openers are never closed.
 */
export class BoundedSearch {
  private readonly failedLengths = new Map<string, number>();
  /** Several rules look at each line, and repeat the same search. */
  private lastFailure = { delimiter: '', start: -1, max: -1 };

  constructor(private readonly text: string) {}

  findEnd(delimiter: string, start: number, max: number): number {
    return this.runSearch(delimiter, start, max, limit => {
      const index = findBefore(this.text, delimiter, start, limit);
      return index < 0 ? -1 : index + delimiter.length;
    });
  }

  /** `start` is the index of a JavaScript bracket or backtick. */
  findBracketEnd(start: number, max: number): number {
    return this.runSearch('}', start, max, limit =>
      findBracketEnd(this.text, start, limit),
    );
  }

  findClosingTagEnd(name: string, start: number, max: number): number {
    return this.runSearch(name, start, max, limit => {
      // Frames do not nest, so an unclosed one must not reach the next one's end.
      const nextFrame = name === 'iframe' ? '|<iframe\\s' : '';
      const pattern = new RegExp(`(</${name}\\s*>)${nextFrame}`, 'i');
      const nearLimit = Math.min(limit, start + SHORT_ELEMENT_LENGTH);
      const match =
        pattern.exec(this.text.slice(start, nearLimit)) ??
        pattern.exec(this.text.slice(start, limit));
      return match?.[1] ? start + match.index + match[0].length : -1;
    });
  }

  private runSearch(
    delimiter: string,
    start: number,
    max: number,
    find: (limit: number) => number,
  ): number {
    const { lastFailure } = this;
    if (
      lastFailure.start === start &&
      lastFailure.delimiter === delimiter &&
      lastFailure.max >= max
    ) {
      return -1;
    }
    const failedLength = this.failedLengths.get(delimiter) ?? 0;
    const excessLength = failedLength - this.text.length - FAILURE_BUDGET;
    if (excessLength > this.text.length + FAILURE_BUDGET) {
      return -1;
    }
    const limit =
      excessLength > 0 ? Math.min(max, start + REDUCED_SEARCH_LENGTH) : max;
    const end = find(limit);
    if (end < 0) {
      this.lastFailure = { delimiter, start, max };
      this.failedLengths.set(delimiter, failedLength + limit - start);
    }
    return end;
  }
}
