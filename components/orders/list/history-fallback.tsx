import { EmptyState } from '@/components/ui/empty-state';
import { ErrorState } from '@/components/ui/error-state';
import { useOpenTab } from '@/hooks/use-open-tab';
import type { OrderHistory } from '@/hooks/use-orders';

import { HistorySkeleton } from './history-skeleton';

/** The loading, error or empty state of the history. It is blank when every order is in progress. */
export function HistoryFallback({ history }: { history: OrderHistory }) {
  const openTab = useOpenTab();

  if (history.data?.length === 0) {
    return (
      <EmptyState
        illustration="receipt"
        title="No orders yet"
        message="Your orders and receipts will show up here."
        action={{ label: 'Browse', onPress: () => openTab('Discover') }}
      />
    );
  }
  if (history.data) return null;
  if (history.isError || history.isPaused) {
    return <ErrorState title="We couldn’t load your past orders" onRetry={history.refetch} />;
  }

  return <HistorySkeleton />;
}
