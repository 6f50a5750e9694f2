import type { FormikProps } from 'formik';

import { FormField } from '@/components/ui/form-field';
import type { TextFieldProps } from '@/components/ui/text-field';

interface NameFieldProps<Values> extends Pick<
  TextFieldProps,
  'autoFocus' | 'enterKeyHint' | 'onSubmitEditing'
> {
  form: FormikProps<Values>;
}

export function NameField<Values extends { name: string }>(props: NameFieldProps<Values>) {
  return (
    <FormField
      {...props}
      name="name"
      label="Name"
      autoComplete="name"
      autoCapitalize="words"
      autoCorrect={false}
      submitBehavior="submit"
    />
  );
}
