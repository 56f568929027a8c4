import { useState, type ReactNode } from 'react';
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

/** The base of every control: a button with hovered, pressed and disabled states. */
export default function Touchable({
  style,
  children,
  disabled,
  ...pressableProps
}: TouchableProps) {
  const styles = useStyles();
  const [isHovered, setIsHovered] = useState(false);
  return (
    <Pressable
      role="button"
      {...pressableProps}
      disabled={disabled}
      onHoverIn={() => setIsHovered(true)}
      onHoverOut={() => setIsHovered(false)}
      style={[styles.root, style, disabled && styles.disabled]}
    >
      {({ pressed }) => (
        <>
          {children}
          {(pressed || (isHovered && !disabled)) && (
            <View style={[styles.stateLayer, !pressed && styles.hovered]} />
          )}
        </>
      )}
    </Pressable>
  );
}

const useStyles = createStyleHook(colors =>
  StyleSheet.create({
    root: { overflow: 'hidden' },
    disabled: { opacity: 0.38 },
    hovered: { opacity: 0.5 },
    stateLayer: {
      position: 'absolute',
      inset: 0,
      backgroundColor: colors.pressedOverlay,
      pointerEvents: 'none',
    },
  }),
);
