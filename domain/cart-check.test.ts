import {
  buildCartLine,
  buildMenuCategory,
  buildMenuItem,
  buildMenuOption,
  buildOptionGroup,
} from '@/test/support/catalog-builders';

import { checkCartLines } from './cart-check';
import type { MenuItem } from './schemas/menu';

const tofu = buildMenuOption();
const shrimp = buildMenuOption({ name: 'Shrimp', priceDeltaCents: 300 });
const protein = buildOptionGroup({ options: [tofu, shrimp] });
const item = buildMenuItem({ optionGroups: [protein] });
const line = buildCartLine(item, { optionIds: [shrimp.id] });

function checkAfterChange(change: Partial<MenuItem>) {
  return checkCartLines([line], [buildMenuCategory({ items: [{ ...item, ...change }] })])[0];
}

test('names a line from the current menu', () => {
  expect(checkAfterChange({ name: 'Phat Thai' })).toMatchObject({
    status: 'unchanged',
    line: { itemName: 'Phat Thai', optionNames: ['Shrimp'], unitCents: 1300 },
  });
});

test.each([900, 1100])('reports the old and new price when the item costs %i', (priceCents) => {
  expect(checkAfterChange({ priceCents })).toMatchObject({
    status: 'price_changed',
    previousUnitCents: 1300,
    line: { unitCents: priceCents + 300 },
  });
});

test('reports a sold-out item', () => {
  expect(checkAfterChange({ available: false })).toMatchObject({
    status: 'item_unavailable',
    item: { id: item.id },
  });
});

test('reports an item that is not on the menu', () => {
  expect(checkAfterChange({ id: 'other' })).toEqual({ status: 'item_unavailable', line });
});

test.each([
  ['sold-out', [tofu, { ...shrimp, available: false }]],
  ['deleted', [tofu]],
])('reports a %s option and keeps it in the line', (_name, options) => {
  expect(checkAfterChange({ optionGroups: [{ ...protein, options }] })).toMatchObject({
    status: 'invalid_options',
    unavailableOptionIds: [shrimp.id],
    line,
  });
});

test('reports a new required group', () => {
  const spiceLevel = buildOptionGroup({ name: 'Spice level' });

  expect(checkAfterChange({ optionGroups: [protein, spiceLevel] })).toMatchObject({
    status: 'invalid_options',
    unavailableOptionIds: [],
    invalidGroup: spiceLevel,
  });
});
