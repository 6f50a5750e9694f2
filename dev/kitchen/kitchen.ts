import type { Firestore } from 'firebase-admin/firestore';

import { orderSchema } from '@/domain/schemas/order';
import type { Order } from '@/domain/schemas/order';
import { parseSnapshot } from '@/domain/snapshot';
import { startFakeRestaurant } from '@/test/fakes/fake-restaurant';
import { createRestaurantClient } from '@/test/fakes/restaurant-client';

import { autoAdvanceSchema, getDueStatus } from './auto-advance';
import type { AutoAdvanceSetting } from './auto-advance';

const ADVANCE_INTERVAL_MS = 500;

/**
 * Starts the stand-in for every demo restaurant's system. It receives signed events and sends
 * signed messages as a real one does, and reads each received order's state from Firestore.
 */
export async function startKitchen(firestore: Firestore, functionsUrl: string) {
  const client = createRestaurantClient({ functionsUrl });
  const ordersById = new Map<string, Order>();
  const unsubscribeCallbacks: (() => void)[] = [];
  const advancingOrderIds = new Set<string>();
  const settingsByUserId = new Map<string, AutoAdvanceSetting>();
  let globalSetting = autoAdvanceSchema.parse({ isEnabled: true });

  function watchOrder(orderId: string) {
    const unsubscribe = firestore.doc(`orders/${orderId}`).onSnapshot((snapshot) => {
      if (snapshot.exists) ordersById.set(orderId, parseSnapshot(orderSchema, snapshot));
      else ordersById.delete(orderId);
    });
    unsubscribeCallbacks.push(unsubscribe);
  }

  function advanceOrder(order: Order) {
    const setting = settingsByUserId.get(order.userId) ?? globalSetting;
    const status = getDueStatus(order, setting, new Date());
    if (!status || advancingOrderIds.has(order.id)) return;

    advancingOrderIds.add(order.id);
    client
      .sendStatus(order.restaurantId, { orderId: order.id, status })
      .catch((error) => console.error(`Sending ${status} for order ${order.id} failed: ${error}`))
      .finally(() => advancingOrderIds.delete(order.id));
  }

  const server = await startFakeRestaurant({
    onEvent(event) {
      if (event.type === 'order.placed') watchOrder(event.orderId);
    },
  });
  const timer = setInterval(() => ordersById.forEach(advanceOrder), ADVANCE_INTERVAL_MS);

  return {
    ...client,
    getWebhook: server.getWebhook,
    listEvents: server.listEvents,
    /** Returns the received orders, oldest first. */
    listOrders: () => [...ordersById.values()],
    getAutoAdvance: () => globalSetting,
    setAutoAdvance(setting: AutoAdvanceSetting) {
      if (setting.userId) settingsByUserId.set(setting.userId, setting);
      else globalSetting = setting;
    },
    async close() {
      clearInterval(timer);
      await server.close();
      unsubscribeCallbacks.forEach((unsubscribe) => unsubscribe());
    },
  };
}

export type Kitchen = Awaited<ReturnType<typeof startKitchen>>;
