import { createAsyncStorage } from '@react-native-async-storage/async-storage';
import Clipboard from '@react-native-clipboard/clipboard';
import { Linking } from 'react-native';
import { createHash } from 'react-native-quick-crypto';
import type { Services } from '..';
import { connectivity } from './connectivity';
import { shareReport } from './shareReport';
import WebViewSandboxHost from './WebViewSandboxHost';

const storage = createAsyncStorage('pilcrow');
const SETTINGS_KEY = 'settings';

/** The services that are equal on iOS and Android. */
export const commonServices = {
  settingsCache: {
    read: () => storage.getItem(SETTINGS_KEY),
    write: serializedSettings =>
      storage.setItem(SETTINGS_KEY, serializedSettings),
  },
  connectivity,
  hashText: text =>
    Promise.resolve().then(() =>
      createHash('sha256').update(text).digest('hex'),
    ),
  shareReport,
  openUrl: async url => {
    await Linking.openURL(url);
  },
  copyText: text => Promise.resolve().then(() => Clipboard.setString(text)),
  SandboxHost: WebViewSandboxHost,
} satisfies Partial<Services>;
