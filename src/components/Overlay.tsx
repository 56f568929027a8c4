import type { ReactNode } from 'react';
import { Modal } from 'react-native';
import { useReducedMotion } from 'react-native-reanimated';

interface OverlayProps {
  /** Called on Android's Back. */
  onDismiss: () => void;
  children: ReactNode;
}

/** A transparent window over the whole screen. It is visible while it is mounted. */
export default function Overlay({ onDismiss, children }: OverlayProps) {
  const isMotionReduced = useReducedMotion();
  return (
    <Modal
      transparent
      statusBarTranslucent
      navigationBarTranslucent
      supportedOrientations={['portrait', 'portrait-upside-down', 'landscape']}
      animationType={isMotionReduced ? 'none' : 'fade'}
      onRequestClose={onDismiss}
    >
      {children}
    </Modal>
  );
}
