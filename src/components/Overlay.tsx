import type { ReactNode } from 'react';
import { Modal, StyleSheet, View } from 'react-native';
import { useReducedMotion } from 'react-native-reanimated';

interface OverlayProps {
  /** Called on Android's Back and VoiceOver's escape gesture. */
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
      {/* A flattened view would not be a native ancestor of the focused element. */}
      <View
        collapsable={false}
        onAccessibilityEscape={onDismiss}
        style={styles.content}
      >
        {children}
      </View>
    </Modal>
  );
}

const styles = StyleSheet.create({ content: { flex: 1 } });
