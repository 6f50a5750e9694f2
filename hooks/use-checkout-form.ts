import { skipToken, useQuery } from '@tanstack/react-query';
import { useFormik } from 'formik';
import { useEffect } from 'react';

import { useCartActions } from '@/contexts/cart-context';
import {
  parseVehicle,
  selectAddress,
  selectPayment,
  validateVehicle,
} from '@/domain/checkout-form';
import type { CheckoutChoices, CheckoutValues, OrderTime } from '@/domain/checkout-form';
import type { Restaurant } from '@/domain/schemas/restaurant';
import { isAsapAvailable } from '@/domain/slots';
import { logBackgroundError } from '@/services/errors';
import { getDinerQueryKey } from '@/services/query-client';
import type { Cart } from '@/services/storage/cart-store';
import {
  readCheckoutPreferences,
  saveCheckoutPreferences,
} from '@/services/storage/checkout-preferences';
import type { CheckoutPreferences } from '@/services/storage/checkout-preferences';
import { findChoiceBlocker } from '@/utils/order-blocker';

import { useAddresses } from './use-addresses';
import { useNow } from './use-now';
import { useIsGooglePayAvailable, usePaymentMethods } from './use-payment-methods';

/** Reads storage each time Checkout opens. Returns undefined until then, and for a guest. */
export function useCheckoutPreferences(uid: string | null): CheckoutPreferences | undefined {
  const { data, isFetchedAfterMount } = useQuery({
    queryKey: getDinerQueryKey(uid, 'checkoutPreferences'),
    queryFn: uid ? () => readCheckoutPreferences(uid) : skipToken,
    refetchOnMount: 'always',
    networkMode: 'always',
  });
  return isFetchedAfterMount ? data : undefined;
}

export interface CheckoutOptions {
  uid: string;
  /** As the diner left it: its mode and slot are kept even when they are no longer available. */
  storedCart: Cart;
  preferences: CheckoutPreferences;
  isMenuCurrent?: boolean;
}

/** Holds the diner's choices, and checks them against the current time, addresses and cards. */
export function useCheckoutForm(
  { uid, storedCart, preferences }: CheckoutOptions,
  restaurant: Restaurant,
) {
  const { mode, scheduledFor, paymentId } = storedCart;
  const { setScheduledFor } = useCartActions();
  const now = useNow();
  const addressesQuery = useAddresses();
  const cardsQuery = usePaymentMethods();
  const isGooglePayAvailable = useIsGooglePayAvailable();
  const form = useFormik<CheckoutValues>({
    initialValues: {
      ...preferences,
      hasTime: scheduledFor !== undefined || isAsapAvailable(restaurant, now),
    },
    validate: (values) => (mode === 'curbside' ? validateVehicle(values) : {}),
    // `submitOrder` sends the order, because it also needs the pressed button's quote and payment.
    onSubmit: () => undefined,
  });

  // Saved on every change, so that the vehicle and the address survive leaving Checkout.
  useEffect(() => {
    saveCheckoutPreferences(uid, form.values).catch(logBackgroundError);
  }, [form.values, uid]);

  const { hasTime, addressId } = form.values;
  const cards = cardsQuery.data;
  const choices: CheckoutChoices = {
    mode,
    time: hasTime ? (scheduledFor ?? 'asap') : null,
    vehicle: parseVehicle(form.values),
    address: selectAddress(addressesQuery.data ?? [], addressId, restaurant),
    payment: cards && selectPayment({ cards, isGooglePayAvailable }, paymentId, now),
  };
  const blocker = findChoiceBlocker(choices, { restaurant, now, addressesQuery, cardsQuery });

  /** A null `time` keeps the cart's slot, so that the next Checkout does not start as ASAP. */
  function setTime(time: OrderTime | null) {
    if (time) setScheduledFor(time === 'asap' ? undefined : time);
    void form.setFieldValue('hasTime', time !== null);
  }

  return { form, choices, setTime, blocker, now, addressesQuery, cardsQuery, isGooglePayAvailable };
}
