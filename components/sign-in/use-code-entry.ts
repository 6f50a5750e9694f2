import { useState } from 'react';

import { useToast } from '@/contexts/toast-context';
import { SIGN_IN_CODE_LENGTH } from '@/domain/schemas/sign-in';
import { useRequestSignInCode, useSignInWithCode } from '@/hooks/use-sign-in';
import { playHaptic } from '@/services/haptics';
import { SignInCodeError } from '@/services/sign-in';
import type { CodeChallenge } from '@/services/sign-in';

/** Holds the typed digits, submits them once complete, and replaces the challenge on a resend. */
export function useCodeEntry(initialChallenge: CodeChallenge, onVerified?: () => void) {
  const { showToast } = useToast();
  const [challenge, setChallenge] = useState(initialChallenge);
  const [code, setCode] = useState('');
  const signIn = useSignInWithCode();
  const resend = useRequestSignInCode();
  const { email, challengeId } = challenge;

  function handleError(error: Error) {
    playHaptic('error');
    // After a network failure the code may be correct, so it stays for a retry.
    if (!(error instanceof SignInCodeError)) return;

    setCode('');
    if ('retryAfterSeconds' in error.failure) {
      setChallenge({ ...challenge, resendAfterSeconds: error.failure.retryAfterSeconds });
    }
  }

  function submitCode(completeCode: string) {
    signIn.mutate(
      { email, challengeId, code: completeCode },
      { onSuccess: () => onVerified?.(), onError: handleError },
    );
  }

  function changeCode(nextCode: string) {
    if (signIn.isPending || resend.isPending || nextCode === code) return;
    setCode(nextCode);
    if (nextCode.length === SIGN_IN_CODE_LENGTH) submitCode(nextCode);
    else signIn.reset();
  }

  function resendCode() {
    setCode('');
    signIn.reset();
    resend.mutate(email, {
      onSuccess: (nextChallenge) => {
        setChallenge(nextChallenge);
        showToast({ tone: 'success', message: 'We sent a new code. Use the newest e-mail.' });
      },
      onError: handleError,
    });
  }

  return { challenge, code, signIn, resend, changeCode, submitCode, resendCode };
}
