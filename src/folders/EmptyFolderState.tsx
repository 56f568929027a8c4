import Button from '../components/Button';
import EmptyState from '../components/EmptyState';
import LoadingState from '../components/LoadingState';
import { useFolderFiles } from './useFolderFiles';
import { useFolder, useSyncStatus } from './useFolders';

interface EmptyFolderStateProps {
  folderId: string;
  onRescan: () => void;
}

/** Replaces a tree without documents: still scanning, failed or empty. */
export default function EmptyFolderState({
  folderId,
  onRescan,
}: EmptyFolderStateProps) {
  const files = useFolderFiles(folderId);
  const folder = useFolder(folderId);
  const { phase, omissions, hasWriteFailed } = useSyncStatus(
    folderId,
    status => status,
  );
  const hasStorageFailed = hasWriteFailed || files.isError;
  const hasScanFailed =
    folder?.scanError === 'SCAN_FAILED' ||
    (omissions?.failedDirectoryPaths.length ?? 0) > 0;

  if (phase === 'idle' && (hasStorageFailed || hasScanFailed)) {
    return (
      <EmptyState
        icon="folderError"
        tone="error"
        title="Folder could not be scanned"
        message={
          hasStorageFailed
            ? 'Its file list could not be saved. Check that the device has free storage.'
            : 'If it is in a cloud drive, check your connection and try again.'
        }
      >
        <Button label="Retry" onPress={onRescan} />
      </EmptyState>
    );
  }
  if (phase !== 'idle' || omissions === null || files.isPending) {
    return <LoadingState label="Looking for documents" />;
  }
  return (
    <EmptyState
      icon="fileSearch"
      tone="neutral"
      title="No documents here"
      message="This folder has no .md, .mdx or .markdown files."
    >
      <Button
        variant="tonal"
        icon="refresh"
        label="Rescan"
        onPress={onRescan}
      />
    </EmptyState>
  );
}
