import type { CatalogInput } from '@/scripts/catalog/catalog-schema';

import { buildRestaurant } from './catalog-builders';

type RestaurantInput = CatalogInput['restaurants'][number];
type CategoryInput = RestaurantInput['menu'][number];
type ItemInput = CategoryInput['items'][number];
type OptionGroupInput = NonNullable<ItemInput['optionGroups']>[number];

// Entries of a catalog file, with fixed ids and no `available` or `acceptingOrders` flag.

export function buildOptionGroupInput(overrides: Partial<OptionGroupInput> = {}): OptionGroupInput {
  const options = [
    { id: 'chicken', name: 'Pollo' },
    { id: 'shrimp', name: 'Camarón', priceDeltaCents: 200 },
  ];
  return { id: 'filling', name: 'Filling', minPick: 1, maxPick: 1, options, ...overrides };
}

/** A menu with one category of one item. */
export function buildMenuInput(itemOverrides: Partial<ItemInput> = {}): CategoryInput[] {
  const item = {
    id: 'street-tacos',
    name: 'Street Tacos',
    priceCents: 1000,
    optionGroups: [buildOptionGroupInput()],
    ...itemOverrides,
  };
  return [{ id: 'tacos', name: 'Tacos', items: [item] }];
}

/** A category of small items with 10 options each, about 640 bytes of JSON per item. */
export function buildLargeCategoryInput(id: string, itemCount: number): CategoryInput {
  const items = Array.from({ length: itemCount }, (_, itemIndex) => {
    const itemId = `${id}-${itemIndex}`;
    const options = [...'0123456789'].map((digit) => ({ id: `${itemId}-${digit}`, name: digit }));
    const optionGroups = [buildOptionGroupInput({ id: itemId, options })];
    return { id: itemId, name: itemId, priceCents: 1000, optionGroups };
  });
  return { id, name: id, items };
}

export function buildRestaurantInput(overrides: Partial<RestaurantInput> = {}): RestaurantInput {
  const { acceptingOrders, ...fields } = buildRestaurant({ id: 'sol', name: 'Taquería Sol' });
  return { ...fields, menu: buildMenuInput(), ...overrides };
}
