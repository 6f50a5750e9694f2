import { cleanup, render, screen, waitFor } from '@testing-library/react-native';
import { deleteApp } from 'firebase/app';
import { signInWithEmailAndPassword } from 'firebase/auth';
import { disableNetwork, enableNetwork } from 'firebase/firestore';
import { Linking } from 'react-native';

import { Root } from '@/app/root';
import { connectEmulators, createDevConfig } from '@/dev/app-connection';
import { getPorts } from '@/dev/ports';
import { createCardTokenizer } from '@/services/card-tokenizer';
import { connectFirebase } from '@/services/firebase';
import { createQueryClient } from '@/services/query-client';
import type { AppDependencies } from '@/types/dependencies';

import { emitNetworkState, getDeviceTime, isDeviceOnline } from './device';

const HOST = '127.0.0.1';

interface RenderOptions {
  /** Signed in before the first render. */
  account?: { email: string; password: string };
  /** The path of the link that opens the app, such as `cart` or `restaurant/{id}`. */
  path?: string;
  dependencies?: Partial<AppDependencies>;
}

let activeDependencies: AppDependencies | undefined;

afterEach(closeApp);

/** Starts the app against the emulators. A second call restarts it with the same device storage. */
export async function renderApp({ account, path, dependencies: overrides }: RenderOptions = {}) {
  await closeApp();
  const dependencies = { ...createTestDependencies(), ...overrides };
  activeDependencies = dependencies;

  const { auth, firestore } = dependencies.connection;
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
  if (firestore) await (isOnline ? enableNetwork(firestore) : disableNetwork(firestore));
  emitNetworkState(isOnline);
}

/** Ends the app as the operating system would: only device storage remains. */
export async function closeApp() {
  if (!activeDependencies) return;
  const { connection, queryClient } = activeDependencies;
  activeDependencies = undefined;
  cleanup();
  queryClient.clear();
  await deleteApp(connection.auth.app);
}

function createTestDependencies(): AppDependencies {
  const ports = getPorts();
  const config = createDevConfig(HOST, ports);
  const connection = connectFirebase(config.firebase);
  connectEmulators(connection, HOST, ports);

  // A finite gcTime starts timers that keep Jest from exiting.
  const queryClient = createQueryClient();
  const { queries, mutations } = queryClient.getDefaultOptions();
  queryClient.setDefaultOptions({
    queries: { ...queries, gcTime: Infinity },
    mutations: { ...mutations, gcTime: Infinity },
  });

  return {
    config,
    connection,
    queryClient,
    getNow: getDeviceTime,
    cardTokenizer: createCardTokenizer(config.gatewayUrl),
    googlePay: { canPay: async () => false, Button: () => null },
  };
}
