import { subMinutes } from 'date-fns/subMinutes';
import { FieldValue } from 'firebase-admin/firestore';
import type { Firestore, Query, QueryDocumentSnapshot } from 'firebase-admin/firestore';
import * as logger from 'firebase-functions/logger';

import { DELETED_USER_ID } from '@/domain/account';
import type { Order } from '@/domain/schemas/order';

import type { Dependencies } from '../dependencies';
import { getSignInRecordReference } from '../sign-in/sign-in-record';
import { deleteAuthUser } from './auth-users';
import {
  deletionRecordSchema,
  DELETIONS_COLLECTION,
  getDeletionReference,
} from './deletion-record';

const PAGE_SIZE = 50;
const RETRY_DELAY_MINUTES = 2;

/** Retries the erasures that failed or crashed, least recently attempted first. */
export async function resumeAccountDeletions(dependencies: Dependencies): Promise<void> {
  const { firestore, getNow } = dependencies;
  const deletions = await firestore
    .collection(DELETIONS_COLLECTION)
    .where('attemptedAt', '<=', subMinutes(getNow(), RETRY_DELAY_MINUTES))
    .limit(PAGE_SIZE)
    .get();
  await Promise.all(deletions.docs.map((deletion) => eraseAccount(dependencies, deletion.id)));
}

/** Every step is idempotent. A failure is logged, and leaves the deletion record for a retry. */
export async function eraseAccount(dependencies: Dependencies, uid: string): Promise<void> {
  const { auth, firestore, getNow, paymentGateway } = dependencies;
  const deletionReference = getDeletionReference(firestore, uid);
  const queryOwnedDocuments = (path: string) =>
    firestore.collection(path).where('userId', '==', uid);

  try {
    const deletion = await deletionReference.get();
    if (!deletion.exists) return;
    const { email, gatewayTokens } = deletionRecordSchema.parse(deletion.data());
    await deletionReference.update({ attemptedAt: getNow() });

    await firestore.recursiveDelete(firestore.doc(`users/${uid}`));
    await deleteAuthUser(auth, uid);
    await getSignInRecordReference(dependencies, email).delete();
    await processUntilEmpty(queryOwnedDocuments('paymentAttempts'), ({ ref }) => ref.delete());
    await processUntilEmpty(queryOwnedDocuments('orders'), (order) =>
      anonymizeOrder(firestore, order),
    );
    await Promise.all(
      gatewayTokens.map((gatewayToken) => paymentGateway.detachCard({ userId: uid, gatewayToken })),
    );
    await deletionReference.delete();
  } catch (error) {
    logger.error(`eraseAccount failed for uid ${uid}`, error);
  }
}

/** `processDocument` must remove the document from the results of `query`. */
async function processUntilEmpty(
  query: Query,
  processDocument: (document: QueryDocumentSnapshot) => Promise<unknown>,
): Promise<void> {
  const page = await query.limit(PAGE_SIZE).get();
  await Promise.all(page.docs.map(processDocument));
  if (page.size === PAGE_SIZE) await processUntilEmpty(query, processDocument);
}

/** Keeps what accounting needs: the restaurant, items, amounts, times and payment reference. */
async function anonymizeOrder(firestore: Firestore, order: QueryDocumentSnapshot): Promise<void> {
  const lines: Order['lines'] = order.get('lines');

  // The chat is deleted first, because a retry finds the order only by its userId.
  await firestore.recursiveDelete(order.ref.collection('messages'));
  await order.ref.update({
    userId: DELETED_USER_ID,
    diner: { name: 'Deleted account', email: '' },
    lines: lines.map((line) => ({ ...line, note: '' })),
    vehicle: FieldValue.delete(),
    addressId: FieldValue.delete(),
    deliveryAddress: FieldValue.delete(),
    card: FieldValue.delete(),
  });
}
