import { Button } from '@/components/ui/button';
import { useDependencies } from '@/contexts/dependencies-context';
import { useToast } from '@/contexts/toast-context';
import type { PriceQuote } from '@/domain/price-change';
import type { Checkout } from '@/hooks/use-checkout';
import { formatMoney } from '@/utils/format-number';

interface PayButtonProps {
  checkout: Checkout;
  label: string;
  /** The prices that a press accepts. */
  quote: PriceQuote;
}

/** The only control that starts a payment. For Google Pay, it is Google's own button. */
export function PayButton({ checkout, label, quote }: PayButtonProps) {
  const { googlePay } = useDependencies();
  const { showToast } = useToast();
  const { blocker, isSending, submitOrder } = checkout;
  const { payment } = checkout.choices;
  const { totalCents } = quote.totals;

  function payWithCard() {
    if (payment?.method !== 'card') return;
    void submitOrder(quote, { method: 'card', paymentMethodId: payment.card.id });
  }

  function showGooglePayError() {
    showToast({
      message: 'Google Pay didn’t respond. You haven’t been charged. Try again, or use a card.',
      tone: 'error',
    });
  }

  if (payment?.method === 'google_pay' && !blocker && !isSending) {
    return (
      <googlePay.Button
        totalCents={totalCents}
        onToken={(token) => void submitOrder(quote, { method: 'google_pay', token })}
        onError={showGooglePayError}
      />
    );
  }
  return (
    <Button
      label={label}
      amount={formatMoney(totalCents)}
      isLoading={isSending}
      isDisabled={blocker !== undefined}
      onPress={payWithCard}
    />
  );
}
