import { randomUUID } from 'node:crypto';

import { APPROVED_CARD_NUMBER } from '@/test/fakes/test-cards';
import { waitForKitchenOrder } from '@/test/support/dev-servers';
import { waitForSignInCode } from '@/test/support/sign-in-codes';

import { openApp } from './support/open-app';
import { addDish, enterZip, fillFields, pressButton } from './support/steps';

test('takes a new guest from a full cart to a placed order, with nothing entered twice', async () => {
  const email = `${randomUUID()}@example.com`;
  const { page, consoleErrors } = await openApp();
  await enterZip(page);
  await addDish(page, 'Basil & Lime', 'Chicken Satay');

  await pressButton(page, 'Checkout, $10.90');
  await fillFields(page, { 'E-mail': email });
  await pressButton(page, 'Continue');
  await fillFields(page, { '6-digit code': await waitForSignInCode(email) });
  await fillFields(page, { Name: 'Ana Ito' });
  await pressButton(page, 'Continue');
  await pressButton(page, 'Add card');
  await fillFields(page, {
    'Card number': APPROVED_CARD_NUMBER,
    'Expiry date': `08/${new Date().getFullYear() + 3}`,
    'Security code': '123',
  });
  await pressButton(page, 'Save card');
  await pressButton(page, 'Place order, $10.90');

  const order = await waitForKitchenOrder(({ diner }) => diner.email === email);
  await page.getByText(order.number, { exact: true }).waitFor();
  expect(order).toMatchObject({
    diner: { name: 'Ana Ito' },
    card: { last4: '4242' },
    totalCents: 1090,
  });
  expect(consoleErrors).toEqual([]);
});
