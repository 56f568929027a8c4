import type { Size } from './limitScale';

/** `x` and `y` are the offset of the content's centre from the viewport's. */
interface ZoomTransform {
  zoom: number;
  x: number;
  y: number;
}

export interface ZoomBounds {
  viewport: Size;
  /** The content at a zoom of 1, at which all of it is visible. */
  content: Size;
  maxZoom: number;
}

export const INITIAL_TRANSFORM: ZoomTransform = { zoom: 1, x: 0, y: 0 };

/** Any content can be enlarged this much, and to this multiple of its own size. */
const MIN_ZOOM_RANGE = 4;
const MAX_NATURAL_SCALE = 2;

export function createZoomBounds(natural: Size, viewport: Size): ZoomBounds {
  const scale = Math.min(
    viewport.width / natural.width,
    viewport.height / natural.height,
  );
  return {
    viewport,
    content: { width: natural.width * scale, height: natural.height * scale },
    maxZoom: Math.max(MIN_ZOOM_RANGE, MAX_NATURAL_SCALE / scale),
  };
}

function clampOffset(offset: number, overflow: number): number {
  'worklet';
  const limit = Math.max(0, overflow / 2);
  return Math.min(limit, Math.max(-limit, offset));
}

/** Moves the content, but no edge of it inside the viewport. */
export function applyPan(
  { zoom, x, y }: ZoomTransform,
  change: { x: number; y: number },
  { content, viewport }: ZoomBounds,
): ZoomTransform {
  'worklet';
  return {
    zoom,
    x: clampOffset(x + change.x, content.width * zoom - viewport.width),
    y: clampOffset(y + change.y, content.height * zoom - viewport.height),
  };
}

/** Multiplies the zoom, and keeps still the content under `focus`, a viewport point. */
export function applyZoom(
  transform: ZoomTransform,
  factor: number,
  focus: { x: number; y: number },
  bounds: ZoomBounds,
): ZoomTransform {
  'worklet';
  const zoom = Math.min(bounds.maxZoom, Math.max(1, transform.zoom * factor));
  const growth = zoom / transform.zoom - 1;
  const change = {
    x: (transform.x - focus.x + bounds.viewport.width / 2) * growth,
    y: (transform.y - focus.y + bounds.viewport.height / 2) * growth,
  };
  return applyPan({ ...transform, zoom }, change, bounds);
}
