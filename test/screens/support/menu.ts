import { screen } from '@testing-library/react-native';

import type { FulfillmentMode, NamedCartLine } from '@/domain/schemas/cart';
import type { MenuItem } from '@/domain/schemas/menu';
import type { Restaurant } from '@/domain/schemas/restaurant';
import { loadCartStore } from '@/services/storage/cart-store';
import { backend } from '@/test/support/backend';
import {
  buildMenuCategory,
  buildMenuItem,
  buildMenuOption,
  buildOptionGroup,
  buildRestaurant,
} from '@/test/support/catalog-builders';
import { writeRestaurant } from '@/test/support/catalog-writer';

import { renderApp } from './render-app';

export const TOFU = buildMenuOption({ name: 'Tofu' });
export const SHRIMP = buildMenuOption({ name: 'Shrimp', priceDeltaCents: 300 });
export const PROTEIN = buildOptionGroup({ name: 'Protein', options: [TOFU, SHRIMP] });
export const PAD_THAI = buildMenuItem({
  name: 'Pad Thai',
  priceCents: 1450,
  optionGroups: [PROTEIN],
});
export const SATAY = buildMenuItem({ name: 'Satay', description: 'With jalapeño relish.' });

/** Writes a restaurant with one category. Passing an existing restaurant replaces its items. */
export async function writeMenu(items: MenuItem[], overrides: Partial<Restaurant> = {}) {
  const restaurant = buildRestaurant({ lat: -60, lng: 0, ...overrides });
  await writeRestaurant(backend.firestore, restaurant, [buildMenuCategory({ id: 'mains', items })]);
  return restaurant;
}

/** Stores a cart for the next `renderApp`. */
export async function storeCart(
  restaurant: Restaurant,
  lines: NamedCartLine[],
  mode: FulfillmentMode = 'pickup',
) {
  (await loadCartStore()).actions.replaceCart(restaurant, lines, mode);
}

export async function readStoredCart() {
  return (await loadCartStore()).getCart();
}

export async function openRestaurant({ id }: Restaurant) {
  await renderApp({ path: `restaurant/${id}` });
  await screen.findByRole('button', { name: 'Search the menu' });
}
