import NetInfo from '@react-native-community/netinfo';
import type { NetInfoState } from '@react-native-community/netinfo';
import { act } from '@testing-library/react-native';
import { AppState, BackHandler } from 'react-native';
import type { AppStateStatus } from 'react-native';

type BackListener = Parameters<typeof BackHandler.addEventListener>[1];

const networkListeners = new Set<(state: NetInfoState) => void>();
const appStateListeners = new Set<(state: AppStateStatus) => void>();
const backListeners = new Set<BackListener>();
let networkState = { isConnected: true } as NetInfoState;
let fixedNow: Date | undefined;

beforeEach(() => {
  networkState = { isConnected: true } as NetInfoState;
  fixedNow = undefined;

  jest.mocked(NetInfo.addEventListener).mockImplementation((listener) => {
    networkListeners.add(listener);
    listener(networkState);
    return () => networkListeners.delete(listener);
  });
  jest.mocked(NetInfo.refresh).mockImplementation(async () => {
    networkListeners.forEach((listener) => listener(networkState));
    return networkState;
  });
  jest.spyOn(AppState, 'addEventListener').mockImplementation((_type, listener) => {
    appStateListeners.add(listener);
    return { remove: () => appStateListeners.delete(listener) };
  });
  jest.spyOn(BackHandler, 'addEventListener').mockImplementation((_type, listener) => {
    backListeners.add(listener);
    return { remove: () => backListeners.delete(listener) };
  });
});

/** The app's clock: the real time until `setDeviceTime` is called. */
export function getDeviceTime(): Date {
  return new Date(fixedNow ?? Date.now());
}

/** Stops the app's clock at `time`. A rendered screen reads it after `returnToForeground`. */
export function setDeviceTime(time: Date | string) {
  fixedNow = new Date(time);
}

export function isDeviceOnline(): boolean {
  return networkState.isConnected === true;
}

/** Changes the network without an event, as iOS does while the app is in the background. */
export function setNetworkState(isConnected: boolean) {
  networkState = { isConnected } as NetInfoState;
}

export function emitNetworkState(isConnected: boolean) {
  setNetworkState(isConnected);
  act(() => networkListeners.forEach((listener) => listener(networkState)));
}

export function returnToForeground() {
  for (const state of ['background', 'active'] as const) {
    act(() => appStateListeners.forEach((listener) => listener(state)));
  }
}

/** Presses Android's back button, which calls the newest listener first. */
export function pressHardwareBack() {
  const event = { type: 'hardwareBackPress', timeStamp: Date.now() };
  act(() => void [...backListeners].reverse().some((listener) => listener(event)));
}
