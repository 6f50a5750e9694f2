import type { Firestore } from 'firebase-admin/firestore';

import type { MenuCategory } from '@/domain/schemas/menu';
import type { Restaurant } from '@/domain/schemas/restaurant';

/** Creates or overwrites the restaurant's document and the given menu categories. */
export async function writeRestaurant(
  firestore: Firestore,
  restaurant: Restaurant,
  categories: MenuCategory[] = [],
) {
  const reference = firestore.doc(`restaurants/${restaurant.id}`);
  const batch = firestore.batch().set(reference, restaurant);
  for (const category of categories) {
    batch.set(reference.collection('menuCategories').doc(category.id), category);
  }
  await batch.commit();
}

export async function writeWebhook(
  firestore: Firestore,
  restaurantId: string,
  webhook: { url: string; secret: string },
) {
  await firestore.doc(`restaurantWebhooks/${restaurantId}`).set(webhook);
}
