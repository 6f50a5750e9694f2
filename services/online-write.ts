import { runTransaction } from 'firebase/firestore';
import type { Transaction } from 'firebase/firestore';

import type { FirebaseConnection } from './firebase';

/**
 * Commits the writes of `write`, or rejects when the server is unreachable. Outside a transaction,
 * the SDK queues an offline write and leaves its promise pending.
 */
export async function runOnlineWrite(
  { firestore }: Pick<FirebaseConnection, 'firestore'>,
  write: (transaction: Transaction) => unknown,
): Promise<void> {
  await runTransaction(firestore, async (transaction) => write(transaction), { maxAttempts: 2 });
}
