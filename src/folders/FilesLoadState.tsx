import Button from '../components/Button';
import EmptyState from '../components/EmptyState';
import LoadingState from '../components/LoadingState';
import { useFolderFiles } from './useFolderFiles';

interface FilesLoadStateProps {
  folderId: string;
  label: string;
}

/** Fills a screen until the stored file list of its folder has loaded. */
export default function FilesLoadState({
  folderId,
  label,
}: FilesLoadStateProps) {
  const { isError, refetch } = useFolderFiles(folderId);
  return isError ? (
    <EmptyState
      icon="database"
      tone="error"
      title="The file list could not be loaded"
      message="Your files and notes are unchanged."
    >
      <Button label="Retry" onPress={() => void refetch()} />
    </EmptyState>
  ) : (
    <LoadingState label={label} />
  );
}
