import { convertLocalTime, getLocalDay, getLocalDayAt } from '@/domain/timezone';

const TIMEZONE = 'America/Los_Angeles';
const TOMORROW = getLocalDay(getLocalDayAt(new Date(), TIMEZONE).epochDay + 1, TIMEZONE);

/**
 * The app's clock at launch, so that a scenario looks the same at any hour. It is in the future,
 * so the server cancels no seeded order for a missed acceptance deadline.
 */
export const DEVICE_TIME = new Date(convertLocalTime(TOMORROW, '18:02'));
