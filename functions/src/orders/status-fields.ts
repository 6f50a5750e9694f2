import type { OrderStatus } from '@/domain/schemas/order';

import { buildQueueFields, createOperations } from './operation-queue';
import type { StoredOrder } from './stored-order';

/** Returns the fields of a status write: the status, its time, and the operations it requires. */
export function buildStatusFields(
  order: Pick<StoredOrder, 'statusTimes' | 'pendingOperations'>,
  status: OrderStatus,
  now: Date,
) {
  const operations = createOperations(status, now);
  const requiresReversal = operations.some(({ kind }) => kind === 'reverse_charge');
  return {
    status,
    statusTimes: { ...order.statusTimes, [status]: now },
    refundStatus: requiresReversal ? ('pending' as const) : undefined,
    ...buildQueueFields([...order.pendingOperations, ...operations]),
  };
}
