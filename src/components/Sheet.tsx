import BottomSheet from '@gorhom/bottom-sheet';
import { useEffect, type ReactNode } from 'react';
import {
  Keyboard,
  Pressable,
  StyleSheet,
  useWindowDimensions,
  View,
} from 'react-native';
import Animated, {
  useAnimatedStyle,
  useSharedValue,
} from 'react-native-reanimated';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { createStyleHook, radius, space } from '../theme';
import { useBackHandler } from './useBackHandler';
import { useLatestCallback } from './useLatestCallback';

const MAX_WIDTH = 640;

interface SheetProps {
  label: string;
  /** Called for a swipe down, a press on the scrim and Android's Back. */
  onClose: () => void;
  /** Called when the sheet has slid in. */
  onOpen?: () => void;
  /** False while `onClose` may keep the sheet open. It disables the swipe. */
  isDismissible?: boolean;
  /** A scrollable of @gorhom/bottom-sheet. The sheet takes its height. */
  children: ReactNode;
}

/** A modal sheet that covers its parent. It is open for as long as it is mounted. */
export default function Sheet({
  label,
  onClose,
  onOpen,
  isDismissible = true,
  children,
}: SheetProps) {
  const styles = useStyles();
  const insets = useSafeAreaInsets();
  const { width } = useWindowDimensions();
  const animatedIndex = useSharedValue(-1);
  const scrimStyle = useAnimatedStyle(() => ({
    opacity: Math.min(1, animatedIndex.get() + 1),
  }));

  const requestClose = useLatestCallback(() => onClose());
  useBackHandler(true, requestClose);
  useEffect(() => {
    // The sheet rises only above a keyboard that one of its own fields opened.
    Keyboard.dismiss();
    return () => Keyboard.dismiss();
  }, []);

  const marginHorizontal = Math.max(
    (width - MAX_WIDTH) / 2,
    insets.left,
    insets.right,
  );
  return (
    <View
      role="dialog"
      aria-modal
      aria-label={label}
      onAccessibilityEscape={requestClose}
      style={StyleSheet.absoluteFill}
    >
      <Animated.View style={[styles.scrim, scrimStyle]} />
      <Pressable
        role="button"
        aria-label={`Close ${label}`}
        onPress={requestClose}
        style={StyleSheet.absoluteFill}
      />
      <BottomSheet
        accessible={false}
        accessibilityRole="none"
        accessibilityLabel={null}
        animatedIndex={animatedIndex}
        topInset={insets.top + space.sm}
        enablePanDownToClose={isDismissible}
        keyboardBlurBehavior="restore"
        onChange={index => index === 0 && onOpen?.()}
        onClose={requestClose}
        containerStyle={{ marginHorizontal }}
        backgroundStyle={styles.background}
        handleIndicatorStyle={styles.handle}
      >
        {children}
      </BottomSheet>
    </View>
  );
}

const useStyles = createStyleHook(colors =>
  StyleSheet.create({
    scrim: { position: 'absolute', inset: 0, backgroundColor: colors.scrim },
    background: {
      borderRadius: 0,
      borderTopLeftRadius: radius.sheet,
      borderTopRightRadius: radius.sheet,
      backgroundColor: colors.surface,
    },
    handle: { width: 36, backgroundColor: colors.outline },
  }),
);
