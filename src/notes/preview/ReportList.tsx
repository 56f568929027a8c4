import { FlashList } from '@shopify/flash-list';
import { useMemo, useState } from 'react';
import { StyleSheet, View } from 'react-native';
import AppText from '../../components/AppText';
import Button from '../../components/Button';
import Card from '../../components/Card';
import Divider from '../../components/Divider';
import SectionLabel from '../../components/SectionLabel';
import SwitchRow from '../../components/SwitchRow';
import type { Note } from '../../database/entities';
import { fonts, space, typography } from '../../theme';
import { formatCount } from '../../utils/formatCount';
import EntryPreview from './EntryPreview';
import FileCheckbox from './FileCheckbox';
import type { ReportFileChoice, ReportSelection } from './useReportSelection';

/** More files than this would push the switches and the preview off the screen. */
const COLLAPSED_FILE_COUNT = 5;

type ReportRow = { key: string } & (
  | { type: 'file'; file: ReportFileChoice }
  | { type: 'options' }
  | { type: 'entry'; note: Note }
);

interface ReportListProps {
  heading: string;
  selection: ReportSelection;
}

/** The choice of files and statuses, then the report, in one virtualised list. */
export default function ReportList({ heading, selection }: ReportListProps) {
  const { files, includedNotes } = selection;
  const [showsAllFiles, setShowsAllFiles] = useState(false);
  const visibleFileCount = showsAllFiles ? files.length : COLLAPSED_FILE_COUNT;
  const rows = useMemo(
    (): ReportRow[] => [
      ...files.slice(0, visibleFileCount).map((file): ReportRow => ({
        type: 'file',
        key: `file:${file.relPath}`,
        file,
      })),
      { type: 'options', key: 'options' },
      ...includedNotes.map((note): ReportRow => ({
        type: 'entry',
        key: note.id,
        note,
      })),
    ],
    [files, visibleFileCount, includedNotes],
  );
  const isEmpty = includedNotes.length === 0;

  const options = (
    <>
      <Card isFirst={false} style={styles.options}>
        {files.length > visibleFileCount && (
          <Button
            variant="text"
            label={`Show all ${formatCount(files.length, 'file')}`}
            onPress={() => setShowsAllFiles(true)}
          />
        )}
        <Divider />
        <SwitchRow
          label="Include stale notes"
          value={selection.includesStale}
          onChange={selection.setIncludesStale}
        />
        <SwitchRow
          label="Include resolved notes"
          value={selection.includesResolved}
          onChange={selection.setIncludesResolved}
        />
      </Card>
      <SectionLabel>Preview</SectionLabel>
      <Card isLast={isEmpty} style={styles.previewStart}>
        {isEmpty ? (
          <AppText color="onSurfaceVariant">
            No notes are included. Choose a file, or turn on a switch above.
          </AppText>
        ) : (
          <AppText variant="code" color="primary" style={styles.heading}>
            {heading}
          </AppText>
        )}
      </Card>
    </>
  );

  function renderRow({ item, index }: { item: ReportRow; index: number }) {
    switch (item.type) {
      case 'file':
        return (
          <Card isFirst={false} isLast={false}>
            <FileCheckbox
              label={item.file.relPath}
              noteCount={item.file.noteCount}
              isChecked={item.file.isIncluded}
              onPress={() => selection.toggleFile(item.file.relPath)}
            />
          </Card>
        );
      case 'options':
        return options;
      case 'entry':
        return (
          <EntryPreview note={item.note} isLast={index === rows.length - 1} />
        );
    }
  }

  return (
    <View style={styles.list}>
      <FlashList
        data={rows}
        keyExtractor={row => row.key}
        getItemType={row => row.type}
        renderItem={renderRow}
        ListHeaderComponent={
          <Card isLast={false} style={styles.filesStart}>
            <FileCheckbox
              label="All files"
              isChecked={selection.includesAllFiles}
              onPress={selection.toggleAllFiles}
            />
          </Card>
        }
        maintainVisibleContentPosition={{ disabled: true }}
        contentContainerStyle={styles.content}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  list: { flex: 1 },
  content: { paddingHorizontal: space.lg, paddingBottom: space.sm },
  filesStart: { paddingTop: space.xs },
  options: { paddingVertical: space.xs },
  previewStart: {
    padding: space.lg,
    paddingBottom: typography.code.lineHeight,
  },
  heading: { fontFamily: fonts.monoSemibold },
});
