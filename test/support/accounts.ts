import { randomUUID } from 'node:crypto';

import type { User } from '@/domain/schemas/user';
import type { Dependencies } from '@/functions/src/dependencies';
import type { HandlerRequest } from '@/functions/src/requests';

export interface TestAccount extends User {
  password: string;
}

/** Creates a verified Auth user with a password, and its `users/{uid}` document. */
export async function createAccount(
  { auth, firestore }: Pick<Dependencies, 'auth' | 'firestore'>,
  overrides: Partial<Pick<User, 'email' | 'name' | 'phone'>> = {},
): Promise<TestAccount> {
  const id = randomUUID();
  const password = randomUUID();
  const profile = {
    email: `${id}@example.com`,
    name: 'Ana Ito',
    createdAt: new Date(),
    ...overrides,
  };

  await Promise.all([
    auth.createUser({ uid: id, email: profile.email, emailVerified: true, password }),
    firestore.doc(`users/${id}`).create(profile),
  ]);
  return { id, password, ...profile };
}

/** Returns a callable request from the verified user `uid`. */
export function buildCallerRequest(uid: string, data: unknown): HandlerRequest {
  return { data, auth: { uid, token: { email_verified: true } } };
}
