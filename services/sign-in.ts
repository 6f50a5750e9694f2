import { signInWithCustomToken, signInWithEmailAndPassword, signOut } from 'firebase/auth';

import type { SignInCodeFailure, VerifySignInCodeRequest } from '@/domain/schemas/sign-in';
import type { User } from '@/domain/schemas/user';

import { callFunction } from './call-function';
import type { FirebaseConnection } from './firebase';
import { fetchProfile, MissingProfileError } from './profile';

export interface CodeChallenge {
  email: string;
  challengeId: string;
  resendAfterSeconds: number;
}

export interface PasswordCredentials {
  email: string;
  password: string;
}

export class SignInCodeError extends Error {
  readonly failure: SignInCodeFailure;

  constructor(failure: SignInCodeFailure) {
    super(`Code sign-in failed with outcome "${failure.outcome}"`);
    this.failure = failure;
  }
}

export async function requestSignInCode(
  connection: FirebaseConnection,
  email: string,
): Promise<CodeChallenge> {
  const result = await callFunction(connection, 'requestSignInCode', { email });
  if (result.outcome !== 'sent') throw new SignInCodeError(result);
  return { email, challengeId: result.challengeId, resendAfterSeconds: result.resendAfterSeconds };
}

export async function signInWithCode(
  connection: FirebaseConnection,
  request: VerifySignInCodeRequest,
): Promise<User> {
  const result = await callFunction(connection, 'verifySignInCode', request);
  if (result.outcome !== 'verified') throw new SignInCodeError(result);

  const { user } = await signInWithCustomToken(connection.auth, result.customToken);
  return fetchProfile(connection, user.uid);
}

export async function signInWithPassword(
  connection: FirebaseConnection,
  { email, password }: PasswordCredentials,
): Promise<User> {
  const { user } = await signInWithEmailAndPassword(connection.auth, email, password);
  if (user.emailVerified) return fetchProfile(connection, user.uid);

  await signOut(connection.auth);
  throw new MissingProfileError(`The e-mail of user ${user.uid} is not verified`);
}
