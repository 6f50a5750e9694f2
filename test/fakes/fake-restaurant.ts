import express from 'express';

import type { RestaurantEvent } from '@/functions/src/restaurants/restaurant-event';
import { isSignatureValid } from '@/functions/src/restaurants/signature';

import { startServer } from './start-server';
import type { ServerAddress } from './start-server';

interface FakeRestaurantOptions extends ServerAddress {
  getNow?: () => Date;
  /** Called once per event id, however often the event is delivered. */
  onEvent?: (event: RestaurantEvent) => void;
}

export function getWebhookSecret(restaurantId: string): string {
  return `fake-restaurant-webhook-secret-${restaurantId}`;
}

/** Starts one webhook server for any number of restaurants, each with its own URL and secret. */
export async function startFakeRestaurant(options: FakeRestaurantOptions = {}) {
  const { getNow = () => new Date(), onEvent } = options;
  const deliveries: RestaurantEvent[] = [];
  const eventsById = new Map<string, RestaurantEvent>();
  let isAvailable = true;

  function recordDelivery(event: RestaurantEvent) {
    deliveries.push(event);
    if (eventsById.has(event.eventId)) return;
    eventsById.set(event.eventId, event);
    onEvent?.(event);
  }

  const app = express().use(express.raw({ type: 'application/json', limit: '2mb' }));
  app.post('/restaurants/:restaurantId/events', ({ headers, body, params }, response) => {
    if (!isAvailable) return response.sendStatus(503);
    const secret = getWebhookSecret(params.restaurantId);
    if (!isSignatureValid({ headers, rawBody: body }, secret, getNow())) {
      return response.sendStatus(401);
    }
    recordDelivery(JSON.parse(body.toString()));
    return response.sendStatus(204);
  });
  const server = await startServer(app, options);

  const filterByOrder = (events: RestaurantEvent[], orderId?: string) =>
    events.filter((event) => orderId === undefined || event.orderId === orderId);

  return {
    ...server,
    /** Returns the document to store at `restaurantWebhooks/{restaurantId}`. */
    getWebhook: (restaurantId: string) => ({
      url: `${server.url}/restaurants/${restaurantId}/events`,
      secret: getWebhookSecret(restaurantId),
    }),
    /** Returns one entry per event id, in order of first arrival. */
    listEvents: (orderId?: string) => filterByOrder([...eventsById.values()], orderId),
    /** Returns every accepted request, including repeated deliveries of one event. */
    listDeliveries: (orderId?: string) => filterByOrder(deliveries, orderId),
    /** While unavailable, the server responds 503 and records nothing. */
    setAvailable(value: boolean) {
      isAvailable = value;
    },
  };
}

export type FakeRestaurant = Awaited<ReturnType<typeof startFakeRestaurant>>;
