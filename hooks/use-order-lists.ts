import { isOrderActive } from '@/domain/order-status';
import type { Order } from '@/domain/schemas/order';

import { useNow } from './use-now';
import { useActiveOrders, useOrderHistory } from './use-orders';

/** Returns the orders that are in progress now, newest first. */
export function useOrdersInProgress(): Order[] {
  const now = useNow();
  const { data: orders = [] } = useActiveOrders();
  return orders.filter((order) => isOrderActive(order, now));
}

/** Returns the newest completed order from each restaurant in the loaded history. */
export function useRepeatableOrders(maxCount: number): Order[] {
  const { data: orders = [] } = useOrderHistory();
  const completedOrders = orders.filter((order) => order.status === 'completed');

  return completedOrders
    .filter(
      (order) =>
        order === completedOrders.find((other) => other.restaurantId === order.restaurantId),
    )
    .slice(0, maxCount);
}
