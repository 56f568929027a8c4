import type { ReactNode } from 'react';
import { StyleSheet, View, type StyleProp, type ViewStyle } from 'react-native';

interface BackgroundContentProps {
  isCovered: boolean;
  style?: StyleProp<ViewStyle>;
  children: ReactNode;
}

/**
 * Content that screen readers skip while a sheet or a drawer covers it. A
 * collapsable view is native only while `aria-hidden` is true, so each change
 * would detach and reattach every view inside it.
 */
export default function BackgroundContent({
  isCovered,
  style,
  children,
}: BackgroundContentProps) {
  return (
    <View
      collapsable={false}
      aria-hidden={isCovered}
      style={[styles.content, style]}
    >
      {children}
    </View>
  );
}

const styles = StyleSheet.create({ content: { flex: 1 } });
