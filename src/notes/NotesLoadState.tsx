import Button from '../components/Button';
import EmptyState from '../components/EmptyState';
import LoadingState from '../components/LoadingState';

interface NotesLoadStateProps {
  hasFailed: boolean;
  onRetry: () => void;
}

/** Fills a screen until its notes have loaded. */
export default function NotesLoadState({
  hasFailed,
  onRetry,
}: NotesLoadStateProps) {
  return hasFailed ? (
    <EmptyState
      icon="error"
      tone="error"
      title="Notes could not be loaded"
      message="They are still saved on this device."
    >
      <Button label="Retry" onPress={onRetry} />
    </EmptyState>
  ) : (
    <LoadingState label="Loading notes" />
  );
}
