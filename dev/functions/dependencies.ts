import { initializeApp } from 'firebase-admin/app';

import { createConsoleClient } from '@/dev/console/console-client';
import { DEV_PROJECT_ID } from '@/dev/ports';
import type { Ports } from '@/dev/ports';
import { getUrls, LOOPBACK_HOST } from '@/dev/urls';
import { createDependencies } from '@/functions/src/dependencies';
import type { Dependencies } from '@/functions/src/dependencies';
import { FAKE_GATEWAY_API_KEY } from '@/test/fakes/fake-gateway';

import { createRecordingPushSender } from './recording-push-sender';

/** Returns the production clients, connected to the emulators and stand-ins on `ports`. */
export function createDevFunctionDependencies(ports: Ports): Dependencies {
  const urls = getUrls(ports);
  // Without serviceAccountId, the Admin SDK requests it from the cloud metadata server.
  const app = initializeApp({
    projectId: DEV_PROJECT_ID,
    serviceAccountId: `dev@${DEV_PROJECT_ID}.iam.gserviceaccount.com`,
  });
  const dependencies = createDependencies(app, {
    gatewayUrl: urls.gateway,
    gatewayApiKey: FAKE_GATEWAY_API_KEY,
    smtpUrl: `smtp://${LOOPBACK_HOST}:${ports.smtp}`,
    emailFromAddress: 'orders@takewell.example',
    signInCodeSecret: 'dev-sign-in-code-secret',
  });
  const consoleClient = createConsoleClient(urls.console);

  return {
    ...dependencies,
    pushSender: createRecordingPushSender(dependencies.pushSender, consoleClient),
  };
}
