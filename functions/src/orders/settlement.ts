import * as logger from 'firebase-functions/logger';

import { orderSchema } from '@/domain/schemas/order';
import type { Order } from '@/domain/schemas/order';
import type { ResolveOrderResult, SettledOrderResult } from '@/domain/schemas/order-request';
import { parseSnapshot } from '@/domain/snapshot';

import type { Dependencies } from '../dependencies';
import { buildAttemptDocument, getAttemptReference, isAlreadyExistsError } from './payment-attempt';
import type { OrderDraft, PaymentAttempt, PendingAttempt } from './payment-attempt';
import { buildStatusFields } from './status-fields';
import { getOrderReference } from './stored-order';

/** `failureReason` is absent for an approved charge. */
type PaymentOutcome = Pick<Order, 'paymentRef' | 'failureReason'>;

/** Returns the final result of `attempt`, after charging and settling it if it is pending. */
export async function completeAttempt(
  dependencies: Dependencies,
  attempt: PaymentAttempt,
): Promise<ResolveOrderResult> {
  switch (attempt.status) {
    case 'abandoned':
      return { outcome: 'rejected', reason: 'request_abandoned' };
    case 'settled':
      return buildOrderResult(attempt.order);
    case 'pending':
      return settleAttempt(dependencies, attempt.draft, await chargeAttempt(dependencies, attempt));
  }
}

/** The gateway may have charged, and the idempotency key is the only reference to that charge. */
export function buildUnknownOutcome(draft: OrderDraft): PaymentOutcome {
  return { paymentRef: draft.id, failureReason: 'gateway_error' };
}

async function chargeAttempt(
  { paymentGateway }: Dependencies,
  { draft, paymentToken }: PendingAttempt,
): Promise<PaymentOutcome> {
  try {
    const { chargeId, status } = await paymentGateway.createCharge({
      idempotencyKey: draft.id,
      amountCents: draft.totalCents,
      userId: draft.userId,
      method: draft.paymentMethod,
      token: paymentToken,
    });
    if (status === 'approved') return { paymentRef: chargeId };
    return {
      paymentRef: chargeId,
      failureReason: status === 'declined' ? 'declined' : 'gateway_error',
    };
  } catch (error) {
    logger.warn(`createCharge failed for order ${draft.id}`, error);
    return buildUnknownOutcome(draft);
  }
}

/**
 * The only commit point of an order. A caller that loses the race returns the stored order: if
 * that is `payment_failed`, its `reverse_charge` operation also covers this caller's charge,
 * because every caller uses the same idempotency key.
 */
export async function settleAttempt(
  { firestore, getNow }: Dependencies,
  draft: OrderDraft,
  outcome: PaymentOutcome,
): Promise<SettledOrderResult> {
  const status = outcome.failureReason ? 'payment_failed' : 'placed';
  const statusFields = buildStatusFields(
    { statusTimes: {}, pendingOperations: [] },
    status,
    getNow(),
  );
  const order = { ...draft, ...outcome, ...statusFields };
  const settledAttempt = buildAttemptDocument({ status: 'settled' }, draft.userId, draft.createdAt);
  const orderReference = getOrderReference(firestore, draft.id);

  try {
    await firestore
      .batch()
      .create(orderReference, order)
      // Replacing the document discards the draft and the payment token.
      .set(getAttemptReference(firestore, draft.id), settledAttempt)
      .commit();
    return buildOrderResult(order);
  } catch (error) {
    if (!isAlreadyExistsError(error)) throw error;
    return buildOrderResult(parseSnapshot(orderSchema, await orderReference.get()));
  }
}

function buildOrderResult({ id: orderId, failureReason }: Order): SettledOrderResult {
  return failureReason
    ? { outcome: 'payment_failed', orderId, failureReason }
    : { outcome: 'placed', orderId };
}
