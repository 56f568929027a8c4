import { useEffect, useRef } from 'react';
import { StyleSheet, View } from 'react-native';
import { createStyleHook, radius } from '../../theme';
import { useBlockScope, type ViewHandle } from '../rows/BlockContext';
import type { Passage } from '../rows/marks';

interface PassageTintProps {
  passage: Passage;
  kind: 'selection' | 'note';
  /** Fills its parent exactly, and has square corners. */
  isFlush: boolean;
}

/** The background of a selected passage, or of one that has a note. */
export default function PassageTint({
  passage,
  kind,
  isFlush,
}: PassageTintProps) {
  const styles = useStyles();
  const { markersRef } = useBlockScope();
  const viewRef = useRef<ViewHandle>(null);
  // Runs after each render, because a change above the passage can move it.
  useEffect(() => {
    if (kind === 'note' && viewRef.current) {
      markersRef.current?.measurePassage(passage, viewRef.current);
    }
  });
  return (
    <View ref={viewRef} collapsable={false} style={styles.bounds}>
      <View
        testID={`${kind}-tint`}
        style={[styles.bounds, !isFlush && styles.padded, styles[kind]]}
      />
    </View>
  );
}

const useStyles = createStyleHook(colors =>
  StyleSheet.create({
    bounds: { position: 'absolute', top: 0, bottom: 0, left: 0, right: 0 },
    padded: {
      top: -3,
      bottom: -3,
      left: -6,
      right: -6,
      borderRadius: radius.badge,
    },
    selection: { backgroundColor: colors.primaryContainer },
    note: { backgroundColor: colors.noteHighlight },
  }),
);
