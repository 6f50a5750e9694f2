import { deleteApp } from 'firebase/app';
import { connectFirestoreEmulator } from 'firebase/firestore';

import { getPorts } from '@/dev/ports';
import { connectAdmin } from '@/test/support/admin-connection';
import { buildMenuCategory, buildRestaurant } from '@/test/support/catalog-builders';
import { writeRestaurant } from '@/test/support/catalog-writer';
import { offsetCoordinates } from '@/test/support/location-builders';

import { fetchMenu, fetchNearbyRestaurants, fetchRestaurant } from './catalog';
import { connectFirebase } from './firebase';

const BEARINGS_DEGREES = [0, 45, 90, 135, 180, 225, 270, 315];

const admin = connectAdmin();
const connection = connectFirebase({ projectId: admin.projectId, apiKey: 'demo-api-key' });
connectFirestoreEmulator(connection.firestore, '127.0.0.1', getPorts().firestore);

afterAll(() => Promise.all([admin.disconnect(), deleteApp(connection.auth.app)]));

test.each([
  ['Portland', { lat: 45.5086, lng: -122.6883 }],
  ['Anchorage', { lat: 61.2181, lng: -149.9003 }],
  ['Honolulu', { lat: 21.3069, lng: -157.8583 }],
])('includes 14.9 miles and excludes 15.1 in every direction from %s', async (_city, center) => {
  const buildRing = (distanceMi: number) =>
    BEARINGS_DEGREES.map((bearing) =>
      buildRestaurant(offsetCoordinates(center, distanceMi, bearing)),
    );
  const innerRing = buildRing(14.9);
  const restaurants = [...innerRing, ...buildRing(15.1)];
  await Promise.all(restaurants.map((restaurant) => writeRestaurant(admin.firestore, restaurant)));

  const results = await fetchNearbyRestaurants(connection, center);

  expect(results.map(({ id }) => id).sort()).toEqual(innerRing.map(({ id }) => id).sort());
});

test('skips a malformed restaurant and lists the others', async () => {
  const center = { lat: 10, lng: 10 };
  const restaurant = buildRestaurant(center);
  await writeRestaurant(admin.firestore, restaurant);
  await writeRestaurant(admin.firestore, buildRestaurant({ ...center, taxRate: 9 }));
  jest.spyOn(console, 'warn').mockImplementation();

  expect(await fetchNearbyRestaurants(connection, center)).toEqual([restaurant]);
});

test('orders the categories of a menu by their sort field', async () => {
  const restaurant = buildRestaurant({ lat: 0, lng: 0 });
  const categories = [
    buildMenuCategory({ id: 'b', sort: 0 }),
    buildMenuCategory({ id: 'a', sort: 1 }),
  ];
  await writeRestaurant(admin.firestore, restaurant, categories);

  expect(await fetchMenu(connection, restaurant.id)).toEqual(categories);
});

test.each(['unknown', 'a/b', ''])('returns null for the restaurant id %j', async (restaurantId) => {
  expect(await fetchRestaurant(connection, restaurantId)).toBeNull();
});
