import type { DeleteAccountResult } from '@/domain/account';
import { fillFields, pressButton } from '@/test/e2e/support/steps';
import { APPROVED_CARD_NUMBER } from '@/test/fakes/test-cards';
import { launchApp } from '@/test/screenshots/support/device';
import { DEVICE_TIME } from '@/test/screenshots/support/device-time';
import {
  createAddress,
  createDiner,
  createDinerWithCards,
} from '@/test/screenshots/support/diner-fixtures';
import {
  FIRESTORE_REQUESTS,
  reportOffline,
  stallRequests,
  stubFunction,
} from '@/test/screenshots/support/network';
import { waitForContent } from '@/test/screenshots/support/scenario';
import type { ScenarioTable } from '@/test/screenshots/support/scenario';

export const ACCOUNT_SCENARIOS: ScenarioTable = {
  account: async (page, captureState) => {
    const account = await createDinerWithCards();
    await createAddress(account);
    await launchApp(page, '/account', { account });
    await waitForContent(page, 'Home');
    await captureState('default', 'Mastercard');
    await pressButton(page, 'Edit profile');
    await captureState('profile-sheet', 'Save profile');
    await pressButton(page, 'Close');
    await pressButton(page, /^Mastercard/);
    await captureState('card-sheet', 'Make default');
    await pressButton(page, 'Remove card');
    await captureState('remove-card', 'Remove this card?');
    await pressButton(page, 'Keep card');
    await pressButton(page, 'Sign out');
    await captureState('sign-out', 'Sign out?');
    await pressButton(page, 'Stay signed in');
    await pressButton(page, 'Change password');
    await captureState('password', 'Choose a password');
    await pressButton(page, 'Back');
    await reportOffline(page);
    await captureState('offline', 'You’re offline');
  },

  'password-old-session': async (page, captureState) => {
    await launchApp(page, '/account', { account: await createDiner() });
    await page.route(/accounts:update/, (route) =>
      route.fulfill({
        status: 400,
        json: { error: { message: 'CREDENTIAL_TOO_OLD_LOGIN_AGAIN' } },
      }),
    );
    await pressButton(page, 'Change password');
    await fillFields(page, { 'New password': 'a-new-password' });
    await pressButton(page, 'Save password');
    await captureState('confirm', 'Confirm it’s you');
  },

  'add-card': async (page, captureState) => {
    await launchApp(page, '/account', { account: await createDiner() });
    await captureState('account-empty', 'No saved addresses');
    await pressButton(page, 'Add card');
    await captureState('default', 'Save card');
    await fillFields(page, { 'Card number': '4242424242424241', 'Expiry date': '01/20' });
    await pressButton(page, 'Save card');
    await captureState('invalid', 'expired');

    const failSave = await stallRequests(page, '**/tokens');
    await fillFields(page, {
      'Card number': APPROVED_CARD_NUMBER,
      'Expiry date': `08/${DEVICE_TIME.getFullYear() + 2}`,
      'Security code': '123',
    });
    await pressButton(page, 'Save card');
    await captureState('submitting', 'Save card');
    await failSave();
    await captureState('error', 'couldn’t');
    await pressButton(page, 'Close');
    await captureState('discard', 'Discard your changes?');
  },

  address: async (page, captureState) => {
    const account = await createDiner();
    await createAddress(account);
    await launchApp(page, '/account', { account });
    await pressButton(page, /^Home/);
    await captureState('edit', 'Portland, OR');
    await pressButton(page, 'Delete address');
    await captureState('delete', 'Delete this address?');
    await pressButton(page, 'Keep address');
    await pressButton(page, 'Close');

    await pressButton(page, 'Add address');
    await captureState('add', 'Add an address');
    await fillFields(page, { 'ZIP code': '00000', Phone: '5550142' });
    await pressButton(page, 'Save address');
    await captureState('invalid', 'Address not found');
    const failSave = await stallRequests(page, FIRESTORE_REQUESTS);
    await fillFields(page, {
      'Street address': '910 SW Park Ave',
      'ZIP code': '97201',
      Phone: '5035550142',
    });
    await pressButton(page, 'Save address');
    await captureState('submitting', 'Save address');
    await failSave();
    await captureState('error', 'We couldn’t save this address');
    await reportOffline(page);
    await captureState('offline', 'Reconnect to save this address');
  },

  privacy: async (page, captureState) => {
    const refusal: DeleteAccountResult = { outcome: 'rejected', reason: 'order_in_progress' };
    await stubFunction(page, 'deleteAccount', refusal);
    await launchApp(page, '/privacy', { account: await createDiner() });
    await captureState('default', 'Delete account');
    await pressButton(page, /^Delete account/);
    await captureState('delete-account', 'Delete your account?');
    await pressButton(page, 'Delete my account');
    await captureState('deletion-refused', 'You have an order in progress');
  },
};
