import { FirebaseAuthError } from 'firebase-admin/auth';
import type { Auth, UserRecord } from 'firebase-admin/auth';

export function findAuthUser(auth: Auth, email: string): Promise<UserRecord | undefined> {
  return auth.getUserByEmail(email).catch(ignoreUserNotFound);
}

/** Succeeds when `uid` is already deleted. */
export async function deleteAuthUser(auth: Auth, uid: string): Promise<void> {
  await auth.deleteUser(uid).catch(ignoreUserNotFound);
}

function ignoreUserNotFound(error: unknown): undefined {
  if (error instanceof FirebaseAuthError && error.code === 'auth/user-not-found') return undefined;
  throw error;
}
