import { render, screen } from '@testing-library/react-native';
import App from '../App';
import { createServices } from '../test/createServices';
import FakeSandboxHost from '../test/FakeSandboxHost';
import {
  openFolder,
  pressButton,
  renderApp,
  restartApp,
} from '../test/renderApp';

function failStatements(services) {
  services.databases.beforeStatement = () => {
    throw new Error('SQLITE_IOERR: disk I/O error');
  };
}

it('keeps a library that cannot be opened, and opens it on Retry', async () => {
  const { services } = await openFolder({ 'a.md': 'A' });
  failStatements(services);
  await restartApp(services);
  await screen.findByText('Your library could not be opened');
  services.databases.clearFaults();

  await pressButton('Retry');

  expect(
    await screen.findByRole('button', { name: /^docs, 1 file/ }),
  ).toBeOnTheScreen();
});

it('asks for an update when a later release wrote the library', async () => {
  const services = createServices();
  const database = await services.databases.openDatabase('library');
  await database.execute('PRAGMA user_version = 999');
  await database.close();

  await renderApp(services);

  expect(await screen.findByText(/saved by a newer version/)).toBeOnTheScreen();
});

it('starts when the settings cache is damaged', async () => {
  const services = createServices();
  services.settingsCache.read.mockResolvedValue('{"theme":');

  await renderApp(services);

  expect(await screen.findByText('No folders yet')).toBeOnTheScreen();
});

it('reuses the open databases when it is mounted again in the same process', async () => {
  const services = { ...createServices(), SandboxHost: FakeSandboxHost };
  await render(<App services={services} />);
  await screen.findByText('No folders yet');
  await screen.unmount();

  await render(<App services={services} />);

  expect(await screen.findByText('No folders yet')).toBeOnTheScreen();
});
