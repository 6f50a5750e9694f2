import { resolveOrderRequestSchema } from '@/domain/schemas/order-request';
import type { ResolveOrderResult } from '@/domain/schemas/order-request';

import type { Dependencies } from '../dependencies';
import { parseRequestData, requireVerifiedUid } from '../requests';
import type { HandlerRequest } from '../requests';
import { deriveOrderId } from './order-identifiers';
import { runAttemptTransaction } from './payment-attempt';
import { completeAttempt } from './settlement';

/**
 * Returns the final outcome of a `placeOrder` call whose response the app never received. A request
 * with no attempt is recorded as abandoned, so that it is rejected if it arrives later.
 */
export async function resolveOrderRequest(
  dependencies: Dependencies,
  request: HandlerRequest,
): Promise<ResolveOrderResult> {
  const userId = requireVerifiedUid(request);
  const { clientRequestId } = parseRequestData(resolveOrderRequestSchema, request);
  const orderId = deriveOrderId(userId, clientRequestId);

  const attempt = await runAttemptTransaction(
    dependencies,
    { orderId, userId },
    async (transaction) => {
      await transaction.requireDiner();
      const existingAttempt = await transaction.readAttempt();
      return existingAttempt ?? transaction.createAttempt({ status: 'abandoned' });
    },
  );
  return completeAttempt(dependencies, attempt);
}
