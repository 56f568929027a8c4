import {
  addNote,
  getButton,
  openFolder,
  rescanFolder,
  SAMPLE_FOLDER,
} from '../app';
import { test } from './fixture';
import {
  failDatabaseWrites,
  failRequests,
  goBack,
  readDocument,
  revokeAccess,
  setCloudOnly,
  stallRequests,
} from './steps';

test('first launch', async ({ page, capture }) => {
  await page.goto('/app.html');
  await page.getByText('No folders yet').waitFor();
  await capture('library-empty');

  await page.context().route('**/*.wasm', route => route.abort());
  await page.reload();
  await getButton(page, 'Retry').waitFor();
  await capture('library-failed');
});

test('library and folder', async ({ page, capture }) => {
  await openFolder(page);
  await getButton(page, /^guides,/).click();
  await readDocument(page, 'guides/deploying.mdx');
  await addNote(page, 'Each deploy keeps', 'It keeps ten on the Coast plan.');
  await goBack(page);
  await page.getByRole('searchbox').fill('al');
  await capture('folder-go-to-file');
  await page.getByRole('searchbox').fill('tsunami');
  await capture('folder-go-to-file-empty');
  await getButton(page, 'Clear').click();
  await setCloudOnly(page, 'guides/rollbacks.md');
  await rescanFolder(page);
  await capture('folder');
  await getButton(page, 'Folder options').click();
  await capture('folder-options');
  await getButton(page, 'Done').click();

  await goBack(page);
  await capture('library');
  const card = getButton(page, new RegExp(`^${SAMPLE_FOLDER},`));
  await card.click({ delay: 700 });
  await capture('library-remove');
  await getButton(page, 'Cancel').click();

  await revokeAccess(page);
  await card.click();
  await capture('folder-access-lost');
  await getButton(page, 'Notes').click();
  await capture('notes-access-lost');
  await goBack(page);
  await goBack(page);
  await capture('library-access-lost');
});

test('first scan', async ({ page, capture }) => {
  await page.goto('/app.html');
  await failRequests(page, 'list');
  await getButton(page, 'Open folder').click();
  await getButton(page, SAMPLE_FOLDER).click();
  await page.getByText('Folder could not be scanned').waitFor();
  await capture('folder-failed');

  await page.route('/directories/list?*', route => route.fulfill({ json: [] }));
  await getButton(page, 'Retry').click();
  await page.getByText('No documents here').waitFor();
  await capture('folder-empty');

  await stallRequests(page, 'list');
  await getButton(page, 'Rescan').click();
  await capture('folder-scanning');
});

test('indexing', async ({ page, capture }) => {
  await page.goto('/app.html');
  await stallRequests(page, 'read');
  await getButton(page, 'Open folder').click();
  await getButton(page, SAMPLE_FOLDER).click();
  await page.getByText('Indexing for search').waitFor();
  await capture('folder-indexing');
  await getButton(page, 'Search').click();
  await page.getByRole('searchbox').fill('deploy');
  await capture('search-indexing');
});

test('failed rescan', async ({ page, capture }) => {
  await openFolder(page);
  await failRequests(page, 'list');
  await rescanFolder(page);
  await capture('folder-rescan-failed');
});

test('settings', async ({ page, capture }) => {
  await page.goto('/app.html');
  await getButton(page, 'Settings').click();
  await capture('settings');
  await getButton(page, 'Open-source licences').click();
  await capture('licences');
  await getButton(page, /^Arimo/).click();
  await capture('licence-text');
  await goBack(page);
  await failDatabaseWrites(page);
  await page.getByRole('switch').click();
  await capture('settings-save-failed');
});
