import { FieldValue } from 'firebase-admin/firestore';

import type { SignInRefusal } from '@/domain/schemas/sign-in';

import type { Dependencies } from '../dependencies';
import type { HandlerRequest } from '../requests';
import { getCallerAddress } from './caller-address';
import { computeKeyedHash } from './keyed-hash';
import { buildRefusal } from './retry-delay';

/** Mobile carriers put many phones behind one IPv4 address, so this far exceeds one diner's need. */
export const MAX_CALLER_REQUEST_COUNT = 100;
const WINDOW_MS = 15 * 60_000;

/** Counts `request` in its caller's current window, and returns a refusal past the limit. */
export async function applyCallerRateLimit(
  dependencies: Dependencies,
  request: HandlerRequest,
): Promise<SignInRefusal | undefined> {
  const now = dependencies.getNow();
  const windowIndex = Math.floor(now.getTime() / WINDOW_MS);
  const expiresAt = new Date((windowIndex + 1) * WINDOW_MS);
  const counterId = computeKeyedHash(dependencies, `${getCallerAddress(request)}:${windowIndex}`);
  const counterReference = dependencies.firestore.doc(`rateLimits/${counterId}`);

  // The read follows the increment, so concurrent requests can overcount but never undercount.
  await counterReference.set({ requestCount: FieldValue.increment(1), expiresAt }, { merge: true });
  const counter = await counterReference.get();

  if (counter.get('requestCount') <= MAX_CALLER_REQUEST_COUNT) return undefined;
  return buildRefusal('rate_limited', expiresAt, now);
}
