import { z } from 'zod';

import { parseEnvironment } from '@/domain/environment';
import { phoneSchema } from '@/domain/schemas/common';

const textSchema = z.string().min(1);

const environmentSchema = z.object({
  TAKEWELL_FIREBASE_API_KEY: textSchema,
  TAKEWELL_FIREBASE_PROJECT_ID: textSchema,
  TAKEWELL_FIREBASE_APP_ID: textSchema,
  TAKEWELL_GATEWAY_URL: z.url(),
  TAKEWELL_GOOGLE_PAY_GATEWAY: textSchema,
  TAKEWELL_GOOGLE_PAY_GATEWAY_MERCHANT_ID: textSchema,
  TAKEWELL_SUPPORT_PHONE: phoneSchema,
  TAKEWELL_SUPPORT_EMAIL: z.email(),
  TAKEWELL_SUPPORT_HOURS: textSchema,
  TAKEWELL_PRIVACY_URL: z.url(),
  TAKEWELL_TERMS_URL: z.url(),
});

/** Returns the app's settings, or throws an error that names each missing or invalid variable. */
export function parseConfig(variables: Record<string, unknown>) {
  const environment = parseEnvironment(environmentSchema, variables);
  return {
    firebase: {
      apiKey: environment.TAKEWELL_FIREBASE_API_KEY,
      projectId: environment.TAKEWELL_FIREBASE_PROJECT_ID,
      appId: environment.TAKEWELL_FIREBASE_APP_ID,
    },
    gatewayUrl: environment.TAKEWELL_GATEWAY_URL,
    googlePay: {
      gateway: environment.TAKEWELL_GOOGLE_PAY_GATEWAY,
      gatewayMerchantId: environment.TAKEWELL_GOOGLE_PAY_GATEWAY_MERCHANT_ID,
    },
    support: {
      phone: environment.TAKEWELL_SUPPORT_PHONE,
      email: environment.TAKEWELL_SUPPORT_EMAIL,
      hours: environment.TAKEWELL_SUPPORT_HOURS,
    },
    privacyUrl: environment.TAKEWELL_PRIVACY_URL,
    termsUrl: environment.TAKEWELL_TERMS_URL,
  };
}

export type AppConfig = ReturnType<typeof parseConfig>;
