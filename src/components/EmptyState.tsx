import type { ReactNode } from 'react';
import {
  ScrollView,
  StyleSheet,
  useWindowDimensions,
  View,
} from 'react-native';
import { layout, space } from '../theme';
import AppText from './AppText';
import type { IconName } from './Icon';
import IconTile from './IconTile';
import type { Tone } from './tones';

interface EmptyStateProps {
  icon: IconName;
  title: string;
  message: string;
  tone?: Tone;
  /** The next actions, most important first. */
  children?: ReactNode;
}

/** Fills a screen that is empty or has failed. */
export default function EmptyState({
  icon,
  title,
  message,
  tone,
  children,
}: EmptyStateProps) {
  // On a short window, the icon tile would push the actions out of view.
  const { height } = useWindowDimensions();
  const hasIcon = height >= layout.compactHeightBreakpoint;
  return (
    <ScrollView
      contentContainerStyle={styles.content}
      keyboardShouldPersistTaps="handled"
    >
      {hasIcon && <IconTile icon={icon} tone={tone} size={96} />}
      <AppText role="heading" variant="heading" style={styles.title}>
        {title}
      </AppText>
      <AppText color="onSurfaceVariant" style={styles.message}>
        {message}
      </AppText>
      <View style={styles.actions}>{children}</View>
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  content: {
    flexGrow: 1,
    alignItems: 'center',
    justifyContent: 'center',
    padding: space.xl,
    paddingBottom: 72,
  },
  title: { marginTop: space.xl, textAlign: 'center' },
  message: { marginTop: space.sm, maxWidth: 300, textAlign: 'center' },
  actions: { marginTop: space.xl, alignItems: 'center', gap: space.sm },
});
