import type { StateBlock } from 'markdown-it';
import { createProps } from '../../props';
import { pushTag } from '../../syntax/tokens';
import { DIALECT_ELEMENTS } from '../elementNames';
import { matchLine } from './matchLine';

interface LineElement {
  name: string;
  pattern: RegExp;
  /** The prop that each capture group of `pattern` sets. */
  propNames: string[];
}

const { abbreviation, contents, include } = DIALECT_ELEMENTS;

/** Spares list items and tags the patterns below. */
const CANDIDATE_PATTERN = /^(?:\[|<[<!]|-+8|::|\*\[).+/;

const LINE_ELEMENTS: readonly LineElement[] = [
  { name: contents, pattern: /^(?:\[\[_?toc_?\]\]|\[toc\])$/i, propNames: [] },
  // VitePress: `<<< @/file.js{2} [Title]` and `<!--@include: ./part.md-->`.
  {
    name: include,
    pattern: /^<<< *([^\s<{[]*[./][^{[]*)(.*)$/,
    propNames: ['codeFile', 'meta'],
  },
  { name: include, pattern: /^<!--\s*@include:(.+)-->$/, propNames: ['file'] },
  // MkDocs: `--8<-- "part.md"`.
  { name: include, pattern: /^-+8<-+ +["'](.+)["']$/, propNames: ['file'] },
  // Fumadocs: `::include[./part.md]`.
  { name: include, pattern: /^::include\[(.+)\]$/, propNames: ['file'] },
  // MkDocs: `*[CPU]: Central processing unit`.
  {
    name: abbreviation,
    pattern: /^\*\[([^\]]+)\]: +(.+)$/,
    propNames: ['name', 'description'],
  },
];

/** The directives that fill exactly one line and have no body. */
export function parseLineElement(
  state: StateBlock,
  startLine: number,
  _endLine: number,
  isSilent: boolean,
): boolean {
  const text = matchLine(state, startLine, CANDIDATE_PATTERN)?.[0];
  const element =
    text && LINE_ELEMENTS.find(({ pattern }) => pattern.test(text));
  if (!element || isSilent) {
    return Boolean(element);
  }
  const { name, pattern, propNames } = element;
  const values = pattern.exec(text)?.slice(1) ?? [];
  const props = createProps(
    Object.fromEntries(
      propNames.map((propName, index) => [
        propName,
        values[index]?.trim() ?? '',
      ]),
    ),
  );
  pushTag(state, { kind: 'selfClosing', name, props }, startLine);
  state.line = startLine + 1;
  return true;
}
