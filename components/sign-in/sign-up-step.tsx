import { useFormik } from 'formik';

import { NameField } from '@/components/account/name-field';
import { getNameError, getNewPasswordError } from '@/domain/account-input';
import type { User } from '@/domain/schemas/user';
import { useSavePassword } from '@/hooks/use-account';
import { useUpdateProfile } from '@/hooks/use-profile';
import { omitEmptyErrors } from '@/utils/form-errors';

import { NewPasswordField } from './new-password-field';
import { ReauthenticationGuard } from './reauthentication-guard';
import { StepLayout } from './step-layout';
import { SubmitSection } from './submit-section';

/** The height of the password field and the button under the name field. */
const KEYBOARD_OFFSET = 220;

/** The name is saved last, because a profile with a name has completed sign-up. */
export function SignUpStep({ profile }: { profile: User }) {
  const profileUpdate = useUpdateProfile(profile);
  const passwordSave = useSavePassword();

  const form = useFormik({
    initialValues: { name: '', password: '' },
    validateOnBlur: false,
    validate: ({ name, password }) =>
      omitEmptyErrors({
        name: getNameError(name),
        password: password ? getNewPasswordError(password) : undefined,
      }),
    onSubmit: ({ name, password }) => {
      const saveName = () => profileUpdate.mutate({ name: name.trim(), phone: profile.phone });
      if (password) passwordSave.submitPassword(password, saveName);
      else saveName();
    },
  });

  return (
    <ReauthenticationGuard passwordSave={passwordSave} onVerified={form.submitForm}>
      <StepLayout
        illustration="waving-hand"
        title="What’s your name?"
        description="The restaurant puts it on your order."
        bottomOffset={KEYBOARD_OFFSET}
      >
        <NameField form={form} autoFocus enterKeyHint="done" onSubmitEditing={form.submitForm} />
        <NewPasswordField form={form} label="Password (optional)" />
        <SubmitSection
          label="Continue"
          error={profileUpdate.error ?? passwordSave.error}
          isSubmitting={passwordSave.isPending || profileUpdate.isPending}
          onSubmit={form.submitForm}
        />
      </StepLayout>
    </ReauthenticationGuard>
  );
}
