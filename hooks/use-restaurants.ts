import { queryOptions, useQueryClient } from '@tanstack/react-query';
import type { QueryClient } from '@tanstack/react-query';
import { useEffect } from 'react';

import { useDependencies } from '@/contexts/dependencies-context';
import type { Coordinates } from '@/domain/schemas/common';
import type { Restaurant } from '@/domain/schemas/restaurant';
import { fetchNearbyRestaurants, fetchRestaurant } from '@/services/catalog';
import type { FirebaseConnection } from '@/services/firebase';
import {
  readSavedNearbyRestaurants,
  readSavedRestaurant,
  saveNearbyRestaurants,
  saveRestaurant,
} from '@/services/storage/catalog-storage';

import { useSavedQuery } from './use-saved-query';

const NEARBY_QUERY_KEY = ['nearbyRestaurants'];

/**
 * Queries around `mapCenter`, or else around the diner's `location`. Only results for `location`
 * are saved for offline use, because the next launch starts there.
 */
export function useNearbyRestaurants(location: Coordinates, mapCenter?: Coordinates) {
  const { connection } = useDependencies();
  const center = mapCenter ?? location;

  return useSavedQuery(
    {
      queryKey: [...NEARBY_QUERY_KEY, center.lat, center.lng],
      queryFn: async () => {
        const restaurants = await fetchNearbyRestaurants(connection, center);
        if (!mapCenter) void saveNearbyRestaurants(restaurants);
        return restaurants;
      },
    },
    () => readSavedNearbyRestaurants(center),
  );
}

/** Returns the most recently fetched copy of a restaurant in any of Discover's results. */
function findListedRestaurant(queryClient: QueryClient, restaurantId: string) {
  return queryClient
    .getQueriesData<Restaurant[]>({ queryKey: NEARBY_QUERY_KEY })
    .map(([queryKey, restaurants]) => ({
      restaurant: restaurants?.find(({ id }) => id === restaurantId),
      updatedAt: queryClient.getQueryState(queryKey)?.dataUpdatedAt ?? 0,
    }))
    .sort((first, second) => second.updatedAt - first.updatedAt)
    .find(({ restaurant }) => restaurant);
}

export function getRestaurantQueryOptions(connection: FirebaseConnection, restaurantId: string) {
  return queryOptions({
    queryKey: ['restaurant', restaurantId],
    queryFn: () => fetchRestaurant(connection, restaurantId),
  });
}

/** `data` is null for an unknown `restaurantId`. A restaurant listed in Discover needs no fetch. */
export function useRestaurant(restaurantId: string) {
  const { connection } = useDependencies();
  const queryClient = useQueryClient();
  const query = useSavedQuery(
    {
      ...getRestaurantQueryOptions(connection, restaurantId),
      initialData: () => findListedRestaurant(queryClient, restaurantId)?.restaurant,
      initialDataUpdatedAt: () => findListedRestaurant(queryClient, restaurantId)?.updatedAt,
    },
    () => readSavedRestaurant(restaurantId),
  );

  // Saving in `queryFn` would miss a restaurant that came from `initialData`.
  useEffect(() => {
    if (query.data !== undefined) void saveRestaurant(restaurantId, query.data);
  }, [restaurantId, query.data]);

  return query;
}
