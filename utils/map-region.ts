import { calculateDistanceMi, getBoundingBox } from '@/domain/distance';
import type { Coordinates } from '@/domain/schemas/common';
import type { MapRegion } from '@/types/map-view';

const FITTED_POINT_COUNT = 12;
const MIN_RADIUS_MI = 0.5;
const EMPTY_RADIUS_MI = 5;
/** Keeps the farthest pin clear of the map's edge. */
const RADIUS_MARGIN_RATIO = 1.15;

/** Returns a region around `center` that contains the nearest `FITTED_POINT_COUNT` of `points`. */
export function fitRegion(center: Coordinates, points: Coordinates[]): MapRegion {
  const farthestMi = points
    .map((point) => calculateDistanceMi(center, point))
    .sort((first, second) => first - second)
    .slice(0, FITTED_POINT_COUNT)
    .at(-1);
  const radiusMi = Math.max(farthestMi ?? EMPTY_RADIUS_MI, MIN_RADIUS_MI) * RADIUS_MARGIN_RATIO;
  const { minLat, maxLat, minLng, maxLng } = getBoundingBox(center, radiusMi);
  return { lat: center.lat, lng: center.lng, latDelta: maxLat - minLat, lngDelta: maxLng - minLng };
}

export function scaleRegion(region: MapRegion, factor: number): MapRegion {
  return { ...region, latDelta: region.latDelta * factor, lngDelta: region.lngDelta * factor };
}

export function isInRegion({ lat, lng }: Coordinates, region: MapRegion): boolean {
  return (
    Math.abs(lat - region.lat) <= region.latDelta / 2 &&
    Math.abs(lng - region.lng) <= region.lngDelta / 2
  );
}
