import type { FormikProps } from 'formik';
import { useRef } from 'react';
import { StyleSheet, View } from 'react-native';
import type { TextInput } from 'react-native';

import { PhoneField } from '@/components/account/phone-field';
import { FormField } from '@/components/ui/form-field';
import { SPACING } from '@/constants/tokens';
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
      <View style={styles.row}>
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
          style={styles.column}
        />
        <FormField
          ref={zipRef}
          form={form}
          name="zip"
          label="ZIP code"
          mask={ZIP_MASK}
          hint={zipMatch ? `${zipMatch.city}, ${zipMatch.state}` : 'Sets the city'}
          error={zipMatch === null ? 'Address not found' : undefined}
          autoComplete="postal-code"
          inputMode="numeric"
          nextFieldRef={phoneRef}
          style={styles.column}
        />
      </View>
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

const styles = StyleSheet.create({
  row: { flexDirection: 'row', gap: SPACING.md },
  column: { flex: 1 },
});
