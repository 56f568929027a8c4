import type { SvgNode } from '../src/services/sandbox';

/** Each element of a reply becomes a native view. */
const MAX_ELEMENT_COUNT = 10_000;

export function checkElementCount(elementCount: number): void {
  if (elementCount > MAX_ELEMENT_COUNT) {
    throw new Error('The drawing has too many shapes to show.');
  }
}

export function countNodes(nodes: SvgNode[]): number {
  return nodes.reduce(
    (count, node) => count + countNodes(node.children ?? []),
    nodes.length,
  );
}
