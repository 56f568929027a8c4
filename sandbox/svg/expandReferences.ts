/** Replaces `<use>` elements and markers with copies of what they refer to. */
import { checkElementCount } from '../elementLimit';
import { findReferencedElement } from './ids';
import { createSvgElement } from './parseSvg';

const TANGENT_LENGTH = 0.1;
const USE_GEOMETRY_NAMES = ['x', 'y', 'width', 'height', 'href'];

function copyChildren(source: Element): Node[] {
  return Array.from(source.childNodes, child => child.cloneNode(true));
}

function instantiateTarget(use: SVGUseElement, target: Element): Node {
  if (!(target instanceof SVGSymbolElement)) {
    return target.cloneNode(true);
  }
  const viewport = createSvgElement('svg');
  for (const { name, value } of Array.from(target.attributes)) {
    viewport.setAttribute(name, value);
  }
  for (const name of ['width', 'height']) {
    viewport.setAttribute(name, use.getAttribute(name) ?? '100%');
  }
  viewport.append(...copyChildren(target));
  return viewport;
}

/** Returns the number of elements that it adds. */
function expandUse(use: SVGUseElement): number {
  const target = findReferencedElement(use.href.baseVal);
  const instance = target && instantiateTarget(use, target);
  if (!(instance instanceof Element)) {
    use.remove();
    return 0;
  }
  const offset = `translate(${use.x.baseVal.value} ${use.y.baseVal.value})`;
  const group = createSvgElement('g');
  for (const attribute of Array.from(use.attributes)) {
    if (!USE_GEOMETRY_NAMES.includes(attribute.localName)) {
      group.setAttributeNode(use.removeAttributeNode(attribute));
    }
  }
  group.setAttribute(
    'transform',
    `${group.getAttribute('transform') ?? ''} ${offset}`,
  );
  instance.removeAttribute('id');
  group.append(instance);
  use.replaceWith(group);
  return group.querySelectorAll('*').length;
}

export function expandUses(svg: SVGSVGElement): void {
  let elementCount = svg.querySelectorAll('*').length;
  checkElementCount(elementCount);
  // Each pass expands the references that the previous one copied. The
  // element limit ends circular references.
  while (svg.querySelector('use')) {
    for (const use of svg.querySelectorAll('use')) {
      elementCount += expandUse(use);
      checkElementCount(elementCount);
    }
  }
}

function getMarkerAngle(
  shape: SVGGeometryElement,
  marker: SVGMarkerElement,
  isStart: boolean,
): number {
  const orient = marker.getAttribute('orient') ?? '0';
  if (!orient.startsWith('auto')) {
    return marker.orientAngle.baseVal.value;
  }
  const offset = isStart ? 0 : shape.getTotalLength() - TANGENT_LENGTH;
  const from = shape.getPointAtLength(offset);
  const to = shape.getPointAtLength(offset + TANGENT_LENGTH);
  const angle = (Math.atan2(to.y - from.y, to.x - from.x) * 180) / Math.PI;
  return isStart && orient === 'auto-start-reverse' ? angle + 180 : angle;
}

function getMarkerScale(marker: SVGMarkerElement, strokeWidth: number): number {
  const unitScale =
    marker.getAttribute('markerUnits') === 'userSpaceOnUse' ? 1 : strokeWidth;
  if (!marker.hasAttribute('viewBox')) {
    return unitScale;
  }
  const { width, height } = marker.viewBox.baseVal;
  return (
    unitScale *
    Math.min(
      marker.markerWidth.baseVal.value / width,
      marker.markerHeight.baseVal.value / height,
    )
  );
}

/** A marker inherits its paint from its own ancestors, not from the shape. */
function copyMarkerContent(
  marker: SVGMarkerElement,
  shapeStyle: CSSStyleDeclaration,
): SVGElement {
  const group = createSvgElement('g');
  group.append(...copyChildren(marker));
  const originals = marker.querySelectorAll('*');
  group.querySelectorAll<SVGElement>('*').forEach((copy, index) => {
    const style = getComputedStyle(originals.item(index));
    for (const name of ['fill', 'stroke', 'stroke-width', 'stroke-dasharray']) {
      const value = style
        .getPropertyValue(name)
        .replace('context-stroke', shapeStyle.stroke)
        .replace('context-fill', shapeStyle.fill);
      copy.style.setProperty(name, value, 'important');
    }
    copy.style.setProperty('marker', 'none', 'important');
  });
  return group;
}

function createMarkerInstance(
  shape: SVGGeometryElement,
  isStart: boolean,
): SVGElement | null {
  const style = getComputedStyle(shape);
  const marker = findReferencedElement(
    isStart ? style.markerStart : style.markerEnd,
  );
  if (!(marker instanceof SVGMarkerElement) || shape.getTotalLength() === 0) {
    return null;
  }
  const point = shape.getPointAtLength(isStart ? 0 : shape.getTotalLength());
  const transforms = [
    shape.getAttribute('transform') ?? '',
    `translate(${point.x} ${point.y})`,
    `rotate(${getMarkerAngle(shape, marker, isStart)})`,
    `scale(${getMarkerScale(marker, parseFloat(style.strokeWidth))})`,
    `translate(${-marker.refX.baseVal.value} ${-marker.refY.baseVal.value})`,
  ];
  const instance = copyMarkerContent(marker, style);
  instance.setAttribute('transform', transforms.join(' '));
  return instance;
}

/**
 * Native markers differ from a browser's: Android throws on
 * `orient="auto-start-reverse"`, and both platforms turn a fixed angle by 180°.
 */
export function expandMarkers(svg: SVGSVGElement): void {
  const shapes = svg.querySelectorAll<SVGGeometryElement>(
    ':is(path, line, polyline, polygon):not(defs *, marker *)',
  );
  // All measuring precedes all changes, so that the page is laid out once.
  const expansions = Array.from(shapes, shape => ({
    shape,
    instances: [true, false].flatMap(
      isStart => createMarkerInstance(shape, isStart) ?? [],
    ),
  }));
  for (const { shape, instances } of expansions) {
    shape.after(...instances);
  }
  checkElementCount(svg.querySelectorAll('*').length);
}
