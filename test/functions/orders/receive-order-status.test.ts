import { addSeconds } from 'date-fns/addSeconds';

import { receiveOrderStatus } from '@/functions/src/restaurants/receive-order-status';
import { createSignedHeaders } from '@/functions/src/restaurants/signature';
import type { SignedRequest } from '@/functions/src/restaurants/signature';
import { getWebhookSecret } from '@/test/fakes/fake-restaurant';

import { createOrderFixture, getIsoTime } from './order-fixture';
import type { OrderFixture } from './order-fixture';

let fixture: OrderFixture;
let orderId: string;
beforeEach(async () => {
  fixture = await createOrderFixture();
  orderId = await fixture.createPlacedOrder();
});
afterEach(() => fixture.close());

function buildBody(overrides: object = {}): string {
  const message = { orderId, status: 'accepted', sentAt: getIsoTime('12:00'), ...overrides };
  return JSON.stringify(message, null, 2);
}

function signRequest(body: string, clockOffsetSeconds = 0): SignedRequest {
  const signedAt = addSeconds(fixture.dependencies.getNow(), clockOffsetSeconds);
  const headers = createSignedHeaders(body, getWebhookSecret(fixture.restaurant.id), signedAt);
  return { headers, rawBody: Buffer.from(body) };
}

async function expectRefusal(request: SignedRequest, status: number, errorText: string) {
  const orderBefore = await fixture.readOrder(orderId);

  const response = await receiveOrderStatus(fixture.dependencies, request);

  expect(response).toEqual({ status, body: { error: expect.stringContaining(errorText) } });
  expect(await fixture.readOrder(orderId)).toEqual(orderBefore);
}

const readEstimate = async () => (await fixture.readOrder(orderId)).estReadyAt.toISOString();

describe('a valid message', () => {
  test('is verified over its raw bytes, including a byte order mark and indentation', async () => {
    const request = signRequest(`\uFEFF${buildBody({ estReadyAt: null })}`, -300);

    expect(await receiveOrderStatus(fixture.dependencies, request)).toEqual({
      status: 200,
      body: { result: 'applied', status: 'accepted' },
    });
  });

  test('replaces the estimate, and a later message without one keeps it', async () => {
    await fixture.sendStatus(orderId, 'accepted', { estReadyAt: '2027-01-08T12:35:00-08:00' });
    await fixture.sendStatus(orderId, 'ready');

    expect(await readEstimate()).toBe(getIsoTime('12:35'));
  });

  test('that repeats the status updates only the estimate', async () => {
    await fixture.sendStatus(orderId, 'accepted');
    const { statusTimes, pendingOperations } = await fixture.readOrder(orderId);
    fixture.advanceClock({ minutes: 5 });

    const estReadyAt = getIsoTime('12:45');
    const response = await fixture.sendStatus(orderId, 'accepted', { estReadyAt });

    expect(response).toEqual({ status: 200, body: { result: 'repeated', status: 'accepted' } });
    expect(await readEstimate()).toBe(estReadyAt);
    expect(await fixture.readOrder(orderId)).toMatchObject({ statusTimes, pendingOperations });
  });

  test('that repeats a cancellation keeps the first reason', async () => {
    await fixture.sendStatus(orderId, 'cancelled', { reason: 'First' });

    await fixture.sendStatus(orderId, 'cancelled', { reason: 'Second' });

    expect(await fixture.readOrder(orderId)).toMatchObject({ cancellation: { reason: 'First' } });
  });

  test.each(['accepted', 'ready', 'completed'] as const)(
    'with status %s is ignored when it is older than the last applied one',
    async (status) => {
      await fixture.sendStatus(orderId, 'accepted');

      const fields = { sentAt: getIsoTime('11:59'), estReadyAt: getIsoTime('13:00') };
      const response = await fixture.sendStatus(orderId, status, fields);

      expect(response).toEqual({ status: 200, body: { result: 'ignored', status: 'accepted' } });
      expect(await readEstimate()).toBe(getIsoTime('12:20'));
    },
  );

  test('that gets 409 changes nothing', async () => {
    const orderBefore = await fixture.readOrder(orderId);

    const response = await fixture.sendStatus(orderId, 'ready', {
      estReadyAt: getIsoTime('13:00'),
    });

    expect(response).toMatchObject({ status: 409, body: { status: 'placed' } });
    expect(await fixture.readOrder(orderId)).toEqual(orderBefore);
  });
});

describe('a malformed message gets 400', () => {
  test.each([
    ['sentAt more than 5 minutes ahead', { sentAt: getIsoTime('12:06') }, 'sentAt'],
    ['no sentAt', { sentAt: undefined }, 'sentAt'],
    ['an unknown status', { status: 'cooking' }, 'status'],
    ['a path as the order id', { orderId: 'a/messages/b' }, 'orderId'],
    ['an estimate that is not a time', { estReadyAt: 'soon' }, 'estReadyAt'],
    ['an estimate in the year 0', { estReadyAt: '0000-01-01T00:00:00Z' }, 'estReadyAt'],
    ['a cancellation with no reason', { status: 'cancelled' }, 'reason'],
    ['a cancellation with a blank reason', { status: 'cancelled', reason: ' ' }, 'reason'],
    ['a 501-character reason', { status: 'cancelled', reason: 'x'.repeat(501) }, 'reason'],
  ])('for %s', (_title, overrides, fieldName) =>
    expectRefusal(signRequest(buildBody(overrides)), 400, fieldName),
  );

  test.each([
    ['', 'JSON'],
    ['{"orderId":', 'JSON'],
    ['null', 'expected object'],
  ])('for the body "%s"', (body, errorText) => expectRefusal(signRequest(body), 400, errorText));
});

describe('an unauthenticated message gets 401', () => {
  const expectUnauthorized = (request: SignedRequest) =>
    expectRefusal(request, 401, 'X-Takewell-Signature');

  test('without a signature', () =>
    expectUnauthorized({ ...signRequest(buildBody()), headers: {} }));

  test('with a truncated signature', async () => {
    const { headers, rawBody } = signRequest(buildBody());

    await expectUnauthorized({ headers: { ...headers, 'x-takewell-signature': 'ab' }, rawBody });
  });

  test('with a body that changed after signing', async () => {
    const { headers } = signRequest(buildBody({ status: 'placed' }));

    await expectUnauthorized({ headers, rawBody: Buffer.from(buildBody()) });
  });

  test.each([-301, 301])('with a timestamp %d seconds from now', (offsetSeconds) =>
    expectUnauthorized(signRequest(buildBody(), offsetSeconds)),
  );

  test('for an unknown order', () =>
    expectUnauthorized(signRequest(buildBody({ orderId: 'unknown' }))));

  test('for another restaurant’s order', async () => {
    const { id } = await fixture.createRestaurant([]);

    const response = await fixture.restaurantClient.sendStatus(id, { orderId, status: 'accepted' });

    expect(response.status).toBe(401);
    expect(await fixture.readOrder(orderId)).toMatchObject({ status: 'placed' });
  });
});
