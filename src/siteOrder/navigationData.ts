import { parseYaml } from '../utils/parseYaml';

/** Parses JSON or YAML as data. Returns null for text that is neither. */
export function parseNavigationData(relPath: string, text: string): unknown {
  try {
    return /\.json$/i.test(relPath) ? JSON.parse(text) : parseYaml(text);
  } catch {
    return null;
  }
}

export function getProperty(value: unknown, key: string): unknown {
  return typeof value === 'object' && value !== null
    ? Reflect.get(value, key)
    : undefined;
}

/** Real navigation is a few levels deep; a YAML alias can make a cycle. */
const MAX_DEPTH = 20;

/** Lists the strings of `value` in order, under the keys that `isPageKey` accepts. */
export function listStrings(
  value: unknown,
  isPageKey: (key: string, child: unknown) => boolean,
): string[] {
  const visited = new Set<object>();
  function visitValue(child: unknown, depth: number): string[] {
    if (typeof child === 'string') {
      return [child];
    }
    if (typeof child !== 'object' || child === null) {
      return [];
    }
    if (visited.has(child) || depth > MAX_DEPTH) {
      return [];
    }
    visited.add(child);
    return Object.entries(child)
      .filter(([key, entry]) => Array.isArray(child) || isPageKey(key, entry))
      .flatMap(([, entry]) => visitValue(entry, depth + 1));
  }
  return visitValue(value, 0);
}
