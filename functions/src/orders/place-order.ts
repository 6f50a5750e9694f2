import { placeOrderRequestSchema } from '@/domain/schemas/order-request';
import type { PlaceOrderResult } from '@/domain/schemas/order-request';

import type { Dependencies } from '../dependencies';
import { parseRequestData, requireDiner, requireVerifiedUid } from '../requests';
import type { HandlerRequest } from '../requests';
import { buildOrderDraft } from './order-draft';
import { deriveOrderId } from './order-identifiers';
import { readOrderRecords } from './order-records';
import { createAttempt, readAttempt } from './payment-attempt';
import { completeAttempt } from './settlement';
import { validateOrder } from './validate-order';

/**
 * Idempotent per caller and `clientRequestId`. The attempt is stored before the charge, so that
 * a retry, `resolveOrderRequest` or `reconcileOrders` can settle it after a crash at any step.
 */
export async function placeOrder(
  dependencies: Dependencies,
  handlerRequest: HandlerRequest,
): Promise<PlaceOrderResult> {
  const { firestore, getNow } = dependencies;
  const userId = requireVerifiedUid(handlerRequest);
  const request = parseRequestData(placeOrderRequestSchema, handlerRequest);
  const orderId = deriveOrderId(userId, request.clientRequestId);

  const [diner, existingAttempt, records] = await Promise.all([
    requireDiner(dependencies, handlerRequest),
    readAttempt(firestore, orderId),
    readOrderRecords(firestore, userId, request),
  ]);
  if (existingAttempt) return completeAttempt(dependencies, existingAttempt);

  const createdAt = getNow();
  const validation = validateOrder(request, records, createdAt);
  if (validation.outcome !== 'valid') return validation;

  const draft = buildOrderDraft(validation, { orderId, diner, request, records, createdAt });
  const attempt = await createAttempt(
    firestore,
    { status: 'pending', draft, paymentToken: validation.paymentToken },
    { orderId, userId, createdAt },
  );
  return completeAttempt(dependencies, attempt);
}
