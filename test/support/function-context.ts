import type { Dependencies } from '@/functions/src/dependencies';
import type { Email } from '@/functions/src/messaging/email-sender';
import { createPushSender } from '@/functions/src/messaging/push-sender';
import type { PushMessage } from '@/functions/src/messaging/push-sender';
import type { PaymentGateway } from '@/functions/src/payments/payment-gateway';

import { connectAdmin } from './admin-connection';

/** A Friday, 12:00 in America/Los_Angeles. */
const DEFAULT_NOW = '2027-01-08T20:00:00Z';

/** Returns handler dependencies on a new emulator project, with a clock that only `setNow` moves. */
export function createFunctionContext(paymentGateway: PaymentGateway) {
  const { projectId, firestore, auth, disconnect } = connectAdmin();
  const sentEmails: Email[] = [];
  const sentPushes: PushMessage[] = [];
  let now = new Date(DEFAULT_NOW);
  const getNow = () => now;
  const pushSender = createPushSender(firestore, getNow);

  const dependencies: Dependencies = {
    firestore,
    auth,
    getNow,
    paymentGateway,
    emailSender: {
      async sendEmail(email) {
        sentEmails.push(email);
      },
    },
    pushSender: {
      async sendPush(message) {
        sentPushes.push(message);
        await pushSender.sendPush(message);
      },
    },
    webhookTimeoutMs: 20_000,
    signInCodeSecret: 'test-sign-in-code-secret',
  };

  function setNow(time: Date | string) {
    now = new Date(time);
  }

  return { projectId, dependencies, sentEmails, sentPushes, setNow, disconnect };
}

export type FunctionContext = ReturnType<typeof createFunctionContext>;
