import { useEffect, useState } from 'react';
import { ActivityIndicator, StyleSheet, View } from 'react-native';
import { space, useTheme } from '../theme';
import AppText from './AppText';

/** A load that ends sooner shows no spinner, so that nothing flashes. */
const SPINNER_DELAY_MS = 250;

interface LoadingStateProps {
  label: string;
}

export default function LoadingState({ label }: LoadingStateProps) {
  const { colors } = useTheme();
  const [isVisible, setIsVisible] = useState(false);
  useEffect(() => {
    const timer = setTimeout(() => setIsVisible(true), SPINNER_DELAY_MS);
    return () => clearTimeout(timer);
  }, []);
  return (
    <View aria-busy style={styles.container}>
      {isVisible && (
        <>
          <ActivityIndicator
            size="large"
            color={colors.primary}
            aria-label={label}
          />
          <AppText color="onSurfaceVariant">{label}</AppText>
        </>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  container: {
    flex: 1,
    alignItems: 'center',
    justifyContent: 'center',
    gap: space.lg,
    paddingBottom: 72,
  },
});
