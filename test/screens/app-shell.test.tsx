import { screen, userEvent } from '@testing-library/react-native';
import { AccessibilityInfo } from 'react-native';

import { pressControl } from './support/controls';
import { renderApp, setOnline } from './support/render-app';

test('leads from an unknown link to Discover', async () => {
  await renderApp({ path: 'no-such-page' });

  await userEvent.press(await screen.findByRole('button', { name: 'Browse restaurants' }));

  expect(await screen.findByRole('tab', { name: 'Discover' })).toBeSelected();
});

test('announces only the offline banner of the visible tab', async () => {
  await renderApp({ path: 'orders' });
  await pressControl('tab', 'Account');
  await screen.findByText('Welcome to Takewell');
  const announce = jest.mocked(AccessibilityInfo.announceForAccessibilityWithOptions).mockClear();

  await setOnline(false);

  expect(announce.mock.calls).toEqual([['You’re offline. Reconnect to sign in.', { queue: true }]]);
});
