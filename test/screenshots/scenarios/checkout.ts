import type { Page } from 'playwright-core';

import type { PlaceOrderResult } from '@/domain/schemas/order-request';
import type { Restaurant } from '@/domain/schemas/restaurant';
import { pressButton, selectRadio } from '@/test/e2e/support/steps';
import {
  createRestaurant,
  DELIVERY_CART,
  THAI_CART,
} from '@/test/screenshots/support/catalog-fixtures';
import { launchApp } from '@/test/screenshots/support/device';
import type { LaunchOptions } from '@/test/screenshots/support/device';
import {
  createAddress,
  createDiner,
  createDinerWithCards,
} from '@/test/screenshots/support/diner-fixtures';
import {
  failRequests,
  getFunctionPattern,
  reportOffline,
  stallRequests,
  stubFunction,
} from '@/test/screenshots/support/network';
import type { ScenarioTable } from '@/test/screenshots/support/scenario';
import { buildDailyHours } from '@/test/support/catalog-builders';

const PLACE_ORDER_NAME = /^Place order/;
const DECLINED_RESULT: PlaceOrderResult = {
  outcome: 'payment_failed',
  orderId: 'order-1',
  failureReason: 'declined',
};

const DISTANT_ADDRESS = {
  label: 'Work',
  line1: '900 Court St NE',
  city: 'Salem',
  zip: '97301',
  lat: 44.95,
  lng: -123,
};

async function openCheckout(page: Page, options: LaunchOptions) {
  await launchApp(page, '/cart', options);
  await pressButton(page, /^Checkout/);
}

async function openRestaurantCheckout(page: Page, overrides: Partial<Restaurant>) {
  const { restaurant, coordinates } = await createRestaurant(overrides);
  await openCheckout(page, {
    account: await createDinerWithCards(),
    cart: { ...THAI_CART, restaurant },
    coordinates,
  });
}

export const CHECKOUT_SCENARIOS: ScenarioTable = {
  checkout: async (page, captureState) => {
    await openCheckout(page, { account: await createDinerWithCards(), cart: THAI_CART });
    await captureState('default', 'Visa');
    await selectRadio(page, /^Order ahead/);
    await selectRadio(page, '7:15 PM');
    await captureState('slot-sheet', 'Pick up at 7:15 PM');
    await pressButton(page, 'Pick up at 7:15 PM');
    await selectRadio(page, /^Curbside/);
    await captureState('curbside-disabled', 'Enter your car’s make and color');
    await selectRadio(page, /^Pickup/);
    await pressButton(page, '3 items');
    await captureState('summary', 'Edit cart');
    await pressButton(page, 'Change payment method');
    await captureState('payment-sheet', 'Pay with');
    await selectRadio(page, 'Google Pay');
    await captureState('google-pay', 'Order with Google Pay');
    await reportOffline(page);
    await captureState('offline', 'You’re offline');
  },

  'checkout-payment': async (page, captureState) => {
    await openCheckout(page, { account: await createDinerWithCards(), cart: THAI_CART });
    await stubFunction(page, 'placeOrder', DECLINED_RESULT);
    await pressButton(page, PLACE_ORDER_NAME);
    await captureState('declined', 'declined');

    await failRequests(page, getFunctionPattern('resolveOrderRequest'));
    const failOrder = await stallRequests(page, getFunctionPattern('placeOrder'));
    await pressButton(page, PLACE_ORDER_NAME);
    await captureState('submitting', 'Place order');
    await failOrder();
    await captureState('outcome-unknown', 'Your order may have gone through');
  },

  'checkout-price-changed': async (page, captureState) => {
    const lines = THAI_CART.lines.map((line) => ({ ...line, unitCents: line.unitCents - 100 }));
    await openCheckout(page, {
      account: await createDinerWithCards(),
      cart: { ...THAI_CART, lines },
    });
    await captureState('notice', 'Visa');
    await pressButton(page, PLACE_ORDER_NAME);
    await captureState('sheet', 'Confirm and place order');
  },

  'checkout-delivery': async (page, captureState) => {
    const account = await createDinerWithCards();
    await createAddress(account);
    await createAddress(account, DISTANT_ADDRESS);
    await openCheckout(page, { account, cart: DELIVERY_CART });
    await captureState('default', 'Change address');
    await pressButton(page, 'Change address');
    await captureState('address-picker', 'Saved addresses');
  },

  'checkout-out-of-range': async (page, captureState) => {
    const account = await createDinerWithCards();
    await createAddress(account, DISTANT_ADDRESS);
    await openCheckout(page, { account, cart: DELIVERY_CART });
    await captureState('default', 'Try another address');
  },

  'checkout-new-diner': async (page, captureState) => {
    await openCheckout(page, { account: await createDiner(), cart: DELIVERY_CART });
    await captureState('no-address', 'No address yet');
  },

  'checkout-opens-later': async (page, captureState) => {
    await openRestaurantCheckout(page, { hours: buildDailyHours('20:00', '23:00') });
    await captureState('default', 'is closed right now');
  },

  'checkout-paused': async (page, captureState) => {
    await openRestaurantCheckout(page, { acceptingOrders: false });
    await captureState('default', 'has paused ASAP orders');
  },

  'checkout-closed': async (page, captureState) => {
    await openRestaurantCheckout(page, { hours: buildDailyHours('07:00', '15:00') });
    await captureState('default', 'is closed for today');
  },
};
