import { initializeApp } from 'firebase-admin/app';
import { onInit } from 'firebase-functions/core';
import { setGlobalOptions } from 'firebase-functions/options';
import { z } from 'zod';

import { parseEnvironment } from '@/domain/environment';

import { createFunctions } from './create-functions';
import { createDependencies } from './dependencies';
import type { Dependencies } from './dependencies';

const environmentSchema = z.object({
  GATEWAY_URL: z.url(),
  GATEWAY_API_KEY: z.string().min(1),
  SMTP_URL: z.url(),
  EMAIL_FROM_ADDRESS: z.email(),
  SIGN_IN_CODE_SECRET: z.string().min(32),
});

setGlobalOptions({ secrets: ['GATEWAY_API_KEY', 'SMTP_URL', 'SIGN_IN_CODE_SECRET'] });

// Deployment loads this module without the environment, so it is parsed when an instance starts.
let dependencies: Dependencies;
onInit(() => {
  const environment = parseEnvironment(environmentSchema, process.env);
  dependencies = createDependencies(initializeApp(), {
    gatewayUrl: environment.GATEWAY_URL,
    gatewayApiKey: environment.GATEWAY_API_KEY,
    smtpUrl: environment.SMTP_URL,
    emailFromAddress: environment.EMAIL_FROM_ADDRESS,
    signInCodeSecret: environment.SIGN_IN_CODE_SECRET,
  });
});

export = createFunctions(() => dependencies);
