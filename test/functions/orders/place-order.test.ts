import { placeOrder } from '@/functions/src/orders/place-order';
import { APPROVED_GOOGLE_PAY_TOKEN } from '@/test/fakes/test-cards';
import { buildCallerRequest, createAccount } from '@/test/support/accounts';
import { buildCartLine } from '@/test/support/catalog-builders';
import { TEST_DELIVERY_ADDRESS, TEST_VEHICLE } from '@/test/support/order-builders';

import { CURRY, PAD_THAI } from './menu-fixture';
import { createOrderFixture, getIsoTime } from './order-fixture';
import type { OrderFixture } from './order-fixture';

const GOOGLE_PAY = { method: 'google_pay', token: APPROVED_GOOGLE_PAY_TOKEN } as const;

let fixture: OrderFixture;
beforeEach(async () => {
  fixture = await createOrderFixture();
});
afterEach(() => fixture.close());

describe('a valid request', () => {
  test('stores, charges and sends the same total', async () => {
    const orderId = await fixture.createPlacedOrder({ tip: { kind: 'percent', percent: 15 } });
    await fixture.runTrigger(orderId);

    const totals = { subtotalCents: 2000, taxCents: 180, tipCents: 300, totalCents: 2480 };
    expect(await fixture.readOrder(orderId)).toMatchObject({ status: 'placed', ...totals });
    expect(fixture.gateway.listCharges()).toEqual([
      { idempotencyKey: orderId, amountCents: 2480, status: 'approved' },
    ]);
    expect(fixture.restaurantServer.listEvents()).toMatchObject([
      { type: 'order.placed', orderId, order: totals },
    ]);
  });

  test('sends the names, the note and the diner’s phone, but no e-mail address', async () => {
    const note = 'Sin cacahuates 🥜 <b>请</b>';
    const lines = [buildCartLine(PAD_THAI, { optionIds: ['shrimp'], note, itemName: 'Forged' })];

    await fixture.runTrigger(await fixture.createPlacedOrder({ lines }));

    const [event] = fixture.restaurantServer.listEvents();
    expect(event?.order.diner).toEqual({ name: 'Ana Ito', phone: '+15035550111' });
    expect(event?.order.lines).toMatchObject([
      { itemName: 'Pad Thai', optionNames: ['Shrimp'], unitCents: 1300, note },
    ]);
  });

  test('numbers the order with 6 characters that have no look-alikes', async () => {
    const order = await fixture.readOrder(await fixture.createPlacedOrder());

    expect(order.number).toMatch(/^[2-9A-Z]{6}$/);
    expect(order.number).not.toMatch(/[BILOSZ]/);
  });

  test.each([
    ['ASAP', undefined, '12:20'],
    ['scheduled', getIsoTime('14:45'), '14:45'],
  ])('estimates when the %s order is ready', async (_title, scheduledFor, expectedTime) => {
    const order = await fixture.readOrder(await fixture.createPlacedOrder({ scheduledFor }));

    expect(order.estReadyAt.toISOString()).toBe(getIsoTime(expectedTime));
  });

  test('sends the vehicle of a curbside order', async () => {
    const orderId = await fixture.createPlacedOrder({ mode: 'curbside', vehicle: TEST_VEHICLE });
    await fixture.runTrigger(orderId);

    expect(fixture.restaurantServer.listEvents()[0]?.order.vehicle).toEqual(TEST_VEHICLE);
  });

  test('sends the fee and the address as it was when a delivery order was placed', async () => {
    const addressId = await fixture.saveAddress();
    const orderId = await fixture.createPlacedOrder({ mode: 'delivery', addressId });

    await fixture.saveAddress({ line1: '9 Edited St' });
    await fixture.runTrigger(orderId);

    expect(fixture.restaurantServer.listEvents()[0]?.order).toMatchObject({
      deliveryAddress: TEST_DELIVERY_ADDRESS,
      deliveryFeeCents: 399,
      totalCents: 2579,
    });
  });

  test('shows the address, the fee and Google Pay in a delivery receipt', async () => {
    const addressId = await fixture.saveAddress();
    const overrides = { mode: 'delivery', addressId, payment: GOOGLE_PAY } as const;

    await fixture.runTrigger(await fixture.createPlacedOrder(overrides));

    expect(fixture.sentEmails[0]?.text).toMatch(
      /1500 SW 5th Ave, Apt 4B.*Delivery fee: \$3\.99.*Total: \$25\.79.*Paid with: Google Pay/s,
    );
  });

  test('stores no vehicle, address or fee on a pickup order', async () => {
    const addressId = await fixture.saveAddress();

    const orderId = await fixture.createPlacedOrder({ addressId, vehicle: TEST_VEHICLE });

    const { vehicle, deliveryAddress, deliveryFeeCents } = await fixture.readOrder(orderId);
    expect({ vehicle, deliveryAddress, deliveryFeeCents }).toEqual({ deliveryFeeCents: 0 });
  });

  test('treats null as an absent optional field', async () => {
    const request = { ...fixture.buildRequest(), scheduledFor: null, vehicle: null };

    expect(await fixture.placeOrder(request)).toMatchObject({ outcome: 'placed' });
  });

  test('keeps no Google Pay token after settlement', async () => {
    await fixture.createPlacedOrder({ payment: GOOGLE_PAY });

    const orders = await fixture.dependencies.firestore.collection('orders').get();
    const documents = [orders.docs[0]?.data(), ...(await fixture.listAttempts())];
    expect(documents).toMatchObject([{ paymentMethod: 'google_pay' }, { status: 'settled' }]);
    expect(JSON.stringify(documents)).not.toContain(GOOGLE_PAY.token);
  });

  test('gives two diners with the same request id separate orders', async () => {
    const otherDiner = await createAccount(fixture.dependencies);
    const request = fixture.buildRequest({ payment: GOOGLE_PAY });

    await fixture.placeOrder(request);
    await placeOrder(fixture.dependencies, buildCallerRequest(otherDiner.id, request));

    const userIds = (await fixture.listOrders()).map(({ userId }) => userId);
    expect(userIds.sort()).toEqual([fixture.diner.id, otherDiner.id].sort());
  });
});

describe('a changed price', () => {
  test.each([
    ['a higher price', { priceCents: 1100 }, {}, 2797],
    ['a lower price', { priceCents: 900 }, {}, 2361],
    ['a higher tax rate', {}, { taxRate: 0.1 }, 2599],
    ['a lower tax rate', {}, { taxRate: 0 }, 2399],
    ['a higher fee', {}, { deliveryFeeCents: 499 }, 2679],
    ['a lower fee', {}, { deliveryFeeCents: 0 }, 2180],
  ])('returns the total after %s, with no charge', async (_title, item, restaurant, totalCents) => {
    const addressId = await fixture.saveAddress();
    await fixture.updateCatalog(restaurant, [{ ...PAD_THAI, ...item }]);

    const result = await fixture.placeOrder(fixture.buildRequest({ mode: 'delivery', addressId }));

    expect(result).toMatchObject({ outcome: 'price_changed', totals: { totalCents } });
    expect(fixture.gateway.listCharges()).toEqual([]);
    expect(await fixture.listAttempts()).toEqual([]);
  });

  test('prices a line from the menu, whatever the request states', async () => {
    const request = fixture.buildRequest({ lines: [buildCartLine(CURRY, { unitCents: 1 })] });

    expect(await fixture.placeOrder(request)).toMatchObject({
      outcome: 'price_changed',
      lines: [{ unitCents: 1250 }],
    });
  });

  test('charges the new total once it is confirmed under the same request id', async () => {
    const request = fixture.buildRequest();
    await fixture.updateCatalog({ taxRate: 0.1 });
    await fixture.placeOrder(request);

    const result = await fixture.placeOrder({ ...request, expectedTotalCents: 2200 });

    expect(result).toMatchObject({ outcome: 'placed' });
    expect(fixture.gateway.listCharges()).toMatchObject([{ amountCents: 2200 }]);
  });
});
