import type { FormikProps } from 'formik';
import { useRef } from 'react';
import { StyleSheet } from 'react-native';
import type { TextInput } from 'react-native';

import { Block } from '@/components/ui/block';
import { FieldRow } from '@/components/ui/field-row';
import { FormField } from '@/components/ui/form-field';
import { SectionHeader } from '@/components/ui/section-header';
import { SPACING } from '@/constants/tokens';
import type { CheckoutValues } from '@/domain/checkout-form';
import { MAX_PLATE_LENGTH, MAX_VEHICLE_FIELD_LENGTH } from '@/domain/limits';

const PLATE_MASK = Array.from({ length: MAX_PLATE_LENGTH }, (_item, index) =>
  index === 0 ? /[a-z\d]/i : /[a-z\d -]/i,
);

export function VehicleBlock({ form }: { form: FormikProps<CheckoutValues> }) {
  const colourRef = useRef<TextInput>(null);
  const plateRef = useRef<TextInput>(null);

  return (
    <Block>
      <SectionHeader title="Your car" subtitle="So the team can find you out front" />
      <FieldRow style={styles.row}>
        <FormField
          form={form}
          name="make"
          label="Make"
          placeholder="e.g. Subaru"
          maxLength={MAX_VEHICLE_FIELD_LENGTH}
          autoCapitalize="words"
          autoCorrect={false}
          nextFieldRef={colourRef}
        />
        <FormField
          ref={colourRef}
          form={form}
          name="colour"
          label="Color"
          placeholder="e.g. Blue"
          maxLength={MAX_VEHICLE_FIELD_LENGTH}
          autoCapitalize="words"
          nextFieldRef={plateRef}
        />
      </FieldRow>
      <FormField
        ref={plateRef}
        form={form}
        name="plate"
        label="License plate"
        placeholder="Optional"
        mask={PLATE_MASK}
        autoCapitalize="characters"
        autoCorrect={false}
        returnKeyType="done"
      />
    </Block>
  );
}

const styles = StyleSheet.create({
  row: { marginTop: SPACING.xs, marginBottom: SPACING.md },
});
