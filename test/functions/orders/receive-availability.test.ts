import { receiveAvailability } from '@/functions/src/restaurants/receive-availability';
import { createSignedHeaders } from '@/functions/src/restaurants/signature';
import { getWebhookSecret } from '@/test/fakes/fake-restaurant';

import { CURRY, PAD_THAI } from './menu-fixture';
import { createOrderFixture } from './order-fixture';
import type { OrderFixture } from './order-fixture';

let fixture: OrderFixture;
beforeEach(async () => {
  fixture = await createOrderFixture();
});
afterEach(() => fixture.close());

const sendAvailability = (fields: object) =>
  fixture.restaurantClient.sendAvailability({ restaurantId: fixture.restaurant.id, ...fields });

const placeDefaultOrder = () => fixture.placeOrder(fixture.buildRequest());

test.each([
  ['ASAP orders', 'not_accepting_orders', (acceptingOrders: boolean) => ({ acceptingOrders })],
  [
    'an item',
    'item_unavailable',
    (available: boolean) => ({ items: [{ id: PAD_THAI.id, available }] }),
  ],
  [
    'an option',
    'invalid_options',
    (available: boolean) => ({ options: [{ id: 'tofu', available }] }),
  ],
])('disables and restores %s', async (_title, reason, buildFields) => {
  await sendAvailability(buildFields(false));
  expect(await placeDefaultOrder()).toMatchObject({ outcome: 'rejected', reason });

  await sendAvailability(buildFields(true));
  expect(await placeDefaultOrder()).toMatchObject({ outcome: 'placed' });
});

test('keeps both of two concurrent changes to one category, and every other field', async () => {
  const items = [PAD_THAI, CURRY];

  await Promise.all(items.map(({ id }) => sendAvailability({ items: [{ id, available: false }] })));

  const { docs } = await fixture.dependencies.firestore.collectionGroup('menuCategories').get();
  expect(docs[0]?.get('items')).toEqual(items.map((item) => ({ ...item, available: false })));
});

test.each([
  ['an unknown item id', { items: [{ id: 'pizza', available: false }] }, 'pizza'],
  ['an item id listed as an option', { options: [{ id: 'curry', available: false }] }, 'curry'],
  ['a misspelled field', { item: [] }, 'item'],
  ['text in place of a boolean', { items: [{ id: 'curry', available: 'no' }] }, 'available'],
])('responds 400 to %s, and applies no part of the message', async (_title, fields, errorText) => {
  const response = await sendAvailability({ acceptingOrders: false, ...fields });

  expect(response).toEqual({ status: 400, body: { error: expect.stringContaining(errorText) } });
  expect(await placeDefaultOrder()).toMatchObject({ outcome: 'placed' });
});

test('responds 401 to a message signed by another restaurant', async () => {
  const { dependencies, restaurant } = fixture;
  const otherSecret = getWebhookSecret((await fixture.createRestaurant([])).id);
  const body = JSON.stringify({ restaurantId: restaurant.id, acceptingOrders: false });
  const headers = createSignedHeaders(body, otherSecret, dependencies.getNow());

  const response = await receiveAvailability(dependencies, { headers, rawBody: Buffer.from(body) });

  expect(response.status).toBe(401);
  expect(await placeDefaultOrder()).toMatchObject({ outcome: 'placed' });
});
