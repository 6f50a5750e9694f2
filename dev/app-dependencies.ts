import type { Persistence } from 'firebase/auth';

import type { AppConfig } from '@/services/config';
import { createServices } from '@/services/create-services';

import { connectEmulators } from './connect-emulators';
import { DEV_PROJECT_ID } from './ports';
import type { Ports } from './ports';
import { googlePayStandIn } from './stand-ins/google-pay';

/** Returns the real services, connected to the emulators and the fake gateway on `host`. */
export function createDevDependencies(host: string, ports: Ports, persistence?: Persistence) {
  const services = createServices(createDevConfig(host, ports), persistence);
  connectEmulators(services.connection, host, ports);

  return { ...services, googlePay: googlePayStandIn };
}

function createDevConfig(host: string, ports: Ports): AppConfig {
  return {
    firebase: { apiKey: 'demo-api-key', projectId: DEV_PROJECT_ID, appId: 'demo-app-id' },
    gatewayUrl: `http://${host}:${ports.gateway}`,
    googlePay: { gateway: 'example', gatewayMerchantId: 'exampleGatewayMerchantId' },
    support: { phone: '+15035550100', email: 'help@takewell.example', hours: '7 AM to 11 PM PT' },
    privacyUrl: 'https://takewell.example/privacy',
    termsUrl: 'https://takewell.example/terms',
  };
}
