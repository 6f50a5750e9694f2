import { ScrollView, useWindowDimensions, View } from 'react-native';

import { Block } from '@/components/ui/block';
import { RestaurantPhoto } from '@/components/ui/restaurant-photo';
import { SectionHeader } from '@/components/ui/section-header';
import { Text } from '@/components/ui/text';
import { RADII, SPACING } from '@/constants/tokens';
import { useRepeatableOrders } from '@/hooks/use-order-lists';
import { createThemedStyles } from '@/hooks/use-theme';
import { formatItemList } from '@/utils/format-order';

import { ReorderButton } from './reorder-button';

const MAX_CARD_COUNT = 5;
const MIN_LABEL_WIDTH = 80;
/** The width that a card gives up, so that the next one shows at the edge. */
const NEXT_CARD_PREVIEW_WIDTH = 20;

/** A block of recent orders to repeat with one tap. It renders nothing when there is none. */
export function OrderAgainRow() {
  const styles = useStyles();
  const { width: windowWidth, fontScale } = useWindowDimensions();
  const contentWidth = windowWidth - 2 * SPACING.lg;
  const orders = useRepeatableOrders(MAX_CARD_COUNT);
  if (orders.length === 0) return null;

  const width = orders.length > 1 ? contentWidth - NEXT_CARD_PREVIEW_WIDTH : contentWidth;
  return (
    <Block>
      <SectionHeader title="Order again" />
      <ScrollView
        horizontal
        scrollsToTop={false}
        showsHorizontalScrollIndicator={false}
        snapToInterval={width + SPACING.sm}
        decelerationRate="fast"
        style={styles.scrollView}
        contentContainerStyle={styles.cards}
      >
        {orders.map((order) => (
          <View key={order.id} style={[styles.card, { width }]}>
            <RestaurantPhoto restaurant={order.restaurant} size={56} />
            <View style={[styles.labels, { flexBasis: MIN_LABEL_WIDTH * fontScale }]}>
              <Text variant="smallStrong" numberOfLines={1}>
                {order.restaurant.name}
              </Text>
              <Text variant="caption" color="textSecondary" numberOfLines={2}>
                {formatItemList(order)}
              </Text>
            </View>
            <ReorderButton order={order} placement="card" />
          </View>
        ))}
      </ScrollView>
    </Block>
  );
}

const useStyles = createThemedStyles((colors) => ({
  scrollView: { marginHorizontal: -SPACING.lg },
  cards: { gap: SPACING.sm, paddingHorizontal: SPACING.lg },
  card: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'flex-end',
    gap: 10,
    padding: SPACING.sm,
    borderWidth: 1,
    borderColor: colors.divider,
    borderRadius: RADII.photo,
  },
  labels: { flexGrow: 1, flexShrink: 1 },
}));
