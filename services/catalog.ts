import {
  collection,
  doc,
  getDocFromServer,
  getDocsFromServer,
  orderBy,
  query,
  where,
} from 'firebase/firestore';

import { getBoundingBox } from '@/domain/distance';
import { DISCOVER_RADIUS_MI } from '@/domain/limits';
import { selectNearbyRestaurants } from '@/domain/nearby';
import { idSchema } from '@/domain/schemas/common';
import type { Coordinates } from '@/domain/schemas/common';
import { menuCategorySchema } from '@/domain/schemas/menu';
import type { MenuCategory } from '@/domain/schemas/menu';
import { restaurantSchema } from '@/domain/schemas/restaurant';
import type { Restaurant } from '@/domain/schemas/restaurant';
import { parseQuerySnapshot, parseSnapshot } from '@/domain/snapshot';

import { logBackgroundError } from './errors';
import type { FirebaseConnection } from './firebase';

// Every read is `FromServer`: offline, `getDocs` resolves empty instead of rejecting.

/** Runs one bounding-box query, and returns the restaurants in range, nearest first. */
export async function fetchNearbyRestaurants(
  { firestore }: FirebaseConnection,
  center: Coordinates,
): Promise<Restaurant[]> {
  const { minLat, maxLat, minLng, maxLng } = getBoundingBox(center, DISCOVER_RADIUS_MI);
  const { docs } = await getDocsFromServer(
    query(
      collection(firestore, 'restaurants'),
      where('lat', '>=', minLat),
      where('lat', '<=', maxLat),
      where('lng', '>=', minLng),
      where('lng', '<=', maxLng),
    ),
  );
  const restaurants = docs.flatMap((snapshot) => {
    try {
      return parseSnapshot(restaurantSchema, snapshot);
    } catch (error) {
      // One malformed document must not hide every other restaurant in range.
      logBackgroundError(error);
      return [];
    }
  });
  return selectNearbyRestaurants(restaurants, center);
}

/** Returns null for an unknown `restaurantId`, or a malformed one from a link. */
export async function fetchRestaurant(
  { firestore }: FirebaseConnection,
  restaurantId: string,
): Promise<Restaurant | null> {
  if (!idSchema.safeParse(restaurantId).success) return null;

  const snapshot = await getDocFromServer(doc(firestore, 'restaurants', restaurantId));
  return snapshot.exists() ? parseSnapshot(restaurantSchema, snapshot) : null;
}

export async function fetchMenu(
  { firestore }: FirebaseConnection,
  restaurantId: string,
): Promise<MenuCategory[]> {
  if (!idSchema.safeParse(restaurantId).success) return [];

  const categories = collection(firestore, 'restaurants', restaurantId, 'menuCategories');
  const snapshot = await getDocsFromServer(query(categories, orderBy('sort')));
  return parseQuerySnapshot(menuCategorySchema, snapshot);
}
