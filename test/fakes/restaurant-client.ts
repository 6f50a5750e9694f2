import type {
  AvailabilityMessageBody,
  StatusMessageBody,
} from '@/domain/schemas/restaurant-message';
import { createSignedHeaders } from '@/functions/src/restaurants/signature';

import { getWebhookSecret } from './fake-restaurant';

interface RestaurantClientOptions {
  /** The URL to which a function name is appended: `http://HOST:PORT/PROJECT_ID/us-central1`. */
  functionsUrl: string;
  getNow?: () => Date;
}

/** Returns a client that signs each message with the fake server's secret for its restaurant. */
export function createRestaurantClient(options: RestaurantClientOptions) {
  const { functionsUrl, getNow = () => new Date() } = options;

  async function postMessage(functionName: string, restaurantId: string, message: object) {
    const rawBody = JSON.stringify(message);
    const response = await fetch(`${functionsUrl}/${functionName}`, {
      method: 'POST',
      headers: createSignedHeaders(rawBody, getWebhookSecret(restaurantId), getNow()),
      body: rawBody,
    });
    const body: unknown = await response.json();
    return { status: response.status, body };
  }

  return {
    /** `sentAt` defaults to the current time. */
    sendStatus: (
      restaurantId: string,
      message: Omit<StatusMessageBody, 'sentAt'> & { sentAt?: string },
    ) =>
      postMessage('receiveOrderStatus', restaurantId, {
        sentAt: getNow().toISOString(),
        ...message,
      }),
    sendAvailability: (message: AvailabilityMessageBody) =>
      postMessage('receiveAvailability', message.restaurantId, message),
  };
}

export type RestaurantClient = ReturnType<typeof createRestaurantClient>;
