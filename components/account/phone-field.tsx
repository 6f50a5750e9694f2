import { FormField, type FormFieldProps } from '@/components/ui/form-field';
import { getPhoneMask } from '@/domain/phone';

type PhoneFieldProps<Values> = Omit<FormFieldProps<Values>, 'name' | 'label'>;

export function PhoneField<Values extends { phone: string }>(props: PhoneFieldProps<Values>) {
  return (
    <FormField
      {...props}
      name="phone"
      label="Phone"
      mask={getPhoneMask}
      autoComplete="tel"
      inputMode="tel"
    />
  );
}
