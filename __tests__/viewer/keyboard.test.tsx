import { fireEvent, screen } from '@testing-library/react-native';
import { Keyboard } from 'react-native';
import { pressButton } from '../../test/renderApp';
import { openViewer } from '../../test/viewer';

async function openFindBar() {
  await openViewer({ 'a.md': '# Pumps\n\nOpen the valve.' });
  await pressButton('Find in page');
  await screen.findByLabelText('Find on this page');
  return jest.spyOn(Keyboard, 'dismiss').mockClear();
}

test('a selection dismisses the keyboard of the find bar', async () => {
  const dismissKeyboard = await openFindBar();

  await fireEvent(screen.getByText('Open the valve.'), 'longPress');

  await screen.findByRole('button', { name: 'Add note' });
  expect(dismissKeyboard).toHaveBeenCalled();
});

test('a sheet dismisses the keyboard of the find bar', async () => {
  const dismissKeyboard = await openFindBar();

  await pressButton('Outline');

  await screen.findByText('On this page');
  expect(dismissKeyboard).toHaveBeenCalled();
});
