import type { Auth } from 'firebase-admin/auth';
import type { Firestore } from 'firebase-admin/firestore';

import type { EmailSender } from './messaging/email-sender';
import type { PushSender } from './messaging/push-sender';
import type { PaymentGateway } from './payments/payment-gateway';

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
