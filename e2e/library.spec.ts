import { expect, test } from '@playwright/test';
import { getButton, openFolder, SAMPLE_FOLDER } from './app';

test('a swipe on a folder offers to remove it', async ({ page }) => {
  await openFolder(page);
  await getButton(page, 'Back').click();
  const card = getButton(page, new RegExp(`^${SAMPLE_FOLDER},`));
  await card.hover();
  const { y, height } = (await card.boundingBox())!;

  await page.mouse.down();
  await page.mouse.move(20, y + height / 2, { steps: 12 });
  await page.mouse.up();
  await getButton(page, `Remove ${SAMPLE_FOLDER}`).click();
  await getButton(page, 'Remove').click();

  await expect(page.getByText('No folders yet')).toBeVisible();
});
