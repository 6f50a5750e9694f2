import { FormField, type FormFieldProps } from '@/components/ui/form-field';

type NameFieldProps<Values> = Omit<FormFieldProps<Values>, 'name' | 'label'>;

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
