import { deleteAccount } from '@/functions/src/account/delete-account';
import { addCard, removeCard, setDefaultCard } from '@/functions/src/cards/card-handlers';
import { getCardsReference } from '@/functions/src/cards/saved-cards';
import { markArrived } from '@/functions/src/orders/mark-arrived';
import { placeOrder } from '@/functions/src/orders/place-order';
import { resolveOrderRequest } from '@/functions/src/orders/resolve-order-request';
import { buildCallerRequest, createAccount } from '@/test/support/accounts';
import {
  buildCartLine,
  buildMenuCategory,
  buildMenuItem,
  buildRestaurant,
} from '@/test/support/catalog-builders';
import { writeRestaurant } from '@/test/support/catalog-writer';
import { buildOrderRequest } from '@/test/support/order-builders';

import { createAccountContext } from './account-context';
import type { AccountContext } from './account-context';

const restaurant = buildRestaurant();
const item = buildMenuItem();
const orderRequest = buildOrderRequest(restaurant, { lines: [buildCartLine(item)] });

let context: AccountContext;
let uid: string;

beforeEach(async () => {
  context = await createAccountContext();
  uid = (await createAccount(context.dependencies)).id;
  await writeRestaurant(context.dependencies.firestore, restaurant, [
    buildMenuCategory({ items: [item] }),
  ]);
});

afterEach(() => context.close());

const callDeleteAccount = () => deleteAccount(context.dependencies, buildCallerRequest(uid, null));
const callPlaceOrder = () =>
  placeOrder(context.dependencies, buildCallerRequest(uid, orderRequest));

test('either deletes the account or places the order when both start together', async () => {
  const orderOutcome = callPlaceOrder().then(
    ({ outcome }) => outcome,
    ({ code }) => code,
  );

  const [deletion, outcome] = await Promise.all([callDeleteAccount(), orderOutcome]);

  const chargeStatuses = context.gateway.listCharges().map(({ status }) => status);
  expect([
    ['rejected', 'placed', ['approved']],
    ['deleted', 'permission-denied', []],
  ]).toContainEqual([deletion.outcome, outcome, chargeStatuses]);
});

test('refuses a deletion that arrives during a charge', async () => {
  const { paymentGateway } = context.dependencies;
  const { createCharge } = paymentGateway;
  let deletionResult;
  jest.spyOn(paymentGateway, 'createCharge').mockImplementationOnce(async (request) => {
    deletionResult = await callDeleteAccount();
    return createCharge(request);
  });

  expect(await callPlaceOrder()).toMatchObject({ outcome: 'placed' });
  expect(deletionResult).toEqual({ outcome: 'rejected', reason: 'payment_in_progress' });
});

test('charges nothing when a deletion commits after placeOrder has checked the caller', async () => {
  const { firestore } = context.dependencies;
  jest.spyOn(firestore, 'runTransaction').mockImplementationOnce(async (updateFunction) => {
    await callDeleteAccount();
    return firestore.runTransaction(updateFunction);
  });

  await expect(callPlaceOrder()).rejects.toMatchObject({ code: 'permission-denied' });

  expect(context.gateway.listCharges()).toEqual([]);
});

test('keeps no card when a deletion commits during addCard', async () => {
  const { firestore, paymentGateway } = context.dependencies;
  const { attachCard } = paymentGateway;
  jest.spyOn(paymentGateway, 'attachCard').mockImplementationOnce(async (reference) => {
    await callDeleteAccount();
    return attachCard(reference);
  });

  await expect(context.saveCard(uid)).rejects.toMatchObject({ code: 'permission-denied' });

  expect(context.gateway.listAttachedTokens(uid)).toEqual([]);
  expect(await getCardsReference(firestore, uid).listDocuments()).toEqual([]);
});

test.each(
  Object.entries({
    placeOrder,
    resolveOrderRequest,
    markArrived,
    addCard,
    removeCard,
    setDefaultCard,
    deleteAccount,
  }),
)('%s refuses the token of a deleted account', async (_name, handler) => {
  const data = {
    ...orderRequest,
    orderId: 'order',
    paymentMethodId: 'card',
    gatewayToken: context.createCardToken(),
  };
  await callDeleteAccount();

  await expect(handler(context.dependencies, buildCallerRequest(uid, data))).rejects.toMatchObject({
    code: 'permission-denied',
  });
  expect(
    await context.dependencies.firestore.collection('paymentAttempts').listDocuments(),
  ).toEqual([]);
});
