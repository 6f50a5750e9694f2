import type { ChatMessage } from '@/domain/schemas/chat-message';
import { notifySupportReply } from '@/functions/src/chat/notify-support-reply';
import { createPushSender } from '@/functions/src/messaging/push-sender';
import { createAccount } from '@/test/support/accounts';
import { connectAdmin } from '@/test/support/admin-connection';
import { writeChatMessage } from '@/test/support/chat-messages';
import { buildOrder, writeOrder } from '@/test/support/order-builders';

const admin = connectAdmin();
const { firestore } = admin;
const dependencies = { firestore, pushSender: createPushSender(firestore, () => new Date()) };

afterAll(admin.disconnect);

async function createMessageEvent(message: Pick<ChatMessage, 'authorRole' | 'text'>) {
  const { id: userId } = await createAccount(admin);
  const order = await writeOrder(firestore, buildOrder({ userId }));
  const reference = await writeChatMessage(firestore, order, message);
  return { order, event: { params: { orderId: order.id }, data: await reference.get() } };
}

async function listNotifications(userId: string) {
  const snapshot = await firestore.collection(`users/${userId}/notifications`).get();
  return snapshot.docs.map((document) => document.data());
}

test('notifies the diner once when the event of an agent’s reply repeats', async () => {
  const { order, event } = await createMessageEvent({ authorRole: 'support', text: 'On it 🌮' });

  await notifySupportReply(dependencies, event);
  await notifySupportReply(dependencies, event);

  expect(await listNotifications(order.userId)).toMatchObject([
    {
      kind: 'support_reply',
      orderId: order.id,
      title: `Support replied about order ${order.number}`,
      body: 'On it 🌮',
    },
  ]);
});

test('sends no notification for the diner’s own message', async () => {
  const { order, event } = await createMessageEvent({ authorRole: 'diner', text: 'Hello' });

  await notifySupportReply(dependencies, event);

  expect(await listNotifications(order.userId)).toEqual([]);
});

test('truncates a long reply without splitting an emoji', async () => {
  const text = '🌮'.repeat(500);
  const { order, event } = await createMessageEvent({ authorRole: 'support', text });

  await notifySupportReply(dependencies, event);

  expect(await listNotifications(order.userId)).toMatchObject([{ body: `${'🌮'.repeat(159)}…` }]);
});
