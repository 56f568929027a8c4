import type { SvgNode, SvgTag } from '../../src/services/sandbox';
import { getAttributeProps, getTransformProps } from './geometry';
import { findReferencedElement, getReplyId } from './ids';
import { normalizeColor } from './paint';

const BOX_NAMES = ['x', 'y', 'width', 'height'];

const ATTRIBUTE_NAMES_BY_TAG = new Map<SvgTag, string[]>([
  ['clipPath', []],
  ['mask', [...BOX_NAMES, 'maskUnits', 'maskContentUnits']],
  ['pattern', [...BOX_NAMES, 'patternUnits', 'patternContentUnits', 'viewBox']],
  ['linearGradient', ['x1', 'y1', 'x2', 'y2', 'gradientUnits']],
  ['radialGradient', ['cx', 'cy', 'r', 'fx', 'fy', 'gradientUnits']],
]);

export const DEFINITION_SELECTOR = [...ATTRIBUTE_NAMES_BY_TAG.keys()].join();

/** The definition, then those that it inherits from through `href`. */
function getTemplateChain(definition: Element): Element[] {
  const chain = new Set([definition]);
  for (const element of chain) {
    const template =
      element instanceof SVGGradientElement ||
      element instanceof SVGPatternElement
        ? findReferencedElement(element.href.baseVal)
        : null;
    chain.add(template ?? element);
  }
  return [...chain];
}

function convertStop(stop: SVGStopElement): SvgNode {
  const style = getComputedStyle(stop);
  const props = {
    offset: stop.offset.baseVal,
    // `normalizeColor` can return `currentColor`, which a native stop does not accept.
    stopColor: style.stopColor.startsWith('rgb')
      ? style.stopColor
      : normalizeColor(style.stopColor),
    stopOpacity: Number(style.stopOpacity),
  };
  return { tag: 'stop', props };
}

function getPaintTransformProps(definition: Element) {
  const name =
    definition instanceof SVGGradientElement
      ? 'gradientTransform'
      : 'patternTransform';
  const list: unknown = Reflect.get(definition, name);
  const { transform } = getTransformProps(
    list instanceof SVGAnimatedTransformList
      ? (list.baseVal.consolidate()?.matrix ?? null)
      : null,
  );
  return transform === undefined ? {} : { [name]: transform };
}

/** Converts a gradient, pattern, mask or clip path. */
export function convertDefinition(
  definition: Element,
  convertChildren: (parent: Element) => SvgNode[],
): SvgNode[] {
  const entry = [...ATTRIBUTE_NAMES_BY_TAG].find(
    ([tag]) => tag === definition.localName,
  );
  if (!entry) {
    return [];
  }
  const [tag, attributeNames] = entry;
  const chain = getTemplateChain(definition);
  const content =
    chain.find(element => element.firstElementChild) ?? definition;
  const props = {
    ...chain.reduceRight(
      (inherited, element) => ({
        ...inherited,
        ...getAttributeProps(element, attributeNames),
      }),
      {},
    ),
    ...getPaintTransformProps(definition),
    id: getReplyId(definition),
  };
  const children =
    definition instanceof SVGGradientElement
      ? Array.from(content.querySelectorAll('stop'), convertStop)
      : convertChildren(content);
  return [{ tag, props, children }];
}
