import { createHmac } from 'node:crypto';
import { MAX_CALLER_REQUEST_COUNT } from '@/functions/src/sign-in/caller-rate-limit';
import { createAccount } from '@/test/support/accounts';

import { createAccountContext, EMAIL } from './account-context';
import type { AccountContext } from './account-context';

jest.mock('firebase-functions/logger');

let context: AccountContext;

beforeEach(async () => {
  context = await createAccountContext();
});

afterEach(() => context.close());

/** Receives `codeCount` codes, one per resend interval. */
async function receiveCodes(codeCount: number): Promise<string[]> {
  const codes: string[] = [];
  while (codes.length < codeCount) {
    codes.push((await context.receiveCode()).code);
    context.advanceClock({ seconds: 30 });
  }
  return codes;
}

async function exhaustCallerLimit(forwardedFor: string) {
  await context.requestCode('first@example.com', forwardedFor);
  const counters = await context.dependencies.firestore.collection('rateLimits').listDocuments();
  await Promise.all(
    counters.map((counter) => counter.update({ requestCount: MAX_CALLER_REQUEST_COUNT })),
  );
}

test('e-mails the code in a branded message with a text part', async () => {
  const { code } = await context.receiveCode();

  const brandedCode = expect.stringMatching(new RegExp(`Takewell.*${code}`, 's'));
  expect(context.sentEmails).toEqual([
    { to: EMAIL, subject: `${code} is your Takewell code`, text: brandedCode, html: brandedCode },
  ]);
});

test('generates different codes for successive requests', async () => {
  expect(new Set(await receiveCodes(4)).size).toBeGreaterThan(2);
});

test('stores neither the code nor the e-mail address', async () => {
  const { code } = await context.receiveCode();

  const records = await context.dependencies.firestore.collection('signInCodes').get();

  const storedJson = JSON.stringify(records.docs.map((record) => [record.id, record.data()]));
  expect(records.size).toBe(1);
  expect(storedJson).not.toMatch(new RegExp(`\\b${code}\\b|${EMAIL}`));
});

test('stores the code as an HMAC under signInCodeSecret', async () => {
  const { firestore, signInCodeSecret } = context.dependencies;
  const { challengeId, code } = await context.receiveCode();

  const [record] = (await firestore.collection('signInCodes').get()).docs;

  expect(record?.get('challenge.codeHash')).toBe(
    createHmac('sha256', signInCodeSecret).update(`${challengeId}:${code}`).digest('hex'),
  );
});

test('expires a code when signInCodeSecret changes', async () => {
  const guess = await context.receiveCode();

  context.dependencies.signInCodeSecret = 'another-secret';

  expect(await context.verifyCode(guess)).toEqual({ outcome: 'expired' });
});

test('sends one e-mail with a working code for a double tap', async () => {
  const results = await Promise.all([context.requestCode(), context.requestCode()]);

  const guess = await context.receiveCode();
  const expectedResult = { outcome: 'sent', challengeId: guess.challengeId };
  expect(results).toMatchObject([expectedResult, expectedResult]);
  expect(context.sentEmails).toHaveLength(1);
  expect(await context.verifyCode(guess)).toMatchObject({ outcome: 'verified' });
});

test('responds identically with and without an account', async () => {
  await createAccount(context.dependencies, { email: EMAIL });

  const knownResult = await context.requestCode(EMAIL);
  const unknownResult = await context.requestCode('nobody@example.com');

  expect(unknownResult).toEqual({ ...knownResult, challengeId: expect.any(String) });
});

test('refuses the seventh code for one e-mail within an hour, from any caller', async () => {
  await receiveCodes(6);

  const result = await context.requestCode(EMAIL, '198.51.100.9');

  expect(result).toEqual({ outcome: 'rate_limited', retryAfterSeconds: 57 * 60 });
  expect(context.sentEmails).toHaveLength(6);
});

test('sends again once the oldest code is an hour old', async () => {
  await receiveCodes(6);

  context.advanceClock({ minutes: 57 });

  expect(await context.requestCode()).toMatchObject({ outcome: 'sent' });
});

describe('after a caller reaches its limit', () => {
  beforeEach(() => exhaustCallerLimit('203.0.113.7'));

  test('refuses it for any e-mail, whatever it prepends to X-Forwarded-For', async () => {
    const result = await context.requestCode(EMAIL, '198.51.100.9, 203.0.113.7');

    expect(result).toEqual({ outcome: 'rate_limited', retryAfterSeconds: 15 * 60 });
  });

  test('serves another caller', async () => {
    expect(await context.requestCode(EMAIL, '198.51.100.9')).toMatchObject({ outcome: 'sent' });
  });

  test('serves it in the next window', async () => {
    context.advanceClock({ minutes: 15 });

    expect(await context.requestCode(EMAIL, '203.0.113.7')).toMatchObject({ outcome: 'sent' });
  });
});

test('sends at once when retried after an SMTP failure', async () => {
  jest
    .spyOn(context.dependencies.emailSender, 'sendEmail')
    .mockRejectedValueOnce(new Error('ECONNREFUSED'));
  await expect(context.requestCode()).rejects.toMatchObject({ code: 'unavailable' });

  const guess = await context.receiveCode();

  expect(await context.verifyCode(guess)).toMatchObject({ outcome: 'verified' });
});

test.each([
  ['no @', 'ana.example.com'],
  ['no domain', 'ana@'],
  ['two recipients', 'ana@example.com,bo@example.com'],
  ['more than 254 characters', `${'a'.repeat(250)}@example.com`],
])('rejects an e-mail with %s', async (_description, email) => {
  await expect(context.requestCode(email)).rejects.toMatchObject({ code: 'invalid-argument' });
});
