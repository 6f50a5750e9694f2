import { StyleSheet } from 'react-native';

import { Button } from '@/components/ui/button';
import { TextButton } from '@/components/ui/text-button';
import { SPACING } from '@/constants/tokens';

import { CodeStep } from './code-step';
import { CredentialFields } from './credential-fields';
import { LegalNotice } from './legal-notice';
import { SIGN_IN_METHODS } from './sign-in-methods';
import type { SignInMethod } from './sign-in-methods';
import { StepLayout } from './step-layout';
import { SubmitSection } from './submit-section';
import { useCredentialForm } from './use-credential-form';

const PASSWORD_METHOD_LABEL = 'Use a password instead';

interface CredentialStepsProps {
  method: SignInMethod;
  onMethodChange: (method: SignInMethod) => void;
}

/** The steps before a session starts: the e-mail, then a code or a password. */
export function CredentialSteps({ method, onMethodChange }: CredentialStepsProps) {
  const { form, request, challenge, discardChallenge, selectMethod } = useCredentialForm(
    method,
    onMethodChange,
  );
  const { submitLabel, previousMethod, ...introduction } = SIGN_IN_METHODS[method];
  const selectPasswordMethod = () => selectMethod('password');

  if (challenge) {
    return (
      <CodeStep title="Check your e-mail" initialChallenge={challenge} onBack={discardChallenge}>
        <TextButton label={PASSWORD_METHOD_LABEL} onPress={selectPasswordMethod} />
      </CodeStep>
    );
  }

  return (
    <StepLayout {...introduction} onBack={previousMethod && (() => selectMethod(previousMethod))}>
      <CredentialFields form={form} hasPasswordField={method === 'password'} />
      {method === 'password' && (
        <TextButton
          label="Forgot password?"
          onPress={() => selectMethod('password_reset')}
          style={styles.resetButton}
        />
      )}
      <SubmitSection
        label={submitLabel}
        error={request.error}
        isSubmitting={request.isPending}
        onSubmit={form.submitForm}
      >
        {method === 'code' && (
          <Button
            variant="secondary"
            label={PASSWORD_METHOD_LABEL}
            onPress={selectPasswordMethod}
          />
        )}
        {method === 'password' && (
          <Button
            variant="secondary"
            label="Use a code instead"
            onPress={() => selectMethod('code')}
          />
        )}
      </SubmitSection>
      <LegalNotice />
    </StepLayout>
  );
}

const styles = StyleSheet.create({
  resetButton: { alignSelf: 'flex-start', marginVertical: -SPACING.md },
});
