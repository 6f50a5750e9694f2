import { createAccountContext, EMAIL } from './account-context';
import type { AccountContext, Guess } from './account-context';

let context: AccountContext;

beforeEach(async () => {
  context = await createAccountContext();
});

afterEach(() => context.close());

function buildWrongGuess(guess: Guess): Guess {
  return { ...guess, code: guess.code === '000000' ? '111111' : '000000' };
}

async function submitWrongGuesses(guess: Guess, guessCount: number) {
  const results = [];
  while (results.length < guessCount) {
    results.push(await context.verifyCode(buildWrongGuess(guess)));
  }
  return results;
}

describe('a code', () => {
  test('is accepted with a space in it', async () => {
    const guess = await context.receiveCode();

    const result = await context.verifyCode({ ...guess, code: guess.code.replace(/^.../, '$& ') });

    expect(result).toMatchObject({ outcome: 'verified' });
  });

  test('is accepted once, even when submitted twice concurrently', async () => {
    const guess = await context.receiveCode();

    const results = await Promise.all([context.verifyCode(guess), context.verifyCode(guess)]);

    expect(results.map(({ outcome }) => outcome).sort()).toEqual(['expired', 'verified']);
  });

  test.each([
    ['verified', 599],
    ['expired', 600],
  ])('is %s after %i seconds', async (outcome, ageSeconds) => {
    const guess = await context.receiveCode();

    context.advanceClock({ seconds: ageSeconds });

    expect(await context.verifyCode(guess)).toMatchObject({ outcome });
  });

  test('expires when a new one is sent', async () => {
    const firstGuess = await context.receiveCode();
    context.advanceClock({ seconds: 30 });
    await context.receiveCode();

    expect(await context.verifyCode(firstGuess)).toEqual({ outcome: 'expired' });
  });

  test('does not sign in another e-mail', async () => {
    await context.receiveCode(EMAIL);
    const otherGuess = await context.receiveCode('bo@example.com');

    const result = await context.verifyCode({ ...otherGuess, email: EMAIL });

    expect(result).toEqual({ outcome: 'expired' });
  });
});

describe('wrong guesses', () => {
  test('lock the e-mail for 15 minutes at the fifth', async () => {
    const results = await submitWrongGuesses(await context.receiveCode(), 5);

    expect(results.slice(-2)).toEqual([
      { outcome: 'wrong_code', remainingGuessCount: 1 },
      { outcome: 'locked', retryAfterSeconds: 900 },
    ]);
  });

  test('block the correct code and new codes until the lock expires', async () => {
    const guess = await context.receiveCode();
    await submitWrongGuesses(guess, 5);

    context.advanceClock({ seconds: 60 });

    const expectedResult = { outcome: 'locked', retryAfterSeconds: 840 };
    expect(await context.verifyCode(guess)).toEqual(expectedResult);
    expect(await context.requestCode()).toEqual(expectedResult);
  });

  test('are all counted when they arrive concurrently', async () => {
    const wrongGuess = buildWrongGuess(await context.receiveCode());

    const results = await Promise.all(
      Array.from({ length: 12 }, () => context.verifyCode(wrongGuess)),
    );

    expect(results.filter(({ outcome }) => outcome === 'wrong_code')).toHaveLength(4);
    expect(results.filter(({ outcome }) => outcome === 'locked')).toHaveLength(8);
  });

  test('are still counted after a new code is requested', async () => {
    await submitWrongGuesses(await context.receiveCode(), 4);
    context.advanceClock({ seconds: 30 });

    const results = await submitWrongGuesses(await context.receiveCode(), 1);

    expect(results).toMatchObject([{ outcome: 'locked' }]);
  });

  test('are not counted without the challengeId', async () => {
    const guess = await context.receiveCode();

    await submitWrongGuesses({ ...guess, challengeId: 'unknown-challenge' }, 5);

    expect(await context.verifyCode(guess)).toMatchObject({ outcome: 'verified' });
  });

  test('are counted from zero after the lock expires', async () => {
    await submitWrongGuesses(await context.receiveCode(), 5);
    context.advanceClock({ seconds: 900 });

    const results = await submitWrongGuesses(await context.receiveCode(), 1);

    expect(results).toEqual([{ outcome: 'wrong_code', remainingGuessCount: 4 }]);
  });

  test('are counted from zero after a successful sign-in', async () => {
    await submitWrongGuesses(await context.receiveCode(), 4);
    await context.signIn();

    const results = await submitWrongGuesses(await context.receiveCode(), 1);

    expect(results).toEqual([{ outcome: 'wrong_code', remainingGuessCount: 4 }]);
  });
});
