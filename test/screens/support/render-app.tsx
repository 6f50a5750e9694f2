import { cleanupAsync, render, screen, waitFor } from '@testing-library/react-native';
import { deleteApp } from 'firebase/app';
import { signInWithEmailAndPassword } from 'firebase/auth';
import { disableNetwork } from 'firebase/firestore';
import { Linking } from 'react-native';

import { Root } from '@/app/root';
import { createDevDependencies } from '@/dev/app-dependencies';
import { getPorts } from '@/dev/ports';
import { createNotificationRecorder } from '@/dev/stand-ins/notification-recorder';
import { saveLocation } from '@/services/storage/location-storage';
import type { DinerLocation } from '@/services/storage/location-storage';
import type { AppDependencies } from '@/types/dependencies';

import { emitNetworkState, getDeviceTime, isDeviceOnline } from './device';

/** In the Pacific, where Discover finds no restaurant of another test. */
const REMOTE_LOCATION: DinerLocation = { source: 'device', lat: 30, lng: -140 };

interface RenderOptions {
  /** Signed in before the first render. */
  account?: { email: string; password: string };
  /** The path of the link that opens the app, such as `cart` or `restaurant/{id}`. */
  path?: string;
  /** The saved location. With `null`, storage is left as it is: a fresh install shows the gate. */
  location?: DinerLocation | null;
  dependencies?: Partial<AppDependencies>;
}

let activeDependencies: AppDependencies | undefined;

afterEach(closeApp);

/** Starts the app against the emulators. A second call restarts it with the same device storage. */
export async function renderApp({
  account,
  path,
  location = REMOTE_LOCATION,
  dependencies: overrides,
}: RenderOptions = {}) {
  await closeApp();
  const dependencies = { ...createTestDependencies(), ...overrides };
  activeDependencies = dependencies;

  const { auth, firestore } = dependencies.connection;
  if (location) await saveLocation(location);
  if (account) await signInWithEmailAndPassword(auth, account.email, account.password);
  if (!isDeviceOnline()) await disableNetwork(firestore);
  jest.mocked(Linking.getInitialURL).mockResolvedValue(path ? `takewell://${path}` : null);

  render(<Root dependencies={dependencies} />);
  await waitFor(() => screen.getAllByText(/\S/));
  return dependencies;
}

/** Switches airplane mode, before or after `renderApp`. */
export async function setOnline(isOnline: boolean) {
  const firestore = activeDependencies?.connection.firestore;
  if (firestore && !isOnline) await disableNetwork(firestore);
  emitNetworkState(isOnline);
}

/** Ends the app as the operating system would: only device storage remains. */
export async function closeApp() {
  if (!activeDependencies) return;
  const { connection, queryClient } = activeDependencies;
  activeDependencies = undefined;
  await cleanupAsync();
  queryClient.clear();
  await deleteApp(connection.auth.app);
}

function createTestDependencies() {
  const dependencies = createDevDependencies('127.0.0.1', getPorts());

  // A finite gcTime and a retry delay start timers that keep Jest from exiting.
  const { queries, mutations } = dependencies.queryClient.getDefaultOptions();
  dependencies.queryClient.setDefaultOptions({
    queries: { ...queries, gcTime: Infinity, retryDelay: 0 },
    mutations: { ...mutations, gcTime: Infinity },
  });

  return {
    ...dependencies,
    getNow: getDeviceTime,
    googlePay: { ...dependencies.googlePay, canPay: async () => false },
    MapView: () => null,
    notifications: createNotificationRecorder(),
  };
}
