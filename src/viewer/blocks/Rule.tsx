import { StyleSheet, View, type ViewProps } from 'react-native';
import { createStyleHook } from '../../theme';

/** A line in the outline colour. It is horizontal unless `style` sizes it. */
export default function Rule({ style, ...viewProps }: ViewProps) {
  return <View {...viewProps} style={[useStyles().rule, style]} />;
}

const useStyles = createStyleHook(colors =>
  StyleSheet.create({
    rule: { height: 1, backgroundColor: colors.outlineVariant },
  }),
);
