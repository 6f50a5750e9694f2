import { pressButton } from '@/test/e2e/support/steps';
import {
  createRestaurant,
  EXTREME_ITEM,
  EXTREME_LINES,
  EXTREME_RESTAURANT_FIELDS,
  PIZZA_RESTAURANT,
  THAI_CART,
} from '@/test/screenshots/support/catalog-fixtures';
import { launchApp, openLink, scrollContent } from '@/test/screenshots/support/device';
import {
  createAddress,
  createDiner,
  createOrder,
  LONG_NAME,
} from '@/test/screenshots/support/diner-fixtures';
import {
  failRequests,
  FIRESTORE_REQUESTS,
  stallRequests,
} from '@/test/screenshots/support/network';
import type { ScenarioTable } from '@/test/screenshots/support/scenario';

/** The screens that load data, with a text of their loading state and one of their error state. */
const DATA_SCREENS = [
  ['discover', '/', 'Loading restaurants', 'We couldn’t load restaurants'],
  ['orders', '/orders', 'Loading your orders', 'We couldn’t load your past orders'],
  ['account', '/account', /^Loading .*cards/, /couldn’t load .*cards/],
  ['help', '/help', 'Loading your orders', 'We couldn’t load your orders'],
  [
    'restaurant',
    `/restaurant/${PIZZA_RESTAURANT.id}`,
    'Loading the menu',
    'We couldn’t load the menu',
  ],
  ['order-status', '/order/order-1', 'Loading your order', 'We couldn’t load your order'],
  ['chat', '/order/order-1/chat', 'Loading messages', 'We couldn’t load your order'],
] as const;

export const APP_WIDE_SCENARIOS: ScenarioTable = {
  loading: async (page, captureState) => {
    // Firestore gives up on a first connection after 10 seconds, but waits on an established one.
    await launchApp(page, '/cart', { account: await createDiner(), cart: THAI_CART });
    await page.locator('img[src*="pad-thai"]').waitFor();
    await stallRequests(page, FIRESTORE_REQUESTS);
    await pressButton(page, /^Checkout/);
    await captureState('checkout', 'Back');

    for (const [screenName, path, loadingText] of DATA_SCREENS) {
      await openLink(page, path);
      await captureState(screenName, loadingText);
    }
  },

  'load-error': async (page, captureState) => {
    await failRequests(page, FIRESTORE_REQUESTS);
    await launchApp(page, '/cart', { account: await createDiner(), cart: THAI_CART });

    for (const [screenName, path, , errorText] of DATA_SCREENS) {
      await openLink(page, path);
      await captureState(screenName, errorText);
    }
  },

  'render-error': async (page, captureState) => {
    const restaurant = { ...THAI_CART.restaurant, id: 'missing', timezone: 'Invalid/Timezone' };
    await launchApp(page, '/cart', { cart: { ...THAI_CART, restaurant } });
    await captureState('default', 'Takewell hit a snag');
  },

  'extreme-content': async (page, captureState) => {
    const { restaurant, coordinates } = await createRestaurant(EXTREME_RESTAURANT_FIELDS);
    const account = await createDiner(LONG_NAME);
    await createAddress(account, {
      label: 'Grandmother’s house by the river',
      line1: '12345 Northeast Martin Luther King Junior Boulevard',
    });
    await createOrder(account, { lines: EXTREME_LINES, status: 'completed' }, restaurant);
    const order = await createOrder(account, { lines: EXTREME_LINES }, restaurant);
    const cart = { ...THAI_CART, restaurant, lines: EXTREME_LINES };

    await launchApp(page, '/', { account, cart, coordinates });
    await captureState('discover', 'Order again');
    await scrollContent(page, 2000);
    await captureState('restaurant-card', '0.4 mi');
    for (const [screenName, path, expectedText] of [
      ['orders', '/orders', 'Past orders'],
      ['account', '/account', 'by the river'],
      ['cart', '/cart', 'Add more items'],
      ['order-status', `/order/${order.id}`, 'Subtotal'],
      ['help', '/help', 'Change order'],
      ['restaurant', `/restaurant/${restaurant.id}`, EXTREME_ITEM.name],
    ] as const) {
      await openLink(page, path);
      await captureState(screenName, expectedText);
    }
    await scrollContent(page, 2000);
    await captureState('menu', EXTREME_ITEM.name);
    await pressButton(page, new RegExp(`^Add ${EXTREME_ITEM.name}`));
    await captureState('item', 'Accompaniments');
    await pressButton(page, 'Close');
    await pressButton(page, /^Checkout/);
    await captureState('checkout', 'Pickup time');
  },
};
