import { screen } from '@testing-library/react-native';

import { createAccount } from '@/test/support/accounts';
import { backend } from '@/test/support/backend';
import { saveTestAddress } from '@/test/support/saved-addresses';

import { fillFields, pressButton } from './support/controls';
import { renderApp, setOnline } from './support/render-app';

/** Opens the sheet to edit the saved address, or to add the first one. */
async function openAddressSheet({ hasSavedAddress = false } = {}) {
  const account = await createAccount(backend);
  const profileReference = backend.firestore.doc(`users/${account.id}`);
  const addresses = profileReference.collection('addresses');
  if (hasSavedAddress) await saveTestAddress(backend.firestore, account.id);
  await renderApp({ account, path: 'account' });
  await screen.findByText(account.name);
  await pressButton(hasSavedAddress ? /^Home, / : 'Add address');

  const listAddresses = async () => (await addresses.get()).docs.map((document) => document.data());
  return { profileReference, listAddresses };
}

test('saves autofilled input with the city, state and coordinates of its ZIP', async () => {
  const { listAddresses } = await openAddressSheet();

  await fillFields({
    'Street address': '910 SW Park Ave',
    Apartment: 'Apt 4B',
    'ZIP code': '97201-1234',
    Phone: '+1 503 555 0142',
  });
  await pressButton('Save address');

  await screen.findByRole('button', { name: /^Home, 910 SW Park Ave/ });
  expect(await listAddresses()).toMatchObject([
    {
      line2: 'Apt 4B',
      city: 'Portland',
      state: 'OR',
      zip: '97201',
      phone: '+15035550142',
      lat: expect.closeTo(45.5, 1),
    },
  ]);
});

test.each([
  ['5035550142', '(503) 555-0142'],
  ['+1 503 555 0142', '+1 (503) 555-0142'],
  ['1-503-555-0142', '+1 (503) 555-0142'],
  ['\u202a+1 (503) 555\u20110142\u202c', '+1 (503) 555-0142'],
  ['+44 20 7946 0958', '+44 20 7946 0958'],
])('masks the pasted phone %j as %j', async (text, expectedValue) => {
  await openAddressSheet();

  await fillFields({ Phone: text });

  expect(screen.getByLabelText('Phone')).toHaveDisplayValue(expectedValue);
});

test('replaces an edited address and geocodes its new ZIP', async () => {
  const { listAddresses } = await openAddressSheet({ hasSavedAddress: true });

  await fillFields({ Apartment: '', 'ZIP code': '78701' });
  await pressButton('Save address');

  await screen.findByRole('button', { name: 'Home, 1500 SW 5th Ave, Austin' });
  expect(await listAddresses()).toMatchObject([{ state: 'TX', lat: expect.closeTo(30.27, 1) }]);
});

test('deletes an address after a confirmation', async () => {
  const { listAddresses } = await openAddressSheet({ hasSavedAddress: true });

  await pressButton('Delete address');
  await pressButton('Delete');

  await screen.findByText('No saved addresses');
  expect(await listAddresses()).toEqual([]);
});

test('saves nothing for a ZIP that does not exist', async () => {
  const { listAddresses } = await openAddressSheet();

  await fillFields({ 'Street address': '910 SW Park Ave', 'ZIP code': '00000' });
  await pressButton('Save address');

  expect(await screen.findByText('Address not found')).toBeOnTheScreen();
  expect(await listAddresses()).toEqual([]);
});

test('shows a failed save and keeps the input', async () => {
  const { profileReference } = await openAddressSheet();
  // The rules deny an address write from an account that has no profile.
  await profileReference.delete();

  await fillFields({ 'Street address': '910 SW Park Ave', 'ZIP code': '97201' });
  await pressButton('Save address');

  expect(await screen.findByText(/^We couldn’t save this address/)).toBeOnTheScreen();
  expect(screen.getByLabelText('Street address')).toHaveDisplayValue('910 SW Park Ave');
});

test('disables saving while offline, and says why', async () => {
  await openAddressSheet();

  await setOnline(false);

  expect(screen.getByRole('button', { name: 'Save address' })).toBeDisabled();
  expect(screen.getByText('You’re offline. Reconnect to save this address.')).toBeOnTheScreen();
});
