import { PixelRatio, StyleSheet, View } from 'react-native';
import Icon from '../../components/Icon';
import type { ListItemNode } from '../../documents/types';
import { createStyleHook, space } from '../../theme';
import DocumentText from '../inline/DocumentText';
import type { TextVariant } from '../inline/textVariants';
import { useLayoutScale, useTextStyle } from '../inline/useTextStyle';
import { getMarkerScale } from './frameLayout';

interface ListMarkerProps {
  node: ListItemNode;
  depth: number;
  /** That of the item's first line, with which the marker aligns. */
  variant: TextVariant;
}

const BULLET_SIZE = 5.5;
const CHECKBOX_SIZE = 18;

export default function ListMarker({ node, depth, variant }: ListMarkerProps) {
  const styles = useStyles();
  const scale = getMarkerScale(useLayoutScale());
  const height = useTextStyle(variant).lineHeight * PixelRatio.getFontScale();
  const { isChecked, ordinal } = node;

  if (isChecked === null && ordinal !== null) {
    return (
      <DocumentText
        variant={variant}
        color="onSurfaceVariant"
        style={styles.ordinal}
      >
        {ordinal}.
      </DocumentText>
    );
  }
  const size = (isChecked === null ? BULLET_SIZE : CHECKBOX_SIZE) * scale;
  const box = { width: size, height: size, marginTop: (height - size) / 2 };
  if (isChecked === null) {
    const shapes = [styles.disc, styles.circle, styles.square];
    return <View style={[box, styles.bullet, shapes[depth % shapes.length]]} />;
  }
  return (
    <View
      accessible
      role="checkbox"
      aria-label="Task"
      aria-checked={isChecked}
      aria-disabled
      style={[box, styles.checkbox, isChecked && styles.checked]}
    >
      {isChecked && <Icon name="check" color="onPrimary" size={size * 0.75} />}
    </View>
  );
}

const useStyles = createStyleHook(colors =>
  StyleSheet.create({
    ordinal: { fontVariant: ['tabular-nums'] },
    bullet: { marginHorizontal: space.xs },
    disc: { borderRadius: space.sm, backgroundColor: colors.onSurfaceVariant },
    circle: {
      borderRadius: space.sm,
      borderWidth: 1,
      borderColor: colors.onSurfaceVariant,
    },
    square: { backgroundColor: colors.outline },
    checkbox: {
      alignItems: 'center',
      justifyContent: 'center',
      borderRadius: 5,
      borderWidth: 1.5,
      borderColor: colors.outline,
    },
    checked: { borderColor: colors.primary, backgroundColor: colors.primary },
  }),
);
