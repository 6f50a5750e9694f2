import { screen, userEvent, waitFor } from '@testing-library/react-native';

import type { AppDependencies } from '@/types/dependencies';

import { renderApp } from '../support/render-app';
import type { Scenario } from './scenario';

/** Waits until the button is enabled. */
export async function pressButton(name: string | RegExp) {
  await userEvent.press(await screen.findByRole('button', { name, disabled: false }));
}

export async function selectRadio(name: string | RegExp) {
  await userEvent.press(await screen.findByRole('radio', { name, disabled: false }));
}

export async function fillFields(valuesByLabel: Record<string, string>) {
  for (const [label, value] of Object.entries(valuesByLabel)) {
    await userEvent.paste(await screen.findByLabelText(label), value);
  }
}

/** Waits for every fetch, so that only the server notices a later change to the catalog. */
export async function openCheckout({ account }: Scenario, dependencies?: Partial<AppDependencies>) {
  const { queryClient, connection } = await renderApp({ account, path: 'cart', dependencies });
  await pressButton(/^Checkout/);
  await screen.findByRole('radio', { name: /^Pickup, / });
  await waitFor(() => expect(queryClient.isFetching()).toBe(0));
  return { queryClient, connection };
}

export function findOrderStatus() {
  return screen.findByRole('heading', { name: 'Receipt' });
}
