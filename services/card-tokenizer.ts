import { z } from 'zod';

import type { RawCard } from '@/domain/card';
import { paymentTokenSchema } from '@/domain/schemas/payment-method';

const REQUEST_TIMEOUT_MS = 15_000;
const REFUSAL_STATUS_CODES = [400, 402, 422];

const tokenResponseSchema = z.object({ token: paymentTokenSchema });

export interface CardTokenizer {
  /** Returns the gateway token for `card`, or null when the gateway refuses the card. */
  createToken(card: RawCard): Promise<string | null>;
}

/** Posts a card directly to the gateway, so that no card number reaches a function. */
export function createCardTokenizer(gatewayUrl: string): CardTokenizer {
  const baseUrl = gatewayUrl.replace(/\/$/, '');
  return {
    async createToken(card) {
      const response = await fetch(`${baseUrl}/tokens`, {
        method: 'POST',
        headers: { 'Content-Type': 'application/json' },
        body: JSON.stringify(card),
        signal: AbortSignal.timeout(REQUEST_TIMEOUT_MS),
      });
      if (REFUSAL_STATUS_CODES.includes(response.status)) return null;
      if (!response.ok) throw new Error(`POST /tokens responded with status ${response.status}`);
      return tokenResponseSchema.parse(await response.json()).token;
    },
  };
}
