import * as Linking from 'expo-linking';
import * as Location from 'expo-location';
import { Platform } from 'react-native';

import type { Coordinates } from '@/domain/schemas/common';

import { logBackgroundError } from './errors';

const LAST_POSITION_MAX_AGE_MS = 5 * 60_000;

/** `blocked` means that the system no longer shows the permission prompt. */
export type PositionFailure = 'denied' | 'blocked' | 'services_off' | 'no_fix';

type PositionResult = { status: 'located'; coordinates: Coordinates } | { status: PositionFailure };

async function getCoordinates(): Promise<Coordinates> {
  const { coords } =
    (await Location.getLastKnownPositionAsync({ maxAge: LAST_POSITION_MAX_AGE_MS })) ??
    (await Location.getCurrentPositionAsync({
      accuracy: Location.Accuracy.Balanced,
      mayShowUserSettingsDialog: false,
    }));
  return { lat: coords.latitude, lng: coords.longitude };
}

/** Resolves null on a failure or after `timeoutMs`: `getCurrentPositionAsync` has no timeout. */
function findCoordinates(timeoutMs: number): Promise<Coordinates | null> {
  return new Promise((resolve) => {
    const timer = setTimeout(() => resolve(null), timeoutMs);
    getCoordinates()
      .then(resolve, () => resolve(null))
      .finally(() => clearTimeout(timer));
  });
}

/** Prompts for the permission if necessary. `timeoutMs` starts after the prompt. */
export async function requestDevicePosition(timeoutMs: number): Promise<PositionResult> {
  try {
    // This check is first because iOS reports the permission as denied while services are off.
    if (!(await Location.hasServicesEnabledAsync())) return { status: 'services_off' };

    const { granted, canAskAgain } = await Location.requestForegroundPermissionsAsync();
    if (!granted) return { status: canAskAgain ? 'denied' : 'blocked' };
  } catch (error) {
    logBackgroundError(error);
    return { status: 'no_fix' };
  }
  const coordinates = await findCoordinates(timeoutMs);
  return coordinates ? { status: 'located', coordinates } : { status: 'no_fix' };
}

/** Never prompts. Returns null without the permission or a position. */
export async function readDevicePosition(timeoutMs: number): Promise<Coordinates | null> {
  const { granted } = await Location.getForegroundPermissionsAsync();
  return granted ? findCoordinates(timeoutMs) : null;
}

/** Opens the settings page that resolves `failure`. iOS links only to the app's own page. */
export function openLocationSettings(failure: PositionFailure): Promise<void> {
  return failure === 'services_off' && Platform.OS === 'android'
    ? Linking.sendIntent('android.settings.LOCATION_SOURCE_SETTINGS')
    : Linking.openSettings();
}
