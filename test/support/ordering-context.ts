import express from 'express';

import type { MenuItem } from '@/domain/schemas/menu';
import type { Restaurant } from '@/domain/schemas/restaurant';
import { parseQuerySnapshot } from '@/domain/snapshot';
import { addCard } from '@/functions/src/cards/card-handlers';
import type { Dependencies } from '@/functions/src/dependencies';
import { storedOrderSchema } from '@/functions/src/orders/stored-order';
import { receiveAvailability } from '@/functions/src/restaurants/receive-availability';
import { receiveOrderStatus } from '@/functions/src/restaurants/receive-order-status';
import { startFakeRestaurant } from '@/test/fakes/fake-restaurant';
import { createRestaurantClient } from '@/test/fakes/restaurant-client';
import { startServer } from '@/test/fakes/start-server';

import { buildCallerRequest } from './accounts';
import { buildMenuCategory, buildRestaurant } from './catalog-builders';
import { writeRestaurant, writeWebhook } from './catalog-writer';
import { createFunctionContext, type CardOverrides } from './function-context';

/** Serves the two HTTPS handlers in this process. */
function startMessageServer(dependencies: Dependencies) {
  const app = express().use(express.raw({ type: '*/*' }));
  for (const [name, handler] of Object.entries({ receiveOrderStatus, receiveAvailability })) {
    app.post(`/${name}`, async ({ headers, body: rawBody }, response) => {
      const { status, body } = await handler(dependencies, { headers, rawBody });
      response.status(status).json(body);
    });
  }
  return startServer(app);
}

/**
 * Returns a function context with its own restaurant server. No trigger runs in its project, so the
 * caller decides when pending operations run.
 */
export async function createOrderingContext(gatewayTimeoutMs?: number) {
  const context = await createFunctionContext(gatewayTimeoutMs);
  const { dependencies } = context;
  const { firestore, getNow } = dependencies;
  const restaurantServer = await startFakeRestaurant({ getNow });
  const messageServer = await startMessageServer(dependencies);

  return {
    ...context,
    restaurantServer,
    restaurantClient: createRestaurantClient({ functionsUrl: messageServer.url, getNow }),

    async createRestaurant(items: MenuItem[], overrides: Partial<Restaurant> = {}) {
      const restaurant = buildRestaurant(overrides);
      const webhook = restaurantServer.getWebhook(restaurant.id);
      await Promise.all([
        writeRestaurant(firestore, restaurant, [buildMenuCategory({ id: 'mains', items })]),
        writeWebhook(firestore, restaurant.id, webhook),
      ]);
      return restaurant;
    },

    /** Saves a card through `addCard`, and returns the `payment` field that selects it. */
    async saveCard(userId: string, overrides?: CardOverrides) {
      const gatewayToken = context.createCardToken(overrides);
      const card = await addCard(dependencies, buildCallerRequest(userId, { gatewayToken }));
      return { method: 'card', ...card } as const;
    },

    async listOrders() {
      const snapshot = await firestore.collection('orders').get();
      return parseQuerySnapshot(storedOrderSchema, snapshot);
    },

    async listAttempts() {
      const { docs } = await firestore.collection('paymentAttempts').get();
      return docs.map((snapshot) => snapshot.data());
    },

    async close() {
      await Promise.all([restaurantServer.close(), messageServer.close()]);
      await context.close();
    },
  };
}

export type OrderingContext = Awaited<ReturnType<typeof createOrderingContext>>;
