import { createContext } from 'react';
import { useRequiredContext } from '../context/useRequiredContext';
import type { Graphic } from '../services/sandbox';
import type { RenderQueue } from './RenderQueue';

export type ZoomImage = { label: string } & (
  | { kind: 'bitmap'; uri: string; width: number; height: number }
  | { kind: 'vector'; graphic: Graphic }
);

/** A diagram is passed as its source, so that it follows a change of theme. */
export type ZoomContent =
  ZoomImage | { kind: 'diagram'; label: string; source: string };

interface Graphics {
  queue: RenderQueue;
  openZoomView: (content: ZoomContent) => void;
}

export const GraphicsContext = createContext<Graphics | null>(null);

export function useRenderQueue(): RenderQueue {
  return useRequiredContext(GraphicsContext, 'GraphicsProvider').queue;
}

/** Returns the function that shows a diagram or an image on the full screen. */
export function useZoomView(): Graphics['openZoomView'] {
  return useRequiredContext(GraphicsContext, 'GraphicsProvider').openZoomView;
}
