import { screen } from '@testing-library/react-native';
import { subDays } from 'date-fns/subDays';
import { setStringAsync } from 'expo-clipboard';
import { Linking } from 'react-native';

import type { Order } from '@/domain/schemas/order';
import { createAccount } from '@/test/support/accounts';
import { backend } from '@/test/support/backend';
import { buildRestaurant } from '@/test/support/catalog-builders';
import { buildOrder, writeOrder } from '@/test/support/order-builders';

import { pressButton, pressControl } from './support/controls';
import { renderApp } from './support/render-app';

jest.mock('expo-clipboard', () => ({ setStringAsync: jest.fn(async () => true) }));

const PAST_ORDER: Partial<Order> = {
  number: 'PAST22',
  status: 'completed',
  createdAt: subDays(new Date(), 3),
};
const ACTIVE_ORDER: Partial<Order> = { number: 'K7M42Q', status: 'accepted' };

beforeEach(() => void jest.mocked(Linking.openURL).mockReset().mockResolvedValue(true));

async function createDiner(...orderFields: Partial<Order>[]) {
  const account = await createAccount(backend);
  const restaurant = buildRestaurant({ phone: '(503) 555-0142' });
  const orders = orderFields.map((fields) =>
    buildOrder({ ...fields, userId: account.id }, restaurant),
  );
  await Promise.all(orders.map((order) => writeOrder(backend.firestore, order)));
  return { account, orders };
}

test('opens the chat with the active order’s number prefilled (acceptance check 11)', async () => {
  const { account } = await createDiner(PAST_ORDER, ACTIVE_ORDER);
  await renderApp({ account, path: 'help' });

  await pressButton('Chat with us, About order K7M42Q');

  expect(
    await screen.findByDisplayValue('Hi, I need help with order K7M42Q. '),
  ).toHaveAccessibleName('Message');
});

test('puts the number of the order that opened Help in the e-mail subject', async () => {
  const { account, orders } = await createDiner(PAST_ORDER, ACTIVE_ORDER);
  await renderApp({ account, path: `help?orderId=${orders[0]?.id}` });
  await screen.findByText('Order PAST22');

  await pressButton(/^E-mail support/);

  expect(Linking.openURL).toHaveBeenCalledWith(
    'mailto:help@takewell.example?subject=Help%20with%20order%20PAST22',
  );
});

test('lets a diner with several orders pick one', async () => {
  const { account } = await createDiner(PAST_ORDER, ACTIVE_ORDER);
  await renderApp({ account, path: 'help' });

  await pressButton('Change order');
  await pressControl('radio', /^Order PAST22/);

  expect(await screen.findByRole('button', { name: /About order PAST22/ })).toBeOnTheScreen();
});

test.each([
  [/^Call support/, 'tel:+15035550100'],
  [/Call the restaurant/, 'tel:+15035550142'],
])('opens the dialer from %s', async (name, expectedUrl) => {
  const { account } = await createDiner(ACTIVE_ORDER);
  await renderApp({ account, path: 'help' });

  await pressButton(name);

  expect(Linking.openURL).toHaveBeenCalledWith(expectedUrl);
});

test.each([
  ['a guest', async () => undefined],
  ['a diner with no orders', () => createAccount(backend)],
])('offers %s phone and e-mail but no chat', async (_description, getAccount) => {
  await renderApp({ account: await getAccount(), path: 'help' });

  expect(await screen.findByRole('button', { name: 'Call support, (503) 555-0100' })).toBeEnabled();
  expect(screen.getByRole('button', { name: /^E-mail support/ })).toBeEnabled();
  expect(screen.queryByRole('button', { name: /^Chat with us/ })).toBeNull();
});

test.each([
  [/^Call support/, '(503) 555-0100'],
  [/^E-mail support/, 'help@takewell.example'],
])('copies the contact when the device cannot open %s', async (name, expectedContact) => {
  jest.mocked(Linking.openURL).mockRejectedValue(new Error('Unable to open URL'));
  await renderApp({ path: 'help' });

  await pressButton(name);
  await pressButton('Copy');

  expect(await screen.findByText(`Copied ${expectedContact}`)).toBeOnTheScreen();
  expect(setStringAsync).toHaveBeenLastCalledWith(expectedContact);
});
