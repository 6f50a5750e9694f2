import type { Order } from '@/domain/schemas/order';
import type { Restaurant } from '@/domain/schemas/restaurant';
import { createAccount } from './accounts';
import { backend } from './backend';
import { buildOrder, writeOrder } from './order-builders';

/** Creates a new diner with one order. */
export async function createDinerWithOrder(
  overrides: Partial<Order> = {},
  restaurant?: Restaurant,
) {
  const account = await createAccount(backend);
  const order = buildOrder({ userId: account.id, ...overrides }, restaurant);
  await writeOrder(backend.firestore, order);
  return { account, order };
}

/** Writes `changes` as the server would, and records the time of a new status. */
export async function updateOrder({ id }: Order, changes: Partial<Order>) {
  const statusTimes = changes.status && { statusTimes: { [changes.status]: new Date() } };
  await backend.firestore.doc(`orders/${id}`).set({ ...statusTimes, ...changes }, { merge: true });
}
