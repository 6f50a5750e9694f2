import { addCard, removeCard, setDefaultCard } from '@/functions/src/cards/card-handlers';
import { getCardsReference } from '@/functions/src/cards/saved-cards';
import { buildCallerRequest, createAccount } from '@/test/support/accounts';

import { createAccountContext } from './account-context';
import type { AccountContext } from './account-context';

let context: AccountContext;
let uid: string;

beforeEach(async () => {
  context = await createAccountContext();
  uid = (await createAccount(context.dependencies)).id;
});

afterEach(() => context.close());

async function listCards() {
  const cards = await getCardsReference(context.dependencies.firestore, uid).get();
  return cards.docs.map((card) => card.data());
}

async function listDefaultCardIds() {
  const cardsReference = getCardsReference(context.dependencies.firestore, uid);
  const cards = await cardsReference.where('isDefault', '==', true).get();
  return cards.docs.map((card) => card.id);
}

function callWithCard(handler: typeof removeCard, paymentMethodId: string, callerUid = uid) {
  return handler(context.dependencies, buildCallerRequest(callerUid, { paymentMethodId }));
}

const saveExpiredCard = () => context.saveCard(uid, context.createCardToken({ expYear: 2020 }));

describe('addCard', () => {
  test('stores only the token, brand, last digits and expiry', async () => {
    const gatewayToken = context.createCardToken({ expYear: 2099 });

    await context.saveCard(uid, gatewayToken);

    const details = { brand: 'Visa', last4: '4242', expMonth: 8, expYear: 2099 };
    expect(await listCards()).toEqual([{ ...details, gatewayToken, userId: uid, isDefault: true }]);
  });

  test('keeps the first card as the default', async () => {
    const firstId = await context.saveCard(uid);
    await context.saveCard(uid);

    expect(await listDefaultCardIds()).toEqual([firstId]);
  });

  test('makes the new card the default when the default is expired', async () => {
    await saveExpiredCard();

    const newId = await context.saveCard(uid);

    expect(await listDefaultCardIds()).toEqual([newId]);
  });

  test('adds nothing when repeated', async () => {
    const gatewayToken = context.createCardToken();
    const firstId = await context.saveCard(uid, gatewayToken);

    expect(await context.saveCard(uid, gatewayToken)).toBe(firstId);
    expect(await listCards()).toHaveLength(1);
  });

  test('leaves one default after concurrent calls', async () => {
    await Promise.all([context.saveCard(uid), context.saveCard(uid), context.saveCard(uid)]);

    expect(await listCards()).toHaveLength(3);
    expect(await listDefaultCardIds()).toHaveLength(1);
  });

  test('rejects a token that another diner saved', async () => {
    const other = await createAccount(context.dependencies);
    const gatewayToken = context.createCardToken();
    await context.saveCard(other.id, gatewayToken);

    await expect(context.saveCard(uid, gatewayToken)).rejects.toMatchObject({
      code: 'invalid-argument',
    });
  });
});

describe('removeCard', () => {
  test('deletes the card and detaches its token, also when repeated', async () => {
    const cardId = await context.saveCard(uid);

    await callWithCard(removeCard, cardId);
    await callWithCard(removeCard, cardId);

    expect(await listCards()).toEqual([]);
    expect(context.gateway.listAttachedTokens(uid)).toEqual([]);
  });

  test('moves the default to an unexpired card', async () => {
    const defaultId = await context.saveCard(uid);
    await saveExpiredCard();
    const validId = await context.saveCard(uid);

    await callWithCard(removeCard, defaultId);

    expect(await listDefaultCardIds()).toEqual([validId]);
  });

  test('keeps the card when the gateway fails', async () => {
    const cardId = await context.saveCard(uid);
    context.gateway.setFault('detachCard', 'error');

    await expect(callWithCard(removeCard, cardId)).rejects.toThrow('status 500');

    expect(await listCards()).toHaveLength(1);
  });

  test('ignores the card of another diner', async () => {
    const other = await createAccount(context.dependencies);

    await callWithCard(removeCard, await context.saveCard(uid), other.id);

    expect(await listCards()).toHaveLength(1);
  });
});

describe('setDefaultCard', () => {
  test('moves the default', async () => {
    await context.saveCard(uid);
    const secondId = await context.saveCard(uid);

    await callWithCard(setDefaultCard, secondId);

    expect(await listDefaultCardIds()).toEqual([secondId]);
  });

  test('leaves one default when it races other changes', async () => {
    const firstId = await context.saveCard(uid);
    const secondId = await context.saveCard(uid);
    const thirdId = await context.saveCard(uid);

    await Promise.all([
      callWithCard(removeCard, firstId),
      callWithCard(setDefaultCard, secondId),
      callWithCard(setDefaultCard, thirdId),
    ]);

    expect(await listDefaultCardIds()).toHaveLength(1);
  });

  test.each([
    ['unknown', async () => 'unknown-card', 'not-found'],
    ['expired', saveExpiredCard, 'failed-precondition'],
  ])('rejects an %s card and keeps the default', async (_description, getCardId, code) => {
    const defaultId = await context.saveCard(uid);

    await expect(callWithCard(setDefaultCard, await getCardId())).rejects.toMatchObject({ code });

    expect(await listDefaultCardIds()).toEqual([defaultId]);
  });
});

describe.each(Object.entries({ addCard, removeCard, setDefaultCard }))('%s', (_name, handler) => {
  test.each([
    ['a guest', undefined, 'unauthenticated'],
    ['an unverified account', { email_verified: false }, 'permission-denied'],
  ])('rejects %s', async (_description, token, code) => {
    const request = { data: {}, auth: token && { uid, token } };

    await expect(handler(context.dependencies, request)).rejects.toMatchObject({ code });
  });
});
