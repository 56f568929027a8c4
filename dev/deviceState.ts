import { create } from 'zustand';
import { persist } from 'zustand/middleware';
import type { ReportFile } from '../src/services';

export interface FileOverride {
  /** Null marks the file as deleted. */
  text: string | null;
  modifiedAt: number;
}

/** The simulated device. Files are keyed by "directoryName/relPath". */
export interface DeviceState {
  isOnline: boolean;
  /** A bookmark is valid only for the generation in which it was granted. */
  grantGeneration: number;
  fileOverrides: Record<string, FileOverride>;
  cloudOnlyPaths: string[];
  sharedReport: ReportFile | null;
}

const STORAGE_KEY = 'pilcrow.preview';

export const useDeviceState = create<DeviceState>()(
  persist(
    (): DeviceState => ({
      isOnline: true,
      grantGeneration: 0,
      fileOverrides: {},
      cloudOnlyPaths: [],
      sharedReport: null,
    }),
    { name: STORAGE_KEY },
  ),
);

// The controls and the app run in different frames, and share the stored state.
addEventListener('storage', ({ key }) => {
  if (key === STORAGE_KEY) {
    void useDeviceState.persist.rehydrate();
  }
});

function overrideFile(filePath: string, text: string | null): void {
  useDeviceState.setState(({ fileOverrides }) => ({
    fileOverrides: {
      ...fileOverrides,
      [filePath]: { text, modifiedAt: Date.now() },
    },
  }));
}

/** What the preview's controls, and end-to-end tests, can do to the device. */
export const deviceControls = {
  setOnline: (isOnline: boolean) => void useDeviceState.setState({ isOnline }),
  revokeAccess: () =>
    void useDeviceState.setState(({ grantGeneration }) => ({
      grantGeneration: grantGeneration + 1,
    })),
  writeFile: (filePath: string, text: string) => overrideFile(filePath, text),
  deleteFile: (filePath: string) => overrideFile(filePath, null),
  setCloudOnly(filePath: string, isCloudOnly: boolean) {
    const otherPaths = useDeviceState
      .getState()
      .cloudOnlyPaths.filter(path => path !== filePath);
    useDeviceState.setState({
      cloudOnlyPaths: isCloudOnly ? [...otherPaths, filePath] : otherPaths,
    });
  },
  restoreFiles: () =>
    void useDeviceState.setState({ fileOverrides: {}, cloudOnlyPaths: [] }),
  getSharedReport: () => useDeviceState.getState().sharedReport,
};

declare global {
  interface Window {
    deviceControls: typeof deviceControls;
  }
}
