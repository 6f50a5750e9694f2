import type { FormikProps } from 'formik';
import type { RefObject } from 'react';
import type { TextInput } from 'react-native';

import { TextField } from './text-field';
import type { TextFieldProps } from './text-field';

export interface FormFieldProps<Values> extends Omit<
  TextFieldProps,
  'value' | 'onChangeText' | 'onBlur'
> {
  /** The result of `useFormik`. It is a prop because context does not cross a sheet's portal. */
  form: Pick<FormikProps<Values>, 'getFieldMeta' | 'setFieldValue' | 'setFieldTouched'>;
  name: keyof Values & string;
  /** The field that the keyboard's "next" key focuses. */
  nextFieldRef?: RefObject<TextInput | null>;
}

/** A `TextField` bound to a formik field. Its error shows after a blur or a submit. */
export function FormField<Values>({
  form,
  name,
  nextFieldRef,
  ...fieldProps
}: FormFieldProps<Values>) {
  const { value, touched, error } = form.getFieldMeta<string>(name);

  const nextKeyProps = {
    returnKeyType: 'next',
    submitBehavior: 'submit',
    onSubmitEditing: () => nextFieldRef?.current?.focus(),
  } as const;

  return (
    <TextField
      {...(nextFieldRef && nextKeyProps)}
      {...fieldProps}
      value={value}
      error={fieldProps.error ?? (touched ? error : undefined)}
      onChangeText={(text) => void form.setFieldValue(name, text)}
      onBlur={() => void form.setFieldTouched(name)}
    />
  );
}
