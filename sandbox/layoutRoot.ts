/**
 * Stands for the app's text colour in computed styles. Graphics hold
 * `currentColor` in its place, so that one result serves both themes.
 */
export const INHERITED_COLOR = 'rgb(1, 2, 3)';

/** Calls `measure` with an element that is laid out until the call returns. */
export function withLayoutRoot<Result>(
  measure: (layoutRoot: HTMLElement) => Result,
): Result {
  const layoutRoot = document.createElement('div');
  layoutRoot.className = 'layout-root';
  layoutRoot.style.color = INHERITED_COLOR;
  document.body.append(layoutRoot);
  try {
    return measure(layoutRoot);
  } finally {
    layoutRoot.remove();
  }
}

export function getTextNodes(root: Node): Text[] {
  const walker = document.createTreeWalker(root, NodeFilter.SHOW_TEXT);
  const textNodes: Text[] = [];
  while (walker.nextNode()) {
    if (walker.currentNode instanceof Text) {
      textNodes.push(walker.currentNode);
    }
  }
  return textNodes;
}

const canvas = document.createElement('canvas');

export function getCanvasContext(): CanvasRenderingContext2D {
  const context = canvas.getContext('2d', { willReadFrequently: true });
  if (!context) {
    throw new Error('The canvas has no 2D context.');
  }
  return context;
}
