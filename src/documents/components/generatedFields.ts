import type { ComponentNode } from '../types';

/** Returns the common fields of a block that stands in for `node`. */
export function createGeneratedFields(node: ComponentNode) {
  const { key, startLine, endLine, origin } = node;
  return { key: `${key}.generated`, startLine, endLine, origin, children: [] };
}
