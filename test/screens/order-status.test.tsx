import { screen, waitFor } from '@testing-library/react-native';
import { disableNetwork, enableNetwork } from 'firebase/firestore';
import { AccessibilityInfo } from 'react-native';

import { getDemoId } from '@/dev/demo/demo-id';
import type { Order } from '@/domain/schemas/order';
import { createAccount } from '@/test/support/accounts';
import { backend } from '@/test/support/backend';
import { buildCartLine, buildMenuItem } from '@/test/support/catalog-builders';
import { devConsole } from '@/test/support/dev-servers';
import { createDinerWithOrder, updateOrder } from '@/test/support/diner-orders';

import { pressButton } from './support/controls';
import { dropRequest, interceptCalls } from './support/network';
import { renderApp, setOnline } from './support/render-app';

async function openOrder(overrides: Partial<Order> = {}) {
  const { account, order } = await createDinerWithOrder(overrides);
  const { connection } = await renderApp({ account, path: `order/${order.id}` });
  await screen.findByRole('button', { name: 'Help' });
  return { account, order, connection };
}

const findHeading = (name: string) => screen.findByRole('heading', { name });

describe('an order in progress', () => {
  test('follows a status change and announces it', async () => {
    const { order } = await openOrder({ status: 'accepted' });

    await updateOrder(order, { status: 'ready' });

    expect(await findHeading('Your food is ready')).toBeOnTheScreen();
    expect(screen.getByLabelText(/^Ready, \d+:\d\d [AP]M/)).toBeOnTheScreen();
    await waitFor(() =>
      expect(AccessibilityInfo.announceForAccessibilityWithOptions).toHaveBeenCalledWith(
        'Your food is ready. Pick it up at the counter.',
        { queue: true },
      ),
    );
  });

  test('shows the order number and the receipt with each note', async () => {
    const line = buildCartLine(buildMenuItem(), { qty: 2, note: 'No peanuts 🥜' });

    await openOrder({ number: 'K7M42Q', lines: [line], tipCents: 300 });

    expect(screen.getByText('K7M42Q')).toBeOnTheScreen();
    expect(screen.getByText('2 × Pad Thai')).toBeOnTheScreen();
    expect(screen.getByText('“No peanuts 🥜”')).toBeOnTheScreen();
    expect(screen.getByLabelText('Total, $24.80')).toBeOnTheScreen();
  });

  test('words a delivery as a delivery, with its address', async () => {
    await openOrder({ mode: 'delivery', status: 'out_for_delivery' });

    expect(await findHeading('On its way')).toBeOnTheScreen();
    expect(screen.getByLabelText('Delivered, not yet')).toBeOnTheScreen();
    expect(screen.getByText('1500 SW 5th Ave, Apt 4B')).toBeOnTheScreen();
  });
});

describe('curbside', () => {
  test('"I’m here" shows arrived and reaches the restaurant (acceptance check 7)', async () => {
    const restaurantId = getDemoId('Basil & Lime');
    const { order } = await openOrder({ restaurantId, mode: 'curbside', status: 'accepted' });
    await devConsole.setAutoAdvance({ userId: order.userId, isEnabled: false });

    await pressButton('I’m here');

    expect(await findHeading('You’ve arrived')).toBeOnTheScreen();
    await waitFor(async () =>
      expect(await devConsole.listKitchenEvents(order.id)).toMatchObject([
        { type: 'order.arrived', order: { vehicle: order.vehicle } },
      ]),
    );
  });

  test('disables "I’m here" until the order is accepted, and says why', async () => {
    await openOrder({ mode: 'curbside', status: 'placed' });

    expect(screen.getByRole('button', { name: 'I’m here' })).toBeDisabled();
    expect(screen.getByText('Available once your order is confirmed')).toBeOnTheScreen();
  });

  test('after an early arrival, says when the food is no longer being made', async () => {
    const { order } = await openOrder({ mode: 'curbside', status: 'accepted' });
    await updateOrder(order, { status: 'arrived' });
    await screen.findByText(/^Your food is still being made/);

    await updateOrder(order, { statusTimes: { ready: new Date() } });

    expect(await screen.findByText(/^Your food is ready/)).toBeOnTheScreen();
  });

  test('says so when "I’m here" does not reach the server', async () => {
    await openOrder({ mode: 'curbside', status: 'ready' });
    interceptCalls('markArrived', dropRequest);

    await pressButton('I’m here');

    expect(await screen.findByText(/^We couldn’t tell Test Kitchen/)).toBeOnTheScreen();
  });
});

describe('an order that ended without food', () => {
  test('shows the cancellation reason, and the refund as pending until it succeeds', async () => {
    const { order } = await openOrder({ status: 'cancelled', refundStatus: 'pending' });
    expect(screen.getByText('Test Kitchen said: “We ran out of noodles.”')).toBeOnTheScreen();
    expect(screen.getByRole('alert')).toHaveTextContent(/^Refund pending.*\$10\.90/);

    await updateOrder(order, { refundStatus: 'refunded' });

    expect(await screen.findByRole('alert', { name: /^Refunded in full/ })).toBeOnTheScreen();
  });

  test.each([
    ['declined', 'You weren’t charged.'],
    ['gateway_error', 'Any charge to Visa ···· 4242 will be reversed.'],
  ] as const)('after a %s payment, says "%s"', async (failureReason, expectedText) => {
    await openOrder({ status: 'payment_failed', failureReason, refundStatus: 'pending' });

    expect(screen.getByRole('alert')).toHaveTextContent(expectedText);
  });
});

describe('without a connection', () => {
  test('keeps the last status while the listener is down, then catches up', async () => {
    const { order, connection } = await openOrder({ status: 'placed' });
    await updateOrder(order, { status: 'accepted' });
    await screen.findByText('The kitchen has your order.');

    await disableNetwork(connection.firestore);
    await screen.findByRole('alert', { name: /^Reconnecting/ });
    await updateOrder(order, { status: 'ready' });
    expect(screen.getByText('The kitchen has your order.')).toBeOnTheScreen();
    await enableNetwork(connection.firestore);

    await findHeading('Your food is ready');
    await waitFor(() => expect(screen.queryByRole('alert')).not.toBeOnTheScreen());
  });

  test('shows the order number after a cold start', async () => {
    const { account, order } = await createDinerWithOrder({ status: 'ready' });
    await renderApp({ account, path: 'orders' });
    await findHeading('In progress');
    await setOnline(false);

    await renderApp({ account, path: `order/${order.id}` });

    expect(await screen.findByText(order.number)).toBeOnTheScreen();
    expect(screen.getByRole('alert')).toHaveTextContent(/^You’re offline/);
  });
});

describe('a link to an order', () => {
  test('of another diner finds nothing', async () => {
    const { order } = await createDinerWithOrder();

    await renderApp({ account: await createAccount(backend), path: `order/${order.id}` });

    expect(await findHeading('We can’t find that order')).toBeOnTheScreen();
  });

  test('asks a guest to sign in', async () => {
    await renderApp({ path: 'order/unknown' });

    expect(await findHeading('Sign in to see your orders')).toBeOnTheScreen();
  });
});
