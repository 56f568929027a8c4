/**
 * Reduces any SVG to what react-native-svg draws natively: the browser resolves
 * style sheets, units and text layout, and only the outcome is copied.
 */
import {
  EMBEDDED_BITMAP_PATTERN,
  type Graphic,
  type SvgNode,
  type SvgProps,
} from '../../src/services/sandbox';
import { convertHtmlText } from '../convertHtmlText';
import { getTextNodes, withLayoutRoot } from '../layoutRoot';
import { convertDefinition, DEFINITION_SELECTOR } from './convertDefinition';
import { convertShape } from './convertShape';
import { convertText, prepareText } from './convertText';
import { expandMarkers, expandUses } from './expandReferences';
import {
  getAttributeProps,
  getLengthProps,
  getLocalMatrix,
  getPageMatrix,
  getTransformProps,
  roundLength,
} from './geometry';
import { convertReference } from './ids';
import { isTransparent, normalizeColor } from './paint';
import { parseSvg } from './parseSvg';

/** The size that CSS gives to an image that declares none. */
const DEFAULT_SIZE = { width: 300, height: 150 };

/** The props that apply to an element as a whole and are not inherited. */
function getLayerProps(element: SVGGraphicsElement): SvgProps {
  const style = getComputedStyle(element);
  const clipPath = convertReference(style.clipPath, 'clipPath');
  const mask = convertReference(style.maskImage || style.mask, 'mask');
  return {
    ...getTransformProps(getLocalMatrix(element)),
    ...(style.opacity !== '1' && { opacity: Number(style.opacity) }),
    ...(clipPath && { clipPath }),
    ...(mask && { mask }),
  };
}

/** Avoids a group where it can: each costs a native view, and a clip path may hold none. */
function createGroup(props: SvgProps, children: SvgNode[]): SvgNode[] {
  const [child, ...siblings] = children;
  const propNames = Object.keys(props);
  if (!child || propNames.length === 0) {
    return children;
  }
  const isMergeable =
    siblings.length === 0 &&
    propNames.join() === 'transform' &&
    !('transform' in child.props);
  return isMergeable
    ? [{ ...child, props: { ...child.props, ...props } }]
    : [{ tag: 'g', props, children }];
}

function convertImage(image: SVGImageElement, layerProps: SvgProps): SvgNode[] {
  const href = image.href.baseVal.replace(/\s/g, '');
  const props = {
    ...getLengthProps(image, ['x', 'y', 'width', 'height']),
    ...getAttributeProps(image, ['preserveAspectRatio']),
    ...layerProps,
    href,
  };
  return EMBEDDED_BITMAP_PATTERN.test(href) ? [{ tag: 'image', props }] : [];
}

/** Keeps the text of HTML labels. It is measured in the page's coordinates. */
function convertForeignObject(element: SVGForeignObjectElement): SvgNode[] {
  const matrix = getPageMatrix(element);
  const scale = Math.hypot(matrix.a, matrix.b);
  const words = getTextNodes(element).flatMap(textNode =>
    convertHtmlText(textNode, scale),
  );
  return createGroup(getTransformProps(matrix.inverse()), words);
}

function convertContent(element: SVGGraphicsElement): SvgNode[] {
  if (element instanceof SVGTextElement) {
    return convertText(element);
  }
  if (element instanceof SVGForeignObjectElement) {
    return convertForeignObject(element);
  }
  if (element instanceof SVGSwitchElement) {
    const branch = Array.from(element.children).find(
      child => child.getClientRects().length > 0,
    );
    return branch ? convertElement(branch) : [];
  }
  return element.matches('g, a, svg') ? convertChildren(element) : [];
}

function convertElement(element: Element): SvgNode[] {
  const style = getComputedStyle(element);
  if (!(element instanceof SVGGraphicsElement) || style.display === 'none') {
    return [];
  }
  const layerProps = getLayerProps(element);
  if (element instanceof SVGGeometryElement) {
    return style.visibility === 'visible'
      ? convertShape(element, layerProps)
      : [];
  }
  return element instanceof SVGImageElement
    ? convertImage(element, layerProps)
    : createGroup(layerProps, convertContent(element));
}

function convertChildren(parent: Element): SvgNode[] {
  return Array.from(parent.children).flatMap(convertElement);
}

function getAbsoluteLength({ baseVal }: SVGAnimatedLength): number {
  return baseVal.unitType === SVGLength.SVG_LENGTHTYPE_PERCENTAGE
    ? 0
    : baseVal.value;
}

function getNaturalSize(svg: SVGSVGElement) {
  const viewBox = svg.hasAttribute('viewBox') ? svg.viewBox.baseVal : null;
  const box = viewBox?.width && viewBox.height ? viewBox : DEFAULT_SIZE;
  const ratio = box.width / box.height;
  const declaredHeight = getAbsoluteLength(svg.height);
  const width =
    getAbsoluteLength(svg.width) || declaredHeight * ratio || box.width;
  return {
    width: roundLength(width),
    height: roundLength(declaredHeight || width / ratio),
  };
}

function convertBackground(svg: SVGSVGElement, size: SvgProps): SvgNode[] {
  const { backgroundColor } = getComputedStyle(svg);
  return isTransparent(backgroundColor)
    ? []
    : [
        {
          tag: 'rect',
          props: { ...size, fill: normalizeColor(backgroundColor) },
        },
      ];
}

export function convertSvg(xml: string): Graphic {
  const svg = parseSvg(xml);
  return withLayoutRoot(layoutRoot => {
    layoutRoot.append(svg);
    const { width, height } = getNaturalSize(svg);
    svg.style.cssText += `;display: block; max-width: none; width: ${width}px; height: ${height}px`;
    expandUses(svg);
    expandMarkers(svg);
    prepareText(svg);

    const { left, top } = svg.getBoundingClientRect();
    const viewBoxMatrix = new DOMMatrix()
      .translate(-left, -top)
      .multiply(getPageMatrix(svg));
    const definitions = Array.from(
      svg.querySelectorAll(DEFINITION_SELECTOR),
    ).flatMap(definition => convertDefinition(definition, convertChildren));
    const nodes: SvgNode[] = [
      { tag: 'defs', props: {}, children: definitions },
      ...convertBackground(svg, { width, height }),
      ...createGroup(getTransformProps(viewBoxMatrix), convertChildren(svg)),
    ];
    return { width, height, depth: 0, nodes };
  });
}
