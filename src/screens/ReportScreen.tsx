import { StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import Banner from '../components/Banner';
import Button from '../components/Button';
import Header from '../components/Header';
import IconButton from '../components/IconButton';
import Screen from '../components/Screen';
import { useCopyText } from '../context/useCopyText';
import { useFolder } from '../folders/useFolders';
import type { ScreenProps } from '../navigation/routes';
import NotesLoadState from '../notes/NotesLoadState';
import ExportButton from '../notes/preview/ExportButton';
import ReportList from '../notes/preview/ReportList';
import { useLineCheck } from '../notes/preview/useLineCheck';
import { useReportSelection } from '../notes/preview/useReportSelection';
import { formatHeading, formatReport } from '../notes/report/formatReport';
import { NO_NOTES, useFolderNotes } from '../notes/useNotes';
import { space } from '../theme';
import { formatCount } from '../utils/formatCount';

export default function ReportScreen({
  navigation,
  route,
}: ScreenProps<'Report'>) {
  const { folderId } = route.params;
  const copyText = useCopyText();
  const { bottom } = useSafeAreaInsets();
  const folderName = useFolder(folderId)?.name ?? '';
  const { data: notes, isError, refetch } = useFolderNotes(folderId);
  const { isChecking, warning, skipCheck } = useLineCheck(folderId);
  const selection = useReportSelection(notes ?? NO_NOTES);
  const { includedNotes, includedFileCount } = selection;

  const createReport = () =>
    formatReport(folderName, new Date(), includedNotes);
  const isReady = !isChecking && includedNotes.length > 0;

  return (
    <Screen>
      <Header
        title="Report"
        subtitle={
          notes &&
          `${formatCount(includedNotes.length, 'note')} in ${formatCount(includedFileCount, 'file')}`
        }
        onBack={() => navigation.goBack()}
      >
        <IconButton
          icon="copy"
          label="Copy report"
          disabled={!isReady}
          onPress={() => void createReport().then(({ text }) => copyText(text))}
        />
      </Header>
      {warning !== null && (
        <Banner
          icon="warning"
          tone="warning"
          message={warning}
          style={styles.warning}
        />
      )}
      {notes ? (
        <ReportList
          heading={formatHeading(folderName, new Date())}
          selection={selection}
        />
      ) : (
        <NotesLoadState hasFailed={isError} onRetry={() => void refetch()} />
      )}
      <View style={[styles.footer, { paddingBottom: bottom + space.md }]}>
        {isChecking ? (
          <Banner icon="hourglass" message="Checking line numbers…">
            <Button variant="text" label="Skip" onPress={skipCheck} />
          </Banner>
        ) : (
          <ExportButton createReport={createReport} disabled={!isReady} />
        )}
      </View>
    </Screen>
  );
}

const styles = StyleSheet.create({
  warning: { marginHorizontal: space.lg, marginBottom: space.md },
  footer: { paddingHorizontal: space.lg, paddingTop: space.md },
});
