import { expect } from '@playwright/test';
import { addNote, getButton, openDocument, openFolder } from './app';
import {
  importReport,
  openDeskFolder,
  readSavedReport,
  restartOffline,
  test,
  writeDeskFile,
} from './desktopFixture';

const GUIDE =
  '# Pumps\n\nPrime the `pump`\nbefore each start.\n\nDrain it in winter.\n';

async function shareReportFromPhone(page) {
  await openFolder(page, { files: { 'pumps.md': GUIDE } });
  await openDocument(page, 'pumps.md');
  await addNote(page, 'before each start', 'How?\n\n> Not a quote');
  await addNote(page, 'Drain it in winter.', 'Say *which* valve.');
  await getButton(page, 'Notes').click();
  await getButton(page, 'Share report').click();
  await getButton(page, 'Share').click();
  const report = await page.waitForFunction(
    () => window.deviceControls.getSharedReport()?.text,
  );
  return report.jsonValue();
}

async function importIntoGuide(desk, report) {
  await openDeskFolder(desk, { 'pumps.md': GUIDE });
  await getButton(desk, 'Notes').click();
  await importReport(desk, report);
  await expect(getButton(desk, /^L3-L4, Open: How/)).toBeVisible();
}

test('notes from the phone follow edits at the desk, offline', async ({
  page,
  desk,
}) => {
  const report = await shareReportFromPhone(page);
  await restartOffline(desk);
  await importIntoGuide(desk, report);

  await writeDeskFile(
    desk,
    'pumps.md',
    `Intro.\n\n${GUIDE.replace('winter', 'autumn')}`,
  );
  await desk.evaluate(() => dispatchEvent(new Event('focus')));

  await expect(getButton(desk, /^L5-L6, Open: How/)).toBeVisible();
  await expect(getButton(desk, 'L6, Stale: Say *which* valve.')).toBeVisible();
});

test('a report imported into an unchanged folder is saved with the same entries', async ({
  page,
  desk,
}) => {
  const report = await shareReportFromPhone(page);
  await importIntoGuide(desk, report);

  await getButton(desk, 'Share report').click();
  await getButton(desk, 'Save file').click();

  const removeHeading = text => text.slice(text.indexOf('\n'));
  await expect
    .poll(async () => removeHeading(await readSavedReport(desk)))
    .toBe(removeHeading(report));
});

test('a stored folder and its diagrams open after an offline restart', async ({
  desk,
}) => {
  await openDeskFolder(desk, {
    'flow.md': '```mermaid\nflowchart LR\n  Inlet --> Outlet\n```',
  });

  await restartOffline(desk);
  await getButton(desk, /^docs, 1 file/).click();
  await openDocument(desk, 'flow.md');

  await expect(desk.locator('svg text', { hasText: 'Outlet' })).toBeVisible();
});

test('a lapsed permission shows "Access lost"', async ({ desk }) => {
  await openDeskFolder(desk, { 'pumps.md': GUIDE });

  await desk.evaluate(() => {
    FileSystemHandle.prototype.queryPermission = async () => 'denied';
    dispatchEvent(new Event('focus'));
  });

  await expect(getButton(desk, 'Choose folder again')).toBeVisible();
});

test('a second window waits, and takes over the library when the first closes', async ({
  desk,
}) => {
  await openDeskFolder(desk, { 'pumps.md': GUIDE });
  const secondWindow = await desk.context().newPage();
  await secondWindow.goto('/');
  await expect(
    secondWindow.getByText('Pilcrow is open in another window'),
  ).toBeVisible();

  await desk.close();

  await expect(getButton(secondWindow, /^docs, 1 file/)).toBeVisible();
});

test('a browser without folder access gets a plain message', async ({
  desk,
}) => {
  await desk.addInitScript(() => delete window.showDirectoryPicker);

  await desk.reload();

  await expect(
    desk.getByText('This browser cannot open folders'),
  ).toBeVisible();
});

test('the keyboard opens a file, and copies the location of a clicked passage', async ({
  desk,
}) => {
  await openDeskFolder(desk, { 'pumps.md': GUIDE });
  await desk.keyboard.press('Control+p');
  await desk.keyboard.type('pumps\n');

  await desk.getByText('Drain it in winter.').click();
  await desk.keyboard.press('y');

  await expect
    .poll(() => desk.evaluate(() => navigator.clipboard.readText()))
    .toBe('pumps.md:6');
});
