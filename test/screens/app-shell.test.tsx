import { screen, userEvent } from '@testing-library/react-native';

import { createAccount } from '@/test/support/accounts';

import { backend } from './support/backend';
import { renderApp } from './support/render-app';

test('leads from an unknown link to Discover', async () => {
  await renderApp({ path: 'no-such-page' });

  await userEvent.press(await screen.findByRole('button', { name: 'Browse restaurants' }));

  expect(await screen.findByRole('tab', { name: 'Discover' })).toBeSelected();
});
