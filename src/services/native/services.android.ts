import type { Services } from '..';
import { addTimeouts } from '../addTimeouts';
import { AndroidFolderAccess } from './AndroidFolderAccess';
import { commonServices } from './commonServices';
import { fetchIsConnected } from './connectivity';
import { NitroDatabases } from './NitroDatabases';

const folderAccess = new AndroidFolderAccess(fetchIsConnected);

export const services: Services = {
  ...commonServices,
  folderAccess: addTimeouts(folderAccess),
  pickReport: () => folderAccess.pickReport(),
  // AndroidManifest.xml excludes all of the app's files from backup.
  databases: new NitroDatabases(),
};
