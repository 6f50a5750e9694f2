import { randomInt } from 'node:crypto';

import type { Coordinates } from '@/domain/schemas/common';
import type { Restaurant } from '@/domain/schemas/restaurant';

import { buildRestaurant } from './catalog-builders';

const MILES_PER_DEGREE = 69.094;
const GOLDEN_ANGLE_DEGREES = 137.5;

const toRadians = (degrees: number) => (degrees * Math.PI) / 180;

/** A planar approximation, accurate to 0.02 miles at 15 miles. Bearing 0 is north. */
export function offsetCoordinates(
  { lat, lng }: Coordinates,
  distanceMi: number,
  bearingDegrees = 0,
) {
  const degrees = distanceMi / MILES_PER_DEGREE;
  return {
    lat: lat + degrees * Math.cos(toRadians(bearingDegrees)),
    lng: lng + (degrees * Math.sin(toRadians(bearingDegrees))) / Math.cos(toRadians(lat)),
  };
}

/** Returns a random point south of the equator, out of range of other tests' restaurants. */
export function createIsolatedCoordinates(): Coordinates {
  return { lat: -randomInt(1, 100) / 2, lng: randomInt(-350, 350) / 2 };
}

/** Spreads restaurants evenly within 14 miles of `center`, nearest first. */
export function buildRestaurantsAround(center: Coordinates, count: number): Restaurant[] {
  return Array.from({ length: count }, (_, index) =>
    buildRestaurant({
      name: `Kitchen ${index}`,
      cuisines: [index % 2 === 0 ? 'Thai' : 'Pizza'],
      ...offsetCoordinates(center, 14 * Math.sqrt(index / count), index * GOLDEN_ANGLE_DEGREES),
    }),
  );
}
