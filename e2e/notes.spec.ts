import { expect, test, type Page } from '@playwright/test';
import {
  getButton,
  openDocument,
  openFolder,
  rescanFolder,
  writeFiles,
} from './app';

const guide =
  '# Pumps\n\nPrime the pump\nbefore each start.\n\nDrain it in winter.\n';

async function openEditor(page: Page, text: string | RegExp) {
  await page.getByText(text).click({ delay: 700 });
  await getButton(page, 'Add note').click();
}

async function addNote(page: Page, text: string, body: string) {
  await openEditor(page, text);
  await page.getByRole('textbox', { name: 'Note' }).fill(body);
  await getButton(page, 'Save').click();
  await expect(page.getByRole('dialog')).toBeHidden();
}

test('a shared report is imported against edited files on another device', async ({
  page,
  context,
}) => {
  await openFolder(page, { files: { 'pumps.md': guide } });
  await openDocument(page, 'pumps.md');
  await addNote(page, 'Prime the pump', 'How?');
  await addNote(page, 'Drain it in winter.', 'Say *which* valve.');
  await getButton(page, 'Notes').click();
  await getButton(page, 'Share report').click();
  await getButton(page, 'Share').click();
  const report = await page.waitForFunction(
    () => window.deviceControls.getSharedReport()?.text,
  );
  const reportText = (await report.jsonValue())!;

  const desk = await (await context.browser()!.newContext()).newPage();
  await openFolder(desk, { files: { 'pumps.md': guide } });
  await writeFiles(desk, {
    'pumps.md': `Intro.\n\n${guide.replace('winter', 'autumn')}`,
  });
  await rescanFolder(desk);
  await getButton(desk, 'Notes').click();
  const fileChooser = desk.waitForEvent('filechooser');
  await getButton(desk, 'Import report').click();
  await (
    await fileChooser
  ).setFiles({
    name: 'report.md',
    mimeType: 'text/markdown',
    buffer: Buffer.from(reportText),
  });

  await expect(getButton(desk, 'L5-L6, Open: How?')).toBeVisible();
  await expect(getButton(desk, 'L6, Stale: Say *which* valve.')).toBeVisible();
  await desk.context().close();
});

test('Save stays reachable below a long list of words on a small phone', async ({
  page,
}) => {
  await page.setViewportSize({ width: 320, height: 568 });
  await openFolder(page, {
    files: { 'pumps.md': `Start ${'valve '.repeat(60)}` },
  });
  await openDocument(page, 'pumps.md');
  await openEditor(page, /^Start valve/);
  await getButton(page, 'Narrow quote').click();
  await expect(getButton(page, 'Save')).not.toBeInViewport();

  await getButton(page, 'Start').hover();
  await page.mouse.wheel(0, 2000);

  await expect(getButton(page, 'Save')).toBeInViewport();
});
