import { fireEvent, render, screen } from '@testing-library/react-native';
import { Text } from 'react-native';
import ErrorBoundary from '../../src/components/ErrorBoundary';

async function renderFailingChild() {
  const fault = { isActive: true };
  function Child() {
    if (fault.isActive) {
      throw new Error('Internal detail');
    }
    return <Text>Library</Text>;
  }
  jest.spyOn(console, 'error').mockImplementation(() => {});
  await render(
    <ErrorBoundary>
      <Child />
    </ErrorBoundary>,
  );
  return fault;
}

it('shows a message without the error text', async () => {
  await renderFailingChild();

  expect(screen.getByText('Something went wrong')).toBeOnTheScreen();
  expect(screen.queryByText(/Internal detail/)).toBeNull();
});

it('mounts its children again on "Back to Library"', async () => {
  const fault = await renderFailingChild();
  fault.isActive = false;

  await fireEvent.press(
    screen.getByRole('button', { name: 'Back to Library' }),
  );

  expect(screen.getByText('Library')).toBeOnTheScreen();
});
