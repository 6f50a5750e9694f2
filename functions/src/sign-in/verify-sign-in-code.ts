import { timingSafeEqual } from 'node:crypto';

import { addMinutes } from 'date-fns/addMinutes';

import { SIGN_IN_CODE_LIFETIME_MINUTES, verifySignInCodeSchema } from '@/domain/schemas/sign-in';
import type { SignInCodeFailure, VerifySignInCodeResult } from '@/domain/schemas/sign-in';

import type { Dependencies } from '../dependencies';
import { parseRequestData } from '../requests';
import type { HandlerRequest } from '../requests';
import { resolveAccount } from './resolve-account';
import { buildRefusal } from './retry-delay';
import { hashCode, updateSignInRecord } from './sign-in-record';
import type { RecordUpdate, SignInRecord } from './sign-in-record';

const MAX_WRONG_GUESS_COUNT = 5;
const LOCK_MINUTES = 15;

interface Guess {
  challengeId: string;
  codeHash: string;
}

/** Exchanges a correct code for a custom token, creating the account on first use. */
export async function verifySignInCode(
  dependencies: Dependencies,
  request: HandlerRequest,
): Promise<VerifySignInCodeResult> {
  const { email, challengeId, code } = parseRequestData(verifySignInCodeSchema, request);
  const guess = { challengeId, codeHash: hashCode(dependencies, challengeId, code) };

  const failure = await updateSignInRecord(dependencies, email, (record, now) =>
    evaluateGuess(record, guess, now),
  );
  if (failure) return failure;

  const uid = await resolveAccount(dependencies, email);
  return { outcome: 'verified', customToken: await dependencies.auth.createCustomToken(uid) };
}

/** The result is `undefined` for a correct guess. */
function evaluateGuess(
  { challenge, wrongGuessCount, lockedUntil }: SignInRecord,
  guess: Guess,
  now: Date,
): RecordUpdate<SignInCodeFailure | undefined> {
  if (lockedUntil && lockedUntil > now) return { result: buildRefusal('locked', lockedUntil, now) };

  if (
    challenge?.id !== guess.challengeId ||
    addMinutes(challenge.sentAt, SIGN_IN_CODE_LIFETIME_MINUTES) <= now
  ) {
    return { result: { outcome: 'expired' } };
  }

  if (timingSafeEqual(Buffer.from(challenge.codeHash), Buffer.from(guess.codeHash))) {
    return { result: undefined, changes: { challenge: null, wrongGuessCount: 0 } };
  }
  return recordWrongGuess(wrongGuessCount + 1, now);
}

function recordWrongGuess(wrongGuessCount: number, now: Date): RecordUpdate<SignInCodeFailure> {
  const remainingGuessCount = MAX_WRONG_GUESS_COUNT - wrongGuessCount;
  if (remainingGuessCount > 0) {
    return { result: { outcome: 'wrong_code', remainingGuessCount }, changes: { wrongGuessCount } };
  }

  const lockedUntil = addMinutes(now, LOCK_MINUTES);
  return {
    result: buildRefusal('locked', lockedUntil, now),
    changes: { challenge: null, wrongGuessCount: 0, lockedUntil },
  };
}
