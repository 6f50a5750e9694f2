import { skipToken, useQuery } from '@tanstack/react-query';
import { useFormik } from 'formik';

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
import type { Cart } from '@/services/cart-store';
import { readCheckoutPreferences, saveCheckoutPreferences } from '@/services/checkout-preferences';
import type { CheckoutPreferences } from '@/services/checkout-preferences';
import { logBackgroundError } from '@/services/errors';
import { getDinerQueryKey } from '@/services/query-client';
import { findChoiceBlocker } from '@/utils/order-blocker';

import { useAddresses } from './use-addresses';
import { useNow } from './use-now';
import { useIsGooglePayAvailable, usePaymentMethods } from './use-payment-methods';

/** Reads storage each time Checkout opens. Returns undefined until then, and for a guest. */
export function useCheckoutPreferences(uid: string | null): CheckoutPreferences | undefined {
  return useQuery({
    queryKey: getDinerQueryKey(uid, 'checkoutPreferences'),
    queryFn: uid ? () => readCheckoutPreferences(uid) : skipToken,
    gcTime: 0,
    networkMode: 'always',
  }).data;
}

export interface CheckoutOptions {
  uid: string;
  /** As the diner left it: its mode and slot are kept even when they are no longer available. */
  storedCart: Cart;
  preferences: CheckoutPreferences;
}

/** Holds the diner's choices, and checks them against the current time, addresses and cards. */
export function useCheckoutForm(
  { uid, storedCart, preferences }: CheckoutOptions,
  restaurant: Restaurant,
) {
  const { mode, scheduledFor } = storedCart;
  const { setScheduledFor } = useCartActions();
  const now = useNow();
  const addressesQuery = useAddresses();
  const cardsQuery = usePaymentMethods();
  const isGooglePayAvailable = useIsGooglePayAvailable();
  const form = useFormik<CheckoutValues>({
    initialValues: {
      ...preferences,
      isAsap: isAsapAvailable(restaurant, now),
      paymentId: null,
    },
    validate: (values) => (mode === 'curbside' ? validateVehicle(values) : {}),
    onSubmit: (values) => saveCheckoutPreferences(uid, values).catch(logBackgroundError),
  });

  const { isAsap, addressId, paymentId } = form.values;
  const cards = cardsQuery.data;
  const choices: CheckoutChoices = {
    mode,
    time: scheduledFor ?? (isAsap ? 'asap' : null),
    vehicle: parseVehicle(form.values),
    address: selectAddress(addressesQuery.data ?? [], addressId, restaurant),
    payment: cards && selectPayment({ cards, isGooglePayAvailable }, paymentId, now),
  };
  const blocker = findChoiceBlocker(choices, { restaurant, now, addressesQuery, cardsQuery });

  function setTime(time: OrderTime | null) {
    setScheduledFor(time instanceof Date ? time : undefined);
    void form.setFieldValue('isAsap', time === 'asap');
  }

  return { form, choices, setTime, blocker, now, addressesQuery, cardsQuery, isGooglePayAvailable };
}
