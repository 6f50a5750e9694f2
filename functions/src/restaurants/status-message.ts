import { ACTIVE_ORDER_STATUSES, isTransitionAllowed } from '@/domain/order-status';
import type { StatusMessage } from '@/domain/schemas/restaurant-message';

import { buildStatusFields } from '../orders/status-fields';
import type { StoredOrder } from '../orders/stored-order';

interface MessageEvaluation {
  result: 'applied' | 'repeated' | 'ignored' | 'rejected';
  /** The order fields to write, if any. */
  update?: Partial<StoredOrder>;
}

/** Returns the effect of an authenticated `message` on `order`. */
export function evaluateStatusMessage(
  order: StoredOrder,
  message: StatusMessage,
  now: Date,
): MessageEvaluation {
  const { mode, status: fromStatus, lastMessageSentAt } = order;
  const { status: toStatus, reason, sentAt, estReadyAt = order.estReadyAt } = message;
  if (lastMessageSentAt && sentAt < lastMessageSentAt) return { result: 'ignored' };

  const messageFields = { lastMessageSentAt: sentAt, estReadyAt };
  const isReadyAfterArrival = fromStatus === 'arrived' && toStatus === 'ready';
  if (toStatus === fromStatus || (isReadyAfterArrival && order.statusTimes.ready)) {
    const isActive = ACTIVE_ORDER_STATUSES.includes(fromStatus);
    return { result: 'repeated', update: isActive ? messageFields : undefined };
  }

  const update = { ...messageFields, ...buildStatusFields(order, toStatus, now) };
  if (isReadyAfterArrival) return { result: 'applied', update: { ...update, status: 'arrived' } };

  if (!isTransitionAllowed({ mode, fromStatus, toStatus, actor: 'restaurant' })) {
    return { result: 'rejected' };
  }
  const cancellation =
    toStatus === 'cancelled' && reason ? ({ actor: 'restaurant', reason } as const) : undefined;
  return { result: 'applied', update: { ...update, cancellation } };
}
