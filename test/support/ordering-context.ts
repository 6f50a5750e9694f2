import { addMinutes } from 'date-fns/addMinutes';
import express from 'express';

import type { MenuItem } from '@/domain/schemas/menu';
import type { Restaurant } from '@/domain/schemas/restaurant';
import { parseSnapshot } from '@/domain/snapshot';
import { addCard } from '@/functions/src/cards/card-handlers';
import type { Dependencies } from '@/functions/src/dependencies';
import { getOrderReference, storedOrderSchema } from '@/functions/src/orders/stored-order';
import { createPaymentGateway } from '@/functions/src/payments/payment-gateway';
import { receiveAvailability } from '@/functions/src/restaurants/receive-availability';
import { receiveOrderStatus } from '@/functions/src/restaurants/receive-order-status';
import { startFakeGateway } from '@/test/fakes/fake-gateway';
import { startFakeRestaurant } from '@/test/fakes/fake-restaurant';
import { createRestaurantClient } from '@/test/fakes/restaurant-client';
import { startServer } from '@/test/fakes/start-server';
import { APPROVED_CARD_NUMBER } from '@/test/fakes/test-cards';

import { buildCallerRequest } from './accounts';
import { buildMenuCategory, buildRestaurant } from './catalog-builders';
import { writeRestaurant } from './catalog-writer';
import { createFunctionContext } from './function-context';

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
 * Returns a function context with its own gateway and restaurant server. No trigger runs in its
 * project, so the caller decides when pending operations run.
 */
export async function createOrderingContext(gatewayTimeoutMs = 20_000) {
  const gateway = await startFakeGateway();
  const context = createFunctionContext(
    createPaymentGateway({ ...gateway, timeoutMs: gatewayTimeoutMs }),
  );
  const { dependencies } = context;
  const { firestore, getNow } = dependencies;
  const restaurantServer = await startFakeRestaurant({ getNow });
  const messageServer = await startMessageServer(dependencies);

  return {
    ...context,
    gateway,
    restaurantServer,
    restaurantClient: createRestaurantClient({ functionsUrl: messageServer.url, getNow }),

    async createRestaurant(items: MenuItem[], overrides: Partial<Restaurant> = {}) {
      const restaurant = buildRestaurant(overrides);
      const webhook = restaurantServer.getWebhook(restaurant.id);
      await Promise.all([
        writeRestaurant(firestore, restaurant, [buildMenuCategory({ id: 'mains', items })]),
        firestore.doc(`restaurantWebhooks/${restaurant.id}`).set(webhook),
      ]);
      return restaurant;
    },

    /** Saves a card through `addCard`, and returns the `payment` field that selects it. */
    async saveCard(userId: string, { cardNumber = APPROVED_CARD_NUMBER, expYear = 2099 } = {}) {
      const gatewayToken = gateway.createToken({ cardNumber, expMonth: 8, expYear });
      const card = await addCard(dependencies, buildCallerRequest(userId, { gatewayToken }));
      return { method: 'card', ...card } as const;
    },

    async readOrder(orderId: string) {
      return parseSnapshot(storedOrderSchema, await getOrderReference(firestore, orderId).get());
    },

    async listOrders() {
      const { docs } = await firestore.collection('orders').get();
      return docs.map((snapshot) => parseSnapshot(storedOrderSchema, snapshot));
    },

    async listAttempts() {
      const { docs } = await firestore.collection('paymentAttempts').get();
      return docs.map((snapshot) => snapshot.data());
    },

    advanceMinutes: (minutes: number) => context.setNow(addMinutes(getNow(), minutes)),

    async close() {
      await Promise.all([gateway.close(), restaurantServer.close(), messageServer.close()]);
      await context.disconnect();
    },
  };
}

export type OrderingContext = Awaited<ReturnType<typeof createOrderingContext>>;
