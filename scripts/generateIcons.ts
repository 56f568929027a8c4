/** Writes the app icons, launch marks and native colours from icons/mark.ts and the theme. */
import { chromium, type Page } from '@playwright/test';
import { mkdir, writeFile } from 'node:fs/promises';
import path from 'node:path';
import { PNG } from 'pngjs';
import { findChromium } from './findChromium';
import { createAndroidResources } from './icons/androidResources';
import { createIosResources } from './icons/iosResources';
import { createMarkSvg, ICON_COLORS, type MarkColors } from './icons/mark';
import { PROJECT_DIRECTORY } from './paths';

async function renderMark(
  page: Page,
  colors: MarkColors,
  sizePx: number,
): Promise<Buffer> {
  await page.setViewportSize({ width: sizePx, height: sizePx });
  await page.setContent(
    `<body style="margin: 0; display: grid">${createMarkSvg(colors)}</body>`,
  );
  const image = PNG.sync.read(await page.screenshot({ omitBackground: true }));
  // The App Store rejects an opaque icon that has an alpha channel. 2 is RGB, 6 is RGBA.
  return PNG.sync.write(image, { colorType: colors.background ? 2 : 6 });
}

async function writeFiles(
  outputDirectory: string,
  files: Record<string, string | Buffer>,
): Promise<void> {
  for (const [relativePath, content] of Object.entries(files)) {
    const filePath = path.join(
      PROJECT_DIRECTORY,
      outputDirectory,
      relativePath,
    );
    await mkdir(path.dirname(filePath), { recursive: true });
    await writeFile(filePath, content);
  }
}

async function generateIcons(): Promise<void> {
  await writeFiles('android/app/src/main/res', createAndroidResources());

  const browser = await chromium.launch({ executablePath: findChromium() });
  try {
    const page = await browser.newPage();
    await writeFiles(
      'ios/Pilcrow/Images.xcassets',
      await createIosResources((colors, sizePx) =>
        renderMark(page, colors, sizePx),
      ),
    );
    await writeFiles('desktop/public', {
      'icon.png': await renderMark(page, ICON_COLORS, 512),
    });
  } finally {
    await browser.close();
  }
}

void generateIcons();
