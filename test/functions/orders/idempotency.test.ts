import { startSuspendedOrder } from './breakpoint';
import { PAD_THAI } from './menu-fixture';
import { createOrderFixture, getIsoTime } from './order-fixture';
import type { OrderFixture } from './order-fixture';

let fixture: OrderFixture;
beforeEach(async () => {
  fixture = await createOrderFixture();
});
afterEach(() => fixture.close());

async function expectOnePlacedOrder(orderId: string) {
  await fixture.reconcileOrders();
  expect(await fixture.listOrders()).toMatchObject([{ id: orderId, status: 'placed' }]);
  expect(fixture.gateway.listCharges()).toEqual([
    { idempotencyKey: orderId, amountCents: 2180, status: 'approved' },
  ]);
  expect(fixture.listEventTypes()).toEqual(['order.placed']);
}

async function expectOneFailedOrder(expectedChargeStatuses: readonly string[]) {
  await fixture.reconcileOrders();
  expect(await fixture.listOrders()).toMatchObject([{ status: 'payment_failed' }]);
  expect(fixture.listChargeStatuses()).toEqual(expectedChargeStatuses);
  expect(fixture.listEventTypes()).toEqual([]);
}

describe('a repeated request', () => {
  test('20 concurrent calls yield one order, one charge, one event and one response', async () => {
    const request = fixture.buildRequest();
    const orderId = fixture.getOrderId(request);

    const results = await Promise.all(
      Array.from({ length: 20 }, () => fixture.placeOrder(request)),
    );

    expect(results).toEqual(Array(20).fill({ outcome: 'placed', orderId }));
    await expectOnePlacedOrder(orderId);
  });

  test.each(['placeOrder', 'resolveRequest'] as const)(
    '%s returns the order after a lost response, although the restaurant has closed',
    async (methodName) => {
      fixture.setNow(getIsoTime('20:59'));
      const request = fixture.buildRequest();
      const lostResult = await fixture.placeOrder(request);

      fixture.setNow(getIsoTime('21:05'));

      expect(await fixture[methodName](request)).toEqual(lostResult);
      await expectOnePlacedOrder(fixture.getOrderId(request));
    },
  );

  test('a different cart under the same request id does not change the order', async () => {
    const request = fixture.buildRequest();
    await startSuspendedOrder(fixture, request, 'before_charge');

    const { clientRequestId } = request;
    const tip = { kind: 'percent', percent: 20 } as const;
    await fixture.placeOrder(fixture.buildRequest({ clientRequestId, tip }));

    await expectOnePlacedOrder(fixture.getOrderId(request));
  });
});

describe('resolveOrderRequest', () => {
  const ABANDONED_RESULT = { outcome: 'rejected', reason: 'request_abandoned' };

  test('abandons a request that never arrived, and rejects its late arrival', async () => {
    const request = fixture.buildRequest();

    expect(await fixture.resolveRequest(request)).toEqual(ABANDONED_RESULT);
    expect(await fixture.placeOrder(request)).toEqual(ABANDONED_RESULT);

    fixture.advanceClock({ minutes: 10 });
    await fixture.reconcileOrders();
    expect(await fixture.listOrders()).toEqual([]);
    expect(fixture.gateway.listCharges()).toEqual([]);
  });

  test('agrees with a concurrent placeOrder, whichever is first', async () => {
    const requests = Array.from({ length: 10 }, () => fixture.buildRequest());

    const [placeResults, resolveResults] = await Promise.all([
      Promise.all(requests.map((request) => fixture.placeOrder(request))),
      Promise.all(requests.map(fixture.resolveRequest)),
    ]);

    expect(resolveResults).toEqual(placeResults);
    const placedCount = placeResults.filter(({ outcome }) => outcome === 'placed').length;
    expect(fixture.gateway.listCharges()).toHaveLength(placedCount);
  });
});

describe.each([
  ['before_charge', []],
  ['after_charge', ['reversed']],
] as const)('a call that stops at %s', (position, chargeStatusesAfterTimeout) => {
  test('is completed by a retry at the stored price', async () => {
    const request = fixture.buildRequest();
    await startSuspendedOrder(fixture, request, position);
    await fixture.updateCatalog({ acceptingOrders: false }, [{ ...PAD_THAI, priceCents: 1500 }]);

    expect(await fixture.placeOrder(request)).toMatchObject({ outcome: 'placed' });
    await expectOnePlacedOrder(fixture.getOrderId(request));
  });

  test('is completed by resolveOrderRequest, and returns that order if it resumes', async () => {
    const request = fixture.buildRequest();
    const { resumeCall } = await startSuspendedOrder(fixture, request, position);

    const result = await fixture.resolveRequest(request);

    expect(await resumeCall()).toEqual(result);
    await expectOnePlacedOrder(fixture.getOrderId(request));
  });

  test('is not settled by reconcileOrders within 5 minutes', async () => {
    await startSuspendedOrder(fixture, fixture.buildRequest(), position);

    fixture.advanceClock({ minutes: 4 });
    await fixture.reconcileOrders();

    expect(await fixture.listOrders()).toEqual([]);
  });

  test('fails after 5 minutes, and leaves no approved charge if it resumes', async () => {
    const { resumeCall } = await startSuspendedOrder(fixture, fixture.buildRequest(), position);

    fixture.advanceClock({ minutes: 5 });
    await fixture.reconcileOrders();

    expect(await resumeCall()).toMatchObject({ failureReason: 'gateway_error' });
    await expectOneFailedOrder(chargeStatusesAfterTimeout);
  });

  test('has an approved charge only if it is placed, when a retry races reconcileOrders', async () => {
    const requests = Array.from({ length: 10 }, () => fixture.buildRequest());
    await Promise.all(requests.map((request) => startSuspendedOrder(fixture, request, position)));
    fixture.advanceClock({ minutes: 5 });

    const retries = requests.map((request) => fixture.placeOrder(request));
    // Reconciliation starts once the first retry has settled, while the others are in flight.
    await Promise.race(retries);
    await fixture.reconcileOrders();
    const results = await Promise.all(retries);
    await fixture.reconcileOrders();

    for (const [index, orderId] of requests.map(fixture.getOrderId).entries()) {
      const { status } = await fixture.readOrder(orderId);
      const isPlaced = status === 'placed';
      expect(results[index]?.outcome).toBe(status);
      expect(fixture.gateway.listCharges(orderId)[0]?.status === 'approved').toBe(isPlaced);
      expect(fixture.listEventTypes(orderId)).toEqual(isPlaced ? ['order.placed'] : []);
    }
  });
});

test('reconcileOrders sends an order whose trigger never ran', async () => {
  await expectOnePlacedOrder(await fixture.createPlacedOrder());
});
