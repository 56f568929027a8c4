import { StyleSheet, View } from 'react-native';
import { createStyleHook, space } from '../theme';

/** Separates the rows of a card. */
export default function Divider() {
  return <View style={useStyles().divider} />;
}

const useStyles = createStyleHook(colors =>
  StyleSheet.create({
    divider: {
      height: 1,
      marginHorizontal: space.lg,
      backgroundColor: colors.outlineVariant,
    },
  }),
);
