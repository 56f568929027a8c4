import { StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { createStyleHook, radius, space } from '../theme';
import Button from './Button';
import type { IconName } from './Icon';

interface FloatingButtonProps {
  icon: IconName;
  label: string;
  onPress: () => void;
}

/** The main action of a screen. Render it as the last child of `Screen`. */
export default function FloatingButton(props: FloatingButtonProps) {
  const styles = useStyles();
  const insets = useSafeAreaInsets();
  return (
    <View style={[styles.shadow, { bottom: insets.bottom + space.lg }]}>
      <Button {...props} variant="tonal" style={styles.button} />
    </View>
  );
}

const useStyles = createStyleHook(colors =>
  StyleSheet.create({
    shadow: {
      position: 'absolute',
      right: space.lg,
      maxWidth: '90%',
      borderRadius: radius.floatingButton,
      boxShadow: `0 2px 8px ${colors.shadow}`,
    },
    button: {
      minHeight: 56,
      paddingHorizontal: 20,
      borderRadius: radius.floatingButton,
    },
  }),
);
