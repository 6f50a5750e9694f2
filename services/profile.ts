import { signOut } from 'firebase/auth';
import { deleteField, doc, getDocFromServer } from 'firebase/firestore';

import { userSchema } from '@/domain/schemas/user';
import type { User } from '@/domain/schemas/user';
import { parseSnapshot } from '@/domain/snapshot';

import type { FirebaseConnection } from './firebase';
import { runOnlineWrite } from './online-write';

/** An absent `phone` removes the stored number. */
export type ProfileUpdate = Pick<User, 'name' | 'phone'>;

export class MissingProfileError extends Error {}

/** Ends the session and rejects if the profile is missing, as after a deletion on another device. */
export async function fetchProfile(
  { auth, firestore }: FirebaseConnection,
  uid: string,
): Promise<User> {
  const snapshot = await getDocFromServer(doc(firestore, 'users', uid));
  if (snapshot.exists()) return parseSnapshot(userSchema, snapshot);

  if (auth.currentUser?.uid === uid) await signOut(auth);
  throw new MissingProfileError(`users/${uid} does not exist`);
}

export function updateProfile(
  connection: FirebaseConnection,
  uid: string,
  { name, phone }: ProfileUpdate,
): Promise<void> {
  const reference = doc(connection.firestore, 'users', uid);
  return runOnlineWrite(connection, (transaction) =>
    transaction.update(reference, { name, phone: phone ?? deleteField() }),
  );
}
