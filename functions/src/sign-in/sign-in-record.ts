import { addHours } from 'date-fns/addHours';
import type { DocumentReference } from 'firebase-admin/firestore';
import { z } from 'zod';

import { dateSchema } from '@/domain/schemas/common';

import type { Dependencies } from '../dependencies';
import { computeKeyedHash } from './keyed-hash';

/** The TTL policy deletes a record this long after its last write. */
const RECORD_RETENTION_HOURS = 24;

const signInRecordSchema = z.object({
  challenge: z
    .object({ id: z.string(), codeHash: z.string(), sentAt: dateSchema })
    .nullable()
    .default(null),
  sendTimes: z.array(dateSchema).default([]),
  /** Spans challenges, so that requesting a new code grants no further guesses. */
  wrongGuessCount: z.int().default(0),
  lockedUntil: dateSchema.nullable().default(null),
});

/** The sign-in state of one e-mail address, whether or not it has an account. */
export type SignInRecord = z.infer<typeof signInRecordSchema>;

export interface RecordUpdate<Result> {
  result: Result;
  /** Absent when nothing is to be written. */
  changes?: Partial<SignInRecord>;
}

export function getSignInRecordReference(
  dependencies: Dependencies,
  email: string,
): DocumentReference {
  return dependencies.firestore.doc(`signInCodes/${computeKeyedHash(dependencies, email)}`);
}

/** Applies `getUpdate` to the record of `email` in a transaction, and returns its `result`. */
export function updateSignInRecord<Result>(
  dependencies: Dependencies,
  email: string,
  getUpdate: (record: SignInRecord, now: Date) => RecordUpdate<Result>,
): Promise<Result> {
  const recordReference = getSignInRecordReference(dependencies, email);

  return dependencies.firestore.runTransaction(async (transaction) => {
    const snapshot = await transaction.get(recordReference);
    const record = signInRecordSchema.parse(snapshot.data() ?? {});
    const now = dependencies.getNow();
    const { result, changes } = getUpdate(record, now);
    if (changes) {
      const expiresAt = addHours(now, RECORD_RETENTION_HOURS);
      transaction.set(recordReference, { ...record, ...changes, expiresAt });
    }
    return result;
  });
}

export function hashCode(dependencies: Dependencies, challengeId: string, code: string): string {
  return computeKeyedHash(dependencies, `${challengeId}:${code}`);
}
