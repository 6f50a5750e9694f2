import {
  collection,
  doc,
  getDocsFromServer,
  limit,
  onSnapshot,
  orderBy,
  query,
  serverTimestamp,
} from 'firebase/firestore';
import type { QuerySnapshot } from 'firebase/firestore';

import { chatMessageSchema } from '@/domain/schemas/chat-message';
import type { ChatMessage } from '@/domain/schemas/chat-message';
import { parseQuerySnapshot } from '@/domain/snapshot';

import type { FirebaseConnection } from './firebase';
import { listenWithRetry } from './listener';
import type { Listener } from './listener';
import { runOnlineWrite } from './online-write';

type FirestoreConnection = Pick<FirebaseConnection, 'firestore'>;

/** Selects the newest `maxCount` messages of an order. */
interface MessageRange {
  orderId: string;
  maxCount: number;
}

function getMessageCollection({ firestore }: FirestoreConnection, orderId: string) {
  return collection(firestore, 'orders', orderId, 'messages');
}

function buildMessagesQuery(connection: FirestoreConnection, { orderId, maxCount }: MessageRange) {
  const messages = getMessageCollection(connection, orderId);
  return query(messages, orderBy('createdAt', 'desc'), limit(maxCount));
}

/** Returns the messages oldest first. */
function parseMessages(snapshot: QuerySnapshot): ChatMessage[] {
  return parseQuerySnapshot(chatMessageSchema, snapshot).reverse();
}

export async function fetchMessages(connection: FirestoreConnection, range: MessageRange) {
  return parseMessages(await getDocsFromServer(buildMessagesQuery(connection, range)));
}

export function subscribeToMessages(
  connection: FirestoreConnection,
  range: MessageRange,
  listener: Listener<ChatMessage[]>,
): () => void {
  const messagesQuery = buildMessagesQuery(connection, range);
  return listenWithRetry(
    (options, observer) => onSnapshot(messagesQuery, options, observer),
    parseMessages,
    listener,
  );
}

/** Creates the message unless its `id` exists, so a retry after a lost response adds nothing. */
export function sendMessage(
  connection: FirestoreConnection,
  orderId: string,
  { id, ...fields }: Omit<ChatMessage, 'createdAt'>,
): Promise<void> {
  const reference = doc(getMessageCollection(connection, orderId), id);
  return runOnlineWrite(connection, async (transaction) => {
    const snapshot = await transaction.get(reference);
    if (!snapshot.exists()) transaction.set(reference, { ...fields, createdAt: serverTimestamp() });
  });
}
