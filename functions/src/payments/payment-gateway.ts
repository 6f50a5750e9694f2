import { z } from 'zod';

import type { Order } from '@/domain/schemas/order';
import { cardDetailsSchema } from '@/domain/schemas/payment-method';
import type { CardDetails } from '@/domain/schemas/payment-method';

export interface ChargeRequest {
  idempotencyKey: string;
  amountCents: number;
  userId: string;
  method: Order['paymentMethod'];
  /** A card token attached to `userId`, or a Google Pay payment token. */
  token: string;
}

const chargeSchema = z.object({
  chargeId: z.string(),
  status: z.enum(['approved', 'declined', 'reversed']),
});
export type Charge = z.infer<typeof chargeSchema>;

export interface CardTokenReference {
  userId: string;
  gatewayToken: string;
}

/**
 * Every method is idempotent. A rejected promise (timeout, network error or unexpected response)
 * means that the outcome is unknown.
 */
export interface PaymentGateway {
  /** Charges once per `idempotencyKey`; a repeated key returns that charge's current status. */
  createCharge(request: ChargeRequest): Promise<Charge>;
  /** Voids or refunds the charge with `idempotencyKey`, if any, and blocks a later one. */
  reverseCharge(idempotencyKey: string): Promise<void>;
  /** Binds a token to `userId`. Returns null if it is unknown or bound to another user. */
  attachCard(reference: CardTokenReference): Promise<CardDetails | null>;
  /** Invalidates a token bound to `userId`, and ignores any other token. */
  detachCard(reference: CardTokenReference): Promise<void>;
}

interface PaymentGatewayConfig {
  url: string;
  apiKey: string;
  timeoutMs: number;
}

const INVALID_TOKEN_STATUS = 422;

async function readResponseBody(response: Response): Promise<unknown> {
  if (!response.ok) {
    throw new Error(`POST ${response.url} responded with status ${response.status}`);
  }
  return response.json();
}

export function createPaymentGateway(config: PaymentGatewayConfig): PaymentGateway {
  const baseUrl = config.url.replace(/\/$/, '');
  const postJson = (path: string, body: object) =>
    fetch(`${baseUrl}${path}`, {
      method: 'POST',
      headers: { Authorization: `Bearer ${config.apiKey}`, 'Content-Type': 'application/json' },
      body: JSON.stringify(body),
      signal: AbortSignal.timeout(config.timeoutMs),
    });

  return {
    async createCharge(request) {
      return chargeSchema.parse(await readResponseBody(await postJson('/charges', request)));
    },
    async reverseCharge(idempotencyKey) {
      await readResponseBody(await postJson('/reversals', { idempotencyKey }));
    },
    async attachCard(reference) {
      const response = await postJson('/cards/attach', reference);
      if (response.status === INVALID_TOKEN_STATUS) return null;
      return cardDetailsSchema.parse(await readResponseBody(response));
    },
    async detachCard(reference) {
      await readResponseBody(await postJson('/cards/detach', reference));
    },
  };
}
