import { parse } from 'yaml';

/** Parses JSON or YAML as data. Returns null for text that is neither. */
export function parseNavigationData(relPath: string, text: string): unknown {
  try {
    // At this log level, custom tags such as `!!python/name:` are plain values.
    return /\.json$/i.test(relPath)
      ? JSON.parse(text)
      : parse(text, { logLevel: 'error', uniqueKeys: false });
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
