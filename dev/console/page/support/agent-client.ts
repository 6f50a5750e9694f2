import { initializeApp } from 'firebase/app';
import { connectAuthEmulator, initializeAuth, signInWithEmailAndPassword } from 'firebase/auth';
import {
  collectionGroup,
  connectFirestoreEmulator,
  doc,
  getDocFromServer,
  getDocsFromServer,
  getFirestore,
  limit,
  orderBy,
  query,
} from 'firebase/firestore';
import type { Firestore } from 'firebase/firestore';

import { TEST_LOGINS, TEST_PASSWORD } from '@/dev/demo/test-logins';
import { DEV_PROJECT_ID, getPorts } from '@/dev/ports';
import { chatMessageSchema } from '@/domain/schemas/chat-message';
import type { ChatMessage } from '@/domain/schemas/chat-message';
import { orderSchema } from '@/domain/schemas/order';
import type { Order } from '@/domain/schemas/order';
import { parseSnapshot } from '@/domain/snapshot';

/** The inbox holds the chats of this many most recent messages. */
const INBOX_MESSAGE_COUNT = 100;

interface InboxEntry extends Order {
  lastMessage: ChatMessage;
}

/** Signs in with the client SDK, so that firestore.rules applies to every request of the inbox. */
export async function connectAsAgent(): Promise<Firestore> {
  const host = window.location.hostname;
  const portOffset = Number(window.location.port) - getPorts(0).console;
  const ports = getPorts(portOffset);
  const app = initializeApp({ projectId: DEV_PROJECT_ID, apiKey: 'demo-api-key' });
  const auth = initializeAuth(app);
  const firestore = getFirestore(app);
  connectAuthEmulator(auth, `http://${host}:${ports.auth}`, { disableWarnings: true });
  connectFirestoreEmulator(firestore, host, ports.firestore);
  await signInWithEmailAndPassword(auth, TEST_LOGINS.supportAgent.email, TEST_PASSWORD);
  return firestore;
}

/** Returns one entry for each order that has a chat, the most recent first. */
export async function fetchInbox(firestore: Firestore): Promise<InboxEntry[]> {
  const messages = collectionGroup(firestore, 'messages');
  const snapshot = await getDocsFromServer(
    query(messages, orderBy('createdAt', 'desc'), limit(INBOX_MESSAGE_COUNT)),
  );

  const lastMessages = new Map<string, ChatMessage>();
  for (const document of snapshot.docs) {
    const orderPath = document.ref.parent.parent?.path;
    if (orderPath && !lastMessages.has(orderPath)) {
      lastMessages.set(orderPath, parseSnapshot(chatMessageSchema, document));
    }
  }

  return Promise.all(
    [...lastMessages].map(async ([orderPath, lastMessage]) => ({
      ...parseSnapshot(orderSchema, await getDocFromServer(doc(firestore, orderPath))),
      lastMessage,
    })),
  );
}
