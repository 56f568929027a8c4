import Clipboard from '@react-native-clipboard/clipboard';
import { waitFor } from '@testing-library/react-native';
import { DeviceEventEmitter, Linking } from 'react-native';
import Share from 'react-native-share';
import { commonServices } from '../../../src/services/native/commonServices';

jest.mock('@react-native-async-storage/async-storage', () =>
  require('@react-native-async-storage/async-storage/jest'),
);
jest.mock('@react-native-clipboard/clipboard', () =>
  require('@react-native-clipboard/clipboard/jest/clipboard-mock'),
);
// quick-crypto implements Node's API.
jest.mock('react-native-quick-crypto', () => ({
  Buffer: require('node:buffer').Buffer,
  createHash: require('node:crypto').createHash,
}));
jest.mock('react-native-share', () => ({ open: jest.fn() }));
jest.mock('react-native-webview', () => ({}));
// NetInfo's own JavaScript runs, on a replacement for its native module.
jest.mock('@react-native-community/netinfo', () => {
  require('react-native').NativeModules.RNCNetInfo = {
    addListener() {},
    removeListeners() {},
    configure() {},
    getCurrentState: async () => ({ type: 'wifi', isConnected: true }),
  };
  return jest.requireActual('@react-native-community/netinfo');
});

it('reads back the cached settings', async () => {
  const { settingsCache } = commonServices;
  expect(await settingsCache.read()).toBeNull();
  await settingsCache.write('{"theme":"dark"}');
  expect(await settingsCache.read()).toBe('{"theme":"dark"}');
});

it('hashes the UTF-8 bytes of a text with SHA-256', async () => {
  expect(await commonServices.hashText('é')).toBe(
    '4a99557e4033c3539de2eb65472017cad5f9557f7a0625a09f1c3f6e2ba69c4c',
  );
});

it('copies text to the clipboard', async () => {
  await commonServices.copyText('npm ci');
  expect(Clipboard.setString).toHaveBeenCalledWith('npm ci');
});

it('rejects openUrl when no app handles the URL', async () => {
  jest.mocked(Linking.openURL).mockRejectedValueOnce(new Error('No handler'));
  await expect(commonServices.openUrl('mailto:a@example.com')).rejects.toThrow(
    'No handler',
  );
});

describe('connectivity', () => {
  const fetchSpy = jest.spyOn(globalThis, 'fetch').mockImplementation();
  const listener = jest.fn();
  let unsubscribe;

  beforeEach(async () => {
    unsubscribe = commonServices.connectivity.subscribe(listener);
    await waitFor(() => expect(listener).toHaveBeenLastCalledWith(true));
  });
  afterEach(() => unsubscribe());

  it('makes no reachability request', () => {
    expect(fetchSpy).not.toHaveBeenCalled();
  });

  it('reports the loss of the connection', () => {
    DeviceEventEmitter.emit('netInfo.networkStatusDidChange', {
      type: 'none',
      isConnected: false,
    });
    expect(listener).toHaveBeenLastCalledWith(false);
  });
});

describe('shareReport', () => {
  const openShareSheet = jest.mocked(Share.open);

  async function shareReport({
    text = '# Notes – 指南',
    fileName = 'notes.md',
  }) {
    await commonServices.shareReport({ text, fileName });
    const options = openShareSheet.mock.lastCall[0];
    const [, base64Text] = options.urls[0].split(';base64,');
    return {
      ...options,
      fileText: Buffer.from(base64Text, 'base64').toString(),
    };
  }

  it('shares the text and a Markdown file with the same content', async () => {
    expect(await shareReport({})).toMatchObject({
      message: '# Notes – 指南',
      fileText: '# Notes – 指南',
      filenames: ['notes.md'],
      type: 'text/markdown',
    });
  });

  it('resolves when the user cancels', async () => {
    openShareSheet.mockImplementationOnce(async ({ failOnCancel = true }) => {
      if (failOnCancel) {
        throw new Error('User did not share');
      }
      return { success: false, dismissedAction: true, message: '' };
    });
    await expect(
      commonServices.shareReport({ text: 'a', fileName: 'a.md' }),
    ).resolves.toBeUndefined();
  });

  it('keeps the file inside the cache when its name has a separator', async () => {
    const { filenames } = await shareReport({ fileName: '../a/b.md' });
    expect(filenames).toEqual(['..-a-b.md']);
  });

  it('shares a very long report as the file only', async () => {
    const text = 'a'.repeat(100_001);
    expect(await shareReport({ text })).toMatchObject({
      message: undefined,
      fileText: text,
    });
  });
});
