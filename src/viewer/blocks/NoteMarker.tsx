import { Pressable, StyleSheet, View } from 'react-native';
import AppText from '../../components/AppText';
import Icon from '../../components/Icon';
import { formatLineRange } from '../../notes/lineRange';
import { createStyleHook, fonts, layout, radius } from '../../theme';
import type { NoteMark } from '../rows/marks';
import { MARGIN_START } from './frameLayout';

interface NoteMarkerProps {
  notes: readonly NoteMark[];
  /** The offset of the marked passage within the marker's parent. */
  top: number;
  onPress: (noteIds: string[]) => void;
}

/** The margin fits two digits. */
const MAX_DISPLAYED_COUNT = 99;

function describeNotes(notes: readonly NoteMark[]): string {
  const range = formatLineRange({
    startLine: Math.min(...notes.map(note => note.startLine)),
    endLine: Math.max(...notes.map(note => note.endLine)),
  });
  if (notes.length > 1) {
    return `${notes.length} notes on ${range}`;
  }
  return `${notes[0]?.status === 'stale' ? 'Stale note' : 'Note'} on ${range}`;
}

/** The marker in the left margin of its parent. */
export default function NoteMarker({ notes, top, onPress }: NoteMarkerProps) {
  const styles = useStyles();

  function renderSymbol() {
    if (notes.some(note => note.status === 'stale')) {
      return <Icon name="warning" color="warning" size={15} />;
    }
    if (notes.length === 1) {
      return <View style={styles.bar} />;
    }
    return (
      <AppText allowFontScaling={false} style={styles.count}>
        {Math.min(notes.length, MAX_DISPLAYED_COUNT)}
      </AppText>
    );
  }

  return (
    <Pressable
      role="button"
      aria-label={describeNotes(notes)}
      onPress={() => onPress(notes.map(note => note.id))}
      hitSlop={{ top: 12, right: 8 }}
      style={({ pressed }) => [
        styles.marker,
        { top },
        pressed && styles.pressed,
      ]}
    >
      {renderSymbol()}
    </Pressable>
  );
}

const useStyles = createStyleHook(colors =>
  StyleSheet.create({
    marker: {
      position: 'absolute',
      left: 0,
      width: MARGIN_START,
      height: layout.touchTarget - 12,
      alignItems: 'center',
      paddingTop: 2,
      paddingRight: 6,
    },
    pressed: { opacity: 0.6 },
    bar: {
      width: 6,
      height: 20,
      borderRadius: radius.pill,
      backgroundColor: colors.noteAccent,
    },
    count: {
      width: 14,
      overflow: 'hidden',
      borderRadius: 7,
      fontFamily: fonts.bold,
      fontSize: 10,
      lineHeight: 20,
      textAlign: 'center',
      color: colors.surface,
      backgroundColor: colors.noteAccent,
    },
  }),
);
