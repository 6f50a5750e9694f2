import { registerRootComponent } from 'expo';
import Constants from 'expo-constants';
import { createElement } from 'react';

import { Root } from '@/app/root';
import { createGooglePay } from '@/components/adapters/google-pay';
import { NativeMapView } from '@/components/adapters/native-map-view';
import { parseConfig } from '@/services/config';
import { createServices } from '@/services/create-services';
import { createDeviceNotifications } from '@/services/device-notifications';
import type { AppDependencies } from '@/types/dependencies';

const config = parseConfig(Constants.expoConfig?.extra?.environment ?? {});

const dependencies: AppDependencies = {
  ...createServices(config),
  googlePay: createGooglePay(config.googlePay),
  MapView: NativeMapView,
  notifications: createDeviceNotifications(),
};

registerRootComponent(() => createElement(Root, { dependencies }));
