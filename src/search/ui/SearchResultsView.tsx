import Button from '../../components/Button';
import EmptyState from '../../components/EmptyState';
import LoadingState from '../../components/LoadingState';
import type { FolderTree } from '../../folders/useFolderTree';
import type { MatchTarget } from '../matcher';
import ResultList, { type OpenResult } from './ResultList';
import { useSearchResults } from './useSearchResults';

interface SearchResultsViewProps {
  folderId: string;
  tree: FolderTree;
  target: MatchTarget;
  onOpenResult: OpenResult;
}

function getNoMatchAdvice({ isCaseSensitive, isWholeWord }: MatchTarget) {
  const optionNames = [
    ...(isCaseSensitive ? ['Case'] : []),
    ...(isWholeWord ? ['Match whole word'] : []),
  ];
  return optionNames.length > 0
    ? `Check the spelling, or turn off ${optionNames.join(' and ')}.`
    : 'Check the spelling, or try fewer words.';
}

/** The results of a valid query, or the reason why there are none. */
export default function SearchResultsView({
  folderId,
  tree,
  target,
  onOpenResult,
}: SearchResultsViewProps) {
  const { snapshot, isIndexing, isError, retrySearch } = useSearchResults(
    folderId,
    tree,
    target,
  );
  if (isError) {
    return (
      <EmptyState
        icon="error"
        tone="error"
        title="Search did not work"
        message="Check that the device has free storage, then try again."
      >
        <Button label="Retry" onPress={retrySearch} />
      </EmptyState>
    );
  }
  if (!snapshot) {
    return <LoadingState label="Searching" />;
  }
  if (snapshot.lines.length > 0) {
    return (
      <ResultList
        snapshot={snapshot}
        isIndexing={isIndexing}
        onOpenResult={onOpenResult}
      />
    );
  }
  return isIndexing ? (
    <EmptyState
      icon="hourglass"
      title="Folder still indexing"
      message="Nothing found so far. Matches appear here as files are read."
    />
  ) : (
    <EmptyState
      icon="searchEmpty"
      tone="neutral"
      title="No matches"
      message={getNoMatchAdvice(snapshot.target)}
    />
  );
}
