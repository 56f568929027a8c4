import { ScrollView, StyleSheet } from 'react-native';
import Banner from '../../components/Banner';
import Button from '../../components/Button';
import { useLibrary } from '../../context/LibraryContext';
import { useIsConnected } from '../../context/ServicesContext';
import type { DocumentFile } from '../../database/entities';
import ScanNotices from '../../folders/ScanNotices';
import SyncProgress from '../../folders/SyncProgress';
import { useSyncStatus } from '../../folders/useFolders';
import { space } from '../../theme';
import { formatCount } from '../../utils/formatCount';

interface CoverageNoticesProps {
  folderId: string;
  documents: DocumentFile[];
}

/** Says which files the results do not cover, and shows the progress on them. */
export default function CoverageNotices({
  folderId,
  documents,
}: CoverageNoticesProps) {
  const { folderSync } = useLibrary();
  const isConnected = useIsConnected();
  const phase = useSyncStatus(folderId, status => status.phase);
  const remoteCount = documents.filter(({ isLocal }) => !isLocal).length;
  const unreadableCount = documents.filter(
    ({ isLocal, contentHash }) => isLocal && contentHash === null,
  ).length;
  const advice = isConnected ? '' : ' Go online to download.';

  return (
    <ScrollView style={styles.notices} keyboardShouldPersistTaps="handled">
      <ScanNotices
        folderId={folderId}
        onRetry={() => void folderSync.rescan(folderId)}
      />
      {remoteCount > 0 && (
        <Banner
          icon={isConnected ? 'cloudDownload' : 'cloudOff'}
          message={`${formatCount(remoteCount, 'file is', 'files are')} not on this device and cannot be searched.${advice}`}
          style={styles.banner}
        >
          {phase === 'downloading' ? (
            <Button
              variant="text"
              label="Cancel"
              onPress={() => void folderSync.indexLocalFiles(folderId)}
            />
          ) : (
            <Button
              variant="text"
              label="Download all"
              // A download would abort the scan.
              disabled={phase === 'scanning'}
              onPress={() => void folderSync.downloadAll(folderId)}
            />
          )}
        </Banner>
      )}
      {phase === 'idle' && unreadableCount > 0 && (
        <Banner
          icon="fileError"
          message={`${formatCount(unreadableCount, 'file')} could not be read and cannot be searched.`}
          style={styles.banner}
        />
      )}
      <SyncProgress folderId={folderId} />
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  // With large text or an open keyboard, the results keep most of the height.
  notices: { flexGrow: 0, maxHeight: '35%' },
  banner: { marginHorizontal: space.lg, marginBottom: space.md },
});
