import AsyncStorage from '@react-native-async-storage/async-storage';

import { buildMenuCategory, buildMenuItem } from '@/test/support/catalog-builders';
import { buildRestaurantsAround, offsetCoordinates } from '@/test/support/location-builders';

import {
  readSavedMenu,
  readSavedNearbyRestaurants,
  saveMenu,
  saveNearbyRestaurants,
} from './catalog-storage';

const CENTER = { lat: 45.5, lng: -122.68 };
const ANDROID_ENTRY_LIMIT_BYTES = 2_000_000;

function buildMenuOfSize(byteCount: number) {
  return [buildMenuCategory({ items: [buildMenuItem({ description: 'x'.repeat(byteCount) })] })];
}

function saveMenus(restaurantIds: string[], byteCount: number) {
  return Promise.all(restaurantIds.map((id) => saveMenu(id, buildMenuOfSize(byteCount))));
}

async function listSavedMenuIds() {
  const keys = await AsyncStorage.getAllKeys();
  return keys.flatMap((key) => key.split('/menu/')[1] ?? []).sort();
}

beforeEach(() => jest.spyOn(console, 'warn').mockImplementation());

test('saves all of 1,000 results', async () => {
  await saveNearbyRestaurants(buildRestaurantsAround(CENTER, 1_000));

  expect(await readSavedNearbyRestaurants(CENTER)).toHaveLength(1_000);
});

test('saves the nearest of more results than one entry holds', async () => {
  await saveNearbyRestaurants(buildRestaurantsAround(CENTER, 5_000));

  const restaurants = await readSavedNearbyRestaurants(CENTER);

  expect(restaurants?.[0]?.name).toBe('Kitchen 0');
  expect(JSON.stringify(restaurants).length).toBeLessThan(ANDROID_ENTRY_LIMIT_BYTES);
});

test('has no saved results for another city', async () => {
  await saveNearbyRestaurants(buildRestaurantsAround(CENTER, 10));

  expect(await readSavedNearbyRestaurants(offsetCoordinates(CENTER, 100))).toBeUndefined();
});

test('evicts the least recently saved menu at the byte limit', async () => {
  await saveMenus(['a', 'b', 'c', 'a', 'd'], 900_000);

  expect(await listSavedMenuIds()).toEqual(['a', 'c', 'd']);
});

test('keeps at most 100 entries', async () => {
  await saveMenus(
    Array.from({ length: 110 }, (_, index) => `id-${index}`),
    10,
  );

  expect(await listSavedMenuIds()).toHaveLength(100);
});

test('skips a menu that Android could not read back, and evicts nothing for it', async () => {
  await saveMenus(['a', 'b'], 900_000);

  await saveMenus(['c'], ANDROID_ENTRY_LIMIT_BYTES);

  expect(await listSavedMenuIds()).toEqual(['a', 'b']);
});

test.each(['{"truncated', '[{"id":1}]'])('loses only the menu whose entry is %s', async (json) => {
  await saveMenus(['a', 'b'], 10);

  await AsyncStorage.setItem('takewell/v1/cache/menu/a', json);

  expect(await readSavedMenu('a')).toBeUndefined();
  expect(await readSavedMenu('b')).toHaveLength(1);
});

test('keeps the menus and the byte limit when the index is corrupt', async () => {
  await saveMenus(['a', 'b', 'c'], 900_000);
  await AsyncStorage.setItem('takewell/v1/cache-index', '{');

  await saveMenus(['d'], 900_000);

  expect(await listSavedMenuIds()).toEqual(['a', 'b', 'd']);
});

test('saves the next menu after a failed write', async () => {
  jest.mocked(AsyncStorage.setItem).mockRejectedValueOnce(new Error('database or disk is full'));

  await saveMenus(['a', 'b'], 10);

  expect(await listSavedMenuIds()).toEqual(['b']);
});
