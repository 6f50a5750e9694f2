import '@expo/metro-runtime';

import { registerRootComponent } from 'expo';
import Constants from 'expo-constants';
import { browserLocalPersistence } from 'firebase/auth';
import { TextInput } from 'react-native';

import { Root } from '@/app/root';
import type { AppDependencies } from '@/types/dependencies';

import { createDevDependencies } from './app-dependencies';
import { BrowserMapView } from './map/browser-map-view';
import { getPorts } from './ports';
import { createNotificationRecorder } from './stand-ins/notification-recorder';

// The bottom sheet calls currentlyFocusedInput, which react-native-web names currentlyFocusedField.
Object.assign(TextInput.State, { currentlyFocusedInput: TextInput.State.currentlyFocusedField });

const { hostname } = window.location;
const ports = getPorts(Constants.expoConfig?.extra?.portOffset);
const basemapUrl = `http://${hostname}:${ports.console}/assets/basemap.geojson`;

const dependencies: AppDependencies = {
  ...createDevDependencies(hostname, ports, browserLocalPersistence),
  MapView: (props) => <BrowserMapView {...props} basemapUrl={basemapUrl} />,
  notifications: createNotificationRecorder(),
};

registerRootComponent(() => <Root dependencies={dependencies} />);
