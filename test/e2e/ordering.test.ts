import type { Page } from 'playwright-core';

import { createAccount } from '@/test/support/accounts';
import { backend } from '@/test/support/backend';
import { devConsole, waitForKitchenOrder } from '@/test/support/dev-servers';
import { saveTestCard } from '@/test/support/saved-cards';

import { openApp } from './support/open-app';
import {
  addDish,
  enterZip,
  fillFields,
  pressButton,
  selectRadio,
  signInWithPassword,
  startTapCounter,
} from './support/steps';

/** Opens Discover as a guest who has an account with a card. The test controls the kitchen. */
async function openDiscoverAsGuest() {
  const account = await createAccount(backend);
  await saveTestCard(backend.firestore, account.id);
  await devConsole.setAutoAdvance({ userId: account.id, isEnabled: false });
  const { page, consoleErrors } = await openApp();
  await enterZip(page, '97201');
  return { account, page, consoleErrors };
}

function waitForDinerOrder(uid: string) {
  return waitForKitchenOrder(({ userId }) => userId === uid);
}

/** A timeline step has a time once it is reached. */
function waitForStep(page: Page, label: string) {
  return page.getByRole('listitem', { name: new RegExp(`^${label}, \\d`) }).waitFor();
}

test('takes a guest from a ZIP code to a completed pickup order', async () => {
  const { account, page, consoleErrors } = await openDiscoverAsGuest();

  await addDish(page, 'Basil & Lime', 'Green Curry', 'Shrimp');
  await pressButton(page, 'Checkout, $20.44');
  await signInWithPassword(page, account);
  await selectRadio(page, '15%, $2.81');
  await pressButton(page, 'Place order, $23.25');
  await waitForStep(page, 'Placed');

  const { id: orderId } = await waitForDinerOrder(account.id);
  await devConsole.sendStatus({ orderId, status: 'accepted' });
  await waitForStep(page, 'Accepted');
  await devConsole.sendStatus({ orderId, status: 'ready' });
  await waitForStep(page, 'Ready');
  await devConsole.sendStatus({ orderId, status: 'completed' });
  await waitForStep(page, 'Picked up');

  expect(await devConsole.listCharges()).toContainEqual({
    idempotencyKey: orderId,
    amountCents: 2325,
    status: 'approved',
  });
  expect(consoleErrors).toEqual([]);
});

test('orders a dish with one required option in 6 taps from Discover', async () => {
  const { account, page, consoleErrors } = await openDiscoverAsGuest();
  await page.getByRole('tab', { name: 'Account' }).click();
  await pressButton(page, 'Sign in or sign up');
  await signInWithPassword(page, account);
  await page.getByRole('tab', { name: 'Discover' }).click();
  const getTapCount = await startTapCounter(page);

  await addDish(page, 'Basil & Lime', 'Green Curry', 'Tofu');
  await pressButton(page, /^Checkout/);
  await pressButton(page, /^Place order/);
  await waitForStep(page, 'Placed');

  expect(await getTapCount()).toBe(6);
  expect(consoleErrors).toEqual([]);
});

test('takes a curbside order through the arrival to completed', async () => {
  const { account, page, consoleErrors } = await openDiscoverAsGuest();
  await addDish(page, 'Basil & Lime', 'Green Curry', 'Tofu');
  await pressButton(page, /^Checkout/);
  await signInWithPassword(page, account);

  await selectRadio(page, /^Curbside/);
  await fillFields(page, { Make: 'Subaru', Color: 'Blue', 'License plate': '482 klm' });
  await pressButton(page, /^Place order/);
  const { id: orderId, vehicle } = await waitForDinerOrder(account.id);
  await devConsole.sendStatus({ orderId, status: 'accepted' });
  await devConsole.sendStatus({ orderId, status: 'ready' });
  await pressButton(page, 'I’m here');
  await waitForStep(page, 'Arrived');
  await devConsole.sendStatus({ orderId, status: 'completed' });
  await waitForStep(page, 'Done');

  expect(vehicle).toEqual({ make: 'Subaru', colour: 'Blue', plate: '482 KLM' });
  expect(consoleErrors).toEqual([]);
});

test('takes a delivery order with a new address to completed', async () => {
  const { account, page, consoleErrors } = await openDiscoverAsGuest();
  await addDish(page, 'Ember Street Pizza', 'Margherita Pizza', '12 inch');
  await pressButton(page, /^Checkout/);
  await signInWithPassword(page, account);

  await selectRadio(page, 'Delivery, $3.99 fee');
  await fillFields(page, {
    'Street address': '1500 SW 5th Ave',
    Apartment: '4B',
    'ZIP code': '97201',
    Phone: '503.555.0177',
  });
  await pressButton(page, 'Save address');
  await pressButton(page, 'Place order, $20.34');
  const { id: orderId, deliveryAddress } = await waitForDinerOrder(account.id);
  await devConsole.sendStatus({ orderId, status: 'accepted' });
  await devConsole.sendStatus({ orderId, status: 'out_for_delivery' });
  await waitForStep(page, 'On the way');
  await devConsole.sendStatus({ orderId, status: 'completed' });
  await waitForStep(page, 'Delivered');

  expect(deliveryAddress).toMatchObject({ line2: '4B', zip: '97201', phone: '+15035550177' });
  expect(consoleErrors).toEqual([]);
});
