import type { Firestore } from 'firebase-admin/firestore';

import type { Kitchen } from '@/dev/kitchen/kitchen';
import { parseCatalog } from '@/scripts/catalog/parse-catalog';
import { setRestaurantWebhook } from '@/scripts/catalog/restaurant-webhook';
import { writeCatalog } from '@/scripts/catalog/write-catalog';

import type { DemoRestaurant } from './demo-catalog';

/** Imports `restaurants` as an operator does, and directs their webhooks to `kitchen`. */
export async function loadCatalog(
  firestore: Firestore,
  kitchen: Kitchen,
  restaurants: DemoRestaurant[],
): Promise<void> {
  await writeCatalog(firestore, parseCatalog({ restaurants }));
  await Promise.all(
    restaurants.map(({ id }) =>
      setRestaurantWebhook(firestore, { restaurantId: id, ...kitchen.getWebhook(id) }),
    ),
  );
}

/** Writes only `hours`, which keeps the prices and sold-out flags that the console has set. */
export async function updateHours(firestore: Firestore, restaurants: DemoRestaurant[]) {
  await Promise.all(
    restaurants.map(({ id, hours }) => firestore.doc(`restaurants/${id}`).update({ hours })),
  );
}
