import type { ComponentRef, Ref } from 'react';
import { StyleSheet, View } from 'react-native';
import { createStyleHook, radius } from '../theme';

interface PlaceholderProps {
  ref: Ref<ComponentRef<typeof View>>;
  label: string;
  height: number;
}

/** Reserves the height of a block until the sandbox has drawn it. */
export default function Placeholder({ ref, label, height }: PlaceholderProps) {
  const styles = useStyles();
  return (
    <View
      ref={ref}
      accessible
      role="progressbar"
      aria-label={label}
      style={[styles.placeholder, { height }]}
    />
  );
}

const useStyles = createStyleHook(colors =>
  StyleSheet.create({
    placeholder: {
      alignSelf: 'stretch',
      borderRadius: radius.block,
      backgroundColor: colors.codeBackground,
    },
  }),
);
