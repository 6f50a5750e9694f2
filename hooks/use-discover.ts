import { useState } from 'react';

import {
  buildResults,
  EMPTY_FILTERS,
  filterResults,
  listCuisines,
} from '@/domain/discover-filters';
import type { Coordinates } from '@/domain/schemas/common';
import type { Restaurant } from '@/domain/schemas/restaurant';

import { useNow } from './use-now';
import { useNearbyRestaurants } from './use-restaurants';

const NO_RESTAURANTS: Restaurant[] = [];

/** A separate hook, so that React Compiler does not rebuild the results when a filter changes. */
function useUnfilteredResults(restaurants: Restaurant[], location: Coordinates) {
  const now = useNow();
  return { results: buildResults(restaurants, location, now), cuisines: listCuisines(restaurants) };
}

/** The state that the list and the map share. Distances are from `location`, in any map area. */
export function useDiscover(location: Coordinates) {
  const [filters, setFilters] = useState(EMPTY_FILTERS);
  const [mapSearch, setMapSearch] = useState<{ location: Coordinates; center?: Coordinates }>();
  // A change of location ends the map search.
  const mapCenter = mapSearch?.location === location ? mapSearch.center : undefined;
  const query = useNearbyRestaurants(location, mapCenter);
  const unfiltered = useUnfilteredResults(query.data ?? NO_RESTAURANTS, location);

  return {
    query,
    results: filterResults(unfiltered.results, filters),
    cuisines: unfiltered.cuisines,
    filters,
    setFilters,
    mapCenter,
    setMapCenter: (center: Coordinates | undefined) => setMapSearch({ location, center }),
  };
}

export type DiscoverState = ReturnType<typeof useDiscover>;
