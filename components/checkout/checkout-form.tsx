import { StyleSheet, View } from 'react-native';

import { ChangedLines } from '@/components/cart/changed-lines';
import { TipPicker } from '@/components/cart/tip-picker';
import { TotalsSummary } from '@/components/cart/totals-summary';
import { Banner } from '@/components/ui/banner';
import { Block } from '@/components/ui/block';
import { Divider } from '@/components/ui/divider';
import { OfflineBanner } from '@/components/ui/offline-banner';
import { Screen } from '@/components/ui/screen';
import { ScreenScrollView } from '@/components/ui/screen-scroll-view';
import { StackHeader } from '@/components/ui/stack-header';
import { SPACING } from '@/constants/tokens';
import { useCheckout } from '@/hooks/use-checkout';
import type { CheckoutOptions } from '@/hooks/use-checkout-form';
import { useIsOnline } from '@/hooks/use-is-online';

import { AddressBlock } from './address-block';
import { CheckoutBar } from './checkout-bar';
import { CheckoutSheets } from './checkout-sheets';
import { ModePicker } from './mode-picker';
import { OrderSummary } from './order-summary';
import { PaymentRow } from './payment-row';
import { TimeBlock } from './time-block';
import { VehicleBlock } from './vehicle-block';

export function CheckoutForm(options: CheckoutOptions) {
  const checkout = useCheckout(options);
  const { cart, form, isAwaitingOutcome, isOutcomeUnknown } = checkout;
  const isOnline = useIsOnline();

  return (
    <Screen>
      <StackHeader title="Checkout">
        {isOutcomeUnknown && (
          <Banner
            title="Your order may have gone through."
            message="The connection dropped. We’ll show the result as soon as it’s back."
          />
        )}
        {!isOnline && !isOutcomeUnknown && <OfflineBanner message="Your cart is saved." />}
      </StackHeader>
      <ScreenScrollView contentContainerStyle={styles.scrollContent}>
        <View
          importantForAccessibility={isAwaitingOutcome ? 'no-hide-descendants' : 'auto'}
          style={[styles.column, isAwaitingOutcome && styles.locked]}
        >
          <ChangedLines checkedCart={cart} />
          <Block style={styles.modeBlock}>
            <ModePicker checkout={checkout} />
            <OrderSummary cart={cart} />
          </Block>
          {cart.mode === 'curbside' && <VehicleBlock form={form} />}
          {cart.mode === 'delivery' && <AddressBlock checkout={checkout} />}
          <TimeBlock checkout={checkout} />
          <TipPicker subtotalCents={cart.totals.subtotalCents} />
          <Block style={styles.paymentBlock}>
            <PaymentRow checkout={checkout} />
            <Divider spacing={0} />
            <TotalsSummary totals={cart.totals} />
          </Block>
        </View>
      </ScreenScrollView>
      <CheckoutBar checkout={checkout} />
      <CheckoutSheets checkout={checkout} />
    </Screen>
  );
}

const styles = StyleSheet.create({
  scrollContent: { paddingBottom: SPACING.sm },
  column: { gap: SPACING.sm },
  locked: { pointerEvents: 'none' },
  modeBlock: { gap: SPACING.sm, paddingBottom: 10 },
  paymentBlock: { gap: 10, paddingTop: 10 },
});
