import { screen, waitFor } from '@testing-library/react-native';
import { createDesktopServices } from '../../test/createDesktopServices';
import { guide, storeNotes } from '../../test/noteScreens';
import { openFolder, pressButton } from '../../test/renderApp';

async function openNotes() {
  const services = createDesktopServices();
  const { folderId } = await openFolder({ 'guide.md': guide }, services);
  await storeNotes(folderId, [{}]);
  await pressButton('Notes');
  return services;
}

test('Save file replaces Share', async () => {
  const { desktop } = await openNotes();
  await pressButton('Share report');

  await pressButton('Save file');

  expect(await screen.findByText('Report saved')).toBeOnTheScreen();
  expect(desktop.saveReport.mock.calls[0][0].text).toContain(
    'guide.md:L10-L12',
  );
  expect(screen.queryByRole('button', { name: 'Share' })).toBeNull();
});

test('a cancelled save shows no message', async () => {
  const { desktop } = await openNotes();
  desktop.saveReport.mockResolvedValue(false);
  await pressButton('Share report');

  await pressButton('Save file');

  await waitFor(() => expect(desktop.saveReport).toHaveBeenCalled());
  await screen.findByRole('button', { name: 'Save file', disabled: false });
  expect(screen.queryByRole('alert')).toBeNull();
});

test("a note's location is copied in the form that editors open", async () => {
  const { copyText } = await openNotes();

  await pressButton('Copy path and line');

  await screen.findByText('Copied');
  expect(copyText).toHaveBeenCalledWith('guide.md:10');
});

test('the search shortcut opens Search', async () => {
  const { desktop } = await openNotes();

  await desktop.pressShortcut('search');

  expect(
    await screen.findByRole('checkbox', { name: 'Match whole word' }),
  ).toBeOnTheScreen();
});

test('the search shortcut does not leave an open editor', async () => {
  const { desktop } = await openNotes();
  await pressButton('Edit');

  await desktop.pressShortcut('search');

  expect(screen.getByLabelText('Note')).toBeOnTheScreen();
});
