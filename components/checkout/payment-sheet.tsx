import creditCardIcon from '@iconify-icons/mdi/credit-card-outline';
import googleIcon from '@iconify-icons/mdi/google';
import plusIcon from '@iconify-icons/mdi/plus';
import { View } from 'react-native';

import { Button } from '@/components/ui/button';
import { ListRow } from '@/components/ui/list-row';
import { SelectionMark } from '@/components/ui/selection-mark';
import { Sheet } from '@/components/ui/sheet/sheet';
import { isCardExpired } from '@/domain/card';
import { GOOGLE_PAY_ID } from '@/domain/checkout-form';
import type { Checkout } from '@/hooks/use-checkout';
import { formatCardExpiry, formatCardName } from '@/utils/format-card';

const GOOGLE_PAY_OPTION = {
  id: GOOGLE_PAY_ID,
  icon: googleIcon,
  title: 'Google Pay',
  isDisabled: false,
};

interface PaymentSheetProps {
  checkout: Checkout;
  onSelect: (paymentId: string) => void;
}

export function PaymentSheet({ checkout, onSelect }: PaymentSheetProps) {
  const { cardsQuery, isGooglePayAvailable, now, openSheet, closeSheet } = checkout;
  const { payment } = checkout.choices;
  const selectedId = payment && (payment.method === 'card' ? payment.card.id : GOOGLE_PAY_ID);
  const cardOptions = (cardsQuery.data ?? []).map((card) => ({
    id: card.id,
    icon: creditCardIcon,
    title: formatCardName(card),
    subtitle: formatCardExpiry(card, now),
    isDisabled: isCardExpired(card, now),
  }));
  const options = isGooglePayAvailable ? [GOOGLE_PAY_OPTION, ...cardOptions] : cardOptions;

  return (
    <Sheet
      isOpen
      title="Pay with"
      onClose={closeSheet}
      footer={
        <Button
          label="Add a new card"
          icon={plusIcon}
          variant="secondary"
          onPress={() => openSheet('new_card')}
        />
      }
    >
      <View role="radiogroup" aria-label="Payment methods">
        {options.map(({ id, ...rowProps }) => (
          <ListRow
            key={id}
            {...rowProps}
            role="radio"
            aria-checked={id === selectedId}
            onPress={() => onSelect(id)}
            trailing={
              <SelectionMark
                type="radio"
                isSelected={id === selectedId}
                isDisabled={rowProps.isDisabled}
              />
            }
          />
        ))}
      </View>
    </Sheet>
  );
}
