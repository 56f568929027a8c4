import { StyleSheet } from 'react-native';
import { createStyleHook, radius } from '../../theme';

/** The border of a rounded box that is divided among rows. */
export function useBoxEdges(isFirst: boolean, isLast: boolean) {
  const styles = useStyles();
  return [styles.sides, isFirst && styles.top, isLast && styles.bottom];
}

const useStyles = createStyleHook(colors =>
  StyleSheet.create({
    sides: {
      borderColor: colors.outlineVariant,
      borderLeftWidth: 1,
      borderRightWidth: 1,
    },
    top: {
      borderTopWidth: 1,
      borderTopLeftRadius: radius.block,
      borderTopRightRadius: radius.block,
    },
    bottom: {
      borderBottomWidth: 1,
      borderBottomLeftRadius: radius.block,
      borderBottomRightRadius: radius.block,
    },
  }),
);
