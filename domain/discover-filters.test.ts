import { buildDailyHours, buildRestaurant } from '@/test/support/catalog-builders';

import {
  buildResults,
  EMPTY_FILTERS,
  filterResults,
  includeSelectedCuisines,
  listCuisines,
} from './discover-filters';
import type { DiscoverFilters } from './discover-filters';

const NOON = new Date('2027-01-08T12:00:00-08:00');
const ORIGIN = { lat: 45.5, lng: -122.68 };
const RESTAURANTS = [
  buildRestaurant({ name: 'Taquería Sol', cuisines: ['Mexican'], lat: 45.53 }),
  buildRestaurant({ name: 'Basil', cuisines: ['Thai', 'Noodles'], lat: 45.51 }),
  buildRestaurant({ name: 'Sal’s Slices', cuisines: ['Pizza'], lat: 45.52 }),
  buildRestaurant({
    name: 'Night Market',
    cuisines: ['thai'],
    lat: 45.54,
    hours: buildDailyHours('17:00', '23:00'),
  }),
];

test.each<[Partial<DiscoverFilters>, string[]]>([
  [{}, ['Basil', 'Sal’s Slices', 'Taquería Sol', 'Night Market']],
  [{ cuisines: ['Thai'] }, ['Basil', 'Night Market']],
  [{ cuisines: ['Pizza', 'Noodles'] }, ['Basil', 'Sal’s Slices']],
  [{ cuisines: ['Thai'], isOpenNow: true }, ['Basil']],
  [{ searchText: ' TAQUERIA ' }, ['Taquería Sol']],
  [{ searchText: "sal's" }, ['Sal’s Slices']],
  [{ searchText: 'basil', cuisines: ['Pizza'] }, []],
])('filters by %j, nearest first', (filters, expectedNames) => {
  const results = filterResults(buildResults(RESTAURANTS, ORIGIN, NOON), {
    ...EMPTY_FILTERS,
    ...filters,
  });

  expect(results.map(({ restaurant }) => restaurant.name)).toEqual(expectedNames);
});

test('lists each cuisine once, most frequent first', () => {
  expect(listCuisines(RESTAURANTS)).toEqual(['Thai', 'Mexican', 'Noodles', 'Pizza']);
});

test('keeps a selected cuisine that the results lack', () => {
  expect(includeSelectedCuisines(['Pizza', 'thai'], ['Thai', 'Greek'])).toEqual([
    'Greek',
    'Pizza',
    'Thai',
  ]);
});
