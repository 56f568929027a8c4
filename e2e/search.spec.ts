import { expect, test, type Page } from '@playwright/test';
import { getButton, openFolder } from './app';

async function openSearch(
  page: Page,
  files: Record<string, string>,
  query: string,
) {
  await openFolder(page, { files });
  await getButton(page, 'Search').click();
  await expect(page.getByLabel('Search this folder')).toBeFocused();
  await page.keyboard.type(query);
}

test('a result scrolls the Viewer to line 40', async ({ page }) => {
  const paragraphs = `${'Filler text. '.repeat(20)}\n\n`.repeat(19);
  const text = `${paragraphs}\nWe deploy at dawn.\n\n${paragraphs}`;
  await openSearch(page, { 'guide.md': text }, 'deploy at dawn');

  await getButton(page, 'guide.md, line 40: We deploy at dawn.').click();

  await expect(
    page.getByLabel('Rendered document').getByText('We deploy at dawn.'),
  ).toBeInViewport();
});

test('Back returns to the same results and scroll position', async ({
  page,
}) => {
  await openSearch(
    page,
    { 'guide.md': 'A kerosene lamp\n\n'.repeat(200) },
    'kerosene',
  );
  await expect(page.getByText('200 matches in 1 file')).toBeVisible();
  await page.mouse.move(200, 400);
  await page.mouse.wheel(0, 3000);
  const result = getButton(page, /^guide\.md, line 135:/);
  await expect(result).toBeInViewport({ ratio: 1 });
  await result.hover();
  const expectedBox = await result.boundingBox();
  await result.click();
  await page.getByLabel('Rendered document').waitFor();

  await getButton(page, 'Back').click();

  await expect(result).toBeInViewport();
  expect(await result.boundingBox()).toEqual(expectedBox);
});
