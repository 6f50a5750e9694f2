import { BottomBar } from '@/components/ui/bottom-bar';
import { Button } from '@/components/ui/button';
import { Text } from '@/components/ui/text';
import type { Checkout } from '@/hooks/use-checkout';
import { formatMoney } from '@/utils/format-number';

import { PayButton } from './pay-button';

export function CheckoutBar({ checkout }: { checkout: Checkout }) {
  return (
    <BottomBar reason={checkout.blocker?.message}>
      <MainAction checkout={checkout} />
    </BottomBar>
  );
}

/** The next step towards the order: a missing choice, changed prices, or the payment. */
function MainAction({ checkout }: { checkout: Checkout }) {
  const { blocker, cart, choices, isOutcomeUnknown, isSending, openSheet } = checkout;
  const total = formatMoney(cart.totals.totalCents);
  const action = blocker?.action;

  if (isOutcomeUnknown) {
    return <Button label="Checking your order" isLoading onPress={() => undefined} />;
  }
  if (action) return <Button label={action.label} onPress={() => openSheet(action.sheetName)} />;

  const isReady = !blocker && !isSending;
  if (isReady && checkout.hasUnconfirmedPrices) {
    return <Button label="Place order" amount={total} onPress={checkout.openPriceChange} />;
  }
  return (
    <>
      {isReady && choices.payment?.method === 'google_pay' && (
        <Text variant="smallStrong" align="center" isTabular>{`You’ll pay ${total}`}</Text>
      )}
      <PayButton checkout={checkout} label="Place order" quote={cart} />
    </>
  );
}
