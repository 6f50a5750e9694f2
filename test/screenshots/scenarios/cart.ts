import { buildLine } from '@/dev/demo/past-orders';
import { fillFields, pressButton, selectRadio } from '@/test/e2e/support/steps';
import { THAI_CART, THAI_RESTAURANT } from '@/test/screenshots/support/catalog-fixtures';
import { launchApp } from '@/test/screenshots/support/device';
import { reportOffline } from '@/test/screenshots/support/network';
import type { ScenarioTable } from '@/test/screenshots/support/scenario';

export const CART_SCENARIOS: ScenarioTable = {
  cart: async (page, captureState) => {
    await launchApp(page, '/cart', { cart: THAI_CART });
    await pressButton(page, /Pad Thai, /);
    await captureState('edit-line', 'Protein');
    await pressButton(page, 'Close');
    await captureState('default', 'Tip the team');
    await selectRadio(page, /^Other/);
    await fillFields(page, { 'Tip amount': '5.255' });
    await pressButton(page, 'Set tip');
    await captureState('custom-tip-error', 'Use at most two decimals');
    await fillFields(page, { 'Tip amount': '5' });
    await pressButton(page, 'Set tip');
    await reportOffline(page);
    await captureState('offline', 'You’re offline');
    await pressButton(page, 'Remove Pad Thai');
    await captureState('undo', 'Undo');
  },

  'cart-changed': async (page, captureState) => {
    const lines = [
      { ...buildLine(THAI_RESTAURANT, { itemName: 'Chicken Satay' }), unitCents: 900 },
      buildLine(THAI_RESTAURANT, { itemName: 'Massaman Curry' }),
      buildLine(THAI_RESTAURANT, { itemName: 'Green Curry', optionNames: ['Crispy duck'] }),
    ];
    await launchApp(page, '/cart', { cart: { ...THAI_CART, lines } });
    await captureState('default', 'to check out');
  },
};
