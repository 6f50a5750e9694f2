import { createAccount } from '@/test/support/accounts';

import { createAccountContext, EMAIL } from './account-context';
import type { AccountContext } from './account-context';

const PREVIOUS_PASSWORD = 'set-by-someone-else';

let context: AccountContext;

beforeEach(async () => {
  context = await createAccountContext();
});

afterEach(() => context.close());

async function readProfile(uid: string) {
  return (await context.dependencies.firestore.doc(`users/${uid}`).get()).data();
}

/** The Auth emulator's `passwordHash` ends with the plaintext password. */
async function hasPassword(uid: string, password: string): Promise<boolean> {
  const { passwordHash = '' } = await context.dependencies.auth.getUser(uid);
  return passwordHash.endsWith(password);
}

test('creates a verified account with an empty name on first sign-in', async () => {
  const uid = await context.signIn();

  expect(await context.dependencies.auth.getUser(uid)).toMatchObject({ emailVerified: true });
  expect(await readProfile(uid)).toMatchObject({ email: EMAIL, name: '' });
});

test('resolves every letter case of an e-mail to one account', async () => {
  const uid = await context.signIn(' Ana@Example.com ');

  expect(await context.signIn('ana@example.com')).toBe(uid);
});

test('keeps the profile and password of an existing account', async () => {
  const account = await createAccount(context.dependencies, { email: EMAIL, name: 'Ana Ito' });

  expect(await context.signIn()).toBe(account.id);
  expect(await readProfile(account.id)).toMatchObject({ name: 'Ana Ito' });
  expect(await hasPassword(account.id, account.password)).toBe(true);
});

test('replaces an unverified user that has no profile', async () => {
  const { auth } = context.dependencies;
  const previousUser = await auth.createUser({ email: EMAIL, password: PREVIOUS_PASSWORD });

  expect(await context.signIn()).not.toBe(previousUser.uid);
  await expect(auth.getUser(previousUser.uid)).rejects.toMatchObject({
    code: 'auth/user-not-found',
  });
});

test('invalidates the password of a verified user that has no profile', async () => {
  const { uid } = await context.dependencies.auth.createUser({
    email: EMAIL,
    emailVerified: true,
    password: PREVIOUS_PASSWORD,
  });

  expect(await context.signIn()).toBe(uid);
  expect(await hasPassword(uid, PREVIOUS_PASSWORD)).toBe(false);
});

test('keeps the data of an unverified account and invalidates its password', async () => {
  const account = await createAccount(context.dependencies, { email: EMAIL, name: 'Ana Ito' });
  await context.dependencies.auth.updateUser(account.id, { emailVerified: false });

  expect(await context.signIn()).toBe(account.id);
  expect(await readProfile(account.id)).toMatchObject({ name: 'Ana Ito' });
  expect(await hasPassword(account.id, account.password)).toBe(false);
});

test('does not sign in to another account whose Auth e-mail was changed to this one', async () => {
  const { auth } = context.dependencies;
  const other = await createAccount(context.dependencies);
  await auth.updateUser(other.id, { email: EMAIL, emailVerified: false });

  expect(await context.signIn()).not.toBe(other.id);
  expect(await auth.getUser(other.id)).toMatchObject({ email: other.email });
});
