import { skipToken, useQuery } from '@tanstack/react-query';
import { useFormik } from 'formik';

import {
  parseVehicle,
  selectAddress,
  selectPayment,
  validateVehicle,
} from '@/domain/checkout-form';
import type { CheckoutChoices, CheckoutValues } from '@/domain/checkout-form';
import type { FulfillmentMode } from '@/domain/schemas/cart';
import type { Restaurant } from '@/domain/schemas/restaurant';
import { isAsapAvailable } from '@/domain/slots';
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

interface CheckoutFormOptions {
  uid: string;
  preferences: CheckoutPreferences;
  restaurant: Restaurant;
  mode: FulfillmentMode;
}

/** Holds the diner's choices, and checks them against the current time, addresses and cards. */
export function useCheckoutForm({ uid, preferences, restaurant, mode }: CheckoutFormOptions) {
  const now = useNow();
  const addressesQuery = useAddresses();
  const cardsQuery = usePaymentMethods();
  const isGooglePayAvailable = useIsGooglePayAvailable();
  const form = useFormik<CheckoutValues>({
    initialValues: {
      ...preferences,
      time: isAsapAvailable(restaurant, now) ? 'asap' : null,
      paymentId: null,
    },
    validate: (values) => (mode === 'curbside' ? validateVehicle(values) : {}),
    onSubmit: (values) => saveCheckoutPreferences(uid, values).catch(logBackgroundError),
  });

  const { time, addressId, paymentId } = form.values;
  const cards = cardsQuery.data;
  const choices: CheckoutChoices = {
    mode,
    time,
    vehicle: parseVehicle(form.values),
    address: selectAddress(addressesQuery.data ?? [], addressId, restaurant),
    payment: cards && selectPayment({ cards, isGooglePayAvailable }, paymentId, now),
  };
  const blocker = findChoiceBlocker(choices, { restaurant, now, addressesQuery, cardsQuery });

  return { form, choices, blocker, now, addressesQuery, cardsQuery, isGooglePayAvailable };
}
