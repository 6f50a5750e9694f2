import type { SignInCodeFailure } from '@/domain/schemas/sign-in';
import { getErrorCode } from '@/services/errors';
import { MissingProfileError } from '@/services/profile';
import { SignInCodeError } from '@/services/sign-in';
import { formatCount } from '@/utils/format-number';

/** One message for every cause, so that it does not reveal whether the account exists. */
const INVALID_CREDENTIALS_MESSAGE =
  'That e-mail and password don’t match. Try again, or sign in with a code.';
const WEAK_PASSWORD_MESSAGE = 'That password is too easy to guess. Choose a stronger one.';
const DEFAULT_MESSAGE = 'That didn’t go through. Check your connection and try again.';

const MESSAGES_BY_ERROR_CODE: Partial<Record<string, string>> = {
  'auth/invalid-credential': INVALID_CREDENTIALS_MESSAGE,
  'auth/wrong-password': INVALID_CREDENTIALS_MESSAGE,
  'auth/user-not-found': INVALID_CREDENTIALS_MESSAGE,
  'auth/too-many-requests': 'Too many tries. Wait a few minutes, or sign in with a code.',
  'auth/user-disabled': 'This account is suspended. You can reach us under Account, then Help.',
  'auth/weak-password': WEAK_PASSWORD_MESSAGE,
  'auth/password-does-not-meet-requirements': WEAK_PASSWORD_MESSAGE,
  'functions/unavailable': 'We couldn’t send the e-mail. Check the address and try again.',
};

export function describeSignInError(error: Error): string {
  if (error instanceof SignInCodeError) return describeCodeFailure(error.failure);
  if (error instanceof MissingProfileError) {
    return 'We need to confirm this e-mail first. Sign in with a code to finish.';
  }
  return MESSAGES_BY_ERROR_CODE[getErrorCode(error) ?? ''] ?? DEFAULT_MESSAGE;
}

function describeCodeFailure(failure: SignInCodeFailure): string {
  switch (failure.outcome) {
    case 'wrong_code':
      return `That code isn’t right. ${formatCount(failure.remainingGuessCount, 'attempt')} left.`;
    case 'expired':
      return 'That code no longer works. Send a new one.';
    case 'locked':
      return `Too many wrong codes. Try again in ${formatDelay(failure.retryAfterSeconds)}.`;
    case 'rate_limited':
      return `That’s a lot of codes in a short time. Try again in ${formatDelay(failure.retryAfterSeconds)}.`;
  }
}

function formatDelay(delaySeconds: number): string {
  return formatCount(Math.ceil(delaySeconds / 60), 'minute');
}
