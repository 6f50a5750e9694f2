import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { Text } from '@/components/ui/text';
import { SIGN_IN_CODE_LENGTH, SIGN_IN_CODE_LIFETIME_MINUTES } from '@/domain/schemas/sign-in';
import { SignInCodeError } from '@/services/sign-in';
import type { CodeChallenge } from '@/services/sign-in';

import { CodeInput } from './code-input';
import { ResendControl } from './resend-control';
import { SignInNotice } from './sign-in-notice';
import { StepLayout } from './step-layout';
import { useCodeEntry } from './use-code-entry';

interface CodeStepProps {
  title: string;
  initialChallenge: CodeChallenge;
  onBack: () => void;
  onVerified?: () => void;
  /** Further actions, under the resend timer. */
  children?: ReactNode;
}

export function CodeStep({ title, initialChallenge, onBack, onVerified, children }: CodeStepProps) {
  const { challenge, code, signIn, resend, changeCode, submitCode, resendCode } = useCodeEntry(
    initialChallenge,
    onVerified,
  );
  const { email, challengeId, resendAfterSeconds } = challenge;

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
          key={`${challengeId}:${resendAfterSeconds}`}
          delaySeconds={resendAfterSeconds}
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
