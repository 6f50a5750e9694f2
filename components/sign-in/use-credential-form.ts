import { useFormik } from 'formik';

import { getEmailError, parseEmail } from '@/domain/account-input';
import { emailSchema } from '@/domain/schemas/sign-in';
import { useRequestSignInCode, useSignInWithPassword } from '@/hooks/use-sign-in';
import type { PasswordCredentials } from '@/services/sign-in';
import { omitEmptyErrors } from '@/utils/form-errors';

import type { SignInMethod } from './sign-in-methods';

/** One form serves every method, so that the typed e-mail survives a change of method. */
export function useCredentialForm(
  method: SignInMethod,
  onMethodChange: (method: SignInMethod) => void,
) {
  const codeRequest = useRequestSignInCode();
  const passwordSignIn = useSignInWithPassword();
  const request = method === 'password' ? passwordSignIn : codeRequest;

  const form = useFormik<PasswordCredentials>({
    initialValues: { email: '', password: '' },
    validate: ({ email, password }) =>
      omitEmptyErrors({
        email: getEmailError(email),
        password: method === 'password' && !password ? 'Enter your password' : undefined,
      }),
    onSubmit: (values) => {
      if (request.isPending) return;
      const email = emailSchema.parse(values.email);
      if (method === 'password') passwordSignIn.mutate({ email, password: values.password });
      else codeRequest.mutate(email);
    },
  });

  function selectMethod(nextMethod: SignInMethod) {
    codeRequest.reset();
    passwordSignIn.reset();
    void form.setTouched({}, false);
    onMethodChange(nextMethod);

    const email = parseEmail(form.values.email);
    if (nextMethod === 'password_reset' && email) codeRequest.mutate(email);
  }

  return {
    form,
    request,
    challenge: codeRequest.data,
    discardChallenge: codeRequest.reset,
    selectMethod,
  };
}
