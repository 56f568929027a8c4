import type { Services } from '..';
import nativeModule from '../../../modules/folder-access/src/NativePilcrowFolderAccess';
import { addTimeouts } from '../addTimeouts';
import { commonServices } from './commonServices';
import { IosFolderAccess } from './IosFolderAccess';
import { NitroDatabases } from './NitroDatabases';

const folderAccess = new IosFolderAccess(nativeModule);

export const services: Services = {
  ...commonServices,
  folderAccess: addTimeouts(folderAccess),
  pickReport: () => folderAccess.pickReport(),
  databases: new NitroDatabases(directoryName =>
    nativeModule.createBackupExcludedDirectory(directoryName),
  ),
};
