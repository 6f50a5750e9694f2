import type { FormikProps } from 'formik';
import { useRef } from 'react';
import type { TextInput } from 'react-native';

import { TextField } from '@/components/ui/text-field';
import { parseEmail } from '@/domain/account-input';
import type { PasswordCredentials } from '@/services/sign-in';

interface CredentialFieldsProps {
  form: FormikProps<PasswordCredentials>;
  hasPasswordField: boolean;
}

/** Errors show only after a submit, because a blur often means a change of method. */
export function CredentialFields({ form, hasPasswordField }: CredentialFieldsProps) {
  const passwordRef = useRef<TextInput>(null);

  const getFieldProps = (name: keyof PasswordCredentials) =>
    ({
      value: form.values[name],
      error: form.touched[name] ? form.errors[name] : undefined,
      onChangeText: form.handleChange(name),
      autoCapitalize: 'none',
      autoCorrect: false,
      submitBehavior: 'submit',
    }) as const;

  return (
    <>
      <TextField
        {...getFieldProps('email')}
        label="E-mail"
        placeholder="you@example.com"
        autoFocus={!hasPasswordField}
        autoComplete={hasPasswordField ? 'username' : 'email'}
        inputMode="email"
        enterKeyHint={hasPasswordField ? 'next' : 'go'}
        onSubmitEditing={() =>
          hasPasswordField ? passwordRef.current?.focus() : form.submitForm()
        }
      />
      {hasPasswordField && (
        <TextField
          {...getFieldProps('password')}
          ref={passwordRef}
          label="Password"
          isSecure
          autoFocus={parseEmail(form.values.email) !== undefined}
          autoComplete="current-password"
          enterKeyHint="go"
          onSubmitEditing={form.submitForm}
        />
      )}
    </>
  );
}
