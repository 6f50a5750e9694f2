import { EmailAuthProvider, signOut, updatePassword } from 'firebase/auth';

import type { DeleteAccountResult } from '@/domain/account';

import { callFunction } from './call-function';
import { getErrorCode } from './errors';
import type { FirebaseConnection } from './firebase';
import { requestSignInCode } from './sign-in';
import type { CodeChallenge } from './sign-in';

export function hasPassword({ auth }: FirebaseConnection): boolean {
  const providers = auth.currentUser?.providerData ?? [];
  return providers.some(({ providerId }) => providerId === EmailAuthProvider.PROVIDER_ID);
}

/**
 * Resolves to null once `password` is saved. Firebase requires a recent sign-in, so for an older
 * session this e-mails a code and resolves to its challenge: verify the code, then call again.
 */
export async function savePassword(
  connection: FirebaseConnection,
  password: string,
): Promise<CodeChallenge | null> {
  const user = connection.auth.currentUser;
  if (!user?.email) throw new Error('savePassword requires a signed-in user with an e-mail');

  try {
    await updatePassword(user, password);
    return null;
  } catch (error) {
    if (getErrorCode(error) !== 'auth/requires-recent-login') throw error;
    return requestSignInCode(connection, user.email);
  }
}

export function endSession({ auth }: FirebaseConnection): Promise<void> {
  return signOut(auth);
}

/** Ends the session unless the server refuses the deletion. */
export async function deleteAccount(connection: FirebaseConnection): Promise<DeleteAccountResult> {
  try {
    const result = await callFunction(connection, 'deleteAccount', null);
    if (result.outcome === 'rejected') return result;
  } catch (error) {
    // The account no longer exists, as when the response to an earlier request was lost.
    if (getErrorCode(error) !== 'functions/permission-denied') throw error;
  }
  await endSession(connection);
  return { outcome: 'deleted' };
}
