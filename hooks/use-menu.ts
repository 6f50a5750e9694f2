import { onlineManager, queryOptions, useQueryClient } from '@tanstack/react-query';

import { useDependencies } from '@/contexts/dependencies-context';
import { fetchMenu } from '@/services/catalog';
import type { FirebaseConnection } from '@/services/firebase';
import { readSavedMenu, saveMenu } from '@/services/storage/catalog-storage';

import { getRestaurantQueryOptions } from './use-restaurants';
import { useSavedQuery } from './use-saved-query';

const BYPASS_CACHE = { staleTime: 0, networkMode: 'always' } as const;

function getMenuQueryOptions(connection: FirebaseConnection, restaurantId: string) {
  return queryOptions({
    queryKey: ['menu', restaurantId],
    queryFn: async () => {
      const menu = await fetchMenu(connection, restaurantId);
      void saveMenu(restaurantId, menu);
      return menu;
    },
  });
}

/** Offline, `data` is the saved menu. For a menu never visited it is undefined, with `isPaused`. */
export function useMenu(restaurantId: string) {
  const { connection } = useDependencies();
  return useSavedQuery(getMenuQueryOptions(connection, restaurantId), () =>
    readSavedMenu(restaurantId),
  );
}

/**
 * Returns a function that fetches a restaurant and its menu from the server, and updates
 * `useRestaurant` and `useMenu`. Offline, it rejects instead of waiting for a connection.
 */
export function useFetchCurrentMenu() {
  const { connection } = useDependencies();
  const queryClient = useQueryClient();

  return async (restaurantId: string) => {
    if (!onlineManager.isOnline()) {
      throw new Error(`Cannot fetch the menu of restaurant ${restaurantId} while offline`);
    }
    const [restaurant, menu] = await Promise.all([
      queryClient.fetchQuery({
        ...getRestaurantQueryOptions(connection, restaurantId),
        ...BYPASS_CACHE,
      }),
      queryClient.fetchQuery({ ...getMenuQueryOptions(connection, restaurantId), ...BYPASS_CACHE }),
    ]);
    return { restaurant, menu };
  };
}
