import { z } from 'zod';

import { idSchema } from './common';

export const SIGN_IN_CODE_LENGTH = 6;
export const SIGN_IN_CODE_LIFETIME_MINUTES = 10;

const MAX_EMAIL_LENGTH = 254;
const MAX_CODE_INPUT_LENGTH = 32;

/** Parses an e-mail address in any letter case, with outer spaces, to its lowercase form. */
export const emailSchema = z.string().trim().max(MAX_EMAIL_LENGTH).toLowerCase().pipe(z.email());

const signInCodeSchema = z
  .string()
  .max(MAX_CODE_INPUT_LENGTH)
  .transform((text) => text.replace(/[\s-]/g, ''))
  .pipe(z.string().length(SIGN_IN_CODE_LENGTH).regex(/^\d+$/, 'must contain only digits'));

export const requestSignInCodeSchema = z.object({ email: emailSchema });
export type RequestSignInCodeRequest = z.infer<typeof requestSignInCodeSchema>;

export interface SignInRefusal {
  outcome: 'locked' | 'rate_limited';
  retryAfterSeconds: number;
}

export type RequestSignInCodeResult =
  { outcome: 'sent'; challengeId: string; resendAfterSeconds: number } | SignInRefusal;

export const verifySignInCodeSchema = z.object({
  email: emailSchema,
  challengeId: idSchema,
  code: signInCodeSchema,
});
export type VerifySignInCodeRequest = z.infer<typeof verifySignInCodeSchema>;

/** `expired` also covers a challenge that was used, was replaced or never existed. */
export type SignInCodeFailure =
  { outcome: 'wrong_code'; remainingGuessCount: number } | { outcome: 'expired' } | SignInRefusal;

export type VerifySignInCodeResult =
  { outcome: 'verified'; customToken: string } | SignInCodeFailure;
