import type { Services } from '../src/services';
import { decodeUtf8 } from './decodeUtf8';
import IframeSandboxHost from './IframeSandboxHost';

const SETTINGS_KEY = 'pilcrow.settings';

async function hashText(text: string): Promise<string> {
  const digest = await crypto.subtle.digest(
    'SHA-256',
    new TextEncoder().encode(text),
  );
  return Array.from(new Uint8Array(digest), byte =>
    byte.toString(16).padStart(2, '0'),
  ).join('');
}

async function pickReport(): Promise<string | null> {
  const input = Object.assign(document.createElement('input'), {
    type: 'file',
    accept: '.md,.markdown,.txt',
  });
  const file = await new Promise<File | undefined>(resolve => {
    input.onchange = input.oncancel = () => resolve(input.files?.[0]);
    input.click();
  });
  return file ? decodeUtf8(await file.arrayBuffer(), file.name) : null;
}

function subscribeToConnectivity(
  listener: (isConnected: boolean) => void,
): () => void {
  const controller = new AbortController();
  const notify = () => listener(navigator.onLine);
  addEventListener('online', notify, { signal: controller.signal });
  addEventListener('offline', notify, { signal: controller.signal });
  notify();
  return () => controller.abort();
}

/** The services that are the same in every browser entry point. */
export const browserServices = {
  hashText,
  pickReport,
  connectivity: { subscribe: subscribeToConnectivity },
  settingsCache: {
    read: () => Promise.resolve(localStorage.getItem(SETTINGS_KEY)),
    write: json => Promise.resolve(localStorage.setItem(SETTINGS_KEY, json)),
  },
  openUrl: url =>
    Promise.resolve(void open(url, '_blank', 'noopener,noreferrer')),
  copyText: text => navigator.clipboard.writeText(text),
  SandboxHost: IframeSandboxHost,
} satisfies Partial<Services>;
