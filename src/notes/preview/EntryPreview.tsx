import { StyleSheet } from 'react-native';
import AppText from '../../components/AppText';
import Card from '../../components/Card';
import type { Note } from '../../database/entities';
import { space, typography } from '../../theme';
import { formatEntry } from '../report/formatReport';

interface EntryPreviewProps {
  note: Note;
  isLast: boolean;
}

/** The Markdown of one note, exactly as it is shared. */
export default function EntryPreview({ note, isLast }: EntryPreviewProps) {
  const [location, quote, body] = formatEntry(note);
  return (
    <Card isFirst={false} isLast={isLast} style={styles.entry}>
      <AppText variant="code" color="primary">
        {location}
      </AppText>
      <AppText variant="code" color="onSurfaceVariant">
        {quote}
      </AppText>
      <AppText variant="code">{body}</AppText>
    </Card>
  );
}

const styles = StyleSheet.create({
  entry: {
    gap: space.md,
    paddingHorizontal: space.lg,
    paddingBottom: typography.code.lineHeight,
  },
});
