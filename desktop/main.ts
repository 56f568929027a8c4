import { browserServices } from '../browser/browserServices';
import { mountApp, showNotice } from '../browser/mountApp';
import { createWorkerDatabases } from '../browser/workerDatabases';
import type { Services } from '../src/services';
import { addTimeouts } from '../src/services/addTimeouts';
import { desktopFolderAccess } from './desktopFolderAccess';
import { saveReport } from './pickers';
import { installScrollKeys } from './scrollKeys';
import { shortcuts, subscribeToShortcuts } from './shortcuts';

function subscribeToWindowFocus(listener: () => void): () => void {
  addEventListener('focus', listener);
  return () => removeEventListener('focus', listener);
}

function createServices(): Services {
  return {
    ...browserServices,
    folderAccess: addTimeouts(desktopFolderAccess),
    databases: createWorkerDatabases(),
    shareReport: async report => void (await saveReport(report)),
    desktop: {
      shortcuts,
      subscribeToShortcuts,
      subscribeToWindowFocus,
      saveReport,
    },
  };
}

if ('showDirectoryPicker' in window) {
  // Without this, the browser may evict the notes when the disk is nearly full.
  void navigator.storage.persist();
  installScrollKeys();
  void mountApp(createServices);
} else {
  void showNotice(
    'This browser cannot open folders',
    'Pilcrow needs a browser that is based on Chromium, such as Chrome or Edge.',
  );
}
