import { useEffect, useRef } from 'react';
import type { TextInputInstance } from 'react-native';
import Header from '../../components/Header';
import type { Folder } from '../../database/entities';
import type { FolderTree } from '../../folders/useFolderTree';
import TreePanel from '../../tree/TreePanel';
import { formatCount } from '../../utils/formatCount';

interface FilesPanelProps {
  folder: Folder;
  tree: FolderTree;
  currentRelPath: string;
  onOpenDocument: (relPath: string) => void;
  /** Focuses "Go to file", then calls `onFieldFocused`. */
  shouldFocusField: boolean;
  onFieldFocused: () => void;
  onBack?: () => void;
}

/** The content of the drawer, and of the tree pane on a wide screen. */
export default function FilesPanel({
  folder,
  tree,
  shouldFocusField,
  onFieldFocused,
  onBack,
  ...treeProps
}: FilesPanelProps) {
  const inputRef = useRef<TextInputInstance>(null);
  useEffect(() => {
    if (shouldFocusField) {
      inputRef.current?.focus();
      onFieldFocused();
    }
  }, [shouldFocusField, onFieldFocused]);

  return (
    <>
      <Header
        title={folder.name}
        subtitle={formatCount(tree.documents.length, 'file')}
        onBack={onBack}
      />
      <TreePanel
        folderId={folder.id}
        tree={tree}
        inputRef={inputRef}
        {...treeProps}
      />
    </>
  );
}
