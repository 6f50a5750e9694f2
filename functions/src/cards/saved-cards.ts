import { FieldValue } from 'firebase-admin/firestore';
import type { CollectionReference, Firestore } from 'firebase-admin/firestore';
import { HttpsError } from 'firebase-functions/https';

import { isCardExpired } from '@/domain/card';
import { paymentMethodSchema } from '@/domain/schemas/payment-method';
import type { PaymentMethod } from '@/domain/schemas/payment-method';
import { parseQuerySnapshot } from '@/domain/snapshot';

import type { Dependencies } from '../dependencies';

export function getCardsReference(firestore: Firestore, userId: string): CollectionReference {
  return firestore.collection(`users/${userId}/paymentMethods`);
}

/**
 * Replaces the cards of `userId` with the result of `getNextCards`, in one transaction that leaves
 * exactly one default among any remaining cards.
 */
export async function updateSavedCards(
  { firestore, getNow }: Dependencies,
  userId: string,
  getNextCards: (cards: PaymentMethod[]) => PaymentMethod[],
): Promise<void> {
  const cardsReference = getCardsReference(firestore, userId);

  await firestore.runTransaction(async (transaction) => {
    const profile = await transaction.get(firestore.doc(`users/${userId}`));
    if (!profile.exists) throw new HttpsError('permission-denied', `User ${userId} was deleted`);

    // This write serializes the change with other card changes and with deleteAccount, so the
    // query needs no range lock, which the emulator would extend to the cards of every diner.
    transaction.update(profile.ref, { cardListVersion: FieldValue.increment(1) });
    const snapshot = await cardsReference.get();
    const cards = parseQuerySnapshot(paymentMethodSchema, snapshot);
    const nextCards = getNextCards(cards);
    const defaultCard = selectDefaultCard(nextCards, getNow());

    for (const { id } of cards) {
      if (!nextCards.some((card) => card.id === id)) transaction.delete(cardsReference.doc(id));
    }
    for (const { id, ...fields } of nextCards) {
      transaction.set(cardsReference.doc(id), {
        ...fields,
        userId,
        isDefault: id === defaultCard?.id,
      });
    }
  });
}

/** An expired card is the default only while every card is expired. */
function selectDefaultCard(cards: PaymentMethod[], now: Date): PaymentMethod | undefined {
  const validCards = cards.filter((card) => !isCardExpired(card, now));
  const candidates = validCards.length > 0 ? validCards : cards;
  return candidates.find((card) => card.isDefault) ?? candidates[0];
}
