import {
  buildLargeCategoryInput,
  buildMenuInput,
  buildOptionGroupInput,
  buildRestaurantInput,
} from '@/test/support/catalog-input-builders';

import { parseCatalog } from './parse-catalog';

function parseRestaurant(overrides: object) {
  const restaurants = [{ ...buildRestaurantInput(), ...overrides }];
  return parseCatalog({ restaurants }).restaurants[0];
}

function buildDiscountMenu(maxPick: number) {
  const options = [
    { id: 'no-meat', name: 'No meat', priceDeltaCents: -600 },
    { id: 'half', name: 'Half portion', priceDeltaCents: -500 },
  ];
  return buildMenuInput({
    optionGroups: [buildOptionGroupInput({ minPick: 0, maxPick, options })],
  });
}

test('names the restaurant, field and value of an error', () => {
  expect(() => parseRestaurant({ taxRate: 9 })).toThrow(
    '"Taquería Sol" (id "sol"): restaurants[0].taxRate: must be a fraction below 1, such as 0.09 for 9%, received 9',
  );
});

test.each([
  [{ timezone: 'America/Portland' }, /timezone: .*received "America\/Portland"/],
  [{ timezone: 'EST' }, /timezone: .*received "EST"/],
  [{ taxRate: 0.0887501 }, /taxRate: must have at most 6 decimals/],
  [{ lat: -122.68 }, /lat: .*received -122.68/],
  [{ minOrderCents: 12.5 }, /minOrderCents: must be of type int, received 12.5/],
  [{ prepMinutes: '20' }, /prepMinutes: must be of type number, received "20"/],
  [{ hours: [{ day: 1, open: '11:00', close: '24:00' }] }, /hours\[0\].close: .*"24:00"/],
  [{ delivery: true }, /delivery: requires deliveryRadiusMi/],
  [{ deliveryFee: 399 }, /unknown field "deliveryFee"/],
  [{ id: 'a/b' }, /id: .*received "a\/b"/],
  [{ phone: '555-0142' }, /phone: .*received "555-0142"/],
  [{ photoUrl: 'C:\\photos\\sol.jpg' }, /photoUrl: must be an HTTP or HTTPS URL/],
  [{ name: 'Sol\0' }, /name: must not contain control characters/],
  [{ name: undefined }, /Unnamed \(id "sol"\).*name: is required/],
])('rejects a restaurant with %p', (overrides, expectedMessage) => {
  expect(() => parseRestaurant(overrides)).toThrow(expectedMessage);
});

test.each([
  { minPick: 2, maxPick: 1 },
  { minPick: 3, maxPick: 3 },
])('rejects a group of two options with %p', (picks) => {
  const menu = buildMenuInput({ optionGroups: [buildOptionGroupInput(picks)] });

  expect(() => parseRestaurant({ menu })).toThrow('optionGroups[0].minPick: must not exceed');
});

test('rejects options that together make a price negative', () => {
  expect(() => parseRestaurant({ menu: buildDiscountMenu(2) })).toThrow(/priceCents: .* -100/);
});

test('accepts negative options when maxPick keeps the price above zero', () => {
  expect(() => parseRestaurant({ menu: buildDiscountMenu(1) })).not.toThrow();
});

test('rejects a duplicate restaurant id', () => {
  const restaurants = [buildRestaurantInput(), buildRestaurantInput({ name: 'Luna' })];

  expect(() => parseCatalog({ restaurants })).toThrow(/"Luna".*duplicate restaurant id.*"sol"/);
});

test.each(['category', 'item', 'option group', 'option'])('rejects a duplicate %s id', (type) => {
  const menu = [...buildMenuInput(), ...buildMenuInput()];

  expect(() => parseRestaurant({ menu })).toThrow(`is a duplicate ${type} id`);
});

test('rejects a category that is too large for a document', () => {
  const menu = [buildLargeCategoryInput('mains', 2_000)];

  expect(() => parseRestaurant({ menu })).toThrow('category "mains" is too large');
});

test('rejects a menu that is too large for a commit', () => {
  const menu = [...'abcdefghij'].map((id) => buildLargeCategoryInput(id, 700));

  expect(() => parseRestaurant({ menu })).toThrow('menu: is too large for one commit');
});

test('reports the errors of every restaurant at once', () => {
  const restaurants = [
    buildRestaurantInput({ taxRate: 9 }),
    buildRestaurantInput({ id: 'luna', name: 'Luna', timezone: 'Mars/Base' }),
  ];

  expect(() => parseCatalog({ restaurants })).toThrow(/taxRate.*\n.*"Luna".*timezone/);
});

test('names the expected type when the top level is an array', () => {
  expect(() => parseCatalog([buildRestaurantInput()])).toThrow('top level: must be of type object');
});

test.each([
  { name: ' Taquería\u00a0Sol\r\n' },
  { name: 'Taquería Sol'.normalize('NFD') },
  { phone: '(503) 555-0142' },
  { photoUrl: null },
])('normalizes %p', (overrides) => {
  expect(parseRestaurant(overrides)).toEqual(parseRestaurant({}));
});
