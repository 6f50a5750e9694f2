import type { FormikProps } from 'formik';
import { useRef } from 'react';
import type { TextInput } from 'react-native';

import { PhoneField } from '@/components/account/phone-field';
import { FieldRow } from '@/components/ui/field-row';
import { FormField } from '@/components/ui/form-field';
import type { AddressFormValues } from '@/domain/address-form';
import { useZipMatch } from '@/hooks/use-addresses';

const ZIP_MASK = [/\d/, /\d/, /\d/, /\d/, /\d/];

interface AddressFieldsProps {
  form: FormikProps<AddressFormValues>;
  isPhoneRequired: boolean;
}

export function AddressFields({ form, isPhoneRequired }: AddressFieldsProps) {
  const line2Ref = useRef<TextInput>(null);
  const zipRef = useRef<TextInput>(null);
  const phoneRef = useRef<TextInput>(null);
  const labelRef = useRef<TextInput>(null);
  const { data: zipMatch } = useZipMatch(form.values.zip);

  return (
    <>
      <FormField
        form={form}
        name="line1"
        label="Street address"
        autoComplete="address-line1"
        autoCapitalize="words"
        autoCorrect={false}
        nextFieldRef={line2Ref}
      />
      <FieldRow>
        <FormField
          ref={line2Ref}
          form={form}
          name="line2"
          label="Apartment"
          placeholder="Optional"
          autoComplete="address-line2"
          autoCapitalize="words"
          autoCorrect={false}
          nextFieldRef={zipRef}
        />
        <FormField
          ref={zipRef}
          form={form}
          name="zip"
          label="ZIP code"
          mask={ZIP_MASK}
          hint={zipMatch ? `${zipMatch.city}, ${zipMatch.state}` : 'We’ll fill in the city'}
          error={zipMatch === null ? 'Address not found' : undefined}
          autoComplete="postal-code"
          inputMode="numeric"
          nextFieldRef={phoneRef}
        />
      </FieldRow>
      <PhoneField
        ref={phoneRef}
        form={form}
        placeholder={isPhoneRequired ? undefined : 'Optional'}
        hint="The driver calls this number if they can’t find you"

        nextFieldRef={labelRef}
      />
      <FormField
        ref={labelRef}
        form={form}
        name="label"
        label="Label"
        autoComplete="off"
        autoCapitalize="words"
        selectTextOnFocus
        returnKeyType="done"
        onSubmitEditing={() => form.handleSubmit()}
      />
    </>
  );
}
