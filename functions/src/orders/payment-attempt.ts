import { addDays } from 'date-fns/addDays';
import { GrpcStatus } from 'firebase-admin/firestore';
import type { Firestore } from 'firebase-admin/firestore';
import { z } from 'zod';

import { orderSchema } from '@/domain/schemas/order';
import type { User } from '@/domain/schemas/user';

import type { Dependencies } from '../dependencies';
import { parseOptionalSnapshot } from '../optional-snapshot';
import { parseDiner } from '../requests';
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

export function getAttemptReference(firestore: Firestore, orderId: string) {
  return firestore.doc(`paymentAttempts/${orderId}`);
}

/** `expiresAt` is the TTL field. A pending attempt has none, so that it is never lost. */
export function buildAttemptDocument(
  attempt: UnsettledAttempt | { status: 'settled' },
  userId: string,
  createdAt: Date,
) {
  const isFinal = attempt.status !== 'pending';
  const expiresAt = isFinal ? addDays(createdAt, FINAL_ATTEMPT_RETENTION_DAYS) : undefined;
  return { ...attempt, userId, createdAt, expiresAt };
}

export function isAlreadyExistsError(error: unknown): boolean {
  return (error as { code?: unknown }).code === GrpcStatus.ALREADY_EXISTS;
}

/** Reads the order and its attempt at one point in time. Returns undefined for a new request. */
async function readAttempt(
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

/** The reads and the write of one transaction that can create an order's attempt. */
interface AttemptTransaction {
  /** Serializes the transaction with `deleteAccount`, which refuses while an attempt is pending. */
  requireDiner(): Promise<User>;
  /** Takes no lock, so that concurrent calls for one order cannot deadlock. */
  readAttempt(): Promise<PaymentAttempt | undefined>;
  createAttempt(attempt: UnsettledAttempt): PaymentAttempt;
}

/** Returns the result of `runSteps`, or else the attempt that a concurrent call created first. */
export async function runAttemptTransaction<Result>(
  { firestore, getNow }: Dependencies,
  { orderId, userId }: { orderId: string; userId: string },
  runSteps: (transaction: AttemptTransaction) => Promise<Result>,
): Promise<Result | PaymentAttempt> {
  try {
    return await firestore.runTransaction((transaction) =>
      runSteps({
        requireDiner: () => transaction.get(firestore.doc(`users/${userId}`)).then(parseDiner),
        readAttempt: () => readAttempt(firestore, orderId),
        createAttempt(attempt) {
          const document = buildAttemptDocument(attempt, userId, getNow());
          transaction.create(getAttemptReference(firestore, orderId), document);
          return attempt;
        },
      }),
    );
  } catch (error) {
    const storedAttempt = isAlreadyExistsError(error) && (await readAttempt(firestore, orderId));
    if (!storedAttempt) throw error;
    return storedAttempt;
  }
}
