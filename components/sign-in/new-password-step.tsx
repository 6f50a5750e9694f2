import { useFormik } from 'formik';
import type { ReactNode } from 'react';

import { useToast } from '@/contexts/toast-context';
import { getNewPasswordError } from '@/domain/account-input';
import { useSavePassword } from '@/hooks/use-account';
import { omitEmptyErrors } from '@/utils/form-errors';

import { NewPasswordField } from './new-password-field';
import { ReauthenticationGuard } from './reauthentication-guard';
import { StepLayout } from './step-layout';
import { SubmitSection } from './submit-section';

interface NewPasswordStepProps {
  onSaved: () => void;
  /** Secondary buttons. */
  children?: ReactNode;
}

export function NewPasswordStep({ onSaved, children }: NewPasswordStepProps) {
  const { showToast } = useToast();
  const passwordSave = useSavePassword();

  function handleSaved() {
    showToast({ tone: 'success', message: 'Password saved' });
    onSaved();
  }

  const form = useFormik({
    initialValues: { password: '' },
    validateOnBlur: false,
    validate: ({ password }) => omitEmptyErrors({ password: getNewPasswordError(password) }),
    onSubmit: ({ password }) => passwordSave.submitPassword(password, handleSaved),
  });

  return (
    <ReauthenticationGuard passwordSave={passwordSave} onVerified={form.submitForm}>
      <StepLayout
        illustration="key"
        title="Choose a password"
        description="Saving it signs you out on your other devices."
      >
        <NewPasswordField form={form} label="New password" autoFocus />
        <SubmitSection
          label="Save password"
          error={passwordSave.error}
          isSubmitting={passwordSave.isPending}
          onSubmit={form.submitForm}
        >
          {children}
        </SubmitSection>
      </StepLayout>
    </ReauthenticationGuard>
  );
}
