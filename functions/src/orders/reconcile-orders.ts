import { subMinutes } from 'date-fns/subMinutes';
import type { DocumentReference, Query, QueryDocumentSnapshot } from 'firebase-admin/firestore';
import * as logger from 'firebase-functions/logger';

import { isTransitionAllowed } from '@/domain/order-status';
import { parseSnapshot } from '@/domain/snapshot';

import { processConcurrently } from '../concurrency';
import type { Dependencies } from '../dependencies';
import { pendingAttemptSchema } from './payment-attempt';
import { runPendingOperations } from './pending-operations';
import { buildUnknownOutcome, settleAttempt } from './settlement';
import { buildStatusFields } from './status-fields';
import { storedOrderSchema } from './stored-order';

const ATTEMPT_TIMEOUT_MINUTES = 5;
const DEFAULT_BATCH_SIZE = 500;
const CONCURRENCY = 50;
const DEADLINE_CANCELLATION_REASON = 'The restaurant didn’t confirm your order in time.';

/**
 * Settles stale payment attempts, cancels unaccepted orders and retries operations: at most
 * `batchSize` of each, longest overdue first. A failed operation's due time moves forward, so it
 * cannot starve the others. Overlapping runs are safe.
 */
export async function reconcileOrders(
  dependencies: Dependencies,
  { batchSize = DEFAULT_BATCH_SIZE } = {},
): Promise<void> {
  const { firestore, getNow } = dependencies;
  const orders = firestore.collection('orders');

  const staleAttempts = firestore
    .collection('paymentAttempts')
    .where('status', '==', 'pending')
    .where('createdAt', '<=', subMinutes(getNow(), ATTEMPT_TIMEOUT_MINUTES))
    .orderBy('createdAt');
  await processDocuments(staleAttempts.limit(batchSize), async (snapshot) => {
    const { draft } = parseSnapshot(pendingAttemptSchema, snapshot);
    await settleAttempt(dependencies, draft, buildUnknownOutcome(draft));
  });

  const unacceptedOrders = orders
    .where('status', '==', 'placed')
    .where('acceptanceDeadline', '<=', getNow())
    .orderBy('acceptanceDeadline');
  await processDocuments(unacceptedOrders.select().limit(batchSize), ({ ref }) =>
    cancelUnacceptedOrder(dependencies, ref),
  );

  const ordersWithDueOperations = orders
    .where('operationsDueAt', '<=', getNow())
    .orderBy('operationsDueAt');
  await processDocuments(ordersWithDueOperations.select().limit(batchSize), ({ id }) =>
    runPendingOperations(dependencies, id),
  );
}

/** A document that fails is logged and left for the next run. */
async function processDocuments(
  query: Query,
  processDocument: (snapshot: QueryDocumentSnapshot) => Promise<void>,
): Promise<void> {
  const { docs } = await query.get();
  await processConcurrently(docs, CONCURRENCY, (snapshot) =>
    processDocument(snapshot).catch((error: unknown) => {
      logger.error(`Reconciliation of ${snapshot.ref.path} failed`, error);
    }),
  );
}

function cancelUnacceptedOrder({ firestore, getNow }: Dependencies, reference: DocumentReference) {
  return firestore.runTransaction(async (transaction) => {
    const order = parseSnapshot(storedOrderSchema, await transaction.get(reference));
    const { mode, status: fromStatus } = order;
    if (!isTransitionAllowed({ mode, fromStatus, toStatus: 'cancelled', actor: 'system' })) return;
    transaction.update(reference, {
      ...buildStatusFields(order, 'cancelled', getNow()),
      cancellation: { actor: 'system', reason: DEADLINE_CANCELLATION_REASON },
    });
  });
}
