import { addSeconds } from 'date-fns/addSeconds';

import { addCard } from '@/functions/src/cards/card-handlers';
import { createPaymentGateway } from '@/functions/src/payments/payment-gateway';
import { requestSignInCode } from '@/functions/src/sign-in/request-sign-in-code';
import { verifySignInCode } from '@/functions/src/sign-in/verify-sign-in-code';
import { startFakeGateway } from '@/test/fakes/fake-gateway';
import { APPROVED_CARD_NUMBER } from '@/test/fakes/test-cards';
import { buildCallerRequest } from '@/test/support/accounts';
import { createFunctionContext } from '@/test/support/function-context';

export const EMAIL = 'ana@example.com';

export interface Guess {
  email: string;
  challengeId: string;
  code: string;
}

/** Returns a function context with its own gateway, and shortcuts to the account handlers. */
export async function createAccountContext() {
  const gateway = await startFakeGateway();
  const context = createFunctionContext(createPaymentGateway({ ...gateway, timeoutMs: 20_000 }));
  const { dependencies, sentEmails } = context;

  function requestCode(email = EMAIL, forwardedFor = '203.0.113.7') {
    const rawRequest = { headers: { 'x-forwarded-for': forwardedFor } };
    return requestSignInCode(dependencies, { data: { email }, rawRequest });
  }

  /** Requests a code, and returns the correct guess for it. */
  async function receiveCode(email = EMAIL): Promise<Guess> {
    const result = await requestCode(email);
    const code = sentEmails.at(-1)?.text.match(/\d{6}/)?.[0];
    if (result.outcome !== 'sent' || !code) {
      throw new Error(`Expected outcome "sent" and an e-mail, received "${result.outcome}"`);
    }
    return { email, challengeId: result.challengeId, code };
  }

  function verifyCode(guess: Guess) {
    return verifySignInCode(dependencies, { data: guess });
  }

  /** Signs in by code, and returns the uid in the custom token. */
  async function signIn(email = EMAIL): Promise<string> {
    const result = await verifyCode(await receiveCode(email));
    if (result.outcome !== 'verified') {
      throw new Error(`Expected outcome "verified", received "${result.outcome}"`);
    }
    const [, payload = ''] = result.customToken.split('.');
    return JSON.parse(Buffer.from(payload, 'base64url').toString()).uid;
  }

  function createCardToken(expYear = 2099) {
    return gateway.createToken({ cardNumber: APPROVED_CARD_NUMBER, expMonth: 8, expYear });
  }

  async function saveCard(uid: string, gatewayToken = createCardToken()): Promise<string> {
    const result = await addCard(dependencies, buildCallerRequest(uid, { gatewayToken }));
    return result.paymentMethodId;
  }

  return {
    ...context,
    gateway,
    requestCode,
    receiveCode,
    verifyCode,
    signIn,
    createCardToken,
    saveCard,
    advanceClock: (seconds: number) => context.setNow(addSeconds(dependencies.getNow(), seconds)),
    close: () => Promise.all([gateway.close(), context.disconnect()]),
  };
}

export type AccountContext = Awaited<ReturnType<typeof createAccountContext>>;
