import { StyleSheet, Text, View } from 'react-native';
import { createStyleHook, fonts, radius } from '../../theme';
import { useLayoutScale } from '../inline/useTextStyle';
import { getMarkerScale, STEP_MARKER_SIZE } from './frameLayout';

interface StepMarkerProps {
  ordinal: number;
  hasNext: boolean;
  isFirst: boolean;
}

/** One row's part of a step's number and of the line to the next step. */
export default function StepMarker({
  ordinal,
  hasNext,
  isFirst,
}: StepMarkerProps) {
  const styles = useStyles();
  const size = Math.round(STEP_MARKER_SIZE * getMarkerScale(useLayoutScale()));
  return (
    <View style={[styles.column, { width: size }]}>
      {isFirst && (
        <View style={[styles.circle, { width: size, height: size }]}>
          <Text
            aria-label={`Step ${ordinal}`}
            allowFontScaling={false}
            style={[styles.ordinal, { fontSize: size / 2 }]}
          >
            {ordinal}
          </Text>
        </View>
      )}
      {hasNext && <View style={styles.line} />}
    </View>
  );
}

const useStyles = createStyleHook(colors =>
  StyleSheet.create({
    column: { flexGrow: 1, alignItems: 'center' },
    circle: {
      alignItems: 'center',
      justifyContent: 'center',
      borderRadius: radius.pill,
      backgroundColor: colors.primaryContainer,
    },
    ordinal: { fontFamily: fonts.semibold, color: colors.onPrimaryContainer },
    line: { flexGrow: 1, width: 2, backgroundColor: colors.outlineVariant },
  }),
);
