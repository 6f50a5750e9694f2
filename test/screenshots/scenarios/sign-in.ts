import type { RequestSignInCodeResult, VerifySignInCodeResult } from '@/domain/schemas/sign-in';
import { fillFields, pressButton } from '@/test/e2e/support/steps';
import { THAI_CART } from '@/test/screenshots/support/catalog-fixtures';
import { launchApp, openLink } from '@/test/screenshots/support/device';
import { createDiner } from '@/test/screenshots/support/diner-fixtures';
import {
  getFunctionPattern,
  reportOffline,
  stallRequests,
  stubFunction,
} from '@/test/screenshots/support/network';
import type { ScenarioTable } from '@/test/screenshots/support/scenario';

const CODE_SENT_RESULT: RequestSignInCodeResult = {
  outcome: 'sent',
  challengeId: 'challenge-1',
  resendAfterSeconds: 30,
};
const WRONG_CODE_RESULT: VerifySignInCodeResult = { outcome: 'wrong_code', remainingGuessCount: 4 };
const LOCKED_RESULT: VerifySignInCodeResult = { outcome: 'locked', retryAfterSeconds: 900 };

export const SIGN_IN_SCENARIOS: ScenarioTable = {
  guest: async (page, captureState) => {
    await launchApp(page, '/cart');
    await captureState('cart-empty', 'Your cart is empty');
    await openLink(page, '/orders');
    await captureState('orders', 'Sign in to see your orders');
    await openLink(page, '/account');
    await captureState('account', 'Welcome to Takewell');
    await pressButton(page, 'Help');
    await captureState('help', 'Sign in to find it');
  },

  'sign-in': async (page, captureState) => {
    await launchApp(page, '/account');
    await pressButton(page, 'Sign in or sign up');
    await captureState('default', 'Use a password instead');
    await fillFields(page, { 'E-mail': 'sam.example.com' });
    await pressButton(page, 'Continue');
    await page.getByRole('alert').waitFor();
    await captureState('invalid-email', 'Continue');

    const failRequest = await stallRequests(page, getFunctionPattern('requestSignInCode'));
    await fillFields(page, { 'E-mail': 'sam.rivera@example.com' });
    await pressButton(page, 'Continue');
    await captureState('submitting', 'Continue');
    await failRequest();
    await captureState('error', 'That didn’t go through');

    await stubFunction(page, 'requestSignInCode', CODE_SENT_RESULT);
    await pressButton(page, 'Continue');
    await fillFields(page, { '6-digit code': '409' });
    await captureState('code', 'Check your e-mail');
    await stubFunction(page, 'verifySignInCode', WRONG_CODE_RESULT);
    await fillFields(page, { '6-digit code': '409111' });
    await captureState('wrong-code', 'That code isn’t right');
    await stubFunction(page, 'verifySignInCode', LOCKED_RESULT);
    await fillFields(page, { '6-digit code': '409222' });
    await captureState('locked', 'Too many wrong codes');

    await pressButton(page, 'Use a password instead');
    await fillFields(page, { Password: 'wrong-password' });
    await pressButton(page, 'Sign in');
    await captureState('wrong-password', 'don’t match');
    await pressButton(page, 'Forgot password?');
    await reportOffline(page);
    await captureState('reset-offline', 'You’re offline');
  },

  'sign-up': async (page, captureState) => {
    await launchApp(page, '/cart', { account: await createDiner(''), cart: THAI_CART });
    await pressButton(page, /^Checkout/);
    await captureState('name', 'What’s your name?');
  },
};
