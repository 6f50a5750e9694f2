import { randomInt, randomUUID } from 'node:crypto';

import { addMinutes } from 'date-fns/addMinutes';
import { addSeconds } from 'date-fns/addSeconds';
import { HttpsError } from 'firebase-functions/https';
import * as logger from 'firebase-functions/logger';

import {
  requestSignInCodeSchema,
  SIGN_IN_CODE_LENGTH,
  SIGN_IN_CODE_LIFETIME_MINUTES,
} from '@/domain/schemas/sign-in';
import type { RequestSignInCodeResult } from '@/domain/schemas/sign-in';

import type { Dependencies } from '../dependencies';
import { renderEmail } from '../messaging/email-layout';
import type { Email } from '../messaging/email-sender';
import { parseRequestData } from '../requests';
import type { HandlerRequest } from '../requests';
import { applyCallerRateLimit } from './caller-rate-limit';
import { buildRefusal, getSecondsUntil } from './retry-delay';
import { hashCode, updateSignInRecord } from './sign-in-record';
import type { RecordUpdate, SignInRecord } from './sign-in-record';

const RESEND_INTERVAL_SECONDS = 30;
const MAX_SEND_COUNT = 6;
const SEND_WINDOW_MINUTES = 60;

/** E-mails a sign-in code. It never reads Auth, so no result depends on an account's existence. */
export async function requestSignInCode(
  dependencies: Dependencies,
  request: HandlerRequest,
): Promise<RequestSignInCodeResult> {
  const { email } = parseRequestData(requestSignInCodeSchema, request);
  const callerRefusal = await applyCallerRateLimit(dependencies, request);
  if (callerRefusal) return callerRefusal;

  const challengeId = randomUUID();
  const code = generateCode();
  const challenge = { id: challengeId, codeHash: hashCode(dependencies, challengeId, code) };
  const result = await updateSignInRecord(dependencies, email, (record, now) =>
    startChallenge(record, challenge, now),
  );
  const isNewChallenge = result.outcome === 'sent' && result.challengeId === challengeId;
  if (!isNewChallenge) return result;

  try {
    await dependencies.emailSender.sendEmail(renderCodeEmail(email, code));
  } catch (error) {
    logger.error(`sendEmail failed for challengeId ${challengeId}`, error);
    await updateSignInRecord(dependencies, email, (record) => revertChallenge(record, challengeId));
    throw new HttpsError('unavailable', 'The SMTP server did not accept the sign-in code e-mail');
  }
  return result;
}

function generateCode(): string {
  return String(randomInt(10 ** SIGN_IN_CODE_LENGTH)).padStart(SIGN_IN_CODE_LENGTH, '0');
}

function startChallenge(
  { challenge, sendTimes, lockedUntil }: SignInRecord,
  nextChallenge: { id: string; codeHash: string },
  now: Date,
): RecordUpdate<RequestSignInCodeResult> {
  if (lockedUntil && lockedUntil > now) return { result: buildRefusal('locked', lockedUntil, now) };

  // A double tap or a retry inside the resend interval receives the challenge already e-mailed.
  const repeatedResult = challenge && getSentResult(challenge.id, challenge.sentAt, now);
  if (repeatedResult && repeatedResult.resendAfterSeconds > 0) return { result: repeatedResult };

  const recentSendTimes = sendTimes.filter((time) => addMinutes(time, SEND_WINDOW_MINUTES) > now);
  const limitingSendTime = recentSendTimes.at(-MAX_SEND_COUNT);
  if (limitingSendTime) {
    const retryAt = addMinutes(limitingSendTime, SEND_WINDOW_MINUTES);
    return { result: buildRefusal('rate_limited', retryAt, now) };
  }

  return {
    result: getSentResult(nextChallenge.id, now, now),
    changes: { challenge: { ...nextChallenge, sentAt: now }, sendTimes: [...recentSendTimes, now] },
  };
}

function getSentResult(challengeId: string, sentAt: Date, now: Date) {
  const resendAfterSeconds = getSecondsUntil(addSeconds(sentAt, RESEND_INTERVAL_SECONDS), now);
  return { outcome: 'sent', challengeId, resendAfterSeconds } as const;
}

/** Removes a challenge whose e-mail was not sent, so that the next request sends at once. */
function revertChallenge(record: SignInRecord, challengeId: string): RecordUpdate<undefined> {
  if (record.challenge?.id !== challengeId) return { result: undefined };
  return {
    result: undefined,
    changes: { challenge: null, sendTimes: record.sendTimes.slice(0, -1) },
  };
}

function renderCodeEmail(email: string, code: string): Email {
  return renderEmail({
    to: email,
    subject: `${code} is your Takewell code`,
    heading: 'Sign in to Takewell',
    sections: [
      { kind: 'code', label: 'Your sign-in code', value: code },
      {
        kind: 'paragraph',
        text: `Enter it in the app. It works once, for the next ${SIGN_IN_CODE_LIFETIME_MINUTES} minutes.`,
      },
      {
        kind: 'paragraph',
        text: 'We will never call or write to ask for this code. If you didn’t request it, you can ignore this e-mail.',
      },
    ],
  });
}
