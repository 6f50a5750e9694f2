import { buildRestaurant } from '@/test/support/catalog-builders';

import { calculateDistanceMi, getBoundingBox, isWithinDeliveryRange } from './distance';

const PORTLAND = { lat: 45.5152, lng: -122.6784 };

test('Portland is 145 miles from Seattle', () => {
  expect(calculateDistanceMi(PORTLAND, { lat: 47.6062, lng: -122.3321 })).toBeCloseTo(145.4, 1);
});

test.each([
  ['Honolulu', { lat: 21.3069, lng: -157.8583 }],
  ['Portland', PORTLAND],
  ['Anchorage', { lat: 61.2181, lng: -149.9003 }],
])('each edge of the box around %s is 15 miles from its center', (_name, center) => {
  const { minLat, maxLat, minLng, maxLng } = getBoundingBox(center, 15);
  const latitudes = Array.from(
    { length: 1_001 },
    (_value, index) => minLat + ((maxLat - minLat) * index) / 1_000,
  );

  const edgeDistancesMi = [
    ...[minLat, maxLat].map((lat) => calculateDistanceMi(center, { lat, lng: center.lng })),
    ...[minLng, maxLng].map((lng) =>
      Math.min(...latitudes.map((lat) => calculateDistanceMi(center, { lat, lng }))),
    ),
  ];

  expect(edgeDistancesMi).toEqual(Array(4).fill(expect.closeTo(15, 4)));
});

test.each([
  ['crosses the antimeridian', { lat: 51.9, lng: 179.9 }],
  ['contains a pole', { lat: 89.9, lng: 0 }],
])('a box that %s spans all longitudes', (_name, center) => {
  expect(getBoundingBox(center, 15)).toMatchObject({ minLng: -180, maxLng: 180 });
});

test.each([
  [{ delivery: true, deliveryRadiusMi: 7 }, true],
  [{ delivery: true, deliveryRadiusMi: 6.8 }, false],
  [{ delivery: true }, false],
  [{ delivery: false, deliveryRadiusMi: 7 }, false],
])('with %j, delivery over 6.9 miles is %s', (overrides, expected) => {
  const restaurant = buildRestaurant({ ...PORTLAND, ...overrides });

  expect(isWithinDeliveryRange(restaurant, { ...PORTLAND, lat: PORTLAND.lat + 0.1 })).toBe(
    expected,
  );
});
