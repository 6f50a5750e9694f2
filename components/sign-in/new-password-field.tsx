import type { FormikProps } from 'formik';

import { FormField } from '@/components/ui/form-field';
import type { TextFieldProps } from '@/components/ui/text-field';
import { MIN_PASSWORD_LENGTH } from '@/domain/account-input';

interface NewPasswordFieldProps<Values> extends Pick<TextFieldProps, 'label' | 'autoFocus'> {
  form: FormikProps<Values>;
}

export function NewPasswordField<Values extends { password: string }>(
  props: NewPasswordFieldProps<Values>,
) {
  return (
    <FormField
      {...props}
      name="password"
      hint={`At least ${MIN_PASSWORD_LENGTH} characters`}
      isSecure
      autoCapitalize="none"
      autoCorrect={false}
      autoComplete="new-password"
      enterKeyHint="done"
      onSubmitEditing={props.form.submitForm}
    />
  );
}
