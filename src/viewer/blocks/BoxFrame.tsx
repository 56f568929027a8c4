import type { ReactNode } from 'react';
import { StyleSheet, View, type ViewStyle } from 'react-native';
import type { CalloutTone } from '../../documents/components/models';
import { createStyleHook, radius, space, useTheme } from '../../theme';
import { TONE_APPEARANCES } from '../inline/toneAppearances';
import { BOX_PADDING } from './frameLayout';
import { useBoxEdges } from './useBoxEdges';

interface BoxFrameProps {
  tone: CalloutTone | null;
  isDashed: boolean;
  isFirst: boolean;
  isLast: boolean;
  children: ReactNode;
}

/** Extends a control over the padding of the box around it. */
export const BOX_CONTROL_STYLE: ViewStyle = {
  marginHorizontal: 1 - BOX_PADDING,
  marginVertical: -space.md,
  paddingHorizontal: BOX_PADDING - 1,
  paddingVertical: space.md,
  borderRadius: radius.block - 1,
};

/** One row's part of a callout, card, disclosure or placeholder. */
export default function BoxFrame({
  tone,
  isDashed,
  isFirst,
  isLast,
  children,
}: BoxFrameProps) {
  const styles = useStyles();
  const { colors } = useTheme();
  const edges = useBoxEdges(isFirst, isLast);
  const fill = tone && colors[TONE_APPEARANCES[tone].fill];
  return (
    <View
      style={[
        isDashed ? styles.dashedBox : [edges, styles.box],
        fill && { backgroundColor: fill, borderColor: fill },
        isFirst && styles.first,
        isLast && styles.last,
      ]}
    >
      {isDashed && (
        // A dashed border needs four equal sides, so the unused ones are clipped.
        <View
          style={[
            styles.dashedBorder,
            !isFirst && { top: -2 * radius.block },
            !isLast && { bottom: -2 * radius.block },
          ]}
        />
      )}
      {children}
    </View>
  );
}

const useStyles = createStyleHook(colors =>
  StyleSheet.create({
    box: { paddingHorizontal: BOX_PADDING - 1 },
    dashedBox: { paddingHorizontal: BOX_PADDING, overflow: 'hidden' },
    first: { paddingTop: space.md },
    last: { paddingBottom: space.md },
    dashedBorder: {
      position: 'absolute',
      top: 0,
      bottom: 0,
      left: 0,
      right: 0,
      borderWidth: 1,
      borderStyle: 'dashed',
      borderColor: colors.outline,
      borderRadius: radius.block,
    },
  }),
);
