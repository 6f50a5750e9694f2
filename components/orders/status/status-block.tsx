import { StyleSheet, View } from 'react-native';

import { OrderTimeline } from '@/components/orders/order-timeline';
import { Block } from '@/components/ui/block';
import { Tag } from '@/components/ui/tag';
import { Text } from '@/components/ui/text';
import { FULFILLMENT_MODES } from '@/constants/fulfillment-modes';
import { SPACING } from '@/constants/tokens';
import { isOrderActive } from '@/domain/order-status';
import type { Order } from '@/domain/schemas/order';
import { useAnnouncement } from '@/hooks/use-announcement';
import { describeOrderStatus } from '@/utils/format-order-status';

import { OrderNumberCard } from './order-number-card';
import { RefundBanner } from './refund-banner';

interface StatusBlockProps {
  order: Order;
  now: Date;
}

export function StatusBlock({ order, now }: StatusBlockProps) {
  const { overline, headline, countdown, message, footnote, summary } = describeOrderStatus(
    order,
    now,
  );

  useAnnouncement(`${summary}. ${message}`);

  return (
    <Block style={styles.block}>
      <View>
        <Text variant="small" color="textSecondary">
          {overline ?? FULFILLMENT_MODES[order.mode].label}
        </Text>
        <View style={styles.headlineRow}>
          <Text role="heading" variant="display" style={styles.headline}>
            {headline}
          </Text>
          {countdown !== undefined && <Tag label={countdown} tone="primary" />}
        </View>
        <Text>{message}</Text>
        {footnote !== undefined && (
          <Text variant="small" color="textSecondary" style={styles.footnote}>
            {footnote}
          </Text>
        )}
      </View>
      <OrderTimeline order={order} hasTimes />
      {isOrderActive(order, now) && <OrderNumberCard order={order} />}
      <RefundBanner order={order} />
    </Block>
  );
}

const styles = StyleSheet.create({
  block: { gap: SPACING.md },
  headlineRow: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'space-between',
    columnGap: SPACING.sm,
  },
  headline: { flexShrink: 1 },
  footnote: { marginTop: SPACING.xs },
});
