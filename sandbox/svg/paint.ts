import type { SvgProps } from '../../src/services/sandbox';
import { getCanvasContext, INHERITED_COLOR } from '../layoutRoot';
import { convertReference } from './ids';

const PAINT_SERVER_SELECTOR = 'linearGradient, radialGradient, pattern';

export function isTransparent(color: string): boolean {
  return color === 'none' || /^rgba\(.*, 0\)$/.test(color);
}

/** Converts a computed colour, such as `oklch(...)`, to one that React Native reads. */
export function normalizeColor(color: string): string {
  if (color === INHERITED_COLOR || color.toLowerCase() === 'currentcolor') {
    return 'currentColor';
  }
  if (color.startsWith('rgb')) {
    return color;
  }
  const context = getCanvasContext();
  context.clearRect(0, 0, 1, 1);
  context.fillStyle = color;
  context.fillRect(0, 0, 1, 1);
  const [red, green, blue, alpha = 0] = context.getImageData(0, 0, 1, 1).data;
  return `rgba(${red}, ${green}, ${blue}, ${alpha / 255})`;
}

function convertPaint(paint: string, style: CSSStyleDeclaration): string {
  if (paint.startsWith('url(')) {
    return convertReference(paint, PAINT_SERVER_SELECTOR) ?? 'none';
  }
  const color = paint.toLowerCase() === 'currentcolor' ? style.color : paint;
  return isTransparent(color) ? 'none' : normalizeColor(color);
}

function omitDefaults(props: SvgProps, defaults: SvgProps): SvgProps {
  return Object.fromEntries(
    Object.entries(props).filter(([name, value]) => value !== defaults[name]),
  );
}

const PAINT_DEFAULTS = {
  fillOpacity: 1,
  fillRule: 'nonzero',
  clipRule: 'nonzero',
  strokeOpacity: 1,
  strokeLinecap: 'butt',
  strokeLinejoin: 'miter',
  strokeMiterlimit: 4,
  strokeDasharray: 'none',
  strokeDashoffset: 0,
};

function getStrokeProps(style: CSSStyleDeclaration): SvgProps {
  const stroke = convertPaint(style.stroke, style);
  const strokeWidth = parseFloat(style.strokeWidth);
  if (stroke === 'none' || !(strokeWidth > 0)) {
    return {};
  }
  const dashes = style.strokeDasharray.split(',').map(parseFloat);
  return {
    stroke,
    strokeWidth,
    strokeOpacity: Number(style.strokeOpacity),
    strokeLinecap: style.strokeLinecap,
    strokeLinejoin: style.strokeLinejoin,
    strokeMiterlimit: Number(style.strokeMiterlimit),
    strokeDasharray: dashes.some(dash => dash > 0) ? dashes.join(' ') : 'none',
    strokeDashoffset: parseFloat(style.strokeDashoffset) || 0,
  };
}

/** The fill and stroke after the cascade, so that no style sheet is needed. */
export function getPaintProps(style: CSSStyleDeclaration): SvgProps {
  const props = {
    fill: convertPaint(style.fill, style),
    fillOpacity: Number(style.fillOpacity),
    fillRule: style.fillRule,
    clipRule: style.clipRule,
    ...getStrokeProps(style),
  };
  return omitDefaults(props, PAINT_DEFAULTS);
}
