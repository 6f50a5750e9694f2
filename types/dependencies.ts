import type { QueryClient } from '@tanstack/react-query';
import type { ComponentType } from 'react';

import type { CardTokenizer } from '@/services/card-tokenizer';
import type { AppConfig } from '@/services/config';
import type { FirebaseConnection } from '@/services/firebase';

import type { DeviceNotifications } from './device-notifications';
import type { GooglePay } from './google-pay';
import type { MapViewProps } from './map-view';

/** The services and adapters that an entry point passes to the root. */
export interface AppDependencies {
  config: AppConfig;
  connection: FirebaseConnection;
  queryClient: QueryClient;
  getNow(): Date;
  cardTokenizer: CardTokenizer;
  googlePay: GooglePay;
  MapView: ComponentType<MapViewProps>;
  notifications: DeviceNotifications;
  /** How long to wait for a position fix before offering manual entry. */
  positionTimeoutMs: number;
}
