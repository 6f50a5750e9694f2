import { screen, waitFor } from '@testing-library/react-native';
import * as Location from 'expo-location';
import { Linking, Platform } from 'react-native';

import type { Coordinates } from '@/domain/schemas/common';

import { pressButton } from './support/controls';
import { returnToForeground } from './support/device';
import {
  createIsolatedLocation,
  createRestaurantNear,
  listCardLabels,
  submitAddress,
} from './support/discover';
import { dropRequest, interceptCalls } from './support/network';
import { renderApp } from './support/render-app';

jest.mock('expo-location');

const locationModule = jest.mocked(Location);

function setPermission(permission: { granted: boolean; canAskAgain: boolean }) {
  const response = permission as Location.LocationPermissionResponse;
  locationModule.requestForegroundPermissionsAsync.mockResolvedValue(response);
  locationModule.getForegroundPermissionsAsync.mockResolvedValue(response);
}

function setDevicePosition({ lat, lng }: Coordinates) {
  const position = { coords: { latitude: lat, longitude: lng } } as Location.LocationObject;
  locationModule.getCurrentPositionAsync.mockResolvedValue(position);
}

async function moveDeviceToRestaurant(name: string) {
  const location = createIsolatedLocation();
  await createRestaurantNear(location, 1, { name });
  setDevicePosition(location);
}

async function renderGateAndPress(buttonName: string, positionTimeoutMs = 30_000) {
  await renderApp({ location: null, dependencies: { positionTimeoutMs } });
  await pressButton(buttonName);
}

beforeEach(() => {
  locationModule.hasServicesEnabledAsync.mockResolvedValue(true);
  locationModule.getLastKnownPositionAsync.mockResolvedValue(null);
  setPermission({ granted: true, canAskAgain: true });
});

describe('device position', () => {
  test('lists the restaurants near the device when the permission is granted', async () => {
    await moveDeviceToRestaurant('Corner Cafe');

    await renderGateAndPress('Continue');

    expect(await screen.findByRole('button', { name: /^Corner Cafe, .*1.0 mi/ })).toBeVisible();
  });

  test('lists by distance from a ZIP when the permission is denied (acceptance check 1)', async () => {
    setPermission({ granted: false, canAskAgain: true });
    await renderGateAndPress('Continue');

    await submitAddress('97201');

    await waitFor(() => expect(listCardLabels().length).toBeGreaterThan(5));
    const distancesMi = listCardLabels().map((label) => Number(/([\d.]+) mi,/.exec(label)?.[1]));
    expect(distancesMi).toEqual([...distancesMi].sort((first, second) => first - second));
    expect(screen.getByText('Portland, OR 97201')).toBeVisible();
  });

  test('offers Settings when the permission is permanently denied', async () => {
    setPermission({ granted: false, canAskAgain: false });
    await renderGateAndPress('Continue');
    jest.mocked(Linking.openSettings).mockClear();

    await pressButton('Open Settings');

    expect(Linking.openSettings).toHaveBeenCalledTimes(1);
  });

  test('offers the location settings when location services are off', async () => {
    locationModule.hasServicesEnabledAsync.mockResolvedValue(false);
    await renderGateAndPress('Continue');
    const openSettings = Platform.OS === 'android' ? Linking.sendIntent : Linking.openSettings;
    jest.mocked(openSettings).mockClear();

    await pressButton('Open Settings');

    expect(screen.getByRole('alert', { name: /Location services are off/ })).toBeVisible();
    expect(openSettings).toHaveBeenCalledTimes(1);
  });

  test('offers a retry when no fix arrives before the timeout', async () => {
    locationModule.getCurrentPositionAsync.mockReturnValue(new Promise(() => undefined));
    await renderGateAndPress('Continue', 1);
    await screen.findByRole('alert', { name: /We couldn’t find your location/ });
    await moveDeviceToRestaurant('Corner Cafe');

    await pressButton('Use current location');

    expect(await screen.findByText('Corner Cafe')).toBeVisible();
  });

  test('follows the device when the app returns to the foreground', async () => {
    await moveDeviceToRestaurant('Home Cafe');
    await renderGateAndPress('Continue');
    await screen.findByText('Home Cafe');
    await moveDeviceToRestaurant('Office Cafe');

    returnToForeground();

    expect(await screen.findByText('Office Cafe')).toBeVisible();
  });
});

describe('typed address', () => {
  beforeEach(() => renderGateAndPress('Enter an address or ZIP'));

  test('says "Address not found" and keeps the text', async () => {
    await submitAddress('00000');

    expect(await screen.findByRole('alert', { name: 'Address not found' })).toBeVisible();
    expect(screen.getByLabelText('Address or ZIP')).toHaveDisplayValue('00000');
  });

  test('distinguishes a failed lookup from an unknown address', async () => {
    interceptCalls('geocodeAddress', dropRequest);

    await submitAddress('97201');

    expect(await screen.findByRole('alert', { name: /Check your connection/ })).toBeVisible();
  });

  test('asks which city an ambiguous name means', async () => {
    await submitAddress('Portland');

    await pressButton(/^Portland, ME/);

    expect(await screen.findByRole('button', { name: /^Takeout near Portland, ME/ })).toBeVisible();
  });

  test('remembers a location that was changed from the header', async () => {
    await submitAddress('04101');
    await pressButton(/^Takeout near/);
    await submitAddress('Fargo ND 58102');
    await screen.findByText('Fargo, ND 58102');

    await renderApp({ location: null });

    expect(await screen.findByText('Fargo, ND 58102')).toBeVisible();
  });
});
