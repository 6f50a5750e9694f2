import creditCardIcon from '@iconify-icons/mdi/credit-card-outline';
import googleIcon from '@iconify-icons/mdi/google';

import { ListRow } from '@/components/ui/list-row';
import { QueryPlaceholder } from '@/components/ui/query-placeholder';
import { TextButton } from '@/components/ui/text-button';
import type { CheckoutChoices } from '@/domain/checkout-form';
import type { Checkout } from '@/hooks/use-checkout';
import { formatCardName } from '@/utils/format-card';

export function PaymentRow({ checkout }: { checkout: Checkout }) {
  const { cardsQuery, openSheet } = checkout;
  const { payment } = checkout.choices;

  if (!cardsQuery.data) return <QueryPlaceholder query={cardsQuery} subject="your cards" />;
  return (
    <ListRow
      icon={payment?.method === 'google_pay' ? googleIcon : creditCardIcon}
      title={formatPaymentChoice(payment)}
      trailing={
        cardsQuery.data.length === 0 ? (
          <TextButton label="Add card" onPress={() => openSheet('new_card')} />
        ) : (
          <TextButton
            label="Change"
            aria-label="Change payment method"
            onPress={() => openSheet('payment')}
          />
        )
      }
    />
  );
}

function formatPaymentChoice(payment: CheckoutChoices['payment']): string {
  if (!payment) return 'No payment method';
  return payment.method === 'card' ? formatCardName(payment.card) : 'Google Pay';
}
