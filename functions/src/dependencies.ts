import type { App } from 'firebase-admin/app';
import type { Auth } from 'firebase-admin/auth';
import type { Firestore } from 'firebase-admin/firestore';

import { createAdminClients } from './admin';
import { createEmailSender } from './messaging/email-sender';
import type { EmailSender } from './messaging/email-sender';
import { createPushSender } from './messaging/push-sender';
import type { PushSender } from './messaging/push-sender';
import { createPaymentGateway } from './payments/payment-gateway';
import type { PaymentGateway } from './payments/payment-gateway';

const REQUEST_TIMEOUT_MS = 10_000;

/** The first parameter of every handler. */
export interface Dependencies {
  firestore: Firestore;
  auth: Auth;
  getNow(): Date;
  paymentGateway: PaymentGateway;
  emailSender: EmailSender;
  pushSender: PushSender;
  /** The timeout of one request to a restaurant's webhook. */
  webhookTimeoutMs: number;
  /** The HMAC key under which sign-in codes are stored. */
  signInCodeSecret: string;
}

interface Settings {
  gatewayUrl: string;
  gatewayApiKey: string;
  smtpUrl: string;
  emailFromAddress: string;
  signInCodeSecret: string;
}

/** Returns the real clients for the services at the addresses in `settings`. */
export function createDependencies(app: App, settings: Settings): Dependencies {
  const { firestore, auth } = createAdminClients(app);
  const getNow = () => new Date();

  return {
    firestore,
    auth,
    getNow,
    paymentGateway: createPaymentGateway({
      url: settings.gatewayUrl,
      apiKey: settings.gatewayApiKey,
      timeoutMs: REQUEST_TIMEOUT_MS,
    }),
    emailSender: createEmailSender({
      smtpUrl: settings.smtpUrl,
      fromAddress: settings.emailFromAddress,
      timeoutMs: REQUEST_TIMEOUT_MS,
    }),
    pushSender: createPushSender(firestore, getNow),
    webhookTimeoutMs: REQUEST_TIMEOUT_MS,
    signInCodeSecret: settings.signInCodeSecret,
  };
}
