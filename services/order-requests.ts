import { randomUUID } from 'expo-crypto';
import { z } from 'zod';

import type { OrderInput } from '@/domain/order-input';
import { cartLineSchema } from '@/domain/schemas/cart';
import { idSchema } from '@/domain/schemas/common';
import type { PlaceOrderResult } from '@/domain/schemas/order-request';
import type { OrderFailure, SendFailureReason } from '@/types/checkout';

import { callFunction } from './call-function';
import { getErrorCode, logBackgroundError } from './errors';
import type { FirebaseConnection } from './firebase';
import { readStoredValue, removeStoredValue, writeStoredValue } from './storage/stored-values';

/** `restaurantId` and `lines` identify what to remove from the cart if the order was placed. */
const storedRequestSchema = z.object({
  uid: z.string(),
  clientRequestId: idSchema,
  restaurantId: idSchema,
  lines: z.array(cartLineSchema),
});
type StoredOrderRequest = z.infer<typeof storedRequestSchema>;

type SendOrderResult =
  PlaceOrderResult | OrderFailure | { outcome: 'unknown'; request: StoredOrderRequest };

/** Any other error leaves the outcome unknown. */
const FAILURE_REASONS_BY_CODE: Record<string, SendFailureReason> = {
  'functions/invalid-argument': 'invalid_request',
  'functions/unauthenticated': 'not_authorized',
  'functions/permission-denied': 'not_authorized',
};

/** Not a diner storage key, because the entry must survive a sign-out. */
const getStorageKey = (uid: string) => `order-request/${uid}`;

/** Returns the request of `uid` that has no final outcome on this device, or null. */
export async function readStoredRequest(uid: string): Promise<StoredOrderRequest | null> {
  return (await readStoredValue(getStorageKey(uid), storedRequestSchema)) ?? null;
}

/** Never rejects: an entry that remains resolves to the same outcome at the next launch. */
export function removeStoredRequest(uid: string): Promise<void> {
  return removeStoredValue(getStorageKey(uid)).catch(logBackgroundError);
}

/**
 * Stores a new request id, and then calls `placeOrder` exactly once. Never rejects. The caller
 * removes the stored request after it has applied a final outcome.
 */
export async function sendOrderRequest(
  connection: FirebaseConnection,
  uid: string,
  input: OrderInput,
): Promise<SendOrderResult> {
  const clientRequestId = randomUUID();
  const request = { uid, clientRequestId, restaurantId: input.restaurantId, lines: input.lines };
  try {
    await writeStoredValue(getStorageKey(uid), request);
  } catch {
    return { outcome: 'rejected', reason: 'storage_failed' };
  }

  try {
    return await callFunction(connection, 'placeOrder', { ...input, clientRequestId });
  } catch (error) {
    const reason = FAILURE_REASONS_BY_CODE[getErrorCode(error) ?? ''];
    return reason ? { outcome: 'rejected', reason } : { outcome: 'unknown', request };
  }
}
