import type { DocumentSnapshot } from 'firebase-admin/firestore';
import { HttpsError } from 'firebase-functions/https';
import type { z } from 'zod';

import { userSchema } from '@/domain/schemas/user';
import type { User } from '@/domain/schemas/user';

import type { Dependencies } from './dependencies';
import { parseSnapshot } from '@/domain/snapshot';

/** The fields of the SDK's `CallableRequest` that handlers read. */
export interface HandlerRequest {
  data: unknown;
  auth?: { uid: string; token: { email_verified?: boolean } };
  rawRequest?: { headers: Record<string, string | string[] | undefined> };
}

/** Returns the parsed `data`, or throws `invalid-argument` with the first invalid field's path. */
export function parseRequestData<Schema extends z.ZodType>(
  schema: Schema,
  { data }: HandlerRequest,
): z.infer<Schema> {
  const result = schema.safeParse(data);
  if (result.success) return result.data;

  const [issue] = result.error.issues;
  const path = issue?.path.join('.') || 'data';
  throw new HttpsError('invalid-argument', `${path}: ${issue?.message}`, { path });
}

export function requireVerifiedUid({ auth }: HandlerRequest): string {
  if (!auth) throw new HttpsError('unauthenticated', 'The request has no ID token');
  if (!auth.token.email_verified) {
    throw new HttpsError('permission-denied', `The e-mail of user ${auth.uid} is not verified`);
  }
  return auth.uid;
}

/**
 * Parses the snapshot of `users/{uid}`, or throws `permission-denied`. Callables do not check token
 * revocation, so the profile's existence is what distinguishes a live account from a deleted one.
 */
export function parseDiner(profile: DocumentSnapshot): User {
  if (profile.exists) return parseSnapshot(userSchema, profile);
  throw new HttpsError('permission-denied', `User ${profile.id} does not exist`);
}

export async function requireDiner(
  { firestore }: Dependencies,
  request: HandlerRequest,
): Promise<User> {
  const uid = requireVerifiedUid(request);
  return parseDiner(await firestore.doc(`users/${uid}`).get());
}
