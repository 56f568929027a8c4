import { fireEvent, screen, waitFor } from '@testing-library/react-native';
import { createLines } from '../../test/noteFixtures';
import { pressButton, rescanFolder } from '../../test/renderApp';
import { openViewer, selectLines } from '../../test/viewer';

const guide = createLines(14, 'Step');
const guideWithoutPassage = guide.replace(/Step 1[012] .*\n/g, '');

async function saveNote(body?) {
  const input = await screen.findByLabelText('Note');
  if (body) {
    await fireEvent.changeText(input, body);
  }
  await pressButton('Save');
  await waitFor(() => expect(screen.queryByLabelText('Note')).toBeNull());
}

async function openGuideWithNote() {
  const context = await openViewer({ 'guide.md': guide });
  await selectLines(10, 12);
  await pressButton('Add note');
  await saveNote('Check this');
  return context;
}

/** Leaves the Viewer, rescans the folder and opens the Notes list. */
async function rescanAndListNotes() {
  await pressButton('Back');
  await rescanFolder();
  await pressButton('Notes');
}

function findListedNote(name) {
  return screen.findByRole('button', { name });
}

test('a saved note has a marker and is listed with its lines', async () => {
  await openGuideWithNote();

  expect(
    await screen.findByRole('button', { name: 'Note on L10-L12' }),
  ).toBeOnTheScreen();
  await pressButton('Notes');
  expect(await findListedNote('L10-L12, Open: Check this')).toHaveTextContent(
    /^L10-L12/,
  );
});

test('a note moves with five lines inserted above it', async () => {
  const { directory } = await openGuideWithNote();
  directory.writeFile('guide.md', `${createLines(5, 'New')}\n${guide}`);

  await rescanAndListNotes();

  expect(await findListedNote('L15-L17, Open: Check this')).toBeOnTheScreen();
});

test('a note whose passage is deleted is stale', async () => {
  const { directory } = await openGuideWithNote();
  directory.writeFile('guide.md', guideWithoutPassage);

  await rescanAndListNotes();

  expect(await findListedNote('L10-L12, Stale: Check this')).toBeOnTheScreen();
});

test('tapping a listed note opens its file, which re-anchors it', async () => {
  const { directory } = await openGuideWithNote();
  await rescanAndListNotes();
  directory.writeFile('guide.md', `New\n${guide}`);

  await pressButton('L10-L12, Open: Check this');
  await screen.findByRole('button', { name: 'Note on L11-L13' });
  await pressButton('Back');

  expect(await findListedNote('L11-L13, Open: Check this')).toBeOnTheScreen();
});

test('narrowing the quote to its first and last word changes the range', async () => {
  await openViewer({ 'guide.md': 'Open the\nmain valve\nvery slowly\nnow.' });
  await selectLines(1, 4);
  await pressButton('Add note');

  await pressButton('Narrow quote');
  await pressButton('valve');
  await pressButton('very');
  await saveNote('Which?');

  await pressButton('Notes');
  expect(await findListedNote('L2-L3, Open: Which?')).toHaveTextContent(
    'L2-L3Openvalve veryWhich?',
  );
});

test('blank lines cannot take a note', async () => {
  await openViewer({ 'guide.md': 'One\n\n\nTwo' });
  await selectLines(2, 3);
  await pressButton('Add note');

  await fireEvent.changeText(await screen.findByLabelText('Note'), 'Here');

  expect(screen.getByText(/These lines are empty/)).toBeOnTheScreen();
  expect(screen.getByRole('button', { name: 'Save' })).toBeDisabled();
});

test('each of two notes on one passage can be opened', async () => {
  await openGuideWithNote();
  await selectLines(10, 12);
  await pressButton('Add note');
  await saveNote('And this');

  await pressButton('2 notes on L10-L12');
  await findListedNote('L10-L12, Open: Check this');
  await pressButton('L10-L12, Open: And this');

  expect(await screen.findByLabelText('Note')).toHaveDisplayValue('And this');
});

test('a stale note can be re-attached to a new passage', async () => {
  const { directory } = await openGuideWithNote();
  directory.writeFile('guide.md', guideWithoutPassage);
  await rescanAndListNotes();

  await pressButton('Re-attach');
  await selectLines(10, 11);
  await pressButton('Attach note');
  await saveNote();
  await pressButton('Back');

  expect(await findListedNote('L10-L11, Open: Check this')).toHaveTextContent(
    /Step 13/,
  );
});

test('a note whose file is gone can be re-attached in another file', async () => {
  const { directory } = await openGuideWithNote();
  directory.deleteFile('guide.md');
  directory.writeFile('manual.md', 'First.\nSecond.');
  await rescanAndListNotes();

  await pressButton('Re-attach');
  await pressButton(/manual/);
  await selectLines(1, 2);
  await pressButton('Attach note');
  await saveNote();
  await pressButton('Back');

  expect(await findListedNote('L1-L2, Open: Check this')).toBeOnTheScreen();
  expect(screen.getByRole('heading', { name: 'manual.md' })).toBeOnTheScreen();
});
