import type { CartLine } from '@/domain/schemas/cart';
import type { PlaceOrderRequest, RejectionReason } from '@/domain/schemas/order-request';
import { placeOrder } from '@/functions/src/orders/place-order';
import { createAccount } from '@/test/support/accounts';
import { buildCartLine, buildMenuItem } from '@/test/support/catalog-builders';
import { TEST_VEHICLE } from '@/test/support/order-builders';

import { CURRY, PAD_THAI } from './menu-fixture';
import { createOrderFixture, getIsoTime } from './order-fixture';
import type { OrderFixture } from './order-fixture';

let fixture: OrderFixture;
beforeEach(async () => {
  fixture = await createOrderFixture();
});
afterEach(() => fixture.close());

async function expectNoSideEffects() {
  expect(fixture.gateway.listCharges()).toEqual([]);
  expect(await fixture.listAttempts()).toEqual([]);
  expect(await fixture.listOrders()).toEqual([]);
}

async function expectRejection(
  overrides: Partial<PlaceOrderRequest>,
  reason: RejectionReason,
  lineIndex?: number,
) {
  const result = await fixture.placeOrder(fixture.buildRequest(overrides));
  expect(result).toEqual({ outcome: 'rejected', reason, lineIndex });
  await expectNoSideEffects();
}

const buildLines = (overrides: Partial<CartLine>) => ({ lines: [buildCartLine(CURRY, overrides)] });
const buildCustomTip = (amountCents: number) => ({ tip: { kind: 'custom', amountCents } });

test.each([
  ['quantity 0', buildLines({ qty: 0 }), 'lines.0.qty'],
  ['quantity 21', buildLines({ qty: 21 }), 'lines.0.qty'],
  ['quantity 1.5', buildLines({ qty: 1.5 }), 'lines.0.qty'],
  ['a 201-character note', buildLines({ note: 'x'.repeat(201) }), 'lines.0.note'],
  ['a 1 MB note', buildLines({ note: 'x'.repeat(2 ** 20) }), 'lines.0.note'],
  ['a tip of -1', buildCustomTip(-1), 'tip.amountCents'],
  ['a tip of 50,001', buildCustomTip(50_001), 'tip.amountCents'],
  ['an empty cart', { lines: [] }, 'lines'],
  ['101 lines', { lines: Array(101).fill(buildCartLine(CURRY)) }, 'lines'],
  ['10,000 invalid lines by their count', { lines: Array(10_000).fill({}) }, 'lines'],
  ['10,000 option ids', buildLines({ optionIds: Array(10_000).fill('') }), 'lines.0.optionIds'],
  ['a path as the restaurant id', { restaurantId: 'a/menuCategories/b' }, 'restaurantId'],
  ['a slot without a UTC offset', { scheduledFor: '2027-01-08T14:45:00' }, 'scheduledFor'],
  ['a blank vehicle colour', { vehicle: { make: 'Subaru', colour: ' ' } }, 'vehicle.colour'],
])('refuses %s, naming the field', async (_title, overrides, path) => {
  const result = fixture.placeOrder({ ...fixture.buildRequest(), ...overrides });

  await expect(result).rejects.toMatchObject({ code: 'invalid-argument', details: { path } });
  await expectNoSideEffects();
});

test('refuses a guest', async () => {
  const result = placeOrder(fixture.dependencies, { data: fixture.buildRequest() });

  await expect(result).rejects.toMatchObject({ code: 'unauthenticated' });
});

test('refuses an unverified account', async () => {
  const auth = { uid: fixture.diner.id, token: { email_verified: false } };

  const result = placeOrder(fixture.dependencies, { data: fixture.buildRequest(), auth });

  await expect(result).rejects.toMatchObject({ code: 'permission-denied' });
});

describe('lines', () => {
  test.each([
    ['a missing required option', []],
    ['two picks where maxPick is 1', ['tofu', 'shrimp']],
    ['a repeated option', ['tofu', 'tofu']],
    ['a deleted option', ['deleted-option']],
    ['a sold-out option', ['sold-out-duck']],
    ['another item’s option', ['tofu', 'roti']],
  ])('rejects %s, with the index of its line', async (_title, optionIds) => {
    const lines = [buildCartLine(CURRY), buildCartLine(PAD_THAI, { optionIds })];

    await expectRejection({ lines }, 'invalid_options', 1);
  });

  test('rejects another restaurant’s item', async () => {
    const foreignItem = buildMenuItem();
    await fixture.createRestaurant([foreignItem]);

    await expectRejection({ lines: [buildCartLine(foreignItem)] }, 'item_unavailable', 0);
  });

  test('rejects a sold-out item', async () => {
    await fixture.updateCatalog({}, [{ ...PAD_THAI, available: false }]);

    await expectRejection({}, 'item_unavailable', 0);
  });

  test('rejects a subtotal one cent under the minimum', async () => {
    await fixture.updateCatalog({ minOrderCents: 2001 });

    await expectRejection({}, 'below_minimum');
  });

  test('rejects an unknown restaurant', async () => {
    await expectRejection({ restaurantId: 'unknown' }, 'restaurant_not_found');
  });
});

describe('time', () => {
  test.each([
    ['a 14:45 slot at 16:00', '16:00', getIsoTime('14:45')],
    ['a slot off the grid', '12:00', getIsoTime('14:50')],
    ['a slot tomorrow', '12:00', '2027-01-09T12:15:00-08:00'],
    ['a slot after closing', '12:00', getIsoTime('21:15')],
    ['a slot whose lead time is 3 minutes short', '12:13', getIsoTime('12:30')],
  ])('rejects %s', async (_title, localTime, scheduledFor) => {
    fixture.setNow(getIsoTime(localTime));

    await expectRejection({ scheduledFor }, 'slot_unavailable');
  });

  test('keeps a slot whose lead time is 2 minutes short', async () => {
    fixture.setNow(getIsoTime('12:12'));

    const orderId = await fixture.createPlacedOrder({ scheduledFor: getIsoTime('12:30') });

    const { scheduledFor } = await fixture.readOrder(orderId);
    expect(scheduledFor?.toISOString()).toBe(getIsoTime('12:30'));
  });

  test('rejects ASAP at 21:01 when closing is 21:00', async () => {
    fixture.setNow(getIsoTime('21:01'));

    await expectRejection({}, 'restaurant_closed');
  });

  test('rejects ASAP while acceptingOrders is false', async () => {
    await fixture.updateCatalog({ acceptingOrders: false });

    await expectRejection({}, 'not_accepting_orders');
  });

  test('accepts a slot while acceptingOrders is false', async () => {
    await fixture.updateCatalog({ acceptingOrders: false });
    const request = fixture.buildRequest({ scheduledFor: getIsoTime('14:45') });

    expect(await fixture.placeOrder(request)).toMatchObject({ outcome: 'placed' });
  });
});

describe('mode', () => {
  test.each(['curbside', 'delivery'] as const)(
    'rejects %s where it is not offered',
    async (mode) => {
      const addressId = await fixture.saveAddress();
      await fixture.updateCatalog({ [mode]: false });

      await expectRejection({ mode, addressId, vehicle: TEST_VEHICLE }, 'mode_unavailable');
    },
  );

  test('rejects curbside without a vehicle', async () => {
    await expectRejection({ mode: 'curbside' }, 'vehicle_required');
  });

  test.each([undefined, 'unknown'])('rejects delivery with addressId %s', async (addressId) => {
    await expectRejection({ mode: 'delivery', addressId }, 'address_not_found');
  });

  test('rejects delivery to an unknown ZIP', async () => {
    const addressId = await fixture.saveAddress({ zip: '00000' });

    await expectRejection({ mode: 'delivery', addressId }, 'address_not_found');
  });

  test('rejects a distant ZIP whose stored coordinates are in range', async () => {
    const addressId = await fixture.saveAddress({ zip: '98101' });

    await expectRejection({ mode: 'delivery', addressId }, 'address_out_of_range');
  });
});

describe('card', () => {
  test('rejects another diner’s card', async () => {
    const otherDiner = await createAccount(fixture.dependencies);

    await expectRejection({ payment: await fixture.saveCard(otherDiner.id) }, 'card_not_found');
  });

  test('rejects an expired card', async () => {
    const payment = await fixture.saveCard(fixture.diner.id, { expYear: 2026 });

    await expectRejection({ payment }, 'card_expired');
  });
});
