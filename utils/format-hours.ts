import type { HoursInterval } from '@/domain/schemas/restaurant';

const DAY_NAMES = ['Monday', 'Tuesday', 'Wednesday', 'Thursday', 'Friday', 'Saturday', 'Sunday'];

interface DailyHours {
  /** 0 is Sunday. */
  day: number;
  dayName: string;
  /** Such as "11:00 AM – 2:30 PM", in order. Empty on a closed day. */
  intervals: string[];
}

/** Returns Monday to Sunday. */
export function formatWeeklyHours(hours: HoursInterval[]): DailyHours[] {
  return DAY_NAMES.map((dayName, index) => {
    const day = (index + 1) % DAY_NAMES.length;
    const intervals = hours
      .filter((interval) => interval.day === day)
      .sort((first, second) => first.open.localeCompare(second.open))
      .map(formatInterval);
    return { day, dayName, intervals };
  });
}

function formatInterval({ open, close }: HoursInterval): string {
  if (open !== close) return `${formatLocalTime(open)} – ${formatLocalTime(close)}`;
  return open === '00:00' ? 'Open 24 hours' : `24 hours from ${formatLocalTime(open)}`;
}

/** "21:30" is "9:30 PM". */
function formatLocalTime(localTime: string): string {
  const hour = Number(localTime.slice(0, 2));
  return `${hour % 12 || 12}${localTime.slice(2)} ${hour < 12 ? 'AM' : 'PM'}`;
}
