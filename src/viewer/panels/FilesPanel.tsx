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
  onBack?: () => void;
}

/** The content of the drawer, and of the tree pane on a wide screen. */
export default function FilesPanel({
  folder,
  tree,
  onBack,
  ...treeProps
}: FilesPanelProps) {
  return (
    <>
      <Header
        title={folder.name}
        subtitle={formatCount(tree.documents.length, 'file')}
        onBack={onBack}
      />
      <TreePanel folderId={folder.id} tree={tree} {...treeProps} />
    </>
  );
}
