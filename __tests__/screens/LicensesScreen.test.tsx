import { screen } from '@testing-library/react-native';
import { pressButton, renderApp } from '../../test/renderApp';

const acornButtonName = 'acorn, MIT';
const acornCopyright = /Copyright \(C\) .* by various contributors/;

beforeEach(async () => {
  await renderApp();
  await pressButton('Settings');
  await pressButton('Open-source licences');
});

it('lists a library with its licence name and no text', async () => {
  expect(
    await screen.findByRole('button', { name: acornButtonName }),
  ).toBeCollapsed();
  expect(screen.queryByText(acornCopyright)).toBeNull();
});

it('shows the licence text after a tap', async () => {
  await pressButton(acornButtonName);
  expect(await screen.findByText(acornCopyright)).toBeOnTheScreen();
});

it('hides the licence text after a second tap', async () => {
  await pressButton(acornButtonName);
  await pressButton(acornButtonName);
  expect(screen.queryByText(acornCopyright)).toBeNull();
});
