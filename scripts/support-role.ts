import type { Auth, UserRecord } from 'firebase-admin/auth';
import type { Firestore } from 'firebase-admin/firestore';
import { findAuthUser } from '@/functions/src/account/auth-users';

interface AdminClients {
  auth: Auth;
  firestore: Firestore;
}

async function requireAuthUser(auth: Auth, email: string): Promise<UserRecord> {
  const user = await findAuthUser(auth, email.trim().toLowerCase());
  if (user) return user;
  throw new Error(`No account has the e-mail "${email}". An agent signs up in the app first.`);
}

/** Refuses an account that has not completed sign-up, because someone else may have created it. */
export async function grantSupportRole({ auth, firestore }: AdminClients, email: string) {
  const user = await requireAuthUser(auth, email);
  const profile = await firestore.doc(`users/${user.uid}`).get();
  if (!user.emailVerified || !profile.exists) {
    throw new Error(`The account "${email}" must first sign in to the app with an e-mailed code.`);
  }
  await auth.setCustomUserClaims(user.uid, { ...user.customClaims, role: 'support' });
}

/** Also ends the account's sessions. An ID token already issued keeps the role for up to an hour. */
export async function revokeSupportRole({ auth }: AdminClients, email: string) {
  const user = await requireAuthUser(auth, email);
  const { role, ...otherClaims } = user.customClaims ?? {};
  if (role !== 'support') return;
  await auth.setCustomUserClaims(user.uid, otherClaims);
  await auth.revokeRefreshTokens(user.uid);
}
