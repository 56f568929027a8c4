import { useCallback, useEffect, useState } from 'react';
import { usePanGesture } from 'react-native-gesture-handler';
import { clamp, useSharedValue, withTiming } from 'react-native-reanimated';
import { scheduleOnRN } from 'react-native-worklets';

/** Wider than Android's back-gesture zone, which takes the outermost 24 dp or so. */
const EDGE_WIDTH = 44;
const SLIDE_DURATION_MS = 200;
const ACTIVATION_DISTANCE = 12;
/** A release is projected this far ahead, so that a short flick is enough. */
const PROJECTION_SECONDS = 0.2;

interface DrawerGestureOptions {
  isOpen: boolean;
  isEnabled: boolean;
  panelWidth: number;
  leftInset: number;
  onOpenChange: (isOpen: boolean) => void;
}

/**
 * `openFraction` runs from 0 (closed) to 1 (open). `withTiming` skips its
 * animation when the system asks for reduced motion.
 */
export function useDrawerGesture({
  isOpen,
  isEnabled,
  panelWidth,
  leftInset,
  onOpenChange,
}: DrawerGestureOptions) {
  const openFraction = useSharedValue(0);

  /** Stays true while the panel slides out. */
  const [isVisible, setIsVisible] = useState(false);

  const slidePanel = useCallback(
    (shouldOpen: boolean) => {
      'worklet';
      openFraction.set(
        withTiming(
          Number(shouldOpen),
          { duration: SLIDE_DURATION_MS },
          isFinished => {
            if (isFinished) {
              scheduleOnRN(setIsVisible, shouldOpen);
            }
          },
        ),
      );
    },
    [openFraction],
  );
  useEffect(() => {
    if (isOpen) {
      setIsVisible(true);
    }
    slidePanel(isOpen);
  }, [isOpen, slidePanel]);

  const gesture = usePanGesture({
    testID: 'drawer-gesture',
    enabled: isEnabled,
    hitSlop: isOpen ? 0 : { left: 0, width: leftInset + EDGE_WIDTH },
    activeOffsetX: isOpen ? -ACTIVATION_DISTANCE : ACTIVATION_DISTANCE,
    failOffsetY: [-ACTIVATION_DISTANCE, ACTIVATION_DISTANCE],
    onActivate: () => {
      'worklet';
      scheduleOnRN(setIsVisible, true);
    },
    onUpdate: ({ translationX }) => {
      'worklet';
      openFraction.set(clamp(Number(isOpen) + translationX / panelWidth, 0, 1));
    },
    onDeactivate: ({ translationX, velocityX, canceled }) => {
      'worklet';
      const distance = translationX + velocityX * PROJECTION_SECONDS;
      const shouldOpen = canceled
        ? isOpen
        : Number(isOpen) + distance / panelWidth > 0.5;
      slidePanel(shouldOpen);
      scheduleOnRN(onOpenChange, shouldOpen);
    },
  });

  return { gesture, openFraction, isVisible: isOpen || isVisible };
}
