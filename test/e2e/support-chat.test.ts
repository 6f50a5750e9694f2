import { backend } from '@/test/support/backend';
import { listChatTexts } from '@/test/support/chat-messages';
import { DEV_URLS, devConsole } from '@/test/support/dev-servers';
import { createDinerWithOrder } from '@/test/support/diner-orders';
import { waitUntil } from '@/test/support/wait-until';
import { openApp } from './support/open-app';
import { fillFields, pressButton, signInWithPassword } from './support/steps';

async function openChat() {
  const { account, order } = await createDinerWithOrder({ status: 'accepted' });
  const { page, consoleErrors } = await openApp('/help');
  await pressButton(page, /^Asking about an order/);
  await signInWithPassword(page, account);
  await pressButton(page, /^Chat with us/);
  await page.getByText('What can we help with?').waitFor();
  return { page, consoleErrors, order };
}

test('gets a reply that an agent sends from the support inbox', async () => {
  const replyText = 'No <b>peanuts</b>, promise 🥜';
  const { page, consoleErrors, order } = await openChat();
  await pressButton(page, 'Send');

  const { page: inbox } = await openApp(`${DEV_URLS.console}/#support`);
  await pressButton(inbox, new RegExp(`^Order ${order.number}`));
  await inbox.getByText(`Hi, I need help with order ${order.number}.`).waitFor();
  await fillFields(inbox, { Reply: replyText });
  await pressButton(inbox, 'Send');

  await page.getByRole('article', { name: `Takewell support: ${replyText}` }).waitFor();
  const push = await waitUntil(async () => (await devConsole.listPushes(order.userId))[0]);
  expect(push).toMatchObject({ kind: 'support_reply', orderId: order.id, body: replyText });
  expect(consoleErrors).toEqual([]);
});

test('fails a message that is sent offline, and stores it once after a retry', async () => {
  const { page, order } = await openChat();
  await page.context().setOffline(true);
  await fillFields(page, { Message: 'Is it ready?' });
  await pressButton(page, 'Send');
  await page.getByText('Not sent').waitFor();

  await page.context().setOffline(false);
  await pressButton(page, 'Try again');

  await page.getByText('Sent', { exact: true }).waitFor();
  expect(await listChatTexts(backend.firestore, order)).toEqual(['Is it ready?']);
});
