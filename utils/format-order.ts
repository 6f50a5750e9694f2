import type { Tone } from '@/constants/tokens';
import { ORDER_STEPS } from '@/domain/order-status';
import type { FulfillmentMode } from '@/domain/schemas/cart';
import type { Order, OrderStatus } from '@/domain/schemas/order';

import { formatCardName } from './format-card';
import { formatMoney } from './format-number';
import { formatDate } from './format-time';
import { NO_BREAK_SPACE } from './no-break-spaces';

const STATUS_TAGS: Record<OrderStatus, { label: string; tone: Tone }> = {
  placed: { label: 'Placed', tone: 'primary' },
  accepted: { label: 'Accepted', tone: 'primary' },
  ready: { label: 'Ready', tone: 'success' },
  arrived: { label: 'Arrived', tone: 'primary' },
  out_for_delivery: { label: 'On the way', tone: 'primary' },
  completed: { label: 'Picked up', tone: 'success' },
  cancelled: { label: 'Cancelled', tone: 'neutral' },
  payment_failed: { label: 'Payment failed', tone: 'error' },
};

export function getStatusTag(status: OrderStatus, mode: FulfillmentMode) {
  const tag = STATUS_TAGS[status];
  return status === 'completed' && mode === 'delivery' ? { ...tag, label: 'Delivered' } : tag;
}

interface TimelineStep {
  status: OrderStatus;
  label: string;
  /** Undefined for a step that is still ahead. */
  reachedAt: Date | undefined;
}

/**
 * Returns the reached steps in time order, then those ahead. A curbside order can reach `arrived`
 * before `ready`, or complete without one of them. A cancelled or unpaid order has no timeline.
 */
export function listTimelineSteps({
  mode,
  status: currentStatus,
  statusTimes,
}: Order): TimelineStep[] {
  if (!ORDER_STEPS[mode].includes(currentStatus)) return [];

  const steps = ORDER_STEPS[mode].map((status) => ({
    status,
    label:
      status === 'completed' && mode === 'curbside' ? 'Done' : getStatusTag(status, mode).label,
    reachedAt: statusTimes[status],
  }));
  const reachedSteps = steps
    .filter((step) => step.reachedAt)
    .sort((first, second) => Number(first.reachedAt) - Number(second.reachedAt));

  return currentStatus === 'completed'
    ? reachedSteps
    : [...reachedSteps, ...steps.filter((step) => !step.reachedAt)];
}

/** "2 × Beef Tacos, Churros". */
export function formatItemList({ lines }: Order): string {
  return lines
    .map(({ qty, itemName }) => (qty > 1 ? [qty, '×', itemName].join(NO_BREAK_SPACE) : itemName))
    .join(', ');
}

/** "Jan 3 · $31.00", followed by the state of the refund for a cancelled order. */
export function formatDateAndTotal(order: Order, now: Date): string {
  const date = formatDate(order.createdAt, order.restaurant.timezone, now);
  const text = `${date} · ${formatMoney(order.totalCents)}`;
  if (order.status !== 'cancelled') return text;
  return `${text} ${order.refundStatus === 'refunded' ? 'refunded' : 'refund pending'}`;
}

/** "Visa ···· 4242" or "Google Pay". */
export function formatPaymentMethod({ card, paymentMethod }: Order): string {
  if (paymentMethod === 'google_pay') return 'Google Pay';
  return card ? formatCardName(card).replaceAll(' ', NO_BREAK_SPACE) : 'Card';
}

/** "Sam Rivera" is "Sam R.", and "Sam" stays "Sam". */
export function formatShortName(name: string): string {
  const [firstName = '', ...otherNames] = name.trim().split(/\s+/);
  const [lastInitial] = otherNames.at(-1) ?? '';
  return lastInitial ? `${firstName} ${lastInitial}.` : firstName;
}
