import { useState } from 'react';
import { Keyboard } from 'react-native';

import { useCartActions } from '@/contexts/cart-context';
import { useToast } from '@/contexts/toast-context';
import { buildOrderInput } from '@/domain/order-input';
import type { OrderPayment } from '@/domain/order-input';
import { hasPriceChanged } from '@/domain/price-change';
import type { PriceChange, PriceQuote } from '@/domain/price-change';
import { playHaptic } from '@/services/haptics';
import type { CheckoutSheetName, OrderBlocker, OrderFailure } from '@/types/checkout';
import { formatOrderFailure } from '@/utils/format-order-failure';

import { useCartCheckOnFocus, useCheckedCart } from './use-checked-cart';
import { useCheckoutForm } from './use-checkout-form';
import type { CheckoutOptions } from './use-checkout-form';
import { usePlaceOrder } from './use-order-request';

const TIME_REJECTION_REASONS = ['restaurant_closed', 'not_accepting_orders', 'slot_unavailable'];

export type Checkout = ReturnType<typeof useCheckout>;

export function useCheckout(options: CheckoutOptions) {
  const { uid, storedCart } = options;
  const cart = useCheckedCart(storedCart);
  const { restaurant } = cart;
  const formState = useCheckoutForm(options, restaurant);
  const { choices, setTime, addressesQuery, cardsQuery } = formState;
  const { placeOrder, isSending, isOutcomeUnknown } = usePlaceOrder(uid);
  const { acceptPrices } = useCartActions();
  const { showToast, hideToast } = useToast();
  const [sheetName, setSheetName] = useState<CheckoutSheetName | null>(null);
  const [priceChange, setPriceChange] = useState<PriceChange | null>(null);
  useCartCheckOnFocus(cart, options.isMenuCurrent);

  const cartPrices: PriceChange = {
    previous: { lines: storedCart.lines, totals: cart.acceptedTotals },
    current: cart,
  };
  const isAwaitingOutcome = isSending || isOutcomeUnknown;
  const blocker: OrderBlocker | undefined = isAwaitingOutcome
    ? undefined
    : (cart.blocker ?? formState.blocker);

  function handleFailure(failure: OrderFailure, { lines }: PriceQuote) {
    const isDeclined = failure.outcome === 'payment_failed' && failure.failureReason === 'declined';
    showToast({
      message: formatOrderFailure(failure, lines),
      tone: 'error',
      action: isDeclined ? { label: 'Switch', onPress: () => setSheetName('payment') } : undefined,
    });
    if (failure.outcome !== 'rejected') return;
    // The device's clock may still consider the rejected time valid.
    if (TIME_REJECTION_REASONS.includes(failure.reason)) setTime(null);
    void Promise.all([cart.refresh(), addressesQuery.refetch(), cardsQuery.refetch()]);
  }

  /** `quote` is the one on the pressed button. The server charges its total or nothing. */
  async function submitOrder(quote: PriceQuote, payment: OrderPayment) {
    Keyboard.dismiss();
    hideToast();
    acceptPrices(restaurant, quote.lines);
    const result = await placeOrder(
      buildOrderInput({ restaurantId: restaurant.id, tip: cart.tip, quote, choices, payment }),
    );
    if (!result || result.outcome === 'placed') return;

    playHaptic('error');
    if (result.outcome === 'price_changed') {
      setPriceChange({ previous: quote, current: result });
      void cart.refresh();
      return;
    }
    setPriceChange(null);
    if (result.outcome !== 'unknown') handleFailure(result, quote);
  }

  return {
    ...formState,
    cart,
    blocker,
    isSending,
    isOutcomeUnknown,
    isAwaitingOutcome,
    submitOrder,
    sheetName,
    openSheet: (name: CheckoutSheetName) => setSheetName(name),
    closeSheet: () => setSheetName(null),
    /** The change that the price sheet shows. Null while the sheet is closed. */
    priceChange,
    hasUnconfirmedPrices: hasPriceChanged(cartPrices),
    openPriceChange: () => setPriceChange(cartPrices),
    closePriceChange: () => setPriceChange(null),
  };
}
