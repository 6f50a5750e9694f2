import { subHours } from 'date-fns/subHours';

import { DELETED_USER_ID } from '@/domain/account';
import type { Order } from '@/domain/schemas/order';
import { findAuthUser } from '@/functions/src/account/auth-users';
import { deleteAccount } from '@/functions/src/account/delete-account';
import { resumeAccountDeletions } from '@/functions/src/account/erase-account';
import { buildCallerRequest, createAccount } from '@/test/support/accounts';
import { buildCartLine } from '@/test/support/catalog-builders';
import { buildOrder, writeOrder } from '@/test/support/order-builders';

import { createAccountContext, EMAIL } from './account-context';
import type { AccountContext } from './account-context';

jest.mock('firebase-functions/logger');

let context: AccountContext;
let uid: string;

beforeEach(async () => {
  context = await createAccountContext();
  uid = await context.signIn();
});

afterEach(() => context.close());

const callDeleteAccount = () => deleteAccount(context.dependencies, buildCallerRequest(uid, null));

function createOrder(overrides: Partial<Order> = {}) {
  const { firestore, getNow } = context.dependencies;
  const order = buildOrder({ userId: uid, status: 'completed', createdAt: getNow(), ...overrides });
  return writeOrder(firestore, order);
}

async function listDocumentPaths(...collectionIds: string[]) {
  const { firestore } = context.dependencies;
  const results = await Promise.all(collectionIds.map((id) => firestore.collectionGroup(id).get()));
  return results.flatMap(({ docs }) => docs.map(({ ref }) => ref.path));
}

test('detaches the cards and deletes the Auth user', async () => {
  await context.saveCard(uid);

  expect(await callDeleteAccount()).toEqual({ outcome: 'deleted' });

  expect(context.gateway.listAttachedTokens(uid)).toEqual([]);
  expect(await findAuthUser(context.dependencies.auth, EMAIL)).toBeUndefined();
});

test('deletes the personal data, chats and payment attempts', async () => {
  const { firestore } = context.dependencies;
  const order = await createOrder();
  await context.saveCard(uid);
  await firestore.doc(`users/${uid}/addresses/home`).create({ label: 'Home' });
  await firestore.doc(`users/${uid}/notifications/ready`).create({ title: 'Ready' });
  await firestore.doc(`orders/${order.id}/messages/first`).create({ text: 'Hello' });
  await firestore.doc(`paymentAttempts/${order.id}`).create({ userId: uid, status: 'settled' });

  await callDeleteAccount();

  expect(await listDocumentPaths('users', 'addresses', 'paymentMethods', 'notifications')).toEqual(
    [],
  );
  expect(await listDocumentPaths('messages', 'paymentAttempts')).toEqual([]);
  expect(await listDocumentPaths('signInCodes', 'accountDeletions')).toEqual([]);
});

test.each(['curbside', 'delivery'] as const)('anonymizes a past %s order', async (mode) => {
  const line = buildCartLine();
  const order = await createOrder({
    mode,
    addressId: 'home',
    lines: [{ ...line, note: 'For Ana' }],
  });

  await callDeleteAccount();

  const { vehicle, addressId, deliveryAddress, card, ...accountingFields } = order;
  expect(await context.readOrder(order.id)).toEqual({
    ...accountingFields,
    userId: DELETED_USER_ID,
    diner: { name: 'Deleted account', email: '' },
    lines: [line],
    pendingOperations: [],
  });
});

test('anonymizes more orders than one page holds', async () => {
  await Promise.all(Array.from({ length: 51 }, () => createOrder()));

  await callDeleteAccount();

  const orders = context.dependencies.firestore.collection('orders');
  expect((await orders.where('userId', '==', DELETED_USER_ID).get()).size).toBe(51);
});

test('leaves the data of another diner unchanged', async () => {
  const other = await createAccount(context.dependencies);
  const order = await createOrder({ userId: other.id, status: 'accepted' });

  await callDeleteAccount();

  expect(await listDocumentPaths('users')).toEqual([`users/${other.id}`]);
  expect(await context.readOrder(order.id)).toEqual({ ...order, pendingOperations: [] });
});

test.each([
  ['order_in_progress', { status: 'ready' }],
  ['refund_in_progress', { status: 'cancelled', refundStatus: 'pending' }],
] as const)('is refused with %s and deletes nothing', async (reason, overrides) => {
  await createOrder(overrides);
  await context.saveCard(uid);

  expect(await callDeleteAccount()).toEqual({ outcome: 'rejected', reason });

  expect(await listDocumentPaths('users', 'paymentMethods')).toHaveLength(2);
});

test('is not refused for an open order that counts as past', async () => {
  await createOrder({ status: 'ready', createdAt: subHours(context.dependencies.getNow(), 25) });

  expect(await callDeleteAccount()).toEqual({ outcome: 'deleted' });
});

describe('after the erasure fails halfway', () => {
  beforeEach(async () => {
    await context.saveCard(uid);
    jest.spyOn(context.dependencies.auth, 'deleteUser').mockRejectedValueOnce(new Error('timeout'));
    await callDeleteAccount();
  });

  test('a repeated request completes it', async () => {
    expect(await callDeleteAccount()).toEqual({ outcome: 'deleted' });

    expect(context.gateway.listAttachedTokens(uid)).toEqual([]);
  });

  test('the schedule retries it until the gateway recovers', async () => {
    context.gateway.setFault('detachCard', 'error');
    context.advanceClock({ seconds: 120 });
    await resumeAccountDeletions(context.dependencies);
    expect(context.gateway.listAttachedTokens(uid)).toHaveLength(1);

    context.gateway.clearFaults();
    context.advanceClock({ seconds: 120 });
    await resumeAccountDeletions(context.dependencies);

    expect(context.gateway.listAttachedTokens(uid)).toEqual([]);
    expect(await listDocumentPaths('accountDeletions')).toEqual([]);
  });

  test('signing in creates a new account that the retry leaves intact', async () => {
    const newUid = await context.signIn();

    await callDeleteAccount();

    expect(newUid).not.toBe(uid);
    expect(await listDocumentPaths('users')).toEqual([`users/${newUid}`]);
  });
});
