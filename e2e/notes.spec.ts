import { expect, test } from '@playwright/test';
import { getButton, openDocument, openFolder } from './app';

test('Save stays reachable below a long list of words on a small phone', async ({
  page,
}) => {
  await page.setViewportSize({ width: 320, height: 568 });
  await openFolder(page, {
    files: { 'pumps.md': `Start ${'valve '.repeat(60)}` },
  });
  await openDocument(page, 'pumps.md');
  await page.getByText(/^Start valve/).click({ delay: 700 });
  await getButton(page, 'Add note').click();
  await getButton(page, 'Narrow quote').click();
  await expect(getButton(page, 'Save')).not.toBeInViewport();

  await getButton(page, 'Start').hover();
  await page.mouse.wheel(0, 2000);

  await expect(getButton(page, 'Save')).toBeInViewport();
});
