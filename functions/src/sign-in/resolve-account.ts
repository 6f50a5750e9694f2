import { randomUUID } from 'node:crypto';

import type { Auth, UserRecord } from 'firebase-admin/auth';

import { deleteAuthUser, findAuthUser } from '../account/auth-users';
import { getDeletionReference } from '../account/deletion-record';
import type { Dependencies } from '../dependencies';

/**
 * Returns the uid of the account for `email`, whose ownership the caller has just proved. Firebase's
 * public API lets anyone create an Auth user with any address, so an existing one is not trusted
 * unless it is verified and has a profile.
 */
export async function resolveAccount(dependencies: Dependencies, email: string): Promise<string> {
  const { auth, firestore } = dependencies;
  const user = await findAuthUser(auth, email);
  if (!user) return createAccount(dependencies, email);

  const profile = await firestore.doc(`users/${user.uid}`).get();
  if (!profile.exists) return resolveUserWithoutProfile(dependencies, user, email);
  if (user.emailVerified) return user.uid;

  const profileEmail: string = profile.get('email') ?? email;
  if (profileEmail.toLowerCase() === email) {
    await claimAuthUser(auth, user.uid);
    return user.uid;
  }

  // Another diner changed their Auth e-mail to `email`. Their data stays theirs.
  await restoreAuthEmail(auth, user.uid, profileEmail);
  return createAccount(dependencies, email);
}

async function resolveUserWithoutProfile(
  dependencies: Dependencies,
  { uid, emailVerified }: UserRecord,
  email: string,
): Promise<string> {
  const { auth, firestore } = dependencies;
  const deletion = await getDeletionReference(firestore, uid).get();
  if (!emailVerified || deletion.exists) {
    await deleteAuthUser(auth, uid);
    return createAccount(dependencies, email);
  }

  await claimAuthUser(auth, uid);
  await createProfile(dependencies, uid, email);
  return uid;
}

async function createAccount(dependencies: Dependencies, email: string): Promise<string> {
  const uid = randomUUID();
  await dependencies.auth.createUser({ uid, email, emailVerified: true });
  await createProfile(dependencies, uid, email);
  return uid;
}

async function createProfile({ firestore, getNow }: Dependencies, uid: string, email: string) {
  await firestore.doc(`users/${uid}`).create({ email, name: '', createdAt: getNow() });
}

/** Verifies the user, and invalidates any password or session that someone else created. */
async function claimAuthUser(auth: Auth, uid: string) {
  await auth.updateUser(uid, { emailVerified: true, password: randomUUID() });
  await auth.revokeRefreshTokens(uid);
}

/** Auth e-mails are unique, so a `profileEmail` that is taken becomes an undeliverable address. */
async function restoreAuthEmail(auth: Auth, uid: string, profileEmail: string) {
  const isTaken = Boolean(await findAuthUser(auth, profileEmail));
  await auth.updateUser(uid, { email: isTaken ? `${uid}@takewell.invalid` : profileEmail });
}
