import { randomUUID } from 'node:crypto';

import { buildDemoRestaurants } from '@/dev/demo/demo-catalog';
import type { DemoRestaurant } from '@/dev/demo/demo-catalog';
import { findByName } from '@/dev/demo/find-by-name';
import { buildLine } from '@/dev/demo/past-orders';
import { MAX_LINE_QUANTITY } from '@/domain/limits';
import type { Cart } from '@/services/storage/cart-store';
import {
  buildCartLine,
  buildMenuCategory,
  buildMenuItem,
  buildMenuOption,
  buildOptionGroup,
} from '@/test/support/catalog-builders';
import { writeRestaurant } from '@/test/support/catalog-writer';
import { DEV_URLS } from '@/test/support/dev-servers';
import { createIsolatedCoordinates, offsetCoordinates } from '@/test/support/location-builders';

import { backend } from './backend';

export const DEMO_RESTAURANTS = buildDemoRestaurants(DEV_URLS.console, new Date());
export const THAI_RESTAURANT = findByName(DEMO_RESTAURANTS, 'Basil & Lime');
export const PIZZA_RESTAURANT = findByName(DEMO_RESTAURANTS, 'Ember Street Pizza');

export const THAI_CART: Cart = {
  restaurant: THAI_RESTAURANT,
  mode: 'pickup',
  tip: { kind: 'percent', percent: 15 },
  lines: [
    buildLine(THAI_RESTAURANT, {
      itemName: 'Pad Thai',
      optionNames: ['Shrimp', 'Medium', 'Extra peanuts'],
    }),
    buildLine(THAI_RESTAURANT, { itemName: 'Thai Iced Tea', qty: 2, note: 'Light ice, please' }),
  ],
};

export const DELIVERY_CART: Cart = {
  ...THAI_CART,
  restaurant: PIZZA_RESTAURANT,
  mode: 'delivery',
  lines: [buildLine(PIZZA_RESTAURANT, { itemName: 'BBQ Chicken Pizza', optionNames: ['12 inch'] })],
};

const EXTREME_OPTIONS = Array.from({ length: 40 }, (_value, index) =>
  buildMenuOption({
    name: `Slow-roasted heirloom vegetables with black garlic, no. ${index + 1}`,
    priceDeltaCents: 1250,
  }),
);

export const EXTREME_ITEM = buildMenuItem({
  name: 'Grandmother’s Twelve-Hour Braised Short Rib Banquet Platter for the Whole Family',
  description: 'Short rib, braised overnight with star anise, cassia and rock sugar. '.repeat(5),
  priceCents: 124_999,
  optionGroups: [
    buildOptionGroup({
      name: 'Accompaniments, side dishes and seasonal pickles',
      minPick: 2,
      maxPick: 40,
      options: EXTREME_OPTIONS,
    }),
  ],
});

/** Long names, 40 options, five-figure totals and no photos. */
export const EXTREME_RESTAURANT_FIELDS: Partial<DemoRestaurant> = {
  name: 'The Original Chattanooga-Szechuan Smokehouse & Neighborhood Noodle Emporium',
  cuisines: ['Chinese', 'Southern Barbecue', 'Hand-Pulled Noodles', 'Vegetarian-Friendly'],
  address: '12345 Northeast Martin Luther King Junior Boulevard, Suite 1200, Portland, OR 97211',
  photoUrl: undefined,
  delivery: true,
  deliveryRadiusMi: 12.5,
  deliveryFeeCents: 1299,
  minOrderCents: 12_500,
  prepMinutes: 120,
  menu: [
    buildMenuCategory({
      name: 'Banquet platters and family-style celebrations',
      items: [EXTREME_ITEM, buildMenuItem()],
    }),
  ],
};

export const EXTREME_LINES = [
  buildCartLine(EXTREME_ITEM, {
    optionIds: EXTREME_OPTIONS.slice(0, 3).map((option) => option.id),
    qty: MAX_LINE_QUANTITY,
    note: 'Please pack every sauce separately and label each box, since two guests have allergies.',
  }),
];

/** Writes a changed copy of the Thai restaurant, far from every other, and returns a point near it. */
export async function createRestaurant(overrides: Partial<DemoRestaurant>) {
  const { menu, ...restaurant } = {
    ...THAI_RESTAURANT,
    ...createIsolatedCoordinates(),
    id: randomUUID(),
    ...overrides,
  };
  await writeRestaurant(backend.firestore, restaurant, menu);
  return { restaurant, coordinates: offsetCoordinates(restaurant, 0.4) };
}
