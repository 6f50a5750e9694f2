import { addDays } from 'date-fns/addDays';
import { GrpcStatus } from 'firebase-admin/firestore';
import type { Firestore } from 'firebase-admin/firestore';
import { HttpsError } from 'firebase-functions/https';
import { z } from 'zod';

import { orderSchema } from '@/domain/schemas/order';

import { parseOptionalSnapshot } from '../optional-snapshot';
import { getOrderReference, parseOrder } from './stored-order';
import type { StoredOrder } from './stored-order';

const FINAL_ATTEMPT_RETENTION_DAYS = 30;

/** An order without the fields that the payment's outcome determines. */
const orderDraftSchema = orderSchema.omit({ status: true, statusTimes: true, paymentRef: true });
export type OrderDraft = z.infer<typeof orderDraftSchema>;

export const pendingAttemptSchema = z.object({
  status: z.literal('pending'),
  draft: orderDraftSchema,
  paymentToken: z.string(),
});
export type PendingAttempt = z.infer<typeof pendingAttemptSchema>;

const unsettledAttemptSchema = z.discriminatedUnion('status', [
  pendingAttemptSchema,
  z.object({ status: z.literal('abandoned') }),
]);
type UnsettledAttempt = z.infer<typeof unsettledAttemptSchema>;

export type PaymentAttempt = UnsettledAttempt | { status: 'settled'; order: StoredOrder };

interface AttemptMetadata {
  orderId: string;
  userId: string;
  createdAt: Date;
}

export function getAttemptReference(firestore: Firestore, orderId: string) {
  return firestore.doc(`paymentAttempts/${orderId}`);
}

/** The value of the TTL field `expiresAt`. A pending attempt has none, so it is never lost. */
export function getAttemptExpiry(now: Date): Date {
  return addDays(now, FINAL_ATTEMPT_RETENTION_DAYS);
}

export function isAlreadyExistsError(error: unknown): boolean {
  return (error as { code?: unknown }).code === GrpcStatus.ALREADY_EXISTS;
}

/** Reads the order and its attempt at one point in time. Returns undefined for a new request. */
export async function readAttempt(
  firestore: Firestore,
  orderId: string,
): Promise<PaymentAttempt | undefined> {
  const [orderSnapshot, attemptSnapshot] = await firestore.getAll(
    getOrderReference(firestore, orderId),
    getAttemptReference(firestore, orderId),
  );
  const order = parseOrder(orderSnapshot);
  if (order) return { status: 'settled', order };
  return parseOptionalSnapshot(unsettledAttemptSchema, attemptSnapshot);
}

/** Stores and returns `attempt`, or returns the attempt that a concurrent call stored first. */
export async function createAttempt(
  firestore: Firestore,
  attempt: UnsettledAttempt,
  { orderId, userId, createdAt }: AttemptMetadata,
): Promise<PaymentAttempt> {
  const expiresAt = attempt.status === 'abandoned' ? getAttemptExpiry(createdAt) : undefined;
  const document = { ...attempt, userId, createdAt, expiresAt };
  try {
    await firestore.runTransaction(async (transaction) => {
      // This read serializes the attempt with `deleteAccount`, which refuses while one is pending.
      const user = await transaction.get(firestore.doc(`users/${userId}`));
      if (!user.exists) throw new HttpsError('permission-denied', `User ${userId} does not exist`);
      transaction.create(getAttemptReference(firestore, orderId), document);
    });
    return attempt;
  } catch (error) {
    const storedAttempt = isAlreadyExistsError(error) && (await readAttempt(firestore, orderId));
    if (!storedAttempt) throw error;
    return storedAttempt;
  }
}
