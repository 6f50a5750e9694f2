import { StyleSheet } from 'react-native';

import { LineSummary } from '@/components/cart/line-summary';
import { TotalsSummary } from '@/components/cart/totals-summary';
import { Block } from '@/components/ui/block';
import { Divider } from '@/components/ui/divider';
import { Text } from '@/components/ui/text';
import { SPACING } from '@/constants/tokens';
import type { Order } from '@/domain/schemas/order';
import { formatPaymentMethod } from '@/utils/format-order';
import { formatDateTime } from '@/utils/format-time';

interface ReceiptBlockProps {
  order: Order;
  now: Date;
}

export function ReceiptBlock({ order, now }: ReceiptBlockProps) {
  const { name, address, timezone } = order.restaurant;
  const details = [
    `Order ${order.number} · ${formatDateTime(order.createdAt, timezone, now)}`,
    formatPaymentMethod(order),
    `${name}, ${address}`,
  ];

  return (
    <Block style={styles.block}>
      <Text role="heading" variant="heading">
        {order.status === 'payment_failed' ? 'Order summary' : 'Receipt'}
      </Text>
      {order.lines.map((line, index) => (
        <LineSummary key={index} line={line} />
      ))}
      <Divider spacing={0} />
      <TotalsSummary totals={order} />
      <Divider spacing={0} />
      <Text selectable variant="small" color="textSecondary">
        {details.join('\n')}
      </Text>
    </Block>
  );
}

const styles = StyleSheet.create({
  block: { gap: SPACING.md },
});
