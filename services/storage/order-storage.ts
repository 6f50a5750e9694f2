import { z } from 'zod';
import { orderSchema, type Order } from '@/domain/schemas/order';
import { getDinerStorageKey, readStoredValue, writeStoredValue } from './stored-values';

const getStorageKey = (uid: string) => getDinerStorageKey(uid, 'active-orders');

/** The saved copy shows the order number after a cold start without a network. */
export function saveActiveOrders(uid: string, orders: Order[]): Promise<void> {
  return writeStoredValue(getStorageKey(uid), orders);
}

export function readSavedActiveOrders(uid: string): Promise<Order[] | undefined> {
  return readStoredValue(getStorageKey(uid), z.array(orderSchema));
}
