import { calculateDistanceMi } from '@/domain/distance';

import { searchLocations } from './search-locations';
import { getZipTable } from './zip-table';

const searchCities = (query: string) =>
  searchLocations(query).map(({ city, state }) => `${city}, ${state}`);

test.each([
  '97201',
  ' 97201 ',
  '97201-1234',
  '97201 – 1234',
  '972011234',
  '９７２０１',
  'OR 97201',
  '97201, USA',
  '97201 Portland',
  'Portland OR97201',
  '12345 SW Main St, Portland, OR 97201, USA',
  '12345 SW Main St\nPortland, OR 97201\nUnited States',
  '1 SW Main St, Portland, OR 97201, Apt 10001',
])('resolves %j to ZIP 97201', (query) => {
  expect(searchLocations(query)).toEqual([
    { city: 'Portland', state: 'OR', zip: '97201', lat: 45.5086, lng: -122.6883 },
  ]);
});

test.each([
  ['Portland, OR', 'Portland, OR'],
  ['portland oregon', 'Portland, OR'],
  ['PORTLAND, ORE.', 'Portland, OR'],
  ['Portland, Multnomah County, Oregon, United States', 'Portland, OR'],
  ['02134', 'Allston, MA'],
  ['St. Louis, MO', 'Saint Louis, MO'],
  ['Saint Louis MO', 'Saint Louis, MO'],
  ['Sault Ste. Marie, MI', 'Sault Sainte Marie, MI'],
  ['Ft. Worth', 'Fort Worth, TX'],
  ['Española, NM', 'Espanola, NM'],
  ['Honolulu, Hawai‘i', 'Honolulu, HI'],
  ["O'Fallon, IL", 'O’Fallon, IL'],
  ['mcallen tx', 'McAllen, TX'],
  ['Winston Salem, N.C.', 'Winston-Salem, NC'],
  ['Washington, D.C.', 'Washington, DC'],
  ['Charleston West Virginia', 'Charleston, WV'],
  ['NYC', 'New York, NY'],
  ['West New York', 'West New York, NJ'],
  ['350 Fifth Ave, New York', 'New York, NY'],
  ['100 Broadway West, Chester, PA', 'Chester, PA'],
  ['1 Main St Apt 4B Salem Mass.', 'Salem, MA'],
  ['San Juan, Puerto Rico', 'San Juan, PR'],
  ['96910', 'Hagåtña, GU'],
])('resolves %j to %s', (query, expectedCity) => {
  expect(searchCities(query)).toEqual([expectedCity]);
});

test.each([
  '12345 Research Blvd, Austin, TX',
  '12345 research blvd austin texas',
  '12345, Research Blvd, Austin, TX',
  'PO Box 12345, Austin, TX',
  '100 Congress Ave #12345, Austin, TX',
])('does not read the five digits of %j as a ZIP', (query) => {
  expect(searchCities(query)).toEqual(['Austin, TX']);
});

test.each([
  '00000',
  'asdf',
  '',
  '9720',
  '🍕',
  'constructor',
  'Asdf, Oregon',
  '12345 SW Main St',
  '12345 Main Street',
  '350 Court Street',
])('finds no match for %j', (query) => {
  expect(searchLocations(query)).toEqual([]);
});

test('lists the cities that share a name, largest first', () => {
  expect(searchCities('Portland').slice(0, 2)).toEqual(['Portland, OR', 'Portland, ME']);
});

test('lists the largest cities of a state', () => {
  expect(searchCities('Texas')[0]).toBe('Houston, TX');
});

test('returns both locations when the ZIP contradicts the city', () => {
  expect(searchCities('Portland, OR 10001')).toEqual(['Portland, OR', 'New York, NY']);
});

test('locates 99505 at its Census coordinates, near Anchorage', () => {
  const [distanceMi] = searchLocations('99505').map((match) =>
    calculateDistanceMi(match, { lat: 61.2181, lng: -149.9003 }),
  );

  expect(distanceMi).toBeLessThan(15);
});

test('resolves every ZIP in the table to itself', () => {
  const zips = [...getZipTable().entriesByZip.keys()];

  expect(zips.length).toBeGreaterThan(41_000);
  expect(zips.filter((zip) => searchLocations(zip)[0]?.zip !== zip)).toEqual([]);
});
