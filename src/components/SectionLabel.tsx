import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { space } from '../theme';
import AppText from './AppText';

interface SectionLabelProps {
  children: ReactNode;
}

export default function SectionLabel({ children }: SectionLabelProps) {
  return (
    <AppText
      role="heading"
      variant="label"
      color="onSurfaceVariant"
      style={styles.label}
    >
      {children}
    </AppText>
  );
}

const styles = StyleSheet.create({
  label: {
    paddingHorizontal: space.sm,
    paddingTop: space.lg,
    paddingBottom: space.sm,
  },
});
