import type { Duration } from 'date-fns';
import { add } from 'date-fns/add';

import { parseSnapshot } from '@/domain/snapshot';
import type { Dependencies } from '@/functions/src/dependencies';
import type { Email } from '@/functions/src/messaging/email-sender';
import { createPushSender } from '@/functions/src/messaging/push-sender';
import type { PushMessage } from '@/functions/src/messaging/push-sender';
import { getOrderReference, storedOrderSchema } from '@/functions/src/orders/stored-order';
import { createPaymentGateway } from '@/functions/src/payments/payment-gateway';
import { startFakeGateway } from '@/test/fakes/fake-gateway';
import { APPROVED_CARD_NUMBER } from '@/test/fakes/test-cards';

import { connectAdmin } from './admin-connection';

/** A Friday, 12:00 in America/Los_Angeles. */
const DEFAULT_NOW = '2027-01-08T20:00:00Z';

const REQUEST_TIMEOUT_MS = 20_000;

export interface CardOverrides {
  cardNumber?: string;
  expYear?: number;
}

/**
 * Returns handler dependencies on a new emulator project, with their own gateway and a clock that
 * only the test moves.
 */
export async function createFunctionContext(gatewayTimeoutMs = REQUEST_TIMEOUT_MS) {
  const { firestore, auth, disconnect } = connectAdmin();
  const gateway = await startFakeGateway();
  const sentEmails: Email[] = [];
  const sentPushes: PushMessage[] = [];
  let now = new Date(DEFAULT_NOW);
  const getNow = () => now;
  const pushSender = createPushSender(firestore, getNow);

  const dependencies: Dependencies = {
    firestore,
    auth,
    getNow,
    paymentGateway: createPaymentGateway({ ...gateway, timeoutMs: gatewayTimeoutMs }),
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
    webhookTimeoutMs: REQUEST_TIMEOUT_MS,
    signInCodeSecret: 'test-sign-in-code-secret',
  };

  return {
    dependencies,
    gateway,
    sentEmails,
    sentPushes,

    setNow(time: Date | string) {
      now = new Date(time);
    },
    advanceClock(duration: Duration) {
      now = add(now, duration);
    },

    createCardToken: ({ cardNumber = APPROVED_CARD_NUMBER, expYear = 2099 }: CardOverrides = {}) =>
      gateway.createToken({ cardNumber, expMonth: 8, expYear }),

    async readOrder(orderId: string) {
      return parseSnapshot(storedOrderSchema, await getOrderReference(firestore, orderId).get());
    },

    close: () => Promise.all([gateway.close(), disconnect()]),
  };
}
