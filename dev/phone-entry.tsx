import { useReactQueryDevTools } from '@dev-plugins/react-query';
import { registerRootComponent } from 'expo';
import Constants from 'expo-constants';

import { Root } from '@/app/root';
import { NativeMapView } from '@/components/adapters/native-map-view';
import { createDeviceNotifications } from '@/services/device-notifications';

import { createDevDependencies } from './app-dependencies';
import { getPorts } from './ports';

const { hostname } = new URL(`http://${Constants.expoConfig?.hostUri}`);
const ports = getPorts(Number(process.env.EXPO_PUBLIC_PORT_OFFSET ?? 0));

const dependencies = {
  ...createDevDependencies(hostname, ports),
  MapView: NativeMapView,
  notifications: createDeviceNotifications(),
};

function PhoneApp() {
  useReactQueryDevTools(dependencies.queryClient);
  return <Root dependencies={dependencies} />;
}

registerRootComponent(PhoneApp);
