import { parse } from 'yaml';

/**
 * Parses YAML as data, and throws on a syntax error. A repeated key is allowed,
 * and a custom tag such as `!!python/name:` gives a plain value. The default
 * `maxAliasCount` rejects a text that expands exponentially.
 */
export function parseYaml(text: string): unknown {
  return parse(text, { logLevel: 'error', uniqueKeys: false });
}
