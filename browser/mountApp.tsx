import type { ReactNode } from 'react';
import { createRoot, type Root } from 'react-dom/client';
import { TextInput } from 'react-native';
import App from '../App';
import type { Services } from '../src/services';
import { installEscapeAsBack } from './escapeAsBack';
import Notice from './Notice';
import './page.css';

/** During a reload the previous page holds the lock for a moment. */
const LOCK_NOTICE_DELAY_MS = 500;

const fontUrls = import.meta.glob<string>('../assets/fonts/*.ttf', {
  query: '?url',
  import: 'default',
  eager: true,
});

/** Registers each font under its file name. Text is measured, so the interface fonts load first. */
async function loadFonts(): Promise<void> {
  const faces = Object.entries(fontUrls).map(
    ([fontPath, url]) =>
      new FontFace(fontPath.replace(/^.*\/|\.ttf$/g, ''), `url(${url})`),
  );
  faces.forEach(face => document.fonts.add(face));
  await Promise.all(
    faces
      .filter(({ family }) => /^(Inter|JetBrains)/.test(family))
      .map(face => face.load()),
  );
}

let fontsLoaded: Promise<void> | undefined;
let root: Root | undefined;

async function renderPage(content: ReactNode): Promise<void> {
  await (fontsLoaded ??= loadFonts());
  root ??= createRoot(
    document.body.appendChild(
      Object.assign(document.createElement('div'), { id: 'root' }),
    ),
  );
  root.render(content);
}

/** Shows a message in place of the app. */
export function showNotice(title: string, message: string): Promise<void> {
  return renderPage(<Notice title={title} message={message} />);
}

/**
 * Runs the app in the whole page. One window at a time owns the databases: any
 * other waits, with a notice, until that window closes.
 */
export async function mountApp(createServices: () => Services): Promise<void> {
  // BottomSheetTextInput calls this function, which react-native-web lacks.
  Object.assign(TextInput.State, {
    currentlyFocusedInput: () => document.activeElement,
  });
  installEscapeAsBack();
  const noticeTimer = setTimeout(
    () =>
      void showNotice(
        'Pilcrow is open in another window',
        'Use that window, or close it to continue here.',
      ),
    LOCK_NOTICE_DELAY_MS,
  );
  await navigator.locks.request('pilcrow', async () => {
    clearTimeout(noticeTimer);
    await renderPage(<App services={createServices()} />);
    // The lock lasts until this promise settles or the page closes.
    await new Promise(() => {});
  });
}
