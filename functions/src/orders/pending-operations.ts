import { addMinutes } from 'date-fns/addMinutes';
import type { DocumentSnapshot } from 'firebase-admin/firestore';
import * as logger from 'firebase-functions/logger';

import { parseSnapshot } from '@/domain/snapshot';

import type { Dependencies } from '../dependencies';
import {
  buildQueueFields,
  getOperationId,
  getRetryTime,
  hasUnattemptedOperation,
  listDueOperations,
} from './operation-queue';
import type { PendingOperation } from './operation-queue';
import { runOperation } from './run-operation';
import { getOrderReference, parseOrder, storedOrderSchema } from './stored-order';
import type { StoredOrder } from './stored-order';

/** Must exceed the gateway, webhook and SMTP timeouts. A crashed attempt is retried after it. */
const LEASE_MINUTES = 2;

interface AttemptResult {
  operation: PendingOperation;
  /** Absent when the operation leaves the queue. */
  retryAt?: Date;
}

/**
 * The Firestore trigger's handler; `snapshot` is the order after the write. It acts only on an
 * operation that was never attempted, so its own writes cannot cause a loop.
 */
export async function handleOrderWrite(
  dependencies: Dependencies,
  snapshot: DocumentSnapshot | undefined,
): Promise<void> {
  const order = parseOrder(snapshot);
  if (order && hasUnattemptedOperation(order.pendingOperations)) {
    await runPendingOperations(dependencies, order.id);
  }
}

/** Runs the order's due operations in parallel, then any that were waiting for those. */
export async function runPendingOperations(
  dependencies: Dependencies,
  orderId: string,
): Promise<void> {
  let remainingOperations: PendingOperation[];
  do {
    const { order, operations } = await leaseDueOperations(dependencies, orderId);
    if (operations.length === 0) return;
    const results = await Promise.all(
      operations.map((operation) => attemptOperation(dependencies, order, operation)),
    );
    remainingOperations = await recordResults(dependencies, orderId, results);
  } while (hasUnattemptedOperation(remainingOperations));
}

/** The lease prevents concurrent triggers and `reconcileOrders` from running an operation twice. */
function leaseDueOperations({ firestore, getNow }: Dependencies, orderId: string) {
  const reference = getOrderReference(firestore, orderId);
  return firestore.runTransaction(async (transaction) => {
    const order = parseSnapshot(storedOrderSchema, await transaction.get(reference));
    const operations = listDueOperations(order.pendingOperations, getNow());
    for (const operation of operations) {
      operation.attemptCount += 1;
      operation.dueAt = addMinutes(getNow(), LEASE_MINUTES);
    }
    if (operations.length > 0) {
      transaction.update(reference, buildQueueFields(order.pendingOperations));
    }
    return { order, operations };
  });
}

async function attemptOperation(
  dependencies: Dependencies,
  order: StoredOrder,
  operation: PendingOperation,
): Promise<AttemptResult> {
  try {
    await runOperation(dependencies, order, operation);
    return { operation };
  } catch (error) {
    const retryAt = getRetryTime(operation, order, dependencies.getNow());
    const description = `Operation ${getOperationId(operation)} of order ${order.id}`;
    if (retryAt) logger.warn(`${description} failed on attempt ${operation.attemptCount}`, error);
    else logger.error(`${description} is discarded after attempt ${operation.attemptCount}`, error);
    return { operation, retryAt };
  }
}

/** Removes or reschedules each attempted operation, and returns the order's remaining queue. */
function recordResults({ firestore }: Dependencies, orderId: string, results: AttemptResult[]) {
  const reference = getOrderReference(firestore, orderId);
  const resultsById = new Map(results.map((result) => [getOperationId(result.operation), result]));
  const isChargeReversed = results.some(
    ({ operation, retryAt }) => operation.kind === 'reverse_charge' && !retryAt,
  );

  return firestore.runTransaction(async (transaction) => {
    const order = parseSnapshot(storedOrderSchema, await transaction.get(reference));
    const remainingOperations = order.pendingOperations.flatMap((operation) => {
      const result = resultsById.get(getOperationId(operation));
      if (!result) return operation;
      return result.retryAt ? { ...operation, dueAt: result.retryAt } : [];
    });
    transaction.update(reference, {
      ...buildQueueFields(remainingOperations),
      refundStatus: isChargeReversed ? 'refunded' : order.refundStatus,
    });
    return remainingOperations;
  });
}
