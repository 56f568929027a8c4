import { fireEvent, screen, waitFor } from '@testing-library/react-native';
import { createSections, joinLines } from '../../test/generateText';
import { openFolder, pressButton } from '../../test/renderApp';
import {
  findSourceLine,
  installBackButton,
  openViewer,
  selectMode,
} from '../../test/viewer';

async function findInPage(query) {
  await pressButton('Find in page');
  await fireEvent.changeText(
    await screen.findByLabelText('Find on this page'),
    query,
  );
}

function waitForCurrentMatch(text) {
  return waitFor(() =>
    expect(screen.getByTestId('current-match')).toHaveTextContent(text),
  );
}

async function openSearchResult(files, query, line) {
  await openFolder(files);
  await pressButton('Search');
  await fireEvent.changeText(
    await screen.findByLabelText('Search this folder'),
    query,
  );
  await pressButton(new RegExp(`line ${line}\\b`, 'i'));
}

describe.each(['Rendered', 'Source'])('find in page in %s mode', mode => {
  async function openAndFind(query) {
    await openViewer({
      'a.md': `valve, Valve\n\n${createSections(30)}\nVALVE`,
    });
    await selectMode(mode);
    await findInPage(query);
  }

  test('it counts the matches and highlights the first', async () => {
    await openAndFind('valve');

    expect(await screen.findByText('1 of 3')).toBeOnTheScreen();
    await waitForCurrentMatch('valve');
  });

  test('Next moves within a line', async () => {
    await openAndFind('valve');
    await screen.findByText('1 of 3');

    await pressButton('Next match');

    expect(screen.getByText('2 of 3')).toBeOnTheScreen();
    await waitForCurrentMatch('Valve');
  });

  test('Previous wraps to the last match and scrolls to it', async () => {
    await openAndFind('valve');
    await screen.findByText('1 of 3');

    await pressButton('Previous match');

    expect(screen.getByText('3 of 3')).toBeOnTheScreen();
    await waitForCurrentMatch('VALVE');
  });

  test('a query is literal', async () => {
    await openAndFind('v.*e');

    expect(await screen.findByText('No matches')).toBeOnTheScreen();
    expect(screen.getByRole('button', { name: 'Next match' })).toBeDisabled();
  });
});

test('Rendered mode counts visible text only, and Source mode all of it', async () => {
  await openViewer({ 'a.md': 'A [pump](pump.md)' });
  await findInPage('pump');
  await screen.findByText('1 of 1');

  await selectMode('Source');

  expect(await screen.findByText('1 of 2')).toBeOnTheScreen();
});

test('a phrase matches across markup and a line break', async () => {
  await openViewer({ 'a.md': 'Open the **main**\nvalve.' });

  await findInPage('the main valve');

  expect(await screen.findByText('1 of 1')).toBeOnTheScreen();
});

test('the front-matter title and description are counted', async () => {
  await openViewer({
    'a.md': '---\ntitle: Pumps\ndescription: Two pumps\n---\nA pump',
  });

  await findInPage('pump');

  expect(await screen.findByText('1 of 3')).toBeOnTheScreen();
});

test('Next moves between the cells of a table row', async () => {
  await openViewer({ 'a.md': '| pump | Pump |\n| - | - |' });
  await findInPage('pump');
  await waitForCurrentMatch('pump');

  await pressButton('Next match');

  await waitForCurrentMatch('Pump');
});

test('a match in a partial is found', async () => {
  await openViewer({
    'a.mdx': "import Part from './_part.mdx'\n\n<Part />",
    '_part.mdx': `${createSections(30)}\nGasket`,
  });

  await findInPage('gasket');

  await waitForCurrentMatch('Gasket');
});

test('a match at the end of a very long source line is shown', async () => {
  await openViewer({ 'a.md': `${'word '.repeat(60_000)}Gasket` });
  await selectMode('Source');

  await findInPage('gasket');

  await waitForCurrentMatch('Gasket');
});

test("Android's Back closes the bar and removes the highlights", async () => {
  const pressBack = installBackButton();
  await openViewer({ 'a.md': 'A pump' });
  await findInPage('pump');
  await waitForCurrentMatch('pump');

  await pressBack();

  expect(screen.getByText('A pump')).toBeOnTheScreen();
  expect(screen.queryByLabelText('Find on this page')).toBeNull();
  expect(screen.queryByTestId(/match/)).toBeNull();
});

test('"Search folder" continues with the same query', async () => {
  await openViewer({ 'a.md': 'Text', 'b.md': 'A pump' });
  await findInPage('pump');

  await pressButton('Search folder');

  expect(await screen.findByLabelText('Search this folder')).toHaveDisplayValue(
    'pump',
  );
});

describe('a search result', () => {
  test('opens in Rendered mode with its own match as the current one', async () => {
    await openSearchResult({ 'a.md': 'One pump,\ntwo Pumps.' }, 'pump', 2);

    await waitForCurrentMatch('Pump');
    expect(screen.getByRole('radio', { name: 'Rendered' })).toBeChecked();
  });

  test('opens the accordion that holds it', async () => {
    await openSearchResult(
      { 'a.mdx': '<Accordion title="More">\nA pump\n</Accordion>' },
      'pump',
      2,
    );

    await waitForCurrentMatch('pump');
    expect(screen.getByRole('radio', { name: 'Rendered' })).toBeChecked();
  });

  test.each([
    ['a link address', 'A pump\nand [more](pump.md)'],
    ['an import', "import A from 'a'\nimport B from 'pump'\n\nText"],
    ['the front matter', '---\nslug: pump\n---\nText'],
    ['a comment', 'Text\n{/* pump */}'],
  ])('opens in Source mode when the match is in %s', async (_, text) => {
    await openSearchResult({ 'a.mdx': text }, 'pump', 2);

    expect(await findSourceLine(2)).toBeOnTheScreen();
    await waitForCurrentMatch('pump');
  });

  test('reaches line 11,999', async () => {
    const text = joinLines(12_000, number => `- entry ${number}`);

    await openSearchResult({ 'a.md': text }, 'entry 11999', '11,?999');

    await waitForCurrentMatch('entry 11999');
  });
});

test('the count of a long document ends as the full count', async () => {
  await openViewer({ 'a.md': 'valve\n\n'.repeat(1_500) });

  await findInPage('valve');

  expect(await screen.findByText('1 of 1,500')).toBeOnTheScreen();
});
