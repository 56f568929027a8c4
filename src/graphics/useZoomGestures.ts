import { useState } from 'react';
import {
  usePanGesture,
  usePinchGesture,
  useSimultaneousGestures,
  useTapGesture,
} from 'react-native-gesture-handler';
import {
  useAnimatedStyle,
  useSharedValue,
  withTiming,
} from 'react-native-reanimated';
import { scheduleOnRN } from 'react-native-worklets';
import {
  applyPan,
  applyZoom,
  INITIAL_TRANSFORM,
  type ZoomBounds,
} from './zoomTransform';

const DOUBLE_TAP_ZOOM = 2.5;
const DOUBLE_TAP_MAX_DISTANCE = 16;
const ANIMATION = { duration: 180 };

export function useZoomGestures(bounds: ZoomBounds) {
  const transform = useSharedValue({ ...INITIAL_TRANSFORM });
  /** The zoom after the last gesture or button press. */
  const [settledZoom, setSettledZoom] = useState(1);

  const pinch = usePinchGesture({
    onUpdate: ({ scaleChange, focalX, focalY }) => {
      const focus = { x: focalX, y: focalY };
      transform.set(applyZoom(transform.get(), scaleChange, focus, bounds));
    },
    onDeactivate: () => scheduleOnRN(setSettledZoom, transform.get().zoom),
  });
  const pan = usePanGesture({
    averageTouches: true,
    onUpdate: ({ changeX, changeY }) => {
      transform.set(
        applyPan(transform.get(), { x: changeX, y: changeY }, bounds),
      );
    },
  });
  const doubleTap = useTapGesture({
    numberOfTaps: 2,
    maxDistance: DOUBLE_TAP_MAX_DISTANCE,
    onActivate: ({ x, y }) => {
      const current = transform.get();
      const factor = current.zoom > 1 ? 0 : DOUBLE_TAP_ZOOM;
      const target = applyZoom(current, factor, { x, y }, bounds);
      transform.set(withTiming({ ...target }, ANIMATION));
      scheduleOnRN(setSettledZoom, target.zoom);
    },
  });

  function zoomBy(factor: number): void {
    const current = transform.get();
    const { width, height } = bounds.viewport;
    const center = { x: width / 2, y: height / 2 };
    // `current` is part of the way to `settledZoom` during an animation.
    const remainingFactor = (settledZoom * factor) / current.zoom;
    const target = applyZoom(current, remainingFactor, center, bounds);
    transform.set(withTiming({ ...target }, ANIMATION));
    setSettledZoom(target.zoom);
  }

  const animatedStyle = useAnimatedStyle(() => {
    const { x, y, zoom } = transform.get();
    return {
      transform: [{ translateX: x }, { translateY: y }, { scale: zoom }],
    };
  });

  const gesture = useSimultaneousGestures(pinch, pan, doubleTap);
  return { gesture, animatedStyle, settledZoom, zoomBy };
}
