import type { ImageNode, InlineNode } from '../../documents/types';

interface LinkedImage {
  node: ImageNode;
  href: string | null;
}

type InlineRun =
  | { type: 'text'; nodes: InlineNode[] }
  | { type: 'images'; images: LinkedImage[] };

/** An image that declares at most this size is an icon, and stays in its line. */
const MAX_ICON_SIZE = 32;

function isBlank(node: InlineNode): boolean {
  return (
    node.type === 'lineBreak' ||
    (node.type === 'text' && node.content.trim() === '')
  );
}

/** Returns the images of a node that holds nothing else, or else null. */
function listImages(
  node: InlineNode,
  href: string | null,
): LinkedImage[] | null {
  if (node.type === 'image') {
    const isIcon = (node.height ?? node.width ?? Infinity) <= MAX_ICON_SIZE;
    return isIcon ? null : [{ node, href }];
  }
  if (node.type !== 'link' && node.type !== 'styled') {
    return null;
  }
  const groups = node.children
    .filter(child => !isBlank(child))
    .map(child => listImages(child, node.type === 'link' ? node.url : href));
  return groups.length > 0 && groups.every(group => group !== null)
    ? groups.flat()
    : null;
}

function startsNewLine(node: InlineNode): boolean {
  return (
    node.type === 'lineBreak' ||
    (node.type === 'text' && /^ *\n/.test(node.content))
  );
}

function trimTextRun(nodes: InlineNode[]): InlineNode[] {
  const startIndex = nodes.findIndex(node => !isBlank(node));
  return startIndex === -1 ? [] : nodes.slice(startIndex);
}

/**
 * Separates the images that end a source line from the text around them. They
 * show at their own size. An image with text after it stays in that text.
 */
export function splitAtImages(nodes: readonly InlineNode[]): InlineRun[] {
  // The runs and their items are collected in reverse order.
  const runs: InlineRun[] = [];
  let textNodes: InlineNode[] = [];
  let isAtLineEnd = true;
  function closeTextRun() {
    const trimmedNodes = trimTextRun(textNodes.reverse());
    if (trimmedNodes.length > 0) {
      runs.push({ type: 'text', nodes: trimmedNodes });
    }
    textNodes = [];
  }
  for (const node of [...nodes].reverse()) {
    const images = isAtLineEnd ? listImages(node, null) : null;
    if (!images) {
      textNodes.push(node);
      isAtLineEnd = startsNewLine(node) || (isAtLineEnd && isBlank(node));
      continue;
    }
    closeTextRun();
    const lastRun = runs[runs.length - 1];
    if (lastRun?.type === 'images') {
      lastRun.images.unshift(...images);
    } else {
      runs.push({ type: 'images', images });
    }
  }
  closeTextRun();
  return runs.reverse();
}
