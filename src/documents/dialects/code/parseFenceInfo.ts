import { parseLineRanges, type LineNumberRange } from './lineRanges';

export type LineMark = 'highlighted' | 'added' | 'removed';

export interface FenceInfo {
  /** In lower case. Empty when the fence names none. */
  language: string;
  title: string | null;
  /** From `tab="..."`, which groups the fence with its neighbours. */
  tabLabel: string | null;
  /** The number of the first line, or null when lines are not numbered. */
  firstLineNumber: number | null;
  markedRanges: (LineNumberRange & { mark: LineMark })[];
}

/** Longer than any real info string; bounds the patterns' backtracking. */
const MAX_INFO_LENGTH = 1000;

const LANGUAGE_PATTERN = /^\.?([^\s{[:=,"']*)(?=$|[\s{[:,])/;

/** `key=value`, `{ranges}`, `[label]`, a quoted or `/slashed/` marker, a word. */
const TOKEN_PATTERN =
  /([\w-]+)=("[^"]*"|'[^']*'|\{[^}]*\}|\/.+?\/(?=\s|$)|\S*)|\{([^}]*)\}|\[(.*)\]|"[^"]*"|'[^']*'|\/.+?\/(?=[\s\d]|$)\S*|([^\s{]+)/g;

const LINE_NUMBER_OPTION_PATTERN =
  /^:?(showLineNumbers|line-?numbers|linenums|lines)(=\d+)?$/i;

/** Words that switch a framework's feature on, and so are not a title. */
const FLAG_PATTERN =
  /^([:,].*|twoslash|wrap|expandable|nocopy|noCopy|copy|live|noInline|npm2yarn|ts2js|tab|word-highlight|keepBackground)$/;

const MARKS_BY_OPTION = new Map<string, LineMark>([
  ['highlight', 'highlighted'],
  ['hl_lines', 'highlighted'],
  ['mark', 'highlighted'],
  ['focus', 'highlighted'],
  ['ins', 'added'],
  ['del', 'removed'],
]);

/** Fence names that stand for a package manager's command. */
const SHELL_ALIASES = ['npm', 'package-install'];

function addRanges(info: FenceInfo, text: string, mark: LineMark) {
  // Expressive Code can put a quoted label before the ranges.
  const rangeText = text.replace(/^\s*(["']).*\1:/, '');
  if (/^[\d\s,-]+$/.test(rangeText)) {
    info.markedRanges.push(
      ...parseLineRanges(rangeText).map(range => ({ ...range, mark })),
    );
  }
}

function applyOption(info: FenceInfo, name: string, rawValue: string) {
  const value = rawValue.replace(/^["'{](.*)["'}]$/, '$1');
  const mark = MARKS_BY_OPTION.get(name);
  if (mark) {
    addRanges(info, value, mark);
  } else if (name === 'title' || name === 'filename') {
    info.title = value || null;
  } else if (name === 'tab') {
    info.tabLabel = value;
  } else if (LINE_NUMBER_OPTION_PATTERN.test(name) && value !== 'false') {
    info.firstLineNumber = parseLineRanges(value)[0]?.first ?? 1;
  }
}

/** Bare words are a title, with flags before or after it. */
function applyWords(info: FenceInfo, words: string[]) {
  const isTitleWord = words.map(
    word => !FLAG_PATTERN.test(word) && !LINE_NUMBER_OPTION_PATTERN.test(word),
  );
  const startIndex = Math.max(isTitleWord.indexOf(true), 0);
  const endIndex = isTitleWord.lastIndexOf(true) + 1;
  info.title ??= words.slice(startIndex, endIndex).join(' ') || null;
  const numberFlag = [
    ...words.slice(0, startIndex),
    ...words.slice(endIndex),
  ].find(flag => LINE_NUMBER_OPTION_PATTERN.test(flag));
  if (numberFlag !== undefined) {
    info.firstLineNumber = parseLineRanges(numberFlag)[0]?.first ?? 1;
  }
}

/** Rewrites MkDocs' `{ .yaml .copy title="a" }` as `yaml title="a"`. */
function removeAttributeBraces(source: string): string {
  const match = /^(\S*?)\s*\{:?\s*((?:[.#]|\w+=).*)\}$/.exec(source);
  if (!match) {
    return source;
  }
  const [, language = '', attributes = ''] = match;
  const className = /(?:^|\s)\.(\S+)/.exec(attributes)?.[1] ?? '';
  const options = attributes.match(/[\w-]+=("[^"]*"|\S+)/g) ?? [];
  return [language || className, ...options].join(' ');
}

/** Reads the info string of a fence, in the form of any supported framework. */
export function parseFenceInfo(infoString: string): FenceInfo {
  const source = removeAttributeBraces(
    infoString.slice(0, MAX_INFO_LENGTH).trim(),
  );
  const [languageSource = '', name = ''] = LANGUAGE_PATTERN.exec(source) ?? [];
  const language = name.toLowerCase();
  const info: FenceInfo = {
    language: SHELL_ALIASES.includes(language) ? 'bash' : language,
    title: null,
    tabLabel: null,
    firstLineNumber: null,
    markedRanges: [],
  };
  const words: string[] = [];
  const tokens = source.slice(languageSource.length).matchAll(TOKEN_PATTERN);
  for (const [, option, value = '', ranges, label, word] of tokens) {
    if (option !== undefined) {
      applyOption(info, option, value);
    } else if (ranges !== undefined) {
      addRanges(info, ranges, 'highlighted');
    } else if (label !== undefined) {
      info.title = label;
    } else if (word !== undefined) {
      words.push(word);
    }
  }
  applyWords(info, words);
  return info;
}
