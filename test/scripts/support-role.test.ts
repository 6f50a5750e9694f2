import { grantSupportRole, revokeSupportRole } from '@/scripts/support-role';
import { createAccount } from '@/test/support/accounts';
import { connectAdmin } from '@/test/support/admin-connection';

const admin = connectAdmin();

afterAll(admin.disconnect);

async function getClaims(uid: string) {
  return (await admin.auth.getUser(uid)).customClaims ?? {};
}

test('grants the role for an e-mail in any letter case, and keeps the other claims', async () => {
  const account = await createAccount(admin);
  await admin.auth.setCustomUserClaims(account.id, { team: 'west' });

  await grantSupportRole(admin, ` ${account.email.toUpperCase()} `);

  expect(await getClaims(account.id)).toEqual({ team: 'west', role: 'support' });
});

test('revokes the role and keeps the other claims', async () => {
  const account = await createAccount(admin);
  await admin.auth.setCustomUserClaims(account.id, { team: 'west', role: 'support' });

  await revokeSupportRole(admin, account.email);

  expect(await getClaims(account.id)).toEqual({ team: 'west' });
});

test('refuses to grant the role to an unverified account', async () => {
  const { uid } = await admin.auth.createUser({ email: 'unverified@example.com' });

  await expect(grantSupportRole(admin, 'unverified@example.com')).rejects.toThrow(
    'must first sign in to the app',
  );
  expect(await getClaims(uid)).toEqual({});
});

test('names an e-mail that has no account', async () => {
  await expect(grantSupportRole(admin, 'nobody@example.com')).rejects.toThrow(
    'No account has the e-mail "nobody@example.com"',
  );
});
