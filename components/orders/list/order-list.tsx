import { useFocusEffect } from '@react-navigation/native';
import { FlashList } from '@shopify/flash-list';
import { useCallback } from 'react';
import { StyleSheet, View } from 'react-native';

import { Block } from '@/components/ui/block';
import { PullToRefresh } from '@/components/ui/pull-to-refresh';
import { ScreenScrollView } from '@/components/ui/screen-scroll-view';
import { Text } from '@/components/ui/text';
import { SPACING } from '@/constants/tokens';
import { isOrderActive } from '@/domain/order-status';
import { useNow } from '@/hooks/use-now';
import { useOrdersInProgress } from '@/hooks/use-order-lists';
import { useOrderHistory } from '@/hooks/use-orders';

import { HistoryFallback } from './history-fallback';
import { HistoryFooter } from './history-footer';
import { InProgressBlock } from './in-progress-block';
import { PastOrderRow } from './past-order-row';

export function OrderList() {
  const now = useNow();
  const history = useOrderHistory();
  const ordersInProgress = useOrdersInProgress();
  const pastOrders = history.data?.filter((order) => !isOrderActive(order, now)) ?? [];

  // An order whose payment failed is never active, so no listener reports it.
  const { refetch } = history;
  useFocusEffect(useCallback(() => void refetch({ cancelRefetch: false }), [refetch]));

  const refreshControl = <PullToRefresh onRefresh={refetch} />;
  const inProgressBlock = ordersInProgress.length > 0 && (
    <InProgressBlock orders={ordersInProgress} now={now} />
  );

  function loadNextPage() {
    if (history.hasNextPage && !history.isFetching) void history.fetchNextPage();
  }

  if (pastOrders.length === 0 && !history.hasNextPage) {
    return (
      <ScreenScrollView refreshControl={refreshControl}>
        {inProgressBlock}
        <HistoryFallback history={history} />
      </ScreenScrollView>
    );
  }

  return (
    <FlashList
      data={pastOrders}
      extraData={now}
      keyExtractor={(order) => order.id}
      renderItem={({ item, index }) => (
        <PastOrderRow order={item} now={now} hasDivider={index > 0} />
      )}
      ListHeaderComponent={
        <View style={styles.header}>
          {inProgressBlock}
          <Block style={styles.titleBlock}>
            <Text role="heading" variant="heading">
              Past orders
            </Text>
          </Block>
        </View>
      }
      ListFooterComponent={<HistoryFooter history={history} onLoadMore={loadNextPage} />}
      maintainVisibleContentPosition={{ disabled: true }}
      refreshControl={refreshControl}
      onEndReached={loadNextPage}
    />
  );
}

const styles = StyleSheet.create({
  header: { gap: SPACING.sm, paddingTop: SPACING.sm },
  titleBlock: { paddingBottom: SPACING.xs, borderBottomLeftRadius: 0, borderBottomRightRadius: 0 },
});
