import { createContext } from 'react';
import { useRequiredContext } from '../context/useRequiredContext';
import type { Graphic } from '../services/sandbox';
import type { RenderQueue } from './RenderQueue';

export type ZoomContent = { label: string } & (
  | { kind: 'bitmap'; uri: string; width: number; height: number }
  | { kind: 'vector'; graphic: Graphic }
);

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
