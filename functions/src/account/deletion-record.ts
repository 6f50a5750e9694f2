import type { DocumentReference, Firestore } from 'firebase-admin/firestore';
import { z } from 'zod';

import { dateSchema } from '@/domain/schemas/common';

export const DELETIONS_COLLECTION = 'accountDeletions';

/** Exists from the removal of a profile until the rest of the account is erased. */
export const deletionRecordSchema = z.object({
  email: z.string(),
  gatewayTokens: z.array(z.string()),
  attemptedAt: dateSchema,
});
export type DeletionRecord = z.infer<typeof deletionRecordSchema>;

export function getDeletionReference(firestore: Firestore, uid: string): DocumentReference {
  return firestore.collection(DELETIONS_COLLECTION).doc(uid);
}
