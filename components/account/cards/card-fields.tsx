import type { FormikProps } from 'formik';
import { useEffect, useRef } from 'react';
import type { TextInput } from 'react-native';

import { FieldRow } from '@/components/ui/field-row';
import { FormField } from '@/components/ui/form-field';
import { Tag } from '@/components/ui/tag';
import { getCardFormat } from '@/domain/card';
import type { CardInput } from '@/domain/card';
import { useScaledWindowSize } from '@/hooks/use-scaled-window-size';

import { CVC_MASK, getCardNumberMask, getExpiryMask } from './card-masks';

const SHORT_BRAND_NAMES: Record<string, string> = { 'American Express': 'Amex' };

/** Below this scaled window width, the brand tag would hide the number's last digits. */
const MIN_WIDTH_FOR_BRAND = 270;

interface CardFieldsProps {
  form: FormikProps<CardInput>;
}

export function CardFields({ form }: CardFieldsProps) {
  const { brand } = getCardFormat(form.values.cardNumber);
  const isBrandVisible = useScaledWindowSize().width >= MIN_WIDTH_FOR_BRAND;
  const expiryRef = useFocusWhen(!form.errors.cardNumber && form.values.expiry === '');
  const cvcRef = useFocusWhen(!form.errors.expiry && form.values.cvc === '');

  return (
    <>
      <FormField
        form={form}
        name="cardNumber"
        label="Card number"
        placeholder="1234 5678 9012 3456"
        mask={getCardNumberMask}
        trailing={
          isBrandVisible &&
          brand !== undefined && <Tag label={SHORT_BRAND_NAMES[brand] ?? brand} tone="primary" />
        }
        keyboardType="number-pad"
        autoComplete="cc-number"
        nextFieldRef={expiryRef}
      />
      <FieldRow>
        <FormField
          ref={expiryRef}
          form={form}
          name="expiry"
          label="Expiry date"
          placeholder="MM/YY"
          mask={getExpiryMask}
          keyboardType="number-pad"
          autoComplete="cc-exp"
          nextFieldRef={cvcRef}
        />
        <FormField
          ref={cvcRef}
          form={form}
          name="cvc"
          label="Security code"
          placeholder="CVC"
          mask={CVC_MASK}
          keyboardType="number-pad"
          autoComplete="cc-csc"
          returnKeyType="done"
          onSubmitEditing={() => form.handleSubmit()}
        />
      </FieldRow>
    </>
  );
}

/** Returns a ref whose input takes the focus when `shouldFocus` becomes true. */
function useFocusWhen(shouldFocus: boolean) {
  const inputRef = useRef<TextInput>(null);
  useEffect(() => {
    if (shouldFocus) inputRef.current?.focus();
  }, [shouldFocus]);
  return inputRef;
}
