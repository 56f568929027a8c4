import {
  useCallback,
  useEffect,
  useRef,
  useSyncExternalStore,
  type ComponentRef,
} from 'react';
import { Dimensions, type View } from 'react-native';
import type { RenderRequest } from '../services/sandbox';
import { useRenderQueue } from './GraphicsContext';

/**
 * Returns the result of a memoised `request`, or undefined until it arrives.
 * Attach `placeholderRef` to the view that shows meanwhile: when that view is
 * outside the window, the request waits for the others.
 */
export function useRenderResult(request: RenderRequest) {
  const queue = useRenderQueue();
  const placeholderRef = useRef<ComponentRef<typeof View>>(null);
  const subscribe = useCallback(
    (listener: () => void) => queue.subscribe(request, listener),
    [queue, request],
  );
  const result = useSyncExternalStore(subscribe, () =>
    queue.getResult(request),
  );

  useEffect(() => {
    placeholderRef.current?.measureInWindow((_left, top, _width, height) => {
      if (top + height < 0 || top > Dimensions.get('window').height) {
        queue.deferRequest(request);
      }
    });
  }, [queue, request]);

  return { result, placeholderRef };
}
