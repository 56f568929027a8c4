import { expect, test, type Page } from '@playwright/test';
import { getButton, openDocument, openFolder, openText } from './app';

const FENCE = '```';

function createDiagram(body: string) {
  return `${FENCE}mermaid\n${body}\n${FENCE}`;
}

function getFormula(page: Page, source: string) {
  return page.getByRole('img', { name: source, exact: true });
}

/** Holds the sandbox page back until the returned function is called. */
async function delaySandbox(page: Page) {
  let release = () => {};
  const released = new Promise<void>(resolve => (release = resolve));
  await page.route('**/sandbox*.html', async route => {
    await released;
    await route.continue();
  });
  return release;
}

test('GFM, a diagram and a formula render offline', async ({
  page,
  baseURL,
}) => {
  // The preview's own server stands for the app's bundled assets.
  const externalUrls: string[] = [];
  await page.route(
    url => url.origin !== baseURL,
    route => {
      externalUrls.push(route.request().url());
      return route.abort('internetdisconnected');
    },
  );
  const blocks = [
    '| Plan | Burst |\n| - | - |\n| Starter | 10 |',
    '- [x] Prime the pump',
    'Hot water[^1].',
    '> [!WARNING]\n> Mind the valve.',
    createDiagram('flowchart LR\n  Request --> Bucket'),
    '$$E=mc^2$$',
    '[^1]: In kelvin.',
  ];
  await openFolder(page, { files: { 'subject.md': blocks.join('\n\n') } });
  await page.evaluate(() => window.deviceControls.setOnline(false));
  await openDocument(page, 'subject.md');

  await expect(page.getByText('Starter', { exact: true })).toBeVisible();
  await expect(page.getByRole('checkbox')).toBeChecked();
  await expect(page.getByText('In kelvin.')).toBeVisible();
  await expect(page.getByText('Warning', { exact: true })).toBeVisible();
  await expect(getButton(page, 'Diagram: Request, Bucket')).toBeVisible();
  await expect(getFormula(page, 'E=mc^2').locator('text')).toHaveText([
    ...'E=mc2',
  ]);
  expect(externalUrls).toEqual([]);
});

test('a page with 300 formulas scrolls with one sandbox', async ({ page }) => {
  const sources = Array.from({ length: 300 }, (_, index) => `x_{${index}}`);
  let frameCount = 0;
  page.on('frameattached', () => (frameCount += 1));
  await openText(
    page,
    sources
      .map((source, index) =>
        index % 3 ? `Let $${source}$ hold.` : `$$${source}$$`,
      )
      .join('\n\n'),
  );
  await expect(getFormula(page, sources[0])).toBeVisible();

  await page.mouse.move(200, 400);
  await expect(async () => {
    await page.mouse.wheel(0, 900);
    await expect(getFormula(page, sources[299])).toBeInViewport({
      timeout: 200,
    });
  }).toPass({ intervals: [0] });

  expect(frameCount).toBe(1);
  expect(await page.getByRole('img', { name: /^x_/ }).count()).toBeLessThan(
    100,
  );
});

test('an invalid block shows its error, and the others still render', async ({
  page,
}) => {
  await openText(
    page,
    `${createDiagram('flowchart LR\n  A[Open --> B')}\n\n$$a^2$$`,
  );

  await expect(page.getByText(/^Line 2: Unclosed node label/)).toBeVisible();
  await expect(page.getByText('A[Open --> B')).toBeVisible();
  await expect(getFormula(page, 'a^2')).toBeVisible();
});

test('the text being read stays still when a diagram above it arrives', async ({
  page,
}) => {
  const releaseSandbox = await delaySandbox(page);
  const paragraphs = Array.from({ length: 60 }, (_, index) => `Step ${index}.`);
  const diagram = createDiagram('flowchart TB\n  A --> B --> C --> D --> E');
  await openText(page, [diagram, ...paragraphs].join('\n\n'));
  const placeholder = page.getByRole('progressbar', {
    name: 'Drawing diagram',
  });
  await expect(placeholder).toBeVisible();
  await page.mouse.move(200, 400);
  await page.mouse.wheel(0, 240);
  await expect(placeholder).not.toBeInViewport();
  const getTop = async () => (await page.getByText('Step 8.').boundingBox())?.y;
  const expectedTop = await getTop();

  releaseSandbox();
  await expect(getButton(page, /^Diagram/)).toBeAttached();

  await expect.poll(getTop).toBeCloseTo(expectedTop, -0.5);
});

test('a diagram opens on the full screen, where it zooms and pans', async ({
  page,
}) => {
  await openText(page, createDiagram('flowchart LR\n  Request --> Bucket'));
  await getButton(page, /^Diagram/).click();
  const label = page.getByRole('img', { name: 'Diagram' }).getByText('Request');
  const fitted = await label.boundingBox();

  await getButton(page, 'Zoom in').click();
  await expect
    .poll(async () => (await label.boundingBox()).width / fitted.width)
    .toBeCloseTo(1.5, 1);

  const zoomed = await label.boundingBox();
  await page.mouse.move(150, 400);
  await page.mouse.down();
  await page.mouse.move(230, 400, { steps: 8 });
  await page.mouse.up();
  await expect
    .poll(async () => (await label.boundingBox()).x)
    .toBeGreaterThan(zoomed.x + 30);
});

test('a diagram on the full screen follows a change of theme', async ({
  page,
}) => {
  await openText(page, createDiagram('flowchart LR\n  Request --> Bucket'));
  await getButton(page, /^Diagram/).click();
  const label = page.getByRole('img', { name: 'Diagram' }).getByText('Request');
  const lightFill = await label.evaluate(node => getComputedStyle(node).fill);

  await page.emulateMedia({ colorScheme: 'dark' });

  await expect(label).not.toHaveCSS('fill', lightFill);
});
