import { expect, test } from '@playwright/test';
import { getButton, openDocument, openFolder, SAMPLE_FOLDER } from './app';
import { dragTouches } from './touch';

test.use({ hasTouch: true, isMobile: true });

test('a swipe on a folder offers to remove it', async ({ page }) => {
  await openFolder(page);
  await getButton(page, 'Back').tap();
  const card = getButton(page, new RegExp(`^${SAMPLE_FOLDER},`));
  const y = (await card.boundingBox()).y + 30;

  await dragTouches(page, [
    { x: 330, y },
    { x: 120, y },
  ]);
  await getButton(page, `Remove ${SAMPLE_FOLDER}`).tap();
  await getButton(page, 'Remove').tap();

  await expect(page.getByText('No folders yet')).toBeVisible();
});

test('a drag down closes a sheet', async ({ page }) => {
  await openFolder(page);
  await openDocument(page, 'guides/deploying.mdx');
  await getButton(page, 'Outline').tap();
  const title = page.getByRole('heading', { name: 'On this page' });
  // A trial tap waits until the sheet is at rest.
  await title.tap({ trial: true });
  const handleY = (await title.boundingBox()).y - 20;

  await dragTouches(page, [
    { x: 195, y: handleY },
    { x: 195, y: 840 },
  ]);

  await expect(page.getByRole('dialog')).toBeHidden();
});

test('a pinch enlarges a diagram on the full screen', async ({ page }) => {
  await openFolder(page);
  await openDocument(page, 'guides/alerts/webhooks.mdx');
  await getButton(page, /^Diagram/).tap();
  await expect(getButton(page, 'Zoom out')).toBeDisabled();

  await dragTouches(
    page,
    [
      { x: 170, y: 420 },
      { x: 70, y: 420 },
    ],
    [
      { x: 220, y: 420 },
      { x: 320, y: 420 },
    ],
  );

  await expect(getButton(page, 'Zoom out')).toBeEnabled();
});
