import { addHours } from 'date-fns/addHours';

import { selectNearbyRestaurants } from '@/domain/nearby';
import { findZip } from '@/functions/src/geocoding/zip-table';
import { parseCatalog } from '@/scripts/catalog/parse-catalog';
import { describeOpenStatus } from '@/utils/format-open-status';

import { buildDemoRestaurants } from './demo-catalog';
import { findByName } from './find-by-name';
import { DEMO_PHOTOS, getPhotoUrl } from './photos';

const CONSOLE_URL = 'http://127.0.0.1:4000';
/** A Sunday, 00:29 in Portland. */
const START_TIME = new Date('2027-01-10T08:29:00Z');

const restaurants = buildDemoRestaurants(CONSOLE_URL, START_TIME);

function listRestaurantsNear(zip: string, now = START_TIME) {
  const center = findZip(zip);
  if (!center) throw new Error(`ZIP ${zip} is not in the table`);
  return selectNearbyRestaurants(buildDemoRestaurants(CONSOLE_URL, now), center);
}

test('passes the validation of the operator import', () => {
  expect(parseCatalog({ restaurants }).restaurants).toHaveLength(restaurants.length);
});

test.each([
  ['97201', 18],
  ['10001', 4],
  ['78701', 3],
  ['96813', 3],
])('ZIP %s has %i restaurants in range', (zip, restaurantCount) => {
  expect(listRestaurantsNear(zip)).toHaveLength(restaurantCount);
});

test('uses every photo for a dish', () => {
  const items = restaurants.flatMap(({ menu }) => menu.flatMap((category) => category.items));

  expect(new Set(items.map((item) => item.photoUrl))).toEqual(
    new Set(DEMO_PHOTOS.map(({ name }) => getPhotoUrl(CONSOLE_URL, name))),
  );
});

test('Basil & Lime is nearest to 97201, with 9% tax, curbside and no delivery', () => {
  expect(listRestaurantsNear('97201')[0]).toMatchObject({
    name: 'Basil & Lime',
    taxRate: 0.09,
    curbside: true,
    delivery: false,
  });
});

test.each([
  ['Chicken Satay', { priceCents: 1000, optionGroups: [] }],
  ['Green Curry', { optionGroups: [{ minPick: 1, maxPick: 1 }] }],
  ['Massaman Curry', { available: false }],
])('Basil & Lime lists %s with %j', (itemName, expectedFields) => {
  const items = findByName(restaurants, 'Basil & Lime').menu.flatMap((category) => category.items);

  expect(findByName(items, itemName)).toMatchObject(expectedFields);
});

describe.each([...Array(24).keys()])('at %i:29 in Portland', (hour) => {
  const now = addHours(START_TIME, hour);
  const statuses = listRestaurantsNear('97201', now).map((restaurant) => ({
    name: restaurant.name,
    ...describeOpenStatus(restaurant, now),
  }));

  test('most restaurants are open', () => {
    expect(statuses.filter(({ isOpen }) => isOpen).length).toBeGreaterThanOrEqual(15);
  });

  test('each ordering state has its restaurant', () => {
    const orderingByName = Object.fromEntries(
      statuses.map(({ name, ordering }) => [name, ordering]),
    );

    expect(orderingByName).toMatchObject({
      'Basil & Lime': 'asap',
      'Ember Street Pizza': 'asap',
      'Trattoria Nocciola': 'later_today',
      'Taverna Meltemi': 'none',
    });
  });
});
