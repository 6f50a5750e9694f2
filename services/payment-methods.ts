import { collection, getDocsFromServer } from 'firebase/firestore';

import { isSameCard } from '@/domain/card';
import { paymentMethodSchema } from '@/domain/schemas/payment-method';
import type { PaymentMethod } from '@/domain/schemas/payment-method';
import { parseQuerySnapshot } from '@/domain/snapshot';

import { callFunction } from './call-function';
import { getErrorCode } from './errors';
import type { FirebaseConnection } from './firebase';

/** Returns the diner's cards, with the default first. */
export async function fetchPaymentMethods(
  { firestore }: FirebaseConnection,
  uid: string,
): Promise<PaymentMethod[]> {
  const snapshot = await getDocsFromServer(collection(firestore, 'users', uid, 'paymentMethods'));
  return parseQuerySnapshot(paymentMethodSchema, snapshot).sort(
    (first, second) => Number(second.isDefault) - Number(first.isDefault),
  );
}

/** Returns the `paymentMethodId`, or null when the gateway refuses to attach `gatewayToken`. */
export async function addCard(
  connection: FirebaseConnection,
  gatewayToken: string,
): Promise<string | null> {
  try {
    return (await callFunction(connection, 'addCard', { gatewayToken })).paymentMethodId;
  } catch (error) {
    if (getErrorCode(error) === 'functions/invalid-argument') return null;
    throw error;
  }
}

/** Keeps the new entry `paymentMethodId`, because it can correct an earlier entry's CVC. */
export async function removeDuplicateCards(
  connection: FirebaseConnection,
  uid: string,
  paymentMethodId: string,
): Promise<void> {
  const cards = await fetchPaymentMethods(connection, uid);
  const newCard = cards.find(({ id }) => id === paymentMethodId);
  if (!newCard) return;

  for (const duplicate of cards.filter((card) => card !== newCard && isSameCard(card, newCard))) {
    if (duplicate.isDefault) await callFunction(connection, 'setDefaultCard', { paymentMethodId });
    await callFunction(connection, 'removeCard', { paymentMethodId: duplicate.id });
  }
}
