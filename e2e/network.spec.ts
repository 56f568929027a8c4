import { expect, type Page } from '@playwright/test';
import {
  addNote,
  getButton,
  openDocument,
  openFolder,
  rescanFolder,
} from './app';
import { test } from './loopbackServer';
import { createRemoteDocuments } from './remoteDocuments';

// Every row of a document is mounted at this height, so each reference is drawn.
test.use({ viewport: { width: 390, height: 6000 } });

/**
 * Records the app's requests to other origins. The sandbox frame is left to the
 * server, since Chromium also reports the requests that its policy blocks.
 */
function recordExternalRequests(page: Page, baseUrl: string): string[] {
  const urls: string[] = [];
  page.on('request', request => {
    const url = request.url();
    const isFromApp = request.frame() === page.mainFrame();
    if (isFromApp && url.startsWith('http') && !url.startsWith(baseUrl)) {
      urls.push(url);
    }
  });
  return urls;
}

async function readDocument(page: Page, relPath: string) {
  await openDocument(page, relPath);
  await expect(page.getByText('End of page.')).toBeVisible();
  await expect(page.getByRole('progressbar', { name: /^Drawing/ })).toHaveCount(
    0,
  );
  if (relPath === 'markdown.md') {
    await expect(getButton(page, 'Local SVG')).toBeVisible();
  }
  await page.getByRole('radio', { name: 'Source' }).click();
  await expect(page.getByLabel(/^Line 1:/)).toBeVisible();
  await getButton(page, 'Back').click();
}

async function searchFolder(page: Page) {
  await getButton(page, 'Search').click();
  await page.getByLabel('Search this folder').fill('remote-inline');
  await getButton(page, /remote-inline/)
    .first()
    .click();
  await getButton(page, 'Back').click();
  await getButton(page, 'Back').click();
}

async function shareNote(page: Page, url: string) {
  await openDocument(page, 'markdown.md');
  await addNote(page, 'Annotated', `![a](${url}/body.png) <img src="${url}">`);
  await getButton(page, 'Notes').click();
  await getButton(page, 'Share report').click();
  await getButton(page, 'Share').click();
  await expect
    .poll(() => page.evaluate(() => window.deviceControls.getSharedReport()))
    .not.toBeNull();
}

async function visitSettings(page: Page) {
  await page.reload();
  await getButton(page, 'Settings').click();
  await getButton(page, /licences/i).click();
  await page.waitForLoadState('networkidle');
}

for (const colorScheme of ['light', 'dark'] as const) {
  test(`a tour of the app in the ${colorScheme} theme makes no request`, async ({
    page,
    baseURL,
    server,
  }) => {
    const externalUrls = recordExternalRequests(page, baseURL!);
    const files = createRemoteDocuments(server.url);
    await page.emulateMedia({ colorScheme });

    await openFolder(page, { files });
    for (const relPath of Object.keys(files).filter(path =>
      /\.mdx?$/.test(path),
    )) {
      await readDocument(page, relPath);
    }
    await rescanFolder(page);
    await searchFolder(page);
    await shareNote(page, server.url);
    await visitSettings(page);

    expect(externalUrls).toEqual([]);
    expect(server.connectionCount).toBe(0);
  });
}

for (const fileName of ['approved.png', 'approved.svg']) {
  test(`a tap on ${fileName} requests that image and nothing else`, async ({
    page,
    server,
  }) => {
    const text = `![Approved](${server.url}/${fileName})\n\n![Other](${server.url}/other.png)`;
    await openFolder(page, { files: { 'images.md': text } });
    await openDocument(page, 'images.md');

    await getButton(page, 'Load remote image').first().click();

    await expect(getButton(page, 'Approved')).toBeVisible();
    await expect(getButton(page, 'Load remote image')).toHaveCount(1);
    expect(new Set(server.requestPaths)).toEqual(new Set([`/${fileName}`]));
  });
}

test('an external link is requested only after its confirmation', async ({
  page,
  server,
}) => {
  await openFolder(page, {
    files: { 'link.md': `[Site](${server.url}/site)` },
  });
  await openDocument(page, 'link.md');
  await page.getByRole('link', { name: 'Site' }).click();
  await getButton(page, 'Cancel').click();
  await page.getByRole('link', { name: 'Site' }).click();
  await expect(getButton(page, 'Open')).toBeVisible();
  expect(server.connectionCount).toBe(0);

  await getButton(page, 'Open').click();

  await expect.poll(() => server.requestPaths).toContain('/site');
});
