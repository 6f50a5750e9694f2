import { addMinutes } from 'date-fns/addMinutes';

import { MESSAGE_PAGE_SIZE } from '@/constants/chat';
import type { Order } from '@/domain/schemas/order';
import { fillFields, pressButton, selectRadio } from '@/test/e2e/support/steps';
import { backend } from '@/test/screenshots/support/backend';
import { launchApp } from '@/test/screenshots/support/device';
import {
  createDiner,
  createOrder,
  createPastOrders,
} from '@/test/screenshots/support/diner-fixtures';
import { reportOffline, stallRequests } from '@/test/screenshots/support/network';
import type { ScenarioTable } from '@/test/screenshots/support/scenario';
import { waitUntilSettled } from '@/test/screenshots/support/wait-until-settled';
import { writeChatMessage } from '@/test/support/chat-messages';
import { waitUntil } from '@/test/support/wait-until';

async function createConversation(order: Order) {
  const messages = [
    {
      authorRole: 'diner',
      text: `Hi, I need help with order ${order.number}. Can the peanuts go on the side?`,
    },
    {
      authorRole: 'support',
      text: 'Of course. I’ve called the kitchen and they’ll pack them separately.',
    },
    { authorRole: 'diner', text: 'Perfect, thank you!' },
  ] as const;
  for (const [index, message] of messages.entries()) {
    const createdAt = addMinutes(order.createdAt, index + 1);
    await writeChatMessage(backend.firestore, order, { ...message, createdAt });
  }
}

export const HELP_SCENARIOS: ScenarioTable = {
  help: async (page, captureState) => {
    const account = await createDiner();
    await createPastOrders(account);
    await createOrder(account);
    await launchApp(page, '/help', { account });
    await captureState('default', 'Change order');
    await pressButton(page, 'Change order');
    await captureState('order-picker', 'Which order?');
    await selectRadio(page, /Kumo Ramen/);
    await reportOffline(page);
    await captureState('offline', 'You’re offline');
  },

  'chat-long': async (page, captureState) => {
    const account = await createDiner();
    const order = await createOrder(account);
    await Promise.all(
      Array.from({ length: MESSAGE_PAGE_SIZE / 2 }, () => createConversation(order)),
    );
    await launchApp(page, `/order/${order.id}/chat`, { account });
    const earlierButton = page.getByRole('button', { name: 'Show earlier messages' });
    // Each scroll renders more rows, which moves the button up again.
    await waitUntil(async () => {
      await earlierButton.scrollIntoViewIfNeeded();
      await waitUntilSettled(page);
      const bounds = await earlierButton.boundingBox();
      return bounds !== null && bounds.y > 0;
    });
    await captureState('earlier-messages', 'Show earlier messages');
    // The rules end the listener on its next event after the order changes its owner.
    await createOrder(account, { id: order.id, userId: 'another-diner' });
    await writeChatMessage(backend.firestore, order, { authorRole: 'diner', text: 'Hello?' });
    await captureState('reconnecting', 'Some messages may be missing');
  },

  chat: async (page, captureState) => {
    const account = await createDiner();
    const order = await createOrder(account);
    await launchApp(page, `/order/${order.id}/chat`, { account });
    await captureState('empty', 'What can we help with?');
    await createConversation(order);
    await captureState('default', 'Perfect, thank you!');
    await fillFields(page, { Message: 'One more thing about the order. '.repeat(65) });
    await captureState('too-long', 'Shorten your message');

    const failSend = await stallRequests(page, /documents:batchGet/);
    await fillFields(page, { Message: 'Could they add chopsticks too?' });
    await pressButton(page, 'Send');
    await captureState('sending', 'Sending…');
    await failSend();
    await reportOffline(page);
    await captureState('failed-offline', 'Not sent');
  },
};
