import { DELETED_USER_ID } from '@/domain/account';
import type { Order } from '@/domain/schemas/order';

import type { Dependencies } from '../dependencies';
import { buildRestaurantEvent } from '../restaurants/restaurant-event';
import { sendRestaurantEvent } from '../restaurants/webhook';
import type { PendingOperation } from './operation-queue';
import { buildOrderEmail } from './order-email';
import { buildOrderPush } from './order-notice';

/** Performs one attempt of `operation`, and rejects if it must be retried. */
export async function runOperation(
  dependencies: Dependencies,
  order: Order,
  operation: PendingOperation,
): Promise<void> {
  const isDinerDeleted = order.userId === DELETED_USER_ID;

  switch (operation.kind) {
    case 'restaurant_event':
      // `order.cancelled` is still sent, because an earlier attempt may have been received.
      if (operation.status === 'placed' && order.status === 'cancelled') return;
      return sendRestaurantEvent(
        dependencies,
        buildRestaurantEvent(`order.${operation.status}`, order),
      );
    case 'reverse_charge':
      return dependencies.paymentGateway.reverseCharge(order.id);
    case 'push':
      if (isDinerDeleted) return;
      return dependencies.pushSender.sendPush(buildOrderPush(order, operation.status));
    case 'email':
      if (isDinerDeleted) return;
      return dependencies.emailSender.sendEmail(buildOrderEmail(order, operation.status));
  }
}
