import path from 'node:path';
import { test as base, expect, type Page } from '@playwright/test';
import { getButton } from '../app';

const OUTPUT_DIRECTORY = path.join(__dirname, '..', '..', 'screenshots');
/** Longer than a sheet's animation, which runs in JavaScript. */
const SETTLE_DELAY_MS = 500;

/**
 * Approximates the system font scale, which a browser lacks. Documents are
 * scaled by the text size setting, and headers and segments limit their own scale.
 */
const LARGE_FONT_CSS = `
  body { text-size-adjust: 200%; }
  [role='radio'], [data-testid='header'] { text-size-adjust: 130%; }
  [aria-label='Rendered document'], [aria-label='Source text'], svg { text-size-adjust: 100%; }
`;

export interface VariantOptions {
  insets: { top?: number; right?: number; bottom?: number; left?: number };
  hasLargeText: boolean;
}

interface SceneFixtures {
  /** Saves screenshots/VARIANT/NAME-light.png and NAME-dark.png. */
  capture: (name: string) => Promise<void>;
}

async function enlargeText(page: Page) {
  await page.addInitScript(css => {
    const sheet = new CSSStyleSheet();
    sheet.replaceSync(css);
    document.adoptedStyleSheets.push(sheet);
  }, LARGE_FONT_CSS);
  await page.goto('/app.html');
  await getButton(page, 'Settings').click();
  await getButton(page, 'Larger text').click({ clickCount: 10, delay: 50 });
  await expect(page.getByText('200%')).toBeVisible();
}

export const test = base.extend<VariantOptions & SceneFixtures>({
  insets: [{}, { option: true }],
  hasLargeText: [false, { option: true }],
  capture: async ({ page, insets, hasLargeText }, runScene, { project }) => {
    const session = await page.context().newCDPSession(page);
    await session.send('Emulation.setSafeAreaInsetsOverride', { insets });
    if (hasLargeText) {
      await enlargeText(page);
    }
    await runScene(async name => {
      // A touch screen has no hover state.
      await page.mouse.move(0, 0);
      for (const colorScheme of ['dark', 'light'] as const) {
        await page.emulateMedia({ colorScheme });
        await page.waitForTimeout(SETTLE_DELAY_MS);
        await expect(page.getByLabel(/^(Drawing |Loading image)/)).toHaveCount(
          0,
        );
        await page.screenshot({
          path: path.join(
            OUTPUT_DIRECTORY,
            project.name,
            `${name}-${colorScheme}.png`,
          ),
        });
      }
    });
  },
});
