import { createHmac } from 'node:crypto';

import type { Dependencies } from '../dependencies';

/** Returns the hex HMAC-SHA256 of `value` under `signInCodeSecret`. */
export function computeKeyedHash({ signInCodeSecret }: Dependencies, value: string): string {
  return createHmac('sha256', signInCodeSecret).update(value).digest('hex');
}
