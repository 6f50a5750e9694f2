import { useState } from 'react';

import { LocationSheet } from '@/components/location/location-sheet';
import { EmptyState } from '@/components/ui/empty-state';
import { ErrorState } from '@/components/ui/error-state';
import { EMPTY_FILTERS } from '@/domain/discover-filters';
import { DISCOVER_RADIUS_MI } from '@/domain/limits';
import type { DiscoverState } from '@/hooks/use-discover';

import { ListSkeleton } from './list-skeleton';

/** The loading, offline, error and empty states of the list. */
export function NoResults({ discover: { query, setFilters } }: { discover: DiscoverState }) {
  if (query.data?.length === 0) return <NoRestaurantsNearby />;
  if (query.data) {
    return (
      <EmptyState
        illustration="plate"
        title="Nothing matches"
        message={`No restaurants within ${DISCOVER_RADIUS_MI} miles match these filters.`}
        action={{ label: 'Clear filters', onPress: () => setFilters(EMPTY_FILTERS) }}
      />
    );
  }
  if (query.isPaused) {
    return (
      <EmptyState
        illustration="map"
        title="You’re offline"
        message="Restaurants near you will appear as soon as you reconnect."
      />
    );
  }
  // `isError` is false during each automatic retry, which would bring the skeleton back.
  if (query.errorUpdateCount > 0) {
    return (
      <ErrorState
        title="We couldn’t load restaurants"
        isRetrying={query.isFetching}
        onRetry={() => void query.refetch()}
      />
    );
  }
  return <ListSkeleton />;
}

function NoRestaurantsNearby() {
  const [isSheetOpen, setIsSheetOpen] = useState(false);

  return (
    <>
      <EmptyState
        illustration="map"
        title="No restaurants near you yet"
        message={`Takewell has no restaurants within ${DISCOVER_RADIUS_MI} miles of here. Try another address.`}
        action={{ label: 'Change location', onPress: () => setIsSheetOpen(true) }}
      />
      {isSheetOpen && <LocationSheet onClose={() => setIsSheetOpen(false)} />}
    </>
  );
}
