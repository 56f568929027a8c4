import { z } from 'zod';
import {
  EMBEDDED_BITMAP_PATTERN,
  SVG_TAGS,
  type PageMessage,
  type SvgNode,
  type SvgProps,
} from '../services/sandbox';

const MAX_ERROR_LENGTH = 500;

// prettier-ignore
const PROP_NAMES = new Set([
  'id', 'transform', 'opacity', 'clipPath', 'clipRule', 'mask',
  'x', 'y', 'width', 'height', 'cx', 'cy', 'r', 'rx', 'ry', 'x1', 'y1', 'x2', 'y2', 'd', 'points',
  'fill', 'fillOpacity', 'fillRule',
  'stroke', 'strokeWidth', 'strokeOpacity', 'strokeLinecap', 'strokeLinejoin', 'strokeMiterlimit',
  'strokeDasharray', 'strokeDashoffset',
  'fontFamily', 'fontSize', 'fontWeight', 'fontStyle', 'letterSpacing', 'textDecoration',
  'fx', 'fy', 'gradientUnits', 'gradientTransform', 'offset', 'stopColor', 'stopOpacity',
  'patternUnits', 'patternContentUnits', 'patternTransform', 'maskUnits', 'maskContentUnits',
  'href', 'viewBox', 'preserveAspectRatio',
]);

/** A native image element would fetch any other `href`. */
function hasSafeProps(props: SvgProps): boolean {
  return (
    Object.keys(props).every(name => PROP_NAMES.has(name)) &&
    (props.href === undefined ||
      EMBEDDED_BITMAP_PATTERN.test(String(props.href)))
  );
}

const nodeSchema: z.ZodType<SvgNode> = z.object({
  tag: z.enum(SVG_TAGS),
  props: z
    .record(z.string(), z.union([z.string(), z.number()]))
    .refine(hasSafeProps),
  text: z.string().optional(),
  children: z.array(z.lazy(() => nodeSchema)).optional(),
});

const graphicSchema = z.object({
  width: z.number().nonnegative(),
  height: z.number().nonnegative(),
  depth: z.number(),
  nodes: z.array(nodeSchema),
});

const resultSchema = z
  .discriminatedUnion('status', [
    z.object({
      status: z.literal('rendered'),
      graphics: z.tuple([graphicSchema], graphicSchema),
    }),
    z.object({
      status: z.literal('failed'),
      message: z.string().transform(text => text.slice(0, MAX_ERROR_LENGTH)),
    }),
  ])
  .catch({
    status: 'failed',
    message: 'It uses something that cannot be drawn on this device.',
  });

const messageSchema = z.discriminatedUnion('type', [
  z.object({ type: z.literal('ready') }),
  z.object({ type: z.literal('reply'), id: z.number(), result: resultSchema }),
]);

/**
 * Returns null for text that is not a page message. A reply with an invalid
 * graphic becomes a failed result.
 */
export function parsePageMessage(text: string): PageMessage | null {
  try {
    return messageSchema.parse(JSON.parse(text));
  } catch {
    return null;
  }
}
