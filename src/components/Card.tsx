import { StyleSheet, View, type ViewProps } from 'react-native';
import { createStyleHook, radius } from '../theme';

interface CardProps extends ViewProps {
  /** A virtualised list draws one card as several segments; only the ends are rounded. */
  isFirst?: boolean;
  isLast?: boolean;
}

export default function Card({
  isFirst = true,
  isLast = true,
  style,
  ...viewProps
}: CardProps) {
  const styles = useStyles();
  return (
    <View
      {...viewProps}
      style={[
        styles.card,
        isFirst && styles.first,
        isLast && styles.last,
        style,
      ]}
    />
  );
}

const useStyles = createStyleHook(colors =>
  StyleSheet.create({
    card: { backgroundColor: colors.surface, overflow: 'hidden' },
    first: {
      borderTopLeftRadius: radius.card,
      borderTopRightRadius: radius.card,
    },
    last: {
      borderBottomLeftRadius: radius.card,
      borderBottomRightRadius: radius.card,
    },
  }),
);
