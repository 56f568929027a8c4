import type { ComponentProps } from 'react';
import { StyleSheet, View } from 'react-native';
import AppText from '../components/AppText';
import Badge from '../components/Badge';
import Touchable from '../components/Touchable';
import type { Note } from '../database/entities';
import { space } from '../theme';
import { formatLineRange } from './lineRange';
import LineRangeLabel from './LineRangeLabel';
import NoteQuote from './NoteQuote';
import { getNoteState, type NoteState } from './noteState';

const BADGES: Record<NoteState, ComponentProps<typeof Badge>> = {
  open: { label: 'Open', tone: 'primary' },
  stale: { label: 'Stale', tone: 'note', icon: 'warning' },
  resolved: { label: 'Resolved', tone: 'neutral', icon: 'check' },
};

interface NoteSummaryProps {
  note: Note;
  onPress: (note: Note) => void;
}

/** The range, status, quote and body of a note, as one button. */
export default function NoteSummary({ note, onPress }: NoteSummaryProps) {
  const state = getNoteState(note);
  const badge = BADGES[state];
  return (
    <Touchable
      aria-label={`${formatLineRange(note)}, ${badge.label}: ${note.body}`}
      accessibilityHint={note.quote}
      onPress={() => onPress(note)}
      style={styles.summary}
    >
      <View style={styles.header}>
        <LineRangeLabel range={note} />
        <Badge {...badge} />
      </View>
      <NoteQuote
        quote={note.quote}
        isTruncated={note.quoteSuffix !== null}
        maxLineCount={4}
      />
      <AppText color={state === 'resolved' ? 'onSurfaceVariant' : 'onSurface'}>
        {note.body}
      </AppText>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  summary: {
    gap: space.sm,
    paddingHorizontal: space.lg,
    paddingVertical: space.md,
  },
  header: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'space-between',
    gap: space.sm,
  },
});
