import type { Transaction } from 'firebase-admin/firestore';
import { HttpsError } from 'firebase-functions/https';

import type { DeleteAccountResult, DeletionRefusalReason } from '@/domain/account';
import { ACTIVE_ORDER_STATUSES, isOrderActive } from '@/domain/order-status';
import { orderSchema } from '@/domain/schemas/order';
import { parseSnapshot } from '@/domain/snapshot';

import { getCardsReference } from '../cards/saved-cards';
import type { Dependencies } from '../dependencies';
import { requireVerifiedUid } from '../requests';
import type { HandlerRequest } from '../requests';
import { getDeletionReference } from './deletion-record';
import type { DeletionRecord } from './deletion-record';
import { eraseAccount } from './erase-account';

const orderActivitySchema = orderSchema.pick({ status: true, estReadyAt: true });

/**
 * Replaces the profile with a deletion record in one transaction, which is the commit point: from
 * then on the caller's token is refused, and no payment can start. If the erasure that follows
 * fails, `resumeAccountDeletions` or a repeated request completes it.
 */
export async function deleteAccount(
  dependencies: Dependencies,
  request: HandlerRequest,
): Promise<DeleteAccountResult> {
  const { firestore, getNow } = dependencies;
  const uid = requireVerifiedUid(request);
  const profileReference = firestore.doc(`users/${uid}`);
  const deletionReference = getDeletionReference(firestore, uid);

  const refusalReason = await firestore.runTransaction(async (transaction) => {
    const deletion = await transaction.get(deletionReference);
    if (deletion.exists) return undefined;

    const profile = await transaction.get(profileReference);
    if (!profile.exists) throw new HttpsError('permission-denied', `User ${uid} does not exist`);

    const reason = await findRefusalReason(dependencies, transaction, uid);
    if (reason) return reason;

    // Every card change writes the profile, which this transaction has locked.
    const cards = await getCardsReference(firestore, uid).get();
    const record: DeletionRecord = {
      email: profile.get('email'),
      gatewayTokens: cards.docs.map((card) => card.get('gatewayToken')),
      attemptedAt: getNow(),
    };
    transaction.create(deletionReference, record).delete(profileReference);
    return undefined;
  });
  if (refusalReason) return { outcome: 'rejected', reason: refusalReason };

  await eraseAccount(dependencies, uid);
  return { outcome: 'deleted' };
}

/**
 * Only the attempts need a lock, because every order starts as one. The queries follow an order's
 * lifecycle, so an order that advances between two of them is found by the later one.
 */
async function findRefusalReason(
  { firestore, getNow }: Dependencies,
  transaction: Transaction,
  uid: string,
): Promise<DeletionRefusalReason | undefined> {
  const attempts = firestore.collection('paymentAttempts').where('userId', '==', uid);
  const pendingAttempts = await transaction.get(attempts.where('status', '==', 'pending').limit(1));
  if (!pendingAttempts.empty) return 'payment_in_progress';

  const orders = firestore.collection('orders').where('userId', '==', uid);
  const openOrders = await orders.where('status', 'in', ACTIVE_ORDER_STATUSES).get();
  const hasActiveOrder = openOrders.docs.some((order) =>
    isOrderActive(parseSnapshot(orderActivitySchema, order), getNow()),
  );
  if (hasActiveOrder) return 'order_in_progress';

  const pendingRefunds = await orders.where('refundStatus', '==', 'pending').limit(1).get();
  return pendingRefunds.empty ? undefined : 'refund_in_progress';
}
