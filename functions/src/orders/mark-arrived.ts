import { HttpsError } from 'firebase-functions/https';

import { isTransitionAllowed } from '@/domain/order-status';
import { markArrivedRequestSchema } from '@/domain/schemas/order-request';
import type { MarkArrivedResult } from '@/domain/schemas/order-request';

import type { Dependencies } from '../dependencies';
import { parseRequestData, requireDiner } from '../requests';
import type { HandlerRequest } from '../requests';
import { buildStatusFields } from './status-fields';
import { getOrderReference, parseOrder } from './stored-order';

/** Sets the caller's curbside order to `arrived`. A repeated call changes nothing. */
export async function markArrived(
  dependencies: Dependencies,
  request: HandlerRequest,
): Promise<MarkArrivedResult> {
  const { firestore, getNow } = dependencies;
  const diner = await requireDiner(dependencies, request);
  const { orderId } = parseRequestData(markArrivedRequestSchema, request);
  const reference = getOrderReference(firestore, orderId);

  return firestore.runTransaction(async (transaction) => {
    const order = parseOrder(await transaction.get(reference));
    if (order?.userId !== diner.id) {
      throw new HttpsError('permission-denied', `User ${diner.id} has no order ${orderId}`);
    }

    const { mode, status } = order;
    if (status === 'arrived') return { outcome: 'arrived' };
    if (!isTransitionAllowed({ mode, fromStatus: status, toStatus: 'arrived', actor: 'diner' })) {
      return { outcome: 'rejected', status };
    }
    transaction.update(reference, buildStatusFields(order, 'arrived', getNow()));
    return { outcome: 'arrived' };
  });
}
