import { HttpsError } from 'firebase-functions/https';
import { v5 as deriveUuid } from 'uuid';

import { isCardExpired } from '@/domain/card';
import {
  addCardRequestSchema,
  cardReferenceSchema,
  paymentMethodSchema,
} from '@/domain/schemas/payment-method';
import type { CardReference } from '@/domain/schemas/payment-method';
import { parseSnapshot } from '@/domain/snapshot';

import type { Dependencies } from '../dependencies';
import { parseRequestData, requireDiner } from '../requests';
import type { HandlerRequest } from '../requests';
import { getCardsReference, updateSavedCards } from './saved-cards';

const PAYMENT_METHOD_ID_NAMESPACE = '5d0c7d5e-3f0b-4c58-9a57-0b6f2f6f8e41';

/** The id is derived from `gatewayToken`, so a repeated request returns the same card. */
export async function addCard(
  dependencies: Dependencies,
  request: HandlerRequest,
): Promise<CardReference> {
  const { paymentGateway } = dependencies;
  const { id: userId } = await requireDiner(dependencies, request);
  const { gatewayToken } = parseRequestData(addCardRequestSchema, request);

  const details = await paymentGateway.attachCard({ userId, gatewayToken });
  if (!details) {
    throw new HttpsError('invalid-argument', 'gatewayToken is unknown or bound to another user');
  }

  const id = deriveUuid(gatewayToken, PAYMENT_METHOD_ID_NAMESPACE);
  try {
    await updateSavedCards(dependencies, userId, (cards) =>
      cards.some((card) => card.id === id)
        ? cards
        : [...cards, { ...details, id, gatewayToken, isDefault: false }],
    );
  } catch (error) {
    const isAccountDeleted = error instanceof HttpsError && error.code === 'permission-denied';
    if (isAccountDeleted) await paymentGateway.detachCard({ userId, gatewayToken });
    throw error;
  }
  return { paymentMethodId: id };
}

/** Succeeds when the card is already removed. */
export async function removeCard(
  dependencies: Dependencies,
  request: HandlerRequest,
): Promise<void> {
  const { id: userId } = await requireDiner(dependencies, request);
  const { paymentMethodId } = parseRequestData(cardReferenceSchema, request);

  const snapshot = await getCardsReference(dependencies.firestore, userId)
    .doc(paymentMethodId)
    .get();
  if (!snapshot.exists) return;

  // The document holds the only copy of the token, so it must outlive a failed detachCard.
  const { gatewayToken } = parseSnapshot(paymentMethodSchema, snapshot);
  await dependencies.paymentGateway.detachCard({ userId, gatewayToken });
  await updateSavedCards(dependencies, userId, (cards) =>
    cards.filter((card) => card.id !== paymentMethodId),
  );
}

export async function setDefaultCard(
  dependencies: Dependencies,
  request: HandlerRequest,
): Promise<void> {
  const { id: userId } = await requireDiner(dependencies, request);
  const { paymentMethodId } = parseRequestData(cardReferenceSchema, request);

  await updateSavedCards(dependencies, userId, (cards) => {
    const selectedCard = cards.find((card) => card.id === paymentMethodId);
    if (!selectedCard) {
      throw new HttpsError('not-found', `paymentMethodId ${paymentMethodId} does not exist`);
    }
    if (isCardExpired(selectedCard, dependencies.getNow())) {
      throw new HttpsError('failed-precondition', `paymentMethodId ${paymentMethodId} is expired`);
    }
    return cards.map((card) => ({ ...card, isDefault: card === selectedCard }));
  });
}
