import { StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { createStyleHook, layout, radius, space } from '../theme';
import AppText from './AppText';

interface SnackbarProps {
  message: string;
}

/** Floats above toolbars and floating buttons, and lets touches through. */
export default function Snackbar({ message }: SnackbarProps) {
  const styles = useStyles();
  const { bottom } = useSafeAreaInsets();
  return (
    <View
      style={[
        styles.container,
        { bottom: bottom + layout.floatingButtonClearance - space.md },
      ]}
    >
      <View accessible role="alert" style={styles.snackbar}>
        <AppText color="onInverseSurface">{message}</AppText>
      </View>
    </View>
  );
}

const useStyles = createStyleHook(colors =>
  StyleSheet.create({
    container: {
      position: 'absolute',
      left: space.lg,
      right: space.lg,
      alignItems: 'center',
      pointerEvents: 'none',
    },
    snackbar: {
      maxWidth: 480,
      paddingHorizontal: space.lg,
      paddingVertical: space.md,
      borderRadius: radius.block,
      backgroundColor: colors.inverseSurface,
      boxShadow: `0 2px 8px ${colors.shadow}`,
    },
  }),
);
