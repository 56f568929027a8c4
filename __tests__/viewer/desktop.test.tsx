import {
  fireEvent,
  screen,
  waitFor,
  within,
} from '@testing-library/react-native';
import { createDesktopServices } from '../../test/createDesktopServices';
import { storeNotes } from '../../test/noteScreens';
import {
  getLibrary,
  openDocument,
  openFolder,
  pressButton,
} from '../../test/renderApp';
import { findSourceLine } from '../../test/viewer';

const TEXT = 'Prime\n\nStart\n\nStop\n';

/** Opens README.md, which precedes a.md in the tree. Each note is `[relPath, line]`. */
async function openOnDesktop(...notes) {
  const services = createDesktopServices();
  const { folderId } = await openFolder(
    { 'README.md': TEXT, 'a.md': TEXT },
    services,
  );
  await storeNotes(
    folderId,
    notes.map(([relPath, line]) => ({
      relPath,
      startLine: line,
      endLine: line,
      body: `Fix ${relPath} ${line}`,
    })),
  );
  await openDocument('README.md');
  await screen.findByText('Prime');
  await waitFor(() => expect(getLibrary().queryClient.isFetching()).toBe(0));
  return { ...services, pressShortcut: services.desktop.pressShortcut };
}

async function expectCurrentNote(text) {
  await waitFor(() =>
    expect(
      within(screen.getByLabelText('Current note')).getByText(text),
    ).toBeOnTheScreen(),
  );
}

test('a click selects a passage, and another click extends the selection', async () => {
  await openOnDesktop();

  await fireEvent.press(screen.getByText('Start'));
  await fireEvent.press(screen.getByText('Stop'));

  expect(screen.getByText('L3-L5')).toBeOnTheScreen();
});

test('a click on the only selected passage ends the selection', async () => {
  await openOnDesktop();
  await fireEvent.press(screen.getByText('Start'));

  await fireEvent.press(screen.getByText('Start'));

  expect(screen.queryByText('L3')).toBeNull();
});

test('"Copy path and line" copies the location of the selection', async () => {
  const { copyText } = await openOnDesktop();
  await fireEvent.press(screen.getByText('Start'));

  await pressButton('Copy path and line');

  expect(copyText).toHaveBeenCalledWith('README.md:3');
});

test.each([
  ['goToFile', 'Go to file'],
  ['search', 'Search this folder'],
  ['find', 'Find on this page'],
])('the %s shortcut shows the field "%s"', async (command, label) => {
  const { pressShortcut } = await openOnDesktop();

  await pressShortcut(command);

  expect(await screen.findByLabelText(label)).toBeOnTheScreen();
});

test('the toggleMode shortcut switches to Source', async () => {
  const { pressShortcut } = await openOnDesktop();

  await pressShortcut('toggleMode');

  expect(await findSourceLine(1)).toBeOnTheScreen();
});

test('no shortcut leaves an open Note Editor', async () => {
  const { pressShortcut } = await openOnDesktop(['a.md', 1]);
  await fireEvent.press(screen.getByText('Start'));
  await pressShortcut('addNote');
  await fireEvent.changeText(await screen.findByLabelText('Note'), 'Draft');

  await pressShortcut('search');
  await pressShortcut('nextNote');

  expect(screen.getByLabelText('Note')).toHaveDisplayValue('Draft');
  expect(
    screen.queryByText('Fix a.md 1', { includeHiddenElements: true }),
  ).toBeNull();
});

describe('stepping through notes', () => {
  const NOTES = [
    ['a.md', 1],
    ['README.md', 5],
    ['README.md', 3],
  ];

  test('next follows the order of the tree, and wraps', async () => {
    const { pressShortcut } = await openOnDesktop(...NOTES);

    for (const body of [
      'Fix README.md 3',
      'Fix README.md 5',
      'Fix a.md 1',
      'Fix README.md 3',
    ]) {
      await pressShortcut('nextNote');
      await expectCurrentNote(body);
    }
  });

  test('previous wraps to the last note', async () => {
    const { pressShortcut } = await openOnDesktop(...NOTES);

    await pressShortcut('previousNote');

    await expectCurrentNote('Fix a.md 1');
  });

  test('a resolved note is skipped', async () => {
    const { pressShortcut } = await openOnDesktop(...NOTES);
    await pressShortcut('nextNote');
    await pressShortcut('resolveNote');
    await expectCurrentNote('Resolved');
    await pressShortcut('nextNote');

    await pressShortcut('previousNote');

    await expectCurrentNote('Fix a.md 1');
  });

  test('copyLocation copies the location of the current note', async () => {
    const { pressShortcut, copyText } = await openOnDesktop(...NOTES);
    await pressShortcut('nextNote');
    await expectCurrentNote('Fix README.md 3');

    await pressShortcut('copyLocation');

    expect(copyText).toHaveBeenCalledWith('README.md:3');
  });

  test('a folder without unresolved notes says so', async () => {
    const { pressShortcut } = await openOnDesktop();

    await pressShortcut('nextNote');

    expect(await screen.findByText(/no unresolved notes/)).toBeOnTheScreen();
  });
});
