import { useCallback, type ReactNode } from 'react';
import { Pressable, StyleSheet, useWindowDimensions, View } from 'react-native';
import { GestureDetector } from 'react-native-gesture-handler';
import Animated, { useAnimatedStyle } from 'react-native-reanimated';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import BackgroundContent from '../../components/BackgroundContent';
import { useBackHandler } from '../../components/useBackHandler';
import { createStyleHook, layout, radius } from '../../theme';
import { useDrawerGesture } from './useDrawerGesture';

const MAX_PANEL_WIDTH = 340;

interface DrawerProps {
  isOpen: boolean;
  /** False turns the edge swipe off. */
  isEnabled: boolean;
  /** Must be stable. */
  onOpenChange: (isOpen: boolean) => void;
  panel: ReactNode;
  children: ReactNode;
}

/** A panel that slides over `children` from the left edge. It mounts each time that it opens. */
export default function Drawer({
  isOpen,
  isEnabled,
  onOpenChange,
  panel,
  children,
}: DrawerProps) {
  const styles = useStyles();
  const insets = useSafeAreaInsets();
  const { width: windowWidth } = useWindowDimensions();
  const panelWidth = Math.min(
    insets.left + MAX_PANEL_WIDTH,
    windowWidth - layout.touchTarget,
  );
  const { gesture, openFraction, isVisible } = useDrawerGesture({
    isOpen,
    isEnabled,
    panelWidth,
    leftInset: insets.left,
    onOpenChange,
  });
  const scrimStyle = useAnimatedStyle(() => ({ opacity: openFraction.get() }));
  const slideStyle = useAnimatedStyle(() => ({
    transform: [{ translateX: (openFraction.get() - 1) * panelWidth }],
  }));
  const closeDrawer = useCallback(() => onOpenChange(false), [onOpenChange]);
  useBackHandler(isOpen, closeDrawer);

  return (
    <GestureDetector gesture={gesture} touchAction="pan-y">
      <View style={styles.container}>
        <BackgroundContent isCovered={isOpen}>{children}</BackgroundContent>
        {isVisible && (
          <View
            style={[StyleSheet.absoluteFill, !isOpen && styles.inert]}
            collapsable={false}
            aria-hidden={!isOpen}
            onAccessibilityEscape={closeDrawer}
          >
            <Animated.View style={[StyleSheet.absoluteFill, scrimStyle]}>
              <Pressable
                role="button"
                aria-label="Hide files"
                onPress={closeDrawer}
                style={styles.scrim}
              />
            </Animated.View>
            <Animated.View
              style={[
                styles.panel,
                {
                  width: panelWidth,
                  paddingTop: insets.top,
                  paddingLeft: insets.left,
                },
                slideStyle,
              ]}
            >
              {panel}
            </Animated.View>
          </View>
        )}
      </View>
    </GestureDetector>
  );
}

const useStyles = createStyleHook(colors =>
  StyleSheet.create({
    container: { flex: 1 },
    inert: { pointerEvents: 'none' },
    scrim: { flex: 1, backgroundColor: colors.scrim },
    panel: {
      flex: 1,
      overflow: 'hidden',
      backgroundColor: colors.surface,
      borderTopRightRadius: radius.sheet,
      borderBottomRightRadius: radius.sheet,
    },
  }),
);
