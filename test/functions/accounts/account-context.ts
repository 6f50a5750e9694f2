import { addCard } from '@/functions/src/cards/card-handlers';
import { requestSignInCode } from '@/functions/src/sign-in/request-sign-in-code';
import { verifySignInCode } from '@/functions/src/sign-in/verify-sign-in-code';
import { buildCallerRequest } from '@/test/support/accounts';
import { createFunctionContext } from '@/test/support/function-context';

export const EMAIL = 'ana@example.com';

export interface Guess {
  email: string;
  challengeId: string;
  code: string;
}

/** Returns a function context with shortcuts to the account handlers. */
export async function createAccountContext() {
  const context = await createFunctionContext();
  const { dependencies, sentEmails, createCardToken } = context;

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

  async function saveCard(uid: string, gatewayToken = createCardToken()): Promise<string> {
    const result = await addCard(dependencies, buildCallerRequest(uid, { gatewayToken }));
    return result.paymentMethodId;
  }

  return { ...context, requestCode, receiveCode, verifyCode, signIn, saveCard };
}

export type AccountContext = Awaited<ReturnType<typeof createAccountContext>>;
