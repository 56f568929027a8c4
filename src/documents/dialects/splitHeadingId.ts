import { isDistinctiveList, parseAttributeList } from './attributes';

/** Bounds the search for a suffix, so that a huge heading costs no more. */
const MAX_SUFFIX_LENGTH = 300;

/** An id, and Fumadocs' `[step]` and `[toc]` flags, in any order. */
const MAX_SUFFIX_COUNT = 3;

const ID_PATTERN =
  /(?:\{\/\*\s*#(\S+?)\s*\*\/\}|<!--\s*#(\S+?)\s*-->|\\?\[#([^\s[\]]+)\]|\[(?:step|!?toc)\])$/;

const ATTRIBUTES_PATTERN = /\\?\{([^{}]+?)\\?\}$/;

function findSuffix(
  content: string,
): { length: number; id: string | null } | null {
  const tail = content.slice(-MAX_SUFFIX_LENGTH);
  const idMatch = ID_PATTERN.exec(tail);
  if (idMatch) {
    const id = idMatch[1] ?? idMatch[2] ?? idMatch[3] ?? null;
    return { length: idMatch[0].length, id };
  }
  const [suffix = '', source = ''] = ATTRIBUTES_PATTERN.exec(tail) ?? [];
  const list = parseAttributeList(source);
  return list && isDistinctiveList(list)
    ? { length: suffix.length, id: list.id }
    : null;
}

/** Separates a heading's text from `{#id}` and the other frameworks' forms. */
export function splitHeadingId(source: string): {
  content: string;
  id: string | null;
} {
  let content = source;
  let id: string | null = null;
  for (let count = 0; count < MAX_SUFFIX_COUNT; count += 1) {
    const suffix = /[}\]>]/.test(content.slice(-1)) && findSuffix(content);
    if (!suffix) {
      break;
    }
    content = content.slice(0, -suffix.length).trimEnd();
    id ??= suffix.id;
  }
  return { content, id };
}
