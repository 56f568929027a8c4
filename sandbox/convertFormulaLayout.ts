/** Redraws KaTeX's HTML, as the browser has laid it out, with SVG elements. */
import type { SvgNode } from '../src/services/sandbox';
import { convertHtmlText } from './convertHtmlText';
import { convertShape } from './svg/convertShape';
import { getTransformProps, roundLength } from './svg/geometry';
import { createUniqueId } from './svg/ids';
import { isTransparent, normalizeColor } from './svg/paint';

interface Box {
  left: number;
  top: number;
  right: number;
  bottom: number;
}

/** KaTeX draws each dash of a dashed rule about three widths long. */
const DASH_LENGTH_RATIO = 3;
const SIDES = ['top', 'right', 'bottom', 'left'] as const;

function getRectProps(box: Box) {
  return {
    x: roundLength(box.left),
    y: roundLength(box.top),
    width: roundLength(box.right - box.left),
    height: roundLength(box.bottom - box.top),
  };
}

function convertBorder(
  box: Box,
  style: CSSStyleDeclaration,
  side: (typeof SIDES)[number],
): SvgNode[] {
  const width = parseFloat(style.getPropertyValue(`border-${side}-width`));
  const color = style.getPropertyValue(`border-${side}-color`);
  if (width === 0 || isTransparent(color)) {
    return [];
  }
  const { left, top, right, bottom } = box;
  const inset = width / 2;
  const pathData = {
    top: `M${left} ${top + inset}H${right}`,
    right: `M${right - inset} ${top}V${bottom}`,
    bottom: `M${left} ${bottom - inset}H${right}`,
    left: `M${left + inset} ${top}V${bottom}`,
  };
  const isDashed = style.getPropertyValue(`border-${side}-style`) === 'dashed';
  const props = {
    d: pathData[side],
    fill: 'none',
    stroke: normalizeColor(color),
    strokeWidth: width,
    ...(isDashed && { strokeDasharray: String(width * DASH_LENGTH_RATIO) }),
  };
  return [{ tag: 'path', props }];
}

function convertDecorations(element: Element): SvgNode[] {
  const style = getComputedStyle(element);
  const box = element.getBoundingClientRect();
  const borders = SIDES.flatMap(side => convertBorder(box, style, side));
  if (isTransparent(style.backgroundColor)) {
    return borders;
  }
  const fill = normalizeColor(style.backgroundColor);
  return [{ tag: 'rect', props: { ...getRectProps(box), fill } }, ...borders];
}

/** A stretchy symbol is a very wide path of which an ancestor shows a part. */
function getVisibleBox(element: Element): Box {
  const boxes = [element.getBoundingClientRect()];
  let ancestor = element.parentElement;
  for (; ancestor; ancestor = ancestor.parentElement) {
    if (getComputedStyle(ancestor).overflow === 'hidden') {
      boxes.push(ancestor.getBoundingClientRect());
    }
  }
  return {
    left: Math.max(...boxes.map(box => box.left)),
    top: Math.max(...boxes.map(box => box.top)),
    right: Math.min(...boxes.map(box => box.right)),
    bottom: Math.min(...boxes.map(box => box.bottom)),
  };
}

function convertEmbeddedSvg(svg: SVGSVGElement): SvgNode[] {
  const shapes = Array.from(svg.children).flatMap(shape =>
    shape instanceof SVGGeometryElement
      ? convertShape(shape, getTransformProps(shape.getScreenCTM()))
      : [],
  );
  const id = createUniqueId();
  const clipRect: SvgNode = {
    tag: 'rect',
    props: getRectProps(getVisibleBox(svg)),
  };
  const clipPath: SvgNode = {
    tag: 'clipPath',
    props: { id },
    children: [clipRect],
  };
  return [
    { tag: 'defs', props: {}, children: [clipPath] },
    { tag: 'g', props: { clipPath: `url(#${id})` }, children: shapes },
  ];
}

function convertNode(node: Node): SvgNode[] {
  if (node instanceof Text) {
    return convertHtmlText(node);
  }
  if (node instanceof SVGSVGElement) {
    return convertEmbeddedSvg(node);
  }
  return node instanceof Element
    ? [
        ...convertDecorations(node),
        ...Array.from(node.childNodes).flatMap(convertNode),
      ]
    : [];
}

/** `origin` is the point of the page that becomes the graphic's origin. */
export function convertFormulaLayout(
  elements: Element[],
  origin: DOMPoint,
): SvgNode[] {
  const props = getTransformProps(
    new DOMMatrix().translate(-origin.x, -origin.y),
  );
  return [{ tag: 'g', props, children: elements.flatMap(convertNode) }];
}
