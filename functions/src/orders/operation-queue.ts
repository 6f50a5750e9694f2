import { addMinutes } from 'date-fns/addMinutes';
import { differenceInHours } from 'date-fns/differenceInHours';
import { min } from 'date-fns/min';
import { z } from 'zod';

import { isOrderActive } from '@/domain/order-status';
import { dateSchema } from '@/domain/schemas/common';
import { orderStatusSchema } from '@/domain/schemas/order';
import type { Order, OrderStatus } from '@/domain/schemas/order';

const MAX_RETRY_DELAY_MINUTES = 60;
const MESSAGE_RETRY_PERIOD_HOURS = 72;

function defineOperation<Kind extends string, Status extends OrderStatus>(
  kind: Kind,
  statuses: Status[],
) {
  return z.object({
    kind: z.literal(kind),
    /** The status whose write recorded the operation. */
    status: z.literal(statuses),
    attemptCount: z.int(),
    /** The end of the current attempt's lease, or of the retry delay after a failure. */
    dueAt: dateSchema,
  });
}

/** Each kind of operation, with the statuses that require it. */
export const pendingOperationSchema = z.discriminatedUnion('kind', [
  defineOperation('restaurant_event', ['placed', 'arrived', 'cancelled']),
  defineOperation('reverse_charge', ['payment_failed', 'cancelled']),
  defineOperation('push', orderStatusSchema.options),
  defineOperation('email', ['placed', 'ready', 'out_for_delivery', 'cancelled']),
]);
export type PendingOperation = z.infer<typeof pendingOperationSchema>;

/** An operation of one of these kinds waits for the earlier operations of the same kind. */
const SEQUENTIAL_KINDS: PendingOperation['kind'][] = ['restaurant_event', 'push'];

/** Returns one operation of each kind whose schema accepts `status`. */
export function createOperations(status: OrderStatus, now: Date): PendingOperation[] {
  return pendingOperationSchema.options.flatMap((schema) => {
    const operation = { kind: schema.shape.kind.value, status, attemptCount: 0, dueAt: now };
    return schema.safeParse(operation).data ?? [];
  });
}

/** Unique within an order, because an order reaches each status at most once. */
export function getOperationId({ kind, status }: PendingOperation): string {
  return `${kind}:${status}`;
}

function listUnblockedOperations(operations: PendingOperation[]): PendingOperation[] {
  return operations.filter(
    (operation) =>
      !SEQUENTIAL_KINDS.includes(operation.kind) ||
      operation === operations.find(({ kind }) => kind === operation.kind),
  );
}

export function hasUnattemptedOperation(operations: PendingOperation[]): boolean {
  return listUnblockedOperations(operations).some(({ attemptCount }) => attemptCount === 0);
}

/** A first attempt is always due, so that clock skew between instances cannot delay it. */
export function listDueOperations(operations: PendingOperation[], now: Date): PendingOperation[] {
  return listUnblockedOperations(operations).filter(
    ({ attemptCount, dueAt }) => attemptCount === 0 || dueAt <= now,
  );
}

/** Returns the time of a failed operation's next attempt, or undefined to discard it. */
export function getRetryTime(operation: PendingOperation, order: Order, now: Date) {
  // A delay could outlast the acceptance deadline, or leave a diner waiting at the curb.
  if (operation.kind === 'restaurant_event' && isOrderActive(order, now)) return now;

  const isExpired = differenceInHours(now, order.createdAt) >= MESSAGE_RETRY_PERIOD_HOURS;
  if (isExpired && operation.kind !== 'reverse_charge') return undefined;

  const delayMinutes = 2 ** (operation.attemptCount - 1) - 1;
  return addMinutes(now, Math.min(delayMinutes, MAX_RETRY_DELAY_MINUTES));
}

/** Returns the order fields that store the queue. `reconcileOrders` queries `operationsDueAt`. */
export function buildQueueFields(pendingOperations: PendingOperation[]) {
  const dueTimes = listUnblockedOperations(pendingOperations).map(({ dueAt }) => dueAt);
  return { pendingOperations, operationsDueAt: dueTimes.length > 0 ? min(dueTimes) : null };
}
