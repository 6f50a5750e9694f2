import type { Firestore } from 'firebase-admin/firestore';

import type { ChatMessage } from '@/domain/schemas/chat-message';
import type { Order } from '@/domain/schemas/order';

/** Adds a message from the order's diner or from an agent. `createdAt` defaults to now. */
export function writeChatMessage(
  firestore: Firestore,
  order: Order,
  message: Pick<ChatMessage, 'authorRole' | 'text'> & { createdAt?: Date },
) {
  return firestore.collection(`orders/${order.id}/messages`).add({
    authorId: message.authorRole === 'diner' ? order.userId : 'test-agent',
    createdAt: new Date(),
    ...message,
  });
}

/** Returns the stored texts in server order. */
export async function listChatTexts(firestore: Firestore, order: Order): Promise<string[]> {
  const messages = firestore.collection(`orders/${order.id}/messages`);
  const snapshot = await messages.orderBy('createdAt').get();
  return snapshot.docs.map((document) => document.get('text'));
}
