import type { Coordinates } from './schemas/common';
import type { Restaurant } from './schemas/restaurant';

const EARTH_RADIUS_MI = 3958.8;
const RADIANS_PER_DEGREE = Math.PI / 180;

interface BoundingBox {
  minLat: number;
  maxLat: number;
  minLng: number;
  maxLng: number;
}

/** Returns the haversine distance. */
export function calculateDistanceMi(from: Coordinates, to: Coordinates): number {
  const haversine =
    Math.sin(((to.lat - from.lat) * RADIANS_PER_DEGREE) / 2) ** 2 +
    Math.cos(from.lat * RADIANS_PER_DEGREE) *
      Math.cos(to.lat * RADIANS_PER_DEGREE) *
      Math.sin(((to.lng - from.lng) * RADIANS_PER_DEGREE) / 2) ** 2;
  return 2 * EARTH_RADIUS_MI * Math.asin(Math.min(Math.sqrt(haversine), 1));
}

/**
 * Returns the smallest box that contains every point within `radiusMi` of `center`. The box spans
 * all longitudes when the circle contains a pole or crosses the antimeridian.
 */
export function getBoundingBox({ lat, lng }: Coordinates, radiusMi: number): BoundingBox {
  const radiusRadians = radiusMi / EARTH_RADIUS_MI;
  const latDelta = radiusRadians / RADIANS_PER_DEGREE;
  const lngDeltaSine = Math.sin(radiusRadians) / Math.cos(lat * RADIANS_PER_DEGREE);
  const lngDelta = Math.asin(lngDeltaSine) / RADIANS_PER_DEGREE;
  const spansAllLongitudes = lngDeltaSine >= 1 || Math.abs(lng) + lngDelta > 180;
  return {
    minLat: lat - latDelta,
    maxLat: lat + latDelta,
    minLng: spansAllLongitudes ? -180 : lng - lngDelta,
    maxLng: spansAllLongitudes ? 180 : lng + lngDelta,
  };
}

/** False for a restaurant that does not deliver. */
export function isWithinDeliveryRange(
  restaurant: Pick<Restaurant, 'lat' | 'lng' | 'delivery' | 'deliveryRadiusMi'>,
  destination: Coordinates,
): boolean {
  return (
    restaurant.delivery &&
    restaurant.deliveryRadiusMi !== undefined &&
    calculateDistanceMi(restaurant, destination) <= restaurant.deliveryRadiusMi
  );
}
