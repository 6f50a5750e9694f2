import AsyncStorage from '@react-native-async-storage/async-storage';
import { fireEvent, screen, waitFor } from '@testing-library/react-native';
import { disableNetwork, enableNetwork } from 'firebase/firestore';
import { RefreshControl } from 'react-native';

import { readSavedMenu, saveNearbyRestaurants } from '@/services/storage/catalog-storage';
import type { DinerLocation } from '@/services/storage/location-storage';
import { buildDailyHours } from '@/test/support/catalog-builders';
import { buildRestaurantsAround } from '@/test/support/location-builders';

import { pressButton, pressControl } from './support/controls';
import { setDeviceTime } from './support/device';
import {
  createIsolatedLocation,
  createRestaurantNear,
  listCardLabels,
  listCardNames,
  submitAddress,
  typeSearchText,
} from './support/discover';
import { closeApp, renderApp, setOnline } from './support/render-app';

let location: DinerLocation;

beforeEach(() => {
  location = createIsolatedLocation();
});

function pullToRefresh() {
  fireEvent(screen.UNSAFE_getByType(RefreshControl), 'refresh');
}

/** Opens Discover with a Thai restaurant named Basil, which is always open. */
async function renderDiscover() {
  const restaurant = await createRestaurantNear(location, 1, { name: 'Basil' });
  const { connection } = await renderApp({ location });
  await screen.findByText('Basil');
  return { restaurant, firestore: connection.firestore };
}

describe('online', () => {
  async function renderDiscoverAtNoon() {
    setDeviceTime('2027-01-08T12:00:00-08:00');
    await createRestaurantNear(location, 2, {
      name: 'Dawn',
      hours: buildDailyHours('06:00', '11:00'),
    });
    await createRestaurantNear(location, 3, {
      name: 'Dusk',
      hours: buildDailyHours('17:00', '22:00'),
    });
    await renderDiscover();
    await screen.findByText('Dusk');
  }

  test('says when a closed restaurant opens, and whether it takes orders for later', async () => {
    await renderDiscoverAtNoon();

    expect(listCardLabels().slice(1)).toEqual([
      expect.stringMatching(/^Dawn, .*Closed for today, .*Opens tomorrow 6:00/),
      expect.stringMatching(/^Dusk, .*Opens .*5:00.*Order ahead for later today/),
    ]);
  });

  test('hides closed restaurants under "Open now"', async () => {
    await renderDiscoverAtNoon();

    await pressControl('checkbox', 'Open now');

    expect(listCardNames()).toEqual(['Basil']);
  });

  test('offers "Clear filters" when nothing matches', async () => {
    await renderDiscover();
    typeSearchText('pizza');

    await pressButton('Clear filters');

    expect(await screen.findByText('Basil')).toBeVisible();
  });

  test('keeps a selected chip visible at a location that has no match for it', async () => {
    await renderDiscover();
    await pressControl('checkbox', 'Thai');

    await pressButton(/^Takeout near/);
    await submitAddress('58102');

    await screen.findByText('No restaurants near you yet');
    expect(screen.getByRole('checkbox', { name: 'Thai' })).toBeChecked();
  });

  test('offers to change the location when no restaurant is in range', async () => {
    await renderApp({ location });

    await pressButton('Change location');

    expect(await screen.findByLabelText('Address or ZIP')).toBeVisible();
  });

  test('lists a new restaurant after a pull to refresh', async () => {
    await renderDiscover();
    await createRestaurantNear(location, 2, { name: 'Ember' });

    pullToRefresh();

    expect(await screen.findByText('Ember')).toBeVisible();
  });

  test('loads the results on "Try again" after a failed query', async () => {
    const { firestore } = await renderDiscover();
    await disableNetwork(firestore);
    await pressButton(/^Takeout near/);
    await submitAddress('97201');
    await screen.findByText('We couldn’t load restaurants');
    await enableNetwork(firestore);

    await pressButton('Try again');

    expect(await screen.findByRole('heading', { name: 'Near you' })).toBeVisible();
  });
});

describe('offline', () => {
  async function visitMenu() {
    const { restaurant } = await renderDiscover();
    await pressButton(/^Basil, /);
    await waitFor(async () => expect(await readSavedMenu(restaurant.id)).toBeDefined());
    return restaurant;
  }

  async function restartOffline() {
    await closeApp();
    await setOnline(false);
    await renderApp({ location });
  }

  test('shows the last results and a visited menu under the banner after a cold start', async () => {
    await visitMenu();

    await restartOffline();

    expect(await screen.findByRole('alert', { name: /You’re offline/ })).toBeVisible();
    await pressButton(/^Basil, /);
    expect(await screen.findByRole('button', { name: 'Add Pad Thai' })).toBeDisabled();
  });

  test('says that a menu never visited is not saved, and loads it on reconnection', async () => {
    await renderDiscover();
    await restartOffline();
    await pressButton(/^Basil, /);
    await screen.findByText('This menu isn’t saved');

    await setOnline(true);

    expect(await screen.findByRole('button', { name: 'Add Pad Thai' })).toBeEnabled();
  });

  test('updates the saved results on reconnection', async () => {
    await renderDiscover();
    await restartOffline();
    await createRestaurantNear(location, 2, { name: 'Ember' });

    await setOnline(true);

    expect(await screen.findByText('Ember')).toBeVisible();
    expect(screen.queryByRole('alert')).toBeNull();
  });

  test('keeps the saved results after a failed fetch', async () => {
    const { firestore } = await renderDiscover();
    await disableNetwork(firestore);
    pullToRefresh();
    await screen.findByText('We couldn’t update these results.');

    await restartOffline();

    expect(await screen.findByText('Basil')).toBeVisible();
  });

  test('loses only the menu whose entry is corrupt', async () => {
    const restaurant = await visitMenu();
    await AsyncStorage.setItem(`takewell/v1/cache/menu/${restaurant.id}`, '[{"id":');
    jest.spyOn(console, 'warn').mockImplementationOnce(() => undefined);
    await restartOffline();

    await pressButton(/^Basil, /);

    expect(await screen.findByText('This menu isn’t saved')).toBeVisible();
  });

  test('renders one screenful of rows when filtering 1,000 saved results', async () => {
    await saveNearbyRestaurants(buildRestaurantsAround(location, 1_000));
    await restartOffline();

    await pressControl('checkbox', 'Thai');
    typeSearchText('kitchen');

    expect(screen.getByText('500 restaurants')).toBeVisible();
    expect(listCardNames()).toContain('Kitchen 0');
    expect(listCardNames().length).toBeLessThan(20);
  });
});
