import type { StateBlock } from 'markdown-it';
import {
  findLine,
  fitsInWindow,
  getBlockEnvironment,
  getLineEnd,
  getLineStart,
  getLineText,
  getMarkupLimit,
} from '../environment';
import type { MarkupScanner } from '../MarkupScanner';
import { skipLexeme } from '../scanJavaScript';

// The patterns are strict, since prose may also start with "import" or "export".
const IMPORT_PATTERN =
  /^import\s*(?:['"]|(?:type\s+)?(?:[\w$]+\s*,\s*)?(?:[\w$]+\s+from\s*['"]|\*\s*as\s|\{))/;
const EXPORT_PATTERN =
  /^export\s+(?:(?:const|let|var|type)\s+(?:[\w$]+\s*[=:]|[{[])|(?:default\s+)?(?:async\s+)?function[\s*\w$]*[(<]|(?:class|interface)\s.*\{|default\s*(?:[^\w\s]|[\w$.]+\s*(?:[(;]|=>|$))|\{|\*\s*(?:as|from)\b)/;

const CONTINUATION_START_PATTERN = /^(?:[ \t.?:|&]|\/[/*]|(?:im|ex)port\b)/;
const CONTINUATION_END_PATTERN = /(?:[=,?:+]|=>|\bfrom)\s*$/;

function findLexemeEnd(
  { text, search }: MarkupScanner,
  index: number,
  limit: number,
): number {
  if (text.startsWith('/*', index)) {
    return search.findEnd('*/', index + 2, limit);
  }
  return '{([`'.includes(text.charAt(index))
    ? search.findBracketEnd(index, limit)
    : skipLexeme(text, index, limit);
}

/** Returns the line on which the brackets that `line` opens are closed. */
function skipBrackets(
  state: StateBlock,
  line: number,
  startLine: number,
  limit: number,
): number {
  const { scanner } = getBlockEnvironment(state);
  let lastLine = line;
  let index = getLineStart(state, line);
  while (index < getLineEnd(state, lastLine)) {
    const end = findLexemeEnd(scanner, index, limit);
    if (end < 0 || !fitsInWindow(state, startLine, end)) {
      break;
    }
    index = end;
    lastLine = findLine(
      state,
      lastLine,
      Math.min(index, limit, state.src.length - 1),
    );
  }
  return lastLine;
}

function continuesAfter(state: StateBlock, line: number): boolean {
  const nextText = state.src.slice(
    state.bMarks[line + 1],
    getLineEnd(state, line + 1),
  );
  const text = getLineText(state, line).slice(-20);
  return (
    !state.isEmpty(line + 1) &&
    !IMPORT_PATTERN.test(nextText) &&
    !EXPORT_PATTERN.test(nextText) &&
    (CONTINUATION_START_PATTERN.test(nextText) ||
      CONTINUATION_END_PATTERN.test(text))
  );
}

/** An `import` or `export` statement at the first column. */
export function parseModuleStatement(
  state: StateBlock,
  startLine: number,
  endLine: number,
): boolean {
  const { src } = state;
  const start = getLineStart(state, startLine);
  const hasKeyword =
    src.startsWith('import', start) || src.startsWith('export', start);
  if (!hasKeyword || (start > 0 && src[start - 1] !== '\n')) {
    return false;
  }
  const firstLine = getLineText(state, startLine).slice(0, 200);
  if (!IMPORT_PATTERN.test(firstLine) && !EXPORT_PATTERN.test(firstLine)) {
    return false;
  }
  const limit = getMarkupLimit(state, startLine, endLine);
  let lastLine = skipBrackets(state, startLine, startLine, limit);
  while (
    lastLine + 1 < endLine &&
    getLineEnd(state, lastLine) < limit &&
    continuesAfter(state, lastLine)
  ) {
    lastLine = skipBrackets(state, lastLine + 1, startLine, limit);
  }
  state.line = lastLine + 1;
  const token = state.push('module_statement', '', 0);
  token.content = src.slice(start, getLineEnd(state, lastLine));
  token.map = [startLine, state.line];
  return true;
}
