import { z } from 'zod';

import type { ReceivedEmail } from '@/dev/backend/smtp-server';
import type { AutoAdvanceRequest, AutoAdvanceSetting } from '@/dev/kitchen/auto-advance';
import type { MenuCategory } from '@/domain/schemas/menu';
import { orderSchema } from '@/domain/schemas/order';
import type { Restaurant } from '@/domain/schemas/restaurant';
import type {
  AvailabilityMessageBody,
  StatusMessageBody,
} from '@/domain/schemas/restaurant-message';
import type { PushMessage } from '@/functions/src/messaging/push-sender';
import type { RestaurantEvent } from '@/functions/src/restaurants/restaurant-event';
import type { LedgerEntry } from '@/test/fakes/gateway-state';

import type { ItemPriceUpdate } from './api/catalog-router';
import type { RecordedPush } from './api/message-router';

/** Returns the typed client of the console's JSON API. Recorded lists are oldest first. */
export function createConsoleClient(consoleUrl: string) {
  /** Sends a GET, or a POST if `body` is given. Rejects on an error status. */
  async function requestJson<Result = unknown>(path: string, body?: object): Promise<Result> {
    const response = await fetch(`${consoleUrl}/api${path}`, {
      method: body ? 'POST' : 'GET',
      headers: { 'Content-Type': 'application/json' },
      body: JSON.stringify(body),
    });
    if (!response.ok) {
      throw new Error(`/api${path} responded ${response.status}: ${await response.text()}`);
    }
    return response.json();
  }

  return {
    requestJson,
    listEmails: (to = '') => requestJson<ReceivedEmail[]>(`/emails?to=${encodeURIComponent(to)}`),
    listPushes: (userId = '') => requestJson<RecordedPush[]>(`/pushes?userId=${userId}`),
    recordPush: (message: PushMessage) => requestJson('/pushes', message),
    listCharges: () => requestJson<LedgerEntry[]>('/charges'),
    listRestaurants: () => requestJson<Restaurant[]>('/restaurants'),
    getMenu: (restaurantId: string) =>
      requestJson<MenuCategory[]>(`/restaurants/${restaurantId}/menu`),
    setPrice: (change: ItemPriceUpdate) => requestJson('/prices', change),
    listKitchenOrders: async () => z.array(orderSchema).parse(await requestJson('/kitchen/orders')),
    listKitchenEvents: (orderId: string) =>
      requestJson<RestaurantEvent[]>(`/kitchen/events?orderId=${orderId}`),
    /** Rejects until the kitchen has received the order. */
    sendStatus: ({ orderId, ...message }: Omit<StatusMessageBody, 'sentAt'>) =>
      requestJson(`/kitchen/orders/${orderId}/status`, message),
    sendAvailability: (message: AvailabilityMessageBody) =>
      requestJson('/kitchen/availability', message),
    getAutoAdvance: () => requestJson<AutoAdvanceSetting>('/kitchen/auto-advance'),
    setAutoAdvance: (setting: AutoAdvanceRequest) => requestJson('/kitchen/auto-advance', setting),
  };
}

export type ConsoleClient = ReturnType<typeof createConsoleClient>;
