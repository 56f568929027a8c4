import { fireEvent, screen, waitFor } from '@testing-library/react-native';
import { Image } from 'react-native';
import { darkPalette } from '../../src/theme/colors';
import {
  openDocument,
  openFolder,
  pressButton,
  renderApp,
  restartApp,
} from '../../test/renderApp';

async function openSettings() {
  const services = await renderApp();
  await pressButton('Settings');
  return services;
}

async function chooseSegment(name) {
  await fireEvent.press(await screen.findByRole('radio', { name }));
  await screen.findByRole('radio', { name, checked: true });
}

it('starts with the system theme, 100% text, Rendered mode and remote images off', async () => {
  await openSettings();

  expect(screen.getByRole('radio', { name: 'System' })).toBeChecked();
  expect(screen.getByText('100%')).toBeOnTheScreen();
  expect(screen.getByRole('radio', { name: 'Rendered' })).toBeChecked();
  expect(
    screen.getByRole('switch', { name: 'Load remote images' }),
  ).not.toBeChecked();
});

it('applies the dark theme at once', async () => {
  await openSettings();

  await chooseSegment('Dark');

  expect(screen.getByRole('heading', { name: 'Settings' })).toHaveStyle({
    color: darkPalette.onSurface,
  });
});

it('scales the sample while the slider moves', async () => {
  await openSettings();

  await fireEvent(screen.getByLabelText('Text size'), 'valueChange', 200);

  expect(screen.getByText('Pages will read like this.')).toHaveStyle({
    fontSize: 32,
  });
});

it('stops the text size at 80%', async () => {
  await openSettings();

  await pressButton('Smaller text');
  await pressButton('Smaller text');

  expect(await screen.findByText('80%')).toBeOnTheScreen();
  expect(screen.getByRole('button', { name: 'Smaller text' })).toBeDisabled();
});

it('keeps settings across a restart', async () => {
  const services = await openSettings();
  await chooseSegment('Source');

  await restartApp(services);
  await pressButton('Settings');

  expect(screen.getByRole('radio', { name: 'Source' })).toBeChecked();
});

it('copies settings to the cache for the first frame', async () => {
  const services = await openSettings();

  await chooseSegment('Dark');

  await waitFor(async () =>
    expect(JSON.parse(await services.settingsCache.read())).toMatchObject({
      theme: 'dark',
    }),
  );
});

it('saves a setting when only the cache fails', async () => {
  const services = await openSettings();
  services.settingsCache.write.mockRejectedValue(new Error('Disk full'));

  await chooseSegment('Dark');

  expect(screen.queryByRole('alert')).toBeNull();
});

it('shows an error and keeps the previous value when the write fails', async () => {
  const services = await openSettings();
  services.databases.failWrites('library');

  await fireEvent.press(
    screen.getByRole('switch', { name: 'Load remote images' }),
  );

  expect(
    await screen.findByText(/The setting could not be saved/),
  ).toBeOnTheScreen();
  expect(
    screen.getByRole('switch', { name: 'Load remote images' }),
  ).not.toBeChecked();
});

it('shows the privacy statement', async () => {
  await openSettings();

  expect(
    screen.getByText(/No account, no analytics, no sync/),
  ).toBeOnTheScreen();
});

it('loads a remote image without a tap once its switch is on', async () => {
  jest
    .spyOn(Image, 'getSize')
    .mockImplementation((_uri, onSuccess) => onSuccess(200, 100));
  await openFolder({ 'a.md': '![Pump](https://example.com/pump.png)' });
  await pressButton('Back');
  await pressButton('Settings');

  await fireEvent.press(await screen.findByRole('switch'));
  await screen.findByRole('switch', { checked: true });
  await pressButton('Back');
  await pressButton(/^docs,/);
  await openDocument('a.md');

  expect(await screen.findByRole('button', { name: 'Pump' })).toBeOnTheScreen();
});
