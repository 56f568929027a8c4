import type { ReactNode } from 'react';
import {
  Pressable,
  StyleSheet,
  View,
  type PressableProps,
  type StyleProp,
  type ViewStyle,
} from 'react-native';
import { createStyleHook } from '../theme';

interface TouchableProps extends Omit<PressableProps, 'style' | 'children'> {
  style?: StyleProp<ViewStyle>;
  children?: ReactNode;
}

/** The base of every control: a button with a pressed and a disabled state. */
export default function Touchable({
  style,
  children,
  disabled,
  ...pressableProps
}: TouchableProps) {
  const styles = useStyles();
  return (
    <Pressable
      role="button"
      {...pressableProps}
      disabled={disabled}
      style={[styles.root, style, disabled && styles.disabled]}
    >
      {({ pressed }) => (
        <>
          {children}
          {pressed && <View style={styles.stateLayer} />}
        </>
      )}
    </Pressable>
  );
}

const useStyles = createStyleHook(colors =>
  StyleSheet.create({
    root: { overflow: 'hidden' },
    disabled: { opacity: 0.38 },
    stateLayer: {
      position: 'absolute',
      inset: 0,
      backgroundColor: colors.pressedOverlay,
      pointerEvents: 'none',
    },
  }),
);
