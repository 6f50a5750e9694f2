import { placeOrderRequestSchema } from '@/domain/schemas/order-request';
import type { PlaceOrderResult } from '@/domain/schemas/order-request';

import type { Dependencies } from '../dependencies';
import { parseRequestData, requireVerifiedUid } from '../requests';
import type { HandlerRequest } from '../requests';
import { buildOrderDraft } from './order-draft';
import { deriveOrderId } from './order-identifiers';
import { readOrderRecords } from './order-records';
import { runAttemptTransaction } from './payment-attempt';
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

  const result = await runAttemptTransaction(
    dependencies,
    { orderId, userId },
    async (transaction) => {
      const [diner, existingAttempt, records] = await Promise.all([
        transaction.requireDiner(),
        transaction.readAttempt(),
        readOrderRecords(firestore, userId, request),
      ]);
      if (existingAttempt) return existingAttempt;

      const createdAt = getNow();
      const validation = validateOrder(request, records, createdAt);
      if (validation.outcome !== 'valid') return validation;

      const draft = buildOrderDraft(validation, { orderId, diner, request, records, createdAt });
      const { paymentToken } = validation;
      return transaction.createAttempt({ status: 'pending', draft, paymentToken });
    },
  );
  return 'outcome' in result ? result : completeAttempt(dependencies, result);
}
