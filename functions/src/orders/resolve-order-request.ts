import { resolveOrderRequestSchema } from '@/domain/schemas/order-request';
import type { ResolveOrderResult } from '@/domain/schemas/order-request';

import type { Dependencies } from '../dependencies';
import { parseRequestData, requireDiner } from '../requests';
import type { HandlerRequest } from '../requests';
import { deriveOrderId } from './order-identifiers';
import { createAttempt, readAttempt } from './payment-attempt';
import { completeAttempt } from './settlement';

/**
 * Returns the final outcome of a `placeOrder` call whose response the app never received. A request
 * with no attempt is recorded as abandoned, so that it is rejected if it arrives later.
 */
export async function resolveOrderRequest(
  dependencies: Dependencies,
  request: HandlerRequest,
): Promise<ResolveOrderResult> {
  const { firestore, getNow } = dependencies;
  const { id: userId } = await requireDiner(dependencies, request);
  const { clientRequestId } = parseRequestData(resolveOrderRequestSchema, request);
  const orderId = deriveOrderId(userId, clientRequestId);

  const metadata = { orderId, userId, createdAt: getNow() };
  const attempt =
    (await readAttempt(firestore, orderId)) ??
    (await createAttempt(firestore, { status: 'abandoned' }, metadata));
  return completeAttempt(dependencies, attempt);
}
