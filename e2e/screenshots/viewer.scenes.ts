import { getButton, openDocument, openFolder } from '../app';
import { test } from './fixture';
import {
  deleteFile,
  failRequests,
  goBack,
  goOffline,
  readDocument,
  revokeAccess,
  scrollToEnd,
  setCloudOnly,
  stallRequests,
} from './steps';

const SAMPLE_PAGES = {
  readme: 'README.md',
  tabs: 'guides/index.mdx',
  accordions: 'guides/authentication.mdx',
  components: 'guides/rate-limits.mdx',
  containers: 'guides/rollbacks.md',
  diagram: 'guides/alerts/webhooks.mdx',
  fields: 'api/readings.mdx',
  maths: 'reference/tide-model.md',
  lists: 'operations/field-checklist.md',
  scripts: 'operations/translations.md',
};

const UNUSUAL_FILES = {
  'empty.md': '',
  'large.md': 'A line of a long log.\n'.repeat(100_000),
  'broken.md':
    '```mermaid\nflowchart LR\n  A -->\n```\n\n$$\n\\frac{1}{\n$$\n\n![Wiring](wiring.png)\n\n[Next](next.md)',
};

test('documents', async ({ page, capture }) => {
  await openFolder(page);
  for (const [name, relPath] of Object.entries(SAMPLE_PAGES)) {
    await readDocument(page, relPath);
    await capture(`document-${name}`);
    await goBack(page);
  }
});

test('viewer controls', async ({ page, capture }) => {
  await openFolder(page);
  await readDocument(page, 'guides/deploying.mdx');
  await capture('viewer');
  for (const [name, label] of [
    ['drawer', 'Show files'],
    ['outline', 'Outline'],
  ]) {
    // A wide screen shows these as panes.
    if (await getButton(page, label).isVisible()) {
      await getButton(page, label).click();
      await capture(`viewer-${name}`);
      await page.keyboard.press('Escape');
    }
  }
  await getButton(page, 'Find in page').click();
  await page.getByLabel('Find on this page').fill('deploy');
  await capture('viewer-find');
  await getButton(page, 'Done').click();
  await page.getByRole('radio', { name: 'Source' }).click();
  await page.getByLabel(/^Line 7:/).click({ delay: 700 });
  await page.getByLabel(/^Line 8:/).click();
  await capture('viewer-source-selection');
  await getButton(page, 'Cancel selection').click();
  await page.getByRole('radio', { name: 'Rendered' }).click();
  await scrollToEnd(page);
  await capture('viewer-end');
});

test('zoom and external link', async ({ page, capture }) => {
  await openFolder(page);
  await readDocument(page, 'guides/alerts/webhooks.mdx');
  await getButton(page, /^Diagram/).click();
  await capture('viewer-zoom');
  await getButton(page, 'Close').click();
  await goBack(page);
  await readDocument(page, 'README.md');
  await scrollToEnd(page);
  await page.getByRole('link', { name: 'the Modbus protocol' }).click();
  await capture('viewer-external-link');
});

test('unusual files', async ({ page, capture }) => {
  await openFolder(page, { files: UNUSUAL_FILES });
  for (const relPath of Object.keys(UNUSUAL_FILES)) {
    await openDocument(page, relPath);
    await page.getByLabel('Opening document').waitFor({ state: 'hidden' });
    await capture(`viewer-${relPath.replace('.md', '')}`);
    await goBack(page);
  }
});

test('read errors', async ({ page, capture }) => {
  async function captureDocument(name: string, relPath: string) {
    await openDocument(page, relPath);
    await capture(`viewer-${name}`);
    await goBack(page);
  }
  await openFolder(page);
  await deleteFile(page, 'CHANGELOG.md');
  await captureDocument('file-missing', 'CHANGELOG.md');
  await setCloudOnly(page, 'guides/rollbacks.md');
  await goOffline(page);
  await captureDocument('offline', 'guides/rollbacks.md');
  await page.route('/directories/read?*', route =>
    route.fulfill({ body: Buffer.from('\ufeffText', 'utf16le') }),
  );
  await captureDocument('encoding', 'guides/index.mdx');
  await failRequests(page, 'read');
  await captureDocument('read-failed', 'guides/deploying.mdx');
  await stallRequests(page, 'read');
  await captureDocument('loading', 'guides/authentication.mdx');
  await revokeAccess(page);
  await captureDocument('access-lost', 'README.md');
});
