import { StyleSheet } from 'react-native';
import AppText from '../../components/AppText';
import Touchable from '../../components/Touchable';
import { createStyleHook, fonts, radius, space } from '../../theme';

const MAX_DEPTH = 3;

interface OutlineRowProps {
  text: string;
  /** 0 for the document's highest heading level. */
  depth: number;
  height: number;
  isCurrent: boolean;
  /** The quieter style of the pane beside the document. */
  isCompact: boolean;
  onPress: () => void;
}

export default function OutlineRow({
  text,
  depth,
  height,
  isCurrent,
  isCompact,
  onPress,
}: OutlineRowProps) {
  const styles = useStyles();
  const paddingStart = space.md + Math.min(depth, MAX_DEPTH) * space.md;
  const color = depth === 0 && !isCompact ? 'onSurface' : 'onSurfaceVariant';
  return (
    <Touchable
      aria-label={text}
      aria-selected={isCurrent}
      onPress={onPress}
      style={[
        styles.row,
        { height, paddingStart },
        isCurrent && !isCompact && styles.current,
      ]}
    >
      <AppText
        variant={isCompact ? 'caption' : 'body'}
        color={isCurrent ? 'primary' : color}
        style={isCurrent && styles.currentText}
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
    currentText: { fontFamily: fonts.semibold },
    current: { backgroundColor: colors.primaryContainer },
  }),
);
