import currencyUsdIcon from '@iconify-icons/mdi/currency-usd';
import { useFormik } from 'formik';

import { Button } from '@/components/ui/button';
import { FormField } from '@/components/ui/form-field';
import { Sheet } from '@/components/ui/sheet/sheet';
import { MAX_TIP_CENTS } from '@/domain/limits';
import { parseCustomTip } from '@/domain/tip';
import type { TipError } from '@/domain/tip';
import { formatMoney } from '@/utils/format-number';

const MAX_AMOUNT_LENGTH = 9;

const ERROR_MESSAGES: Record<TipError, string> = {
  empty: 'Enter an amount, such as 5.00.',
  negative: 'A tip can’t be negative.',
  too_many_decimals: 'Use at most two decimals, such as 5.25.',
  not_a_number: 'Use numbers only, such as 5.00.',
  over_limit: `The largest tip is ${formatMoney(MAX_TIP_CENTS)}.`,
};

interface CustomTipSheetProps {
  initialAmountCents: number | undefined;
  subtotalCents: number;
  onSave: (amountCents: number) => void;
  onClose: () => void;
}

export function CustomTipSheet({
  initialAmountCents,
  subtotalCents,
  onSave,
  onClose,
}: CustomTipSheetProps) {
  const form = useFormik({
    initialValues: { amount: initialAmountCents ? (initialAmountCents / 100).toFixed(2) : '' },
    validateOnBlur: false,
    onSubmit: ({ amount }, { setFieldError }) => {
      const result = parseCustomTip(amount);
      if ('error' in result) setFieldError('amount', ERROR_MESSAGES[result.error]);
      else onSave(result.amountCents);
    },
  });

  return (
    <Sheet
      isOpen
      title="Custom tip"
      subtitle={`On a subtotal of ${formatMoney(subtotalCents)}`}
      hasUnsavedInput={form.dirty}
      onClose={onClose}
      footer={<Button label="Set tip" onPress={form.submitForm} />}
    >
      <FormField
        form={form}
        name="amount"
        label="Tip amount"
        icon={currencyUsdIcon}
        placeholder="0.00"
        autoFocus
        selectTextOnFocus
        autoComplete="off"
        inputMode="decimal"
        maxLength={MAX_AMOUNT_LENGTH}
        onSubmitEditing={form.submitForm}
      />
    </Sheet>
  );
}
