import { millisecondsInMinute } from 'date-fns/constants';

import { memoizeFunction } from '@/domain/memoize';
import { getLocalDayAt, getUtcOffsetMs, isLocalTimeAmbiguous } from '@/domain/timezone';

const FORMAT_OPTIONS = {
  time: { hour: 'numeric', minute: '2-digit', hour12: true },
  zonedTime: { hour: 'numeric', minute: '2-digit', hour12: true, timeZoneName: 'short' },
  weekday: { weekday: 'long' },
  monthDay: { month: 'short', day: 'numeric' },
  year: { year: 'numeric' },
} satisfies Record<string, Intl.DateTimeFormatOptions>;

type FormatName = keyof typeof FORMAT_OPTIONS;

const getFormatter = memoizeFunction(
  (formatName: FormatName, timeZone: string) =>
    new Intl.DateTimeFormat('en-US', { ...FORMAT_OPTIONS[formatName], timeZone }),
);

// ICU versions differ in the space character before AM and PM.
const formatInstant = memoizeFunction((formatName: FormatName, epochMs: number, timezone: string) =>
  getFormatter(formatName, timezone).format(epochMs).replace(/\s/g, ' '),
);

/** True when the device's clock shows a different time at `date` than a clock in `timezone`. */
export function isDeviceOffsetDifferent(date: Date, timezone: string): boolean {
  const deviceOffsetMs = -date.getTimezoneOffset() * millisecondsInMinute;
  return deviceOffsetMs !== getUtcOffsetMs(date.getTime(), timezone);
}

/** "9:30 PM PST", for text that is read on an unknown device, such as an e-mail. */
export function formatZonedTime(date: Date, timezone: string): string {
  return formatInstant('zonedTime', date.getTime(), timezone);
}

/** "9:30 PM" in `timezone`, with a zone label when the device's differs or the time occurs twice. */
export function formatTime(date: Date, timezone: string): string {
  return isDeviceOffsetDifferent(date, timezone) || isLocalTimeAmbiguous(date.getTime(), timezone)
    ? formatZonedTime(date, timezone)
    : formatInstant('time', date.getTime(), timezone);
}

/** "Today", "Yesterday", "Jan 3", or "Dec 30, 2026" in another year than that of `now`. */
export function formatDate(date: Date, timezone: string, now: Date): string {
  const dayOffset = getDayOffset(date, timezone, now);
  if (dayOffset === 0) return 'Today';
  if (dayOffset === -1) return 'Yesterday';

  const monthDay = formatInstant('monthDay', date.getTime(), timezone);
  const year = formatInstant('year', date.getTime(), timezone);
  return year === formatInstant('year', now.getTime(), timezone)
    ? monthDay
    : `${monthDay}, ${year}`;
}

/** "Today, 12:15 PM" or "Jan 3, 6:40 PM". */
export function formatDateTime(date: Date, timezone: string, now: Date): string {
  return `${formatDate(date, timezone, now)}, ${formatTime(date, timezone)}`;
}

/** "5:00 PM", "tomorrow 11:00 AM" or "Monday 11:00 AM", for a `date` up to a week after `now`. */
export function formatUpcomingTime(date: Date, timezone: string, now: Date): string {
  const dayOffset = getDayOffset(date, timezone, now);
  const time = formatTime(date, timezone);
  if (dayOffset === 0) return time;
  if (dayOffset === 1) return `tomorrow ${time}`;

  const weekday = formatInstant('weekday', date.getTime(), timezone);
  return dayOffset < 7 ? `${weekday} ${time}` : `next ${weekday} ${time}`;
}

function getDayOffset(date: Date, timezone: string, now: Date): number {
  return getLocalDayAt(date, timezone).epochDay - getLocalDayAt(now, timezone).epochDay;
}
