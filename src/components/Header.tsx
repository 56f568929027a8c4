import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { layout, space } from '../theme';
import AppText from './AppText';
import IconButton from './IconButton';

interface HeaderProps {
  title: string;
  subtitle?: string;
  isLarge?: boolean;
  onBack?: () => void;
  /** Replaces the Back button. */
  leading?: ReactNode;
  /** The actions at the trailing edge. */
  children?: ReactNode;
}

export default function Header({
  title,
  subtitle,
  isLarge,
  onBack,
  leading,
  children,
}: HeaderProps) {
  return (
    <View testID="header" style={styles.header}>
      {leading ??
        (onBack && <IconButton icon="back" label="Back" onPress={onBack} />)}
      <View style={[styles.titles, !leading && !onBack && styles.inset]}>
        <AppText
          role="heading"
          variant={isLarge ? 'largeTitle' : 'title'}
          maxFontSizeMultiplier={layout.maxHeaderFontScale}
          numberOfLines={1}
        >
          {title}
        </AppText>
        {subtitle !== undefined && (
          <AppText
            variant="caption"
            color="onSurfaceVariant"
            maxFontSizeMultiplier={layout.maxHeaderFontScale}
            numberOfLines={1}
            ellipsizeMode="middle"
          >
            {subtitle}
          </AppText>
        )}
      </View>
      {children}
    </View>
  );
}

const styles = StyleSheet.create({
  header: {
    flexDirection: 'row',
    alignItems: 'center',
    minHeight: 60,
    padding: space.xs,
  },
  titles: { flex: 1, marginEnd: space.sm },
  inset: { marginStart: 20 },
});
