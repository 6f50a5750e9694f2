import { useEffect, useEffectEvent, useRef, useState } from 'react';

import type { DiscoverFilters } from '@/domain/discover-filters';
import { calculateDistanceMi } from '@/domain/distance';
import type { Coordinates } from '@/domain/schemas/common';
import type { Restaurant } from '@/domain/schemas/restaurant';
import type { MapRegion, MapViewHandle } from '@/types/map-view';
import { fitRegion, isInRegion } from '@/utils/map-region';

const MIN_MOVE_MI = 0.25;

/** Keeps `restaurants` in view, until the diner moves the map away from `searchCenter`. */
export function useMapCamera(
  searchCenter: Coordinates,
  restaurants: Restaurant[],
  filters: DiscoverFilters,
) {
  const mapRef = useRef<MapViewHandle>(null);
  const fittedFiltersRef = useRef(filters);
  const [region, setRegion] = useState(() => fitRegion(searchCenter, restaurants));
  const hasMoved = calculateDistanceMi(region, searchCenter) > MIN_MOVE_MI;
  const nearestId = restaurants[0]?.id;

  function showRegion(nextRegion: MapRegion) {
    mapRef.current?.showRegion(nextRegion);
  }

  const fitResults = useEffectEvent(() => {
    const areFiltersNew = fittedFiltersRef.current !== filters;
    fittedFiltersRef.current = filters;
    if (hasMoved || restaurants.length === 0) return;

    if (areFiltersNew || !restaurants.some((restaurant) => isInRegion(restaurant, region))) {
      showRegion(fitRegion(searchCenter, restaurants));
    }
  });
  useEffect(() => fitResults(), [filters, nearestId]);

  return { mapRef, region, setRegion, showRegion, hasMoved };
}
