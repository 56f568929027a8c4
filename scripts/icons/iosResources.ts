import { darkPalette, lightPalette } from '../../src/theme/colors';
import {
  DARK_MARK_COLORS,
  ICON_COLORS,
  LIGHT_MARK_COLORS,
  type MarkColors,
} from './mark';

type RenderMark = (colors: MarkColors, sizePx: number) => Promise<Buffer>;
type Files = Record<string, string | Buffer>;
type Appearance = 'light' | 'dark' | 'tinted';

const APP_ICON_SIZE_PX = 1024;
const LAUNCH_MARK_SIZE_PT = 144;

/** iOS adds a background to the dark icon, and tints the greyscale one. */
const APP_ICON_VARIANTS: [Appearance, MarkColors][] = [
  ['light', ICON_COLORS],
  ['dark', DARK_MARK_COLORS],
  ['tinted', { bowl: 'darkgray', stems: 'white', background: 'black' }],
];

const LAUNCH_MARK_VARIANTS: [Appearance, MarkColors][] = [
  ['light', LIGHT_MARK_COLORS],
  ['dark', DARK_MARK_COLORS],
];

function getAppearances(value: Appearance) {
  return value === 'light' ? undefined : [{ appearance: 'luminosity', value }];
}

function createContents(entries: object): string {
  const info = { author: 'xcode', version: 1 };
  return `${JSON.stringify({ ...entries, info }, null, 2)}\n`;
}

async function createAppIconSet(renderMark: RenderMark): Promise<Files> {
  const files: Files = {};
  const images = [];
  for (const [appearance, colors] of APP_ICON_VARIANTS) {
    const filename = `${appearance}.png`;
    files[`AppIcon.appiconset/${filename}`] = await renderMark(
      colors,
      APP_ICON_SIZE_PX,
    );
    images.push({
      appearances: getAppearances(appearance),
      filename,
      idiom: 'universal',
      platform: 'ios',
      size: `${APP_ICON_SIZE_PX}x${APP_ICON_SIZE_PX}`,
    });
  }
  files['AppIcon.appiconset/Contents.json'] = createContents({ images });
  return files;
}

async function createLaunchMarkSet(renderMark: RenderMark): Promise<Files> {
  const files: Files = {};
  const images = [];
  for (const [appearance, colors] of LAUNCH_MARK_VARIANTS) {
    for (const scale of [2, 3]) {
      const filename = `${appearance}@${scale}x.png`;
      files[`LaunchMark.imageset/${filename}`] = await renderMark(
        colors,
        LAUNCH_MARK_SIZE_PT * scale,
      );
      images.push({
        appearances: getAppearances(appearance),
        filename,
        idiom: 'universal',
        scale: `${scale}x`,
      });
    }
  }
  files['LaunchMark.imageset/Contents.json'] = createContents({ images });
  return files;
}

/** `hexColor` has the form "#RRGGBB". */
function createColor(appearance: Appearance, hexColor: string) {
  const [red, green, blue] = [1, 3, 5].map(
    offset => `0x${hexColor.slice(offset, offset + 2)}`,
  );
  return {
    appearances: getAppearances(appearance),
    color: {
      'color-space': 'srgb',
      components: { alpha: '1.000', red, green, blue },
    },
    idiom: 'universal',
  };
}

/** Returns the content of each file, by its path in the asset catalog. */
export async function createIosResources(
  renderMark: RenderMark,
): Promise<Files> {
  return {
    ...(await createAppIconSet(renderMark)),
    ...(await createLaunchMarkSet(renderMark)),
    'Background.colorset/Contents.json': createContents({
      colors: [
        createColor('light', lightPalette.background),
        createColor('dark', darkPalette.background),
      ],
    }),
  };
}
