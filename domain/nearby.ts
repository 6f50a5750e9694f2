import { calculateDistanceMi } from './distance';
import { DISCOVER_RADIUS_MI } from './limits';
import type { Coordinates } from './schemas/common';
import type { Restaurant } from './schemas/restaurant';

/** Returns each restaurant with its distance from `origin`, nearest first. */
export function sortByDistance(restaurants: Restaurant[], origin: Coordinates) {
  return restaurants
    .map((restaurant) => ({ restaurant, distanceMi: calculateDistanceMi(origin, restaurant) }))
    .sort((first, second) => first.distanceMi - second.distanceMi);
}

/** Returns the restaurants within `DISCOVER_RADIUS_MI` of `center`, nearest first. */
export function selectNearbyRestaurants(restaurants: Restaurant[], center: Coordinates) {
  return sortByDistance(restaurants, center)
    .filter(({ distanceMi }) => distanceMi <= DISCOVER_RADIUS_MI)
    .map(({ restaurant }) => restaurant);
}
