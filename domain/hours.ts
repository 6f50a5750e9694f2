import { daysInWeek } from 'date-fns/constants';

import type { HoursInterval, Restaurant } from './schemas/restaurant';
import { convertLocalTime, getLocalDay, getLocalDayAt } from './timezone';
import type { LocalDay } from './timezone';

export type WeeklySchedule = Pick<Restaurant, 'hours' | 'timezone'>;

/** An uninterrupted opening, in epoch milliseconds. */
interface OpenPeriod {
  opensAtMs: number;
  closesAtMs: number;
}

/** `opensAt` is undefined when `hours` is empty. Either time is at most about a week ahead. */
type OpenStatus = { isOpen: true; closesAt: Date } | { isOpen: false; opensAt: Date | undefined };

/**
 * Returns the periods that start from yesterday to `futureDayCount` days after today, in order.
 * Intervals that overlap or adjoin are merged.
 */
export function listOpenPeriods(
  { hours, timezone }: WeeklySchedule,
  now: Date,
  futureDayCount = 0,
): OpenPeriod[] {
  const today = getLocalDayAt(now, timezone);
  const periods: OpenPeriod[] = [];
  for (let dayOffset = -1; dayOffset <= futureDayCount; dayOffset++) {
    const day = getLocalDay(today.epochDay + dayOffset, timezone);
    for (const interval of hours) {
      if (interval.day === day.weekday) periods.push(convertInterval(interval, day));
    }
  }
  return mergePeriods(periods);
}

export function isRestaurantOpen(schedule: WeeklySchedule, now: Date): boolean {
  const nowMs = now.getTime();
  return listOpenPeriods(schedule, now).some(
    (period) => period.opensAtMs <= nowMs && nowMs < period.closesAtMs,
  );
}

export function getOpenStatus(schedule: WeeklySchedule, now: Date): OpenStatus {
  const nowMs = now.getTime();
  const period = listOpenPeriods(schedule, now, daysInWeek).find(
    ({ closesAtMs }) => nowMs < closesAtMs,
  );
  if (!period) return { isOpen: false, opensAt: undefined };
  return period.opensAtMs <= nowMs
    ? { isOpen: true, closesAt: new Date(period.closesAtMs) }
    : { isOpen: false, opensAt: new Date(period.opensAtMs) };
}

function convertInterval({ open, close }: HoursInterval, day: LocalDay): OpenPeriod {
  const closingDay = close <= open ? getLocalDay(day.epochDay + 1, day.timezone) : day;
  return {
    opensAtMs: convertLocalTime(day, open),
    closesAtMs: convertLocalTime(closingDay, close),
  };
}

function mergePeriods(periods: OpenPeriod[]): OpenPeriod[] {
  const mergedPeriods: OpenPeriod[] = [];
  for (const period of periods.sort((first, second) => first.opensAtMs - second.opensAtMs)) {
    const lastPeriod = mergedPeriods.at(-1);
    if (lastPeriod && period.opensAtMs <= lastPeriod.closesAtMs) {
      lastPeriod.closesAtMs = Math.max(lastPeriod.closesAtMs, period.closesAtMs);
    } else {
      mergedPeriods.push(period);
    }
  }
  return mergedPeriods;
}
