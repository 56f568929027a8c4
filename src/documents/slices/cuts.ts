import type { Token } from 'markdown-it';
import { MAX_BLANK_LINE_COUNT } from '../limits';
import type { LineWindow } from './tokenizeWindow';

/** A container token that is open at a cut, with the line on which it starts. */
export interface OpenContainer {
  type: string;
  line: number;
  parent: OpenContainer | null;
}

/** A line of a window at which parsing can stop and later resume. */
export interface Cut {
  line: number;
  /** The first token that belongs after the cut. */
  tokenIndex: number;
  /** The innermost container. For a cut inside code, that is the code itself. */
  container: OpenContainer | null;
}

export function isCodeType(type: string | undefined): boolean {
  return type === 'fence' || type === 'code_block';
}

/** Returns the containers from the outermost to `container`. */
function listContainers(container: OpenContainer | null): OpenContainer[] {
  return container ? [...listContainers(container.parent), container] : [];
}

/** The line after a link definition is read as the rest of its paragraph. */
function continuesDefinition(
  token: Token,
  previousToken: Token | undefined,
): boolean {
  return (
    previousToken?.type === 'reference_definition' &&
    token.type !== 'reference_definition' &&
    previousToken.map?.[1] === token.map?.[0]
  );
}

/**
 * Lists each line up to `maxLine` on which a block starts, and `maxLine` itself
 * if it is inside code.
 */
export function listCuts(tokens: readonly Token[], maxLine: number): Cut[] {
  const cuts: Cut[] = [];
  let container: OpenContainer | null = null;
  let line = -1;
  let firstFreeLine = 0;
  for (let tokenIndex = 0; tokenIndex < tokens.length; tokenIndex++) {
    const token = tokens[tokenIndex];
    if (!token || token.nesting < 0) {
      container = container && container.parent;
      continue;
    }
    const { map, type } = token;
    line = map?.[0] ?? line;
    if (line > maxLine) {
      break;
    }
    if (
      map &&
      token.block &&
      line >= firstFreeLine &&
      !continuesDefinition(token, tokens[tokenIndex - 1])
    ) {
      cuts.push({ line, tokenIndex, container });
    }
    if (token.nesting > 0) {
      container = { type, line, parent: container };
      firstFreeLine = Math.max(firstFreeLine, line + 1);
    } else if (map) {
      firstFreeLine = Math.max(firstFreeLine, map[1]);
      if (isCodeType(type) && line < maxLine && maxLine < map[1]) {
        cuts.push({
          line: maxLine,
          tokenIndex,
          container: { type, line, parent: container },
        });
      }
    }
  }
  return cuts;
}

/** The last tokens of the top-level blocks that cannot continue after a blank line. */
const FINAL_TOKEN_TYPES = new Set(['inline', 'tag', 'heading_close', 'hr']);

/** Returns a cut at `line` if it is in a run of blank lines that ends every block. */
export function findBlankCut(
  { lines, tokens }: LineWindow,
  line: number,
): Cut | undefined {
  const lastToken = tokens[tokens.length - 1];
  const isClosed = !lastToken || FINAL_TOKEN_TYPES.has(lastToken.type);
  const firstBlankLine = isClosed ? line : line - MAX_BLANK_LINE_COUNT;
  return firstBlankLine >= 0 &&
    lines.slice(firstBlankLine).every(text => /^[ \t]*$/.test(text))
    ? { line, tokenIndex: tokens.length, container: null }
    : undefined;
}

/** Returns the start of `line` up to the markers of the quotes among `containers`. */
function getQuoteMarkers(
  line: string,
  containers: readonly OpenContainer[],
): string {
  const quoteCount = containers.filter(
    ({ type }) => type === 'blockquote_open',
  ).length;
  return line
    .split('>', quoteCount)
    .map(part => `${part}>`)
    .join('');
}

/**
 * Returns the lines that reopen the containers of `cut`: the first line of
 * each, followed by an empty line that ends the paragraph on it.
 */
export function createPrefixLines({ lines }: LineWindow, cut: Cut): string[] {
  const containers = listContainers(cut.container);
  return containers.flatMap(({ type, line }, index) => {
    const nextLine = containers[index + 1]?.line ?? cut.line;
    if (nextLine === line) {
      return [];
    }
    if (type === 'table_open') {
      return lines.slice(line, line + 2);
    }
    if (type === 'tbody_open' || isCodeType(type)) {
      return lines.slice(line, line + 1);
    }
    const enclosing = containers.slice(0, index + 1);
    if (type === 'blockquote_open') {
      return [getQuoteMarkers(lines[line] ?? '', enclosing)];
    }
    // A definition list is one only from its first definition on.
    const lineCount = type === 'dl_open' ? Math.min(3, nextLine - line) : 1;
    return [
      ...lines.slice(line, line + lineCount),
      getQuoteMarkers(lines[nextLine] ?? '', enclosing),
    ];
  });
}

/** Returns the cut of `window` at the first line after its prefix. */
export function findResumeCut({
  tokens,
  environment,
}: LineWindow): Cut | undefined {
  const cut = listCuts(tokens, environment.resumeLine).pop();
  return cut?.line === environment.resumeLine ? cut : undefined;
}

/** Whether `probe` has reopened the containers of `cut` from their first lines. */
export function hasSameContainers(
  window: LineWindow,
  cut: Cut,
  probe: LineWindow,
  probeCut: Cut,
): boolean {
  const containers = listContainers(cut.container);
  const probeContainers = listContainers(probeCut.container);
  return (
    containers.length === probeContainers.length &&
    containers.every(({ type, line }, index) => {
      const probeContainer = probeContainers[index];
      return (
        probeContainer?.type === type &&
        window.lines[line]?.startsWith(probe.lines[probeContainer.line] ?? '')
      );
    })
  );
}
