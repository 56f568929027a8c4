import { expect } from '@playwright/test';
import { createSections } from '../test/generateText';
import { addNote, getButton, openDocument, openFolder } from './app';
import {
  importReport,
  openDesktopFolder,
  readSavedReport,
  restartOffline,
  test,
  writeDesktopFile,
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

async function importIntoGuide(desktopPage, report) {
  await openDesktopFolder(desktopPage, { 'pumps.md': GUIDE });
  await getButton(desktopPage, 'Notes').click();
  await importReport(desktopPage, report);
  await expect(getButton(desktopPage, /^L3-L4, Open: How/)).toBeVisible();
}

test('notes from the phone follow edits at the desk, offline', async ({
  page,
  desktopPage,
}) => {
  const report = await shareReportFromPhone(page);
  await restartOffline(desktopPage);
  await importIntoGuide(desktopPage, report);

  await writeDesktopFile(
    desktopPage,
    'pumps.md',
    `Intro.\n\n${GUIDE.replace('winter', 'autumn')}`,
  );
  await desktopPage.evaluate(() => dispatchEvent(new Event('focus')));

  await expect(getButton(desktopPage, /^L5-L6, Open: How/)).toBeVisible();
  await expect(
    getButton(desktopPage, 'L6, Stale: Say *which* valve.'),
  ).toBeVisible();
});

test('a report imported into an unchanged folder is saved with the same entries', async ({
  page,
  desktopPage,
}) => {
  const report = await shareReportFromPhone(page);
  await importIntoGuide(desktopPage, report);

  await getButton(desktopPage, 'Share report').click();
  await getButton(desktopPage, 'Save file').click();

  const removeHeading = text => text.slice(text.indexOf('\n'));
  await expect
    .poll(async () => removeHeading(await readSavedReport(desktopPage)))
    .toBe(removeHeading(report));
});

test('a stored folder and its diagrams open after an offline restart', async ({
  desktopPage,
}) => {
  await openDesktopFolder(desktopPage, {
    'flow.md': '```mermaid\nflowchart LR\n  Inlet --> Outlet\n```',
  });

  await restartOffline(desktopPage);
  await getButton(desktopPage, /^docs, 1 file/).click();
  await openDocument(desktopPage, 'flow.md');

  await expect(
    desktopPage.locator('svg text', { hasText: 'Outlet' }),
  ).toBeVisible();
});

test('a lapsed permission shows "Access lost"', async ({ desktopPage }) => {
  await openDesktopFolder(desktopPage, { 'pumps.md': GUIDE });

  await desktopPage.evaluate(() => {
    FileSystemHandle.prototype.queryPermission = async () => 'denied';
    dispatchEvent(new Event('focus'));
  });

  await expect(getButton(desktopPage, 'Choose folder again')).toBeVisible();
});

test('a second window waits, and takes over the library when the first closes', async ({
  desktopPage,
}) => {
  await openDesktopFolder(desktopPage, { 'pumps.md': GUIDE });
  const secondWindow = await desktopPage.context().newPage();
  await secondWindow.goto('/');
  await expect(
    secondWindow.getByText('Pilcrow is open in another window'),
  ).toBeVisible();

  await desktopPage.close();

  await expect(getButton(secondWindow, /^docs, 1 file/)).toBeVisible();
});

test('a browser without folder access gets a plain message', async ({
  desktopPage,
}) => {
  await desktopPage.addInitScript(() => delete window.showDirectoryPicker);

  await desktopPage.reload();

  await expect(
    desktopPage.getByText('This browser cannot open folders'),
  ).toBeVisible();
});

test('the keyboard opens a file, and copies the location of a clicked passage', async ({
  desktopPage,
}) => {
  await openDesktopFolder(desktopPage, { 'pumps.md': GUIDE });
  await desktopPage.keyboard.press('Control+p');
  await desktopPage.keyboard.type('pumps\n');

  await desktopPage.getByText('Drain it in winter.').click();
  await desktopPage.keyboard.press('y');

  await expect
    .poll(() => desktopPage.evaluate(() => navigator.clipboard.readText()))
    .toBe('pumps.md:6');
});

test('Page Down scrolls a document that was just opened', async ({
  desktopPage,
}) => {
  await openDesktopFolder(desktopPage, { 'long.md': createSections(40) });
  await openDocument(desktopPage, 'long.md');
  const firstParagraph = desktopPage.getByText('Body 1', { exact: true });
  await expect(firstParagraph).toBeInViewport();

  await desktopPage.keyboard.press('PageDown');

  await expect(firstParagraph).not.toBeInViewport();
});

test('the keyboard writes and saves a note', async ({ desktopPage }) => {
  await openDesktopFolder(desktopPage, { 'pumps.md': GUIDE });
  await openDocument(desktopPage, 'pumps.md');
  await desktopPage.getByText('Drain it in winter.').click();
  await desktopPage.keyboard.press('n');
  await expect(
    desktopPage.getByRole('textbox', { name: 'Note' }),
  ).toBeFocused();

  await desktopPage.keyboard.type('Which valve?');
  await desktopPage.keyboard.press('Control+Enter');

  await expect(getButton(desktopPage, 'Note on L6')).toBeVisible();
});
