import type { Order, OrderStatus } from '@/domain/schemas/order';
import { formatMoney } from '@/utils/format-number';
import { formatZonedTime } from '@/utils/format-time';

import type { PushMessage } from '../messaging/push-sender';

type OrderNotice = Pick<PushMessage, 'title' | 'body'>;

/** Returns the text that announces `status`, which may be earlier than `order.status`. */
export function buildOrderNotice(order: Order, status: OrderStatus): OrderNotice {
  const { name } = order.restaurant;
  switch (status) {
    case 'placed':
      return { title: 'Order placed', body: `We’ll let you know when ${name} confirms it.` };
    case 'accepted':
      return { title: 'Order confirmed', body: describeEstimate(order) };
    case 'ready':
      return { title: 'Your order is ready', body: describePickup(order) };
    case 'arrived':
      return { title: 'You’re checked in', body: `We’re letting ${name} know you’re here.` };
    case 'out_for_delivery':
      return { title: 'Your order is on its way', body: `It just left ${name}.` };
    case 'completed':
      return { title: 'Enjoy your meal', body: `Thanks for ordering from ${name}.` };
    case 'cancelled':
      return {
        title: 'Your order was cancelled',
        body: `You’ll get a full refund of ${formatMoney(order.totalCents)} for your ${name} order. Reason: ${order.cancellation?.reason}`,
      };
    case 'payment_failed':
      return {
        title: 'Payment didn’t go through',
        body: `Your order wasn’t sent to ${name}. ${describeFailedCharge(order)}`,
      };
  }
}

export function buildOrderPush(order: Order, status: OrderStatus): PushMessage {
  return {
    id: `${order.id}-${status}`,
    userId: order.userId,
    kind: 'order_status',
    orderId: order.id,
    ...buildOrderNotice(order, status),
  };
}

function describeEstimate({ mode, restaurant, estReadyAt }: Order): string {
  const event = mode === 'delivery' ? 'leave the kitchen' : 'be ready';
  const time = formatZonedTime(estReadyAt, restaurant.timezone);
  return `${restaurant.name} expects it to ${event} around ${time}.`;
}

function describePickup({ mode, number, restaurant, statusTimes }: Order): string {
  if (statusTimes.arrived) return `${restaurant.name} is bringing it out to your car.`;
  if (mode === 'curbside') return `Park at ${restaurant.name}, then tap “I’m here” in Takewell.`;
  return `Show order number ${number} at the counter at ${restaurant.name}.`;
}

function describeFailedCharge({ failureReason }: Order): string {
  return failureReason === 'declined' ? 'You weren’t charged.' : 'Any charge will be reversed.';
}
