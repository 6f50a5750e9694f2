import AsyncStorage from '@react-native-async-storage/async-storage';
import { screen, waitFor } from '@testing-library/react-native';
import { Linking } from 'react-native';

import { createNotificationRecorder } from '@/dev/stand-ins/notification-recorder';
import { readStoredRequest, sendOrderRequest } from '@/services/order-requests';
import { getDinerQueryKey } from '@/services/query-client';
import { APPROVED_CARD_NUMBER } from '@/test/fakes/test-cards';
import { createAccount } from '@/test/support/accounts';
import type { TestAccount } from '@/test/support/accounts';
import { backend } from '@/test/support/backend';
import { buildCartLine } from '@/test/support/catalog-builders';
import { buildOrder, buildOrderRequest, writeOrder } from '@/test/support/order-builders';
import { saveTestCard } from '@/test/support/saved-cards';

import { fillFields, pressButton, pressControl } from './support/controls';
import { SATAY, storeCart, writeMenu } from './support/menu';
import { dropRequest, dropResponse, interceptCalls, restoreCalls } from './support/network';
import { renderApp } from './support/render-app';

let account: TestAccount;

beforeEach(async () => {
  account = await createAccount(backend, { phone: '+15035550100' });
});

const openAccount = () => renderApp({ account, path: 'account' });
const findGuestState = () => screen.findByRole('button', { name: 'Sign in or sign up' });
const getProfileReference = () => backend.firestore.doc(`users/${account.id}`);
const createActiveOrder = () => writeOrder(backend.firestore, buildOrder({ userId: account.id }));

async function editProfile(valuesByLabel: Record<string, string>) {
  await openAccount();
  await pressButton('Edit profile');
  await fillFields(valuesByLabel);
  await pressButton('Save profile');
}

async function signOut() {
  await pressButton('Sign out');
  await pressButton('Yes, sign out');
  await findGuestState();
}

async function requestDeletion() {
  await openAccount();
  await pressButton('Privacy and your data');
  await pressButton(/^Delete account/);
  await pressButton('Delete my account');
}

async function listDinerStorageKeys() {
  return (await AsyncStorage.getAllKeys()).filter((key) => key.includes(account.id));
}

test.each([
  ['503.555.0142', '+15035550142'],
  ['', undefined],
])('saves the name and the phone "%s"', async (phoneText, expectedPhone) => {
  await editProfile({ Name: ' Noor Haddad ', Phone: phoneText });

  expect(await screen.findByText('Noor Haddad')).toBeOnTheScreen();
  const profile = await getProfileReference().get();
  expect([profile.get('name'), profile.get('phone')]).toEqual(['Noor Haddad', expectedPhone]);
});

test('names the cause of each invalid profile field', async () => {
  await editProfile({ Name: ' ', Phone: '503555' });

  expect(await screen.findByText('Enter your name')).toBeOnTheScreen();
  expect(await screen.findByText(/^Enter all 10 digits/)).toBeOnTheScreen();
});

test('returns to an empty card list after adding and removing a card (acceptance check 9)', async () => {
  await openAccount();
  await screen.findByText('No saved cards');

  await pressButton('Add card');
  await fillFields({
    'Card number': APPROVED_CARD_NUMBER,
    'Expiry date': `08/${new Date().getFullYear() + 3}`,
    'Security code': '123',
  });
  await pressButton('Save card');
  await pressButton(/^Visa.+4242, .+, Default$/);
  await pressButton('Remove card');
  await pressButton('Remove');

  expect(await screen.findByText('No saved cards')).toBeOnTheScreen();
});

test('moves the default to the chosen card', async () => {
  await saveTestCard(backend.firestore, account.id);
  await saveTestCard(backend.firestore, account.id, { last4: '4444', isDefault: false });
  await openAccount();

  await pressButton(/4444/);
  await pressButton('Make default');

  await screen.findByText('Default card changed');
  expect(await screen.findByRole('button', { name: /, Default$/ })).toHaveAccessibleName(/4444/);
});

test('marks an expired card and does not offer it as the default', async () => {
  await saveTestCard(backend.firestore, account.id, { expYear: 2020, isDefault: false });
  await openAccount();

  await pressButton(/, Expired$/);

  await screen.findByRole('button', { name: 'Remove card' });
  expect(screen.queryByRole('button', { name: 'Make default' })).toBeNull();
});

test('removes the diner’s cached data and reminders on sign-out', async () => {
  await createActiveOrder();
  const notifications = createNotificationRecorder();
  const { queryClient } = await renderApp({
    account,
    path: 'account',
    dependencies: { notifications },
  });
  await waitFor(() => expect(notifications.reminders).toHaveLength(1));
  await waitFor(async () => expect(await listDinerStorageKeys()).not.toEqual([]));

  await signOut();

  await waitFor(async () => expect(await listDinerStorageKeys()).toEqual([]));
  expect(queryClient.getQueriesData({ queryKey: getDinerQueryKey(account.id) })).toEqual([]);
  expect(notifications.reminders).toEqual([]);
});

test('keeps the cart and an unresolved order request on sign-out', async () => {
  const restaurant = await writeMenu([SATAY]);
  const lines = [buildCartLine(SATAY)];
  await storeCart(restaurant, lines);
  const { connection } = await openAccount();
  await screen.findByText(account.name);
  interceptCalls('placeOrder', dropRequest);
  await sendOrderRequest(connection, account.id, buildOrderRequest(restaurant, { lines }));

  await signOut();

  expect(screen.getByRole('tab', { name: 'Cart, 1 item' })).toBeOnTheScreen();
  expect(await readStoredRequest(account.id)).toMatchObject({ restaurantId: restaurant.id });
});

test('opens the configured privacy policy and terms for a guest', async () => {
  const openUrl = jest.mocked(Linking.openURL).mockReset().mockResolvedValue(true);
  const { config } = await renderApp({ path: 'privacy' });

  await pressControl('link', 'Privacy policy');
  await pressControl('link', 'Terms of service');

  expect(openUrl.mock.calls).toEqual([[config.privacyUrl], [config.termsUrl]]);
});

test('deletes the account and shows the guest state', async () => {
  await requestDeletion();

  expect(await findGuestState()).toBeOnTheScreen();
  expect((await getProfileReference().get()).exists).toBe(false);
});

test('says why deletion is refused during an order', async () => {
  await createActiveOrder();

  await requestDeletion();

  expect(await screen.findByText(/^You have an order in progress/)).toBeOnTheScreen();
});

test('reports the deletion when it is retried after a lost response', async () => {
  interceptCalls('deleteAccount', dropResponse);
  await requestDeletion();
  await screen.findByText(/^We couldn’t confirm the deletion/);

  restoreCalls('deleteAccount');
  await pressButton('Delete my account');

  expect(await screen.findByText('Your account is deleted')).toBeOnTheScreen();
});

test('ends the session of an account that was deleted on another device', async () => {
  await getProfileReference().delete();

  await openAccount();

  expect(await findGuestState()).toBeOnTheScreen();
});
