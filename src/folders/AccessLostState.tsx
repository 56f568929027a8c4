import type { ReactNode } from 'react';
import Button from '../components/Button';
import EmptyState from '../components/EmptyState';
import { sumNoteCounts } from './sumNoteCounts';
import { useNoteCounts, useRepickFolder } from './useFolders';

interface AccessLostStateProps {
  folderId: string;
  /** Further actions, below "Choose folder again". */
  children?: ReactNode;
}

export default function AccessLostState({
  folderId,
  children,
}: AccessLostStateProps) {
  const repickFolder = useRepickFolder(folderId);
  const { noteCount } = sumNoteCounts(useNoteCounts().data, folderId);
  const nextStep =
    noteCount > 0
      ? 'Choose it again to keep reading. Your notes are safe.'
      : 'Choose it again to keep reading.';
  return (
    <EmptyState
      icon="folderLocked"
      tone="error"
      title="Access lost"
      message={`This folder can no longer be opened. ${nextStep}`}
    >
      <Button label="Choose folder again" onPress={repickFolder} />
      {children}
    </EmptyState>
  );
}
