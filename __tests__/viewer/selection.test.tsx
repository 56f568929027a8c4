import { fireEvent, screen, waitFor } from '@testing-library/react-native';
import { getFolderNotes } from '../../src/database/notes';
import { createSections } from '../../test/generateText';
import { storeNotes } from '../../test/noteScreens';
import {
  getLibrary,
  openDocument,
  openFolder,
  pressButton,
} from '../../test/renderApp';
import {
  findSourceLine,
  installBackButton,
  openViewer,
  rescanInBackground,
  selectMode,
} from '../../test/viewer';

const TEXT = 'Prime **the**\npump.\n\n- Open\n- Close\n\nDrain it.\n';

async function longPressText(text) {
  await fireEvent(await screen.findByText(text), 'longPress');
}

async function saveSelectionAsNote() {
  await pressButton('Add note');
  await fireEvent.changeText(
    await screen.findByLabelText('Note'),
    'Check this',
  );
  await pressButton('Save');
  await screen.findByRole('button', { name: 'Outline' });
}

async function listNoteRanges(folderId) {
  const notes = await getFolderNotes(getLibrary().database, folderId);
  return notes.map(note => `${note.relPath}:${note.startLine}-${note.endLine}`);
}

/** Opens `text` with a note on each `[startLine, endLine]`. */
async function openWithNotes(text, ...ranges) {
  const context = await openFolder({
    'guide.md': text,
    'other.md': 'Elsewhere',
  });
  await storeNotes(
    context.folderId,
    ranges.map(([startLine, endLine]) => ({
      startLine,
      endLine,
      body: `Ends on ${endLine}`,
    })),
  );
  await openDocument('guide.md');
  return context;
}

describe('selection', () => {
  test('a long press selects the source lines of a paragraph', async () => {
    await openViewer({ 'a.md': TEXT });

    await longPressText('Prime the pump.');

    expect(screen.getByText('L1-L2')).toBeOnTheScreen();
  });

  test('a tap extends it from the first passage, in either direction', async () => {
    await openViewer({ 'a.md': TEXT });
    await longPressText('Close');

    await fireEvent.press(screen.getByText('Drain it.'));
    expect(screen.getByText('L5-L7')).toBeOnTheScreen();
    await fireEvent.press(screen.getByText('Open'));

    expect(screen.getByText('L4-L5')).toBeOnTheScreen();
  });

  test('a tap selects nothing by itself', async () => {
    await openViewer({ 'a.md': TEXT });

    await fireEvent.press(screen.getByText('Open'));

    expect(screen.queryByRole('button', { name: 'Add note' })).toBeNull();
  });

  test('a screen reader selects a source line with an action', async () => {
    await openViewer({ 'a.md': TEXT });
    await selectMode('Source');

    await fireEvent(await findSourceLine(4), 'accessibilityAction', {
      nativeEvent: { actionName: 'longpress' },
    });

    expect(screen.getByText('L4')).toBeOnTheScreen();
  });

  test('Copy copies the source of the selected lines', async () => {
    const { services } = await openViewer({ 'a.md': TEXT });
    await selectMode('Source');
    await fireEvent(await findSourceLine(1), 'longPress');
    await fireEvent.press(await findSourceLine(4));

    await pressButton('Copy selection');

    expect(services.copyText).toHaveBeenCalledWith(
      'Prime **the**\npump.\n\n- Open',
    );
  });

  test("Android's Back cancels it", async () => {
    const pressBack = installBackButton();
    await openViewer({ 'a.md': TEXT });
    await longPressText('Open');

    await pressBack();

    expect(screen.getByText('Open')).toBeOnTheScreen();
    expect(screen.queryByText('L4')).toBeNull();
  });

  test('it ends when the file changes', async () => {
    const { directory, folderId } = await openViewer({ 'a.md': TEXT });
    await longPressText('Open');

    directory.writeFile('a.md', `New\n\n${TEXT}`);
    await rescanInBackground(folderId);

    await screen.findByText('New');
    expect(screen.queryByText('L4')).toBeNull();
  });
});

describe('notes in partials', () => {
  test("a note belongs to the partial's file, and is marked on the including page", async () => {
    const { folderId } = await openViewer({
      'a.mdx': "import Part from './_part.mdx'\n\nIntro\n\n<Part />",
      '_part.mdx': TEXT,
    });
    await longPressText('Drain it.');

    await saveSelectionAsNote();

    expect(
      await screen.findByRole('button', { name: 'Note on L7' }),
    ).toBeOnTheScreen();
    expect(await listNoteRanges(folderId)).toEqual(['_part.mdx:7-7']);
  });

  test('a note on a file that the tree does not list belongs to the including tag', async () => {
    const { folderId } = await openViewer({
      'a.mdx': "import Part from './.shared/part.mdx'\n\nIntro\n\n<Part />",
      '.shared/part.mdx': TEXT,
    });
    await longPressText('Drain it.');

    await saveSelectionAsNote();

    expect(await listNoteRanges(folderId)).toEqual(['a.mdx:5-5']);
  });
});

describe.each(['Rendered', 'Source'])('markers in %s mode', mode => {
  test('a marker opens its note', async () => {
    await openWithNotes(TEXT, [4, 5]);
    await selectMode(mode);

    await pressButton('Note on L4-L5');

    expect(await screen.findByLabelText('Note')).toHaveDisplayValue(
      'Ends on 5',
    );
  });

  test('one marker reaches all notes of a passage', async () => {
    await openWithNotes(TEXT, [1, 1], [1, 2]);
    await selectMode(mode);

    await pressButton('2 notes on L1-L2');

    expect(await screen.findByText('Ends on 1')).toBeOnTheScreen();
    expect(screen.getByText('Ends on 2')).toBeOnTheScreen();
  });

  test('a stale note past the end of the file keeps a warning marker', async () => {
    const { directory, folderId } = await openWithNotes(TEXT, [7, 7]);
    await selectMode(mode);

    directory.writeFile('guide.md', 'Short\n');
    await rescanInBackground(folderId);

    expect(
      await screen.findByRole('button', { name: 'Stale note on L7' }),
    ).toBeOnTheScreen();
  });
});

test('a stale note is re-attached in another document', async () => {
  const { directory, folderId } = await openWithNotes(TEXT, [4, 4]);
  await screen.findByText('Open');
  directory.writeFile('guide.md', TEXT.replace('Open', 'Vent'));
  await rescanInBackground(folderId);
  await pressButton('Stale note on L4');
  await pressButton('Re-attach');
  await pressButton('Next document');
  await longPressText('Elsewhere');

  await pressButton('Attach note');
  await pressButton('Save');

  await waitFor(async () =>
    expect(await listNoteRanges(folderId)).toEqual(['other.md:1-1']),
  );
  expect(
    await screen.findByRole('button', { name: 'Note on L1' }),
  ).toBeOnTheScreen();
  expect(screen.queryByText(/Touch and hold/)).toBeNull();
});

describe('opening from the Notes list', () => {
  async function openFromNotesList() {
    await screen.findByLabelText('Rendered document');
    await pressButton('Notes');
    await fireEvent.press(await screen.findByText(/^Ends on/));
  }

  test('it scrolls to the passage', async () => {
    await openWithNotes(createSections(40), [99, 99]);

    await openFromNotesList();

    expect(
      await screen.findByRole('button', { name: 'Note on L99' }),
    ).toBeOnTheScreen();
    expect(screen.getByText('Body 25')).toBeOnTheScreen();
  });

  test('a note on hidden markup opens in Source mode', async () => {
    await openWithNotes('---\nslug: pumps\n---\nText', [2, 2]);

    await openFromNotesList();

    expect(await findSourceLine(2)).toBeOnTheScreen();
  });

  test('repeating it does not mount ever more documents', async () => {
    await openWithNotes(TEXT, [7, 7]);

    await openFromNotesList();
    await openFromNotesList();
    await openFromNotesList();

    await screen.findByText('Prime the pump.');
    expect(
      screen.getAllByLabelText('Rendered document', {
        includeHiddenElements: true,
      }),
    ).toHaveLength(2);
  });
});
