import { useState } from 'react';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { Text } from '@/components/ui/text';
import { useToast } from '@/contexts/toast-context';
import { SIGN_IN_CODE_LENGTH, SIGN_IN_CODE_LIFETIME_MINUTES } from '@/domain/schemas/sign-in';
import { useRequestSignInCode, useSignInWithCode } from '@/hooks/use-sign-in';
import { playHaptic } from '@/services/haptics';
import { SignInCodeError } from '@/services/sign-in';
import type { CodeChallenge } from '@/services/sign-in';

import { CodeInput } from './code-input';
import { ResendControl } from './resend-control';
import { SignInNotice } from './sign-in-notice';
import { StepLayout } from './step-layout';

interface CodeStepProps {
  title: string;
  initialChallenge: CodeChallenge;
  onBack: () => void;
  onVerified?: () => void;
  /** Further actions, under the resend timer. */
  children?: ReactNode;
}

export function CodeStep({ title, initialChallenge, onBack, onVerified, children }: CodeStepProps) {
  const { showToast } = useToast();
  const [challenge, setChallenge] = useState(initialChallenge);
  const [code, setCode] = useState('');
  const signIn = useSignInWithCode();
  const resend = useRequestSignInCode();
  const { email, challengeId } = challenge;

  function submitCode(completeCode: string) {
    signIn.mutate(
      { email, challengeId, code: completeCode },
      {
        onSuccess: () => onVerified?.(),
        onError: (error) => {
          playHaptic('error');
          // After a network failure the code may be correct, so it stays for a retry.
          if (error instanceof SignInCodeError) setCode('');
        },
      },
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
    });
  }

  function getProgressMessage() {
    if (signIn.isPending) return 'Checking your code…';
    return resend.isPending ? 'Sending a new code…' : undefined;
  }

  return (
    <StepLayout
      illustration="mailbox"
      title={title}
      description={
        <>
          We sent a {SIGN_IN_CODE_LENGTH}-digit code to <Text variant="bodyStrong">{email}</Text>.
          It works for {SIGN_IN_CODE_LIFETIME_MINUTES}&nbsp;minutes.
        </>
      }
      onBack={onBack}
    >
      <CodeInput
        code={code}
        hasError={signIn.error instanceof SignInCodeError}
        onChange={changeCode}
      />
      <SignInNotice
        error={signIn.error ?? resend.error}
        onRetry={code.length === SIGN_IN_CODE_LENGTH ? () => submitCode(code) : undefined}
      />
      <View style={styles.actions}>
        <ResendControl
          key={challengeId}
          delaySeconds={challenge.resendAfterSeconds}
          progressMessage={getProgressMessage()}
          onResend={resendCode}
        />
        {children}
      </View>
    </StepLayout>
  );
}

const styles = StyleSheet.create({
  actions: { alignItems: 'flex-start' },
});
