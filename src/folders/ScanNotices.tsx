import { StyleSheet } from 'react-native';
import Banner from '../components/Banner';
import Button from '../components/Button';
import {
  MAX_DIRECTORY_LEVEL,
  MAX_DOCUMENT_COUNT,
  type ScanOmissions,
} from '../directories/scanDirectory';
import { space } from '../theme';
import { formatCount, formatNumber } from '../utils/formatCount';
import { useFolder, useSyncStatus } from './useFolders';

interface ScanNoticesProps {
  folderId: string;
  onRetry: () => void;
}

function describeLimits(omissions: ScanOmissions | null): string {
  return [
    omissions?.isCountLimitReached &&
      `Only the first ${formatNumber(MAX_DOCUMENT_COUNT)} documents are shown. Open a subfolder to see the rest.`,
    omissions?.isDepthLimitReached &&
      `Folders more than ${MAX_DIRECTORY_LEVEL} levels deep are left out.`,
  ]
    .filter(Boolean)
    .join(' ');
}

function describeFailure(
  hasScanFailed: boolean,
  hasWriteFailed: boolean,
  [firstPath, ...otherPaths]: string[],
): string | null {
  if (hasScanFailed) {
    return 'The folder could not be scanned. These are the files from last time.';
  }
  if (hasWriteFailed) {
    return 'Changes to this folder could not be saved. Check that the device has free storage.';
  }
  if (firstPath === undefined) {
    return null;
  }
  const others =
    otherPaths.length > 0
      ? ` and ${formatCount(otherPaths.length, 'other folder')}`
      : '';
  return `“${firstPath}”${others} could not be scanned.`;
}

/** Says what the last scan left out or failed to do. */
export default function ScanNotices({ folderId, onRetry }: ScanNoticesProps) {
  const hasScanFailed = useFolder(folderId)?.scanError === 'SCAN_FAILED';
  const omissions = useSyncStatus(folderId, status => status.omissions);
  const hasWriteFailed = useSyncStatus(
    folderId,
    status => status.hasWriteFailed,
  );
  const failure = describeFailure(
    hasScanFailed,
    hasWriteFailed,
    omissions?.failedDirectoryPaths ?? [],
  );
  const limits = describeLimits(omissions);
  return (
    <>
      {failure !== null && (
        <Banner
          icon="error"
          tone="error"
          message={failure}
          style={styles.banner}
        >
          <Button variant="text" label="Retry" onPress={onRetry} />
        </Banner>
      )}
      {limits !== '' && (
        <Banner
          icon="warning"
          tone="warning"
          message={limits}
          style={styles.banner}
        />
      )}
    </>
  );
}

const styles = StyleSheet.create({
  banner: { marginHorizontal: space.lg, marginBottom: space.md },
});
