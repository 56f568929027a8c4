import { StyleSheet, View } from 'react-native';
import AppText from '../components/AppText';
import Badge from '../components/Badge';
import Card from '../components/Card';
import SectionLabel from '../components/SectionLabel';
import { useServices } from '../context/ServicesContext';
import type { ShortcutCommand } from '../services/desktop';
import { space } from '../theme';

const COMMAND_LABELS: Record<ShortcutCommand, string> = {
  goToFile: 'Go to file',
  search: 'Search the folder',
  find: 'Find in page',
  nextNote: 'Next note',
  previousNote: 'Previous note',
  resolveNote: 'Resolve the current note',
  addNote: 'Add a note to the selection',
  saveNote: 'Save the note',
  copyLocation: 'Copy path and line',
  toggleMode: 'Switch between Rendered and Source',
};

/** Renders nothing on a device without shortcuts. */
export default function ShortcutList() {
  const { desktop } = useServices();
  if (!desktop) {
    return null;
  }
  return (
    <>
      <SectionLabel>Keyboard shortcuts</SectionLabel>
      <Card style={styles.card}>
        {desktop.shortcuts.map(({ command, keyLabel }) => (
          <View key={command} style={styles.row}>
            <AppText style={styles.label}>{COMMAND_LABELS[command]}</AppText>
            <Badge tone="neutral" label={keyLabel} />
          </View>
        ))}
      </Card>
    </>
  );
}

const styles = StyleSheet.create({
  card: { gap: space.md, padding: space.lg },
  row: { flexDirection: 'row', alignItems: 'center', gap: space.lg },
  label: { flex: 1 },
});
