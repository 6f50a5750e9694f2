import { addMinutes } from 'date-fns/addMinutes';
import { max } from 'date-fns/max';

import { isRestaurantOpen, listOpenPeriods } from './hours';
import type { WeeklySchedule } from './hours';
import type { RejectionReason } from './schemas/order-request';
import type { Restaurant } from './schemas/restaurant';
import { getLocalDayAt, QUARTER_HOUR_MS } from './timezone';

const SLOT_GRACE_MINUTES = 2;
const ACCEPTANCE_TIMEOUT_MINUTES = 15;

type SlotSchedule = WeeklySchedule & Pick<Restaurant, 'prepMinutes'>;
export type OrderSchedule = SlotSchedule & Pick<Restaurant, 'acceptingOrders'>;

type TimeRejectionReason = Extract<
  RejectionReason,
  'restaurant_closed' | 'not_accepting_orders' | 'slot_unavailable'
>;

/** Returns today's quarter hours from `now + prepMinutes` within the hours, closing included. */
export function listTimeSlots(schedule: SlotSchedule, now: Date): Date[] {
  const today = getLocalDayAt(now, schedule.timezone);
  const earliestMs = Math.max(addMinutes(now, schedule.prepMinutes).getTime(), today.startMs);
  const slots: Date[] = [];
  for (const { opensAtMs, closesAtMs } of listOpenPeriods(schedule, now)) {
    const firstMs = Math.ceil(Math.max(opensAtMs, earliestMs) / QUARTER_HOUR_MS) * QUARTER_HOUR_MS;
    const lastMs = Math.min(closesAtMs, today.endMs - QUARTER_HOUR_MS);
    for (let slotMs = firstMs; slotMs <= lastMs; slotMs += QUARTER_HOUR_MS) {
      slots.push(new Date(slotMs));
    }
  }
  return slots;
}

export function isAsapAvailable(schedule: OrderSchedule, now: Date): boolean {
  return getTimeRejectionReason(schedule, undefined, now) === undefined;
}

/** Applies no grace period. */
export function isSlotAvailable(schedule: SlotSchedule, slot: Date, now: Date): boolean {
  return listTimeSlots(schedule, now).some((candidate) => candidate.getTime() === slot.getTime());
}

/**
 * The server's check of an order's time; `scheduledFor` is undefined for ASAP. A slot's lead time
 * is shortened by `SLOT_GRACE_MINUTES`, which covers the duration of the payment step.
 */
export function getTimeRejectionReason(
  schedule: OrderSchedule,
  scheduledFor: Date | undefined,
  now: Date,
): TimeRejectionReason | undefined {
  if (scheduledFor) {
    const graceSchedule = { ...schedule, prepMinutes: schedule.prepMinutes - SLOT_GRACE_MINUTES };
    return isSlotAvailable(graceSchedule, scheduledFor, now) ? undefined : 'slot_unavailable';
  }
  if (!isRestaurantOpen(schedule, now)) return 'restaurant_closed';
  return schedule.acceptingOrders ? undefined : 'not_accepting_orders';
}

/** Returns the time at which the system cancels an order that the restaurant has not accepted. */
export function getAcceptanceDeadline(
  schedule: SlotSchedule,
  { createdAt, scheduledFor }: { createdAt: Date; scheduledFor?: Date },
): Date {
  if (!scheduledFor) return addMinutes(createdAt, ACCEPTANCE_TIMEOUT_MINUTES);

  const slotMs = scheduledFor.getTime();
  const slotPeriod = listOpenPeriods(schedule, scheduledFor).find(
    (period) => period.opensAtMs <= slotMs && slotMs <= period.closesAtMs,
  );
  const prepStartsAt = addMinutes(scheduledFor, -schedule.prepMinutes);
  const timeoutStartsAt = max([createdAt, prepStartsAt, slotPeriod?.opensAtMs ?? createdAt]);
  return addMinutes(timeoutStartsAt, ACCEPTANCE_TIMEOUT_MINUTES);
}
