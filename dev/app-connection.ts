import { connectAuthEmulator } from 'firebase/auth';
import { connectFirestoreEmulator } from 'firebase/firestore';
import { connectFunctionsEmulator } from 'firebase/functions';

import type { AppConfig } from '@/services/config';
import type { FirebaseConnection } from '@/services/firebase';

import { DEV_PROJECT_ID } from './ports';
import type { Ports } from './ports';

export function createDevConfig(host: string, ports: Ports): AppConfig {
  return {
    firebase: { apiKey: 'demo-api-key', projectId: DEV_PROJECT_ID, appId: 'demo-app-id' },
    gatewayUrl: `http://${host}:${ports.gateway}`,
    googlePay: { gateway: 'example', gatewayMerchantId: 'exampleGatewayMerchantId' },
    support: { phone: '+15035550100', email: 'help@takewell.example', hours: '7 AM to 11 PM PT' },
    privacyUrl: 'https://takewell.example/privacy',
    termsUrl: 'https://takewell.example/terms',
  };
}

export function connectEmulators(connection: FirebaseConnection, host: string, ports: Ports): void {
  connectAuthEmulator(connection.auth, `http://${host}:${ports.auth}`, { disableWarnings: true });
  connectFirestoreEmulator(connection.firestore, host, ports.firestore);
  connectFunctionsEmulator(connection.functions, host, ports.functions);
}
