import { millisecondsInHour } from 'date-fns/constants';

import type { HoursInterval } from '@/domain/schemas/restaurant';
import { getLocalDayAt } from '@/domain/timezone';

const WEEKDAYS = [0, 1, 2, 3, 4, 5, 6];
/** An earlier hour counts as the end of the previous day. */
const FIRST_MORNING_HOUR = 5;
/** The least time from the start of the current hour to an adjusted opening or closing. */
const MARGIN_HOURS = 2;
const LAST_SLOT_HOUR = 23.75;

export interface DemoSchedule {
  /**
   * How the usual hours follow the clock. `fixed`: not at all. `extended`: they widen to include
   * the current hour. `opens_later`: they shift to start after it. `closed_today`: today is omitted.
   */
  kind: 'fixed' | 'extended' | 'opens_later' | 'closed_today';
  /** In hours after local midnight: 21.5 is 21:30. */
  openHour: number;
  closeHour: number;
}

function formatHour(hour: number): string {
  return new Date(hour * millisecondsInHour).toISOString().slice(11, 16);
}

function buildDailyHours(openHour: number, closeHour: number): HoursInterval[] {
  return WEEKDAYS.map((day) => ({ day, open: formatHour(openHour), close: formatHour(closeHour) }));
}

/** Returns the weekly hours of `schedule`, adjusted to the clock hour that contains `now`. */
export function buildHours(schedule: DemoSchedule, timezone: string, now: Date): HoursInterval[] {
  const { kind, openHour, closeHour } = schedule;
  const currentHour = Number(
    now.toLocaleString('en-US', { timeZone: timezone, hour: 'numeric', hourCycle: 'h23' }),
  );

  switch (kind) {
    case 'fixed':
      return buildDailyHours(openHour, closeHour);
    case 'extended': {
      const hour = currentHour < FIRST_MORNING_HOUR ? currentHour + 24 : currentHour;
      return buildDailyHours(Math.min(openHour, hour), Math.max(closeHour, hour + MARGIN_HOURS));
    }
    case 'opens_later': {
      const hour = Math.min(Math.max(openHour, currentHour + MARGIN_HOURS), LAST_SLOT_HOUR);
      return buildDailyHours(hour, hour + closeHour - openHour);
    }
    case 'closed_today': {
      const { weekday } = getLocalDayAt(now, timezone);
      return buildDailyHours(openHour, closeHour).filter(({ day }) => day !== weekday);
    }
  }
}
