import { fillFields, pressButton, selectRadio } from '@/test/e2e/support/steps';
import {
  createRestaurant,
  PIZZA_RESTAURANT,
  THAI_CART,
  THAI_RESTAURANT,
} from '@/test/screenshots/support/catalog-fixtures';
import { launchApp, openLink, scrollContent } from '@/test/screenshots/support/device';
import { reportOffline } from '@/test/screenshots/support/network';
import type { ScenarioTable } from '@/test/screenshots/support/scenario';
import { buildDailyHours } from '@/test/support/catalog-builders';
import { DEV_URLS } from '@/test/support/dev-servers';

export const RESTAURANT_SCENARIOS: ScenarioTable = {
  restaurant: async (page, captureState) => {
    await launchApp(page, `/restaurant/${THAI_RESTAURANT.id}`);
    await captureState('default', 'Add Pad Thai');
    await pressButton(page, 'Hours and info');
    await captureState('hours-sheet', 'Directions');
    await pressButton(page, 'Close');

    await pressButton(page, 'Add Pad Thai');
    await selectRadio(page, /^Shrimp/);
    await captureState('item-disabled', 'to continue');
    await selectRadio(page, 'Medium');
    await fillFields(page, { 'Special instructions': 'Sauce on the side, please' });
    await captureState('item-complete', '25/200');
    await pressButton(page, /^Add, \$/);
    await page.getByRole('dialog').waitFor({ state: 'detached' });
    await scrollContent(page, 600);
    await captureState('scrolled-with-cart', 'Cart, 1 item');

    await pressButton(page, 'Search the menu');
    await page.getByRole('searchbox').fill('curry');
    await captureState('search', 'Close search');
    await page.getByRole('searchbox').fill('fondue');
    await captureState('search-empty', 'Show all dishes');
    await pressButton(page, 'Close search');
    await reportOffline(page);
    await captureState('offline', 'You’re offline');
    await openLink(page, `/restaurant/${PIZZA_RESTAURANT.id}`);
    await captureState('offline-not-saved', 'This menu isn’t saved');
  },

  'restaurant-delivery': async (page, captureState) => {
    await launchApp(page, `/restaurant/${PIZZA_RESTAURANT.id}`, { cart: THAI_CART });
    await captureState('default', 'Add Margherita Pizza');
    await page.getByRole('tab', { name: 'Desserts' }).first().click();
    await pressButton(page, 'Add Tiramisu');
    await captureState('replace-cart', 'Replace your cart?');
    await pressButton(page, 'Replace cart');
    await captureState('below-minimum', 'to reach the $15.00 minimum');
    await openLink(page, '/restaurant/missing');
    await captureState('not-found', 'Restaurant not found');
  },

  'restaurant-closed': async (page, captureState) => {
    const { restaurant, coordinates } = await createRestaurant({
      hours: buildDailyHours('07:00', '15:00'),
      photoUrl: `${DEV_URLS.console}/assets/photos/missing.jpg`,
      menu: [],
    });
    await launchApp(page, '/', { coordinates });
    await captureState('card-without-photo', restaurant.name);
    await openLink(page, `/restaurant/${restaurant.id}`);
    await captureState('no-menu', 'No menu yet');
  },
};
