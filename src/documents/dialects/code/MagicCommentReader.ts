import type { LineMark } from './parseFenceInfo';

/** Longer lines are data or minified code, and hold no magic comment. */
const MAX_LINE_LENGTH = 1000;

const COMMENT_START = String.raw`(?:\/\/|\{?\/\*|<!--|#|--|%%?|;+)`;
const COMMENT_END = String.raw`(?:\*\/\}?|-->)?`;

/** Docusaurus: `// highlight-next-line`, `# highlight-start`. */
const DIRECTIVE_PATTERN = new RegExp(
  String.raw`^\s*${COMMENT_START}\s*highlight-(next-line|start|end)\s*${COMMENT_END}\s*$`,
);

/** Shiki: `// [!code ++]`, `# [!code highlight:3]`. */
const NOTATION_PATTERN =
  / ?\[!code (\+\+|--|highlight|hl|focus|error|warning|word:[^\]]*?)(?::(\d+))?\]/g;

const EMPTY_COMMENT_PATTERN = new RegExp(
  String.raw`${COMMENT_START} ?${COMMENT_END}$`,
);

function getNotationMark(notation: string): LineMark | null {
  if (notation === '++') {
    return 'added';
  }
  if (notation === '--') {
    return 'removed';
  }
  return notation.startsWith('word:') ? null : 'highlighted';
}

/** Applies the comments that mark lines. Give it a fence's lines in order. */
export class MagicCommentReader {
  private mark: LineMark | null = null;
  private remainingLineCount = 0;

  /** Returns the line to show, or null for a line that is only such a comment. */
  readLine(line: string): { text: string; mark: LineMark | null } | null {
    const text =
      line.length > MAX_LINE_LENGTH ? line : this.applyComments(line);
    if (text === null) {
      return null;
    }
    const mark = this.remainingLineCount > 0 ? this.mark : null;
    this.remainingLineCount -= 1;
    return { text, mark };
  }

  private applyComments(line: string): string | null {
    if (line.includes('[!code ')) {
      return this.applyNotations(line);
    }
    const directive = line.includes('highlight-')
      ? DIRECTIVE_PATTERN.exec(line)?.[1]
      : undefined;
    if (directive === undefined) {
      return line;
    }
    this.mark = directive === 'end' ? null : 'highlighted';
    this.remainingLineCount = directive === 'start' ? Infinity : 1;
    return null;
  }

  private applyNotations(line: string): string | null {
    const remainder = line.replace(
      NOTATION_PATTERN,
      (_, notation: string, lineCount: string | undefined) => {
        this.mark = getNotationMark(notation);
        this.remainingLineCount = Number(lineCount ?? 1);
        return '';
      },
    );
    if (remainder === line) {
      return line;
    }
    const text = remainder.trimEnd().replace(EMPTY_COMMENT_PATTERN, '');
    return text.trimEnd() || null;
  }
}
