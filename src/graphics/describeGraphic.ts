import type { Graphic, SvgNode } from '../services/sandbox';

const MAX_TEXT_COUNT = 20;

function collectTexts(node: SvgNode): string[] {
  return node.text ? [node.text] : (node.children?.flatMap(collectTexts) ?? []);
}

/** A label for screen readers: `name`, then the first texts of the drawing. */
export function describeGraphic(name: string, graphic: Graphic): string {
  const texts = [...new Set(graphic.nodes.flatMap(collectTexts))];
  return texts.length === 0
    ? name
    : `${name}: ${texts.slice(0, MAX_TEXT_COUNT).join(', ')}`;
}
