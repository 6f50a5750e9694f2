import { randomInt, randomUUID } from 'node:crypto';

import { subMinutes } from 'date-fns/subMinutes';

import { buildPastOrders } from '@/dev/demo/past-orders';
import type { Address } from '@/domain/schemas/address';
import type { Order } from '@/domain/schemas/order';
import type { Restaurant } from '@/domain/schemas/restaurant';
import { createAccount } from '@/test/support/accounts';
import type { TestAccount } from '@/test/support/accounts';
import { buildOrder, TEST_DELIVERY_ADDRESS, writeOrder } from '@/test/support/order-builders';
import { saveTestCard } from '@/test/support/saved-cards';

import { backend } from './backend';
import { DEMO_RESTAURANTS, THAI_CART, THAI_RESTAURANT } from './catalog-fixtures';
import { DEVICE_TIME } from './device-time';

export const LONG_NAME = 'Maximiliana Featherstonehaugh-Cholmondeley de la Cruz';

export function createDiner(name = 'Sam Rivera'): Promise<TestAccount> {
  const emailName = name.toLowerCase().replaceAll(' ', '.');
  return createAccount(backend, { name, email: `${emailName}${randomInt(1e8)}@example.com` });
}

export async function createDinerWithCards(): Promise<TestAccount> {
  const account = await createDiner();
  await saveTestCard(backend.firestore, account.id);
  await saveTestCard(backend.firestore, account.id, {
    brand: 'Mastercard',
    last4: '4444',
    isDefault: false,
  });
  await saveTestCard(backend.firestore, account.id, {
    brand: 'American Express',
    last4: '0005',
    isDefault: false,
    expYear: 2025,
  });
  return account;
}

export async function createAddress({ id: userId }: TestAccount, overrides: Partial<Address> = {}) {
  const address = { ...TEST_DELIVERY_ADDRESS, label: 'Home', lat: 45.5079, lng: -122.6908 };
  await backend.firestore
    .collection(`users/${userId}/addresses`)
    .add({ ...address, userId, ...overrides });
}

/** By default, the order holds `THAI_CART` and was accepted a few minutes before `DEVICE_TIME`. */
export function createOrder(
  account: TestAccount,
  overrides: Partial<Order> = {},
  restaurant: Restaurant = THAI_RESTAURANT,
): Promise<Order> {
  const defaults: Partial<Order> = {
    userId: account.id,
    diner: account,
    status: 'accepted',
    lines: THAI_CART.lines,
    tipCents: 420,
    createdAt: subMinutes(DEVICE_TIME, 4),
  };
  return writeOrder(backend.firestore, buildOrder({ ...defaults, ...overrides }, restaurant));
}

export async function createPastOrders({ id: userId }: TestAccount) {
  for (const order of buildPastOrders(DEMO_RESTAURANTS, DEVICE_TIME)) {
    await writeOrder(backend.firestore, { ...order, id: randomUUID(), userId });
  }
}
