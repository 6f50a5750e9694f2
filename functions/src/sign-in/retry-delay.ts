import { differenceInSeconds } from 'date-fns/differenceInSeconds';

import type { SignInRefusal } from '@/domain/schemas/sign-in';

/** Results carry delays, not times, because the device's clock may differ from the server's. */
export function getSecondsUntil(time: Date, now: Date): number {
  return differenceInSeconds(time, now, { roundingMethod: 'ceil' });
}

export function buildRefusal(
  outcome: SignInRefusal['outcome'],
  retryAt: Date,
  now: Date,
): SignInRefusal {
  return { outcome, retryAfterSeconds: getSecondsUntil(retryAt, now) };
}
