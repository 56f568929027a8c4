import { expect, test, type Page } from '@playwright/test';
import { getButton, openDocument, openText } from './app';

function getText(page: Page, text: string) {
  return page.getByText(text, { exact: true });
}

test.use({ viewport: { width: 360, height: 900 } });

test('only a wide table scrolls, and its chunks stay aligned', async ({
  page,
}) => {
  const createRow = (rowName: string) =>
    `|${Array.from({ length: 12 }, (_, index) => ` ${rowName}c${index} |`).join('')}`;
  const rows = Array.from({ length: 40 }, (_, index) => createRow(`r${index}`));
  await openText(
    page,
    ['Intro', '', createRow('h'), `|${' - |'.repeat(12)}`, ...rows].join('\n'),
  );
  const getLeft = async (text: string) =>
    (await getText(page, text).boundingBox())!.x;
  const introLeft = await getLeft('Intro');
  const columnLeft = await getLeft('r1c3');

  await getText(page, 'r1c1').hover();
  await page.mouse.wheel(150, 0);

  await expect.poll(() => getLeft('r1c3')).toBe(columnLeft - 150);
  await expect.poll(() => getLeft('r14c3')).toBe(columnLeft - 150);
  expect(await getLeft('Intro')).toBe(introLeft);
});

test('a word in a table cell is not broken', async ({ page }) => {
  const words = ['Name', 'Community', 'WWW', 'Maximum', 'Мощность'];
  await openText(
    page,
    `| ${words.join(' | ')} | i |\n|${' - |'.repeat(words.length + 1)}`,
  );
  const { height } = (await getText(page, 'i').boundingBox())!;
  for (const word of words) {
    expect((await getText(page, word).boundingBox())!.height).toBe(height);
  }
});

test('the marker of a stored note is beside its code line', async ({
  page,
}) => {
  const lines = Array.from({ length: 12 }, (_, index) => `line${index}`);
  await openText(page, ['```', ...lines, '```'].join('\n'));
  await getText(page, 'line9').click({ delay: 700 });
  await getButton(page, 'Add note').click();
  await page.getByRole('textbox').fill('Check this');
  await getButton(page, 'Save').click();
  await expect(page.getByRole('textbox')).toBeHidden();
  await getButton(page, 'Back').click();
  await openDocument(page, 'subject.md');

  const { y } = (await getText(page, 'line9').boundingBox())!;
  const marker = getButton(page, 'Note on L11');
  await expect.poll(async () => (await marker.boundingBox())?.y).toBe(y);
});
