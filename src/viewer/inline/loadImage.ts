import { Image } from 'react-native';
import { statAndReadText } from '../../directories/readText';
import type { ImageTarget, ResolutionFailure } from '../../documents/links';
import type { RenderQueue } from '../../graphics/RenderQueue';
import type { FolderAccess } from '../../services/folderAccess';
import type { Graphic } from '../../services/sandbox';

export type LoadedImage = { width: number; height: number } & (
  { kind: 'bitmap'; uri: string } | { kind: 'vector'; graphic: Graphic }
);

interface ImageSources {
  folderAccess: FolderAccess;
  bookmark: string;
  queue: RenderQueue;
}

function loadBitmap(uri: string): Promise<LoadedImage> {
  return new Promise((resolve, reject) =>
    Image.getSize(
      uri,
      (width, height) =>
        width > 0 && height > 0
          ? resolve({ kind: 'bitmap', uri, width, height })
          : reject(new Error(`Invalid image size ${width} x ${height}`)),
      reject,
    ),
  );
}

/** The sandbox resolves the CSS of the SVG and removes its remote references. */
function loadVector(xml: string, queue: RenderQueue): Promise<LoadedImage> {
  const request = { kind: 'image', source: xml } as const;
  return new Promise((resolve, reject) => {
    const unsubscribe = queue.subscribe(request, settlePromise);
    function settlePromise() {
      const result = queue.getResult(request);
      if (!result) {
        return;
      }
      unsubscribe();
      if (result.status === 'failed') {
        reject(new Error(`Invalid SVG: ${result.message}`));
      } else {
        const [graphic] = result.graphics;
        const { width, height } = graphic;
        resolve({ kind: 'vector', graphic, width, height });
      }
    }
    settlePromise();
  });
}

async function readSvg(
  relPath: string,
  { folderAccess, bookmark }: ImageSources,
): Promise<string> {
  return (await statAndReadText(folderAccess, bookmark, relPath)).text;
}

async function fetchSvg(url: string): Promise<string> {
  const response = await fetch(url, { credentials: 'omit' });
  const contentType = response.headers.get('content-type') ?? '';
  if (!response.ok || !contentType.includes('svg')) {
    throw new Error(
      `Expected an SVG at url "${url}", got status ${response.status} and content type "${contentType}"`,
    );
  }
  return response.text();
}

export async function loadImage(
  target: Exclude<ImageTarget, ResolutionFailure>,
  sources: ImageSources,
): Promise<LoadedImage> {
  const { folderAccess, bookmark, queue } = sources;
  switch (target.type) {
    case 'asset':
      return /\.svg$/i.test(target.relPath)
        ? loadVector(await readSvg(target.relPath, sources), queue)
        : loadBitmap(await folderAccess.getImageUri(bookmark, target.relPath));
    case 'embedded':
      return loadBitmap(target.url);
    case 'remote':
      // `<Image>` cannot decode SVG, and a badge's URL does not name its format.
      return loadBitmap(target.url).catch(async () =>
        loadVector(await fetchSvg(target.url), queue),
      );
  }
}
