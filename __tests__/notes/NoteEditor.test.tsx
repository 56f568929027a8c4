import { act, fireEvent, screen, waitFor } from '@testing-library/react-native';
import { BackHandler } from 'react-native';
import { openFolderWithNotes } from '../../test/noteScreens';
import { pressButton } from '../../test/renderApp';

async function openEditor() {
  const context = await openFolderWithNotes({});
  await pressButton('Notes');
  await pressButton('Edit');
  return context;
}

async function typeBody(body) {
  await fireEvent.changeText(await screen.findByLabelText('Note'), body);
}

function waitForClose() {
  return waitFor(() => expect(screen.queryByLabelText('Note')).toBeNull());
}

afterEach(() => jest.restoreAllMocks());

test('Save stores the trimmed body', async () => {
  await openEditor();
  await typeBody('  Reword this\n');

  await pressButton('Save');

  await waitForClose();
  expect(
    screen.getByRole('button', { name: 'L10-L12, Open: Reword this' }),
  ).toBeOnTheScreen();
});

test.each([
  ['blank', ' \n', '0 / 2,000', true],
  ['at the limit', '😀'.repeat(2000), '2,000 / 2,000', false],
  ['over the limit', 'a'.repeat(2001), 'Too long by 1 character', true],
])(
  'a body that is %s is counted and validated',
  async (_, body, expected, disabled) => {
    await openEditor();

    await typeBody(body);

    expect(screen.getByText(expected)).toBeOnTheScreen();
    expect(
      screen.getByRole('button', { name: 'Save', disabled }),
    ).toBeOnTheScreen();
  },
);

test('a failed save keeps the text, and can be repeated', async () => {
  const { services } = await openEditor();
  await typeBody('Reword this');
  services.databases.failWrites('library');

  await pressButton('Save');

  expect(await screen.findByText(/could not be saved/)).toBeOnTheScreen();
  expect(screen.getByLabelText('Note')).toHaveDisplayValue('Reword this');
  services.databases.clearFaults();
  await pressButton('Save');
  await waitForClose();
  expect(screen.getByText('Reword this')).toBeOnTheScreen();
});

test('Cancel closes an unchanged note without a question', async () => {
  await openEditor();
  await pressButton('Cancel');
  expect(screen.queryByLabelText('Note')).toBeNull();
});

test.each(['Cancel', 'Close Edit note'])(
  '%s asks before it discards text',
  async name => {
    await openEditor();
    await typeBody('Reword this');

    await pressButton(name);
    await pressButton('Keep writing');
    expect(screen.getByLabelText('Note')).toHaveDisplayValue('Reword this');

    await pressButton(name);
    await pressButton('Discard');
    await waitForClose();
    expect(screen.getByText('Check this')).toBeOnTheScreen();
  },
);

test("Android's Back asks before it discards text", async () => {
  const addEventListener = jest.spyOn(BackHandler, 'addEventListener');
  await openEditor();
  await typeBody('Reword this');
  const [, handleBack] = addEventListener.mock.lastCall;

  expect(await act(() => handleBack())).toBe(true);

  expect(await screen.findByText('Discard your changes?')).toBeOnTheScreen();
});

test('Delete asks first', async () => {
  await openEditor();

  await pressButton('Delete');
  expect(
    screen.queryByText('No notes yet', { includeHiddenElements: true }),
  ).toBeNull();
  await pressButton('Delete note');

  expect(await screen.findByText('No notes yet')).toBeOnTheScreen();
});

test('Resolve also saves the text', async () => {
  await openEditor();
  await typeBody('Fixed at the desk');

  await pressButton('Resolve');

  expect(
    await screen.findByRole('button', {
      name: 'L10-L12, Resolved: Fixed at the desk',
    }),
  ).toBeOnTheScreen();
});
