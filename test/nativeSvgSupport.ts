/**
 * What react-native-svg 15 draws on Android and iOS, read from its
 * src/elements, src/lib/extract and native views. A browser accepts far more.
 */
import type { SvgNode } from '../src/services/sandbox';

type PropPatterns = Record<string, RegExp>;

const NUMBER = String.raw`-?(\d+\.?\d*|\.\d+)(e[+-]?\d+)?`;

function createPattern(source: string): RegExp {
  return new RegExp(`^(${source})$`);
}

function assignPattern(names: string, pattern: RegExp): PropPatterns {
  return Object.fromEntries(names.split(' ').map(name => [name, pattern]));
}

const number = createPattern(NUMBER);
const length = createPattern(`${NUMBER}(%|px)?`);
const numberList = createPattern(`${NUMBER}([ ,]+${NUMBER})*`);
const reference = /^url\(#[\w-]+\)$/;
const color = /^rgba?\(\d+, \d+, \d+(, [\d.]+)?\)$/;
const paint = createPattern(
  `none|currentColor|${color.source}|${reference.source}`,
);
const transform = createPattern(`(matrix|rotate)\\(${NUMBER}( ${NUMBER})+\\)`);
const units = /^(userSpaceOnUse|objectBoundingBox)$/;
const id = /^[\w-]+$/;

const layerProps: PropPatterns = {
  transform,
  opacity: number,
  clipPath: reference,
  mask: reference,
};

const paintedProps: PropPatterns = {
  ...layerProps,
  ...assignPattern('fill stroke', paint),
  ...assignPattern('fillOpacity strokeOpacity strokeWidth', number),
  ...assignPattern('strokeDashoffset strokeMiterlimit', number),
  ...assignPattern('fillRule clipRule', /^(evenodd|nonzero)$/),
  strokeDasharray: numberList,
  strokeLinecap: /^(butt|square|round)$/,
  strokeLinejoin: /^(miter|bevel|round)$/,
};

const boxProps = assignPattern('x y width height', length);
const gradientProps = {
  id,
  gradientUnits: units,
  gradientTransform: transform,
};

const propsByTag: Record<string, PropPatterns> = {
  defs: {},
  g: layerProps,
  circle: { ...paintedProps, ...assignPattern('cx cy r', number) },
  ellipse: { ...paintedProps, ...assignPattern('cx cy rx ry', number) },
  line: { ...paintedProps, ...assignPattern('x1 y1 x2 y2', number) },
  rect: { ...paintedProps, ...boxProps, ...assignPattern('rx ry', number) },
  path: { ...paintedProps, d: /^M[\d\s,.+eMZLHVCSQTA-]+$/i },
  polygon: { ...paintedProps, points: numberList },
  polyline: { ...paintedProps, points: numberList },
  text: {
    ...paintedProps,
    ...assignPattern('x y fontSize letterSpacing', number),
    fontFamily:
      /^(Arimo|JetBrainsMono|KaTeX_\w+)-(Regular|Bold|Italic|BoldItalic)$/,
    fontWeight: /^bold$/,
    fontStyle: /^italic$/,
    textDecoration: /^(underline|line-through)$/,
  },
  image: {
    ...layerProps,
    ...boxProps,
    href: /^data:image\/(png|jpe?g|gif|webp);base64,/,
    preserveAspectRatio: /^(none|xM\w\wYM\w\w)( meet| slice)?$/,
  },
  clipPath: { id },
  mask: { id, ...boxProps, maskUnits: units, maskContentUnits: units },
  pattern: {
    id,
    ...boxProps,
    ...assignPattern('patternUnits patternContentUnits', units),
    patternTransform: transform,
    viewBox: numberList,
  },
  linearGradient: { ...gradientProps, ...assignPattern('x1 y1 x2 y2', length) },
  radialGradient: {
    ...gradientProps,
    ...assignPattern('cx cy r fx fy', length),
  },
  stop: { offset: number, stopColor: color, stopOpacity: number },
};

/** Returns a description of each element or prop that a phone would not draw. */
export function findUnsupportedSvg(nodes: SvgNode[]): string[] {
  return nodes.flatMap(({ tag, props, children = [] }) => {
    const patterns = propsByTag[tag];
    if (!patterns) {
      return [`<${tag}>`];
    }
    const unsupportedProps = Object.entries(props)
      .filter(([name, value]) => !patterns[name]?.test(String(value)))
      .map(([name, value]) => `<${tag} ${name}="${value}">`);
    return [...unsupportedProps, ...findUnsupportedSvg(children)];
  });
}
