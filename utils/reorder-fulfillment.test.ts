import type { Address } from '@/domain/schemas/address';
import { buildRestaurant } from '@/test/support/catalog-builders';
import { buildOrder, TEST_DELIVERY_ADDRESS } from '@/test/support/order-builders';

import { matchFulfillment } from './reorder-fulfillment';

const ADDRESS: Address = {
  ...TEST_DELIVERY_ADDRESS,
  id: 'home',
  label: 'Home',
  lat: 45.5,
  lng: -122.7,
};
const ORDER = buildOrder({ mode: 'delivery', addressId: ADDRESS.id });
const RESTAURANT = buildRestaurant({ delivery: true });

test('keeps the mode and the address without a notice', () => {
  expect(matchFulfillment(ORDER, RESTAURANT, [ADDRESS])).toEqual({
    mode: 'delivery',
    addressId: 'home',
  });
});

test('falls back to pickup with a notice when the mode is no longer offered', () => {
  expect(matchFulfillment(ORDER, buildRestaurant(), [ADDRESS])).toEqual({
    mode: 'pickup',
    notice: 'Test Kitchen no longer offers delivery. This order is for pickup.',
  });
});

test.each([
  ['deleted', []],
  ['changed to another street', [{ ...ADDRESS, line1: '12 NE Oak St' }]],
])('gives a notice when the address was %s', (_change, addresses) => {
  expect(matchFulfillment(ORDER, RESTAURANT, addresses).notice).toBe(
    '1500 SW 5th Ave is no longer saved. Check the delivery address.',
  );
});
