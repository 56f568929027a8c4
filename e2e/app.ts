import { expect, type Page } from '@playwright/test';

export const SAMPLE_FOLDER = 'tidepool-docs';

/** The button of the visible screen. Screens lower in the stack stay in the page. */
export function getButton(page: Page, name: string | RegExp) {
  return page.getByRole('button', { name, exact: true });
}

/** Adds or replaces files of the sample folder, in memory. */
export async function writeFiles(page: Page, files: Record<string, string>) {
  await page.evaluate(
    ([folderName, entries]) =>
      entries.forEach(([relPath, text]) =>
        window.deviceControls.writeFile(`${folderName}/${relPath}`, text),
      ),
    [SAMPLE_FOLDER, Object.entries(files)] as const,
  );
}

export async function waitForSync(page: Page) {
  await expect(
    page.getByRole('searchbox', { name: 'Go to file' }),
  ).toBeVisible();
  await expect(
    page.getByRole('progressbar', { name: /Scanning|Indexing/ }),
  ).toBeHidden({ timeout: 100_000 });
}

/** Launches the app and picks a folder. `files` are added to the sample folder first. */
export async function openFolder(
  page: Page,
  { name = SAMPLE_FOLDER, files = {} } = {},
) {
  await page.goto('/app.html');
  await getButton(page, 'Open folder').waitFor();
  await writeFiles(page, files);
  await getButton(page, 'Open folder').click();
  await getButton(page, name).click();
  await waitForSync(page);
}

/** Opens a document from the Folder Browser, through "Go to file". */
export async function openDocument(page: Page, relPath: string) {
  const field = page.getByRole('searchbox', { name: 'Go to file' });
  await field.fill(relPath);
  await field.press('Enter');
}

/** Launches the app and opens `text` as the document "subject.md". */
export async function openText(page: Page, text: string) {
  await openFolder(page, { files: { 'subject.md': text } });
  await openDocument(page, 'subject.md');
  await page.getByLabel('Rendered document').waitFor();
}

/** Rescans from the Folder Browser. */
export async function rescanFolder(page: Page) {
  await getButton(page, 'Folder options').click();
  await getButton(page, 'Rescan').click();
  await waitForSync(page);
}

/** Adds a note to the passage that shows `text`, in the Viewer. */
export async function addNote(page: Page, text: string, body: string) {
  await page.getByText(text).click({ delay: 700 });
  await getButton(page, 'Add note').click();
  await page.getByRole('textbox', { name: 'Note' }).fill(body);
  await getButton(page, 'Save').click();
  await expect(page.getByRole('dialog')).toBeHidden();
}
