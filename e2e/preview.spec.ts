import { expect, test } from '@playwright/test';
import {
  addNote,
  getButton,
  openDocument,
  openFolder,
  SAMPLE_FOLDER,
} from './app';

test('folders and notes survive a reload', async ({ page }) => {
  await openFolder(page);
  await openDocument(page, 'guides/deploying.mdx');
  await addNote(page, 'Each deploy keeps', 'Check this');

  await page.reload();
  await getButton(page, new RegExp(`^${SAMPLE_FOLDER},`)).click();
  await getButton(page, 'Notes').click();

  await expect(getButton(page, 'L29-L30, Open: Check this')).toBeVisible();
});

test('the controls beside the frame act on the app', async ({ page }) => {
  await page.setViewportSize({ width: 1280, height: 900 });
  await page.goto('/');
  const app = page.getByTitle('Pilcrow').contentFrame();
  await app.getByRole('button', { name: 'Open folder' }).click();
  await app.getByRole('button', { name: SAMPLE_FOLDER }).click();
  const readme = app.getByRole('button', { name: 'Tidepool, README.md' });
  await readme.waitFor();

  await getButton(page, 'Revoke access').click();
  await readme.click();

  await expect(app.getByRole('heading', { name: 'Access lost' })).toBeVisible();
});
