import type { MarkdownIt, Token } from 'markdown-it';
import { skipLines } from '../../utils/lines';
import { MAX_MARKUP_LENGTH } from '../limits';
import { findOpenTagNames } from '../syntax/openTags';
import type { Definitions, Origin } from '../types';
import {
  createPrefixLines,
  findBlankCut,
  findResumeCut,
  hasSameContainers,
  isCodeType,
  listCuts,
  type Cut,
} from './cuts';
import { tokenizeWindow, type LineWindow } from './tokenizeWindow';

/** No rule looks further ahead than this to decide whether it matches. */
const LOOKAHEAD_LINE_COUNT = 4;

/** The number of nested cuts to try in a window before it is widened. */
const MAX_CUT_ATTEMPT_COUNT = 4;

/** The last script or style sheet of a text, if it is not closed. */
const OPEN_SCRIPT_PATTERN = /<(script|style)\b(?![^]*?<\/?\1)/i;

/** The block tokens of some lines. Containers may stay open between slices. */
export interface Slice {
  tokens: Token[];
  /** Added to a line of a token, this gives the 0-based line of the file. */
  lineOffset: number;
  /** The number of lines of the file up to the end of this slice. */
  lineCount: number;
  links: Definitions['links'];
}

/** Returns the number of content lines that code has before `cut`. */
function countCodeLinesBefore({ line, container }: Cut): number {
  return line - (container?.line ?? 0) - (container?.type === 'fence' ? 1 : 0);
}

/**
 * Runs markdown-it's block pass on one window of lines at a time. It keeps the
 * tokens before a cut near the end of the window, and starts the next window
 * there. If the cut is inside containers, their first lines are parsed again
 * in front of that window, so a huge list, quote, table or fence is sliced too.
 */
export class Slicer {
  private prefixLines: string[] = [];
  private openTagNames: readonly string[] = [];
  private lastScriptEnd?: number;

  constructor(
    private readonly markdown: MarkdownIt,
    private readonly origin: Origin,
    private readonly text: string,
    private index: number,
    private line: number,
  ) {}

  get isFinished(): boolean {
    return this.index >= this.text.length;
  }

  /** Returns the next slice, of about `length` characters where a cut exists. */
  readSlice(length: number): Slice {
    let end = this.index;
    for (let increment = length; ; increment *= 2) {
      end = skipLines(this.text, end + increment, 2 * LOOKAHEAD_LINE_COUNT);
      const window = tokenizeWindow(this.markdown, this.origin, {
        prefixLines: this.prefixLines,
        text: this.text.slice(this.index, end),
        extendedText: this.text.slice(this.index, this.findLookaheadEnd(end)),
        openTagNames: this.openTagNames,
      });
      const cut = end < this.text.length ? this.chooseCut(window) : null;
      if (cut !== undefined) {
        return this.advanceToCut(window, cut);
      }
    }
  }

  /** Returns the index by which all markup that starts before `end` is closed. */
  private findLookaheadEnd(end: number): number {
    const { text } = this;
    if (
      end === text.length ||
      !OPEN_SCRIPT_PATTERN.test(text.slice(this.index, end))
    ) {
      return end + MAX_MARKUP_LENGTH;
    }
    this.lastScriptEnd ??= Math.max(
      ...['</script>', '</style>'].map(
        tag => text.lastIndexOf(tag) + tag.length,
      ),
    );
    return Math.max(end + MAX_MARKUP_LENGTH, this.lastScriptEnd);
  }

  private chooseCut(window: LineWindow): Cut | undefined {
    const { resumeLine, undecidedLine } = window.environment;
    const maxLine = Math.min(
      window.lines.length - LOOKAHEAD_LINE_COUNT,
      undecidedLine - 1,
    );
    const cuts = listCuts(window.tokens, maxLine).filter(
      ({ line }) => line > resumeLine,
    );
    const topLevelCut = cuts.filter(({ container }) => !container).pop();
    if (topLevelCut && topLevelCut.line > (resumeLine + 3 * maxLine) / 4) {
      return topLevelCut;
    }
    const lastCuts = cuts.slice(-MAX_CUT_ATTEMPT_COUNT).reverse();
    return (
      lastCuts.find(cut => this.canResume(window, cut)) ??
      topLevelCut ??
      (maxLine > resumeLine ? findBlankCut(window, maxLine) : undefined)
    );
  }

  /** Parses a few lines after `cut` to confirm that its prefix reopens its containers. */
  private canResume(window: LineWindow, cut: Cut): boolean {
    const lines = window.lines.slice(cut.line, cut.line + LOOKAHEAD_LINE_COUNT);
    const text = `${lines.join('\n')}\n`;
    const probe = tokenizeWindow(this.markdown, this.origin, {
      prefixLines: createPrefixLines(window, cut),
      text,
      extendedText: text,
      openTagNames:
        findOpenTagNames(window.tokens, cut.tokenIndex) ?? this.openTagNames,
    });
    const probeCut = findResumeCut(probe);
    return (
      probeCut !== undefined && hasSameContainers(window, cut, probe, probeCut)
    );
  }

  /** Moves past the part of `window` before `cut`, or past all of it. */
  private advanceToCut(window: LineWindow, cut: Cut | null): Slice {
    const { resumeLine, references = {} } = window.environment;
    const tokens = takeTokens(window, findResumeCut(window), cut);
    const lineOffset = this.line - resumeLine;
    const lineCount = (cut?.line ?? window.lines.length) - resumeLine;
    this.openTagNames =
      findOpenTagNames(tokens, tokens.length) ?? this.openTagNames;
    this.index = cut
      ? skipLines(this.text, this.index, lineCount)
      : this.text.length;
    this.line += lineCount;
    this.prefixLines = cut ? createPrefixLines(window, cut) : [];
    return { tokens, lineOffset, lineCount: this.line, links: references };
  }
}

/** Returns the tokens between two cuts. Code that a cut divides is trimmed. */
function takeTokens(
  { tokens }: LineWindow,
  startCut: Cut | undefined,
  endCut: Cut | null,
): Token[] {
  const endsInsideCode = isCodeType(endCut?.container?.type);
  const result = tokens.slice(
    startCut?.tokenIndex,
    endCut ? endCut.tokenIndex + (endsInsideCode ? 1 : 0) : undefined,
  );
  const lastToken = result[result.length - 1];
  if (endCut && endsInsideCode && lastToken?.map) {
    const { content } = lastToken;
    lastToken.content = content.slice(
      0,
      skipLines(content, 0, countCodeLinesBefore(endCut)),
    );
    lastToken.map = [lastToken.map[0], endCut.line];
  }
  const [firstToken] = result;
  if (startCut && isCodeType(startCut.container?.type) && firstToken?.map) {
    const { content } = firstToken;
    firstToken.type = 'code_continuation';
    firstToken.content = content.slice(
      skipLines(content, 0, countCodeLinesBefore(startCut)),
    );
    firstToken.map = [startCut.line, firstToken.map[1]];
  }
  return result;
}
