import { expect, test, type Locator, type Page } from '@playwright/test';
import { createSections, joinLines } from '../test/generateText';
import { getButton, openDocument, openFolder, openText } from './app';

/** Rows of very different heights, so that the list's estimates are wrong. */
const UNEVEN_TEXT = joinLines(
  3000,
  number =>
    `## Section ${number}\n\nBody ${number} ${'word '.repeat((number * 37) % 90)}\n`,
);

function getList(page: Page) {
  return page.getByLabel(/^(Rendered document|Source text)$/);
}

function getHeading(page: Page, name: string) {
  return getList(page).getByRole('heading', { name, exact: true });
}

function getSourceLine(page: Page, line: number) {
  return page.getByLabel(new RegExp(`^Line ${line}:`));
}

function selectMode(page: Page, name: string) {
  return page.getByRole('radio', { name }).click();
}

async function findInPage(page: Page, query: string) {
  await getButton(page, 'Find in page').click();
  await page.getByLabel('Find on this page').fill(query);
}

/** Passes once `element` rests at most `maxDistance` below the top of the list. */
async function expectAtTop(page: Page, element: Locator, maxDistance = 70) {
  let previousDistance: number | undefined;
  await expect(async () => {
    const listBox = await getList(page).boundingBox();
    const box = await element.boundingBox({ timeout: 1000 });
    const distance = box.y - listBox.y;
    const hasMoved = distance !== previousDistance;
    previousDistance = distance;
    expect(hasMoved).toBe(false);
    expect(distance).toBeGreaterThanOrEqual(-1);
    expect(distance).toBeLessThanOrEqual(maxDistance);
  }).toPass({ intervals: [400], timeout: 30_000 });
}

/** Scrolls as a user would, until `element` is at the top of the list. */
async function scrollToElement(page: Page, element: Locator) {
  await getList(page).hover();
  await expect(async () => {
    await page.mouse.wheel(0, 400);
    await expect(element).toBeInViewport({ timeout: 200 });
  }).toPass({ intervals: [0] });
  await element.evaluate(node => node.scrollIntoView());
  await expectAtTop(page, element);
}

test('an anchor far down lands on its heading, and Back on the link', async ({
  page,
}) => {
  await openText(page, `[far](#section-2500)\n\n${UNEVEN_TEXT}`);

  await page.getByRole('link', { name: 'far' }).click();
  await expectAtTop(page, getHeading(page, 'Section 2500'));
  await getButton(page, 'Back').click();

  await expectAtTop(page, page.getByRole('link', { name: 'far' }));
});

for (const mode of ['Rendered', 'Source']) {
  test(`find lands on far lines in both directions in ${mode} mode`, async ({
    page,
  }) => {
    await openText(page, UNEVEN_TEXT);
    await selectMode(page, mode);

    for (const number of [2900, 17, 1500, 1502, 640]) {
      await findInPage(page, `Body ${number} `);
      const match = page.getByTestId('current-match');
      await expect(match).toHaveText(`Body ${number}`);
      await expectAtTop(page, match, 120);
    }
  });

  test(`find reaches the end of a 300,000-character line in ${mode} mode`, async ({
    page,
  }) => {
    await openText(page, `${'word '.repeat(60_000)}gasket`);
    await selectMode(page, mode);

    await findInPage(page, 'gasket');

    await expect(page.getByTestId('current-match')).toBeInViewport();
  });

  test(`find shows a match at the end of a tall paragraph in ${mode} mode`, async ({
    page,
  }) => {
    await openText(
      page,
      `${'word '.repeat(390)}gasket\n\n${createSections(20)}`,
    );
    await selectMode(page, mode);

    await findInPage(page, 'gasket');

    await expect(page.getByTestId('current-match')).toBeInViewport();
  });
}

for (const [name, prefix, getLine] of [
  ['fence', '```\n', (number: number) => `entry ${number};`],
  ['table', '| Step |\n| - |\n', (number: number) => `| entry ${number}; |`],
  ['list', '', (number: number) => `- entry ${number};`],
] as const) {
  test(`a jump lands on a line inside a 12,000-line ${name}`, async ({
    page,
  }) => {
    await openText(page, prefix + joinLines(12_000, getLine));

    await findInPage(page, 'entry 7777;');

    await expectAtTop(page, page.getByTestId('current-match'), 140);
  });
}

test('the find field keeps its focus when the list jumps to a match', async ({
  page,
}) => {
  await openText(page, UNEVEN_TEXT);

  await findInPage(page, 'Body 40 ');

  await expectAtTop(page, page.getByTestId('current-match'), 120);
  await expect(page.getByLabel('Find on this page')).toBeFocused();
});

test('a heading reports its level', async ({ page }) => {
  await openText(page, '### Valves');

  await expect(
    page.getByRole('heading', { name: 'Valves', level: 3 }),
  ).toBeVisible();
});

test('the toggle keeps the heading that the user scrolled to, both ways', async ({
  page,
}) => {
  await openText(page, UNEVEN_TEXT);
  await scrollToElement(page, getHeading(page, 'Section 12'));

  await selectMode(page, 'Source');
  await expectAtTop(page, getSourceLine(page, 45), 1);
  await scrollToElement(page, getSourceLine(page, 97));
  await selectMode(page, 'Rendered');

  await expectAtTop(page, getHeading(page, 'Section 25'));
});

test('the position survives rotation and a restart', async ({ page }) => {
  await openText(page, UNEVEN_TEXT);
  const heading = getHeading(page, 'Section 12');
  await scrollToElement(page, heading);

  await page.setViewportSize({ width: 844, height: 390 });
  await expectAtTop(page, heading);
  await page.setViewportSize({ width: 390, height: 844 });
  await expectAtTop(page, heading);
  await page.reload();
  await getButton(page, /Continue reading/).click();

  await expectAtTop(page, heading);
});

test('scrolling up from a far jump continues to the first line', async ({
  page,
}) => {
  await openText(
    page,
    joinLines(5000, number => `entry ${number};`),
  );
  await selectMode(page, 'Source');
  await findInPage(page, 'entry 4500;');
  await expectAtTop(page, getSourceLine(page, 4500), 80);
  await getList(page).hover();

  await expect(async () => {
    await page.mouse.wheel(0, -20_000);
    await expect(getSourceLine(page, 1)).toBeInViewport({ timeout: 500 });
  }).toPass({ timeout: 60_000 });
});

test('scrolling down reaches the last line, and the progress line fills', async ({
  page,
}) => {
  await openText(
    page,
    joinLines(5000, number => `entry ${number};`),
  );
  await selectMode(page, 'Source');
  await getList(page).hover();

  await expect(async () => {
    await page.mouse.wheel(0, 50_000);
    await expect(
      page.getByRole('progressbar', { name: 'Reading progress' }),
    ).toHaveAttribute('aria-valuenow', '100', { timeout: 500 });
  }).toPass({ timeout: 60_000 });

  await expect(getSourceLine(page, 5000)).toBeInViewport();
});

test('only the table scrolls when it has 12 columns on a screen 360 wide', async ({
  page,
}) => {
  const createRow = (prefix: string) =>
    `| ${joinLines(12, number => `${prefix} ${number} |`).replaceAll('\n', ' ')}`;
  await page.setViewportSize({ width: 360, height: 740 });
  await openText(
    page,
    `Above\n\n${createRow('Column')}\n${'| - '.repeat(12)}|\n${createRow('Value')}`,
  );
  const paragraphBox = await page.getByText('Above').boundingBox();

  await page.getByText('Value 2', { exact: true }).hover();
  await page.mouse.wheel(5000, 0);

  await expect(page.getByText('Value 12')).toBeInViewport({ ratio: 1 });
  expect(await page.getByText('Above').boundingBox()).toEqual(paragraphBox);
  await expect
    .poll(async () => {
      const [header, cell] = await Promise.all(
        ['Column 12', 'Value 12'].map(text =>
          page.getByText(text).boundingBox(),
        ),
      );
      return header.x - cell.x;
    })
    .toBe(0);
});

test('a swipe from the edge opens the drawer, and a swipe back closes it', async ({
  page,
}) => {
  async function swipe(startX: number, endX: number) {
    await page.mouse.move(startX, 500);
    await page.mouse.down();
    await page.mouse.move(endX, 500, { steps: 12 });
    await page.mouse.up();
  }
  await openText(page, 'Text');
  const currentFile = page.getByRole('button', { name: /subject\.md/ });

  await swipe(8, 300);
  await expect(currentFile).toBeInViewport({ ratio: 1 });
  await swipe(380, 40);

  await expect(currentFile).toBeHidden();
});

test('the outline opens at the current heading', async ({ page }) => {
  await openText(page, `[far](#section-150)\n\n${createSections(200)}`);
  await page.getByRole('link', { name: 'far' }).click();
  await expectAtTop(page, getHeading(page, 'Section 150'));

  await getButton(page, 'Outline').click();

  await expect(getButton(page, 'Section 150')).toBeInViewport();
});

test('a jump lands on a tall line among short ones', async ({ page }) => {
  const tallLine = `gasket ${'word '.repeat(190)}`;
  await openText(
    page,
    joinLines(600, number => (number === 400 ? tallLine : 'short')),
  );
  await selectMode(page, 'Source');

  await findInPage(page, 'gasket');

  await expectAtTop(page, getSourceLine(page, 400), 80);
});

test('an anchor stays on its heading while the diagrams around it render', async ({
  page,
}) => {
  const diagram = '```mermaid\nflowchart TD\nA --> B --> C --> D --> E\n```\n';
  const sections = joinLines(
    30,
    number => `## Section ${number}\n\n${diagram}`,
  );
  await openText(page, `[far](#section-20)\n\n${sections}`);

  await page.getByRole('link', { name: 'far' }).click();

  await expect(getButton(page, /^Diagram/).first()).toBeAttached();
  await expectAtTop(page, getHeading(page, 'Section 20'));
});

for (const [name, text] of [
  ['fence', `\`\`\`\n${'word '.repeat(40)}gasket\n\`\`\``],
  [
    'table',
    `${'| Heading '.repeat(12)}|\n${'| - '.repeat(12)}|\n${'| Value '.repeat(11)}| gasket |`,
  ],
]) {
  test(`find scrolls a wide ${name} sideways to the match`, async ({
    page,
  }) => {
    await openText(page, `${createSections(50)}\n${text}`);

    await findInPage(page, 'gasket');

    await expect(page.getByTestId('current-match')).toBeInViewport({
      ratio: 1,
    });
  });
}

test('after a link, the panes of a tablet show the current file and heading', async ({
  page,
}) => {
  const files = Object.fromEntries(
    Array.from({ length: 60 }, (_, index) => [`page-${index}.md`, 'Text']),
  );
  await page.setViewportSize({ width: 1180, height: 820 });
  await openFolder(page, {
    files: {
      ...files,
      'a.md': '[far](z.md#section-30)',
      'z.md': createSections(60),
    },
  });
  await openDocument(page, 'a.md');

  await page.getByRole('link', { name: 'far' }).click();

  await expect(getButton(page, /z\.md$/)).toBeInViewport({ ratio: 1 });
  await expect(getButton(page, 'Section 30')).toBeInViewport({ ratio: 1 });
  await expect(getButton(page, 'Section 27')).toBeInViewport({ ratio: 1 });
});
