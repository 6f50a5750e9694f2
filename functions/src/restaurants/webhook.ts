import type { Firestore } from 'firebase-admin/firestore';
import { z } from 'zod';

import type { Dependencies } from '../dependencies';
import { parseOptionalSnapshot } from '../optional-snapshot';
import type { RestaurantEvent } from './restaurant-event';
import { createSignedHeaders } from './signature';

const webhookSchema = z.object({ url: z.string(), secret: z.string().min(1) });

export async function readWebhook(firestore: Firestore, restaurantId: string) {
  const snapshot = await firestore.doc(`restaurantWebhooks/${restaurantId}`).get();
  return parseOptionalSnapshot(webhookSchema, snapshot);
}

/** Resolves only when the restaurant's server responds with a 2xx status. */
export async function sendRestaurantEvent(
  { firestore, getNow, webhookTimeoutMs }: Dependencies,
  event: RestaurantEvent,
): Promise<void> {
  const { restaurantId } = event;
  const webhook = await readWebhook(firestore, restaurantId);
  if (!webhook) throw new Error(`Restaurant ${restaurantId} has no webhook`);

  const rawBody = JSON.stringify(event);
  const response = await fetch(webhook.url, {
    method: 'POST',
    headers: createSignedHeaders(rawBody, webhook.secret, getNow()),
    body: rawBody,
    // A redirect would send the diner's data to a URL that no operator configured.
    redirect: 'manual',
    signal: AbortSignal.timeout(webhookTimeoutMs),
  });
  await response.body?.cancel();
  if (!response.ok) {
    throw new Error(`The webhook of restaurant ${restaurantId} responded ${response.status}`);
  }
}
