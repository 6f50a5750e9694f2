import { screen, waitFor } from '@testing-library/react-native';

import type { AppDependencies } from '@/types/dependencies';

import { pressButton, pressControl } from '../support/controls';
import { renderApp } from '../support/render-app';
import type { Scenario } from './scenario';

export function selectRadio(name: string | RegExp) {
  return pressControl('radio', name);
}

/** Waits for every fetch, so that only the server notices a later change to the catalog. */
export async function openCheckout(
  { account }: Pick<Scenario, 'account'>,
  dependencies?: Partial<AppDependencies>,
) {
  const { queryClient, connection } = await renderApp({ account, path: 'cart', dependencies });
  await pressButton(/^Checkout/);
  await screen.findByRole('radio', { name: /^Pickup, / });
  await waitFor(() => expect(queryClient.isFetching()).toBe(0));
  return { queryClient, connection };
}

export async function reopenCheckout() {
  await pressButton('Back');
  await pressButton(/^Checkout/);
}

export function findOrderStatus() {
  return screen.findByRole('heading', { name: 'Receipt' });
}
