import { expect, test } from '@playwright/test';
import { getButton, openFolder, SAMPLE_FOLDER } from './app';

const CARD_NAME = new RegExp(`^${SAMPLE_FOLDER},`);

async function dragFolderCard(page) {
  await openFolder(page);
  await getButton(page, 'Back').click();
  await getButton(page, CARD_NAME).hover({
    position: { x: 320, y: 30 },
  });
  const { y } = await getButton(page, CARD_NAME).boundingBox();

  await page.mouse.down();
  await page.mouse.move(120, y + 30, { steps: 12 });
  await page.mouse.up();
}

test('a mouse drag on a folder offers to remove it, and does not open it', async ({
  page,
}) => {
  await dragFolderCard(page);

  await getButton(page, `Remove ${SAMPLE_FOLDER}`).click();

  await expect(page.getByRole('alertdialog')).toContainText(
    'Your files stay where they are.',
  );
});

test('a folder opens after its removal is cancelled', async ({ page }) => {
  await dragFolderCard(page);
  await getButton(page, `Remove ${SAMPLE_FOLDER}`).click();
  await getButton(page, 'Cancel').click();

  await getButton(page, CARD_NAME).click();

  await expect(getButton(page, 'Folder options')).toBeVisible();
});
