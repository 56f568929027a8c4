import { createRoot } from 'react-dom/client';
import { TextInput } from 'react-native';
import App from '../App';
import type { Services } from '../src/services';
import './page.css';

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

/** Runs the app in the whole page. */
export async function mountApp(services: Services): Promise<void> {
  // BottomSheetTextInput calls this function, which react-native-web lacks.
  Object.assign(TextInput.State, {
    currentlyFocusedInput: () => document.activeElement,
  });
  await loadFonts();
  const rootElement = document.body.appendChild(
    Object.assign(document.createElement('div'), { id: 'root' }),
  );
  createRoot(rootElement).render(<App services={services} />);
}
