import '@expo/metro-runtime';
import './browser.css';

import { registerRootComponent } from 'expo';
import { browserLocalPersistence } from 'firebase/auth';
import { terminate } from 'firebase/firestore';
import { AccessibilityInfo, Dimensions, TextInput } from 'react-native';

import { Root } from '@/app/root';
import type { AppDependencies } from '@/types/dependencies';

import { createDevDependencies } from './app-dependencies';
import { BrowserMapView } from './map/browser-map-view';
import { getPorts } from './ports';
import { createNotificationRecorder } from './stand-ins/notification-recorder';

// The bottom sheet calls currentlyFocusedInput, which react-native-web names currentlyFocusedField.
Object.assign(TextInput.State, { currentlyFocusedInput: TextInput.State.currentlyFocusedField });

// react-native-web has only the variant without options.
AccessibilityInfo.announceForAccessibilityWithOptions = AccessibilityInfo.announceForAccessibility;

// react-native-web reports a fontScale of 1. The screenshots enlarge text with text-size-adjust.
Dimensions.addEventListener('change', (dimensions) => {
  const textSize = document.documentElement.style.getPropertyValue('text-size-adjust') || '100%';
  dimensions.window.fontScale = parseFloat(textSize) / 100;
});

const { hostname } = window.location;
const ports = getPorts(Number(process.env.EXPO_PUBLIC_PORT_OFFSET ?? 0));
const basemapUrl = `http://${hostname}:${ports.console}/assets/basemap.geojson`;

const dependencies: AppDependencies = {
  ...createDevDependencies(hostname, ports, browserLocalPersistence),
  MapView: (props) => <BrowserMapView {...props} basemapUrl={basemapUrl} />,
  notifications: createNotificationRecorder(),
};

// The Firestore emulator keeps serving the listeners of a closed page, and slows down with each.
window.addEventListener('pagehide', (event) => {
  if (!event.persisted) void terminate(dependencies.connection.firestore);
});

registerRootComponent(() => <Root dependencies={dependencies} />);
