import { fireEvent, screen } from '@testing-library/react-native';

import { NativeMapView } from '@/components/adapters/native-map-view';
import type { Coordinates } from '@/domain/schemas/common';
import { saveNearbyRestaurants } from '@/services/storage/catalog-storage';
import type { DinerLocation } from '@/services/storage/location-storage';
import { buildRestaurantsAround, offsetCoordinates } from '@/test/support/location-builders';

import { pressButton, pressControl } from './support/controls';
import { createIsolatedLocation, createRestaurantNear, listCardNames } from './support/discover';
import { animateToRegion } from './support/maps-mock';
import { renderApp, setOnline } from './support/render-app';

jest.mock('react-native-maps', () => jest.requireActual('./support/maps-mock').mapsModule);

let location: DinerLocation;

beforeEach(() => {
  location = createIsolatedLocation();
});

async function renderList() {
  await createRestaurantNear(location, 1, { name: 'Basil', cuisines: ['Thai'] });
  await createRestaurantNear(location, 2, { name: 'Ember', cuisines: ['Pizza'] });
  await createRestaurantNear(location, 14, { name: 'Lotus', cuisines: ['Thai'] });
  await renderApp({ location, dependencies: { MapView: NativeMapView } });
  await screen.findByText('Lotus');
}

async function renderMap() {
  await renderList();
  await pressButton('Map');
}

function listMarkers() {
  return screen.getAllByRole('button').filter(({ props }) => props.coordinate);
}

function listMarkerLabels(): string[] {
  return listMarkers().map(({ props }) => props.accessibilityLabel);
}

function moveMap({ lat, lng }: Coordinates, spanDegrees = 0.1) {
  const region = {
    latitude: lat,
    longitude: lng,
    latitudeDelta: spanDegrees,
    longitudeDelta: spanDegrees,
  };
  fireEvent(screen.getByTestId('map'), 'regionChangeComplete', region);
}

function getLastAnimatedRegion() {
  return animateToRegion.mock.lastCall[0];
}

test('shows the same Thai restaurants as cards and as pins (acceptance check 2)', async () => {
  await renderList();

  await pressControl('checkbox', 'Thai');
  expect(listCardNames()).toEqual(['Basil', 'Lotus']);

  await pressButton('Map');
  expect(listMarkerLabels()).toEqual(['Basil', 'Lotus']);
});

test('opens a restaurant from the preview of the selected pin', async () => {
  await renderMap();

  await pressButton('Ember');
  expect(screen.getByRole('button', { name: 'Ember', selected: true })).toBeVisible();

  await pressButton(/^Ember, Pizza, 2.0 mi/);
  expect(await screen.findByRole('button', { name: 'Add Pad Thai' })).toBeVisible();
});

test('closes the preview on a press outside the pins', async () => {
  await renderMap();
  await pressButton('Ember');

  fireEvent.press(screen.getByTestId('map'));

  expect(listCardNames()).toEqual([]);
});

test('keeps the preview when Apple Maps repeats the press of a pin on the map', async () => {
  await renderMap();
  await pressButton('Ember');
  const map = screen.getByTestId('map');
  const clock = jest.spyOn(Date, 'now').mockReturnValue(Date.now());

  fireEvent(map, 'markerPress');
  fireEvent.press(map);

  clock.mockRestore();
  expect(listCardNames()).toEqual(['Ember']);
});

test('offers "Search this area" once the center has moved, and queries around it', async () => {
  const distantRestaurant = await createRestaurantNear(location, 18, { name: 'Outpost' });
  await renderMap();
  expect(screen.queryByRole('button', { name: 'Search this area' })).toBeNull();

  moveMap(distantRestaurant);
  await pressButton('Search this area');

  await screen.findByRole('button', { name: 'Outpost' });
  expect(listMarkerLabels()).toEqual(['Lotus', 'Outpost']);
});

test('returns to the location and its results on recenter', async () => {
  await renderMap();
  moveMap(offsetCoordinates(location, 18));
  await pressButton('Search this area');

  await pressButton('Recenter map');

  expect(getLastAnimatedRegion()).toMatchObject({
    latitude: location.lat,
    longitude: location.lng,
  });
  expect(listMarkerLabels().sort()).toEqual(['Basil', 'Ember', 'Lotus']);
});

test('mounts a redrawn marker after the other markers', async () => {
  await renderMap();

  await pressButton('Basil');

  expect(listMarkerLabels()).toEqual(['Ember', 'Lotus', 'Basil']);
});

test('stops redrawing a marker after its first layout', async () => {
  await renderMap();
  const marker = screen.getByRole('button', { name: 'Basil' });

  fireEvent(marker.findByProps({ collapsable: false }), 'layout');

  expect(marker).toHaveProp('tracksViewChanges', false);
});

test('clusters 1,000 results, and zooms in on a pressed cluster', async () => {
  await saveNearbyRestaurants(buildRestaurantsAround(location, 1_000));
  await setOnline(false);
  await renderApp({ location, dependencies: { MapView: NativeMapView } });
  await screen.findByText('1,000 restaurants');
  await pressButton('Map');
  moveMap(location, 0.5);

  screen
    .getAllByRole('button', { name: /Zoom in$/ })
    .slice(0, 1)
    .forEach((cluster) => fireEvent.press(cluster));

  expect(listMarkers().length).toBeLessThan(50);
  expect(getLastAnimatedRegion().latitudeDelta).toBeCloseTo(0.175);
});
