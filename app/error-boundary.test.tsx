import { render, screen, userEvent } from '@testing-library/react-native';
import { Text } from 'react-native';

import { ErrorBoundary } from './error-boundary';

/** Renders a child that throws until `state.shouldThrow` is cleared. */
function renderFailingChild() {
  const state = { shouldThrow: true };
  function Child() {
    if (state.shouldThrow) throw new Error('Render failure');
    return <Text>Discover</Text>;
  }

  // React logs the caught error, which would otherwise fail the test.
  const consoleError = jest.mocked(console.error).mockImplementationOnce(() => undefined);
  render(<Child />, { wrapper: ErrorBoundary });
  consoleError.mockClear();
  return state;
}

test('shows a message instead of a screen that fails to render', async () => {
  renderFailingChild();

  expect(await screen.findByRole('heading', { name: 'Takewell hit a snag' })).toBeOnTheScreen();
});

test('mounts the app again after "Try again"', async () => {
  const state = renderFailingChild();
  state.shouldThrow = false;

  await userEvent.press(await screen.findByRole('button', { name: 'Try again' }));

  expect(screen.getByText('Discover')).toBeOnTheScreen();
});
