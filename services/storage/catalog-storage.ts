import { z } from 'zod';

import { selectNearbyRestaurants } from '@/domain/nearby';
import type { Coordinates } from '@/domain/schemas/common';
import { menuCategorySchema } from '@/domain/schemas/menu';
import type { MenuCategory } from '@/domain/schemas/menu';
import { restaurantSchema } from '@/domain/schemas/restaurant';
import type { Restaurant } from '@/domain/schemas/restaurant';
import { logBackgroundError } from '@/services/errors';

import {
  countWithinByteLimit,
  getJsonByteCount,
  MAX_ENTRY_BYTES,
  readCachedValue,
  writeCachedValue,
} from './bounded-cache';
import { readStoredValue, writeStoredValue } from './stored-values';

/** Outside the bounded cache, so that no number of visited menus evicts it. */
const NEARBY_RESTAURANTS_KEY = 'nearby-restaurants';

const restaurantListSchema = z.array(restaurantSchema);
const menuSchema = z.array(menuCategorySchema);

/** Stores as many of `restaurants`, which are nearest first, as fit in one entry. */
export function saveNearbyRestaurants(restaurants: Restaurant[]): Promise<void> {
  const savedCount = countWithinByteLimit(restaurants.map(getJsonByteCount), MAX_ENTRY_BYTES);
  return writeStoredValue(NEARBY_RESTAURANTS_KEY, restaurants.slice(0, savedCount)).catch(
    logBackgroundError,
  );
}

/** Returns the last results that are in range of `center`, or undefined when none is. */
export async function readSavedNearbyRestaurants(center: Coordinates) {
  const savedRestaurants = await readStoredValue(NEARBY_RESTAURANTS_KEY, restaurantListSchema);
  const restaurants = selectNearbyRestaurants(savedRestaurants ?? [], center);
  return restaurants.length > 0 ? restaurants : undefined;
}

/** A null `restaurant` records that it no longer exists. */
export function saveRestaurant(restaurantId: string, restaurant: Restaurant | null): Promise<void> {
  return writeCachedValue(`restaurant/${restaurantId}`, restaurant);
}

export function readSavedRestaurant(restaurantId: string) {
  return readCachedValue(`restaurant/${restaurantId}`, restaurantSchema.nullable());
}

export function saveMenu(restaurantId: string, menu: MenuCategory[]): Promise<void> {
  return writeCachedValue(`menu/${restaurantId}`, menu);
}

export function readSavedMenu(restaurantId: string) {
  return readCachedValue(`menu/${restaurantId}`, menuSchema);
}
