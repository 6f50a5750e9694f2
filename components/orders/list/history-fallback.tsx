import { useNavigation } from '@react-navigation/native';
import { StyleSheet } from 'react-native';

import { Block } from '@/components/ui/block';
import { EmptyState } from '@/components/ui/empty-state';
import { ErrorState } from '@/components/ui/error-state';
import { RowSkeleton } from '@/components/ui/row-skeleton';
import { Skeleton } from '@/components/ui/skeleton';
import { SPACING } from '@/constants/tokens';
import type { OrderHistory } from '@/hooks/use-orders';

/** The loading, error or empty state of the history. It is blank when every order is in progress. */
export function HistoryFallback({ history }: { history: OrderHistory }) {
  const navigation = useNavigation();

  if (history.data?.length === 0) {
    return (
      <EmptyState
        illustration="receipt"
        title="No orders yet"
        message="Your orders and receipts will show up here."
        action={{
          label: 'Browse',
          onPress: () => navigation.navigate('Tabs', { screen: 'Discover' }),
        }}
      />
    );
  }
  if (history.data) return null;
  if (history.isError || history.isPaused) {
    return <ErrorState title="We couldn’t load your past orders" onRetry={history.refetch} />;
  }

  return (
    <Block accessible role="progressbar" aria-label="Loading your orders" style={styles.skeleton}>
      <Skeleton width="35%" height={20} />
      <RowSkeleton />
      <RowSkeleton />
      <RowSkeleton />
    </Block>
  );
}

const styles = StyleSheet.create({
  skeleton: { gap: SPACING.md },
});
