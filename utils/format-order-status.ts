import { millisecondsInMinute } from 'date-fns/constants';
import { differenceInMinutes } from 'date-fns/differenceInMinutes';

import { ACTIVE_ORDER_STATUSES, isOrderActive } from '@/domain/order-status';
import type { Order } from '@/domain/schemas/order';

import { formatDateTime, formatTime } from './format-time';

interface StatusText {
  headline: string;
  message: string;
}

interface OrderStatusDescription extends StatusText {
  /** The small line above the headline, when a time belongs there. */
  overline?: string;
  /** One line that stands alone, for a card. */
  summary: string;
  /** The time left until the estimate, such as "in 20 min". */
  countdown?: string;
  footnote?: string;
}

export function describeOrderStatus(order: Order, now: Date): OrderStatusDescription {
  const { status, statusTimes, restaurant } = order;

  if (!isOrderActive(order, now)) {
    const text = describePastOrder(order);
    const overline = formatDateTime(
      statusTimes[status] ?? order.createdAt,
      restaurant.timezone,
      now,
    );
    return { ...text, overline, summary: text.headline };
  }
  if (status === 'placed') return describeUnconfirmedOrder(order, now);
  if (status === 'accepted') return describeAcceptedOrder(order, now);

  const text = describeHandoff(order);
  return { ...text, summary: text.headline };
}

function describeUnconfirmedOrder(order: Order, now: Date): OrderStatusDescription {
  const { name, timezone } = order.restaurant;
  const deadline = formatTime(order.acceptanceDeadline, timezone);

  return {
    ...describeEstimate(order, now, 'Not confirmed yet'),
    message: order.scheduledFor
      ? `${name} will confirm closer to the time. If it isn’t open yet, your order waits until it is.`
      : `Waiting for ${name} to confirm.`,
    footnote: `If it isn’t confirmed by ${deadline}, we’ll cancel it and refund you in full.`,
  };
}

function describeAcceptedOrder(order: Order, now: Date): OrderStatusDescription {
  return {
    ...describeEstimate(order, now, 'Running late'),
    message: isLate(order, now)
      ? 'The kitchen is still working on it. Call them for an update.'
      : 'The kitchen has your order.',
  };
}

function isLate({ estReadyAt }: Order, now: Date): boolean {
  return differenceInMinutes(now, estReadyAt) >= 1;
}

function describeEstimate(order: Order, now: Date, lateHeadline: string) {
  const { estReadyAt, scheduledFor, mode, restaurant } = order;
  const time = formatTime(estReadyAt, restaurant.timezone);
  if (isLate(order, now)) {
    return { overline: `Expected at ${time}`, headline: lateHeadline, summary: lateHeadline };
  }

  const estimate = { headline: time, countdown: formatRemainingTime(estReadyAt, now) };
  if (mode === 'delivery') {
    const overline = 'Leaves the kitchen about';
    return { ...estimate, overline, summary: `${overline} ${time}` };
  }
  return scheduledFor?.getTime() === estReadyAt.getTime()
    ? { ...estimate, overline: 'Scheduled for', summary: `Scheduled for ${time}` }
    : { ...estimate, overline: 'Estimated ready time', summary: `Ready about ${time}` };
}

const getEpochMinute = (date: Date) => Math.floor(date.getTime() / millisecondsInMinute);

/** Counts clock minutes, so that the result agrees with the two times as they are displayed. */
function formatRemainingTime(date: Date, now: Date): string {
  const totalMinutes = getEpochMinute(date) - getEpochMinute(now);
  if (totalMinutes <= 0) return 'any minute';

  const hours = Math.floor(totalMinutes / 60);
  const minutes = totalMinutes % 60;
  return ['in', hours > 0 && `${hours} hr`, minutes > 0 && `${minutes} min`]
    .filter(Boolean)
    .join(' ');
}

function describeHandoff({ status, statusTimes, mode, restaurant }: Order): StatusText {
  if (status === 'out_for_delivery') {
    return { headline: 'On its way', message: `Your food has left ${restaurant.name}.` };
  }
  if (status === 'arrived') {
    return {
      headline: 'You’ve arrived',
      message: statusTimes.ready
        ? 'Your food is ready. They’re bringing it out to your car.'
        : 'Your food is still being made. They’ll bring it out when it’s ready.',
    };
  }
  return {
    headline: 'Your food is ready',
    message:
      mode === 'curbside'
        ? 'Park out front and tell us you’re here.'
        : 'Pick it up at the counter.',
  };
}

function describePastOrder({
  status,
  mode,
  restaurant,
  cancellation,
  failureReason,
}: Order): StatusText {
  if (ACTIVE_ORDER_STATUSES.includes(status)) {
    return {
      headline: 'No recent updates',
      message: `${restaurant.name} didn’t mark this order as finished. If you didn’t get it, we can help.`,
    };
  }
  if (cancellation) {
    const { actor, reason } = cancellation;
    return {
      headline: 'Order cancelled',
      message: actor === 'restaurant' ? `${restaurant.name} said: “${reason}”` : reason,
    };
  }
  if (status === 'payment_failed') {
    const cause = failureReason === 'declined' ? 'was declined' : 'didn’t go through';
    return {
      headline: 'Payment failed',
      message: `Your payment ${cause}, so this order wasn’t sent to ${restaurant.name}.`,
    };
  }
  return {
    headline: mode === 'delivery' ? 'Delivered' : 'Picked up',
    message: `Thanks for ordering from ${restaurant.name}.`,
  };
}
