import type { FormikProps } from 'formik';

import { TextField } from './text-field';
import type { TextFieldProps } from './text-field';

interface FormFieldProps<Values> extends Omit<TextFieldProps, 'value' | 'onChangeText' | 'onBlur'> {
  /** The result of `useFormik`. It is a prop because context does not cross a sheet's portal. */
  form: Pick<FormikProps<Values>, 'getFieldMeta' | 'setFieldValue' | 'setFieldTouched'>;
  name: keyof Values & string;
}

/** A `TextField` bound to a formik field. Its error shows after a blur or a submit. */
export function FormField<Values>({ form, name, ...fieldProps }: FormFieldProps<Values>) {
  const { value, touched, error } = form.getFieldMeta<string>(name);

  return (
    <TextField
      {...fieldProps}
      value={value}
      error={fieldProps.error ?? (touched ? error : undefined)}
      onChangeText={(text) => void form.setFieldValue(name, text)}
      onBlur={() => void form.setFieldTouched(name)}
    />
  );
}
