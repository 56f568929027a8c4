import { getDocumentKind } from '../../directories/fileTypes';
import { getBaseName, getExtension } from '../../utils/paths';
import type { LineNumberRange } from '../dialects/code/lineRanges';
import { getStringProp } from '../props';
import type { ComponentNode } from '../types';
import { formatScalar, getRenderer, readText, readValue } from './readProps';

/** What an include asks for. */
export interface IncludeReference {
  path: string;
  /** The region or heading after `#`. */
  sectionName: string | null;
  lineRange: LineNumberRange | null;
  /** The info string to show the file with as code, or null to render it. */
  codeInfo: string | null;
}

/** `path#section{3,10}` (VitePress), or `path:section` and `path:3:10` (MkDocs). */
const TARGET_PATTERN =
  /^(.+?)(?:#([^{]+)|:([a-z][\w-]*))?(?:\{(\d*),(\d*)\}|:(\d*)(?::(\d*))?)?$/i;

/** Longer than any path; bounds the backtracking of `TARGET_PATTERN`. */
const MAX_TARGET_LENGTH = 500;

function readTarget(node: ComponentNode): string {
  const [child] = node.children;
  // The source is read, because Markdown would take `__init__.py` as emphasis.
  const target =
    formatScalar(readValue(node, 'href')) ??
    (child?.type === 'paragraph' ? child.content : '');
  const directory = node.name === 'Snippet' && target ? '/snippets/' : '';
  return directory + target.trim().slice(0, MAX_TARGET_LENGTH);
}

function isCodeInclude(node: ComponentNode, path: string): boolean {
  return (
    getDocumentKind(path) === null ||
    node.props.some(({ name }) => name === 'lang' || name === 'codeFile')
  );
}

/** Returns the info string of the fence that shows the file at `path`. */
export function createCodeInfo(node: ComponentNode, path: string): string {
  const language = readText(node, 'language') ?? (getExtension(path) || 'text');
  const title = readText(node, 'title') ?? getBaseName(path);
  // VitePress can follow the ranges with a language: `{1,3 ts}`.
  const meta = (getStringProp(node, 'meta') ?? '').replace(
    /^\{([\d,-]*)[^}]*\}/,
    '{$1}',
  );
  return `${language} title="${title}" ${meta}`;
}

/** Returns null when `node` is not an include, or names no file. */
export function readIncludeReference(
  node: ComponentNode,
): IncludeReference | null {
  const match =
    getRenderer(node) === 'include' && TARGET_PATTERN.exec(readTarget(node));
  if (!match) {
    return null;
  }
  const [, path = '', anchor, section] = match;
  const first = match[4] ?? match[6];
  const last = match[5] ?? match[7];
  return {
    path,
    sectionName: anchor ?? section ?? null,
    lineRange:
      first === undefined
        ? null
        : {
            first: Math.max(Number(first), 1),
            last: last ? Number(last) : Infinity,
          },
    codeInfo: isCodeInclude(node, path) ? createCodeInfo(node, path) : null,
  };
}
