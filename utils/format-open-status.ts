import { millisecondsInDay } from 'date-fns/constants';

import { getOpenStatus } from '@/domain/hours';
import { listTimeSlots } from '@/domain/slots';
import type { OrderSchedule } from '@/domain/slots';

import { formatTime, formatUpcomingTime } from './format-time';

interface OpenStatusDescription {
  isOpen: boolean;
  /** `asap` includes slots, `later_today` is slots only, and `none` is neither. */
  ordering: 'asap' | 'later_today' | 'none';
  /** Short enough for a tag, such as "Open until 9:30 PM". */
  label: string;
  /** What the diner can do instead, when ASAP is unavailable. */
  detail?: string;
}

const ORDER_AHEAD_DETAIL = 'Order ahead for later today';

export function describeOpenStatus(schedule: OrderSchedule, now: Date): OpenStatusDescription {
  const status = getOpenStatus(schedule, now);
  const { isOpen } = status;

  if (isOpen && schedule.acceptingOrders) {
    const closesWithinDay = status.closesAt.getTime() - now.getTime() < millisecondsInDay;
    const label = closesWithinDay
      ? `Open until ${formatTime(status.closesAt, schedule.timezone)}`
      : 'Open 24 hours';
    return { isOpen, ordering: 'asap', label };
  }

  const hasSlots = listTimeSlots(schedule, now).length > 0;
  if (isOpen) {
    return hasSlots
      ? { isOpen, ordering: 'later_today', label: 'ASAP orders paused', detail: ORDER_AHEAD_DETAIL }
      : { isOpen, ordering: 'none', label: 'Not taking orders right now' };
  }

  const opening =
    status.opensAt && `Opens ${formatUpcomingTime(status.opensAt, schedule.timezone, now)}`;
  return hasSlots && opening
    ? { isOpen, ordering: 'later_today', label: opening, detail: ORDER_AHEAD_DETAIL }
    : { isOpen, ordering: 'none', label: 'Closed for today', detail: opening };
}
