import type { UseQueryResult } from '@tanstack/react-query';

import { EmptyState } from '@/components/ui/empty-state';
import { ErrorState } from '@/components/ui/error-state';
import { useOpenTab } from '@/hooks/use-open-tab';

import { MenuSkeleton } from './menu-skeleton';

/** Explains why `query`, for a restaurant or its menu, has no dish to show. */
export function MenuPlaceholder({ query }: { query: UseQueryResult }) {
  const openTab = useOpenTab();
  const action = { label: 'Browse restaurants', onPress: () => openTab('Discover') };

  if (query.data === null) {
    return (
      <EmptyState
        illustration="map"
        title="Restaurant not found"
        message="The link may be out of date, or the restaurant has left Takewell."
        action={action}
      />
    );
  }
  if (query.data !== undefined) {
    return (
      <EmptyState
        illustration="plate"
        title="No menu yet"
        message="This restaurant hasn’t listed any dishes."
        action={action}
      />
    );
  }
  if (query.isPaused) {
    return (
      <EmptyState
        illustration="plate"
        title="This menu isn’t saved"
        message="You haven’t opened it on this phone yet. It will load when you’re back online."
        action={action}
      />
    );
  }
  if (query.errorUpdateCount > 0) {
    return (
      <ErrorState
        title="We couldn’t load the menu"
        isRetrying={query.isFetching}
        onRetry={() => void query.refetch()}
      />
    );
  }
  return <MenuSkeleton />;
}
