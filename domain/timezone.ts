// Every Intl call is slow on Hermes, so formatters and conversions are cached per timezone.
import { millisecondsInDay, millisecondsInHour, millisecondsInMinute } from 'date-fns/constants';
import { fromZonedTime } from 'date-fns-tz/fromZonedTime';

import { memoizeFunction } from './memoize';

/** Every UTC offset is a multiple of this, so local quarter hours coincide with those of UTC. */
export const QUARTER_HOUR_MS = 15 * millisecondsInMinute;

/** One calendar date in one timezone. */
export interface LocalDay {
  timezone: string;
  /** Days since 1970-01-01. */
  epochDay: number;
  /** 0 is Sunday. */
  weekday: number;
  startMs: number;
  /** Exclusive. */
  endMs: number;
}

const getClockFormatter = memoizeFunction(
  (timeZone: string) =>
    new Intl.DateTimeFormat('en-US', {
      timeZone,
      hourCycle: 'h23',
      year: 'numeric',
      month: '2-digit',
      day: '2-digit',
      hour: '2-digit',
      minute: '2-digit',
    }),
);

const getQuarterHourOffsetMs = memoizeFunction((quarterHourIndex: number, timezone: string) => {
  const epochMs = quarterHourIndex * QUARTER_HOUR_MS;
  const [month, day, year, hour, minute] = getClockFormatter(timezone).format(epochMs).split(/\D+/);
  return Date.parse(`${year}-${month}-${day}T${hour}:${minute}:00Z`) - epochMs;
});

/** Returns local time minus UTC at `epochMs`, which is negative in the Americas. */
export function getUtcOffsetMs(epochMs: number, timezone: string): number {
  return getQuarterHourOffsetMs(Math.floor(epochMs / QUARTER_HOUR_MS), timezone);
}

/** Returns the local date and time at `epochMs`, encoded as if it were UTC. */
function getWallClockMs(epochMs: number, timezone: string): number {
  return epochMs + getUtcOffsetMs(epochMs, timezone);
}

/**
 * A local time that occurs twice converts to its first occurrence, and a skipped one to an hour
 * later. `fromZonedTime` alone picks an occurrence that depends on the device's timezone.
 */
const convertWallClock = memoizeFunction((wallClockMs: number, timezone: string) => {
  const localDateTime = new Date(wallClockMs).toISOString().replace('Z', '');
  const epochMs = fromZonedTime(localDateTime, timezone).getTime();
  const firstMatchMs = [epochMs - millisecondsInHour, epochMs].find(
    (candidateMs) => getWallClockMs(candidateMs, timezone) >= wallClockMs,
  );
  return firstMatchMs ?? epochMs + millisecondsInHour;
});

export const getLocalDay = memoizeFunction((epochDay: number, timezone: string): LocalDay => {
  const midnightMs = epochDay * millisecondsInDay;
  return {
    timezone,
    epochDay,
    weekday: new Date(midnightMs).getUTCDay(),
    startMs: convertWallClock(midnightMs, timezone),
    endMs: convertWallClock(midnightMs + millisecondsInDay, timezone),
  };
});

export function getLocalDayAt(date: Date, timezone: string): LocalDay {
  const epochDay = Math.floor(getWallClockMs(date.getTime(), timezone) / millisecondsInDay);
  return getLocalDay(epochDay, timezone);
}

/** Returns the epoch milliseconds of `localTime` (HH:mm) on `day`. */
export function convertLocalTime(day: LocalDay, localTime: string): number {
  const timeOfDayMs =
    Number(localTime.slice(0, 2)) * millisecondsInHour +
    Number(localTime.slice(3)) * millisecondsInMinute;
  const hasOffsetTransition = day.endMs - day.startMs !== millisecondsInDay;
  return hasOffsetTransition
    ? convertWallClock(day.epochDay * millisecondsInDay + timeOfDayMs, day.timezone)
    : day.startMs + timeOfDayMs;
}

/** True in both occurrences of the hour that repeats when daylight saving time ends. */
export function isLocalTimeAmbiguous(epochMs: number, timezone: string): boolean {
  const wallClockMs = getWallClockMs(epochMs, timezone);
  return [epochMs - millisecondsInHour, epochMs + millisecondsInHour].some(
    (otherMs) => getWallClockMs(otherMs, timezone) === wallClockMs,
  );
}
