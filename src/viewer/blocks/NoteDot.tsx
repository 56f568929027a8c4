import { StyleSheet, View } from 'react-native';
import { createStyleHook, space } from '../../theme';

/** Shows that a closed tab or disclosure holds a note. Its control names that. */
export default function NoteDot() {
  return <View style={useStyles().dot} />;
}

export function appendNoteLabel(label: string, containsNote: boolean): string {
  return containsNote ? `${label}, has a note` : label;
}

const useStyles = createStyleHook(colors =>
  StyleSheet.create({
    dot: {
      width: space.sm,
      height: space.sm,
      borderRadius: space.xs,
      backgroundColor: colors.noteAccent,
    },
  }),
);
