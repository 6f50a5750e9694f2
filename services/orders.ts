import {
  collection,
  doc,
  getDocFromServer,
  getDocsFromServer,
  limit,
  onSnapshot,
  orderBy,
  query,
  startAfter,
  where,
} from 'firebase/firestore';
import type { DocumentSnapshot, QuerySnapshot } from 'firebase/firestore';

import { ACTIVE_ORDER_STATUSES } from '@/domain/order-status';
import { idSchema } from '@/domain/schemas/common';
import { orderSchema } from '@/domain/schemas/order';
import type { Order } from '@/domain/schemas/order';
import { parseQuerySnapshot, parseSnapshot } from '@/domain/snapshot';

import { getErrorCode } from './errors';
import type { FirebaseConnection } from './firebase';
import { listenWithRetry } from './listener';
import type { Listener } from './listener';

export const ORDER_PAGE_SIZE = 10;
const MAX_ACTIVE_ORDER_COUNT = 20;

export interface OrderPage {
  orders: Order[];
  /** Undefined on the last page. */
  nextCursor: DocumentSnapshot | undefined;
}

function parseOrder(snapshot: DocumentSnapshot): Order | null {
  return snapshot.exists() ? parseSnapshot(orderSchema, snapshot) : null;
}

function parseOrders(snapshot: QuerySnapshot): Order[] {
  return parseQuerySnapshot(orderSchema, snapshot);
}

function buildOrdersQuery({ firestore }: FirebaseConnection, uid: string) {
  return query(
    collection(firestore, 'orders'),
    where('userId', '==', uid),
    orderBy('createdAt', 'desc'),
  );
}

function buildActiveOrdersQuery(connection: FirebaseConnection, uid: string) {
  return query(
    buildOrdersQuery(connection, uid),
    where('status', 'in', ACTIVE_ORDER_STATUSES),
    limit(MAX_ACTIVE_ORDER_COUNT),
  );
}

/** Returns null for an order that is missing or belongs to another diner; the rules deny both. */
export async function fetchOrder(
  { firestore }: FirebaseConnection,
  orderId: string,
): Promise<Order | null> {
  if (!idSchema.safeParse(orderId).success) return null;
  try {
    return parseOrder(await getDocFromServer(doc(firestore, 'orders', orderId)));
  } catch (error) {
    if (getErrorCode(error) === 'permission-denied') return null;
    throw error;
  }
}

export function subscribeToOrder(
  { firestore }: FirebaseConnection,
  orderId: string,
  listener: Listener<Order | null>,
): () => void {
  const reference = doc(firestore, 'orders', orderId);
  return listenWithRetry(
    (options, observer) => onSnapshot(reference, options, observer),
    parseOrder,
    listener,
  );
}

/** Reads at most `ORDER_PAGE_SIZE` documents, newest first. */
export async function fetchOrderPage(
  connection: FirebaseConnection,
  uid: string,
  cursor?: DocumentSnapshot,
): Promise<OrderPage> {
  const pageQuery = query(buildOrdersQuery(connection, uid), limit(ORDER_PAGE_SIZE));
  const snapshot = await getDocsFromServer(
    cursor ? query(pageQuery, startAfter(cursor)) : pageQuery,
  );
  return { orders: parseOrders(snapshot), nextCursor: snapshot.docs[ORDER_PAGE_SIZE - 1] };
}

export async function fetchActiveOrders(
  connection: FirebaseConnection,
  uid: string,
): Promise<Order[]> {
  return parseOrders(await getDocsFromServer(buildActiveOrdersQuery(connection, uid)));
}

export function subscribeToActiveOrders(
  connection: FirebaseConnection,
  uid: string,
  listener: Listener<Order[]>,
): () => void {
  const activeOrdersQuery = buildActiveOrdersQuery(connection, uid);
  return listenWithRetry(
    (options, observer) => onSnapshot(activeOrdersQuery, options, observer),
    parseOrders,
    listener,
  );
}
