import { subDays } from 'date-fns/subDays';

import { getDemoId } from '@/dev/demo/demo-id';
import { createAccount } from '@/test/support/accounts';
import { backend } from '@/test/support/backend';
import { buildCartLine, buildMenuItem, buildRestaurant } from '@/test/support/catalog-builders';
import { devConsole } from '@/test/support/dev-servers';
import { buildOrder, writeOrder } from '@/test/support/order-builders';
import { saveTestCard } from '@/test/support/saved-cards';

import { openApp } from './support/open-app';
import {
  addDish,
  enterZip,
  pressButton,
  signInWithPassword,
  startTapCounter,
} from './support/steps';

/** Creates a diner with a card and one completed order of two Chicken Satay. */
async function createReturningDiner() {
  const account = await createAccount(backend);
  const item = buildMenuItem({
    id: getDemoId('Basil & Lime', 'Chicken Satay'),
    name: 'Chicken Satay',
  });
  const order = buildOrder(
    {
      userId: account.id,
      status: 'completed',
      createdAt: subDays(new Date(), 3),
      lines: [buildCartLine(item, { qty: 2 })],
    },
    buildRestaurant({ id: getDemoId('Basil & Lime'), name: 'Basil & Lime' }),
  );
  await writeOrder(backend.firestore, order);
  await saveTestCard(backend.firestore, account.id);
  await devConsole.setAutoAdvance({ userId: account.id, isEnabled: false });
  return account;
}

async function openDiscoverAsReturningDiner() {
  const { page, consoleErrors } = await openApp();
  await enterZip(page);
  await page.getByRole('tab', { name: 'Orders' }).click();
  await pressButton(page, 'Sign in');
  await signInWithPassword(page, await createReturningDiner());
  await page.getByRole('tab', { name: 'Discover' }).click();
  return { page, consoleErrors };
}

test('repeats an order in 2 taps from Discover', async () => {
  const { page, consoleErrors } = await openDiscoverAsReturningDiner();
  const getTapCount = await startTapCounter(page);

  await pressButton(page, 'Reorder from Basil & Lime');
  await pressButton(page, 'Place order, $21.80');
  await page.getByRole('heading', { name: 'Order placed!' }).waitFor();

  expect(await getTapCount()).toBe(2);
  expect(consoleErrors).toEqual([]);
});

test('repeats an order in 3 taps when it replaces another cart', async () => {
  const { page, consoleErrors } = await openDiscoverAsReturningDiner();
  await addDish(page, 'Basil & Lime', 'Green Curry', 'Tofu');
  await pressButton(page, 'Back');
  const getTapCount = await startTapCounter(page);

  await pressButton(page, 'Reorder from Basil & Lime');
  await pressButton(page, 'Replace cart');
  await pressButton(page, 'Place order, $21.80');
  await page.getByRole('heading', { name: 'Order placed!' }).waitFor();

  expect(await getTapCount()).toBe(3);
  expect(consoleErrors).toEqual([]);
});
