import { browserServices } from '../browser/browserServices';
import { mountApp } from '../browser/mountApp';
import { createWorkerDatabases } from '../browser/workerDatabases';
import { deviceControls, useDeviceState } from './deviceState';
import { exposeLibraryDatabase } from './exposeLibraryDatabase';
import { previewFolderAccess } from './standIns/previewFolderAccess';
import { showSystemSheet } from './standIns/showSystemSheet';

window.deviceControls = deviceControls;

void mountApp(() => ({
  ...browserServices,
  folderAccess: previewFolderAccess,
  databases: exposeLibraryDatabase(createWorkerDatabases()),
  connectivity: {
    subscribe(listener) {
      listener(useDeviceState.getState().isOnline);
      return useDeviceState.subscribe(({ isOnline }) => listener(isOnline));
    },
  },
  async shareReport(report) {
    useDeviceState.setState({ sharedReport: report });
    await showSystemSheet(`Share ${report.fileName}`, ['Done'], report.text);
  },
}));
