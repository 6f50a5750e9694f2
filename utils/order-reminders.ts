import { subMinutes } from 'date-fns/subMinutes';

import type { Order } from '@/domain/schemas/order';
import type { Reminder } from '@/types/device-notifications';

import { formatTime } from './format-time';

const REMINDER_LEAD_MINUTES = 5;

/** Returns a reminder for each order that is not ready yet, unless its time is past at `now`. */
export function listReadyReminders(orders: Order[], now: Date): Reminder[] {
  return orders
    .filter(({ status }) => status === 'placed' || status === 'accepted')
    .map(buildReminder)
    .filter(({ triggerAt }) => triggerAt > now);
}

/** The text is an estimate, because a suspended app does not see later status changes. */
function buildReminder({ id, mode, restaurant, estReadyAt }: Order): Reminder {
  const event = mode === 'delivery' ? 'leave the kitchen' : 'be ready';
  const time = formatTime(estReadyAt, restaurant.timezone);

  return {
    id: `${id}-reminder`,
    kind: 'order_status',
    orderId: id,
    title: `Your order should ${event} soon`,
    body: `The last estimate from ${restaurant.name} was ${time}. Tap to check on it.`,
    triggerAt: subMinutes(estReadyAt, REMINDER_LEAD_MINUTES),
  };
}
