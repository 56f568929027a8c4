import { test as base, chromium, type Page } from '@playwright/test';
import { getButton, waitForSync } from './app';
import { getLaunchOptions } from './chromium';
import { DESKTOP_PORT } from './ports';

/** A test cannot operate the system's pickers, so they return handles in private storage. */
function replacePickers() {
  const getRoot = () => navigator.storage.getDirectory();
  Object.assign(window, {
    showDirectoryPicker: async () =>
      (await getRoot()).getDirectoryHandle('docs', { create: true }),
    showSaveFilePicker: async () =>
      (await getRoot()).getFileHandle('saved-report.md', { create: true }),
  });
}

/** `desktopPage` is the production desktop build, in a browser profile on disk. */
export const test = base.extend<{ desktopPage: Page }>({
  desktopPage: async ({ browserName }, runTest, testInfo) => {
    const context = await chromium.launchPersistentContext(
      testInfo.outputPath(`${browserName}-profile`),
      {
        ...getLaunchOptions(),
        baseURL: `http://127.0.0.1:${DESKTOP_PORT}`,
        viewport: { width: 1280, height: 820 },
        permissions: ['clipboard-read', 'clipboard-write'],
      },
    );
    await context.addInitScript(replacePickers);
    const page = await context.newPage();
    await page.goto('/');
    await runTest(page);
    await context.close();
  },
});

export async function writeDesktopFile(
  desktopPage: Page,
  fileName: string,
  text: string,
) {
  await desktopPage.evaluate(
    async ([name, content]) => {
      const handle = await (
        await showDirectoryPicker()
      ).getFileHandle(name, { create: true });
      const stream = await handle.createWritable();
      await stream.write(content);
      await stream.close();
    },
    [fileName, text],
  );
}

export function readSavedReport(desktopPage: Page) {
  return desktopPage.evaluate(async () =>
    (await (await showSaveFilePicker()).getFile()).text(),
  );
}

export async function openDesktopFolder(
  desktopPage: Page,
  files: Record<string, string>,
) {
  for (const [fileName, text] of Object.entries(files)) {
    await writeDesktopFile(desktopPage, fileName, text);
  }
  await getButton(desktopPage, 'Open folder').click();
  await waitForSync(desktopPage);
}

/** Waits for the service worker, then restarts the app without a network. */
export async function restartOffline(desktopPage: Page) {
  await desktopPage.evaluate(() => navigator.serviceWorker.ready);
  await desktopPage.context().setOffline(true);
  await desktopPage.reload();
}

export async function importReport(page: Page, text: string) {
  const fileChooser = page.waitForEvent('filechooser');
  await getButton(page, 'Import report').click();
  await (
    await fileChooser
  ).setFiles({
    name: 'report.md',
    mimeType: 'text/markdown',
    buffer: Buffer.from(text),
  });
}
