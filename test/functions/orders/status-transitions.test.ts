import { subMinutes } from 'date-fns/subMinutes';

import { fulfillmentModeSchema } from '@/domain/schemas/cart';
import type { FulfillmentMode } from '@/domain/schemas/cart';
import { orderStatusSchema } from '@/domain/schemas/order';
import type { OrderStatus } from '@/domain/schemas/order';
import { createAccount } from '@/test/support/accounts';
import { buildOrder, TEST_VEHICLE, writeOrder } from '@/test/support/order-builders';
import allowedTransitions from '@/test/vectors/allowed-transitions.json';

import { createOrderFixture } from './order-fixture';
import type { OrderFixture } from './order-fixture';

const STATUSES = orderStatusSchema.options;

let fixture: OrderFixture;
beforeEach(async () => {
  fixture = await createOrderFixture();
});
afterEach(() => fixture.close());

/** Writes an order of the fixture's diner, past its acceptance deadline, and returns its id. */
async function createOrder(mode: FulfillmentMode, status: OrderStatus) {
  const { firestore, getNow } = fixture.dependencies;
  const fields = { userId: fixture.diner.id, mode, status, createdAt: subMinutes(getNow(), 30) };
  return (await writeOrder(firestore, buildOrder(fields, fixture.restaurant))).id;
}

const readStatus = async (orderId: string) => (await fixture.readOrder(orderId)).status;

describe.each(fulfillmentModeSchema.options)('a %s order', (mode) => {
  function getExpectedStatus(actor: string, fromStatus: OrderStatus, toStatus: OrderStatus) {
    const isAllowed = allowedTransitions.some(
      (row) =>
        row.mode === mode &&
        row.actor === actor &&
        row.fromStatus === fromStatus &&
        row.toStatus === toStatus,
    );
    return isAllowed ? toStatus : fromStatus;
  }

  test.each(STATUSES)('in status %s follows the table for every restaurant message', (fromStatus) =>
    Promise.all(
      STATUSES.map(async (toStatus) => {
        const orderId = await createOrder(mode, fromStatus);

        const response = await fixture.sendStatus(orderId, toStatus, { reason: 'Closing early' });

        const status = getExpectedStatus('restaurant', fromStatus, toStatus);
        const isSuccess = status === toStatus || (status === 'arrived' && toStatus === 'ready');
        expect({ toStatus, response, status: await readStatus(orderId) }).toMatchObject({
          toStatus,
          response: { status: isSuccess ? 200 : 409, body: { status } },
          status,
        });
      }),
    ),
  );

  test('follows the table for markArrived in every status', async () => {
    for (const fromStatus of STATUSES) {
      const orderId = await createOrder(mode, fromStatus);

      const result = await fixture.markArrived(orderId);

      const status = getExpectedStatus('diner', fromStatus, 'arrived');
      expect(await readStatus(orderId)).toBe(status);
      expect(result).toEqual(
        status === 'arrived' ? { outcome: 'arrived' } : { outcome: 'rejected', status },
      );
    }
  });

  test('follows the table for the acceptance deadline in every status', async () => {
    const orderIds = await Promise.all(STATUSES.map((status) => createOrder(mode, status)));

    await fixture.reconcileOrders();

    expect(await Promise.all(orderIds.map(readStatus))).toEqual(
      STATUSES.map((fromStatus) => getExpectedStatus('system', fromStatus, 'cancelled')),
    );
  });
});

describe('markArrived', () => {
  test('sets arrived and sends the vehicle to the restaurant (acceptance check 7)', async () => {
    const orderId = await fixture.createPlacedOrder({ mode: 'curbside', vehicle: TEST_VEHICLE });
    await fixture.sendStatus(orderId, 'accepted');

    await fixture.markArrived(orderId);
    await fixture.runTrigger(orderId);

    expect(await readStatus(orderId)).toBe('arrived');
    expect(fixture.restaurantServer.listEvents()).toMatchObject([
      { type: 'order.placed' },
      { type: 'order.arrived', order: { vehicle: TEST_VEHICLE } },
    ]);
  });

  test('sends one event for two concurrent calls', async () => {
    const orderId = await createOrder('curbside', 'ready');

    const results = await Promise.all([fixture.markArrived(orderId), fixture.markArrived(orderId)]);
    await fixture.runTrigger(orderId);

    expect(results).toEqual([{ outcome: 'arrived' }, { outcome: 'arrived' }]);
    expect(fixture.listEventTypes()).toEqual(['order.arrived']);
  });

  test('followed by ready keeps arrived, and records and announces ready once', async () => {
    const orderId = await createOrder('curbside', 'accepted');
    await fixture.markArrived(orderId);
    const readyAt = fixture.dependencies.getNow();

    const response = await fixture.sendStatus(orderId, 'ready');
    fixture.advanceClock({ minutes: 1 });
    await fixture.sendStatus(orderId, 'ready');
    await fixture.runTrigger(orderId);

    expect(response).toEqual({ status: 200, body: { result: 'applied', status: 'arrived' } });
    expect(await fixture.readOrder(orderId)).toMatchObject({
      status: 'arrived',
      statusTimes: { ready: readyAt },
    });
    expect(fixture.listPushTitles()).toEqual(['You’re checked in', 'Your order is ready']);
  });

  test('refuses another diner’s order in the same way as an unknown one', async () => {
    const otherDiner = await createAccount(fixture.dependencies);

    for (const orderId of [await createOrder('curbside', 'ready'), 'unknown']) {
      const result = fixture.markArrived(orderId, otherDiner.id);
      await expect(result).rejects.toMatchObject({ code: 'permission-denied' });
    }
  });
});
