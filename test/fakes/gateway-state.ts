import { randomUUID } from 'node:crypto';

import cardValidator from 'card-validator';
import { z } from 'zod';

import type { CardDetails } from '@/domain/schemas/payment-method';
import type {
  CardTokenReference,
  Charge,
  ChargeRequest,
} from '@/functions/src/payments/payment-gateway';

import { APPROVED_GOOGLE_PAY_TOKEN, DECLINED_CARD_NUMBER, TIMEOUT_CARD_NUMBER } from './test-cards';

export const tokenRequestSchema = z.object({
  cardNumber: z
    .string()
    .transform((text) => text.replace(/[\s-]/g, ''))
    .refine((cardNumber) => cardValidator.number(cardNumber).isValid),
  expMonth: z.coerce.number().int().min(1).max(12),
  expYear: z.coerce.number().int().min(2000).max(9999),
  cvc: z.string().regex(/^\d{3,4}$/),
});
type TokenRequest = z.infer<typeof tokenRequestSchema>;

interface TokenizedCard {
  cardNumber: string;
  details: CardDetails;
  userId?: string;
}

export interface LedgerEntry {
  idempotencyKey: string;
  amountCents: number;
  status: Charge['status'];
}

/** Returns the fake gateway's in-memory tokens and ledger, and the operations on them. */
export function createGatewayState() {
  const cardsByToken = new Map<string, TokenizedCard>();
  const ledger = new Map<string, LedgerEntry>();
  const reversedKeys = new Set<string>();

  function isChargeApproved({ method, token, userId }: ChargeRequest): boolean {
    const card = cardsByToken.get(token);
    if (!card) return method === 'google_pay' && token === APPROVED_GOOGLE_PAY_TOKEN;
    const expectedUserId = method === 'card' ? userId : undefined;
    return card.userId === expectedUserId && card.cardNumber !== DECLINED_CARD_NUMBER;
  }

  return {
    createToken({ cardNumber, expMonth, expYear }: Omit<TokenRequest, 'cvc'>): string {
      const token = `tok_${randomUUID()}`;
      const brand = cardValidator.number(cardNumber).card?.niceType ?? 'Card';
      const details = { brand, last4: cardNumber.slice(-4), expMonth, expYear };
      cardsByToken.set(token, { cardNumber, details });
      return token;
    },

    attachCard({ userId, gatewayToken }: CardTokenReference): CardDetails | null {
      const card = cardsByToken.get(gatewayToken);
      if (!card) return null;
      card.userId ??= userId;
      return card.userId === userId ? card.details : null;
    },

    detachCard({ userId, gatewayToken }: CardTokenReference): void {
      if (cardsByToken.get(gatewayToken)?.userId === userId) cardsByToken.delete(gatewayToken);
    },

    createCharge(request: ChargeRequest): Charge {
      const { idempotencyKey, amountCents } = request;
      if (!ledger.has(idempotencyKey) && !reversedKeys.has(idempotencyKey)) {
        const status = isChargeApproved(request) ? 'approved' : 'declined';
        ledger.set(idempotencyKey, { idempotencyKey, amountCents, status });
      }
      const status = ledger.get(idempotencyKey)?.status ?? 'reversed';
      return { chargeId: `ch_${idempotencyKey}`, status };
    },

    reverseCharge(idempotencyKey: string): void {
      reversedKeys.add(idempotencyKey);
      const entry = ledger.get(idempotencyKey);
      if (entry?.status === 'approved')
        ledger.set(idempotencyKey, { ...entry, status: 'reversed' });
    },

    isTimeoutToken: (token: string) => cardsByToken.get(token)?.cardNumber === TIMEOUT_CARD_NUMBER,

    /** Returns the ledger, or only its entries with `idempotencyKey`, which is an order id. */
    listCharges: (idempotencyKey?: string) =>
      [...ledger.values()].filter(
        (entry) => idempotencyKey === undefined || entry.idempotencyKey === idempotencyKey,
      ),

    listAttachedTokens: (userId: string) =>
      [...cardsByToken].filter(([, card]) => card.userId === userId).map(([token]) => token),
  };
}
