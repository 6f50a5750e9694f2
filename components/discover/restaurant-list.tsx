import { useScrollToTop } from '@react-navigation/native';
import { FlashList } from '@shopify/flash-list';
import type { FlashListRef } from '@shopify/flash-list';
import { useEffect, useRef } from 'react';
import { StyleSheet, View } from 'react-native';

import { ActiveOrderCard } from '@/components/orders/active-order-card';
import { OrderAgainRow } from '@/components/orders/order-again-row';
import { Block } from '@/components/ui/block';
import { PullToRefresh } from '@/components/ui/pull-to-refresh';
import { ScreenScrollView } from '@/components/ui/screen-scroll-view';
import { SectionHeader } from '@/components/ui/section-header';
import { Text } from '@/components/ui/text';
import { SPACING } from '@/constants/tokens';
import { hasActiveFilter } from '@/domain/discover-filters';
import type { DiscoverResult } from '@/domain/discover-filters';
import type { DiscoverState } from '@/hooks/use-discover';
import { useNow } from '@/hooks/use-now';
import { formatCount } from '@/utils/format-number';

import { NoResults } from './no-results';
import { RestaurantCard } from './restaurant-card';

export function RestaurantList({ discover }: { discover: DiscoverState }) {
  const { query, results, filters, mapCenter } = discover;
  const now = useNow();
  const listRef = useRef<FlashListRef<DiscoverResult>>(null);

  useScrollToTop(listRef);
  useEffect(() => {
    listRef.current?.scrollToOffset({ offset: 0, animated: false });
  }, [filters]);

  const refreshControl = <PullToRefresh onRefresh={query.refetch} />;
  const orderShortcuts = !hasActiveFilter(filters) && (
    <>
      <ActiveOrderCard />
      <OrderAgainRow />
    </>
  );

  if (results.length === 0) {
    return (
      <ScreenScrollView refreshControl={refreshControl}>
        {orderShortcuts}
        <NoResults discover={discover} />
      </ScreenScrollView>
    );
  }

  const header = (
    <View style={styles.header}>
      {orderShortcuts}
      <Block style={styles.blockTop}>
        <SectionHeader
          variant="title"
          title={mapCenter ? 'In the map area' : 'Near you'}
          trailing={
            <Text variant="small" color="textSecondary">
              {formatCount(results.length, 'restaurant')}
            </Text>
          }
          style={styles.title}
        />
      </Block>
    </View>
  );

  return (
    <FlashList
      ref={listRef}
      data={results}
      keyExtractor={({ restaurant }) => restaurant.id}
      renderItem={({ item }) => <RestaurantCard result={item} now={now} />}
      ListHeaderComponent={header}
      ListFooterComponent={<Block style={styles.blockBottom} />}
      refreshControl={refreshControl}
      keyboardDismissMode="on-drag"
      keyboardShouldPersistTaps="handled"
      maintainVisibleContentPosition={{ disabled: true }}
    />
  );
}

// The header, the cards and the footer form one block.
const styles = StyleSheet.create({
  header: { gap: SPACING.sm, paddingTop: SPACING.sm },
  blockTop: { paddingBottom: 0, borderBottomLeftRadius: 0, borderBottomRightRadius: 0 },
  title: { marginBottom: -10 },
  blockBottom: { marginBottom: SPACING.sm, borderTopLeftRadius: 0, borderTopRightRadius: 0 },
});
