import { screen, waitFor } from '@testing-library/react-native';
import { getLibrary, pressButton } from '../../test/renderApp';
import { openViewer, selectMode } from '../../test/viewer';

function countElements(element) {
  return element.children.reduce(
    (count, child) =>
      count + (typeof child === 'string' ? 0 : countElements(child)),
    1,
  );
}

/** Counts the list's views once parsing has ended, and FlashList has filled its buffer. */
async function countMountedViews(label) {
  let previousCount;
  return waitFor(
    () => {
      expect(getLibrary().queryClient.isFetching()).toBe(0);
      const count = countElements(screen.getByLabelText(label));
      const isStable = count === previousCount;
      previousCount = count;
      expect(isStable).toBe(true);
      return count;
    },
    { interval: 250, timeout: 50_000 },
  );
}

async function countViewsInBothModes() {
  await selectMode('Rendered');
  const rendered = await countMountedViews('Rendered document');
  await selectMode('Source');
  return { rendered, source: await countMountedViews('Source text') };
}

async function expectNoMoreViews(smallText, largeText) {
  await openViewer({
    'a.md': smallText,
    'b.md': largeText,
  });
  const smallCounts = await countViewsInBothModes();

  await pressButton('Next document');
  const largeCounts = await countViewsInBothModes();

  expect(largeCounts.rendered).toBeLessThanOrEqual(smallCounts.rendered);
  expect(largeCounts.source).toBeLessThanOrEqual(smallCounts.source);
}

const WORDS = 'Check the pressure before opening the valve';

test.each([
  ['paragraphs', '', `${WORDS}\n\n`],
  ['one list', '', `- ${WORDS}\n`],
  ['one table', '| Step |\n| - |\n', `| ${WORDS} |\n`],
  ['one fence', '```\n', `${WORDS}\n`],
])(
  '1 MB of %s mounts no more views than 20 KB, in both modes',
  async (_, prefix, unit) => {
    const createText = size => prefix + unit.repeat(size / unit.length);
    await expectNoMoreViews(createText(20_000), createText(1_000_000));
  },
);

test('a line of 1 MB mounts no more views than one of 100 KB', async () => {
  await expectNoMoreViews('word '.repeat(20_000), 'word '.repeat(200_000));
});

test('a document that starts with a very long line shows its text', async () => {
  await openViewer({ 'a.md': `Start ${'word '.repeat(50_000)}` });

  expect(await screen.findByText(/^Start word/)).toBeOnTheScreen();
});
