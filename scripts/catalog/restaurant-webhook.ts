import { randomBytes } from 'node:crypto';

import type { Firestore } from 'firebase-admin/firestore';

import { idSchema } from '@/domain/schemas/common';

const SECRET_BYTE_COUNT = 32;
const LOOPBACK_HOSTNAMES = ['localhost', '127.0.0.1', '[::1]'];

interface WebhookSettings {
  restaurantId: string;
  url: string;
  /** Defaults to the stored secret, or to a new one when none is stored. */
  secret?: string;
}

export function generateWebhookSecret(): string {
  return randomBytes(SECRET_BYTE_COUNT).toString('hex');
}

/** Events carry a diner's name, phone and address, so plain HTTP is limited to loopback. */
function isSecureUrl(url: string): boolean {
  if (!URL.canParse(url)) {
    return false;
  }
  const { protocol, hostname } = new URL(url);
  return protocol === 'https:' || (protocol === 'http:' && LOOPBACK_HOSTNAMES.includes(hostname));
}

/** Writes `restaurantWebhooks/{restaurantId}` and returns the stored URL and secret. */
export async function setRestaurantWebhook(
  firestore: Firestore,
  { restaurantId, url, secret }: WebhookSettings,
): Promise<{ url: string; secret: string }> {
  if (!isSecureUrl(url)) {
    throw new Error(`url must be an HTTPS URL, received "${url}"`);
  }
  const isKnownRestaurant =
    idSchema.safeParse(restaurantId).success &&
    (await firestore.collection('restaurants').doc(restaurantId).get()).exists;
  if (!isKnownRestaurant) {
    throw new Error(
      `restaurantId must identify an imported restaurant, received "${restaurantId}"`,
    );
  }

  const reference = firestore.collection('restaurantWebhooks').doc(restaurantId);
  const storedSecret: string | undefined = (await reference.get()).get('secret');
  const webhook = { url, secret: secret ?? storedSecret ?? generateWebhookSecret() };
  await reference.set(webhook);
  return webhook;
}
