import { signOut } from 'firebase/auth';
import { deleteField, doc, getDocFromServer, runTransaction } from 'firebase/firestore';

import { userSchema } from '@/domain/schemas/user';
import type { User } from '@/domain/schemas/user';
import { parseSnapshot } from '@/domain/snapshot';

import type { FirebaseConnection } from './firebase';

/** An absent `phone` removes the stored number. */
export type ProfileUpdate = Pick<User, 'name' | 'phone'>;

/** Ends the session and rejects if the profile is missing, as after a deletion on another device. */
export async function fetchProfile(
  { auth, firestore }: FirebaseConnection,
  uid: string,
): Promise<User> {
  const snapshot = await getDocFromServer(doc(firestore, 'users', uid));
  if (snapshot.exists()) return parseSnapshot(userSchema, snapshot);

  if (auth.currentUser?.uid === uid) await signOut(auth);
  throw new Error(`users/${uid} does not exist`);
}

export async function updateProfile(
  { firestore }: FirebaseConnection,
  uid: string,
  { name, phone }: ProfileUpdate,
): Promise<void> {
  // Without a network a transaction rejects, whereas updateDoc stays pending.
  await runTransaction(firestore, async (transaction) => {
    transaction.update(doc(firestore, 'users', uid), { name, phone: phone ?? deleteField() });
  });
}
