import { describeFolderAccessContract } from '../../test/folderAccessContract';
import { MemoryFolderAccess } from '../../test/MemoryFolderAccess';

describeFolderAccessContract(() => {
  const folderAccess = new MemoryFolderAccess();
  return {
    folderAccess,
    selectDirectory: directory => (folderAccess.directoryToPick = directory),
    revokeAccess: () => folderAccess.revokeAccess(),
  };
});
