import { z } from 'zod';

import { chatMessageSchema } from '@/domain/schemas/chat-message';
import type { OutgoingMessage } from '@/domain/schemas/chat-message';

import {
  getDinerStorageKey,
  readStoredValue,
  removeStoredValue,
  writeStoredValue,
} from './stored-values';

const outboxSchema = z.array(chatMessageSchema.pick({ id: true, text: true }));

const getDraftKey = (uid: string, orderId: string) =>
  getDinerStorageKey(uid, `chat-draft/${orderId}`);
const getOutboxKey = (uid: string, orderId: string) =>
  getDinerStorageKey(uid, `chat-outbox/${orderId}`);

export function readDraft(uid: string, orderId: string): Promise<string | undefined> {
  return readStoredValue(getDraftKey(uid, orderId), z.string());
}

export function saveDraft(uid: string, orderId: string, text: string): Promise<void> {
  const key = getDraftKey(uid, orderId);
  return text ? writeStoredValue(key, text) : removeStoredValue(key);
}

/** A request does not survive a restart, so every restored message has the status `failed`. */
export async function readOutbox(uid: string, orderId: string): Promise<OutgoingMessage[]> {
  const messages = (await readStoredValue(getOutboxKey(uid, orderId), outboxSchema)) ?? [];
  return messages.map((message) => ({ ...message, status: 'failed' }));
}

export function saveOutbox(uid: string, orderId: string, outbox: OutgoingMessage[]): Promise<void> {
  const key = getOutboxKey(uid, orderId);
  const unsentMessages = outbox.filter(({ status }) => status !== 'sent');
  return unsentMessages.length > 0 ? writeStoredValue(key, unsentMessages) : removeStoredValue(key);
}
