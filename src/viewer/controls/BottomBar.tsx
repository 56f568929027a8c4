import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { createStyleHook, space } from '../../theme';

interface BottomBarProps {
  label: string;
  children: ReactNode;
}

/** A row of controls above the bottom inset. They wrap under large system text. */
export default function BottomBar({ label, children }: BottomBarProps) {
  const styles = useStyles();
  const { bottom } = useSafeAreaInsets();
  return (
    <View
      role="toolbar"
      aria-label={label}
      style={[styles.bar, { paddingBottom: bottom + space.xs }]}
    >
      {children}
    </View>
  );
}

const useStyles = createStyleHook(colors =>
  StyleSheet.create({
    bar: {
      flexDirection: 'row',
      flexWrap: 'wrap',
      alignItems: 'center',
      justifyContent: 'space-around',
      padding: space.xs,
      borderTopWidth: 1,
      borderColor: colors.outlineVariant,
    },
  }),
);
