import { fireEvent, screen, waitFor } from '@testing-library/react-native';
import { guide, openFolderWithNotes, openReport } from '../../test/noteScreens';
import { pressButton } from '../../test/renderApp';

const secondNote = {
  relPath: 'api/keys.md',
  startLine: 3,
  endLine: 3,
  body: 'Why?',
};

async function openNotes(...notes) {
  const context = await openFolderWithNotes(...notes);
  await pressButton('Notes');
  return context;
}

/** Presses Share, and resolves to the location lines of the shared report. */
async function shareLocations({ shareReport }) {
  shareReport.mockClear();
  await pressButton('Share');
  await waitFor(() => expect(shareReport).toHaveBeenCalledTimes(1));
  await screen.findByRole('button', { name: 'Share', disabled: false });
  return shareReport.mock.calls[0][0].text.match(/^.*:L\d.*$/gm);
}

async function toggleControl(role, name) {
  await fireEvent.press(screen.getByRole(role, { name }));
}

test('the share sheet receives Markdown with each location', async () => {
  const { services } = await openNotes({}, secondNote);
  await openReport();

  expect(await shareLocations(services)).toEqual([
    'api/keys.md:L3',
    'guide.md:L10-L12',
  ]);
  expect(services.shareReport).toHaveBeenCalledWith({
    fileName: expect.stringMatching(/^review-notes-docs-[\d-]{10}\.md$/),
    text: expect.stringMatching(/^# Review notes – docs – [\d-]{10}\n/),
  });
  expect(screen.getByText('guide.md:L10-L12')).toBeOnTheScreen();
});

test('the lines are checked against the files first', async () => {
  const { services, directory } = await openNotes({});
  directory.writeFile('guide.md', `New\n${guide}`);
  await openReport();

  expect(await shareLocations(services)).toEqual(['guide.md:L11-L13']);
});

test('a slow check can be skipped, with a warning', async () => {
  const { services } = await openNotes({});
  services.folderAccess.beforeCall = () => new Promise(() => {});
  await pressButton('Share report');

  await pressButton('Skip');

  expect(screen.getByText(/Line numbers were not checked/)).toBeOnTheScreen();
  expect(await shareLocations(services)).toEqual(['guide.md:L10-L12']);
});

test('the report can be shared while access is lost', async () => {
  const { services } = await openNotes({});
  services.folderAccess.revokeAccess();
  await openReport();

  expect(screen.getByText(/1 file could not be checked/)).toBeOnTheScreen();
  expect(await shareLocations(services)).toEqual(['guide.md:L10-L12']);
});

test('an unticked file is left out', async () => {
  const { services } = await openNotes({}, secondNote);
  await openReport();

  await toggleControl('checkbox', 'guide.md');

  expect(await shareLocations(services)).toEqual(['api/keys.md:L3']);
});

test('stale notes are included until their switch is turned off', async () => {
  const { services, directory } = await openNotes({}, secondNote);
  directory.deleteFile('api/keys.md');
  await openReport();
  expect(await shareLocations(services)).toEqual([
    'api/keys.md:L3 (stale)',
    'guide.md:L10-L12',
  ]);

  await toggleControl('switch', 'Include stale notes');

  expect(await shareLocations(services)).toEqual(['guide.md:L10-L12']);
});

test('resolved notes are left out until their switch is turned on', async () => {
  const { services } = await openNotes({});
  await pressButton('Resolve');
  await screen.findByText('Resolved');
  await openReport();
  expect(screen.getByRole('button', { name: 'Share' })).toBeDisabled();

  await toggleControl('switch', 'Include resolved notes');

  expect(await shareLocations(services)).toEqual([
    'guide.md:L10-L12 (resolved)',
  ]);
});

test('Copy puts the report on the clipboard', async () => {
  const { services } = await openNotes({});
  await openReport();

  await pressButton('Copy report');

  await screen.findByText('Copied');
  expect(services.copyText).toHaveBeenCalledWith(
    expect.stringContaining('guide.md:L10-L12\n\n> Step 9'),
  );
});

test('a failed share says what to do', async () => {
  const { services } = await openNotes({});
  services.shareReport.mockRejectedValue(new Error('ENOSPC'));
  await openReport();

  await pressButton('Share');

  expect(await screen.findByText(/could not be shared/)).toBeOnTheScreen();
});
