import { reconcileOrders } from '@/functions/src/orders/reconcile-orders';
import { startServer } from '@/test/fakes/start-server';

import { createBreakpoint } from './breakpoint';
import { createOrderFixture, getIsoTime } from './order-fixture';
import type { OrderFixture } from './order-fixture';

jest.mock('firebase-functions/logger');

let fixture: OrderFixture;
beforeEach(async () => {
  fixture = await createOrderFixture();
});
afterEach(() => fixture.close());

const getWebhookReference = () =>
  fixture.dependencies.firestore.doc(`restaurantWebhooks/${fixture.restaurant.id}`);

async function reconcileAt(localTime: string) {
  fixture.setNow(getIsoTime(localTime));
  await fixture.reconcileOrders();
}

describe('a restaurant server that is down', () => {
  beforeEach(() => fixture.restaurantServer.setAvailable(false));

  test('receives the order in the first run after it recovers', async () => {
    const orderId = await fixture.createPlacedOrder();
    await fixture.runTrigger(orderId);
    for (const localTime of ['12:01', '12:02', '12:03', '12:04']) await reconcileAt(localTime);

    fixture.restaurantServer.setAvailable(true);
    await reconcileAt('12:05');

    expect(fixture.listEventTypes()).toEqual(['order.placed']);
    expect(fixture.listChargeStatuses()).toEqual(['approved']);
  });

  test('until 11:00 can accept an order placed at 9:00 for 12:15', async () => {
    fixture.setNow(getIsoTime('09:00'));
    const orderId = await fixture.createPlacedOrder({ scheduledFor: getIsoTime('12:15') });
    for (const localTime of ['09:00', '09:16', '10:59']) await reconcileAt(localTime);

    fixture.restaurantServer.setAvailable(true);
    await reconcileAt('11:00');

    expect(fixture.listEventTypes()).toEqual(['order.placed']);
    expect(await fixture.sendStatus(orderId, 'accepted')).toMatchObject({ status: 200 });
    expect(fixture.listChargeStatuses()).toEqual(['approved']);
  });

  test('past the deadline receives only the cancellation', async () => {
    await fixture.runTrigger(await fixture.createPlacedOrder());
    await reconcileAt('12:15');

    fixture.restaurantServer.setAvailable(true);
    await reconcileAt('12:16');

    expect(fixture.listEventTypes()).toEqual(['order.cancelled']);
  });

  test('does not block the receipt or the refund', async () => {
    await fixture.runTrigger(await fixture.createPlacedOrder());
    expect(fixture.sentEmails).toHaveLength(1);

    await reconcileAt('12:15');
    expect(fixture.listChargeStatuses()).toEqual(['reversed']);
  });

  test('does not starve a later order when its failures fill a batch', async () => {
    const runSmallBatch = () => reconcileOrders(fixture.dependencies, { batchSize: 2 });
    await Promise.all([fixture.createPlacedOrder(), fixture.createPlacedOrder()]);
    fixture.advanceClock({ minutes: 1 });
    const laterOrderId = await fixture.createPlacedOrder();
    fixture.advanceClock({ minutes: 1 });

    await runSmallBatch();
    expect(fixture.sentPushes).toHaveLength(2);

    await runSmallBatch();
    expect(fixture.sentPushes[2]).toMatchObject({ orderId: laterOrderId });
  });
});

describe('the acceptance deadline', () => {
  test('cancels and refunds an unaccepted order, and tells the diner and the restaurant', async () => {
    const orderId = await fixture.createPlacedOrder();
    await reconcileAt('12:14');
    expect(await fixture.readOrder(orderId)).toMatchObject({ status: 'placed' });

    await reconcileAt('12:15');

    expect(await fixture.readOrder(orderId)).toMatchObject({
      status: 'cancelled',
      cancellation: { actor: 'system' },
      refundStatus: 'refunded',
    });
    expect(fixture.listChargeStatuses()).toEqual(['reversed']);
    expect(fixture.listEventTypes()).toEqual(['order.placed', 'order.cancelled']);
    expect(fixture.listPushTitles()).toEqual(['Order placed', 'Your order was cancelled']);
    expect(fixture.sentEmails[1]?.text).toContain('didn’t confirm your order in time');
  });

  test('does not cancel an accepted order', async () => {
    const orderId = await fixture.createPlacedOrder();
    await fixture.sendStatus(orderId, 'accepted');

    await reconcileAt('13:00');

    expect(await fixture.readOrder(orderId)).toMatchObject({ status: 'accepted' });
  });

  test('refunds an order only if a concurrent acceptance gets 409', async () => {
    const orderId = await fixture.createPlacedOrder();
    fixture.advanceClock({ minutes: 15 });

    const [response] = await Promise.all([
      fixture.sendStatus(orderId, 'accepted'),
      fixture.reconcileOrders(),
    ]);

    const { status } = await fixture.readOrder(orderId);
    expect([
      [200, 'accepted', 'approved'],
      [409, 'cancelled', 'reversed'],
    ]).toContainEqual([response.status, status, ...fixture.listChargeStatuses()]);
  });

  test('refunds the order of a restaurant that has no webhook', async () => {
    await getWebhookReference().delete();
    await fixture.runTrigger(await fixture.createPlacedOrder());

    await reconcileAt('12:15');

    expect(fixture.listChargeStatuses()).toEqual(['reversed']);
  });
});

describe('a webhook request', () => {
  let server: Awaited<ReturnType<typeof startServer>>;
  afterEach(() => server.close());

  async function replaceWebhookServer(listener: Parameters<typeof startServer>[0]) {
    server = await startServer(listener);
    await getWebhookReference().update({ url: server.url });
  }

  const restoreWebhook = () =>
    getWebhookReference().set(fixture.restaurantServer.getWebhook(fixture.restaurant.id));

  test('that times out is retried', async () => {
    await replaceWebhookServer((request) => request.resume());
    const orderId = await fixture.createPlacedOrder();
    await fixture.runTrigger(orderId, { ...fixture.dependencies, webhookTimeoutMs: 50 });

    await restoreWebhook();
    await fixture.reconcileOrders();

    expect(fixture.restaurantServer.listEvents()).toMatchObject([
      { eventId: `${orderId}:order.placed` },
    ]);
  });

  test('does not follow a redirect', async () => {
    const { url } = fixture.restaurantServer.getWebhook(fixture.restaurant.id);
    await replaceWebhookServer((_request, response) =>
      response.writeHead(307, { Location: url }).end(),
    );
    const orderId = await fixture.createPlacedOrder();

    await fixture.runTrigger(orderId);

    expect(fixture.listEventTypes()).toEqual([]);
    expect((await fixture.readOrder(orderId)).pendingOperations).toHaveLength(1);
  });

  test('for order.cancelled waits for an order.placed in flight', async () => {
    const breakpoint = createBreakpoint();
    await replaceWebhookServer((_request, response) =>
      breakpoint.suspendCall().then(() => response.end()),
    );
    const orderId = await fixture.createPlacedOrder();
    const firstTrigger = fixture.runTrigger(orderId);
    await breakpoint.waitUntilReached();

    await fixture.sendStatus(orderId, 'cancelled', { reason: 'Closing early' });
    await fixture.runTrigger(orderId);
    expect(fixture.listChargeStatuses()).toEqual(['reversed']);

    await restoreWebhook();
    await fixture.reconcileOrders();
    expect(fixture.listEventTypes()).toEqual([]);

    breakpoint.resumeCalls();
    await firstTrigger;
    expect(fixture.listEventTypes()).toEqual(['order.cancelled']);
  });
});
