import type { SvgNode, SvgProps, SvgTag } from '../../src/services/sandbox';
import { getLengthProps, roundLength } from './geometry';
import { getPaintProps } from './paint';

const SHAPE_TAGS: SvgTag[] = [
  'circle',
  'ellipse',
  'line',
  'path',
  'polygon',
  'polyline',
  'rect',
];

// prettier-ignore
const LENGTH_NAMES = [
  'x', 'y', 'width', 'height', 'cx', 'cy', 'r', 'rx', 'ry', 'x1', 'y1', 'x2', 'y2',
];

/** Android throws on malformed path data, so the CSS parser checks it first. */
function isValidPathData(pathData: string): boolean {
  return CSS.supports('clip-path', `path("${pathData}")`);
}

function getOutlineProps(shape: SVGGeometryElement): SvgProps | null {
  if (shape instanceof SVGPathElement) {
    const pathData = (shape.getAttribute('d') ?? '').replace(/[\s"]+/g, ' ');
    return isValidPathData(pathData) ? { d: pathData.trim() } : null;
  }
  if (
    shape instanceof SVGPolygonElement ||
    shape instanceof SVGPolylineElement
  ) {
    const points = Array.from(
      shape.points,
      ({ x, y }) => `${roundLength(x)},${roundLength(y)}`,
    );
    return points.length > 0 ? { points: points.join(' ') } : null;
  }
  return getLengthProps(shape, LENGTH_NAMES);
}

export function convertShape(
  shape: SVGGeometryElement,
  extraProps: SvgProps,
): SvgNode[] {
  const tag = SHAPE_TAGS.find(name => name === shape.localName);
  const outlineProps = getOutlineProps(shape);
  if (!tag || !outlineProps) {
    return [];
  }
  const paintProps = getPaintProps(getComputedStyle(shape));
  return [{ tag, props: { ...outlineProps, ...paintProps, ...extraProps } }];
}
