import '@/test/support/retry-emulator-faults';

import { runScheduledFunctions } from '@/dev/backend/scheduled-tasks';
import { getWebhookSecret } from '@/test/fakes/fake-restaurant';
import { buildMenuCategory, buildMenuItem, buildRestaurant } from '@/test/support/catalog-builders';
import { writeRestaurant, writeWebhook } from '@/test/support/catalog-writer';
import { DEV_URLS, devConsole } from '@/test/support/dev-servers';
import { waitUntil } from '@/test/support/wait-until';

import { dependencies, placeDemoOrder, waitForStatus } from './demo-backend';

const { firestore } = dependencies;

/** Creates a restaurant with one item, outside the range of every other test's location. */
async function createRestaurant() {
  const restaurant = buildRestaurant({ lat: -45, lng: 170 });
  const item = buildMenuItem();
  await writeRestaurant(firestore, restaurant, [buildMenuCategory({ items: [item] })]);
  await writeWebhook(firestore, restaurant.id, {
    url: DEV_URLS.console,
    secret: getWebhookSecret(restaurant.id),
  });
  return { restaurantId: restaurant.id, itemId: item.id };
}

describe('kitchen', () => {
  test('auto-advances one diner’s order and leaves another’s', async () => {
    const manualOrder = await placeDemoOrder({ autoAdvance: { isEnabled: false, stepSeconds: 0 } });
    const order = await placeDemoOrder({ autoAdvance: { isEnabled: true, stepSeconds: 0 } });

    await waitForStatus(order.id, 'completed');

    expect(await devConsole.listKitchenOrders()).toContainEqual(
      expect.objectContaining({ id: manualOrder.id, status: 'placed' }),
    );
  });

  test('cancels an order with a reason', async () => {
    const { id: orderId } = await placeDemoOrder();

    await devConsole.sendStatus({ orderId, status: 'cancelled', reason: 'No charcoal' });

    const { cancellation } = await waitForStatus(orderId, 'cancelled');
    expect(cancellation).toEqual({ actor: 'restaurant', reason: 'No charcoal' });
  });

  test('relays the rejection of an illegal transition', async () => {
    const { id: orderId } = await placeDemoOrder();

    await expect(devConsole.sendStatus({ orderId, status: 'completed' })).rejects.toThrow(
      'responded 409',
    );
  });

  test('responds 404 for an order that it has not received', async () => {
    const result = devConsole.sendStatus({ orderId: 'unknown', status: 'accepted' });

    await expect(result).rejects.toThrow('responded 404');
  });
});

describe('recorded messages', () => {
  test('lists the e-mail of one recipient', async () => {
    const { diner, number } = await placeDemoOrder();

    await waitUntil(async () => (await devConsole.listEmails(diner.email)).length);

    expect(await devConsole.listEmails(diner.email.toUpperCase())).toMatchObject([
      { to: diner.email, text: expect.stringContaining(number) },
    ]);
  });

  test('lists the pushes of one user', async () => {
    const { id: orderId, userId } = await placeDemoOrder();

    await waitUntil(async () => (await devConsole.listPushes(userId)).length);

    expect(await devConsole.listPushes(userId)).toMatchObject([{ userId, orderId }]);
  });
});

describe('menu controls', () => {
  test('marks an item sold out', async () => {
    const { restaurantId, itemId } = await createRestaurant();

    await devConsole.sendAvailability({
      restaurantId,
      items: [{ id: itemId, available: false }],
    });

    expect(await devConsole.getMenu(restaurantId)).toMatchObject([
      { items: [{ available: false }] },
    ]);
  });

  test('changes a price', async () => {
    const { restaurantId, itemId } = await createRestaurant();

    await devConsole.setPrice({ restaurantId, itemId, priceCents: 1275 });

    expect(await devConsole.getMenu(restaurantId)).toMatchObject([
      { items: [{ priceCents: 1275 }] },
    ]);
  });

  test('rejects a negative price and names the field', async () => {
    const result = devConsole.setPrice({ ...(await createRestaurant()), priceCents: -1 });

    await expect(result).rejects.toThrow(/responded 400.*priceCents/);
  });
});

test('the timer’s request cancels an order that is past its acceptance deadline', async () => {
  const { id: orderId } = await placeDemoOrder();
  await firestore.doc(`orders/${orderId}`).update({ acceptanceDeadline: new Date(0) });

  await runScheduledFunctions(DEV_URLS.functions);

  expect((await waitForStatus(orderId, 'cancelled')).cancellation?.actor).toBe('system');
});
