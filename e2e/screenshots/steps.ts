import { expect, type Page } from '@playwright/test';
import { getButton, openDocument, SAMPLE_FOLDER } from '../app';

export function goBack(page: Page) {
  return getButton(page, 'Back').first().click();
}

export async function readDocument(page: Page, relPath: string) {
  await openDocument(page, relPath);
  await page.getByLabel('Rendered document').waitFor();
}

export async function scrollToEnd(page: Page) {
  await page.getByLabel('Rendered document').hover();
  await expect(async () => {
    await page.mouse.wheel(0, 10_000);
    await expect(page.getByRole('link', { name: /^Next:/ })).toBeInViewport({
      timeout: 500,
    });
  }).toPass();
}

export function deleteFile(page: Page, relPath: string) {
  return page.evaluate(
    filePath => window.deviceControls.deleteFile(filePath),
    `${SAMPLE_FOLDER}/${relPath}`,
  );
}

export function setCloudOnly(page: Page, relPath: string) {
  return page.evaluate(
    filePath => window.deviceControls.setCloudOnly(filePath, true),
    `${SAMPLE_FOLDER}/${relPath}`,
  );
}

export function goOffline(page: Page) {
  return page.evaluate(() => window.deviceControls.setOnline(false));
}

export function revokeAccess(page: Page) {
  return page.evaluate(() => window.deviceControls.revokeAccess());
}

/** Requests of this kind never settle, which holds the app in its loading state. */
export function stallRequests(page: Page, action: 'list' | 'read') {
  return page.route(`/directories/${action}?*`, () => {});
}

export function failRequests(page: Page, action: 'list' | 'read') {
  return page.route(`/directories/${action}?*`, route => route.abort());
}

/** Simulates full storage: every later write of the SQLite worker throws. */
export function failDatabaseWrites(page: Page) {
  return page.workers()[0].evaluate(() => {
    FileSystemSyncAccessHandle.prototype.write = () => {
      throw new DOMException('Storage is full', 'QuotaExceededError');
    };
  });
}
