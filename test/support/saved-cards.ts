import { randomUUID } from 'node:crypto';

import type { Firestore } from 'firebase-admin/firestore';

import { paymentMethodSchema } from '@/domain/schemas/payment-method';
import type { PaymentMethod } from '@/domain/schemas/payment-method';
import { createPaymentGateway } from '@/functions/src/payments/payment-gateway';
import { createCardTokenizer } from '@/services/card-tokenizer';
import { FAKE_GATEWAY_API_KEY } from '@/test/fakes/fake-gateway';
import { APPROVED_CARD_NUMBER } from '@/test/fakes/test-cards';

import { DEV_URLS } from './dev-servers';

const url = DEV_URLS.gateway;
const gateway = createPaymentGateway({ url, apiKey: FAKE_GATEWAY_API_KEY, timeoutMs: 30_000 });

export type TestCard = Partial<PaymentMethod> & { cardNumber?: string };

/** Saves a card that the Functions emulator can charge: by default, an approved default card. */
export async function saveTestCard(
  firestore: Firestore,
  userId: string,
  { cardNumber = APPROVED_CARD_NUMBER, ...overrides }: TestCard = {},
): Promise<PaymentMethod> {
  const rawCard = { cardNumber, expMonth: 8, expYear: new Date().getFullYear() + 3, cvc: '123' };
  const gatewayToken = await createCardTokenizer(url).createToken(rawCard);
  if (!gatewayToken) throw new Error(`The gateway refused cardNumber ${cardNumber}`);

  const card = paymentMethodSchema.parse({
    ...(await gateway.attachCard({ userId, gatewayToken })),
    id: randomUUID(),
    gatewayToken,
    isDefault: true,
    ...overrides,
  });
  await firestore.doc(`users/${userId}/paymentMethods/${card.id}`).create({ ...card, userId });
  return card;
}
