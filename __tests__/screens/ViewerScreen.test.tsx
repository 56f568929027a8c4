import { screen } from '@testing-library/react-native';
import { findSourceLine, openViewer, selectMode } from '../../test/viewer';

test('shows the raw text with line numbers in Source mode', async () => {
  await openViewer({ 'a.md': '# Pumps\n\nPrime **first**.\n' });
  expect(await screen.findByText('Pumps')).toBeOnTheScreen();
  await selectMode('Source');
  expect(await findSourceLine(3)).toHaveTextContent('3Prime **first**.');
});
