import { countLineBreaks } from '../utils/lines';
import { parseYaml } from '../utils/parseYaml';

/** A longer block is hidden but not parsed, since YAML parsing is slow. */
const MAX_YAML_LENGTH = 20_000;

/** An unindented line after an empty one that is no key, list item or comment. */
const PARAGRAPH_PATTERN = /\n[ \t]*\n[^\s#\]}"'-][^:\n]*\n/;

const DELIMITER_LINE_COUNT = 2;

interface FrontMatterBlock {
  yaml: string;
  /** The number of characters, with both delimiter lines. */
  length: number;
}

interface FrontMatter {
  data: Record<string, unknown>;
  lineCount: number;
  length: number;
}

/** Locates the front matter of `text` without parsing it. */
export function findFrontMatter(text: string): FrontMatterBlock | null {
  const opening = /^---[ \t]*\n/.exec(text)?.[0];
  if (!opening) {
    return null;
  }
  const closingPattern = /\n(?:---|\.\.\.)[ \t]*(?:\n|$)/g;
  closingPattern.lastIndex = opening.length - 1;
  const closing = closingPattern.exec(text);
  if (!closing) {
    return null;
  }
  const yaml = text.slice(opening.length, closing.index + 1);
  return isMapping(yaml) ? { yaml, length: closingPattern.lastIndex } : null;
}

/** Tells front matter from prose that a thematic break follows. */
function isMapping(yaml: string): boolean {
  const firstEntry = /^[ \t]*[^\s#].*/m.exec(yaml)?.[0];
  return (
    firstEntry === undefined ||
    (/[:{]/.test(firstEntry) && !PARAGRAPH_PATTERN.test(yaml))
  );
}

/** Returns the entries of `yaml`, or none if it is invalid or too large. */
export function parseYamlMapping(yaml: string): Record<string, unknown> {
  if (yaml.length > MAX_YAML_LENGTH) {
    return {};
  }
  try {
    const data = parseYaml(yaml);
    return typeof data === 'object' && data !== null && !Array.isArray(data)
      ? (data as Record<string, unknown>)
      : {};
  } catch {
    return {};
  }
}

export function readFrontMatter(text: string): FrontMatter {
  const block = findFrontMatter(text);
  if (!block) {
    return { data: {}, lineCount: 0, length: 0 };
  }
  return {
    data: parseYamlMapping(block.yaml),
    lineCount: countLineBreaks(block.yaml) + DELIMITER_LINE_COUNT,
    length: block.length,
  };
}
