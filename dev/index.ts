import '@expo/metro-runtime';

import { useReactQueryDevTools } from '@dev-plugins/react-query';
import { registerRootComponent } from 'expo';
import Constants from 'expo-constants';
import { browserLocalPersistence } from 'firebase/auth';
import { createElement } from 'react';
import { Platform, TextInput } from 'react-native';

import { Root } from '@/app/root';
import { createCardTokenizer } from '@/services/card-tokenizer';
import { connectFirebase } from '@/services/firebase';
import { createQueryClient } from '@/services/query-client';
import type { AppDependencies } from '@/types/dependencies';

import { connectEmulators, createDevConfig } from './app-connection';
import { getPorts } from './ports';

const isBrowser = Platform.OS === 'web';
const host = isBrowser
  ? window.location.hostname
  : new URL(`http://${Constants.expoConfig?.hostUri}`).hostname;
const ports = getPorts(Constants.expoConfig?.extra?.portOffset);
const config = createDevConfig(host, ports);
const connection = connectFirebase(
  config.firebase,
  isBrowser ? browserLocalPersistence : undefined,
);
connectEmulators(connection, host, ports);

if (isBrowser) {
  // The bottom sheet calls currentlyFocusedInput, which react-native-web names currentlyFocusedField.
  Object.assign(TextInput.State, { currentlyFocusedInput: TextInput.State.currentlyFocusedField });
}

const dependencies: AppDependencies = {
  config,
  connection,
  queryClient: createQueryClient(),
  getNow: () => new Date(),
  cardTokenizer: createCardTokenizer(config.gatewayUrl),
  googlePay: { canPay: async () => false, Button: () => null },
};

function BrowserApp() {
  return createElement(Root, { dependencies });
}

/** The dev tools need a connection to Metro, which an exported browser build does not have. */
function PhoneApp() {
  useReactQueryDevTools(dependencies.queryClient);
  return createElement(Root, { dependencies });
}

registerRootComponent(isBrowser ? BrowserApp : PhoneApp);
