import AsyncStorage from '@react-native-async-storage/async-storage';
import { fireEvent, screen, userEvent } from '@testing-library/react-native';
import { signInWithEmailAndPassword, signOut } from 'firebase/auth';

import { DECLINED_CARD_NUMBER } from '@/test/fakes/test-cards';
import { readStoredCart, storeCart } from '@/test/screens/support/menu';
import { buildCartLine, buildRestaurant } from '@/test/support/catalog-builders';
import { waitUntil } from '@/test/support/wait-until';

import { pressButton } from '../support/controls';
import {
  dropRequest,
  dropResponse,
  interceptCalls,
  listRequests,
  restoreCalls,
  withholdResponse,
} from '../support/network';
import { closeApp, renderApp, setOnline } from '../support/render-app';
import { createScenario } from './scenario';
import type { Scenario } from './scenario';
import { findOrderStatus, openCheckout } from './steps';

const UNKNOWN_OUTCOME_TEXT = 'Your order may have gone through.';

/** Returns once the server has settled the order, while the app still waits for the response. */
async function startPayment(scenario: Scenario) {
  await openCheckout(scenario);
  interceptCalls('placeOrder', withholdResponse);
  await pressButton(/^Place order/);
  await waitUntil(async () => (await scenario.listOrders()).length > 0);
}

async function terminateAppWhilePaying(scenario: Scenario) {
  await startPayment(scenario);
  await closeApp();
}

async function loseConnectionWhilePaying(scenario: Scenario) {
  const app = await openCheckout(scenario);
  interceptCalls('placeOrder', dropResponse);
  interceptCalls('resolveOrderRequest', dropRequest);
  await pressButton(/^Place order/);
  await screen.findByText(UNKNOWN_OUTCOME_TEXT);
  return app;
}

test('sends one request for a double tap', async () => {
  await openCheckout(await createScenario());
  const button = await screen.findByRole('button', { name: /^Place order/, disabled: false });

  fireEvent.press(button);
  fireEvent.press(button);

  await findOrderStatus();
  expect(listRequests('placeOrder')).toHaveLength(1);
});

test('goes back from a placed order to Discover, not to Checkout', async () => {
  await openCheckout(await createScenario());
  await pressButton(/^Place order/);
  await findOrderStatus();

  await pressButton('Back');

  expect(await screen.findByRole('tab', { name: 'Discover' })).toBeSelected();
});

test('stays on Checkout when Back is pressed during the payment', async () => {
  await startPayment(await createScenario());

  await pressButton('Back');

  expect(await screen.findByText(/we’re placing your order/)).toBeOnTheScreen();
  expect(screen.getByRole('button', { name: /^Place order/ })).toBeBusy();
});

test('disables the order offline and sends nothing on reconnection', async () => {
  await openCheckout(await createScenario());
  await setOnline(false);
  await userEvent.press(
    await screen.findByRole('button', { name: /^Place order/, disabled: true }),
  );

  await setOnline(true);

  await screen.findByRole('button', { name: /^Place order/, disabled: false });
  expect(listRequests('placeOrder')).toEqual([]);
});

test('sends nothing when the request id cannot be stored', async () => {
  await openCheckout(await createScenario());
  const rejectRequestWrite = async (key: string) => {
    if (key.includes('order-request')) throw new Error('database or disk is full');
  };

  await jest.mocked(AsyncStorage.setItem).withImplementation(rejectRequestWrite, async () => {
    await pressButton(/^Place order/);
    await screen.findByText(/Free up some storage/);
  });

  expect(listRequests('placeOrder')).toEqual([]);
});

describe('a lost response', () => {
  test('blocks a second order and does not deny a charge', async () => {
    await loseConnectionWhilePaying(await createScenario());

    expect(screen.queryByRole('button', { name: /^Place order/ })).not.toBeOnTheScreen();
    expect(screen.queryByText(/charged/)).not.toBeOnTheScreen();
  });

  test('leads to the order when the server is reachable again, without resending it', async () => {
    await loseConnectionWhilePaying(await createScenario());

    restoreCalls('resolveOrderRequest');

    await findOrderStatus();
    expect(listRequests('placeOrder')).toHaveLength(1);
  });

  test('leads to the order after a sign-out and a new sign-in', async () => {
    const scenario = await createScenario();
    const { auth } = (await loseConnectionWhilePaying(scenario)).connection;
    await signOut(auth);
    await screen.findByText('Sign in to check out');

    restoreCalls('resolveOrderRequest');
    await signInWithEmailAndPassword(auth, scenario.account.email, scenario.account.password);

    expect(await findOrderStatus()).toBeOnTheScreen();
  });
});

test('frees the cart for one new order when the request never arrived', async () => {
  const scenario = await createScenario();
  await openCheckout(scenario);
  interceptCalls('placeOrder', dropRequest);
  await pressButton(/^Place order/);
  await screen.findByText(/Your order didn’t go through/);

  restoreCalls('placeOrder');
  await pressButton(/^Place order/);

  await findOrderStatus();
  expect(await scenario.listChargedCents()).toEqual([2180]);
});

describe('a restart after the app was killed while paying', () => {
  test('opens the order and empties the cart, although the restaurant has closed', async () => {
    const scenario = await createScenario();
    await terminateAppWhilePaying(scenario);
    await scenario.updateRestaurant({ hours: [] });

    await renderApp();

    await findOrderStatus();
    expect(await readStoredCart()).toBeNull();
    expect(await scenario.listChargedCents()).toEqual([2180]);
  });

  test('reports a decline and keeps the cart', async () => {
    await terminateAppWhilePaying(
      await createScenario({ cards: [{ cardNumber: DECLINED_CARD_NUMBER }] }),
    );

    await renderApp();

    expect(await screen.findByText(/Your card was declined/)).toBeOnTheScreen();
    expect(await readStoredCart()).toMatchObject({ lines: [{ itemName: 'Pad Thai', qty: 2 }] });
  });

  test('keeps a cart that was started after the order', async () => {
    await terminateAppWhilePaying(await createScenario());
    const lines = [buildCartLine()];
    await storeCart(buildRestaurant(), lines);

    await renderApp();

    await findOrderStatus();
    expect(await readStoredCart()).toMatchObject({ lines });
  });
});
