import { buildRestaurant } from '@/test/support/catalog-builders';
import { buildRestaurantsAround, offsetCoordinates } from '@/test/support/location-builders';

import { buildMarkers, getNextSelectedId } from './map-markers';
import { fitRegion, isInRegion } from './map-region';

const CENTER = { lat: 45.5, lng: -122.68 };
const DENSE_RESTAURANTS = buildRestaurantsAround(CENTER, 1_000);

const buildRegion = (spanDegrees: number) => ({
  ...CENTER,
  latDelta: spanDegrees,
  lngDelta: spanDegrees,
});

test('gives each of a few restaurants a pin, inside the region or not', () => {
  const restaurants = buildRestaurantsAround(CENTER, 20);

  const markers = buildMarkers(restaurants, buildRegion(0.01), undefined);

  expect(markers.map(({ id }) => id)).toEqual(restaurants.map(({ id }) => id));
});

test.each([0.02, 0.05, 0.09, 0.18, 0.37, 2])(
  'draws at most 100 markers for 1,000 restaurants in a region of %d degrees',
  (spanDegrees) => {
    const markers = buildMarkers(DENSE_RESTAURANTS, buildRegion(spanDegrees), undefined);

    expect(markers.length).toBeLessThanOrEqual(100);
  },
);

test('counts every restaurant in exactly one marker', () => {
  const markers = buildMarkers(DENSE_RESTAURANTS, buildRegion(1), undefined);

  expect(markers.reduce((sum, { restaurantCount }) => sum + restaurantCount, 0)).toBe(1_000);
});

test('keeps the selected restaurant out of a cluster', () => {
  const markers = buildMarkers(DENSE_RESTAURANTS, buildRegion(1), DENSE_RESTAURANTS[5]?.id);

  expect(markers.filter(({ isSelected }) => isSelected)).toMatchObject([{ label: 'Kitchen 5' }]);
});

test('selects the next restaurant at the same address when the selected pin is pressed', () => {
  const restaurants = [buildRestaurant({ id: 'first' }), buildRestaurant({ id: 'second' })];
  const selectedPins = buildMarkers(restaurants, buildRegion(1), 'second').filter(
    (pin) => pin.isSelected,
  );

  expect(selectedPins.map((pin) => getNextSelectedId(restaurants, pin))).toEqual(['first']);
});

test('fits a region to restaurants at the edge of the range', () => {
  const points = [0, 90, 225].map((bearing) => offsetCoordinates(CENTER, 14.9, bearing));

  const region = fitRegion(CENTER, points);

  expect(points.filter((point) => isInRegion(point, region))).toEqual(points);
});
