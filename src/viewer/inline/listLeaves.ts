import type { InlineNode } from '../../documents/types';

export function listLeaves(
  nodes: readonly InlineNode[],
  leaves: InlineNode[] = [],
): InlineNode[] {
  for (const node of nodes) {
    if (node.children.length > 0) {
      listLeaves(node.children, leaves);
    } else {
      leaves.push(node);
    }
  }
  return leaves;
}
