import { StyleSheet } from 'react-native';
import AppText from '../../components/AppText';
import Touchable from '../../components/Touchable';
import { getVisibleText } from '../../documents/getVisibleText';
import type { HeadingNode } from '../../documents/types';
import { createStyleHook, radius, space } from '../../theme';

const MAX_DEPTH = 3;

interface OutlineRowProps {
  node: HeadingNode;
  /** 0 for the document's highest heading level. */
  depth: number;
  height: number;
  isCurrent: boolean;
  onPress: () => void;
}

export default function OutlineRow({
  node,
  depth,
  height,
  isCurrent,
  onPress,
}: OutlineRowProps) {
  const styles = useStyles();
  const text = getVisibleText(node).trim() || 'Untitled section';
  const paddingStart = space.md + Math.min(depth, MAX_DEPTH) * space.md;
  const color = depth === 0 ? 'onSurface' : 'onSurfaceVariant';
  return (
    <Touchable
      aria-label={text}
      aria-selected={isCurrent}
      onPress={onPress}
      style={[
        styles.row,
        { height, paddingStart },
        isCurrent && styles.current,
      ]}
    >
      <AppText
        variant={isCurrent ? 'bodyStrong' : 'body'}
        color={isCurrent ? 'onPrimaryContainer' : color}
        numberOfLines={2}
      >
        {text}
      </AppText>
    </Touchable>
  );
}

const useStyles = createStyleHook(colors =>
  StyleSheet.create({
    row: {
      justifyContent: 'center',
      paddingEnd: space.md,
      borderRadius: radius.block,
    },
    current: { backgroundColor: colors.primaryContainer },
  }),
);
