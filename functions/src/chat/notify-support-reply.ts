import type { DocumentSnapshot } from 'firebase-admin/firestore';

import { chatMessageSchema } from '@/domain/schemas/chat-message';
import { orderSchema } from '@/domain/schemas/order';
import { parseSnapshot } from '@/domain/snapshot';
import type { Dependencies } from '@/functions/src/dependencies';

const MAX_PREVIEW_LENGTH = 160;

const recipientSchema = orderSchema.pick({ userId: true, number: true });

interface MessageCreatedEvent {
  params: { orderId: string };
  data?: DocumentSnapshot;
}

/** Truncates by code point, so that it never splits a surrogate pair. */
function truncateText(text: string): string {
  const codePoints = [...text];
  if (codePoints.length <= MAX_PREVIEW_LENGTH) return text;
  return `${codePoints.slice(0, MAX_PREVIEW_LENGTH - 1).join('')}…`;
}

/** Handles the creation of `orders/{orderId}/messages/{messageId}`. A repeated event is safe. */
export async function notifySupportReply(
  { firestore, pushSender }: Pick<Dependencies, 'firestore' | 'pushSender'>,
  { params: { orderId }, data }: MessageCreatedEvent,
): Promise<void> {
  const message = data && parseSnapshot(chatMessageSchema, data);
  if (message?.authorRole !== 'support') return;

  const orderSnapshot = await firestore.doc(`orders/${orderId}`).get();
  if (!orderSnapshot.exists) return;

  const { userId, number } = parseSnapshot(recipientSchema, orderSnapshot);
  await pushSender.sendPush({
    id: `${orderId}-reply-${message.id}`,
    userId,
    kind: 'support_reply',
    orderId,
    title: `Support replied about order ${number}`,
    body: truncateText(message.text),
  });
}
