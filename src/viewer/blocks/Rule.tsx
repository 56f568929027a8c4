import { StyleSheet, View, type ViewProps } from 'react-native';
import { createStyleHook } from '../../theme';

/** A horizontal line. */
export default function Rule({ style, ...viewProps }: ViewProps) {
  return <View {...viewProps} style={[useStyles().rule, style]} />;
}

const useStyles = createStyleHook(colors =>
  StyleSheet.create({
    rule: { height: 1, backgroundColor: colors.outlineVariant },
  }),
);
